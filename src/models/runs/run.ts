import { type Day, type Instant, MINUTE, SECOND } from '../day';
import { type RoutineKey, sameRoutine } from '../routines/routine';
import type { Task } from '../routines/task';
import { isStalled, pauseTimer, READY_TIMER, startTimer, type Timer, timerPhase } from './timer';

/** How long a child still counts as being at something after their last tap. */
export const ATTENTION_SPAN = 30 * MINUTE;

/** There is one run per child, routine and day. */
export interface RunKey extends RoutineKey {
  readonly day: Day;
}

/** A run's own copy of a task, and how far the child has got with it. */
export interface QueuedTask extends Task {
  readonly step: number;
  readonly timer: Timer;
  readonly skipped: boolean;
  /** Null too for a skip stored by format 1, which kept no time. */
  readonly skippedAt: Instant | null;
}

/** `letGo` is a grown-up's "Not today". Only `done` has stars. */
export type Outcome = 'done' | 'letGo' | 'deleted';

export interface ClosedTask extends Pick<
  QueuedTask,
  'id' | 'title' | 'titleKey' | 'stars' | 'skipped' | 'skippedAt'
> {
  readonly outcome: Outcome;
  readonly closedAt: Instant;
}

export interface Run extends RunKey {
  readonly startedAt: Instant;
  /** The child's last tap. 0 until the run has been put in front of them. */
  readonly touchedAt: Instant;
  /** When it fed the garden. Nothing clears this, so a run that is done again counts once. */
  readonly completedAt: Instant | null;
  /** The tasks still to do. One that is also in `closed` is being done again, and pays nothing. */
  readonly queue: readonly QueuedTask[];
  readonly closed: readonly ClosedTask[];
  /** Finished, and the child has not seen Routine Complete yet. */
  readonly cheerDue: boolean;
  /** Reopened after its Routine Complete, so the next one has no news of the garden. */
  readonly repeated: boolean;
}

export function sameRun(a: RunKey, b: RunKey): boolean {
  return sameRoutine(a, b) && a.day === b.day;
}

export function newRun({ childId, routineId, day }: RunKey, now: Instant): Run {
  const progress = { completedAt: null, queue: [], closed: [], cheerDue: false, repeated: false };
  return { childId, routineId, day, startedAt: now, touchedAt: 0, ...progress };
}

export function queued(task: Task): QueuedTask {
  return { ...task, step: 0, timer: READY_TIMER, skipped: false, skippedAt: null };
}

export function closedAs(run: Run, taskId: string): ClosedTask | undefined {
  return run.closed.find(({ id }) => id === taskId);
}

/** True from the first Done. */
export function hasBegun(run: Run): boolean {
  return run.closed.some(({ outcome }) => outcome === 'done');
}

/** A run whose every task was deleted or let go is not finished: the child did nothing. */
export function isFinished(run: Run): boolean {
  return run.queue.length === 0 && hasBegun(run);
}

export function starsOf(run: Run): number {
  return run.closed.reduce((sum, task) => sum + task.stars, 0);
}

export function feedsGarden(run: Run): boolean {
  return run.completedAt !== null;
}

export interface Progress {
  readonly done: number;
  readonly total: number;
}

export function progressOf({ closed, queue }: Run): Progress {
  const done = closed.filter(
    ({ id, outcome }) => outcome === 'done' && !queue.some((task) => task.id === id),
  );
  return { done: done.length, total: done.length + queue.length };
}

/** What Done will pay for the task. */
export function starsFor(run: Run, task: Task): number {
  return closedAs(run, task.id) ? 0 : task.stars;
}

export function canSkip(run: Run): boolean {
  return run.queue.length > 1 && !run.queue[0]?.skipped;
}

export function isOnLastStep({ step, steps }: QueuedTask): boolean {
  return step >= steps.length - 1;
}

/** What the big button does. A task "With a grown-up" is finished by their answer to the gate. */
export function forwardAction(task: QueuedTask): 'next' | 'done' | 'askGrownUp' {
  if (!isOnLastStep(task)) return 'next';
  return task.withGrownUp ? 'askGrownUp' : 'done';
}

export function timerLength(task: Task): number {
  return task.timerSeconds * SECOND;
}

export function isTimeUp(task: QueuedTask | undefined, now: Instant): boolean {
  return task?.timer.state === 'running' && timerPhase(task.timer, timerLength(task), now) === 'up';
}

/** The end of a timer counts as a tap, so that the task is still there when it chimes. */
export function isAtIt({ queue: [task], touchedAt }: Run, now: Instant): boolean {
  if (!task) return false;
  const latest = Math.max(touchedAt, task.timer.state === 'running' ? task.timer.endsAt : 0);
  // A tap "in the future" means that the clock was set back.
  return now > touchedAt - ATTENTION_SPAN && now < latest + ATTENTION_SPAN;
}

export function resumeRun(run: Run, now: Instant): Run {
  if (run.queue.length === 0) return run;
  return touch(hasBegun(run) ? run : { ...run, startedAt: now }, now);
}

export function afterCheer(run: Run, now: Instant): Run {
  return run.cheerDue ? touch({ ...run, cheerDue: false }, now) : run;
}

// Each tap names the task, and step, that was on screen. A tap that no longer matches changes
// nothing, which is why a repeated one cannot pay twice or reach the next task.

export function nextStep(run: Run, taskId: string, step: number, now: Instant): Run {
  const [task] = run.queue;
  if (task?.id !== taskId || task.step !== step || isOnLastStep(task)) return run;
  return touch(withFirst(run, { ...task, step: step + 1 }), now);
}

export type Finisher = 'child' | 'grownUp';

export function finishTask(run: Run, taskId: string, now: Instant, by: Finisher = 'child'): Run {
  const [task] = run.queue;
  if (task?.id !== taskId || !isOnLastStep(task) || (task.withGrownUp && by === 'child')) return run;
  return touch(closeTask(run, task, 'done', now), now);
}

export function skipTask(run: Run, taskId: string, now: Instant): Run {
  const [task, ...rest] = run.queue;
  if (task?.id !== taskId || !canSkip(run)) return run;
  return touch(
    { ...run, queue: [...rest, { ...task, timer: READY_TIMER, skipped: true, skippedAt: now }] },
    now,
  );
}

export type TimerChange = (timer: Timer, lengthMs: number, now: Instant) => Timer;

export function changeTimer(run: Run, taskId: string, change: TimerChange, now: Instant): Run {
  const [task] = run.queue;
  if (task?.id !== taskId || task.timerSeconds === 0) return run;
  return touch(withTimerChanged(run, task, change, now), now);
}

/** A change that no tap asked for, so it does not count as the child being at it. */
export function noteOnTimer(run: Run, taskId: string, change: TimerChange, now: Instant): Run {
  const [task] = run.queue;
  return task?.id === taskId ? withTimerChanged(run, task, change, now) : run;
}

/** The clock was set back. */
export function restartStalledTimer(run: Run, now: Instant): Run {
  const [task] = run.queue;
  return task && isStalled(task.timer, timerLength(task), now)
    ? withTimerChanged(run, task, startTimer, now)
    : run;
}

/** The child went to Calm Corner, or another task is put in front of them. */
export function pauseForBreak(run: Run, now: Instant): Run {
  const [task] = run.queue;
  return task && timerPhase(task.timer, timerLength(task), now) === 'running'
    ? touch(withTimerChanged(run, task, pauseTimer, now), now)
    : run;
}

/** The first outcome of a task stands, so doing it again neither pays nor takes back. */
export function closeTask(run: Run, task: QueuedTask, outcome: Outcome, now: Instant): Run {
  const { id, title, titleKey, skipped, skippedAt } = task;
  const entry = {
    id,
    title,
    titleKey,
    stars: outcome === 'done' ? task.stars : 0,
    skipped,
    skippedAt,
    outcome,
    closedAt: now,
  };
  const closed = closedAs(run, id) ? run.closed : [...run.closed, entry];
  return withQueue(
    { ...run, closed },
    run.queue.filter((each) => each.id !== id),
    now,
  );
}

/** The one place where a run completes, or is reopened. */
export function withQueue(run: Run, queue: readonly QueuedTask[], now: Instant): Run {
  const after = { ...run, queue };
  const nothingOwed = hasBegun(run) && queue.every(({ id }) => closedAs(run, id));
  return {
    ...after,
    completedAt: run.completedAt ?? (nothingOwed ? now : null),
    cheerDue: isFinished(after) && (run.cheerDue || run.queue.length > 0),
    repeated: run.repeated || (isFinished(run) && !run.cheerDue && queue.length > 0),
  };
}

function touch(run: Run, now: Instant): Run {
  return { ...run, touchedAt: now };
}

function withFirst(run: Run, task: QueuedTask): Run {
  return { ...run, queue: run.queue.with(0, task) };
}

function withTimerChanged(run: Run, task: QueuedTask, change: TimerChange, now: Instant): Run {
  return withFirst(run, { ...task, timer: change(task.timer, timerLength(task), now) });
}
