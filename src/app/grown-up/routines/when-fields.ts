import { ChangeDetectionStrategy, Component, input, output } from '@angular/core';
import { IonItem } from '@ionic/angular/ion-item';
import { IonList } from '@ionic/angular/ion-list';
import { IonToggle } from '@ionic/angular/ion-toggle';
import type { Schedule } from '../../../models/routines/schedule';
import { t } from '../../../models/words';
import { TimesFields } from '../times-fields';
import { WeekdayBoxes } from '../weekday-boxes';

/** A routine's days and times, or "Only when I start it". Projected switches go above that one. */
@Component({
  selector: 'app-when-fields',
  imports: [IonItem, IonList, IonToggle, TimesFields, WeekdayBoxes],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <h2 class="section">{{ t('When') }}</h2>
    <ion-list inset [lines]="isOwn() ? 'full' : 'none'">
      <ng-content />
      @if (isOwn()) {
        <ion-item lines="none">
          <ion-toggle [checked]="schedule().byHand" (ionChange)="byHand.emit($event.detail.checked)">{{
            t('Only when I start it')
          }}</ion-toggle>
        </ion-item>
      }
    </ion-list>
    @if (schedule().byHand) {
      <p class="note">
        {{
          t('Start it from Today, as often as you like. It earns its stars once a day, and is never missed.')
        }}
      </p>
    } @else {
      <app-times-fields [times]="schedule()" [startsDay]="startsDay()" (changed)="changed.emit($event)" />
      <app-weekday-boxes
        [label]="t('Days')"
        [isFoldedAway]="false"
        [weekdays]="schedule().weekdays"
        (changed)="changed.emit({ weekdays: $event })"
      />
    }
  `,
})
export class WhenFields {
  readonly schedule = input.required<Schedule>();
  readonly startsDay = input(false);
  readonly isOwn = input(true);
  readonly changed = output<Partial<Schedule>>();
  readonly byHand = output<boolean>();
  protected readonly t = t;
}
