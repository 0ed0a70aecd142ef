import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { Backups } from '../../../helpers/backup/backups';
import { InstallAdvice } from '../../../helpers/backup/install-advice';
import { describeDateAndTime } from '../../../models/day';
import { t } from '../../../models/words';
import { RESTORE_URL } from '../../gate/gate-opener';
import { Icon } from '../../icon';
import { Opens } from '../opens';
import { BackingUp } from './backing-up';
import { InstallSteps } from './install-steps';
import { JobProgress } from './job-progress';

@Component({
  selector: 'app-backup-section',
  imports: [Icon, InstallSteps, JobProgress, Opens],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <h2 class="section">{{ t('Backup') }}</h2>
    <div class="rows">
      <button type="button" [disabled]="job.busy()" (click)="job.backUp()">
        <span>
          {{ t('Back up') }}
          <small>{{ lastMade() }}</small>
        </span>
      </button>
      <button type="button" [disabled]="job.busy()" [appOpens]="restoreUrl">
        <span>{{ t('Restore from backup') }}</span>
        <app-icon name="onward" />
      </button>
    </div>
    <app-job-progress [label]="t('Backing up')" [job]="job" />
    <p class="problem" role="alert">{{ job.problem() }}</p>
    <p class="note" role="status">
      @if (job.wasSent()) {
        <strong>{{ t('Backup made.') }}</strong> {{ t('Keep the file somewhere other than this device.') }}
      } @else {
        {{
          t('One file with every child, routine, star, photo and voice-over. Anyone who has it can open it.')
        }}
      }
    </p>
    @if (install.applies()) {
      <p class="note"><app-install-steps /></p>
    }
  `,
})
export class BackupSection {
  private readonly backups = inject(Backups);
  protected readonly t = t;
  protected readonly lastMade = computed(() => {
    const instant = this.backups.lastMade();
    return instant ? t('Last backup: {when}', { when: describeDateAndTime(instant) }) : t('No backup yet');
  });
  protected readonly install = inject(InstallAdvice);
  protected readonly job = new BackingUp();
  protected readonly restoreUrl = RESTORE_URL;
}
