import type { Day } from '../day';

export const SATURDAY = 5;

/** A holiday or some rest days. It ends by itself, and stays as history. */
export interface DaysOff {
  readonly id: string;
  /** Null for every child. */
  readonly childId: string | null;
  readonly firstDay: Day;
  readonly lastDay: Day;
  /** The weekday that a holiday runs like, 0 for Monday. Null for rest days. */
  readonly runsLike: number | null;
}

/** Rest wins over a holiday, since a child can fall ill on one. Otherwise the last added does. */
export function dayOffOn(daysOff: readonly DaysOff[], day: Day): DaysOff | undefined {
  const covering = daysOff.filter(({ firstDay, lastDay }) => day >= firstDay && day <= lastDay);
  return covering.find(({ runsLike }) => runsLike === null) ?? covering.at(-1);
}
