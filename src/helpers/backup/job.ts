import { inject, signal } from '@angular/core';
import type { OnProgress } from './progress';
import { keepScreenAwake } from '../device/screen-awake';
import { GrownUpAccess } from '../gate/grown-up-access';
import { SaveAttempt } from '../saves/save-attempt';

/** Work that is long enough to show its progress. The screen stays on, and the gate does not count the wait as idle. */
export class Job extends SaveAttempt {
  protected override readonly provesSaving = false;
  /** A child can be back at their routine before a grown-up has seen how it went. */
  protected override readonly outlastsSaves = true;
  private readonly access = inject(GrownUpAccess);
  private readonly done = signal(0);

  /** From 0 to 1. */
  readonly share = this.done.asReadonly();

  constructor() {
    super();
    keepScreenAwake(this.busy);
  }

  /** Null if it failed, or was running already. */
  async start<Result>(work: (onProgress: OnProgress) => Promise<Result>): Promise<Result | null> {
    if (this.busy()) return null;
    this.done.set(0);
    const working = work((share) => {
      this.done.set(share);
      this.access.noteActivity();
    });
    return (await this.run(working)) ? working : null;
  }
}
