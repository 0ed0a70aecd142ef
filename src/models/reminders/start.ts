import { type Day, type Instant, MINUTE, minutesInto, noonOf } from '../day';
import { dueOn } from '../routines/due';
import type { Routine } from '../routines/routine';
import { isAtIt } from '../runs/run';
import { hasBegun, type RunRecord, sameRun } from '../runs/run-record';
import { runOf } from '../runs/run-tasks';

/**
 * When a child is to be called to a routine on a day: as its window begins. Null if it is not due, has
 * nothing left to do, or has begun. A child who tapped "Start" shortly before has begun it too.
 */
export function startOf(routine: Routine, day: Day, runs: readonly RunRecord[]): Instant | null {
  const { expected, window } = dueOn(routine, day);
  if (!expected) return null;
  const at = instantOf(day, window.start);
  if (!runs.some((run) => sameRun(run, { ...routine, day }))) return at;
  const run = runOf(routine, day, runs, at);
  return hasBegun(run) || run.queue.length === 0 || isAtIt(run, at) ? null : at;
}

/** The first moment at which the wall clock has reached a minute of `day`. */
function instantOf(day: Day, minute: number): Instant {
  let instant = noonOf(day).setHours(0, minute);
  // A `Date` moves a time that the clocks skip on by the whole gap, but its window opens as they jump.
  while (minutesInto(day, instant - MINUTE) >= minute) instant -= MINUTE;
  return instant;
}
