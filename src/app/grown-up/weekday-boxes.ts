import { ChangeDetectionStrategy, Component, input, output, signal } from '@angular/core';
import { nameOfWeekday, WEEKDAYS } from '../../models/day';
import { EVERY_DAY, hasWeekday } from '../../models/routines/schedule';
import { toggleWeekday, weekdaysProblem } from '../../models/routines/schedule-form';
import { t } from '../../models/words';

@Component({
  selector: 'app-weekday-boxes',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <div role="group" [attr.aria-label]="label()">
      <div class="choices week">
        @for (weekday of week; track weekday) {
          <label>
            {{ nameOfWeekday(weekday, 'short') }}
            <input
              type="checkbox"
              [attr.aria-label]="nameOfWeekday(weekday)"
              [checked]="hasWeekday(weekdays(), weekday)"
              (change)="toggle(weekday)"
            />
          </label>
        }
      </div>
      <div class="under">
        <p class="problem" role="alert">{{ weekdaysProblem(weekdays()) }}</p>
        @if (isFoldedAway() || hasToggled() || !weekdays()) {
          <button type="button" class="text-button" (click)="changed.emit(weekdays() ? 0 : everyDay)">
            {{ weekdays() ? t('Untick all') : t('Tick all') }}
          </button>
        }
      </div>
    </div>
  `,
  styles: `
    .under {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      justify-content: end;
      margin-inline-end: 16px;
    }

    .under:has(button) {
      margin-block: -8px;
    }

    .problem {
      margin-inline-end: auto;
    }
  `,
})
export class WeekdayBoxes {
  readonly label = input.required<string>();
  readonly weekdays = input.required<number>();
  /** Boxes that every family sees offer "Untick all" only once one has been tapped. */
  readonly isFoldedAway = input(true);
  readonly changed = output<number>();
  protected readonly t = t;
  protected readonly week = WEEKDAYS;
  protected readonly everyDay = EVERY_DAY;
  protected readonly nameOfWeekday = nameOfWeekday;
  protected readonly hasWeekday = hasWeekday;
  protected readonly hasToggled = signal(false);
  protected readonly weekdaysProblem = weekdaysProblem;

  protected toggle(weekday: number): void {
    this.hasToggled.set(true);
    this.changed.emit(toggleWeekday(this.weekdays(), weekday));
  }
}
