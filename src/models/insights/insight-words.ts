import { differenceInCalendarISOWeeks, parseISO } from 'date-fns';
import { type Day, shiftDay, WEEKDAY_NAMES, weekdayOf } from '../day';
import type { Tint } from '../routines/routine';
import type { Task } from '../routines/task';
import { countOf } from '../text';
import type { DayFigures, RoutineFigures, Tally } from './insights';

// Insights say what was done, and never what was missed.

const ROUTINE_NOUNS: Readonly<Record<Tint, string>> = {
  morning: 'morning',
  afterSchool: 'after-school routine',
  bedtime: 'bedtime',
};

/** Like "3 of 3 mornings finished". There is no "of" where nothing is known to have been due. */
export function describeTally({ finished, due, besides }: Tally, noun: string): string {
  if (finished > 0)
    return `${finished} of ${countOf(due, noun)} finished${besides > 0 ? `, and ${besides} more besides` : ''}`;
  return besides > 0 ? `${countOf(besides, noun)} finished` : `${countOf(due, noun)} planned`;
}

export function describeRoutineFigures(figures: RoutineFigures): string {
  return describeTally(figures, ROUTINE_NOUNS[figures.kind]);
}

/** A bar of the chart, in words. */
export function describeDay(figures: DayFigures, today: Day): string {
  const { day, off, due, besides } = figures;
  const facts = [
    ...(off ? ['day off'] : []),
    ...(due + besides > 0 ? [describeTally(figures, 'routine')] : []),
  ];
  return `${WEEKDAY_NAMES[weekdayOf(day)]}: ${facts.join(', ') || (day >= today ? 'still to come' : 'a quiet day')}`;
}

/** Null where there is no share to speak of. It reads 100 only when every task was finished. */
export function percentOf({ finished, due }: Tally): number | null {
  if (finished === 0) return null;
  return finished === due ? 100 : Math.min(99, Math.max(1, Math.round((100 * finished) / due)));
}

export function nameOfWeek(monday: Day, today: Day): string {
  const weeksAgo = differenceInCalendarISOWeeks(parseISO(today), parseISO(monday));
  return ['This week', 'Last week'][weeksAgo] ?? `${weeksAgo} weeks ago`;
}

export function datesOfWeek(monday: Day): string {
  return new Intl.DateTimeFormat(undefined, { dateStyle: 'medium' }).formatRange(
    parseISO(monday),
    parseISO(shiftDay(monday, 6)),
  );
}

/** Something to try that the task does not have yet. */
export function suggestionFor({ steps, timerSeconds, photo, voice }: Task, why: 'skipped' | 'slow'): string {
  if (why === 'slow' && timerSeconds > 0) return 'It has a timer, so this may be just the time it needs.';
  if (steps.length === 0) return 'Adding a few small steps can make it easier to get going.';
  if (why === 'slow') return 'A gentle timer can show how long it lasts.';
  return photo && voice
    ? 'It may go more easily at another point in the routine.'
    : 'Your own photo or voice can make it more inviting.';
}
