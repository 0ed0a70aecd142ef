import { inject, Injectable } from '@angular/core';
import { type CopyMode, withCopies } from '../../models/routines/copy';
import type { RoutineKey } from '../../models/routines/routine';
import { newId } from '../database/new-id';
import { RoutineEdits } from './routine-edits';
import { Routines } from './routines';

@Injectable({ providedIn: 'root' })
export class Copies {
  private readonly edits = inject(RoutineEdits);
  private readonly routines = inject(Routines);

  /** Copies a task, or the whole routine, into a sibling's routine of that kind. Settles with its undo. */
  async copy(
    from: RoutineKey,
    taskId: string | undefined,
    childId: string,
    mode: CopyMode,
  ): Promise<() => Promise<void>> {
    const to = { childId, kind: from.kind };
    const { schedule, tasks } = this.routines.get(to);
    await this.edits.edit(to, (target) => withCopies(target, this.routines.get(from), taskId, mode, newId));
    return () => this.edits.edit(to, (target) => ({ ...target, schedule, tasks }));
  }
}
