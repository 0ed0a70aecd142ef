import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { type Day, nameOfWeekday } from '../../../models/day';
import { describeDay } from '../../../models/insights/insight-words';
import { allFinished, type DayFigures } from '../../../models/insights/insights';
import { digits, t } from '../../../models/words';

/** The routines in a bar of full height, unless a day has more. */
const FULL_DAY = 3;

/** A bar for each day's finished routines, in a pale one for those due. A screen reader gets each in words. */
@Component({
  selector: 'app-week-chart',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ul [attr.aria-label]="t('Routines finished by day')" [style.--most]="most()">
      @for (figures of days(); track $index) {
        @let finished = allFinished(figures);
        <li [class.today]="figures.day === today()">
          <span class="unseen">{{ describeDay(figures, today()) }}</span>
          <span class="plot" aria-hidden="true">
            <span class="bar due" [style.--count]="figures.due + figures.besides"></span>
            <span class="bar" [style.--count]="finished">{{ finished ? digits(finished) : '' }}</span>
          </span>
          <span aria-hidden="true">{{ nameOfWeekday($index, 'short') }}</span>
          @if (figures.off) {
            <span aria-hidden="true">{{ t('off') }}</span>
          }
        </li>
      }
    </ul>
  `,
  styles: `
    ul {
      display: grid;
      grid-template-columns: repeat(7, minmax(0, 1fr));
      margin: 10px 0 0;
      padding: 0;
    }

    li {
      position: relative;
      display: flex;
      flex-direction: column;
      align-items: center;
      color: var(--soft);
      font-size: min(0.8125rem, 4.6vw);
      white-space: nowrap;
    }

    /* Arabic has no short names for the days. */
    :host-context([dir='rtl']) li {
      font-size: min(0.8125rem, 3.75vw);
    }

    .today {
      color: var(--ink);
      font-weight: 700;
    }

    .plot {
      /* Each routine's part of a bar has room for the bar's number. */
      --unit: max(108px / var(--most), 1.25em);
      position: relative;
      width: 100%;
      height: calc(var(--unit) * var(--most));
      margin-bottom: 4px;
      border-bottom: 1px solid var(--line);
    }

    .bar {
      position: absolute;
      inset: auto 16% 0;
      height: calc(100% * var(--count) / var(--most));
      min-height: min-content;
      border-radius: 8px 8px 0 0;
      background: var(--accent);
      color: var(--on-accent);
      font-weight: 600;
      line-height: min(2em, var(--unit));
      text-align: center;
    }

    .due {
      background: rgb(var(--accent-rgb), 0.14);
    }
  `,
})
export class WeekChart {
  readonly days = input.required<readonly DayFigures[]>();
  readonly today = input.required<Day>();
  protected readonly t = t;
  protected readonly digits = digits;
  protected readonly most = computed(() =>
    Math.max(FULL_DAY, ...this.days().map(({ due, besides }) => due + besides)),
  );
  protected readonly nameOfWeekday = nameOfWeekday;
  protected readonly allFinished = allFinished;
  protected readonly describeDay = describeDay;
}
