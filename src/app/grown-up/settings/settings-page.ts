import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { IonContent } from '@ionic/angular/ion-content';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { IonToggle } from '@ionic/angular/ion-toggle';
import { version } from '../../../../package.json';
import { Family } from '../../../helpers/family';
import { SaveAttempt } from '../../../helpers/save-attempt';
import { Settings } from '../../../helpers/settings';
import { injectLeaveFor } from '../../leave-for';
import { DeleteSection } from '../delete-section';
import { GROWN_UP_HOME } from '../links';
import { PageHeader } from '../page-header';

@Component({
  selector: 'app-settings-page',
  imports: [IonContent, IonItem, IonLabel, IonList, IonToggle, DeleteSection, PageHeader],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './settings-page.html',
})
export class SettingsPage {
  private readonly family = inject(Family);
  private readonly leaveFor = injectLeaveFor();
  protected readonly settings = inject(Settings);

  protected readonly saving = new SaveAttempt();
  protected readonly view = { home: GROWN_UP_HOME, version };

  protected async setSound(toggle: IonToggle): Promise<void> {
    const saved = await this.saving.run(this.settings.save('soundOn', toggle.checked));
    if (!saved) toggle.checked = this.settings.values().soundOn;
  }

  protected async deleteEverything(): Promise<void> {
    if (await this.saving.run(this.family.deleteEverything())) this.leaveFor('/');
  }
}
