import { inject, Injectable } from '@angular/core';
import { type CopyMode, withCopies } from '../../models/routines/copy';
import type { Routine, RoutineKey } from '../../models/routines/routine';
import { newId } from '../database/new-id';
import { RoutineEdits } from './routine-edits';
import { Routines } from './routines';

@Injectable({ providedIn: 'root' })
export class Copies {
  private readonly edits = inject(RoutineEdits);
  private readonly routines = inject(Routines);

  /** Copies a task, or the whole routine, into a sibling's routine with the same id. Settles with its undo. */
  async copy(
    from: RoutineKey,
    taskId: string | undefined,
    childId: string,
    mode: CopyMode,
  ): Promise<() => Promise<void>> {
    const source = this.routines.get(from);
    const to = { childId, routineId: from.routineId };
    const target = (): Routine => this.routines.find(to) ?? { ...source, childId, tasks: [] };
    const { schedule, tasks } = target();
    await this.edits.editAll(() => [withCopies(target(), this.routines.get(from), taskId, mode, newId)]);
    return () => this.edits.edit(to, (routine) => ({ ...routine, schedule, tasks }));
  }
}
