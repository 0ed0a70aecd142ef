import type { Picture } from '../pictures/picture';
import { PICTURE_TITLES } from '../pictures/picture-catalogue';
import { isEmpty, type Routine, type Tint } from './routine';
import { STARTER_STEPS } from './starter-steps';
import { type PartialTask, type TaskDetails, wholeTask } from './task';

function pictured(picture: Picture, details: PartialTask = {}): TaskDetails {
  return wholeTask({ picture, title: PICTURE_TITLES[picture], ...details });
}

const BRUSH_TEETH = pictured('toothbrush', { timerSeconds: 120 });

const STARTER_TASKS: Readonly<Record<Tint, readonly TaskDetails[]>> = {
  morning: [
    pictured('toilet'),
    pictured('shirt', { stars: 2, steps: [...STARTER_STEPS.keys()] }),
    pictured('breakfast'),
    BRUSH_TEETH,
    pictured('shoes'),
  ],
  afterSchool: [
    pictured('unpack-bag'),
    pictured('wash-hands'),
    pictured('snack'),
    pictured('books', { stars: 2, timerSeconds: 600 }),
  ],
  bedtime: [
    pictured('toy-box', { stars: 2 }),
    pictured('pyjamas'),
    BRUSH_TEETH,
    pictured('toilet'),
    pictured('story'),
  ],
};

/** Fills a routineKey that has no tasks. Times and days that a grown-up has already chosen stay. */
export function withStarterTasks(routine: Routine, newId: () => string): Routine {
  if (!isEmpty(routine)) return routine;
  return { ...routine, tasks: STARTER_TASKS[routine.kind].map((task) => ({ ...task, id: newId() })) };
}

export const STARTER_WORDS: readonly string[] = Object.values(STARTER_TASKS)
  .flat()
  .flatMap(({ title, steps }) => [title, ...steps.map(({ text }) => text)]);
