import type { Agenda } from '../agenda/agenda';
import { waitingForGrownUp } from '../agenda/glance';
import type { Offer } from '../agenda/offer';
import { describeClockTime, describeTime } from '../day';
import { isEmpty, type Routine, sameRoutine } from '../routines/routine';
import type { Task } from '../routines/task';
import { isFinished, type Progress, progressOf, type Run } from '../runs/run';
import { canDoAgain, canPutBack, hasChanges, useChanges, wasEditedSince } from '../runs/run-corrections';
import { doneIn, hasBegun } from '../runs/run-record';
import { runOf } from '../runs/run-tasks';
import { t } from '../words';
import { describeProgress, type TaskAction, type TaskRow, taskRows } from './task-rows';
import type { Miss } from './yesterday';

/** A routine as a grown-up sees it in Today. */
export interface RoutineToday extends Progress {
  readonly routine: Routine;
  readonly run: Run;
  /** False if the child is not offered it today. */
  readonly offered: boolean;
  /** Whether the routine's tasks have been edited since the run took its own copies. */
  readonly hasChanges: boolean;
  readonly summary: string;
  readonly action: 'startNow' | 'doAgain' | null;
  readonly tasks: readonly TaskRow[];
}

/** Every routine of one child that has tasks, or had some done today. `misses` are yesterday's that nobody has seen. */
export function routinesToday(
  routines: readonly Routine[],
  runs: readonly Run[],
  { offers, today, now }: Agenda,
  misses: readonly Miss[],
): RoutineToday[] {
  return routines.flatMap((routine) => {
    const offer = offers.find((each) => sameRoutine(each, routine));
    const run = offer?.run ?? runOf(routine, today, runs, now);
    const missed = misses.filter(({ routineId }) => routineId === routine.routineId);
    if (missed.length === 0 && !hasBegun(run) && (isEmpty(routine) || !routine.schedule.enabled)) return [];
    const waiting = offer ? waitingForGrownUp(offer) : [];
    const isBehind = wasEditedSince(useChanges(run, routine), run);
    // Until the changes are used, the child gets the tasks in the run's own order.
    const order = isBehind ? [...doneIn(run), ...run.tasks] : routine.tasks;
    const rows = offer || run.closed.length > 0 ? taskRows(run, run.queue, order, 'today') : [];
    return {
      routine,
      run,
      ...progressOf(run),
      offered: offer !== undefined,
      hasChanges: hasChanges(run, routine),
      summary: [
        summaryOf(routine, run, offer),
        ...waiting.map(({ title }) => t('“{title}” needs you', { title })),
        ...missed.map(({ title }) => t('“{title}” was not done yesterday', { title })),
      ].join(' · '),
      action: actionFor(routine, run),
      tasks: rows.map((row) => ({ ...row, action: taskActionFor(row, routine, run) })),
    };
  });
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
    return t('{done} of {total} done, then switched off', { done, total });
  // It may only have been set up since, so it is not counted against the child here.
  if (!hasBegun(run) && offer?.state === 'over') return t('Its time has passed');
  if (hasBegun(run) || (offer && offer.minute >= offer.window.start)) return describeProgress(run);
  if (offer) return t('Starts at {time}', { time: describeTime(offer.window.start) });
  if (run.shape.isOff) return t('Day off');
  return run.closed.some(({ outcome }) => outcome === 'letGo') ? t('Let go for today') : t('Not on today');
}

function actionFor({ schedule, tasks }: Routine, run: Run): RoutineToday['action'] {
  if (!schedule.enabled) return null;
  if (run.queue.length > 0) return 'startNow';
  return tasks.some((task) => canDoAgain(run, task)) ? 'doAgain' : null;
}

function taskActionFor({ id, state }: TaskRow, routine: Routine, run: Run): TaskAction | null {
  if (!routine.schedule.enabled) return null;
  if (state === 'toDo') return 'letGo';
  if (state === 'letGo') return canPutBack(run, routine, id) ? 'putBack' : null;
  return routine.tasks.some((task) => task.id === id) ? 'doAgain' : null;
}
