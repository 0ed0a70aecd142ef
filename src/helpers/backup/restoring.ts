import { computed, inject, Injectable, signal } from '@angular/core';
import { type CheckedBackup, Restores } from './restores';

import { Job } from './job';

/** The restore that is under way. It outlives its page, so that the gate can close without losing the outcome. */
@Injectable({ providedIn: 'root' })
export class Restoring {
  private readonly restores = inject(Restores);
  private chosen: Blob | null = null;
  private readonly checked = signal<CheckedBackup | null>(null);
  private readonly restored = signal(false);

  readonly checking = new Job();
  readonly replacing = new Job();
  readonly backup = this.checked.asReadonly();
  readonly isRestored = this.restored.asReadonly();
  readonly hasNews = computed(
    () => this.replacing.busy() || this.replacing.problem() !== null || this.isRestored(),
  );

  async check(file: Blob): Promise<void> {
    if (this.checking.busy() || this.replacing.busy()) return;
    this.forget();
    this.chosen = file;
    const backup = await this.checking.start((onProgress) => this.restores.check(file, onProgress));
    if (this.chosen === file) this.checked.set(backup);
    else this.checking.dismiss();
  }

  async restore(backup: CheckedBackup): Promise<void> {
    await this.replacing.start(async (onProgress) => {
      await this.restores.restore(backup, onProgress);
      this.restored.set(true);
    });
  }

  forget(): void {
    if (this.replacing.busy()) return;
    this.chosen = null;
    this.checking.dismiss();
    this.replacing.dismiss();
    this.checked.set(null);
    this.restored.set(false);
  }
}
