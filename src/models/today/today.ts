import type { Agenda } from '../agenda/agenda';
import { waitingForGrownUp } from '../agenda/glance';
import type { Offer } from '../agenda/offer';
import { describeClockTime, describeTime, type Instant } from '../day';
import { dayOffOn } from '../days-off/days-off';
import { dueOn } from '../routines/due';
import { isEmpty, type Routine, sameRoutine } from '../routines/routine';
import type { Task } from '../routines/task';
import {
  type ClosedTask,
  hasBegun,
  isFinished,
  type Progress,
  progressOf,
  type QueuedTask,
  type Run,
} from '../runs/run';
import { canDoAgain, differsFrom } from '../runs/run-corrections';
import { runOf } from '../runs/run-tasks';
import { t } from '../words';

export type TaskAction = 'doAgain' | 'letGo' | 'putBack';

export interface TaskToday {
  readonly id: string;
  readonly title: string;
  /** Undefined once the task has been deleted from the routine. */
  readonly task: Task | undefined;
  readonly state: 'toDo' | 'done' | 'letGo';
  /** Like "Skipped at 07:31 · Done at 07:40". */
  readonly story: string;
  readonly action: TaskAction | null;
}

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
  readonly tasks: readonly TaskToday[];
}

/** Every routine of one child that has tasks, or had some done today. */
export function routinesToday(
  routines: readonly Routine[],
  runs: readonly Run[],
  { offers, today }: Agenda,
  now: Instant,
): RoutineToday[] {
  return routines.flatMap((routine) => {
    const offer = offers.find((each) => sameRoutine(each, routine));
    const run = offer?.run ?? runOf(routine, today, runs, now);
    if (!hasBegun(run) && (isEmpty(routine) || !routine.schedule.enabled)) return [];
    const waiting = offer ? waitingForGrownUp(offer) : [];
    return {
      routine,
      run,
      ...progressOf(run),
      offered: offer !== undefined,
      hasChanges: differsFrom(run, dueOn(routine, run.day).tasks),
      summary: [
        summaryOf(routine, run, offer),
        ...waiting.map(({ title }) => t('“{title}” needs you', { title })),
      ].join(' · '),
      action: actionFor(routine, run),
      tasks: tasksOf(routine, run),
    };
  });
}

/** What to ask before tasks that a grown-up has already seen to are done again, or null if there are none. */
export function repeatWarning({ closed }: Run, tasks: readonly Task[]): string | null {
  const done = closed.filter(
    ({ id, outcome }) => outcome === 'done' && tasks.some((task) => task.id === id && task.withGrownUp),
  );
  return (
    done
      .map(({ title, closedAt }) =>
        t('“{title}” was done at {time}.', { title, time: describeClockTime(closedAt) }),
      )
      .join(' ') || null
  );
}

function summaryOf(routine: Routine, run: Run, offer: Offer | undefined): string {
  const { done, total } = progressOf(run);
  if (isFinished(run))
    return t('Finished at {time}', { time: describeClockTime(run.completedAt ?? run.touchedAt) });
  if (hasBegun(run) && !routine.schedule.enabled)
    return t('{done} of {total} done, then switched off', { done, total });
  if (hasBegun(run) || (offer && offer.minute >= offer.window.start))
    return t('{done} of {total} done', { done, total });
  if (offer) return t('Starts at {time}', { time: describeTime(offer.window.start) });
  return dayOffOn(routine.daysOff, run.day) ? t('Day off') : t('Not on today');
}

function actionFor({ schedule, tasks }: Routine, run: Run): RoutineToday['action'] {
  if (!schedule.enabled) return null;
  if (run.queue.length > 0) return 'startNow';
  return tasks.some((task) => canDoAgain(run, task)) ? 'doAgain' : null;
}

/** In the routine's own order, so that no row moves under a finger when its state changes. */
function tasksOf(routine: Routine, run: Run): TaskToday[] {
  const kept = run.closed.filter(({ outcome }) => outcome !== 'deleted');
  const position = (id: string): number => routine.tasks.findIndex((task) => task.id === id);
  return [...new Map([...kept, ...run.queue].map(({ id, title }) => [id, title]))]
    .sort(([a], [b]) => position(a) - position(b))
    .map(([id, title]) => {
      const closed = kept.find((task) => task.id === id);
      const waiting = run.queue.find((task) => task.id === id);
      const task = waiting ?? routine.tasks[position(id)];
      const state = waiting ? 'toDo' : closed?.outcome === 'done' ? 'done' : 'letGo';
      const action = task && routine.schedule.enabled ? ACTIONS[state] : null;
      return { id, title, task, state, story: storyOf(closed, waiting), action };
    });
}

const ACTIONS = { toDo: 'letGo', done: 'doAgain', letGo: 'putBack' } as const;

function storyOf(closed: ClosedTask | undefined, waiting: QueuedTask | undefined): string {
  const { skipped, skippedAt } = closed ?? waiting ?? {};
  const events = [
    skipped && (skippedAt ? t('Skipped at {time}', { time: describeClockTime(skippedAt) }) : t('Skipped')),
    closed?.outcome === 'done' && t('Done at {time}', { time: describeClockTime(closed.closedAt) }),
    closed?.outcome === 'letGo' && t('Let go for today'),
    waiting && (closed ? t('To do again') : t('To do')),
    waiting?.withGrownUp && t('With a grown-up'),
  ];
  return events.filter(Boolean).join(' · ');
}
