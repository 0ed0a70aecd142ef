import { effect, inject, Injectable, signal, untracked } from '@angular/core';
import type { Placing } from '../../models/routine-file/arrival';
import { Job } from '../backup/job';
import { GrownUpAccess } from '../gate/grown-up-access';
import type { Undo } from '../saves/undo';
import { Arrivals } from './arrivals';
import { type CheckedFile, readRoutineFile } from './routine-file-reader';

/** The file that is being added. It outlives its page, so that the gate can close without losing it or the outcome. */
@Injectable({ providedIn: 'root' })
export class AddingFromFile {
  private readonly arrivals = inject(Arrivals);
  private chosen: Blob | null = null;
  private readonly checked = signal<CheckedFile | null>(null);
  private readonly added = signal<string | null>(null);

  readonly checking = new Job();
  readonly adding = new Job();
  readonly file = this.checked.asReadonly();
  /** What was added, in words, until it is forgotten. */
  readonly outcome = this.added.asReadonly();

  constructor() {
    const access = inject(GrownUpAccess);
    effect(() => {
      if (access.state() === 'closed') untracked(() => this.forget());
    });
  }

  async check(file: Blob): Promise<void> {
    if (this.checking.busy() || this.adding.busy()) return;
    this.forget();
    this.chosen = file;
    const checked = await this.checking.start((onProgress) => readRoutineFile(file, onProgress));
    if (this.chosen === file) this.checked.set(checked);
    else this.checking.dismiss();
  }

  /** True if it was added, which one choice of a file is only once. */
  async add(placing: Placing, outcome: string, offerUndo: (undo: Undo) => void): Promise<boolean> {
    const file = this.file();
    if (!file) return false;
    const added = await this.adding.start(async (onProgress) => {
      await this.arrivals.add(file, placing, onProgress, offerUndo);
      this.checked.set(null);
      this.added.set(outcome);
      return true;
    });
    return added ?? false;
  }

  forget(): void {
    if (this.adding.busy()) return;
    this.chosen = null;
    this.checking.dismiss();
    this.adding.dismiss();
    this.checked.set(null);
    this.added.set(null);
  }
}
