import { type Day, dayOf, type Instant, minuteOfDay, minutesInto, shiftDay, weekdayOf } from '../day';
import { dayOffOn, type DaysOff } from '../days-off/days-off';
import { hasWeekday, NIGHT_END, type Schedule, type TimeWindow, windowOf } from './schedule';
import type { Task } from './task';

/** A routine can be started this many minutes before its window. */
export const EARLY_MINUTES = 60;

export type PlannedTask = Pick<Task, 'id' | 'title' | 'weekdays' | 'withGrownUp'>;

/** As much of a routine as decides what is due. */
export interface Plan<T extends PlannedTask = PlannedTask> {
  readonly startsDay: boolean;
  readonly schedule: Schedule;
  readonly tasks: readonly T[];
  readonly daysOff: readonly DaysOff[];
}

export interface Due<T extends PlannedTask = PlannedTask> {
  /** False if the day does without the routine. A grown-up can start it all the same. */
  readonly expected: boolean;
  readonly window: TimeWindow;
  readonly tasks: readonly T[];
}

/** What a routine asks of its child on a day, and when. Everything that needs to know asks here. */
export function dueOn<T extends PlannedTask>(plan: Plan<T>, day: Day): Due<T> {
  const { startsDay, schedule } = plan;
  const dayOff = dayOffOn(plan.daysOff, day);
  const weekday = dayOff?.runsLike ?? weekdayOf(day);
  const isRestDay = dayOff?.runsLike === null;
  const tasks = plan.tasks.filter(
    (task) => hasWeekday(task.weekdays, weekday) && (task.withGrownUp || !isRestDay),
  );
  const times =
    schedule.otherTimes && hasWeekday(schedule.otherTimes.weekdays, weekday) ? schedule.otherTimes : schedule;
  const expected = schedule.enabled && hasWeekday(schedule.weekdays, weekday) && tasks.length > 0;
  return { expected, window: windowOf(times, startsDay), tasks };
}

/** The minute after midnight at which a child's day begins: when the night ends, or Morning opens. */
export function startOfDay(plans: readonly Plan[], day: Day): number {
  const opens = plans
    .filter(({ startsDay }) => startsDay)
    .map((plan) => dueOn(plan, day))
    .filter(({ expected }) => expected)
    .map(({ window }) => Math.max(0, window.start - EARLY_MINUTES));
  return Math.min(NIGHT_END, ...opens);
}

/** The day that a child is in. `plans` are that child's. */
export function todayOf(plans: readonly Plan[], now: Instant): Day {
  const date = dayOf(now);
  return minuteOfDay(now) < startOfDay(plans, date) ? shiftDay(date, -1) : date;
}

/**
 * The first day that an edit counts for in history. Once today's window is over, what was due today
 * stands: a routine set up in the evening was not missed that morning.
 */
export function firstDayOfEdit(before: Plan, after: Plan, today: Day, now: Instant): Day {
  const end = Math.max(...[before, after].map((plan) => dueOn(plan, today).window.end));
  return minutesInto(today, now) < end ? today : shiftDay(today, 1);
}
