import { ChangeDetectionStrategy, Component, effect, inject, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { Backups } from '../../../helpers/backup/backups';
import { InstallAdvice } from '../../../helpers/backup/install-advice';
import { noteError } from '../../../helpers/errors';
import { TapGuardedSave } from '../../../helpers/saves/tap-guarded-save';
import { t } from '../../../models/words';
import { BackingUp } from './backing-up';
import { InstallSteps } from './install-steps';
import { JobProgress } from './job-progress';

/** Quiet cards about keeping the data safe. They block nothing. */
@Component({
  selector: 'app-data-reminders',
  imports: [IonButton, InstallSteps, JobProgress],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (job.wasSent()) {
      <aside class="card" [attr.aria-label]="t('Backup')">
        <p role="status">{{ t('Backup made. Keep the file somewhere other than this device.') }}</p>
      </aside>
    } @else if (isDue()) {
      <aside class="card" [attr.aria-label]="t('Backup')">
        <p>
          {{
            t(
              'A month or more of stars is only on this device. A backup keeps it safe if the device is lost.'
            )
          }}
        </p>
        <div class="actions">
          <ion-button fill="clear" [disabled]="job.busy()" (click)="job.backUp()">{{
            t('Back up')
          }}</ion-button>
        </div>
      </aside>
    }
    <app-job-progress [label]="t('Backing up')" [job]="job" />
    @if (job.problem() ?? saving.problem(); as problem) {
      <p class="problem" role="alert">{{ problem }}</p>
    }
    @if (install.isNew()) {
      <aside class="card" [attr.aria-label]="t('Install')">
        <p><app-install-steps /></p>
        <div class="actions">
          <ion-button fill="clear" (click)="saving.run(install.noteSeen())">{{ t('Got it') }}</ion-button>
        </div>
      </aside>
    }
  `,
})
export class DataReminders {
  protected readonly t = t;
  protected readonly install = inject(InstallAdvice);
  protected readonly job = new BackingUp();
  protected readonly saving = new TapGuardedSave();
  protected readonly isDue = signal(false);

  constructor() {
    const backups = inject(Backups);
    // Asking reads when the last backup was made, so it is asked again after a backup or a restore.
    effect(() => void backups.isDue().then((isDue) => this.isDue.set(isDue), noteError));
  }
}
