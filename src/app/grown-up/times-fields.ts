import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  type ElementRef,
  input,
  output,
  viewChild,
} from '@angular/core';
import type { Times } from '../../models/routines/schedule';
import { endsNextDay, timesProblem, withStartTime } from '../../models/routines/schedule-form';
import { t } from '../../models/words';

/** A half-typed time reads as empty, and writing that back would clear the rest of it, AM or PM too. */
function show(field: HTMLInputElement, time: string): void {
  if (field.value !== time) field.value = time;
}

/** A window's start and end, with what is wrong with them. */
@Component({
  selector: 'app-times-fields',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <div class="rows">
      <label>
        <span>{{ startLabel() ?? t('Start time') }}</span>
        <input #start type="time" (blur)="anchor = undefined" (input)="setStart(start.value)" />
      </label>
      <label>
        @let label = endLabel() ?? t('End time');
        <span>{{ endsNextDay(times()) ? t('{label} (next day)', { label }) : label }}</span>
        <input #end type="time" (input)="setEnd(end.value)" />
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
  private readonly start = viewChild.required<ElementRef<HTMLInputElement>>('start');
  private readonly end = viewChild.required<ElementRef<HTMLInputElement>>('end');

  constructor() {
    afterRenderEffect(() => {
      show(this.start().nativeElement, this.times().startTime);
      show(this.end().nativeElement, this.times().endTime);
    });
  }

  protected setStart(startTime: string): void {
    this.anchor ??= this.times();
    this.changed.emit(withStartTime(this.anchor, startTime, this.startsDay()));
  }

  protected setEnd(endTime: string): void {
    this.anchor = undefined;
    this.changed.emit({ startTime: this.times().startTime, endTime });
  }
}
