import { computed, inject, Injectable } from '@angular/core';
import { Backups } from './backups';
import { t } from '../../models/words';

import { Job } from './job';

/** The backup that is being made. It outlives its page, so that the gate can close without losing the outcome. */
@Injectable({ providedIn: 'root' })
export class BackingUp extends Job {
  private readonly backups = inject(Backups);

  override readonly problem = computed(() => {
    const cause = this.cause();
    if (!cause) return null;
    return `${this.backups.latest() ? t('The backup could not be sent.') : t('No backup was made.')} ${cause}`;
  });
  readonly hasNews = computed(() => this.busy() || this.problem() !== null || this.backups.latest() !== null);

  forget(): void {
    this.dismiss();
    void this.backups.forget();
  }
}
