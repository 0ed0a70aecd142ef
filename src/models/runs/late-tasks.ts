import { isPast } from '../agenda/offer';
import type { Instant } from '../day';
import type { Routine } from '../routines/routine';
import { type Run, withTaskChanged } from './run';
import { hasBegun } from './run-record';

/**
 * A run that has not begun follows every edit. A task with a grown-up that joins it after its time was never due,
 * and must not look like a missed dose. `before` is the routine without the edit, and `routines` are the child's.
 */
export function withLateTasksNoted(
  run: Run,
  before: Routine,
  routines: readonly Routine[],
  now: Instant,
): Run {
  if (before.deleted || hasBegun(run) || !isPast(run, routines, now)) return run;
  return run.queue
    .filter(({ withGrownUp, addedLate }) => withGrownUp && !addedLate)
    .filter(({ id }) => !before.tasks.some((task) => task.id === id && task.withGrownUp))
    .reduce((noted, { id }) => withTaskChanged(noted, id, { addedLate: true }), run);
}
