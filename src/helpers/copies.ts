import { inject, Injectable } from '@angular/core';
import { type CopyMode, withCopies } from '../models/copy';
import type { Slot } from '../models/routine';
import { newId } from './database/new-id';
import { RoutineEdits } from './routine-edits';
import { Routines } from './routines';

@Injectable({ providedIn: 'root' })
export class Copies {
  private readonly edits = inject(RoutineEdits);
  private readonly routines = inject(Routines);

  /** Copies a task, or the whole routine, into a sibling's routine of that kind. Settles with its undo. */
  async copy(
    from: Slot,
    taskId: string | undefined,
    childId: string,
    mode: CopyMode,
  ): Promise<() => Promise<void>> {
    const to = { childId, kind: from.kind };
    const { schedule, tasks } = this.routines.in(to);
    await this.edits.edit(to, (target) => withCopies(target, this.routines.in(from), taskId, mode, newId));
    return () => this.edits.edit(to, (target) => ({ ...target, schedule, tasks }));
  }
}
