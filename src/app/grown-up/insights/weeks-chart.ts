import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { chunk } from 'es-toolkit/array';
import {
  captionOf,
  describeQuicker,
  describeWeek,
  isUnplanned,
  sharesOf,
  shortDateOf,
  type WeekFigures,
} from '../../../models/insights/recent-weeks';
import { t } from '../../../models/words';

/** A bar for each week's share of tasks finished. A screen reader gets each in words. */
@Component({
  selector: 'app-weeks-chart',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <section class="card" [attr.aria-label]="t('Tasks finished by week')">
      <h3>{{ t('Tasks finished') }}</h3>
      <ul class="unseen">
        @for (week of weeks(); track week.monday) {
          <li>{{ describeWeek(week) }}</li>
        }
      </ul>
      <div class="chart" [class.flat]="!hasBars()" aria-hidden="true">
        @for (half of halves(); track $index) {
          <div class="half" [style.flex-grow]="half.length">
            @for (week of half; track week.monday) {
              @let shares = sharesOf(week);
              <div class="week" [class.now]="!week.isOver">
                @if (shares.finished > 0) {
                  <span class="caption">{{ captionOf(week) }}</span>
                  <span class="plot">
                    <span class="bar later" [style.--share]="shares.finished"></span>
                    <span class="bar" [style.--share]="shares.firstGo"></span>
                  </span>
                } @else {
                  <span>&nbsp;</span>
                  <span class="bare">{{ captionOf(week) }}</span>
                }
                <span class="date">{{ shortDateOf(week.monday) }}</span>
              </div>
            }
          </div>
        }
      </div>
      @if (hasBars()) {
        <p class="key" aria-hidden="true">
          <span><i></i>{{ t('At the first go') }}</span>
          <span><i class="later"></i>{{ t('After a skip, or “We did this”') }}</span>
        </p>
      }
      @if (weeks().some(isUnplanned)) {
        <p class="key">{{ t('A week without a plan, such as a holiday, shows only how many were done.') }}</p>
      }
      @for (line of news(); track $index) {
        <p class="news">{{ line }}</p>
      }
    </section>
  `,
  styleUrl: './weeks-chart.css',
})
export class WeeksChart {
  readonly weeks = input.required<readonly WeekFigures[]>();
  /** What the child knows by now, in words. */
  readonly known = input.required<string | null>();
  protected readonly t = t;
  /** Enlarged text puts the later half under the earlier one. */
  protected readonly halves = computed(() => chunk(this.weeks(), Math.ceil(this.weeks().length / 2) || 1));
  protected readonly hasBars = computed(() => this.weeks().some(({ tasks }) => tasks.finished > 0));
  protected readonly news = computed(() =>
    [describeQuicker(this.weeks()), this.known()].filter((line) => line !== null),
  );
  protected readonly captionOf = captionOf;
  protected readonly describeWeek = describeWeek;
  protected readonly isUnplanned = isUnplanned;
  protected readonly sharesOf = sharesOf;
  protected readonly shortDateOf = shortDateOf;
}
