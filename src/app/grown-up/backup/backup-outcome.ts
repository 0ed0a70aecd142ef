import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { Backups } from '../../../helpers/backup/backups';
import { TapGuard } from '../../../helpers/taps/tap-guard';
import type { Delivery } from '../../../models/backup/delivery';
import { describeLosses } from '../../../models/backup/losses';
import { t } from '../../../models/words';
import { BackingUp, injectBackUp } from './backing-up';
import { JobProgress } from './job-progress';

/** How the latest backup is going, and no more than is known of where it went. */
@Component({
  selector: 'app-backup-outcome',
  imports: [IonButton, JobProgress],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './backup-outcome.html',
  styles: `
    p + p {
      padding-top: 8px;
    }

    p {
      overflow-wrap: anywhere;
    }
  `,
})
export class BackupOutcome {
  private readonly backups = inject(Backups);
  private readonly guard = inject(TapGuard);
  protected readonly t = t;
  protected readonly job = inject(BackingUp);
  protected readonly backUp = injectBackUp();
  protected readonly made = computed(() => (this.job.busy() ? null : this.backups.latest()));
  protected readonly describeLosses = describeLosses;

  protected note(delivery: Delivery): void {
    this.guard.sleep();
    void this.backups.note(delivery);
  }

  protected dismiss(): void {
    this.guard.sleep();
    this.job.forget();
  }
}
