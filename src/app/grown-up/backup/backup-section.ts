import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { Backups } from '../../../helpers/backup/backups';
import { InstallAdvice } from '../../../helpers/install-advice';
import { describeMoment } from '../../../models/backup';
import { RESTORE_URL } from '../../gate/gate-opener';
import { Opens } from '../opens';
import { BackingUp } from './backing-up';
import { InstallSteps } from './install-steps';
import { JobProgress } from './job-progress';

@Component({
  selector: 'app-backup-section',
  imports: [IonItem, IonLabel, IonList, InstallSteps, JobProgress, Opens],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <h2 class="section">Backup</h2>
    <ion-list inset lines="full">
      <ion-item button [detail]="false" [disabled]="job.busy()" (click)="job.backUp()">
        <ion-label>
          Back up
          @if (lastMade(); as lastMade) {
            <p>Last backup: {{ view.describeMoment(lastMade) }}</p>
          } @else {
            <p>No backup yet</p>
          }
        </ion-label>
      </ion-item>
      <ion-item button detail [disabled]="job.busy()" [appOpens]="view.restoreUrl">
        <ion-label>Restore from backup</ion-label>
      </ion-item>
    </ion-list>
    <app-job-progress label="Backing up" [job]="job" />
    <p class="problem" role="alert">{{ job.problem() }}</p>
    <p class="note" role="status">
      @if (job.wasSent()) {
        <strong>Backup made.</strong> Keep the file somewhere other than this device.
      } @else {
        One file with every child, routine, star, photo and voice-over. Anyone who has it can open it.
      }
    </p>
    @if (install.applies()) {
      <p class="note"><app-install-steps /></p>
    }
  `,
})
export class BackupSection {
  protected readonly lastMade = inject(Backups).lastMade;
  protected readonly install = inject(InstallAdvice);
  protected readonly job = new BackingUp();
  protected readonly view = { describeMoment, restoreUrl: RESTORE_URL };
}
