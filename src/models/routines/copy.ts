import { compact } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { refuseAny } from '../refusal';
import { sameWords } from '../text';
import { listOf, t } from '../words';
import { routineNamed } from './own-routines';
import { isEmpty, MAX_TASKS, type Routine } from './routine';
import { withTask } from './routine-edits';
import type { Schedule, Times } from './schedule';
import { isOwn } from './standard-routines';
import type { Step, Task } from './task';

// Copying to a sibling, or from a file. Copies share media files, which never change. A copy that takes the place of a
// task or step with the same words keeps its id, and with it the sibling's place and history.

export type CopyMode = 'add' | 'replace';

/** A routine without a copy, and with it. One that the copy brings into being is empty `before`. */
export interface Copy {
  readonly before: Routine;
  readonly after: Routine;
}

/** The sibling's routine that a copy goes into. One of the family's own is known by its name, and may not be there yet. */
export function counterpartIn(
  routines: readonly Routine[],
  source: Pick<Routine, 'routineId' | 'name'>,
): Routine | undefined {
  return isOwn(source)
    ? routineNamed(routines.filter(isOwn), source.name)
    : routines.find(({ routineId }) => routineId === source.routineId);
}

/** The task that a copy with this title would replace. */
export function namesakeIn(tasks: readonly Task[], title: string): Task | undefined {
  return tasks.find((task) => sameWords(task.title, title));
}

/** `target` with a copy of one task, in place of the task with the same title or else at the end. */
export function withTaskCopy(target: Routine, task: Task, newId: () => string): Routine {
  const replaced = namesakeIn(target.tasks, task.title);
  refuseAny(roomForCopiesProblem(target.tasks.length, replaced ? 0 : 1));
  return withTask(target, copyOf(task, replaced, newId));
}

/** `target` with all of `source`'s tasks. They bring their days and times, unless they join other tasks. */
export function withRoutineCopy(
  target: Routine,
  source: Pick<Routine, 'schedule' | 'tasks'>,
  mode: CopyMode,
  newId: () => string,
): Routine {
  const kept = mode === 'add' ? target.tasks : [];
  refuseAny(
    source.tasks.length === 0 ? t('There is nothing to copy.') : null,
    roomForCopiesProblem(kept.length, source.tasks.length),
  );
  const unclaimed = mode === 'replace' ? [...target.tasks] : [];
  const copies = source.tasks.map((task) =>
    copyOf(
      task,
      claim(unclaimed, ({ title }) => sameWords(title, task.title)),
      newId,
    ),
  );
  const either = (name: 'enabled' | 'remind' | 'showTimeLeft'): boolean =>
    target.schedule[name] || source.schedule[name];
  const switches = {
    // A routine that a family has switched off stays so.
    enabled: isEmpty(target) ? either('enabled') : target.schedule.enabled,
    remind: either('remind'),
    showTimeLeft: either('showTimeLeft'),
  };
  const schedule = kept.length === 0 ? { ...source.schedule, ...switches } : target.schedule;
  return { ...target, schedule, tasks: [...kept, ...copies] };
}

/** `current` without the copy that made `after` of `before`. What has been edited since stays. */
export function withoutCopy(current: Routine, before: Routine, after: Routine): Routine {
  const stillThere = current.tasks.flatMap((task) => {
    const original = taskWithId(before, task.id);
    const copy = taskWithId(after, task.id);
    return copy && !original ? [] : reverted(task, original ?? task, copy);
  });
  const keptOrder = before.tasks.every(({ id }, index) => after.tasks[index]?.id === id);
  const tasks = keptOrder
    ? stillThere
    : [
        ...before.tasks.flatMap((task) =>
          taskWithId(after, task.id) ? stillThere.filter(({ id }) => id === task.id) : task,
        ),
        ...stillThere.filter(({ id }) => !taskWithId(before, id)),
      ];
  refuseAny(
    tasks.length <= MAX_TASKS
      ? null
      : t('Not undone: a routine holds up to {max} tasks.', { max: MAX_TASKS }),
  );
  return {
    ...current,
    tasks,
    photo: reverted(current.photo, before.photo, after.photo),
    schedule: revertedSchedule(current.schedule, before.schedule, after.schedule),
  };
}

/** What a routine holds before a copy. */
export function describeTarget(routine: string, count: number, canReplace: boolean): string {
  return canReplace
    ? t(
        '{routine} has {count, plural, one {# task, which Replace removes} other {# tasks, which Replace removes}}.',
        { routine, count },
      )
    : t('{routine} has {count, plural, =0 {no tasks yet} one {# task} other {# tasks}}.', { routine, count });
}

/** What a grown-up should know before tasks with these titles go into a routine that is there already. */
export function warningsOnCopy(target: Routine, titles: readonly string[], hasBegun: boolean): string[] {
  const twice = titles.filter((title) => namesakeIn(target.tasks, title));
  return compact([
    twice.length > 0 && t('With Add, these would come twice: {titles}', { titles: listOf(twice) }),
    !target.schedule.enabled && !isEmpty(target) && t('It is switched off, and stays so.'),
    hasBegun &&
      t('It has begun today, so the change applies from next time. Its editor offers “Use changes today”.'),
  ]);
}

/** `going` is how many of the child's tasks made way. */
export function describeCopy(name: string, routine: string, going: number): string {
  return going === 0
    ? t('Copied to {name}’s {routine}.', { name, routine })
    : t('Copied to {name}’s {routine}. {going, plural, one {# task was} other {# tasks were}} replaced.', {
        name,
        routine,
        going,
      });
}

/** What one child knows says nothing of another. */
function copyOf(source: Task, replaced: Task | undefined, newId: () => string): Task {
  const task = { ...source, known: replaced?.known ?? false };
  if (!replaced) return { ...task, id: newId() };
  const unclaimed = [...replaced.steps];
  const idFor = (step: Step): string =>
    claim(unclaimed, ({ text }) => sameWords(text, step.text))?.id ?? newId();
  return { ...task, id: replaced.id, steps: task.steps.map((step) => ({ ...step, id: idFor(step) })) };
}

/** Takes the first match out of the list, so that no id is handed on twice. */
function claim<T>(unclaimed: T[], matches: (each: T) => boolean): T | undefined {
  const index = unclaimed.findIndex(matches);
  return index < 0 ? undefined : unclaimed.splice(index, 1)[0];
}

function roomForCopiesProblem(kept: number, count: number): string | null {
  return kept + count <= MAX_TASKS
    ? null
    : t(
        'Nothing was copied. A routine holds up to {max} tasks, and adding {count, plural, one {# task} other {# tasks}} would make {total}.',
        { max: MAX_TASKS, count, total: kept + count },
      );
}

function taskWithId({ tasks }: Routine, taskId: string): Task | undefined {
  return tasks.find(({ id }) => id === taskId);
}

/** The value from before the copy, unless it has been edited since. */
function reverted<T>(current: T, before: T, after: T | undefined): T {
  return isEqual(current, after) ? before : current;
}

function revertedSchedule(current: Schedule, before: Schedule, after: Schedule): Schedule {
  // The two times go together, or they could end up equal.
  const timesOf = ({ startTime, endTime }: Times): Times => ({ startTime, endTime });
  const names = Object.keys(current) as (keyof Schedule)[];
  return {
    ...current,
    ...Object.fromEntries(names.map((name) => [name, reverted(current[name], before[name], after[name])])),
    ...reverted(timesOf(current), timesOf(before), timesOf(after)),
  };
}
