import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonItem } from '@ionic/angular/ion-item';
import { IonList } from '@ionic/angular/ion-list';
import { IonToggle } from '@ionic/angular/ion-toggle';
import { Reminders } from '../../../helpers/reminders/reminders';
import { t } from '../../../models/words';
import { mendingOf } from './reminder-mending';

/** It stays on when permission is refused, so that allowing notifications later is all that it takes. */
@Component({
  selector: 'app-remind-switch',
  imports: [IonButton, IonItem, IonList, IonToggle],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (reminders.arePossible) {
      <ion-list inset lines="none" class="apart">
        <ion-item>
          <ion-toggle [checked]="on()" (ionChange)="switchTo($event.detail.checked)">{{
            t('Remind us')
          }}</ion-toggle>
        </ion-item>
      </ion-list>
      <p class="problem" role="alert">
        @if (mending(); as mending) {
          <strong>{{ t('Reminders cannot come.') }}</strong> {{ mending.how }}
        }
      </p>
      @if (mending()?.action; as action) {
        <ion-button expand="block" fill="outline" (click)="reminders.ask()">{{ action }}</ion-button>
      }
      <p class="note">
        {{
          t(
            'Sends a notification at the start time, unless the routine has begun. It can be late, so do not rely on it for medicine.'
          )
        }}
        @if (on() && !mending() && !reminders.arePunctual()) {
          {{ t("To keep it on time, allow “Alarms & reminders” for this app in the device's Settings.") }}
        }
      </p>
    } @else {
      <h2 class="section">{{ t('Reminders') }}</h2>
      <p class="note">
        {{
          t(
            'While a child screen is showing, the app chimes at the start time. A web app that is closed cannot remind you: that takes the phone app.'
          )
        }}
      </p>
    }
  `,
  styles: `
    ion-button {
      margin-inline: 16px;
    }
  `,
})
export class RemindSwitch {
  readonly on = input.required<boolean>();
  readonly switched = output<boolean>();
  protected readonly t = t;
  protected readonly reminders = inject(Reminders);
  protected readonly mending = computed(() => {
    const problem = this.reminders.problem();
    return this.on() && problem ? mendingOf(problem) : null;
  });

  protected switchTo(on: boolean): void {
    this.switched.emit(on);
    if (on) void this.reminders.ask();
  }
}
