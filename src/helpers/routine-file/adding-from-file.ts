import { effect, inject, Injectable, linkedSignal, untracked } from '@angular/core';
import type { Placing } from '../../models/routine-file/arrival';
import { FileChoice } from '../backup/file-choice';
import type { Undo } from '../saves/undo';
import { Arrivals } from './arrivals';
import { type CheckedFile, readRoutineFile } from './routine-file-reader';

/** As much as the grown-up has chosen of where a file goes. */
interface ChosenPlace {
  readonly childId?: string;
  readonly routineId?: string;
}

/** The routine file that is being added. Its outcome says in words what was added. */
@Injectable({ providedIn: 'root' })
export class AddingFromFile extends FileChoice<CheckedFile, string> {
  private readonly arrivals = inject(Arrivals);
  protected readonly read = readRoutineFile;
  private readonly place = linkedSignal({ source: this.file, computation: (): ChosenPlace => ({}) });

  readonly chosenPlace = this.place.asReadonly();

  constructor() {
    super();
    effect(() => {
      if (this.access.state() === 'closed') untracked(() => this.forget());
    });
  }

  /** A refusal was about the place before. */
  choosePlace(place: ChosenPlace): void {
    this.applying.dismiss();
    this.place.set(place);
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
