import type { Agenda } from '../agenda/agenda';
import { waitingForGrownUp } from '../agenda/glance';
import { distanceOf, type Offer } from '../agenda/offer';
import { describeClockTime, describeTime } from '../day';
import { inDayOrder } from '../routines/own-routines';
import { isEmpty, type Routine, sameRoutine } from '../routines/routine';
import { isOwn } from '../routines/standard-routines';
import type { Task } from '../routines/task';
import { isFinished, type Progress, progressOf, type Run } from '../runs/run';
import { canDoAgain, canPutBack, hasChanges, useChanges, wasEditedSince } from '../runs/run-corrections';
import { doneIn, hasBegun } from '../runs/run-record';
import { runOf } from '../runs/run-tasks';
import { markableIn } from '../runs/we-did-this';
import { t } from '../words';
import { describeProgress, type RoutineEntry, type TaskAction, type TaskRow, taskRows } from './task-rows';
import type { Miss } from './yesterday';

/** A routine as a grown-up sees it in Today. */
export interface RoutineToday extends RoutineEntry, Progress {
  /** False if the child is not offered it today. */
  readonly offered: boolean;
  /** Minutes from now, either way. Infinite if it is not offered, and below 0 if it needs a grown-up. */
  readonly distance: number;
  /** Whether the routine's tasks have been edited since the run took its own copies. */
  readonly hasChanges: boolean;
  readonly actions: readonly RoutineAction[];
}

/** A routine that is started by hand can be had again from its start: `another` go once finished, or `startAgain` part-way. */
export type RoutineAction = 'startNow' | 'doAgain' | 'another' | 'startAgain';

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
    const isBehind = wasEditedSince(useChanges(run, routine), run);
    // Until the changes are used, the child gets the tasks in the run's own order.
    const order = isBehind ? [...doneIn(run).filter(({ away }) => !away), ...run.tasks] : routine.tasks;
    const rows = offer || run.closed.length > 0 ? taskRows(run, run.queue, order, 'today') : [];
    return {
      routine,
      run,
      ...progressOf(run),
      offered: offer !== undefined,
      distance: waiting.length + missed.length > 0 ? -1 : offer ? distanceOf(offer, now) : Infinity,
      markable:
        routine.schedule.enabled && (rows.length > 0 || routine.schedule.byHand) ? markableIn(run) : [],
      hasChanges: hasChanges(run, routine),
      summary: [
        summaryOf(routine, run, offer),
        ...waiting.map(({ title }) => t('“{title}” needs you', { title })),
        ...missed.map(({ title }) => t('“{title}” was not done yesterday', { title })),
      ].join(' · '),
      actions: actionsFor(routine, run),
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

/** What to ask before tasks that a grown-up has already seen to are done again, or null if there are none. */
export function repeatWarning(run: Run, tasks: readonly Task[]): string | null {
  const done = doneIn(run).filter(({ id }) =>
    tasks.some((task) => task.id === id && task.withGrownUp && canDoAgain(run, task)),
  );
  return (
    done
      .map(({ title, closedAt, repeatedAt }) =>
        t('“{title}” was done at {time}.', { title, time: describeClockTime(repeatedAt ?? closedAt) }),
      )
      .join(' ') || null
  );
}

function summaryOf(routine: Routine, run: Run, offer: Offer | undefined): string {
  const { done, total } = progressOf(run);
  if (hasBegun(run) && !isFinished(run) && !routine.schedule.enabled)
    return routine.deleted
      ? t('{done} of {total} done, then deleted', { done, total })
      : t('{done} of {total} done, then switched off', { done, total });
  // It may only have been set up since, so it is not counted against the child here.
  if (!hasBegun(run) && offer?.state === 'over') return t('Its time has passed');
  if (hasBegun(run) || (offer && offer.minute >= offer.window.start)) return describeProgress(run);
  if (offer) return t('Starts at {time}', { time: describeTime(offer.window.start) });
  if (routine.schedule.byHand) return t('Only when I start it');
  if (run.shape.isOff) return t('Day off');
  return run.closed.some(({ outcome }) => outcome === 'letGo') ? t('Let go for today') : t('Not on today');
}

function actionsFor({ schedule, tasks }: Routine, run: Run): RoutineAction[] {
  if (!schedule.enabled) return [];
  const canRepeat = tasks.some((task) => canDoAgain(run, task));
  if (run.queue.length > 0) return schedule.byHand && canRepeat ? ['startAgain', 'startNow'] : ['startNow'];
  return canRepeat ? [schedule.byHand ? 'another' : 'doAgain'] : [];
}

function taskActionFor({ id, state }: TaskRow, routine: Routine, run: Run): TaskAction | null {
  if (!routine.schedule.enabled) return null;
  if (state === 'toDo') return 'letGo';
  if (state === 'letGo') return canPutBack(run, routine, id) ? 'putBack' : null;
  return routine.tasks.some((task) => task.id === id) ? 'doAgain' : null;
}
