import { refuseAny } from '../refusal';
import { t } from '../words';
import { MAX_TASKS, type Routine } from './routine';
import type { Schedule } from './schedule';
import { describeSchedule, scheduleProblem } from './schedule-form';
import type { Task, TaskDetails } from './task';

// What a grown-up does to a routine.

export function withSchedule(routine: Routine, schedule: Schedule): Routine {
  refuseAny(scheduleProblem(schedule));
  return { ...routine, schedule };
}

export function roomForTaskProblem(routine: Routine): string | null {
  return routine.tasks.length < MAX_TASKS
    ? null
    : t('A routine holds up to {max} tasks. Delete one to add another.', { max: MAX_TASKS });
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
export function describeRoutine(
  routine: Pick<Routine, 'schedule'> & { readonly tasks: readonly TaskDetails[] },
): string[] {
  if (routine.tasks.length === 0) return [t('No tasks yet')];
  return [
    t('{count, plural, one {# task} other {# tasks}}', { count: routine.tasks.length }),
    ...describeSchedule(routine.schedule),
  ];
}
