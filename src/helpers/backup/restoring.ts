import { computed, inject, Injectable } from '@angular/core';
import { FileChoice } from './file-choice';
import type { OnProgress } from './progress';
import { type CheckedBackup, Restores } from './restores';

/** The restore that is under way. */
@Injectable({ providedIn: 'root' })
export class Restoring extends FileChoice<CheckedBackup, 'restored'> {
  private readonly restores = inject(Restores);

  readonly replacing = this.applying;
  readonly isRestored = computed(() => this.outcome() !== null);
  readonly hasNews = computed(
    () => this.replacing.busy() || this.replacing.problem() !== null || this.isRestored(),
  );

  protected read(file: Blob, onProgress: OnProgress): Promise<CheckedBackup> {
    return this.restores.check(file, onProgress);
  }

  async restore(backup: CheckedBackup): Promise<void> {
    await this.replacing.start(async (onProgress) => {
      await this.restores.restore(backup, onProgress);
      this.applied.set('restored');
    });
  }
}
