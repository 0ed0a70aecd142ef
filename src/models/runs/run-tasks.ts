import { type Day, type Instant, weekdayOf } from '../day';
import { dueOn, shapeFor } from '../routines/due';
import type { Routine } from '../routines/routine';
import { EVERY_DAY, hasWeekday } from '../routines/schedule';
import type { Task } from '../routines/task';
import { type Run, runFrom } from './run';
import {
  closedAs,
  hasBegun,
  newRecord,
  queued,
  type QueuedTask,
  type RunRecord,
  sameRun,
} from './run-record';
import { READY_TIMER } from './timer';

/**
 * The routine's run for a day as it stands, whether or not one has been stored.
 * It follows the routine's edits until its first Done, and then keeps its own copies.
 */
export function runOf(routine: Routine, day: Day, stored: readonly RunRecord[], now: Instant): Run {
  const key = { ...routine, day };
  const record = stored.find((each) => sameRun(each, key)) ?? newRecord(key, now);
  const shape = shapeFor(routine, day);
  if (hasBegun(record)) return runFrom(record, shape);
  // An edit does not take away the task whose timer the child has started.
  const [inHand] = runFrom(record, shape).queue;
  const isTimed = ({ id, timer }: QueuedTask): number => Number(id === inHand?.id && timer.state !== 'ready');
  const tasks = copiesOf(routine, record).sort((a, b) => isTimed(b) - isTimed(a));
  // The child's place in a task that has gone is kept, in case it comes back.
  const gone = record.tasks.filter(({ id }) => !tasks.some((task) => task.id === id));
  const { window } = dueOn(routine, day);
  return runFrom(
    { ...record, window, tasks: [...tasks, ...gone.map((task) => ({ ...task, deleted: true }))] },
    shape,
  );
}

/**
 * Copies of the routine's tasks that are not done, each with the child's place in it. They include those
 * that a day off excuses, so that calling it off brings them back.
 */
export function copiesOf(routine: Routine, record: RunRecord): QueuedTask[] {
  const { tasks, schedule } = routine;
  const shape = shapeFor(routine, record.day);
  const { weekday } = shape;
  const runsOn = (day: number): boolean => !schedule.byHand && hasWeekday(schedule.weekdays, day);
  const ownDay = weekdayOf(record.day);
  // A routine that runs today only by a holiday or by "Start now" carries on, whatever days off come or go.
  const own =
    runsOn(weekday) && runsOn(ownDay)
      ? tasks
          .map((task) => ({ ...task, weekdays: task.weekdays & schedule.weekdays }))
          .filter(({ weekdays }) => hasWeekday(weekdays, weekday) || hasWeekday(weekdays, ownDay))
      : tasks
          .filter(({ weekdays }) => hasWeekday(weekdays, weekday))
          .map((task) => ({ ...task, weekdays: EVERY_DAY }));
  const shown = record.touchedAt > 0 ? runFrom(record, shape).queue[0] : undefined;
  return own.flatMap((task) => {
    const old = record.tasks.find(({ id }) => id === task.id);
    const isDone = closedAs(record, task.id)?.outcome === 'done' && !old?.setAside;
    return isDone ? [] : withPlace(task, old, task.id === shown?.id);
  });
}

export function withPlace(task: Task, old: QueuedTask | undefined, isShown: boolean): QueuedTask {
  if (!old) return queued(task);
  return {
    ...old,
    ...task,
    deleted: false,
    step: isShown || old.step > 0 ? stepIn(task, old) : 0,
    timer: old.timerSeconds === task.timerSeconds ? old.timer : READY_TIMER,
  };
}

/** The step that the child is on, wherever it has moved to. If it has gone, the next that is left, or the last. */
function stepIn({ steps }: Task, old: QueuedTask): number {
  const places = old.steps.slice(old.step).map(({ id }) => steps.findIndex((step) => step.id === id));
  return places.find((place) => place >= 0) ?? (old.step > 0 ? Math.max(0, steps.length - 1) : 0);
}
