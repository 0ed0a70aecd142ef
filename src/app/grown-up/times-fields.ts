import { ChangeDetectionStrategy, Component, input, output } from '@angular/core';
import type { Times } from '../../models/routines/schedule';
import { endsNextDay, timesProblem, withStartTime } from '../../models/routines/schedule-form';
import { t } from '../../models/words';

/** A window's start and end, with what is wrong with them. */
@Component({
  selector: 'app-times-fields',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <div class="rows">
      <label>
        <span>{{ startLabel() ?? t('Start time') }}</span>
        <input
          #start
          type="time"
          [value]="times().startTime"
          (blur)="anchor = undefined"
          (input)="setStart(start.value)"
        />
      </label>
      <label>
        @let label = endLabel() ?? t('End time');
        <span>{{ endsNextDay(times()) ? t('{label} (next day)', { label }) : label }}</span>
        <input #end type="time" [value]="times().endTime" (input)="setEnd(end.value)" />
      </label>
    </div>
    <p class="problem" role="alert">{{ timesProblem(times()) }}</p>
  `,
})
export class TimesFields {
  readonly times = input.required<Times>();
  readonly startsDay = input.required<boolean>();
  readonly startLabel = input<string>();
  readonly endLabel = input<string>();
  readonly changed = output<Times>();
  protected readonly t = t;
  protected readonly endsNextDay = endsNextDay;
  protected readonly timesProblem = timesProblem;
  /** The times before the start was touched. A wheel or a keyboard passes through others on its way. */
  protected anchor?: Times;

  protected setStart(startTime: string): void {
    this.anchor ??= this.times();
    this.changed.emit(withStartTime(this.anchor, startTime, this.startsDay()));
  }

  protected setEnd(endTime: string): void {
    this.anchor = undefined;
    this.changed.emit({ startTime: this.times().startTime, endTime });
  }
}
