import { type Day, type Instant, minutesInto } from '../day';
import { closingMinute, dueOn, EARLY_MINUTES } from '../routines/due';
import { type Routine, sameRoutine, type Tint, tintOf } from '../routines/routine';
import type { TimeWindow } from '../routines/schedule';
import { isAtIt, isFinished, type Run } from '../runs/run';
import { hasBegun, type RunKey, type RunRecord } from '../runs/run-record';
import { runOf } from '../runs/run-tasks';

/** A routine that is started by hand waits this long after the last tap: enough for a drive and a waiting room. */
const BY_HAND_MINUTES = 120;

/** Only an `open` routine can be started by the child. The others rest, or are `done`. */
export type OfferState = 'early' | 'open' | 'over' | 'done';

/** A routine on one day, at one moment. */
export interface Offer extends RunKey {
  readonly routine: Routine;
  readonly run: Run;
  readonly state: OfferState;
  readonly tint: Tint;
  readonly window: TimeWindow;
  /** What the wall clock reads, on the window's scale. */
  readonly minute: number;
}

export function isInWindow({ window, minute }: Offer): boolean {
  return holds(window, minute);
}

function holds({ start, end }: TimeWindow, minute: number): boolean {
  return minute >= start && minute < end;
}

/**
 * One child's routines for a day, in the order given: those that are due, and any other that was started.
 * One that is started by hand is there only while it is under way or owes its cheer.
 * `today` is the day that the child is in; nothing dated later is open.
 */
export function offersOn(
  day: Day,
  routines: readonly Routine[],
  runs: readonly RunRecord[],
  today: Day,
  now: Instant,
): Offer[] {
  const minute = minutesInto(day, now);
  return routines.flatMap((routine) => {
    const key = {
      childId: routine.childId,
      routineId: routine.routineId,
      day,
      routine,
      tint: tintOf(routine, now),
    };
    const run = runOf(routine, day, day > today ? [] : runs, now);
    const { enabled, byHand } = routine.schedule;
    const { expected, window: planned } = dueOn(routine, day);
    const window = windowFor(routine, run, planned, minute);
    if (!enabled || !(expected || byHand || hasBegun(run) || isAtIt(run, now))) return [];
    if (isFinished(run)) return byHand && !run.cheerDue ? [] : { ...key, run, window, minute, state: 'done' };
    if (run.queue.length === 0) return [];

    const isOpen = minute < window.end || minute < closesAt(routine, window, routines, day);
    const byClock = day > today || minute < window.start - EARLY_MINUTES ? 'early' : isOpen ? 'open' : 'over';
    const state = isAtIt(run, now) ? 'open' : byClock;
    if (byHand && (state !== 'open' || run.touchedAt === 0)) return [];
    // A "Do again" that nobody took up leaves a finished routine finished.
    return { ...key, run, window, minute, state: run.complete && state !== 'open' ? 'done' : state };
  });
}

function closesAt({ schedule }: Routine, window: TimeWindow, routines: readonly Routine[], day: Day): number {
  return Math.min(
    closingMinute(window, routines, day),
    schedule.byHand ? window.end + BY_HAND_MINUTES : Infinity,
  );
}

function windowFor({ schedule }: Routine, run: Run, planned: TimeWindow, minute: number): TimeWindow {
  // One that is started by hand is at the minute when the child left it.
  const left = minutesInto(run.day, run.touchedAt);
  if (schedule.byHand) return { start: left, end: left };
  // New times do not take a run away from the child while its own window lasts.
  return hasBegun(run) && run.window && holds(run.window, minute) && !holds(planned, minute)
    ? run.window
    : planned;
}

/** How many minutes the offer is from now, either way. */
export function distanceOf({ run, window, minute }: Offer, now: Instant): number {
  return isAtIt(run, now) ? 0 : Math.max(0, window.start - minute, minute - window.end);
}

/** Whether a run's time is over, switched on or not. `routines` are its child's. */
export function isPast(run: Run, routines: readonly Routine[], now: Instant): boolean {
  const routine = routines.find((each) => sameRoutine(each, run));
  if (!routine) return true;
  const minute = minutesInto(run.day, now);
  const window = windowFor(routine, run, dueOn(routine, run.day).window, minute);
  return !isAtIt(run, now) && minute >= closesAt(routine, window, routines, run.day);
}
