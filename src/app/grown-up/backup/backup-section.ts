import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { BackingUp } from '../../../helpers/backup/backing-up';
import { Backups } from '../../../helpers/backup/backups';
import { InstallAdvice } from '../../../helpers/backup/install-advice';
import { describeDateAndTime } from '../../../models/day';
import { t } from '../../../models/words';
import { Icon } from '../../icon';
import { RESTORE_URL } from '../../links';
import { Opens } from '../opens';
import { injectBackUp } from './back-up';
import { BackupOutcome } from './backup-outcome';
import { InstallSteps } from './install-steps';

@Component({
  selector: 'app-backup-section',
  imports: [BackupOutcome, Icon, InstallSteps, Opens],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <h2 class="section">{{ t('Backup') }}</h2>
    <div class="rows">
      <button type="button" [disabled]="job.busy()" (click)="backUp()">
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
    <app-backup-outcome />
    <p class="note">
      {{
        t('One file with every child, routine, star, photo and voice-over. Anyone who has it can open it.')
      }}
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
  protected readonly job = inject(BackingUp);
  protected readonly backUp = injectBackUp();
  protected readonly restoreUrl = RESTORE_URL;
}
