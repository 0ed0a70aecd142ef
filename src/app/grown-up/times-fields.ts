import {
  ChangeDetectionStrategy,
  Component,
  input,
  type InputSignal,
  output,
  type OutputEmitterRef,
} from '@angular/core';
import type { Tint } from '../../models/routines/routine';
import { endsNextDay, type Times, timesProblem, withStartTime } from '../../models/routines/schedule';

/** A window's start and end, with what is wrong with them. */
@Component({
  selector: 'app-times-fields',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <div class="rows">
      <label>
        <span>{{ startLabel() }}</span>
        <input
          #start
          type="time"
          [value]="times().startTime"
          (blur)="anchor = undefined"
          (input)="setStart(start.value)"
        />
      </label>
      <label>
        <span>{{ endLabel() }}{{ endsNextDay(times()) ? ' (next day)' : '' }}</span>
        <input #end type="time" [value]="times().endTime" (input)="setEnd(end.value)" />
      </label>
    </div>
    <p class="problem" role="alert">{{ timesProblem(times()) }}</p>
  `,
})
export class TimesFields {
  readonly times = input.required<Times>();
  readonly kind: InputSignal<Tint> = input.required();
  readonly startLabel: InputSignal<string> = input('Start time');
  readonly endLabel: InputSignal<string> = input('End time');
  readonly changed: OutputEmitterRef<Times> = output();
  protected readonly view = { endsNextDay, timesProblem };
  /** The times before the start was touched. A wheel or a keyboard passes through others on its way. */
  protected anchor?: Times;

  protected setStart(startTime: string): void {
    this.anchor ??= this.times();
    this.changed.emit(withStartTime(this.anchor, startTime, this.kind()));
  }

  protected setEnd(endTime: string): void {
    this.anchor = undefined;
    this.changed.emit({ startTime: this.times().startTime, endTime });
  }
}
