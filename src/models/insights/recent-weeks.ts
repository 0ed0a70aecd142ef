import { maxBy } from 'es-toolkit/array';
import type { Agenda } from '../agenda/agenda';
import { type Day, describeDate, MINUTE, shiftDay } from '../day';
import { type Routine, sameRoutine } from '../routines/routine';
import { listOf, t } from '../words';
import { describeDuration, describeTaskTally, percentOf } from './insight-words';
import { allFinished, type Insights, insightsOf } from './insights';
import type { Stretch } from './stretch';

// One child's last weeks, side by side.

export const RECENT_WEEKS = 8;
/** A usual time from fewer runs than this is too much a matter of luck to compare. */
const FEWEST_RUNS = 3;
/** How much of its earlier time a routine may still take, to be called quicker. */
const QUICKER = 0.9;

export interface WeekFigures extends Insights {
  readonly monday: Day;
  readonly isOver: boolean;
}

/** Oldest first, as `weeks` are. Empty until two weeks are over in which something was finished. */
export function comparedWeeks(
  weeks: readonly (Stretch & { readonly monday: Day })[],
  routines: readonly Routine[],
  agenda: Agenda,
): WeekFigures[] {
  const all = weeks.map((week) => ({
    ...insightsOf(week.monday, routines, week, agenda),
    monday: week.monday,
    isOver: shiftDay(week.monday, 6) < agenda.today,
  }));
  return all.filter(({ isOver, tasks }) => isOver && allFinished(tasks) > 0).length < 2 ? [] : all;
}

/** The parts of a week's bar, from 0 to 1. */
export function sharesOf({ tasks, firstGo }: Insights): { finished: number; firstGo: number } {
  return { finished: tasks.finished / (tasks.due || 1), firstGo: firstGo / (tasks.due || 1) };
}

/** Whether tasks were finished with no plan to count them against: on days off, say, or in a week from 0.1. */
export function isUnplanned({ tasks }: Insights): boolean {
  return tasks.finished === 0 && tasks.besides > 0;
}

/** What stands over a week's bar, or in its place. */
export function captionOf(week: Insights): string {
  const { tasks, days } = week;
  const percent = percentOf(tasks);
  if (percent) return t('{percent}%', { percent });
  if (isUnplanned(week)) return t('{count} done', { count: tasks.besides });
  return tasks.due === 0 && days.some(({ off }) => off) ? t('off') : '–';
}

/** A week's bar, in words. */
export function describeWeek({ monday, isOver, tasks, firstGo, days }: WeekFigures): string {
  const percent = percentOf(tasks);
  const daysOff = days.filter(({ off }) => off).length;
  const facts = [
    ...(percent ? [t('{percent}%', { percent })] : []),
    ...(allFinished(tasks) > 0 ? [describeTaskTally(tasks)] : []),
    ...(firstGo > 0 ? [t('{count} at the first go', { count: firstGo })] : []),
    ...(daysOff > 0 ? [t('{count, plural, one {# day off} other {# days off}}', { count: daysOff })] : []),
  ];
  return t('{name}: {facts}', {
    name: isOver ? t('Week of {date}', { date: shortDateOf(monday) }) : t('This week so far'),
    facts: listOf(facts, t(';|between the parts of a longer list')) || t('a quiet week'),
  });
}

/** The routine whose usual time has come down the most, from the first week that has one to one of the last two. */
export function describeQuicker(weeks: readonly WeekFigures[]): string | null {
  const times = weeks.flatMap(({ monday, routines }) =>
    routines.flatMap(({ routine, usualTime: time, timedRuns }) =>
      time !== null && timedRuns >= FEWEST_RUNS && !routine.deleted ? { routine, monday, time } : [],
    ),
  );
  const changes = times.flatMap((before) => {
    const own = times.filter(({ routine }) => sameRoutine(routine, before.routine));
    const after = own.at(-1) ?? before;
    const isQuicker = after.time <= Math.min(before.time * QUICKER, before.time - MINUTE);
    const isRecent = weeks.slice(-2).some(({ monday }) => monday === after.monday);
    return before === own[0] && isQuicker && isRecent ? { before, after } : [];
  });
  const best = maxBy(changes, ({ before, after }) => before.time - after.time);
  if (!best) return null;
  return t('{routine} now takes about {time}, down from {earlier} in the week of {date}.', {
    routine: best.after.routine.name,
    time: describeDuration(best.after.time),
    earlier: describeDuration(best.before.time),
    date: shortDateOf(best.before.monday),
  });
}

export function describeKnown(name: string, routines: readonly Routine[]): string | null {
  const count = routines.flatMap(({ tasks }) => tasks).filter(({ known }) => known).length;
  return count > 0
    ? t('{name} knows {count, plural, one {# task} other {# tasks}} by heart.', { name, count })
    : null;
}

/** Like "16 Nov". */
export function shortDateOf(day: Day): string {
  return describeDate(day, { day: 'numeric', month: 'short' });
}
