import { ChangeDetectionStrategy, Component, input, type InputSignal } from '@angular/core';
import { type Day, WEEKDAY_NAMES } from '../../../models/day';
import { describeDay } from '../../../models/insights/insight-words';
import { allFinished, type DayFigures } from '../../../models/insights/insights';
import { STANDARD_IDS } from '../../../models/routines/routine';

/** A bar for each day's finished routines, in a pale one for those due. A screen reader gets each in words. */
@Component({
  selector: 'app-week-chart',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ul aria-label="Routines finished by day" [style.--most]="most">
      @for (figures of days(); track $index) {
        @let finished = allFinished(figures);
        <li [class.today]="figures.day === today()">
          <span class="unseen">{{ describeDay(figures, today()) }}</span>
          <span class="plot" aria-hidden="true">
            <span class="bar due" [style.--count]="figures.due + figures.besides"></span>
            <span class="bar" [style.--count]="finished">{{ finished || '' }}</span>
          </span>
          <span aria-hidden="true">{{ names[$index]?.slice(0, 3) }}</span>
          @if (figures.off) {
            <span aria-hidden="true">off</span>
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

    .today {
      color: var(--ink);
      font-weight: 700;
    }

    .plot {
      position: relative;
      width: 100%;
      height: 108px;
      margin-bottom: 4px;
      border-bottom: 1px solid var(--line);
    }

    .bar {
      position: absolute;
      inset: auto 16% 0;
      height: calc(100% * var(--count) / var(--most));
      border-radius: 8px 8px 0 0;
      background: var(--accent);
      color: var(--on-accent);
      font-weight: 600;
      line-height: 26px;
      text-align: center;
    }

    .due {
      background: rgb(var(--accent-rgb), 0.14);
    }
  `,
})
export class WeekChart {
  readonly days = input.required<readonly DayFigures[]>();
  readonly today: InputSignal<Day> = input.required();
  protected readonly view = { most: STANDARD_IDS.length, names: WEEKDAY_NAMES, allFinished, describeDay };
}
