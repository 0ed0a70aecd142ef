import { differenceInCalendarDays, isSameYear } from 'date-fns';
import { isEqual } from 'es-toolkit/predicate';
import {
  type Day,
  dayOf,
  describeDate,
  type Instant,
  isDay,
  minuteOfDay,
  nameOfWeekday,
  noonOf,
  shiftDay,
  weekdayOf,
} from '../day';
import { refuseAny } from '../refusal';
import { dueOn } from '../routines/due';
import { isEmpty, type Routine } from '../routines/routine';
import { t } from '../words';
import type { DaysOff } from './days-off';

/** Long enough for any holiday, and short enough to catch a mistyped year. */
const MAX_DAYS = 366;

export type DaysOffDetails = Omit<DaysOff, 'id' | 'lastDayOnly'>;
export type DayRange = Pick<DaysOff, 'firstDay' | 'lastDay'>;

export function firstDayProblem({ firstDay }: DayRange): string | null {
  return isDay(firstDay) ? null : t('Choose the first day.');
}

export function lastDayProblem({ firstDay, lastDay }: DayRange): string | null {
  if (!isDay(lastDay)) return t('Choose the last day.');
  if (!isDay(firstDay)) return null;
  if (lastDay < firstDay) return t('The last day is before the first day.');

  return lastDay < shiftDay(firstDay, MAX_DAYS) ? null : t('Days off can last up to a year.');
}

/** Removing one of two alike would seem to do nothing. */
function repeatProblem(details: DaysOffDetails, others: readonly DaysOff[]): string | null {
  return others.some((other) => isEqual(other, { ...details, id: other.id, lastDayOnly: null }))
    ? t('These days off are already in the list.')
    : null;
}

function daysOffProblem(details: DaysOffDetails, others: readonly DaysOff[]): string | null {
  return firstDayProblem(details) ?? lastDayProblem(details) ?? repeatProblem(details, others);
}

export function checkedDaysOff(id: string, details: DaysOffDetails, others: readonly DaysOff[]): DaysOff {
  refuseAny(daysOffProblem(details, others));
  return { ...details, id, lastDayOnly: null };
}

/** How many of the days have gone by. Excusing them, or taking that back, changes Insights. */
export function pastDaysIn({ firstDay, lastDay }: DayRange, today: Day): number {
  const end = lastDay < today ? shiftDay(lastDay, 1) : today;
  return Math.max(0, differenceInCalendarDays(noonOf(end), noonOf(firstDay)));
}

/** How many days gone by adding these would excuse: none, if they will be refused. */
export function pastDaysToExcuse(details: DaysOffDetails, others: readonly DaysOff[], today: Day): number {
  return daysOffProblem(details, others) ? 0 : pastDaysIn(details, today);
}

/**
 * What "End now" leaves: the days gone by, and those of today's `routines` whose time has passed, by the
 * day off's times or their usual ones. Null if it would leave nothing, or they are not under way.
 */
export function endedNow(daysOff: DaysOff, routines: readonly Routine[], now: Instant): DaysOff | null {
  const today = dayOf(now);
  if (daysOff.lastDayOnly || today < daysOff.firstDay || today > daysOff.lastDay) return null;
  const passed = routines
    .filter((routine) => (daysOff.childId ?? routine.childId) === routine.childId)
    .filter((routine) => !isEmpty(routine) && !routine.schedule.byHand)
    .filter((routine) =>
      [routine, { ...routine, daysOff: routine.daysOff.filter(({ id }) => id !== daysOff.id) }].some(
        (plan) => dueOn(plan, today).window.end <= minuteOfDay(now),
      ),
    )
    .map(({ childId, routineId }) => ({ childId, routineId }));
  if (passed.length > 0) return { ...daysOff, lastDay: today, lastDayOnly: passed };
  return daysOff.firstDay < today ? { ...daysOff, lastDay: shiftDay(today, -1) } : null;
}

export function isOver({ lastDay, lastDayOnly }: DaysOff, today: Day): boolean {
  return lastDay < today || lastDayOnly !== null;
}

/** The ranges that take one tap. A week runs to Sunday. */
export function usualRanges(today: Day): (DayRange & { readonly name: string })[] {
  const sunday = shiftDay(today, 6 - weekdayOf(today));
  const tomorrow = shiftDay(today, 1);
  return [
    { name: t('Today'), firstDay: today, lastDay: today },
    { name: t('Tomorrow'), firstDay: tomorrow, lastDay: tomorrow },
    { name: t('This week'), firstDay: today, lastDay: sunday },
    { name: t('Next week'), firstDay: shiftDay(sunday, 1), lastDay: shiftDay(sunday, 7) },
  ];
}

/** Like "Mon 15 Feb – Fri 19 Feb". Another year than today's is named, since it may be a slip. */
export function describeRange({ firstDay, lastDay }: DayRange, today: Day): string {
  const isThisYear = [firstDay, lastDay].every((day) => isSameYear(noonOf(day), noonOf(today)));
  const options = {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    year: isThisYear ? undefined : 'numeric',
  } as const;
  return [...new Set([firstDay, lastDay])].map((day) => describeDate(day, options)).join(' – ');
}

export function describeKind({ runsLike }: DaysOffDetails): string {
  return runsLike === null ? t('Rest') : t('Holiday, like a {weekday}', { weekday: nameOfWeekday(runsLike) });
}
