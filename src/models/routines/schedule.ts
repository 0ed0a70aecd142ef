import { describeTime, MINUTES_IN_DAY, minutesOf, timeOf, WEEKDAY_NAMES } from '../day';
import type { Tint } from './routine';

export const EVERY_DAY = 0b1111111;
export const SCHOOL_DAYS = 0b0011111;
export const WEEKEND = 0b1100000;

/** Until this minute the night belongs to the evening before. */
export const NIGHT_END = 4 * 60;

export interface Times {
  /** `HH:MM`, inside the window. */
  readonly startTime: string;
  /** `HH:MM`, outside the window. Before the start, it falls on the next day. */
  readonly endTime: string;
}

/** Second times, for chosen weekdays. */
export interface OtherTimes extends Times {
  readonly weekdays: number;
}

export interface Schedule extends Times {
  readonly enabled: boolean;
  /** Bit 0 is Monday. */
  readonly weekdays: number;
  readonly otherTimes: OtherTimes | null;
  readonly showTimeLeft: boolean;
}

/** Wall-clock minutes since the midnight that began the window's day. Both can pass 24 hours. */
export interface TimeWindow {
  readonly start: number;
  readonly end: number;
}

export function windowOf({ startTime, endTime }: Times, kind: Tint): TimeWindow {
  const from = minutesOf(startTime);
  const to = minutesOf(endTime);
  const start = kind !== 'morning' && from < NIGHT_END ? from + MINUTES_IN_DAY : from;
  return { start, end: start + ((to - from + MINUTES_IN_DAY) % MINUTES_IN_DAY) };
}

export function endsNextDay(times: Times): boolean {
  return timesProblem(times) === null && times.endTime < times.startTime;
}

/** A start moved to or past the end takes the end along, so that the window keeps its length. */
export function withStartTime(times: Times, startTime: string, kind: Tint): Times {
  const moved = { startTime, endTime: times.endTime };
  if (timesProblem(times) !== null || !isTime(startTime)) return moved;
  const before = windowOf(times, kind);
  const { start } = windowOf(moved, kind);
  return start < before.end ? moved : { startTime, endTime: timeOf(start + before.end - before.start) };
}

export function hasWeekday(weekdays: number, weekday: number): boolean {
  return (weekdays & (1 << weekday)) !== 0;
}

export function toggleWeekday(weekdays: number, weekday: number): number {
  return weekdays ^ (1 << weekday);
}

export function timesProblem({ startTime, endTime }: Times): string | null {
  if (!isTime(startTime)) return 'Enter a start time.';
  if (!isTime(endTime)) return 'Enter an end time.';
  return startTime === endTime ? 'The start and end times must be different.' : null;
}

export function scheduleProblem(schedule: Schedule): string | null {
  const problemOf = (times: OtherTimes): string | null =>
    timesProblem(times) ?? weekdaysProblem(times.weekdays);
  return problemOf(schedule) ?? (schedule.otherTimes && problemOf(schedule.otherTimes));
}

export function weekdaysProblem(weekdays: number): string | null {
  return weekdays >= 1 && weekdays <= EVERY_DAY ? null : 'Choose at least one day.';
}

export function describeWeekdays(weekdays: number): string {
  if (weekdays === EVERY_DAY) return 'Every day';
  if (weekdays === SCHOOL_DAYS) return 'Mon–Fri';
  return WEEKDAY_NAMES.filter((_, weekday) => hasWeekday(weekdays, weekday))
    .map((name) => name.slice(0, 3))
    .join(', ');
}

export function describeTimes(times: Times): string {
  const range = [times.startTime, times.endTime].map((time) => describeTime(minutesOf(time))).join('–');
  return endsNextDay(times) ? `${range} next day` : range;
}

/** Short facts, such as "Every day" and "06:00–09:00". */
export function describeSchedule(schedule: Schedule): string[] {
  const { enabled, weekdays, otherTimes } = schedule;
  const other = otherTimes ? [`${describeWeekdays(otherTimes.weekdays)} ${describeTimes(otherTimes)}`] : [];
  return enabled ? [describeWeekdays(weekdays), describeTimes(schedule), ...other] : ['Switched off'];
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
    ? `The routine does not run on ${describeWeekdays(unused)}. Tick that under its days to use these times.`
    : null;
}
