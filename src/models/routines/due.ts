import { type Day, dayOf, type Instant, minuteOfDay, MINUTES_IN_DAY, shiftDay } from '../day';
import { type DayShape, type DaysOff, shapeOf } from '../days-off/days-off';
import { hasWeekday, NIGHT_END, type Schedule, type TimeWindow, windowOf } from './schedule';
import type { Task } from './task';

/** A routine can be started this many minutes before its window. */
export const EARLY_MINUTES = 60;

/** Format 2 kept no `stars` in a past plan. */
export type PlannedTask = Pick<Task, 'id' | 'title' | 'titleKey' | 'weekdays' | 'withGrownUp'> &
  Partial<Pick<Task, 'stars'>>;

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
  const shape = shapeFor(plan, day);
  const { weekday } = shape;
  const tasks = plan.tasks.filter((task) => isAsked(task, shape));
  const times =
    schedule.otherTimes && hasWeekday(schedule.otherTimes.weekdays, weekday) ? schedule.otherTimes : schedule;
  const expected =
    schedule.enabled && !schedule.byHand && hasWeekday(schedule.weekdays, weekday) && tasks.length > 0;
  return { expected, window: windowOf(times, startsDay), tasks };
}

/** Days off excuse nothing from a routine that is started by hand, since it is asked for on the day itself. */
export function shapeFor({ schedule, daysOff }: Pick<Plan, 'schedule' | 'daysOff'>, day: Day): DayShape {
  return shapeOf(day, schedule.byHand ? [] : daysOff);
}

/** A rest day keeps only the tasks that are done with a grown-up. */
export function isAsked(task: PlannedTask, { weekday, isRest }: DayShape): boolean {
  return hasWeekday(task.weekdays, weekday) && (task.withGrownUp || !isRest);
}

/**
 * The minute at which a routine stops being open: when a later one of the child's `plans` begins, or the day ends.
 * One that lies inside its window is not later.
 */
export function closingMinute(window: TimeWindow, plans: readonly Plan[], day: Day): number {
  const laterStarts = plans
    .map((plan) => dueOn(plan, day))
    .filter((due) => due.expected && due.window.start > window.start && due.window.end >= window.end)
    .map((due) => due.window.start);
  return Math.max(window.end, Math.min(MINUTES_IN_DAY + startOfDay(plans, shiftDay(day, 1)), ...laterStarts));
}

/** The minute after midnight at which a child's day begins: when the night ends, or Morning opens. */
function startOfDay(plans: readonly Plan[], day: Day): number {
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
