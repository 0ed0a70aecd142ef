import { type DaysOff, daysOffOf } from '../days-off/days-off';
import { suppliedTitle } from '../supplied-title';
import type { Routine, RoutineDetails, RoutineKey } from './routine';
import { EVERY_DAY, SCHOOL_DAYS, type Times } from './schedule';

/** The three routines that every child has, saved or not. */
export const STANDARD_IDS = ['morning', 'afterSchool', 'bedtime'] as const;
export type StandardId = (typeof STANDARD_IDS)[number];

export type TimesByRoutine = Readonly<Record<StandardId, Times>>;

/** What a new routine's window is, until a grown-up changes that in Settings. */
export const STARTER_TIMES: TimesByRoutine = {
  morning: { startTime: '06:00', endTime: '09:00' },
  afterSchool: { startTime: '15:00', endTime: '18:00' },
  bedtime: { startTime: '19:00', endTime: '21:00' },
};

const STARTER_WEEKDAYS = { morning: EVERY_DAY, afterSchool: SCHOOL_DAYS, bedtime: EVERY_DAY };

export const STANDARD_DETAILS = {
  morning: { nameKey: 'routine-morning', picture: 'wake-up', tint: 'morning', position: 0, startsDay: true },
  afterSchool: {
    nameKey: 'routine-after-school',
    picture: 'home',
    tint: 'afterSchool',
    position: 1,
    startsDay: false,
  },
  bedtime: { nameKey: 'routine-bedtime', picture: 'moon', tint: 'bedtime', position: 2, startsDay: false },
} as const satisfies Record<StandardId, Omit<RoutineDetails, 'name' | 'photo' | 'deleted'>>;

export function isStandardId(routineId: unknown): routineId is StandardId {
  return STANDARD_IDS.some((id) => id === routineId);
}

/** One that the family added. */
export function isOwn({ routineId }: Pick<RoutineKey, 'routineId'>): boolean {
  return !isStandardId(routineId);
}

export function standardDetails(routineId: StandardId): RoutineDetails {
  const details = STANDARD_DETAILS[routineId];
  return { ...details, name: suppliedTitle(details.nameKey).title, photo: null, deleted: false };
}

/** A standard routine that has never been saved. */
export function emptyRoutine(
  childId: string,
  routineId: StandardId,
  defaultTimes: TimesByRoutine = STARTER_TIMES,
): Routine {
  const schedule = {
    ...defaultTimes[routineId],
    enabled: true,
    weekdays: STARTER_WEEKDAYS[routineId],
    otherTimes: null,
    showTimeLeft: false,
    byHand: false,
    remind: false,
  };
  return { childId, routineId, ...standardDetails(routineId), schedule, tasks: [], daysOff: [] };
}

/** All of a child's routines in order, with the days off that they follow. */
export function routinesOf(
  childId: string,
  saved: readonly Routine[],
  allDaysOff: readonly DaysOff[],
  defaultTimes: TimesByRoutine,
): Routine[] {
  const own = saved.filter((routine) => routine.childId === childId);
  const unsaved = STANDARD_IDS.filter((id) => !own.some(({ routineId }) => routineId === id));

  return [...own, ...unsaved.map((id) => emptyRoutine(childId, id, defaultTimes))]
    .map((routine) => ({ ...routine, daysOff: daysOffOf(routine, allDaysOff) }))
    .sort((a, b) => a.position - b.position);
}
