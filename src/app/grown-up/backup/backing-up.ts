import { computed, inject, signal } from '@angular/core';
import { Backups } from '../../../helpers/backup/backups';
import { t } from '../../../models/words';
import { injectGrownUpCheck } from '../grown-up-check';
import { Job } from './job';

/** What "Back up" does, wherever it is tapped. */
export class BackingUp extends Job {
  private readonly backups = inject(Backups);
  private readonly check = injectGrownUpCheck();
  private readonly sent = signal(false);

  readonly wasSent = this.sent.asReadonly();
  override readonly problem = computed(() => {
    const cause = this.cause();
    return cause && `${t('No backup was made.')} ${cause}`;
  });

  async backUp(): Promise<void> {
    if (this.busy() || !(await this.check())) return;
    this.sent.set(false);
    this.sent.set((await this.start((onProgress) => this.backups.make(onProgress))) === true);
  }
}
