import { type Day, shiftDay, weekdayOf } from '../day';

export const SATURDAY = 5;

/** Spelled out, since routines import this file. */
interface RoutineKey {
  readonly childId: string;
  readonly routineId: string;
}

/** A holiday or some rest days. It ends by itself, and stays as history. */
export interface DaysOff {
  readonly id: string;
  /** Null for every child. */
  readonly childId: string | null;
  readonly firstDay: Day;
  readonly lastDay: Day;
  /** The weekday that a holiday runs like, 0 for Monday. Null for rest days. */
  readonly runsLike: number | null;
  /** After "End now", the routines that the last day still excuses. Null for all of them. */
  readonly lastDayOnly: readonly RoutineKey[] | null;
}

/** How a day runs, once its days off are taken into account. */
export interface DayShape {
  readonly isOff: boolean;
  /** Its own, or the one that a holiday runs like. */
  readonly weekday: number;
  readonly isRest: boolean;
}

/** Of two holidays the last added wins. A child can fall ill on one, and then rests at its times. */
export function shapeOf(day: Day, daysOff: readonly DaysOff[]): DayShape {
  const covering = daysOff.filter(({ firstDay, lastDay }) => day >= firstDay && day <= lastDay);
  return {
    isOff: covering.length > 0,
    weekday: covering.findLast(({ runsLike }) => runsLike !== null)?.runsLike ?? weekdayOf(day),
    isRest: covering.some(({ runsLike }) => runsLike === null),
  };
}

/** The family's days off, as one routine follows them. */
export function daysOffOf({ childId, routineId }: RoutineKey, all: readonly DaysOff[]): DaysOff[] {
  return all
    .filter((each) => (each.childId ?? childId) === childId)
    .map((each) =>
      each.lastDayOnly?.some((key) => key.childId === childId && key.routineId === routineId) === false
        ? { ...each, lastDay: shiftDay(each.lastDay, -1) }
        : each,
    );
}
