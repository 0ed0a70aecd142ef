import { describeTime, MINUTES_IN_DAY, minutesOf, nameOfWeekday, timeOf, WEEKDAYS } from '../day';
import { listOf, t } from '../words';
import {
  EVERY_DAY,
  hasWeekday,
  type OtherTimes,
  type Schedule,
  SCHOOL_DAYS,
  type Times,
  WEEKEND,
  windowOf,
} from './schedule';

// Checking and describing the days and times that a grown-up chooses.

const HALF_DAY = MINUTES_IN_DAY / 2;

export function endsNextDay(times: Times): boolean {
  return timesProblem(times) === null && times.endTime < times.startTime;
}

/**
 * A start moved to or past the end takes the end along, so that the window keeps its length. So does one that
 * would stretch it past half a day, as when a slip between AM and PM is put right.
 */
export function withStartTime(times: Times, startTime: string, startsDay: boolean): Times {
  const moved = { startTime, endTime: times.endTime };
  if (timesProblem(times) !== null || !isTime(startTime)) return moved;
  const before = windowOf(times, startsDay);
  const { start } = windowOf(moved, startsDay);
  const length = before.end - before.start;
  const isStretched = before.end - start > HALF_DAY && length <= HALF_DAY;
  return start < before.end && !isStretched ? moved : { startTime, endTime: timeOf(start + length) };
}

export function toggleWeekday(weekdays: number, weekday: number): number {
  return weekdays ^ (1 << weekday);
}

export function timesProblem({ startTime, endTime }: Times): string | null {
  if (!isTime(startTime)) return t('Enter a start time.');
  if (!isTime(endTime)) return t('Enter an end time.');
  return startTime === endTime ? t('The start and end times must be different.') : null;
}

export function scheduleProblem(schedule: Schedule): string | null {
  const problemOf = (times: OtherTimes): string | null =>
    timesProblem(times) ?? weekdaysProblem(times.weekdays);
  return problemOf(schedule) ?? (schedule.otherTimes && problemOf(schedule.otherTimes));
}

export function weekdaysProblem(weekdays: number): string | null {
  return weekdays >= 1 && weekdays <= EVERY_DAY ? null : t('Choose at least one day.');
}

export function describeWeekdays(weekdays: number): string {
  if (weekdays === EVERY_DAY) return t('Every day');
  if (weekdays === SCHOOL_DAYS) return t('Mon–Fri');
  return listOf(
    WEEKDAYS.filter((weekday) => hasWeekday(weekdays, weekday)).map((weekday) =>
      nameOfWeekday(weekday, 'short'),
    ),
  );
}

export function describeTimes(times: Times): string {
  const range = {
    start: describeTime(minutesOf(times.startTime)),
    end: describeTime(minutesOf(times.endTime)),
  };
  return endsNextDay(times) ? t('{start}–{end} next day', range) : t('{start}–{end}', range);
}

/** Short facts, such as "Every day" and "06:00–09:00". */
export function describeSchedule(schedule: Schedule): string[] {
  const { enabled, weekdays, otherTimes } = schedule;
  const other = otherTimes ? [`${describeWeekdays(otherTimes.weekdays)} ${describeTimes(otherTimes)}`] : [];
  if (!enabled) return [t('Switched off')];
  return schedule.byHand
    ? [t('Only when I start it')]
    : [describeWeekdays(weekdays), describeTimes(schedule), ...other];
}

/** Discarding an edit puts back the `original` days and times, and leaves the switches as they are. */
export function withDaysAndTimesOf(
  original: Schedule,
  { enabled, showTimeLeft, byHand, remind }: Schedule,
): Schedule {
  return { ...original, enabled, showTimeLeft, byHand, remind };
}

function isTime(time: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(time);
}

/** Where second times start from: the weekend, or else the routine's last day. */
export function newOtherTimes({ startTime, endTime, weekdays }: Schedule): OtherTimes {
  return { startTime, endTime, weekdays: weekdays & WEEKEND || 1 << Math.floor(Math.log2(weekdays || 1)) };
}

/** Second times say when a routine runs, never whether. */
export function unusedTimesNote({ weekdays, otherTimes }: Schedule): string | null {
  const unused = (otherTimes?.weekdays ?? 0) & ~weekdays;
  return unused
    ? t('The routine does not run on {days}. Tick that under its days to use these times.', {
        days: describeWeekdays(unused),
      })
    : null;
}

/** The days on which a task of the routine can come up. */
export function possibleWeekdays({ byHand, weekdays }: Schedule): number {
  return byHand ? EVERY_DAY : weekdays;
}

/** Days and times that are wrong give way to the `last` good ones, since they would be out of sight. */
export function withByHand(schedule: Schedule, byHand: boolean, last: Schedule): Schedule {
  return { ...(scheduleProblem(schedule) ? withDaysAndTimesOf(last, schedule) : schedule), byHand };
}
