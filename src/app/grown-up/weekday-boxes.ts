import { ChangeDetectionStrategy, Component, input, output } from '@angular/core';
import { nameOfWeekday, WEEKDAYS } from '../../models/day';
import { hasWeekday } from '../../models/routines/schedule';
import { toggleWeekday, weekdaysProblem } from '../../models/routines/schedule-form';

@Component({
  selector: 'app-weekday-boxes',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <div class="choices week" role="group" [attr.aria-label]="label()">
      @for (weekday of week; track weekday) {
        <label>
          {{ nameOfWeekday(weekday, 'short') }}
          <input
            type="checkbox"
            [attr.aria-label]="nameOfWeekday(weekday)"
            [checked]="hasWeekday(weekdays(), weekday)"
            (change)="changed.emit(toggleWeekday(weekdays(), weekday))"
          />
        </label>
      }
    </div>
    <p class="problem" role="alert">{{ weekdaysProblem(weekdays()) }}</p>
  `,
})
export class WeekdayBoxes {
  readonly label = input.required<string>();
  readonly weekdays = input.required<number>();
  readonly changed = output<number>();
  protected readonly week = WEEKDAYS;
  protected readonly nameOfWeekday = nameOfWeekday;
  protected readonly hasWeekday = hasWeekday;
  protected readonly toggleWeekday = toggleWeekday;
  protected readonly weekdaysProblem = weekdaysProblem;
}
