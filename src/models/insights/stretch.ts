import type { Day, Instant } from '../day';
import { type Due, type PlannedTask, shapeFor } from '../routines/due';
import { dueThen, type PlanHistory, planThen } from '../routines/plan-history';
import type { Routine } from '../routines/routine';
import { type Run, runFrom } from '../runs/run';
import { closedAs, hasBegun, newRecord, type RunRecord, sameRun } from '../runs/run-record';

export interface CalmVisit {
  readonly startedAt: Instant;
  /** Null if the app was closed there, or the visit was stored before format 3. */
  readonly endedAt: Instant | null;
}

/** A stretch of one child's past, as it is stored. */
export interface Stretch {
  readonly runs: readonly RunRecord[];
  readonly plans: PlanHistory;
  readonly calmVisits: readonly CalmVisit[];
}

/** One routine on one day of history. No later edit reaches it. */
export interface RoutineDay {
  readonly run: Run;
  /** Null if that is not known. */
  readonly due: Due | null;
  /** The tasks that were asked for, and neither done nor let go. */
  readonly left: readonly PlannedTask[];
}

export function routineDayOf(routine: Routine, day: Day, { runs, plans }: Stretch): RoutineDay {
  const key = { ...routine, day };
  const run = runFrom(
    runs.find((each) => sameRun(each, key)) ?? newRecord(key, 0),
    shapeFor(planThen(routine, plans, day), day),
  );
  const due = dueThen(routine, plans, day);
  // From its first Done a run has its own tasks, whatever the plan says.
  const asked = hasBegun(run) || !due ? run.queue : due.tasks;
  return { run, due, left: asked.filter(({ id }) => !closedAs(run, id)) };
}
