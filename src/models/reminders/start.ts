import { type Day, type Instant, instantOf, MINUTE } from '../day';
import { dueOn } from '../routines/due';
import type { Routine } from '../routines/routine';
import { isAtIt, type Run } from '../runs/run';
import { hasBegun, type RunRecord, sameRun } from '../runs/run-record';
import { runOf } from '../runs/run-tasks';

/** A tap on "Start" longer ago than this, with no Done, was only a look. */
const LOOK = 10 * MINUTE;

/** When a routine's window begins on a day, or null if it is not due. */
export function startOf(routine: Routine, day: Day): Instant | null {
  const { expected, window } = dueOn(routine, day);
  return expected ? instantOf(day, window.start) : null;
}

/** When its reminder comes. Null too if it has nothing left to do, or has begun. */
export function reminderTimeOf(routine: Routine, day: Day, runs: readonly RunRecord[]): Instant | null {
  const at = startOf(routine, day);
  if (at === null || !runs.some((run) => sameRun(run, { ...routine, day }))) return at;
  const run = runOf(routine, day, runs, at);
  return hasBegun(run) || run.queue.length === 0 || isUnderWay(run, at) || run.touchedAt > at - LOOK
    ? null
    : at;
}

/** The child is at it, and has done more than look. */
export function isUnderWay(run: Run, now: Instant): boolean {
  return isAtIt(run, now) && (hasBegun(run) || run.queue[0]?.timer.state === 'running');
}
