import { ChangeDetectionStrategy, Component, inject, input, output } from '@angular/core';
import { IonItem } from '@ionic/angular/ion-item';
import { IonList } from '@ionic/angular/ion-list';
import { IonToggle } from '@ionic/angular/ion-toggle';
import { Reminders } from '../../../helpers/reminders/reminders';
import type { OtherTimes, Schedule } from '../../../models/routines/schedule';
import { newOtherTimes, scheduleProblem, unusedTimesNote } from '../../../models/routines/schedule-form';
import { t } from '../../../models/words';
import { Fold } from '../fold';
import { RemindSwitch } from '../reminders/remind-switch';
import { TimesFields } from '../times-fields';
import { WeekdayBoxes } from '../weekday-boxes';

/** The Routine Editor's "More options". What it is given goes above those of the schedule. */
@Component({
  selector: 'app-schedule-options',
  imports: [IonItem, IonList, IonToggle, Fold, RemindSwitch, TimesFields, WeekdayBoxes],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let other = schedule().otherTimes;
    @let hasTimes = !schedule().byHand;
    <app-fold
      #fold
      [inUse]="hasTimes && (other !== null || schedule().showTimeLeft || (schedule().remind && canRemind))"
      [hasProblem]="hasTimes && other !== null && scheduleProblem(schedule()) !== null"
    >
      @if (fold.open()) {
        <ng-content />
        @if (hasTimes) {
          <ion-list inset lines="none" class="apart">
            <ion-item>
              <ion-toggle [checked]="other !== null" (ionChange)="useOtherTimes($event.detail.checked)">{{
                t('Second times on some days')
              }}</ion-toggle>
            </ion-item>
          </ion-list>
          @if (other) {
            <app-weekday-boxes
              [label]="t('Days with second times')"
              [weekdays]="other.weekdays"
              (changed)="change(other, { weekdays: $event })"
            />
            <app-times-fields
              [startLabel]="t('Second start')"
              [endLabel]="t('Second end')"
              [times]="other"
              [startsDay]="startsDay()"
              (changed)="change(other, $event)"
            />
            @if (unusedTimesNote(schedule()); as note) {
              <p class="note" role="status">{{ note }}</p>
            }
          }
          <ion-list inset lines="none" class="apart">
            <ion-item>
              <ion-toggle
                [checked]="schedule().showTimeLeft"
                (ionChange)="changed.emit({ showTimeLeft: $event.detail.checked })"
                >{{ t('Show the time left') }}</ion-toggle
              >
            </ion-item>
          </ion-list>
          <p class="note">
            {{
              t(
                'A path shows the end time coming nearer, so set that to when you leave. With read-aloud on, one soft word comes five minutes before. Being late costs nothing.'
              )
            }}
          </p>
          <app-remind-switch [on]="schedule().remind" (switched)="changed.emit({ remind: $event })" />
        }
      }
    </app-fold>
  `,
})
export class ScheduleOptions {
  readonly schedule = input.required<Schedule>();
  readonly startsDay = input.required<boolean>();
  readonly changed = output<Partial<Schedule>>();
  protected readonly t = t;
  protected readonly canRemind = inject(Reminders).arePossible;
  protected readonly scheduleProblem = scheduleProblem;
  protected readonly unusedTimesNote = unusedTimesNote;

  protected useOtherTimes(use: boolean): void {
    this.changed.emit({ otherTimes: use ? newOtherTimes(this.schedule()) : null });
  }

  protected change(other: OtherTimes, change: Partial<OtherTimes>): void {
    this.changed.emit({ otherTimes: { ...other, ...change } });
  }
}
