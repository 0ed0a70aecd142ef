import { inject, Injectable } from '@angular/core';
import {
  type Copy,
  type CopyMode,
  counterpartIn,
  withoutCopy,
  withRoutineCopy,
  withTaskCopy,
} from '../../models/routines/copy';
import { addedRoutine, asDeleted } from '../../models/routines/own-routines';
import { isEmpty, type Routine, type RoutineKey } from '../../models/routines/routine';
import type { TaskDetails } from '../../models/routines/task';
import { checkedTask } from '../../models/routines/task-form';
import type { Run } from '../../models/runs/run';
import { useChangesNow, wasEditedSince } from '../../models/runs/run-corrections';
import { hasBegun, sameRun } from '../../models/runs/run-record';
import { Children } from '../children/children';
import { Database } from '../database/database';
import { newId } from '../database/new-id';
import { Runs } from '../runs/runs';
import { onlyOnce, type Undo } from '../saves/undo';
import { RoutineEdits } from './routine-edits';
import { Routines } from './routines';

@Injectable({ providedIn: 'root' })
export class Copies {
  private readonly children = inject(Children);
  private readonly database = inject(Database);
  private readonly runs = inject(Runs);
  private readonly edits = inject(RoutineEdits);
  private readonly routines = inject(Routines);

  /** Copies a task, as its editor shows it, into a sibling's routine. Settles with the undo. */
  copyTask(from: RoutineKey, task: TaskDetails, childId: string): Promise<Undo> {
    return this.toSibling(from, childId, (target) =>
      withTaskCopy(target, checkedTask('', task, newId), newId),
    );
  }

  /** The same for all of a routine's tasks. */
  copyRoutine(from: RoutineKey, childId: string, mode: CopyMode): Promise<Undo> {
    return this.toSibling(from, childId, (target, source) => withRoutineCopy(target, source, mode, newId));
  }

  private toSibling(
    from: RoutineKey,
    childId: string,
    withCopy: (target: Routine, source: Routine) => Routine,
  ): Promise<Undo> {
    return this.store(childId, (theirs) => {
      const source = this.routines.get(from);
      const before =
        counterpartIn(theirs, source) ??
        addedRoutine({ childId, routineId: newId() }, { ...source, tasks: [] }, theirs, newId);
      return { before, after: withCopy(before, source) };
    });
  }

  /** Stores the copy that `plan` makes of the child's routines when its turn comes. Settles with the undo. */
  async store(childId: string, plan: (theirs: readonly Routine[]) => Copy): Promise<Undo> {
    const day = this.routines.todayOf(childId);
    let isNew = false;
    let before: Routine;
    let after: Routine;
    let runBefore: Run | undefined;
    await this.edits.editAll(() => {
      ({ before, after } = plan(this.routines.of(childId)));
      isNew = !this.routines.find(before);
      runBefore = this.runs.find({ ...before, day });
      return [after];
    });
    return onlyOnce(() =>
      this.database.commit(async (query) => {
        const current = this.children.find(childId) && this.routines.find(after);
        if (!current || current.deleted) return [];
        const reverted = withoutCopy(current, before, after);
        const undone = isNew && isEmpty(reverted) ? asDeleted(reverted) : reverted;
        // "Use changes today" may since have let the copy into the run.
        const hasCopy = (run: Run): boolean =>
          !!runBefore && sameRun(run, runBefore) && hasBegun(run) && wasEditedSince(run, runBefore);
        return [
          ...this.edits.planEdit(undone),
          ...(await this.runs.plan(query, hasCopy, (run, now) => useChangesNow(run, undone, now))),
        ];
      }),
    );
  }
}
