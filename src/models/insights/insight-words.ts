import { differenceInCalendarISOWeeks } from 'date-fns';
import { type Day, HOUR, MINUTE, nameOfWeekday, noonOf, SECOND, shiftDay, weekdayOf } from '../day';
import { describeWallClock } from '../region';
import type { Routine } from '../routines/routine';
import type { Task } from '../routines/task';
import type { TitleKey } from '../supplied-title';
import { isolated, listOf, t } from '../words';
import type { DayFigures, RoutineFigures, Tally } from './insights';

// Insights say what was done, and never what was missed.

/** The ways to say how many of one thing were finished. */
interface Wording {
  finishedOf(finished: number, due: number): string;
  finished(count: number): string;
  planned(count: number): string;
}

const ROUTINES: Wording = {
  finishedOf: (finished, due) =>
    t('{finished} of {due, plural, one {# routine} other {# routines}} finished', { finished, due }),
  finished: (count) => t('{count, plural, one {# routine} other {# routines}} finished', { count }),
  planned: (count) => t('{count, plural, one {# routine} other {# routines}} planned', { count }),
};

const TASKS: Wording = {
  finishedOf: (finished, due) =>
    t('{finished} of {due, plural, one {# task} other {# tasks}} finished', { finished, due }),
  finished: (count) => t('{count, plural, one {# task} other {# tasks}} finished', { count }),
  planned: (count) => t('{count, plural, one {# task} other {# tasks}} planned', { count }),
};

/** For under a routine's name. It counts once a day, however often it is run. */
const DAYS: Wording = {
  finishedOf: (finished, due) =>
    t('Finished on {finished} of {due, plural, one {# day} other {# days}}', { finished, due }),
  finished: (count) => t('Finished on {count, plural, one {# day} other {# days}}', { count }),
  planned: (count) => t('Planned for {count, plural, one {# day} other {# days}}', { count }),
};

const BY_SUPPLIED_NAME: Partial<Record<TitleKey, Wording>> = {
  'routine-morning': {
    finishedOf: (finished, due) =>
      t('{finished} of {due, plural, one {# morning} other {# mornings}} finished', { finished, due }),
    finished: (count) => t('{count, plural, one {# morning} other {# mornings}} finished', { count }),
    planned: (count) => t('{count, plural, one {# morning} other {# mornings}} planned', { count }),
  },
  'routine-after-school': {
    finishedOf: (finished, due) =>
      t(
        '{finished} of {due, plural, one {# after-school routine} other {# after-school routines}} finished',
        { finished, due },
      ),
    finished: (count) =>
      t('{count, plural, one {# after-school routine} other {# after-school routines}} finished', { count }),
    planned: (count) =>
      t('{count, plural, one {# after-school routine} other {# after-school routines}} planned', { count }),
  },
  'routine-bedtime': {
    finishedOf: (finished, due) =>
      t('{finished} of {due, plural, one {# bedtime} other {# bedtimes}} finished', { finished, due }),
    finished: (count) => t('{count, plural, one {# bedtime} other {# bedtimes}} finished', { count }),
    planned: (count) => t('{count, plural, one {# bedtime} other {# bedtimes}} planned', { count }),
  },
};

/** Like "3 of 3 mornings finished". There is no "of" where nothing is known to have been due. */
function describeTally({ finished, due, besides }: Tally, wording: Wording): string {
  if (finished === 0) return besides > 0 ? wording.finished(besides) : wording.planned(due);
  const tally = wording.finishedOf(finished, due);
  return besides > 0 ? t('{tally}, and {besides} more besides', { tally, besides }) : tally;
}

export function describeTaskTally(tally: Tally): string {
  return describeTally(tally, TASKS);
}

function wordingOf({ nameKey }: Routine): Wording | undefined {
  return nameKey ? BY_SUPPLIED_NAME[nameKey] : undefined;
}

export function describeRoutineFigures(figures: RoutineFigures): string {
  return describeTally(figures, wordingOf(figures.routine) ?? DAYS);
}

/** The line above a routine's figures. Null where they name it themselves, as "3 of 3 mornings finished" does. */
export function headingOf(routine: Routine): string | null {
  return wordingOf(routine) ? null : nameInHistory(routine);
}

/** A later routine may have been given the name of one that was deleted. */
export function nameInHistory({ name, deleted }: Routine): string {
  return deleted ? t('{name} (deleted)', { name }) : name;
}

/** A bar of the chart, in words. */
export function describeDay(figures: DayFigures, today: Day): string {
  const { day, off, due, besides } = figures;
  const facts = [
    ...(off ? [t('day off')] : []),
    ...(due + besides > 0 ? [describeTally(figures, ROUTINES)] : []),
  ];
  return t('{name}: {facts}', {
    name: nameOfWeekday(weekdayOf(day)),
    facts: listOf(facts) || (day >= today ? t('still to come') : t('a quiet day')),
  });
}

/** Null where there is no share to speak of. It reads 100 only when every task was finished. */
export function percentOf({ finished, due }: Tally): number | null {
  if (finished === 0) return null;
  return finished === due ? 100 : Math.min(99, Math.max(1, Math.round((100 * finished) / due)));
}

export function nameOfWeek(monday: Day, today: Day): string {
  const weeksAgo = differenceInCalendarISOWeeks(noonOf(today), noonOf(monday));
  return t('{weeksAgo, plural, =0 {This week} =1 {Last week} other {# weeks ago}}', { weeksAgo });
}

export function datesOfWeek(monday: Day): string {
  return isolated(
    describeWallClock({ dateStyle: 'medium' }, Date.parse(monday), Date.parse(shiftDay(monday, 6))),
  );
}

/** Something to try that the task does not have yet. */
export function suggestionFor(
  { steps, timerSeconds, photo, voice, known }: Task,
  why: 'skipped' | 'slow',
): string {
  if (why === 'slow' && timerSeconds > 0) return t('It has a timer, so this may be just the time it needs.');
  if (known && why === 'skipped') return t('It may go more easily with “Knows this” off for a while.');
  if (steps.length === 0 && !known) return t('Adding a few small steps can make it easier to get going.');
  if (why === 'slow') return t('A gentle timer can show how long it lasts.');
  return photo && voice
    ? t('It may go more easily at another point in the routine.')
    : t('Your own photo or voice can make it more inviting.');
}

/** Like "40 seconds", "12 minutes" or "1 hour 5 minutes". */
export function describeDuration(duration: number): string {
  const seconds = Math.max(1, Math.round(duration / SECOND));
  if (seconds < MINUTE / SECOND) return t('{seconds, plural, one {# second} other {# seconds}}', { seconds });
  const rounded = Math.round(duration / MINUTE) * MINUTE;
  const hours = Math.floor(rounded / HOUR);
  const minutes = (rounded % HOUR) / MINUTE;
  if (hours === 0) return t('{minutes, plural, one {# minute} other {# minutes}}', { minutes });
  if (minutes === 0) return t('{hours, plural, one {# hour} other {# hours}}', { hours });
  return t(
    '{hours, plural, one {# hour} other {# hours}} {minutes, plural, one {# minute} other {# minutes}}',
    { hours, minutes },
  );
}
