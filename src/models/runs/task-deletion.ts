import { isPast } from '../agenda/offer';
import type { Instant } from '../day';
import { todayOf } from '../routines/due';
import { type Routine, type RoutineKey, sameRoutine } from '../routines/routine';
import type { Run } from './run';
import { withTaskDeleted } from './run-corrections';
import { sameRun } from './run-record';

/** What deleting a task does to a child's runs. It is settled at the deletion, so that the undo reaches the same ones. */
export interface TaskDeletion {
  /** The runs whose time is not over, and today's. */
  readonly reaches: (run: Run) => boolean;
  readonly applyTo: (run: Run) => Run;
  /** The task is the last that a run under way has left. */
  readonly finishesRun: boolean;
}

/** `routines` and `runs` are the child's. */
export function taskDeletion(
  routineKey: RoutineKey,
  taskId: string,
  routines: readonly Routine[],
  runs: readonly Run[],
  now: Instant,
): TaskDeletion {
  const todays = { ...routineKey, day: todayOf(routines, now) };
  const underWay = runs.filter((run) => sameRoutine(run, routineKey) && !isPast(run, routines, now));
  // A run that had dropped the task already must not get it back from the undo.
  const without = runs.filter(({ tasks }) => tasks.some(({ id, deleted }) => id === taskId && deleted));
  const applyTo = (run: Run): Run => withTaskDeleted(run, taskId, !isAmong(underWay, run));
  return {
    reaches: (run) => (isAmong(underWay, run) || sameRun(run, todays)) && !isAmong(without, run),
    applyTo,
    finishesRun: underWay.some((run) => !run.complete && applyTo(run).complete),
  };
}

function isAmong(runs: readonly Run[], run: Run): boolean {
  return runs.some((each) => sameRun(each, run));
}
