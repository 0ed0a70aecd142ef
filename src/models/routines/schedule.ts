import { MINUTES_IN_DAY, minutesOf } from '../day';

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
  /** "Only when I start it". Its days and times are kept, and not used. */
  readonly byHand: boolean;
  /** "Remind us". */
  readonly remind: boolean;
}

/** Wall-clock minutes since the midnight that began the window's day. Both can pass 24 hours. */
export interface TimeWindow {
  readonly start: number;
  readonly end: number;
}

/** Unless the routine `startsDay`, a start in the small hours belongs to the evening before. */
export function windowOf({ startTime, endTime }: Times, startsDay: boolean): TimeWindow {
  const from = minutesOf(startTime);
  const to = minutesOf(endTime);
  const start = !startsDay && from < NIGHT_END ? from + MINUTES_IN_DAY : from;
  return { start, end: start + ((to - from + MINUTES_IN_DAY) % MINUTES_IN_DAY) };
}

export function hasWeekday(weekdays: number, weekday: number): boolean {
  return (weekdays & (1 << weekday)) !== 0;
}
