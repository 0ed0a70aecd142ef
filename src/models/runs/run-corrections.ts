import { isEqual } from 'es-toolkit';
import type { Instant } from '../day';
import { dayOffOn, type DaysOff } from '../days-off/days-off';
import { dueOn } from '../routines/due';
import type { Routine } from '../routines/routine';
import type { Task } from '../routines/task';
import {
  closedAs,
  closeTask,
  hasBegun,
  type Outcome,
  pauseForBreak,
  queued,
  type Run,
  withQueue,
} from './run';
import { runOf, withTasks } from './run-tasks';

// What a grown-up can do to a run. None of it pays a star or takes one back.

/** "Not today", or the task was deleted. */
export function dropTask(run: Run, taskId: string, outcome: Exclude<Outcome, 'done'>, now: Instant): Run {
  const task = run.queue.find(({ id }) => id === taskId);
  return task ? closeTask(run, task, outcome, now) : run;
}

/** Undoes `dropTask`. The task never paid, so it still can. */
export function restoreTask(run: Run, task: Task, outcome: Exclude<Outcome, 'done'>, now: Instant): Run {
  const dropped = closedAs(run, task.id);
  if (dropped?.outcome !== outcome) return run;
  const { skipped, skippedAt } = dropped;
  const reopened = withQueue(run, [...run.queue, { ...queued(task), skipped, skippedAt }], now);
  return { ...reopened, closed: run.closed.filter((each) => each !== dropped), completedAt: run.completedAt };
}

/** A deleted task leaves the run at once, and comes back if that is undone. Other edits stop at the first Done. */
export function afterEdit(run: Run, routine: Routine, now: Instant): Run {
  const deleted = run.queue.filter(({ id }) => !routine.tasks.some((task) => task.id === id));
  const trimmed = deleted.reduce((each, { id }) => dropTask(each, id, 'deleted', now), run);
  const restored = routine.tasks.reduce((each, task) => restoreTask(each, task, 'deleted', now), trimmed);
  return runOf(routine, run.day, [restored], now);
}

/** Days off that begin mid-run let go of the tasks that they do without, even after the first Done. */
export function afterDaysOff(run: Run, routine: Routine, added: DaysOff, now: Instant): Run {
  if (!dayOffOn([added], run.day) || !hasBegun(run)) return run;
  const due = dueOn({ ...routine, daysOff: [...routine.daysOff, added] }, run.day);
  const spared = run.queue.filter(({ id }) => !due.expected || !due.tasks.some((task) => task.id === id));
  return spared.reduce((each, { id }) => dropTask(each, id, 'letGo', now), run);
}

export function canDoAgain(run: Run, { id }: Task): boolean {
  return closedAs(run, id)?.outcome === 'done' && !run.queue.some((task) => task.id === id);
}

/** Puts those of `tasks` that are done back in front of the child. */
export function doAgain(run: Run, tasks: readonly Task[], now: Instant): Run {
  const again = tasks.filter((task) => canDoAgain(run, task)).map(queued);
  return again.length === 0 ? run : withQueue(run, [...again, ...pauseForBreak(run, now).queue], now);
}

/** Whether "Use changes today" would change anything. */
export function differsFrom(run: Run, tasks: readonly Task[]): boolean {
  return !isEqual(withTasks(run, tasks, run.touchedAt).queue, run.queue);
}
