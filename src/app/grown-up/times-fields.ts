import {
  ChangeDetectionStrategy,
  Component,
  input,
  type InputSignal,
  output,
  type OutputEmitterRef,
} from '@angular/core';
import { IonInput } from '@ionic/angular/ion-input';
import { IonItem } from '@ionic/angular/ion-item';
import { IonList } from '@ionic/angular/ion-list';
import type { RoutineKind } from '../../models/routine';
import { endsNextDay, type Times, timesProblem, withStartTime } from '../../models/schedule';

/** A window's start and end, with what is wrong with them. */
@Component({
  selector: 'app-times-fields',
  imports: [IonInput, IonItem, IonList],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-list inset lines="full">
      <ion-item>
        <ion-input
          type="time"
          [label]="startLabel()"
          [value]="times().startTime"
          (ionBlur)="anchor = undefined"
          (ionInput)="setStart($event.detail.value ?? '')"
        />
      </ion-item>
      <ion-item>
        <ion-input
          type="time"
          [label]="endLabel() + (view.endsNextDay(times()) ? ' (next day)' : '')"
          [value]="times().endTime"
          (ionInput)="setEnd($event.detail.value ?? '')"
        />
      </ion-item>
    </ion-list>
    <p class="problem" role="alert">{{ view.timesProblem(times()) }}</p>
  `,
  styles: `
    ion-input {
      text-align: end;
    }
  `,
})
export class TimesFields {
  readonly times: InputSignal<Times> = input.required();
  readonly kind: InputSignal<RoutineKind> = input.required();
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
