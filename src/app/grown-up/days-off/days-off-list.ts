import { ChangeDetectionStrategy, Component, computed, inject, output, signal } from '@angular/core';
import { Children } from '../../../helpers/children/children';
import { DaysOffEdits } from '../../../helpers/days-off/days-off-edits';
import type { DaysOff } from '../../../models/days-off/days-off';
import { describeKind, describeRange } from '../../../models/days-off/days-off-form';
import { dot, t } from '../../../models/words';

const PAST_AT_FIRST = 2;

/** The days off that are planned or gone by, each with the way to end it or take it back. */
@Component({
  selector: 'app-days-off-list',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @for (group of groups(); track group.heading) {
      <h2 class="section">{{ group.heading }}</h2>
      <div class="rows">
        @for (daysOff of group.all; track daysOff.id) {
          @let range = describeRange(daysOff, edits.today());
          <div>
            <span>
              {{ range }}
              <small
                ><bdi>{{ children.find(daysOff.childId)?.name ?? t('Everyone') }}</bdi> {{ dot() }}
                {{ describeKind(daysOff) }}
                @if (daysOff.lastDayOnly) {
                  {{ dot() }} {{ t('Ended during its last day') }}
                }
              </small>
            </span>
            <div class="both">
              @if (edits.canEnd(daysOff)) {
                <button
                  type="button"
                  class="text-button"
                  [attr.aria-label]="t('{action}: {what}', { action: t('End now'), what: range })"
                  (click)="endedNow.emit(daysOff)"
                >
                  {{ t('End now') }}
                </button>
              }
              <button
                type="button"
                class="text-button"
                [attr.aria-label]="t('{action}: {what}', { action: t('Remove'), what: range })"
                (click)="removed.emit(daysOff)"
              >
                {{ t('Remove') }}
              </button>
            </div>
          </div>
        }
      </div>
    }
    @if (edits.past().length > pastShown()) {
      <button type="button" class="text-button more" (click)="pastShown.set(pastShown() + 10)">
        {{ t('Show earlier') }}
      </button>
    }
  `,
  styles: `
    .rows > div {
      flex-wrap: wrap;
      justify-content: end;
    }

    .both {
      display: flex;
    }

    .rows span {
      flex: 1 1 9rem;
    }

    .more {
      margin-inline: 12px;
    }
  `,
})
export class DaysOffList {
  readonly endedNow = output<DaysOff>();
  readonly removed = output<DaysOff>();

  protected readonly t = t;
  protected readonly dot = dot;
  protected readonly children = inject(Children);
  protected readonly edits = inject(DaysOffEdits);
  protected readonly describeKind = describeKind;
  protected readonly describeRange = describeRange;
  protected readonly pastShown = signal(PAST_AT_FIRST);
  protected readonly groups = computed(() =>
    [
      { heading: t('Planned'), all: this.edits.current() },
      { heading: t('Gone by'), all: this.edits.past().slice(0, this.pastShown()) },
    ].filter(({ all }) => all.length > 0),
  );
}
