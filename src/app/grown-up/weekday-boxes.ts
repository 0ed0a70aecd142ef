import {
  ChangeDetectionStrategy,
  Component,
  input,
  type InputSignal,
  output,
  type OutputEmitterRef,
} from '@angular/core';
import { WEEKDAY_NAMES } from '../../models/day';
import { hasWeekday, toggleWeekday, weekdaysProblem } from '../../models/routines/schedule';

@Component({
  selector: 'app-weekday-boxes',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <div class="choices week" role="group" [attr.aria-label]="label()">
      @for (name of names; track name) {
        <label>
          {{ name.slice(0, 3) }}
          <input
            type="checkbox"
            [attr.aria-label]="name"
            [checked]="hasWeekday(weekdays(), $index)"
            (change)="changed.emit(toggleWeekday(weekdays(), $index))"
          />
        </label>
      }
    </div>
    <p class="problem" role="alert">{{ weekdaysProblem(weekdays()) }}</p>
  `,
})
export class WeekdayBoxes {
  readonly label = input.required<string>();
  readonly weekdays: InputSignal<number> = input.required();
  readonly changed: OutputEmitterRef<number> = output();
  protected readonly view = { names: WEEKDAY_NAMES, hasWeekday, toggleWeekday, weekdaysProblem };
}
