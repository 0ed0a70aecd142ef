import { ChangeDetectionStrategy, Component } from '@angular/core';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { USUAL_TIMES_URL } from '../links';
import { Opens } from '../opens';

@Component({
  selector: 'app-usual-times-section',
  imports: [IonItem, IonLabel, IonList, Opens],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-list inset lines="none" class="apart">
      <ion-item button detail [appOpens]="url">
        <ion-label
          >Default times
          <p>The time windows that new routines get</p></ion-label
        >
      </ion-item>
    </ion-list>
  `,
})
export class UsualTimesSection {
  protected readonly url = USUAL_TIMES_URL;
}
