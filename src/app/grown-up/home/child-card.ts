import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { FirstThens } from '../../../helpers/first-then/first-thens';
import { Routines } from '../../../helpers/routines/routines';
import type { Child } from '../../../models/children/child';
import { isEmpty } from '../../../models/routines/routine';
import { nearestOf, type RoutineToday } from '../../../models/today/today';
import { t } from '../../../models/words';
import { AvatarView } from '../../avatar';
import { Icon } from '../../icon';
import { childEditorUrl } from '../../links';
import { PictureView } from '../../picture';
import { firstThenUrl, ROUTINES_URL, todayUrl } from '../links';
import { Opens } from '../opens';

/** A child, and how far each of today's routines has got. */
@Component({
  selector: 'app-child-card',
  imports: [AvatarView, Icon, Opens, PictureView],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'card', '[class.brief]': 'brief()' },
  styleUrl: './child-card.css',
  template: `
    <button type="button" class="who" [appOpens]="childEditorUrl(child().id)">
      <app-avatar class="thumb" [child]="child()" />
      <bdi>{{ child().name }}</bdi> <small>{{ t('Edit') }}</small><app-icon name="onward" />
    </button>
    @if (today().length > 0) {
      <button type="button" class="today" [appOpens]="todayUrl(child().id)">
        <span class="heading">{{ t('Today') }} <app-icon name="onward" /></span>
        @for (entry of nearest(); track entry.routine.routineId) {
          <span class="routine">
            <app-picture [look]="entry.routine" />
            <bdi [class.unseen]="brief()">{{ entry.routine.name }}&ngsp;</bdi>
            <small>{{ entry.summary }}&ngsp;</small>
            @if (entry.offered) {
              <span class="meter" [style.--share]="entry.done / entry.total"></span>
            }
          </span>
        }
        @if (today().length - nearest().length; as count) {
          <small class="more">{{
            t('{count, plural, one {# more routine} other {# more routines}}', { count })
          }}</small>
        }
      </button>
    } @else if (hasRoutines()) {
      <button type="button" class="heading" [appOpens]="routinesUrl">
        {{ t('Every routine is switched off') }} <app-icon name="onward" />
      </button>
    } @else {
      <p>{{ t('No routines yet.') }}</p>
    }
    @if (hasRoutines() || firstThens.of(child().id)) {
      <button type="button" class="heading first-then" [appOpens]="firstThenUrl(child().id)">
        {{ t('First, then') }}&ngsp;
        @if (firstThens.of(child().id)) {
          <small>{{ t('Showing now') }}</small>
        }
        <app-icon name="onward" />
      </button>
    }
  `,
})
export class ChildCard {
  readonly child = input.required<Child>();
  readonly today = input.required<readonly RoutineToday[]>();
  /** Sets the routines side by side, so that a big family fits on the page. */
  readonly brief = input.required<boolean>();
  private readonly routines = inject(Routines);
  protected readonly t = t;
  protected readonly hasRoutines = computed(() => !this.routines.of(this.child().id).every(isEmpty));
  protected readonly routinesUrl = ROUTINES_URL;
  protected readonly nearest = computed(() => nearestOf(this.today(), this.brief() ? 3 : 4));
  protected readonly firstThens = inject(FirstThens);
  protected readonly firstThenUrl = firstThenUrl;
  protected readonly childEditorUrl = childEditorUrl;
  protected readonly todayUrl = todayUrl;
}
