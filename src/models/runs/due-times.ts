import { isOverdue } from '../agenda/glance';
import { type Instant, minutesInto } from '../day';
import { type Due, dueOn } from '../routines/due';
import type { Routine } from '../routines/routine';
import { type Run, withTaskChanged } from './run';
import { hasBegun, type QueuedTask } from './run-record';
import { runOf } from './run-tasks';

/**
 * A run that has not begun follows every edit, so it notes when one puts a task with a grown-up into a window that
 * has ended: that must not look like a missed dose. One that really was missed stays so if it goes and comes back.
 */
export function withDueTimesNoted(run: Run, before: Routine, after: Routine, now: Instant): Run {
  if (before.deleted || after.deleted || hasBegun(run)) return run;
  const minute = minutesInto(run.day, now);
  const earlier = runOf(before, run.day, [run], now);
  const [was, is] = [dueIn(earlier, before), dueIn(run, after)];
  const missed = without(was.tasks, is.tasks).filter((task) => isOverdue(task, run.day, was.window, minute));
  const late = without(is.tasks, minute >= was.window.start ? was.tasks : []).filter(
    ({ dueSince }) => dueSince !== 0 && minute >= is.window.end,
  );
  if (missed.length + late.length === 0) return run;
  return noting(runOf(after, run.day, [noting(earlier, missed, 0)], now), late, now);
}

function dueIn(run: Run, routine: Routine): Due<QueuedTask> {
  const due = dueOn(routine, run.day);
  return { ...due, tasks: run.queue.filter(({ withGrownUp }) => withGrownUp && due.expected) };
}

function without(tasks: readonly QueuedTask[], others: readonly QueuedTask[]): QueuedTask[] {
  return tasks.filter(({ id }) => !others.some((other) => other.id === id));
}

function noting(run: Run, tasks: readonly QueuedTask[], dueSince: Instant): Run {
  return tasks.reduce((noted, { id }) => withTaskChanged(noted, id, { dueSince }), run);
}
