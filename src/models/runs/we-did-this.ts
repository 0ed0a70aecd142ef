import type { Instant } from '../day';
import type { PlannedTask } from '../routines/due';
import { listOf, t } from '../words';
import { changed, excusedIn, type Run } from './run';
import { withHiddenTimerPaused } from './run-corrections';
import { closedAs, closing, keptFor, type QueuedTask, type RunRecord } from './run-record';

// "We did this": a grown-up marks tasks as done away from the device, or takes that back.

/** The tasks that are still to be done for the first time. */
export function markableIn(run: Run): QueuedTask[] {
  return run.queue.filter(({ id }) => !closedAs(run, id));
}

/** A task with a grown-up is marked only after the PIN or a typed answer. This names them, or is null for none. */
export function aboutCheck(tasks: readonly PlannedTask[]): string | null {
  const titles = tasks.filter(({ withGrownUp }) => withGrownUp).map(({ title }) => title);
  return titles.length > 0 ? t('{action}: {what}', { action: t('We did this'), what: listOf(titles) }) : null;
}

/** Pays as a Done would, and nothing for a task that has been deleted since. A task that the child has finished meanwhile is left as it is. */
export function withMarks(run: Run, taskIds: readonly string[], now: Instant): Run {
  const tasks = markableIn(run).filter(({ id }) => taskIds.includes(id));
  if (tasks.length === 0) return run;
  const excused = excusedIn(run, run.shape);
  return changed(run, {
    tasks: run.tasks.map((task) =>
      tasks.some(({ id }) => id === task.id) ? { ...task, setAside: true } : task,
    ),
    closed: [
      ...run.closed,
      ...tasks.map((task) => ({
        ...closing(task.deletedLate ? { ...task, stars: 0 } : task, 'done', now),
        away: { seen: keptFor(run, task.id) !== undefined, excused },
      })),
    ],
  });
}

/** A mark stands once the child has done the task again themselves. */
export function canUnmark(run: RunRecord, taskId: string): boolean {
  const closed = closedAs(run, taskId);
  return !!closed?.away && closed.repeatedAt === null;
}

/** Undoes `withMarks`. Stars that the child has seen stay, and so do those that `spendable` no longer covers. */
export function withoutMarks(run: Run, taskIds: readonly string[], spendable: number, now: Instant): Run {
  const marks = run.closed.filter(({ id }) => taskIds.includes(id) && canUnmark(run, id));
  if (marks.length === 0) return run;
  const keptStars = [...run.keptStars];
  let left = spendable;
  for (const { id, stars, away } of marks.filter((mark) => !keptFor(run, mark.id)))
    if (away?.seen || stars > left) keptStars.push({ id, stars });
    else left -= stars;
  const tasks = run.tasks.map((task) =>
    marks.some(({ id }) => id === task.id) ? withoutSetAside(task) : task,
  );
  const closed = run.closed.filter((task) => !marks.includes(task));
  return withHiddenTimerPaused(run, changed(run, { tasks, closed, keptStars }), now);
}

function withoutSetAside({ setAside: _, ...task }: QueuedTask): QueuedTask {
  return task;
}
