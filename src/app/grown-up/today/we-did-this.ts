import { inject } from '@angular/core';
import { Routines } from '../../../helpers/routines/routines';
import type { SaveAttempt } from '../../../helpers/saves/save-attempt';
import { WeDidThis } from '../../../helpers/today/we-did-this';
import { aboutCheck } from '../../../models/runs/we-did-this';
import type { RoutineEntry, TaskRow } from '../../../models/today/task-rows';
import { repeatWarning } from '../../../models/today/today';
import { t } from '../../../models/words';
import { injectConfirmation } from '../confirmation';
import { injectGrownUpCheck } from '../grown-up-check';
import { UndoToast } from '../undo-toast';

/** Returns what a tap on a task's circle does, or without a row, on "We did this" for a whole routine. */
export function injectWeDidThis(saving: SaveAttempt): (entry: RoutineEntry, row?: TaskRow) => Promise<void> {
  const marks = inject(WeDidThis);
  const routines = inject(Routines);
  const check = injectGrownUpCheck();
  const confirm = injectConfirmation();
  const undoToast = inject(UndoToast);
  return async ({ routine, run, markable }, row) => {
    if (row?.tick === 'unmark') {
      const message = repeatWarning(
        run,
        run.tasks.filter(({ id }) => id === row.id),
      );
      const header = t('Undo “{title}”?', row);
      if (!message || (await confirm({ header, message, no: t('Keep it'), yes: t('Undo') })))
        await saving.run(marks.unmark(run, [row.id]));
      return;
    }
    const tasks = markable.filter(({ id }) => !row || id === row.id);
    const ids = tasks.map(({ id }) => id);
    const about = aboutCheck(tasks);
    if (about && !(await check(about))) return;
    if ((await saving.run(marks.mark(run, ids))) && !row)
      await undoToast.offer(
        run.day < routines.todayOf(run.childId)
          ? t('Yesterday’s {name} is marked as done.', routine)
          : t('Today’s {name} is marked as done.', routine),
        () => marks.unmark(run, ids),
      );
  };
}
