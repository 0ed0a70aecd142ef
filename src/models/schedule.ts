import { type Day, MINUTES_IN_DAY, minutesOf, WEEKDAY_NAMES, weekdayOf } from './day';

export const EVERY_DAY = 0b1111111;
export const SCHOOL_DAYS = 0b0011111;

export interface Schedule {
  readonly enabled: boolean;
  /** `HH:MM`, inside the window. */
  readonly startTime: string;
  /** `HH:MM`, outside the window. Before the start, it falls on the next day. */
  readonly endTime: string;
  /** Bit 0 is Monday. */
  readonly weekdays: number;
}

/** Wall-clock minutes since the midnight that began the window's day. `end` can pass 24 hours. */
export interface TimeWindow {
  readonly start: number;
  readonly end: number;
}

export function windowOf({ startTime, endTime }: Schedule): TimeWindow {
  const [start, end] = [minutesOf(startTime), minutesOf(endTime)];
  return { start, end: end < start ? end + MINUTES_IN_DAY : end };
}

export function hasWeekday(weekdays: number, weekday: number): boolean {
  return (weekdays & (1 << weekday)) !== 0;
}

export function toggleWeekday(weekdays: number, weekday: number): number {
  return weekdays ^ (1 << weekday);
}

export function isScheduledOn(schedule: Schedule, day: Day): boolean {
  return schedule.enabled && hasWeekday(schedule.weekdays, weekdayOf(day));
}

export function timesProblem({ startTime, endTime }: Schedule): string | null {
  const isTime = (time: string): boolean => /^([01]\d|2[0-3]):[0-5]\d$/.test(time);
  if (!isTime(startTime)) return 'Enter a start time.';
  if (!isTime(endTime)) return 'Enter an end time.';
  return startTime === endTime ? 'The start and end times must be different.' : null;
}

export function weekdaysProblem({ weekdays }: Schedule): string | null {
  return weekdays >= 1 && weekdays <= EVERY_DAY ? null : 'Choose at least one day.';
}

export function describeWeekdays(weekdays: number): string {
  if (weekdays === EVERY_DAY) return 'Every day';
  if (weekdays === SCHOOL_DAYS) return 'Mon–Fri';
  return WEEKDAY_NAMES.filter((_, weekday) => hasWeekday(weekdays, weekday))
    .map((name) => name.slice(0, 3))
    .join(', ');
}
