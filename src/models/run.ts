import { type Day, dayOf, HOUR, type Instant, minuteOfDay, MINUTES_IN_DAY, SECOND, shiftDay } from './day';
import { type Routine, sameSlot, type Slot } from './routine';
import { windowOf } from './schedule';
import type { Task } from './task';
import { isStalled, pauseTimer, READY_TIMER, startTimer, type Timer, timerPhase } from './timer';

const RESUME_GRACE = 2 * HOUR;

/** How long task controls ignore taps after the task or step changes. */
export const SETTLE_MS = 700;

/** There is one run per child, routine and day. */
export interface RunKey extends Slot {
  readonly day: Day;
}

export interface QueuedTask extends Task {
  readonly skipped: boolean;
}

export interface ClosedTask {
  readonly id: string;
  readonly title: string;
  /** 0 for a task that a grown-up deleted before it was done. */
  readonly stars: number;
  readonly skipped: boolean;
  readonly closedAt: Instant;
}

export interface Run extends RunKey {
  readonly startedAt: Instant;
  /** The child's last tap. */
  readonly touchedAt: Instant;
  readonly completedAt: Instant | null;
  /** The end of the routine's window when the run began, in minutes since its day's midnight. */
  readonly windowEnd: number;
  /** Copies of the tasks still to do. `step` and `timer` belong to the first. */
  readonly queue: readonly QueuedTask[];
  readonly step: number;
  readonly timer: Timer;
  readonly closed: readonly ClosedTask[];
}

export function sameRun(a: RunKey, b: RunKey): boolean {
  return sameSlot(a, b) && a.day === b.day;
}

export function startRun(routine: Routine, day: Day, now: Instant): Run {
  return {
    childId: routine.childId,
    kind: routine.kind,
    day,
    startedAt: now,
    touchedAt: now,
    completedAt: null,
    windowEnd: windowOf(routine.schedule).end,
    queue: routine.tasks.map((task) => ({ ...task, skipped: false })),
    step: 0,
    timer: READY_TIMER,
    closed: [],
  };
}

export function isFinished(run: Run): boolean {
  return run.completedAt !== null;
}

export function starsOf(run: Run): number {
  return run.closed.reduce((sum, task) => sum + task.stars, 0);
}

/** A run whose every task was deleted is finished, but the child did nothing to water the garden. */
export function feedsGarden(run: Run): boolean {
  return isFinished(run) && starsOf(run) > 0;
}

export function canSkip(run: Run): boolean {
  return run.queue.length > 1 && !run.queue[0]?.skipped;
}

export function isOnLastStep(run: Run): boolean {
  return run.step >= (run.queue[0]?.steps.length ?? 0) - 1;
}

export function timerLength(run: Run): number {
  return (run.queue[0]?.timerSeconds ?? 0) * SECOND;
}

export function wasTouchedRecently(run: Run, now: Instant): boolean {
  const since = now - run.touchedAt;
  // A tap "in the future" means that the clock was set back. That keeps the child's place today,
  // but a run dated tomorrow must not stand in front of today's routines.
  return since >= 0 ? since < RESUME_GRACE : -since < RESUME_GRACE && run.day <= dayOf(now);
}

export function isResumable(run: Run, now: Instant): boolean {
  if (isFinished(run)) return false;
  const today = dayOf(now);
  const inWindowPastMidnight =
    shiftDay(run.day, 1) === today && minuteOfDay(now) + MINUTES_IN_DAY < run.windowEnd;
  return run.day === today || inWindowPastMidnight || wasTouchedRecently(run, now);
}

/** Left unfinished for too long to be resumed. */
export function hasLapsed(run: Run, now: Instant): boolean {
  return !isFinished(run) && !isResumable(run, now);
}

export function resumeRun(run: Run, now: Instant): Run {
  return isFinished(run) ? run : touch(run, now);
}

// Each tap names the task, and step, that was on screen. A tap that no longer matches changes
// nothing, which is why a repeated one cannot pay twice or reach the next task.

export function nextStep(run: Run, taskId: string, step: number, now: Instant): Run {
  if (run.queue[0]?.id !== taskId || run.step !== step || isOnLastStep(run)) return run;
  return touch({ ...run, step: step + 1 }, now);
}

export function finishTask(run: Run, taskId: string, now: Instant): Run {
  const [task] = run.queue;
  if (task?.id !== taskId || !isOnLastStep(run)) return run;
  return touch(close(run, task, task.stars, now), now);
}

export function skipTask(run: Run, taskId: string, now: Instant): Run {
  const [task, ...rest] = run.queue;
  if (task?.id !== taskId || !canSkip(run)) return run;
  return touch(withQueue(run, [...rest, { ...task, skipped: true }]), now);
}

export type TimerChange = (timer: Timer, lengthMs: number, now: Instant) => Timer;

export function changeTimer(run: Run, taskId: string, change: TimerChange, now: Instant): Run {
  if (run.queue[0]?.id !== taskId || timerLength(run) === 0) return run;
  return touch({ ...run, timer: change(run.timer, timerLength(run), now) }, now);
}

/** The clock was set back. */
export function restartStalledTimer(run: Run, now: Instant): Run {
  const length = timerLength(run);
  return isStalled(run.timer, length, now) ? { ...run, timer: startTimer(run.timer, length, now) } : run;
}

/** The child went to Calm Corner. */
export function pauseForBreak(run: Run, now: Instant): Run {
  const length = timerLength(run);
  return timerPhase(run.timer, length, now) === 'running'
    ? { ...run, timer: pauseTimer(run.timer, length, now) }
    : run;
}

/** A grown-up deleted the task. A run that has lapsed is history, and stays as it was. */
export function dropTask(run: Run, taskId: string, now: Instant): Run {
  const task = run.queue.find(({ id }) => id === taskId);
  return task && isResumable(run, now) ? close(run, task, 0, now) : run;
}

function touch(run: Run, now: Instant): Run {
  return { ...run, touchedAt: now };
}

function close(run: Run, task: QueuedTask, stars: number, now: Instant): Run {
  const { id, title, skipped } = task;
  const queue = run.queue.filter((each) => each !== task);
  return {
    ...withQueue(run, queue),
    closed: [...run.closed, { id, title, stars, skipped, closedAt: now }],
    completedAt: queue.length === 0 ? now : null,
  };
}

function withQueue(run: Run, queue: readonly QueuedTask[]): Run {
  return queue[0] === run.queue[0] ? { ...run, queue } : { ...run, queue, step: 0, timer: READY_TIMER };
}
