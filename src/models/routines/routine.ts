import type { DaysOff } from '../days-off/days-off';
import { refuseAny } from '../refusal';
import { countOf } from '../text';
import {
  describeSchedule,
  EVERY_DAY,
  type Schedule,
  scheduleProblem,
  SCHOOL_DAYS,
  type Times,
} from './schedule';
import type { Task } from './task';

export const MAX_TASKS = 50;

/** In order of precedence where windows overlap. */
export const STANDARD_IDS = ['morning', 'afterSchool', 'bedtime'] as const;
export type Tint = (typeof STANDARD_IDS)[number];

export const ROUTINE_NAMES: Readonly<Record<Tint, string>> = {
  morning: 'Morning',
  afterSchool: 'After school',
  bedtime: 'Bedtime',
};

/** One of a child's three slots. */
export interface RoutineKey {
  readonly childId: string;
  readonly kind: Tint;
}

export interface Routine extends RoutineKey {
  readonly schedule: Schedule;
  readonly tasks: readonly Task[];
  /** The child's, which all three routines follow. */
  readonly daysOff: readonly DaysOff[];
}

export type TimesByRoutine = Readonly<Record<Tint, Times>>;

/** What a new routine's window is, until a grown-up changes that in Settings. */
export const STARTER_TIMES: TimesByRoutine = {
  morning: { startTime: '06:00', endTime: '09:00' },
  afterSchool: { startTime: '15:00', endTime: '18:00' },
  bedtime: { startTime: '19:00', endTime: '21:00' },
};

export function isRoutineKind(text: string | null): text is Tint {
  return STANDARD_IDS.some((kind) => kind === text);
}

export function sameRoutine(a: RoutineKey, b: RoutineKey): boolean {
  return a.childId === b.childId && a.kind === b.kind;
}

export function emptyRoutine(
  { childId, kind }: RoutineKey,
  usualTimes: TimesByRoutine = STARTER_TIMES,
): Routine {
  const weekdays = kind === 'afterSchool' ? SCHOOL_DAYS : EVERY_DAY;
  const schedule = { ...usualTimes[kind], enabled: true, weekdays, otherTimes: null, showTimeLeft: false };
  return { childId, kind, schedule, tasks: [], daysOff: [] };
}

/** A routine with no tasks is never offered. */
export function isEmpty(routine: Routine): boolean {
  return routine.tasks.length === 0;
}

/** The routine as "Try it" plays it: with every task, on any day, switched on or not. */
export function forTrial(routine: Routine): Routine {
  const tasks = routine.tasks.map((task) => ({ ...task, weekdays: EVERY_DAY }));
  return {
    ...routine,
    schedule: { ...routine.schedule, enabled: true, weekdays: EVERY_DAY },
    tasks,
    daysOff: [],
  };
}

export function withSchedule(routine: Routine, schedule: Schedule): Routine {
  refuseAny(scheduleProblem(schedule));
  return { ...routine, schedule };
}

export function roomForTaskProblem(routine: Routine): string | null {
  return routine.tasks.length < MAX_TASKS
    ? null
    : `A routine holds up to ${MAX_TASKS} tasks. Delete one to add another.`;
}

/** Replaces the task with the same id, or else adds it at the end. */
export function withTask(routine: Routine, task: Task): Routine {
  const index = routine.tasks.findIndex(({ id }) => id === task.id);
  if (index >= 0) return { ...routine, tasks: routine.tasks.with(index, task) };
  refuseAny(roomForTaskProblem(routine));
  return { ...routine, tasks: [...routine.tasks, task] };
}

/** Puts a deleted task back where it was. */
export function withTaskAt(routine: Routine, task: Task, position: number): Routine {
  return withTaskMoved(withTask(routine, task), task.id, position);
}

export function withoutTask(routine: Routine, taskId: string): Routine {
  return { ...routine, tasks: routine.tasks.filter(({ id }) => id !== taskId) };
}

export function withTaskMoved(routine: Routine, taskId: string, position: number): Routine {
  const task = routine.tasks.find(({ id }) => id === taskId);
  if (!task) return routine;
  return { ...routine, tasks: withoutTask(routine, taskId).tasks.toSpliced(Math.max(0, position), 0, task) };
}

/** Short facts, such as "5 tasks" and "Every day". */
export function describeRoutine(routine: Routine): string[] {
  if (isEmpty(routine)) return ['No tasks yet'];
  return [countOf(routine.tasks.length, 'task'), ...describeSchedule(routine.schedule)];
}
