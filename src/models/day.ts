import { addDays, formatISO, getISODay, isValid } from 'date-fns';
import { describeWallClock } from './region';
import { isolated, msg, t } from './words';

/** A local calendar date, `YYYY-MM-DD`. Days compare correctly as strings. */
export type Day = string;

/** Milliseconds since the epoch. */
export type Instant = number;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const MINUTES_IN_DAY = 24 * 60;

/** Monday first in every locale, like the bits of a routine's weekdays. */
const WEEKDAY_NAMES = [
  [msg('Monday'), msg('Mon')],
  [msg('Tuesday'), msg('Tue')],
  [msg('Wednesday'), msg('Wed')],
  [msg('Thursday'), msg('Thu')],
  [msg('Friday'), msg('Fri')],
  [msg('Saturday'), msg('Sat')],
  [msg('Sunday'), msg('Sun|short for Sunday')],
] as const;

/** 0 for Monday to 6 for Sunday. */
export const WEEKDAYS: readonly number[] = WEEKDAY_NAMES.map((_, weekday) => weekday);

export function nameOfWeekday(weekday: number, length: 'long' | 'short' = 'long'): string {
  const [long, short] = WEEKDAY_NAMES[weekday] ?? WEEKDAY_NAMES[0];
  return t(length === 'long' ? long : short);
}

/** False for 30 February, which a `Date` would roll over into March. */
export function isDay(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && isValid(noonOf(text)) && shiftDay(text, 0) === text;
}

export function dayOf(instant: Instant): Day {
  return formatISO(instant, { representation: 'date' });
}

/** Noon, because some clocks skip midnight.  */
export function noonOf(day: Day): Date {
  return new Date(`${day}T12:00`);
}

export function shiftDay(day: Day, days: number): Day {
  return formatISO(addDays(noonOf(day), days), { representation: 'date' });
}

/** 0 for Monday to 6 for Sunday. */
export function weekdayOf(day: Day): number {
  return getISODay(noonOf(day)) - 1;
}

/** What the wall clock reads, in minutes since midnight. */
export function minuteOfDay(instant: Instant): number {
  const date = new Date(instant);
  return date.getHours() * 60 + date.getMinutes();
}

/** What the wall clock reads, in minutes since the midnight that began `day`. It can pass 24 hours. */
export function minutesInto(day: Day, instant: Instant): number {
  // Bare dates parse as UTC, where no day is short or long.
  return (Date.parse(dayOf(instant)) - Date.parse(day)) / MINUTE + minuteOfDay(instant);
}

/** The first moment at which the wall clock has reached a minute of `day`. */
export function instantOf(day: Day, minute: number): Instant {
  let instant = noonOf(day).setHours(0, minute);
  // A `Date` moves a time that the clocks skip on by the whole gap, but it is reached as they jump.
  while (minutesInto(day, instant - MINUTE) >= minute) instant -= MINUTE;
  return instant;
}

/** Minutes since midnight for `HH:MM`. */
export function minutesOf(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** `HH:MM` for minutes since a midnight. */
export function timeOf(minutes: number): string {
  return new Date(minutes * MINUTE).toISOString().slice(11, 16);
}

/** Minutes since a midnight, as the device writes times, to match its time pickers. */
export function describeTime(minutes: number): string {
  return describeWallClock({ timeStyle: 'short' }, minutes * MINUTE);
}

/** Like "07:31". */
export function describeClockTime(instant: Instant): string {
  return describeTime(minuteOfDay(instant));
}

/** Like "16 Nov 2026". */
export function describeDate(
  day: Day,
  options: Intl.DateTimeFormatOptions = { dateStyle: 'medium' },
): string {
  return isolated(describeWallClock(options, Date.parse(day)));
}

export function describeDateAndTime(instant: Instant): string {
  const wallClock = Date.parse(dayOf(instant)) + minuteOfDay(instant) * MINUTE;
  return describeWallClock({ dateStyle: 'long', timeStyle: 'short' }, wallClock);
}
