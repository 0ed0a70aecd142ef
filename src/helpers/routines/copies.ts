import { inject, Injectable } from '@angular/core';
import { Refusal } from '../../models/refusal';
import { type CopyMode, withoutCopy, withRoutineCopy, withTaskCopy } from '../../models/routines/copy';
import type { Routine, RoutineKey } from '../../models/routines/routine';
import type { TaskDetails } from '../../models/routines/task';
import { checkedTask } from '../../models/routines/task-form';
import { t } from '../../models/words';
import { Children } from '../children/children';
import { newId } from '../database/new-id';
import { onlyOnce, type Undo } from '../saves/undo';
import { RoutineEdits } from './routine-edits';
import { Routines } from './routines';

@Injectable({ providedIn: 'root' })
export class Copies {
  private readonly children = inject(Children);
  private readonly edits = inject(RoutineEdits);
  private readonly routines = inject(Routines);

  /**
   * Copies into a sibling's routine with the same id, and settles with the undo. `task` is one as its
   * editor shows it, or a saved one's id. Without it the whole routine is copied, as `mode` says.
   */
  async copy(
    from: RoutineKey,
    task: TaskDetails | string | undefined,
    childId: string,
    mode: CopyMode,
  ): Promise<Undo> {
    const to = { childId, routineId: from.routineId };
    let before: Routine;
    let after: Routine;
    await this.edits.editAll(() => {
      const source = this.routines.get(from);
      before = this.routines.find(to) ?? { ...source, childId, tasks: [] };
      after = task
        ? withTaskCopy(before, checkedTask('', detailsOf(task, source), newId), newId)
        : withRoutineCopy(before, source, mode, newId);
      return [after];
    });
    return onlyOnce(() =>
      this.edits.editAll(() => {
        const current = this.children.find(childId) && this.routines.find(to);
        return current ? [withoutCopy(current, before, after)] : [];
      }),
    );
  }
}

function detailsOf(task: TaskDetails | string, source: Routine): TaskDetails {
  const details = typeof task === 'string' ? source.tasks.find(({ id }) => id === task) : task;
  if (!details) throw new Refusal(t('There is nothing to copy.'));
  return details;
}
