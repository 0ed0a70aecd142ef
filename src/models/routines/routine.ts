import { type Instant, minuteOfDay } from '../day';
import type { DaysOff } from '../days-off/days-off';
import type { Look } from '../media/media';
import type { TitleKey } from '../supplied-title';
import type { Schedule } from './schedule';
import type { Task } from './task';

export const MAX_ROUTINES = 12;
export const MAX_TASKS = 50;

/** The colours of child mode. Bedtime's are dim, and its sounds quiet. */
export const TINTS = ['morning', 'afterSchool', 'bedtime'] as const;
export type Tint = (typeof TINTS)[number];

/** An id is unique among one child's routines. */
export interface RoutineKey {
  readonly childId: string;
  readonly routineId: string;
}

/** What sets a routine apart from the child's others. Its id says only whether it is a standard one. */
export interface RoutineDetails extends Look {
  readonly name: string;
  /** Null for a name that a grown-up typed. */
  readonly nameKey: TitleKey | null;
  /** Null for that of the time of day. */
  readonly tint: Tint | null;
  /** Where the windows of standard routines overlap, the lowest leads. */
  readonly position: number;
  /** It follows the night's sleep, so a start in the small hours is its own day's and not the evening before's. */
  readonly startsDay: boolean;
  /** It stays, without tasks, so that history still has its name. */
  readonly deleted: boolean;
}

export interface Routine extends RoutineKey, RoutineDetails {
  readonly schedule: Schedule;
  readonly tasks: readonly Task[];
  /** The child's, which all of their routines follow. */
  readonly daysOff: readonly DaysOff[];
}

export function sameRoutine(a: RoutineKey, b: RoutineKey): boolean {
  return a.childId === b.childId && a.routineId === b.routineId;
}

/** A routine with no tasks is never offered. */
export function isEmpty(routine: Routine): boolean {
  return routine.tasks.length === 0;
}

export function timeOfDay(now: Instant): Tint {
  const hour = minuteOfDay(now) / 60;
  if (hour < 5 || hour >= 19) return 'bedtime';
  return hour < 12 ? 'morning' : 'afterSchool';
}

export function tintOf({ tint }: Routine, now: Instant): Tint {
  return tint ?? timeOfDay(now);
}
