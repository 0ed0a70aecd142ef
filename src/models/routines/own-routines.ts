import { partition } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type { Look } from '../media/media';
import { refuseAny } from '../refusal';
import { savedTitle } from '../saved-title';
import { currentWords } from '../supplied-title';
import { nameTextProblem, sameWords } from '../text';
import { digits, t } from '../words';
import { MAX_ROUTINES, type Routine, type RoutineDetails, type RoutineKey } from './routine';
import { withSchedule } from './routine-edits';
import { type Schedule, SCHOOL_DAYS, windowOf } from './schedule';
import type { TaskDetails } from './task';

// Adding, renaming and deleting a routine beyond the standard three. `routines` are the child's, less deleted ones.

const MAX_ROUTINE_NAME_LENGTH = 30;

export type NameAndLook = Pick<RoutineDetails, 'name' | 'nameKey'> & Look;

export interface NewRoutine extends NameAndLook {
  readonly schedule: Schedule;
  readonly tasks: readonly TaskDetails[];
}

export const BLANK_ROUTINE: NewRoutine = {
  name: '',
  nameKey: null,
  picture: 'star',
  photo: null,
  schedule: {
    enabled: true,
    startTime: '16:30',
    endTime: '17:00',
    weekdays: SCHOOL_DAYS,
    otherTimes: null,
    showTimeLeft: false,
    byHand: false,
    remind: false,
  },
  tasks: [],
};

export function routineNamed(routines: readonly Routine[], name: string): Routine | undefined {
  return routines.find((routine) => sameWords(routine.name, name));
}

export function roomForRoutineProblem(routines: readonly Routine[]): string | null {
  return routines.length < MAX_ROUTINES
    ? null
    : t('A child can have up to {max} routines. Delete one to add another.', { max: MAX_ROUTINES });
}

/** Why there cannot be a routine of this name beside the `others`. */
export function routineNameProblem(typed: string, others: readonly Routine[]): string | null {
  const problem = roomForRoutineProblem(others) ?? nameTextProblem(typed, MAX_ROUTINE_NAME_LENGTH);
  const namesake = problem ? undefined : routineNamed(others, typed);
  return namesake ? t('There is already a routine called “{name}”.', { name: namesake.name }) : problem;
}

/** Those whose names a routine may not take. A change of language can give it a namesake, and it may keep that name. */
export function rivalsOf(routine: Routine, routines: readonly Routine[]): Routine[] {
  return othersThan(routine, routines).filter(({ name }) => !sameWords(name, routine.name));
}

export function othersThan({ routineId }: RoutineKey, routines: readonly Routine[]): Routine[] {
  return routines.filter((routine) => routine.routineId !== routineId);
}

export function withNameAndLook(
  routine: Routine,
  { name, nameKey, picture, photo }: NameAndLook,
  routines: readonly Routine[],
): Routine {
  refuseAny(routineNameProblem(name, rivalsOf(routine, routines)));
  const { title, titleKey } = savedTitle({ title: name, titleKey: nameKey });
  return { ...routine, name: title, nameKey: titleKey, picture, photo };
}

export function addedRoutine(
  key: RoutineKey,
  details: NewRoutine,
  routines: readonly Routine[],
  newId: () => string,
): Routine {
  const routine: Routine = {
    ...details,
    ...key,
    // It has no name to keep yet.
    name: '',
    tint: null,
    position: Math.max(...routines.map(({ position }) => position)) + 1,
    startsDay: false,
    deleted: false,
    tasks: details.tasks.map((task) => ({ ...task, id: newId() })),
    daysOff: [],
  };
  return withSchedule(withNameAndLook(routine, details, routines), details.schedule);
}

/** A copy for the same child, with the first name like "Homework 2" that is free, or none if that is too long. */
export function copyToName(
  { name, picture, photo, schedule, tasks }: NewRoutine,
  routines: readonly Routine[],
): NewRoutine {
  const free = range(2, MAX_ROUTINES + 2)
    .map((number) => `${name} ${digits(number)}`)
    .find((each) => routineNameProblem(each, routines) === null);
  return { name: free ?? '', nameKey: null, picture, photo, schedule: { ...schedule, enabled: true }, tasks };
}

export function describeAdded({ name, schedule }: NewRoutine): string {
  return schedule.byHand
    ? t('{name} was added. Start it from Today.', { name })
    : t('{name} was added.', { name });
}

/** All that history needs of a routine. It is never offered, and holds no file. */
export function asDeleted(routine: Routine): Routine {
  return {
    ...routine,
    deleted: true,
    photo: null,
    tasks: [],
    schedule: { ...routine.schedule, enabled: false },
  };
}

/** By the clock. Those that are started by hand come first in Today, where they are wanted in a hurry, and last elsewhere. */
export function inDayOrder(routines: readonly Routine[], byHand: 'first' | 'last' = 'last'): Routine[] {
  const [untimed, timed] = partition(routines, ({ schedule }) => schedule.byHand);
  timed.sort((a, b) => windowOf(a.schedule, a.startsDay).start - windowOf(b.schedule, b.startsDay).start);
  return byHand === 'first' ? [...untimed, ...timed] : [...timed, ...untimed];
}

/** Like "Kit · Morning", for a page that opened on `routine` and may outlast a change of language. */
export function describeWhose(name: string | undefined, routine: Routine): string {
  return t('{name} · {routine}', { name: name ?? '', routine: currentWords(routine.name, routine.nameKey) });
}
