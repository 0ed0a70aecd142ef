import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { type FormControl, ReactiveFormsModule } from '@angular/forms';
import { IonItem } from '@ionic/angular/ion-item';
import { IonList } from '@ionic/angular/ion-list';
import { IonToggle } from '@ionic/angular/ion-toggle';
import { t } from '../../../models/words';

@Component({
  selector: 'app-nudge-switch',
  imports: [ReactiveFormsModule, IonItem, IonList, IonToggle],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-list inset lines="none" class="apart">
      <ion-item>
        <ion-toggle [formControl]="control()">{{ t('Gentle nudge') }}</ion-toggle>
      </ion-item>
    </ion-list>
    <p class="note">
      {{
        t(
          'Says a task once more when it has taken twice as long as usual, and never during a timer. Where the task is not read aloud, there is one soft chime. It needs Sound on in Settings.'
        )
      }}
    </p>
  `,
})
export class NudgeSwitch {
  readonly control = input.required<FormControl<boolean>>();
  protected readonly t = t;
}
