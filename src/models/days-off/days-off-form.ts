import { type Day, isDay, nameOfWeekday, noonOf, shiftDay, weekdayOf } from '../day';
import { refuseAny } from '../refusal';
import { t } from '../words';
import type { DaysOff } from './days-off';

/** Long enough for any holiday, and short enough to catch a mistyped year. */
const MAX_DAYS = 366;

export type DaysOffDetails = Omit<DaysOff, 'id'>;
export type DayRange = Pick<DaysOff, 'firstDay' | 'lastDay'>;

export function firstDayProblem({ firstDay }: DayRange): string | null {
  return isDay(firstDay) ? null : t('Choose the first day.');
}

export function lastDayProblem({ firstDay, lastDay }: DayRange, today: Day): string | null {
  if (!isDay(lastDay)) return t('Choose the last day.');
  if (!isDay(firstDay)) return null;
  if (lastDay < firstDay) return t('The last day is before the first day.');
  if (lastDay < today) return t('These days are already over.');
  return lastDay < shiftDay(firstDay, MAX_DAYS) ? null : t('Days off can last up to a year.');
}

export function checkedDaysOff(id: string, details: DaysOffDetails, today: Day): DaysOff {
  refuseAny(firstDayProblem(details), lastDayProblem(details, today));
  return { ...details, id };
}

/** What is left once they are called off: the days that have gone by stay as history. */
export function endedEarly(daysOff: DaysOff, today: Day): DaysOff | null {
  return daysOff.firstDay < today ? { ...daysOff, lastDay: shiftDay(today, -1) } : null;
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

/** Like "Mon 15 Feb – Fri 19 Feb". */
export function describeRange({ firstDay, lastDay }: DayRange): string {
  const format = new Intl.DateTimeFormat(undefined, { weekday: 'short', day: 'numeric', month: 'short' });
  return [...new Set([firstDay, lastDay])].map((day) => format.format(noonOf(day))).join(' – ');
}

export function describeKind({ runsLike }: DaysOffDetails): string {
  return runsLike === null ? t('Rest') : t('Holiday, like a {weekday}', { weekday: nameOfWeekday(runsLike) });
}
