import { type Day, dayOf, type Instant, minuteOfDay, minutesInto, shiftDay, weekdayOf } from './day';
import type { RoutineKind } from './routine';
import { hasWeekday, NIGHT_END, type Schedule, type TimeWindow, windowOf } from './schedule';
import type { Task } from './task';

/** A routine can be started this many minutes before its window. */
export const EARLY_MINUTES = 60;

export type PlannedTask = Pick<Task, 'id' | 'title'>;

/** As much of a routine as decides what is due. History keeps one for each stretch of days. */
export interface Plan<T extends PlannedTask = PlannedTask> {
  readonly kind: RoutineKind;
  readonly schedule: Schedule;
  readonly tasks: readonly T[];
}

export interface Due<T extends PlannedTask = PlannedTask> {
  /** False if the day does without the routine. A grown-up can start it all the same. */
  readonly expected: boolean;
  readonly window: TimeWindow;
  readonly tasks: readonly T[];
}

/** What a routine asks of its child on a day, and when. Everything that needs to know asks here. */
export function dueOn<T extends PlannedTask>({ kind, schedule, tasks }: Plan<T>, day: Day): Due<T> {
  const expected = schedule.enabled && hasWeekday(schedule.weekdays, weekdayOf(day)) && tasks.length > 0;
  return { expected, window: windowOf(schedule, kind), tasks };
}

/** The minute after midnight at which a child's day begins: when the night ends, or Morning opens. */
export function startOfDay(plans: readonly Plan[], day: Day): number {
  const morning = plans.find(({ kind }) => kind === 'morning');
  const due = morning && dueOn(morning, day);
  return due?.expected ? Math.min(NIGHT_END, Math.max(0, due.window.start - EARLY_MINUTES)) : NIGHT_END;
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
