import { partition } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import type { Instant } from '../day';
import { type DaysOff, daysOffOf } from '../days-off/days-off';
import { shapeFor } from '../routines/due';
import type { Routine } from '../routines/routine';
import type { Task } from '../routines/task';
import { changed, pauseForBreak, resumeRun, type Run, runFrom, withTaskChanged } from './run';
import { closedAs, closing, doneIn, hasBegun, newRecord, queued, type QueuedTask } from './run-record';
import { copiesOf, withPlace } from './run-tasks';

// What a grown-up can do to a run. Each adds or removes one fact, and none pays a star or takes one back.

/** "Not today". For a task that was to be done again, it only calls the repeat off. */
export function letGo(run: Run, taskId: string, now: Instant): Run {
  const task = run.queue.find(({ id }) => id === taskId);
  if (!task) return run;
  const done = closedAs(run, taskId);
  if (!done) return changed(run, { closed: [...run.closed, closing(task, 'letGo', now)] });
  const after = done.away
    ? withTaskChanged(run, taskId, { setAside: true })
    : changed(run, { tasks: run.tasks.filter(({ id }) => id !== taskId) });
  // "Do again" counted as a tap, which would go on keeping an old routine ahead of the one that is due.
  const hasRepeats = after.queue.some(({ id }) => closedAs(after, id));
  return hasRepeats ? after : { ...after, touchedAt: Math.min(after.touchedAt, lastKnownTap(after)) };
}

/** The child's latest Done or Skip, or 0. */
function lastKnownTap(run: Run): Instant {
  return Math.max(
    0,
    ...doneIn(run).map(({ away, closedAt, repeatedAt }) => repeatedAt ?? (away ? 0 : closedAt)),
    ...run.tasks.map(({ skippedAt }) => skippedAt ?? 0),
  );
}

export function canPutBack(run: Run, routine: Routine, taskId: string): boolean {
  return withoutLetGo(run, routine, taskId).queue.length > run.queue.length;
}

/** Undoes `letGo`. */
export function putBack(run: Run, routine: Routine, taskId: string, now: Instant): Run {
  return withHiddenTimerPaused(run, withoutLetGo(run, routine, taskId), now);
}

function withoutLetGo(run: Run, routine: Routine, taskId: string): Run {
  if (closedAs(run, taskId)?.outcome !== 'letGo') return run;
  const closed = run.closed.filter(({ id }) => id !== taskId);
  if (run.tasks.some(({ id }) => id === taskId)) return changed(run, { closed });
  // Format 2 kept no copy of a task that was let go.
  const copies = copiesOf(routine, run).filter(({ id }) => id === taskId);
  return changed(run, { closed, tasks: inOrderOf(routine, [...run.tasks, ...copies]) });
}

/**
 * Deleting a task is the one edit that reaches a run unasked after its first Done. A run whose time is over stays
 * as it was for history, unless it is started again.
 */
export function withTaskDeleted(run: Run, taskId: string, isOver: boolean): Run {
  return holdsCopy(run, taskId)
    ? withTaskChanged(run, taskId, isOver ? { deletedLate: true } : { deleted: true })
    : run;
}

/** Undoes `withTaskDeleted`. */
export function withTaskUndeleted(run: Run, taskId: string, now: Instant): Run {
  if (!holdsCopy(run, taskId)) return run;
  return withHiddenTimerPaused(
    run,
    withTaskChanged(run, taskId, { deleted: false, deletedLate: undefined }),
    now,
  );
}

/** "Start now". The child is not handed a task that has been deleted since. */
export function startNow(run: Run, now: Instant): Run {
  const tasks = run.tasks.map((task) => (task.deletedLate ? { ...task, deleted: true } : task));
  return resumeRun(changed(run, { tasks }), now);
}

/** Pauses a running timer, without counting as the child being at it. */
export function pauseUnasked(run: Run, now: Instant): Run {
  const paused = pauseForBreak(run, now);
  return paused === run ? run : { ...paused, touchedAt: run.touchedAt };
}

function holdsCopy(run: Run, taskId: string): boolean {
  return hasBegun(run) && run.tasks.some(({ id }) => id === taskId);
}

/** A task that comes back in front of the one in hand must not leave that one's timer running unseen. */
export function withHiddenTimerPaused(before: Run, after: Run, now: Instant): Run {
  const [task] = before.queue;
  if (!task || after.queue.findIndex(({ id }) => id === task.id) < 1) return after;
  return withTaskChanged(after, task.id, { timer: pauseForBreak(before, now).queue[0]?.timer ?? task.timer });
}

export function canDoAgain(run: Run, { id }: Task): boolean {
  return closedAs(run, id)?.outcome === 'done' && !run.queue.some((task) => task.id === id);
}

/** Puts those of `tasks` that are done back in front of the child, in the routine's order. */
export function doAgain(run: Run, routine: Routine, tasks: readonly Task[], now: Instant): Run {
  const again = tasks.filter((task) => canDoAgain(run, task)).map(queued);
  if (again.length === 0) return run;
  const own = pauseForBreak(run, now).tasks.filter(({ id }) => !again.some((task) => task.id === id));
  const [repeats, others] = partition(own, (task) => isRepeat(run, task));
  return changed(run, { tasks: [...inOrderOf(routine, [...repeats, ...again]), ...others] });
}

/** Another go at a routine that is started by hand, from its first task and with its tasks as they are now. */
export function startAgain(run: Run, routine: Routine, now: Instant): Run {
  const tasks = copiesOf(routine, newRecord(run, now)).map((task) => ({
    ...task,
    skippedAt: run.tasks.find(({ id }) => id === task.id)?.skippedAt ?? null,
  }));
  // A go that was called off with "Not today" before anything was done leaves nothing behind.
  return resumeRun(changed(run, { tasks, closed: hasBegun(run) ? run.closed : [] }), now);
}

function isRepeat(run: Run, { id, setAside }: QueuedTask): boolean {
  return closedAs(run, id)?.outcome === 'done' && !setAside;
}

/** "Use changes today". */
export function useChangesNow(run: Run, routine: Routine, now: Instant): Run {
  return withHiddenTimerPaused(run, useChanges(run, routine), now);
}

/** The routine's tasks as they are now replace those still to do. */
export function useChanges(run: Run, routine: Routine): Run {
  const repeats = run.tasks
    .filter((task) => isRepeat(run, task))
    .map((old) => {
      const task = routine.tasks.find(({ id }) => id === old.id);
      return task ? withPlace(task, old, run.touchedAt > 0 && old.id === run.queue[0]?.id) : old;
    });
  const tasks = [...repeats, ...copiesOf(routine, run)];
  // A task that goes keeps its place behind the one before it, in case that is undone.
  run.tasks.forEach((task, index) => {
    // One that was let go keeps its row in Today, which a deleted one would not.
    if (tasks.some(({ id }) => id === task.id) || (closedAs(run, task.id) && !task.deleted)) return;
    tasks.splice(tasks.findIndex(({ id }) => id === run.tasks[index - 1]?.id) + 1, 0, {
      ...task,
      deleted: true,
    });
  });
  return changed(run, { tasks });
}

/** What "Use changes today" would do to a run. */
export interface PendingChanges {
  /** Its own copies differ from the routine's tasks, if only in those that are not asked for today. */
  readonly isBehind: boolean;
  /** The child would see a difference. */
  readonly hasChanges: boolean;
}

export function pendingChanges(run: Run, routine: Routine): PendingChanges {
  const updated = useChanges(run, routine);
  const shown = ({ queue }: Run): object[] => queue.map(({ weekdays: _, ...task }) => task);
  return { isBehind: wasEditedSince(updated, run), hasChanges: !isEqual(shown(updated), shown(run)) };
}

/** Whether the run has its own copy of the task still to do, which an edit does not reach. */
export function keepsOwnCopy(run: Run, taskId: string): boolean {
  return hasBegun(run) && run.queue.some(({ id }) => id === taskId);
}

/** Whether an edit has reached the run since it was as `earlier`. */
export function wasEditedSince(run: Run, earlier: Run): boolean {
  const toDo = ({ tasks }: Run): Task[] =>
    tasks.filter(({ id, deleted }) => !deleted && closedAs(run, id)?.outcome !== 'done').map(queued);
  return !isEqual(toDo(run), toDo(earlier));
}

/** The run under the family's new days off. They change nothing that it stores, unless its growth comes or goes. */
export function underDaysOff(run: Run, routine: Routine, all: readonly DaysOff[]): Run {
  const reshaped = runFrom(run, shapeFor({ ...routine, daysOff: daysOffOf(run, all) }, run.day));
  return reshaped.grownAt === run.grownAt ? run : reshaped;
}

function inOrderOf({ tasks: order }: Routine, tasks: readonly QueuedTask[]): QueuedTask[] {
  const position = ({ id }: Task): number => order.findIndex((task) => task.id === id);
  return tasks.toSorted((a, b) => position(a) - position(b));
}
