import type { Picture } from '../pictures/picture';
import { suppliedTitle } from '../supplied-title';
import type { Step, TaskDetails } from './task';

// What the choice of a picture fills in for a task that is being edited.

type Filled = Pick<TaskDetails, 'picture' | 'title' | 'titleKey' | 'withGrownUp'>;

/** A picture's title fills an empty title, and replaces one that the `previous` choice filled in. */
export function taskAfterChoosing(picture: Picture, task: Filled, previous: Picture | null): Filled {
  const isFree =
    task.title.trim() === '' || (previous !== null && task.title === suppliedTitle(previous).title);
  const { title, titleKey } = isFree ? suppliedTitle(picture) : task;
  return { picture, title, titleKey, withGrownUp: withGrownUpAfterChoosing(picture, task) };
}

export function stepAfterChoosing(picture: Picture, step: Step): Step {
  return step.text.trim() === ''
    ? { ...step, picture, text: suppliedTitle(picture).title, textKey: picture }
    : { ...step, picture };
}

/** The medicine picture switches "With a grown-up" on, whether it is the task's or a step's. */
export function withGrownUpAfterChoosing(picture: Picture, task: Pick<TaskDetails, 'withGrownUp'>): boolean {
  return task.withGrownUp || picture === 'medicine';
}
