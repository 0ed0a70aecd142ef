import { type Instant, MINUTE, SECOND } from '../day';
import type { DayShape } from '../days-off/days-off';
import { isAsked } from '../routines/due';
import type { Task } from '../routines/task';
import {
  closedAs,
  closing,
  doneIn,
  hasBegun,
  keptFor,
  lastDoneAt,
  QueuedTask,
  type RunRecord,
  unseenStarsOf,
} from './run-record';
import { isStalled, pauseTimer, READY_TIMER, startTimer, type Timer, timerPhase } from './timer';

/** How long a child still counts as being at something after their last tap. */
export const ATTENTION_SPAN = 30 * MINUTE;

/** A run as it stands: its record, and what follows from that on its day. */
export interface Run extends RunRecord {
  readonly shape: DayShape;
  /** The tasks left, as they are shown: its own less those let go, deleted or excused, with skipped ones last. */
  readonly queue: readonly QueuedTask[];
  /** A day off has taken tasks away since the child's latest Done. */
  readonly cutShort: boolean;
  /** Something was done, and nothing is left but to do some of it again. */
  readonly complete: boolean;
  /** Finished, and the child has not seen Routine Complete yet. */
  readonly cheerDue: boolean;
}

/** The one place that works out what is left, whether a run is finished, and whether it grew the garden. */
export function runFrom(record: RunRecord, shape: DayShape): Run {
  const left = record.tasks.filter((task) => {
    const closed = closedAs(record, task.id);
    return !task.deleted && !task.setAside && (closed ? closed.outcome === 'done' : isAsked(task, shape));
  });
  const queue = [...left.filter(({ skipped }) => !skipped), ...left.filter(({ skipped }) => skipped)].map(
    asShown,
  );
  const known = [record.excused, ...record.closed.map(({ away }) => away?.excused ?? [])].flat();
  const cutShort =
    shape.isOff && hasBegun(record) && excusedIn(record, shape).some((id) => !known.includes(id));
  const complete = hasBegun(record) && !cutShort && queue.every(({ id }) => closedAs(record, id));
  const seen = record.growthUnseen ? null : record.grownAt;
  return {
    ...record,
    window: record.tasks.length > 0 ? record.window : undefined,
    shape,
    queue,
    cutShort,
    complete,
    // Growth that comes with stars from "We did this" is shown with those.
    cheerDue:
      complete && queue.length === 0 && (record.uncheered || (seen === null && unseenStarsOf(record) === 0)),
    grownAt: seen ?? (complete ? lastDoneAt(record) : null),
    growthUnseen: seen === null && complete,
  };
}

/** A task that the child knows has no steps, until they ask for them. It is then like any other. */
function asShown(task: QueuedTask): QueuedTask {
  if (!task.known) return task;
  return task.stepsShown ? { ...task, known: false } : { ...task, steps: [], step: 0 };
}

/** The run with some of its facts changed. */
export function changed(run: Run, facts: Partial<RunRecord>): Run {
  return runFrom({ ...run, ...facts }, run.shape);
}

export function withTaskChanged(run: Run, taskId: string, change: Partial<QueuedTask>): Run {
  return changed(run, {
    tasks: run.tasks.map((task) => (task.id === taskId ? { ...task, ...change } : task)),
  });
}

export function isFinished(run: Run): boolean {
  return run.complete && run.queue.length === 0;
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
  return (closedAs(run, task.id) ?? keptFor(run, task.id)) ? 0 : task.stars;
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
  return touch(doneIn(run).some(({ away }) => !away) ? run : { ...run, startedAt: now }, now);
}

export function afterCheer(run: Run, now: Instant): Run {
  return run.cheerDue ? { ...changed(afterShowing(run), { uncheered: false }), touchedAt: now } : run;
}

/** The child has been shown the run's stars and growth, so no undo takes them back. */
export function afterShowing(run: Run): Run {
  // A closed task that changes goes last, as its row does.
  const unseen = run.closed.filter(({ away }) => away?.seen === false);
  const closed = [
    ...run.closed.filter((task) => !unseen.includes(task)),
    ...unseen.map((task) => ({ ...task, away: task.away && { ...task.away, seen: true } })),
  ];
  // Growth that is shown with stars from "We did this" has had its cheer.
  return changed(run, { closed, growthUnseen: false, uncheered: run.uncheered && !run.growthUnseen });
}

// Each tap names the task, and step, that was on screen. A tap that no longer matches changes
// nothing, which is why a repeated one cannot pay twice or reach the next task.

export function nextStep(run: Run, taskId: string, step: number, now: Instant): Run {
  const [task] = run.queue;
  if (task?.id !== taskId || task.step !== step || isOnLastStep(task)) return run;
  return touch(withTaskChanged(run, taskId, { step: step + 1 }), now);
}

export function hasHiddenSteps({ queue: [task], tasks }: Run): boolean {
  return !!task?.known && tasks.some(({ id, steps }) => id === task.id && steps.length > 0);
}

export function showSteps(run: Run, taskId: string, now: Instant): Run {
  if (run.queue[0]?.id !== taskId || !hasHiddenSteps(run)) return run;
  return touch(withTaskChanged(run, taskId, { stepsShown: true }), now);
}

export type Finisher = 'child' | 'grownUp';

export function finishTask(run: Run, taskId: string, now: Instant, by: Finisher = 'child'): Run {
  const [task] = run.queue;
  if (task?.id !== taskId || !isOnLastStep(task) || (task.withGrownUp && by === 'child')) return run;
  const first = closedAs(run, taskId);
  const after = changed(run, {
    // From its first Done a run no longer follows the routine, so what has gone from that cannot come back.
    tasks: run.tasks.filter(({ id, deleted }) => id !== taskId && (hasBegun(run) || !deleted)),
    closed: [
      ...run.closed.filter((each) => each !== first),
      first ? { ...first, repeatedAt: now } : closing(task, 'done', now),
    ],
    excused: first ? run.excused : excusedIn(run, run.shape),
    uncheered: true,
    repeated: run.repeated || (run.grownAt !== null && !run.growthUnseen && !run.uncheered),
    touchedAt: now,
  });
  return changed(after, { growthUnseen: false });
}

export function skipTask(run: Run, taskId: string, now: Instant): Run {
  const [task] = run.queue;
  if (task?.id !== taskId || !canSkip(run)) return run;
  return touch(withTaskChanged(run, taskId, { timer: READY_TIMER, skipped: true, skippedAt: now }), now);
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

export function excusedIn(record: RunRecord, shape: DayShape): string[] {
  return record.tasks
    .filter((task) => !task.deleted && !closedAs(record, task.id) && !isAsked(task, shape))
    .map(({ id }) => id);
}

function touch(run: Run, now: Instant): Run {
  return { ...run, touchedAt: now };
}

function withTimerChanged(run: Run, task: QueuedTask, change: TimerChange, now: Instant): Run {
  return withTaskChanged(run, task.id, { timer: change(task.timer, timerLength(task), now) });
}
