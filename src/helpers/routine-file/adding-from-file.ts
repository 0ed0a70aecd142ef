import { effect, inject, Injectable, linkedSignal, untracked } from '@angular/core';
import type { Placing } from '../../models/routine-file/arrival';
import { FileChoice } from '../backup/file-choice';
import type { Undo } from '../saves/undo';
import { Arrivals } from './arrivals';
import { type CheckedFile, readRoutineFile } from './routine-file-reader';

/** The routine file that is being added. Its outcome says in words what was added. */
@Injectable({ providedIn: 'root' })
export class AddingFromFile extends FileChoice<CheckedFile, string> {
  private readonly arrivals = inject(Arrivals);
  protected readonly read = readRoutineFile;

  /** As much as the grown-up has chosen of where this file goes. */
  readonly chosenPlace = linkedSignal({
    source: this.file,
    computation: (): { childId?: string; routineId?: string } => ({}),
  });

  constructor() {
    super();
    effect(() => {
      if (this.access.state() === 'closed') untracked(() => this.forget());
    });
  }

  /** True if it was added, which one choice of a file is only once. */
  async add(placing: Placing, outcome: string, offerUndo: (undo: Undo) => void): Promise<boolean> {
    const file = this.file();
    if (!file) return false;
    const added = await this.applying.start(async (onProgress) => {
      await this.arrivals.add(file, placing, onProgress, offerUndo);
      this.checked.set(null);
      this.applied.set(outcome);
      return true;
    });
    return added ?? false;
  }
}
