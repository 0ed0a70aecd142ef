import { median } from 'es-toolkit/math';
import { type Instant, MINUTE } from '../day';
import { routineDayOf, type Stretch } from '../insights/stretch';
import { taskTimesOf } from '../insights/task-times';
import { type Routine, sameRoutine } from '../routines/routine';
import { type Run, withTaskChanged } from '../runs/run';
import { closedAs, type QueuedTask } from '../runs/run-record';

export const SOONEST_NUDGE = 2 * MINUTE;
const WITHOUT_USUAL_TIME = 5 * MINUTE;

/** A child who has just tapped, come back or heard a timer end has not drifted. */
const QUIET_BEFORE = MINUTE;

/** A usual time is the median of these days', if there are enough for one odd day not to set it. */
export const USUAL_DAYS = 28;
const FEWEST_TIMES = 3;

/** The milliseconds that each of the routine's tasks usually takes, where that is known. */
export function usualTimesOf(routine: Routine, past: Stretch): Map<string, number> {
  const times = past.runs
    .filter((record) => sameRoutine(record, routine))
    .map(({ day }) => taskTimesOf(routineDayOf(routine, day, past).run, past.calmVisits));
  return new Map(
    routine.tasks.flatMap(({ id }) => {
      const own = times.flatMap((day) => day.get(id) ?? []);
      return own.length >= FEWEST_TIMES ? [[id, median(own)]] : [];
    }),
  );
}

/** A child's time at the task that is in front of them. */
export interface TimeAtTask {
  /** The milliseconds for which it has been on screen, so without Calm Corner or the background. */
  readonly spent: number;
  readonly usual: number | undefined;
  /** When it, or its step, last came on screen. */
  readonly shownAt: Instant;
}

export function isNudgeDue(
  { queue: [task], touchedAt }: Run,
  { spent, usual, shownAt }: TimeAtTask,
  now: Instant,
): boolean {
  if (!task || task.nudged || task.timer.state === 'paused') return false;
  const timerEnd = task.timer.state === 'running' ? task.timer.endsAt : 0;
  // A tap "in the future" means that the clock was set back.
  const quietSince = Math.max(shownAt, timerEnd, touchedAt > now ? 0 : touchedAt);
  const allowed = usual === undefined ? WITHOUT_USUAL_TIME : Math.max(SOONEST_NUDGE, 2 * usual);
  return spent >= allowed && now - quietSince >= QUIET_BEFORE;
}

/** Nothing is spoken unasked on a task that the child knows, or with read-aloud off. A chime stands in. */
export function isNudgeSpoken({ known }: QueuedTask, readAloud: boolean): boolean {
  return readAloud && !known;
}

/** No tap asked for this, so it does not count as the child being at it. */
export function afterNudge(run: Run, taskId: string): Run {
  return run.tasks.some(({ id }) => id === taskId) ? withTaskChanged(run, taskId, { nudged: true }) : run;
}

/** Names a go at a task. One that is to be done again is another go. */
export function goAt({ id }: QueuedTask, run: Run): string {
  const done = closedAs(run, id);
  return `${id} ${done?.repeatedAt ?? done?.closedAt}`;
}
