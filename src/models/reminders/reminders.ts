import { dayOf, HOUR, type Instant, MINUTE, minutesInto, shiftDay } from '../day';
import { isEmpty, type Routine } from '../routines/routine';
import { isOwn } from '../routines/standard-routines';
import type { RunRecord } from '../runs/run-record';
import { t } from '../words';
import { TIME_TO_START } from './call';
import { reminderTimeOf } from './start';

/** iOS keeps no more than this many. */
const MAX_REMINDERS = 64;

/** Far enough to see past the longest days off. */
const DAYS_AHEAD = 400;

/** A notification for one minute, which all the routines that start then share. */
export interface Reminder {
  readonly at: Instant;
  readonly title: string;
  readonly body: string;
}

export function wantsReminders(routine: Routine): boolean {
  const { remind, enabled, byHand } = routine.schedule;
  return remind && enabled && !byHand && !isEmpty(routine);
}

/** Those of `routines` that have "Remind us" on, with it off. */
export function withoutReminders(routines: readonly Routine[]): Routine[] {
  return routines
    .filter(({ schedule }) => schedule.remind)
    .map((routine) => ({ ...routine, schedule: { ...routine.schedule, remind: false } }));
}

/** The reminders that are still to come, soonest first. `routines` and `runs` are the whole family's. */
export function comingReminders(
  routines: readonly Routine[],
  runs: readonly RunRecord[],
  now: Instant,
): Reminder[] {
  const coming = [...startsAfter(now, routines.filter(wantsReminders), runs)]
    .sort(([a], [b]) => a - b)
    .slice(0, MAX_REMINDERS);
  return coming.map(([at, starting], index) => ({
    at,
    title: titleFor(starting),
    body:
      index < coming.length - 1
        ? t(TIME_TO_START)
        : t('This is the last reminder until you open the app again.'),
  }));
}

/**
 * The times of the reminders that have just come, or that Android is late with, and whose routines still wait.
 * Any other whose time has passed is taken away.
 */
export function recentReminders(
  routines: readonly Routine[],
  runs: readonly RunRecord[],
  now: Instant,
): Instant[] {
  const days = [-1, 0].map((back) => shiftDay(dayOf(now), back));
  return routines
    .filter(wantsReminders)
    .flatMap((routine) => days.flatMap((day) => reminderTimeOf(routine, day, runs) ?? []))
    .filter((at) => at <= now && now < at + HOUR);
}

/** Changes with the date and the time zone, which move a plan although nothing stored has changed. */
export function calendarAt(now: Instant): string {
  return `${dayOf(now)} ${minutesInto('1970-01-01', now) - Math.floor(now / MINUTE)}`;
}

function startsAfter(
  now: Instant,
  routines: readonly Routine[],
  runs: readonly RunRecord[],
): Map<Instant, Routine[]> {
  const starts = new Map<Instant, Routine[]>();
  // A day's routines can start in the night after it, and so later than the next day's Morning.
  for (let ahead = -1; ahead <= DAYS_AHEAD && routines.length > 0; ahead++) {
    const wasFull = starts.size >= MAX_REMINDERS;
    const day = shiftDay(dayOf(now), ahead);
    for (const routine of routines) {
      const at = reminderTimeOf(routine, day, runs);
      if (at !== null && at > now) starts.set(at, [...(starts.get(at) ?? []), routine]);
    }
    if (wasFull) break;
  }
  return starts;
}

/** It shows on a locked screen. The name of a family's own routine could give away a child or a task, so it stays out. */
function titleFor([first, ...others]: readonly Routine[]): string {
  const isNamed = first && !isOwn(first) && others.every(({ nameKey }) => nameKey === first.nameKey);
  return isNamed ? first.name : t('Routine time');
}
