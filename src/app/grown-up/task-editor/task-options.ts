import { ChangeDetectionStrategy, Component, input, output } from '@angular/core';
import { IonItem } from '@ionic/angular/ion-item';
import { IonList } from '@ionic/angular/ion-list';
import { IonToggle } from '@ionic/angular/ion-toggle';
import type { GrownUpSwitch } from '../../../models/routines/picture-choice';
import { EVERY_DAY } from '../../../models/routines/schedule';
import { weekdaysProblem } from '../../../models/routines/schedule-form';
import type { TaskDetails } from '../../../models/routines/task';
import { unusedDaysNote } from '../../../models/routines/task-form';
import { t } from '../../../models/words';
import { Fold } from '../fold';
import { WeekdayBoxes } from '../weekday-boxes';

type Options = Pick<TaskDetails, 'weekdays' | 'known'> & GrownUpSwitch;

@Component({
  selector: 'app-task-options',
  imports: [IonItem, IonList, IonToggle, Fold, WeekdayBoxes],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-fold
      #fold
      [inUse]="options().known || options().withGrownUp || options().weekdays !== everyDay"
      [hasProblem]="weekdaysProblem(options().weekdays) !== null"
    >
      @if (fold.open()) {
        <ng-content />
        <h2 class="section">{{ t('Days') }}</h2>
        <app-weekday-boxes
          [label]="t('Days')"
          [weekdays]="options().weekdays"
          (changed)="changed.emit({ weekdays: $event })"
        />
        <p class="problem" role="status">{{ unusedDaysNote(options().weekdays, routineWeekdays()) }}</p>
        <p class="note">{{ t('On other days the routine goes without this task.') }}</p>
        <ion-list inset lines="none" class="apart">
          <ion-item>
            <ion-toggle
              [checked]="options().withGrownUp"
              (ionChange)="changed.emit({ withGrownUp: $event.detail.checked, switchedByPicture: false })"
              >{{ t('With a grown-up') }}</ion-toggle
            >
          </ion-item>
        </ion-list>
        <p class="note">
          {{
            t(
              'You finish it by answering the gate, and it stays on rest days. The app does not manage medicine, and its reminders are not for medicine.'
            )
          }}
        </p>
        <ion-list inset lines="none" class="apart">
          <ion-item>
            <ion-toggle
              [checked]="options().known"
              (ionChange)="changed.emit({ known: $event.detail.checked })"
              >{{ t('Knows this') }}</ion-toggle
            >
          </ion-item>
        </ion-list>
        <p class="note">
          {{
            t(
              'Your child gets one Done, with no steps and nothing spoken unasked. The steps are kept, and a tap on the picture brings them back.'
            )
          }}
        </p>
      }
    </app-fold>
  `,
})
export class TaskOptions {
  readonly options = input.required<Options>();
  readonly routineWeekdays = input.required<number>();
  readonly changed = output<Partial<Options>>();
  protected readonly t = t;
  protected readonly weekdaysProblem = weekdaysProblem;
  protected readonly everyDay = EVERY_DAY;
  protected readonly unusedDaysNote = unusedDaysNote;
}
