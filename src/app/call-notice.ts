import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { uniqBy } from 'es-toolkit/array';
import { Children } from '../helpers/children/children';
import { Calls } from '../helpers/reminders/calls';
import { TIME_TO_START } from '../models/reminders/call';
import { t } from '../models/words';
import { AvatarView } from './avatar';
import { PictureView } from './picture';

/** More names or routines than this would push the words off a small phone. */
const MOST_SHOWN = 3;

/** Says above any child screen whose routine has just begun, with its picture for a child who cannot read. */
@Component({
  selector: 'app-call-notice',
  imports: [AvatarView, PictureView],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: {
    'aria-live': 'polite',
    '[class.showing]': 'calls().length > 0',
    '[class.several]': 'calls().length > 1',
    '[class.older]': 'isOlder()',
  },
  styleUrls: ['./timer-notice.css', './call-notice.css'],
  template: `
    @if (calls().length > 0) {
      @if (children().length > 1) {
        <div class="names">
          @for (call of calls(); track $index) {
            <app-avatar [child]="call.child" /><bdi [class.unseen]="calls().length > mostShown">{{
              call.child.name
            }}</bdi>
          }
        </div>
      }
      <p>
        @for (routine of routines(); track $index) {
          <app-picture [look]="routine" />
        }
        <span>
          <span class="routines">
            @for (routine of routines(); track $index) {
              @if (!$first) {
                <i></i>
              }
              <bdi>{{ routine.name }}</bdi>
            }
          </span>
          {{ t(timeToStart) }}
        </span>
      </p>
    }
  `,
})
export class CallNotice {
  protected readonly mostShown = MOST_SHOWN;
  protected readonly t = t;
  protected readonly timeToStart = TIME_TO_START;
  protected readonly children = inject(Children).all;
  protected readonly calls = inject(Calls).shown;
  protected readonly isOlder = computed(() => this.calls().every(({ child }) => child.isOlder));
  protected readonly routines = computed(() =>
    uniqBy(
      this.calls().map(({ offer }) => offer.routine),
      ({ name }) => name,
    ).slice(0, MOST_SHOWN),
  );
}
