import type { Day, Instant } from '../day';
import { dueOn } from '../routines/due';
import type { Routine } from '../routines/routine';
import type { Task } from '../routines/task';
import { closedAs, hasBegun, newRun, queued, type QueuedTask, type Run, sameRun, withQueue } from './run';
import { READY_TIMER } from './timer';

/**
 * The routine's run for a day as it stands, whether or not one has been stored.
 * It follows the routine's edits until its first Done, and then keeps its own copies.
 */
export function runOf(routine: Routine, day: Day, stored: readonly Run[], now: Instant): Run {
  const key = { ...routine, day };
  const run = stored.find((each) => sameRun(each, key)) ?? newRun(key, now);
  return hasBegun(run) ? run : withTasks(run, dueOn(routine, day).tasks, now);
}

/** Replaces the tasks still to do. The child keeps their place in each, and skipped ones stay last. */
export function withTasks(run: Run, tasks: readonly Task[], now: Instant): Run {
  const skipOrder = ({ id, skipped }: QueuedTask): number =>
    skipped ? run.queue.findIndex((each) => each.id === id) : -1;
  const repeats = run.queue.filter(({ id }) => closedAs(run, id));
  const toDo = tasks.filter(({ id }) => !closedAs(run, id)).map((task) => refreshed(run, task));
  const queue = [...repeats, ...toDo].sort((a, b) => skipOrder(a) - skipOrder(b));
  // Only the task in front of the child can have a timer going.
  return withQueue(
    run,
    queue.map((task, index) =>
      index > 0 && task.timer.state === 'running' ? { ...task, timer: READY_TIMER } : task,
    ),
    now,
  );
}

function refreshed(run: Run, task: Task): QueuedTask {
  const copy = run.queue.find(({ id }) => id === task.id);
  if (!copy) return queued(task);
  return {
    ...copy,
    ...task,
    step: copy.step < task.steps.length ? copy.step : 0,
    timer: copy.timerSeconds === task.timerSeconds ? copy.timer : READY_TIMER,
  };
}
