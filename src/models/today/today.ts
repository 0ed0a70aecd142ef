import type { Agenda } from '../agenda/agenda';
import { waitingForGrownUp } from '../agenda/glance';
import { distanceOf, isPast, type Offer } from '../agenda/offer';
import { describeClockTime, describeTime, type Instant } from '../day';
import { inDayOrder } from '../routines/own-routines';
import { isEmpty, type Routine, sameRoutine } from '../routines/routine';
import { isOwn } from '../routines/standard-routines';
import type { Task } from '../routines/task';
import { isAtIt, isFinished, type Progress, type Run } from '../runs/run';
import { canDoAgain, canPutBack, pendingChanges } from '../runs/run-corrections';
import { doneIn, hasBegun } from '../runs/run-record';
import { runOf } from '../runs/run-tasks';
import { markableIn } from '../runs/we-did-this';
import { dot, t } from '../words';
import {
  describeProgress,
  firstProgressOf,
  type RoutineEntry,
  type TaskAction,
  type TaskRow,
  taskRows,
} from './task-rows';
import type { Miss } from './yesterday';

const MOST_UNFOLDED = 4;

/** A routine as a grown-up sees it in Today. */
export interface RoutineToday extends RoutineEntry, Progress {
  /** False if the child is not offered it today. */
  readonly offered: boolean;
  /** Minutes from now, either way. Infinite if it is not offered, and below 0 if it needs a grown-up. */
  readonly distance: number;
  /** Whether the routine's tasks have been edited since the run took its own copies. */
  readonly hasChanges: boolean;
  /** The child will not come back to it unless a grown-up starts it, so no edit is offered for today. */
  readonly isOver: boolean;
  /** The main one first. */
  readonly actions: readonly RoutineAction[];
  /** When it starts, if the child cannot start it yet. */
  readonly notBefore: number | null;
}

/**
 * "Start now" carries on, but begins `another` go at a routine that is started by hand once the child is no
 * longer at it. `startAgain` and `carryOn` are then the less likely choice.
 */
export type RoutineAction = 'startNow' | 'doAgain' | 'another' | 'startAgain' | 'carryOn';

/** Every routine of one child that has tasks, or had some done today. `misses` are yesterday's that nobody has seen. */
export function routinesToday(
  routines: readonly Routine[],
  runs: readonly Run[],
  { offers, today, now }: Agenda,
  misses: readonly Miss[],
): RoutineToday[] {
  return inDayOrder(routines, 'first').flatMap((routine) => {
    const offer = offers.find((each) => sameRoutine(each, routine));
    const run = offer?.run ?? runOf(routine, today, runs, now);
    const missed = misses.filter(({ routineId }) => routineId === routine.routineId);
    if (missed.length === 0 && !hasBegun(run) && (isEmpty(routine) || !routine.schedule.enabled)) return [];
    const waiting = offer ? waitingForGrownUp(offer) : [];
    const { isBehind, hasChanges } = pendingChanges(run, routine);
    // Until the changes are used, the child gets the tasks in the run's own order.
    const order = isBehind ? [...doneIn(run).filter(({ away }) => !away), ...run.tasks] : routine.tasks;
    const rows = offer || run.closed.length > 0 ? taskRows(run, run.queue, order, 'today') : [];
    return {
      routine,
      run,
      ...firstProgressOf(run),
      offered: offer !== undefined,
      distance: waiting.length + missed.length > 0 ? -1 : offer ? distanceOf(offer, now) : Infinity,
      markable:
        routine.schedule.enabled && (rows.length > 0 || routine.schedule.byHand) ? markableIn(run) : [],
      hasChanges,
      isOver: isPast(run, routines, now) || (routine.schedule.byHand && isFinished(run)),
      summary: [
        ...(run.day < today ? [t('Yesterday')] : []),
        summaryOf(routine, run, offer, now),
        ...waiting.map(({ title }) => t('“{title}” needs you', { title })),
        ...missed.map(({ title }) => t('“{title}” was not done yesterday', { title })),
      ].join(` ${dot()} `),
      actions: actionsFor(routine, run, now),
      notBefore: offer?.state === 'early' ? offer.window.start : null,
      tasks: rows.map((row) => ({
        ...row,
        action: taskActionFor(row, routine, run),
        tick: routine.schedule.enabled || row.tick === 'unmark' ? row.tick : null,
      })),
    };
  });
}

/** The few that Grown-up Home has room for: any that need a grown-up, then the nearest in time. */
export function nearestOf(entries: readonly RoutineToday[], room: number): RoutineToday[] {
  const nearest = entries
    .filter(({ routine, run, distance }) => !isOwn(routine) || distance < Infinity || hasBegun(run))
    .sort((a, b) => Math.sign(a.distance - b.distance) || 0)
    .filter(({ distance }, index) => index < room || distance < 0);
  return entries.filter((entry) => nearest.includes(entry));
}

/**
 * Today opens without the tasks of a routine that the child cannot start and has not begun, and on a long day
 * with only the nearest routines'. The nearest of all shows its tasks, and so does one that needs a grown-up.
 */
export function foldedAmong(entries: readonly RoutineToday[]): RoutineToday[] {
  const listed = entries.filter(({ tasks }) => tasks.length > 0);
  const nearest = nearestOf(listed, MOST_UNFOLDED);
  const wanted = nearestOf(listed, 1);
  const isResting = ({ isOver, notBefore, run }: RoutineToday): boolean =>
    (isOver || notBefore !== null) && run.closed.length === 0;
  return listed.filter(
    (entry) =>
      (listed.length > MOST_UNFOLDED && !nearest.includes(entry)) ||
      (isResting(entry) && !wanted.includes(entry)),
  );
}

/** What to ask before tasks that a grown-up has already seen to are done again, or null if there are none. */
export function repeatWarning(run: Run, tasks: readonly Task[]): string | null {
  const done = doneIn(run).filter(({ id }) =>
    tasks.some((task) => task.id === id && task.withGrownUp && canDoAgain(run, task)),
  );
  return (
    done
      .map(({ title, closedAt, repeatedAt, away }) => {
        const when = { title, time: describeClockTime(repeatedAt ?? closedAt) };
        return away && !repeatedAt
          ? t('“{title}” was done away from the app, and marked at {time}.', when)
          : t('“{title}” was done at {time}.', when);
      })
      .join(' ') || null
  );
}

function summaryOf(routine: Routine, run: Run, offer: Offer | undefined, now: Instant): string {
  const { done, total } = firstProgressOf(run);
  if (hasBegun(run) && !run.complete && !routine.schedule.enabled)
    return routine.deleted
      ? t('{done} of {total} done, then deleted', { done, total })
      : t('{done} of {total} done, then switched off', { done, total });
  if (run.complete && offer && isAtIt(run, now)) return t('Finished, and under way again');
  // It may only have been set up since, so it is not counted against the child here.
  if (!hasBegun(run) && offer?.state === 'over') return t('Its time has passed');
  if (hasBegun(run) || (offer && offer.minute >= offer.window.start)) return describeProgress(run);
  if (offer) return t('Starts at {time}', { time: describeTime(offer.window.start) });
  if (routine.schedule.byHand) return t('Only when I start it');
  if (run.shape.isOff) return t('Day off');
  return run.closed.some(({ outcome }) => outcome === 'letGo') ? t('Let go for today') : t('Not on today');
}

function actionsFor({ schedule, tasks }: Routine, run: Run, now: Instant): RoutineAction[] {
  if (!schedule.enabled) return [];
  const canRepeat = tasks.some((task) => canDoAgain(run, task));
  const wasCalledOff = schedule.byHand && run.closed.length > 0 && !hasBegun(run);
  if (run.queue.length === 0)
    return canRepeat || wasCalledOff ? [schedule.byHand ? 'another' : 'doAgain'] : [];
  if (!schedule.byHand || !canRepeat) return ['startNow'];
  return isAtIt(run, now) ? ['startNow', 'startAgain'] : ['another', 'carryOn'];
}

function taskActionFor({ id, state }: TaskRow, routine: Routine, run: Run): TaskAction | null {
  if (!routine.schedule.enabled) return null;
  if (state === 'toDo') return 'letGo';
  if (state === 'letGo') return canPutBack(run, routine, id) ? 'putBack' : null;
  return routine.tasks.some((task) => task.id === id) ? 'doAgain' : null;
}
