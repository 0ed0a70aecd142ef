import type { Picture } from '../pictures/picture';
import { savedTitle } from '../saved-title';
import { suppliedTitle, type Titled } from '../supplied-title';
import type { Step, TaskDetails } from './task';

// What the choice of a picture fills in for a task that is being edited. It follows the next choice.

export interface GrownUpSwitch extends Pick<TaskDetails, 'withGrownUp'> {
  /** The medicine picture switched it on during this edit, and no grown-up has touched it since. */
  readonly switchedByPicture?: boolean;
}

type Pictured = Pick<TaskDetails, 'picture' | 'steps'>;

export function taskAfterChoosing(
  picture: Picture,
  task: Titled & Pictured & GrownUpSwitch,
  previous: Picture | null,
): Titled & Pick<TaskDetails, 'picture'> & GrownUpSwitch {
  return {
    picture,
    ...titleAfterChoosing(picture, task, previous),
    ...switchAfterChoosing(picture, { ...task, picture }),
  };
}

export function stepAfterChoosing(picture: Picture, step: Step): Step {
  const words = { title: step.text, titleKey: step.textKey };
  const { title, titleKey } = titleAfterChoosing(picture, words, step.picture);
  return { ...step, picture, text: title, textKey: titleKey };
}

/**
 * The medicine picture switches "With a grown-up" on, whether it is the task's or a step's, and back
 * once it is gone. `task` holds the change already. `chosen` is null for a picture that was taken away.
 */
export function switchAfterChoosing(chosen: Picture | null, task: Pictured & GrownUpSwitch): GrownUpSwitch {
  const { withGrownUp, switchedByPicture = false } = task;
  if (chosen === 'medicine' && !withGrownUp) return { withGrownUp: true, switchedByPicture: true };
  const hasMedicine = [task, ...task.steps].some(({ picture }) => picture === 'medicine');
  return switchedByPicture && !hasMedicine
    ? { withGrownUp: false, switchedByPicture: false }
    : { withGrownUp, switchedByPicture };
}

/** A picture's title fills an empty title, and replaces any that the app supplied. */
function titleAfterChoosing(picture: Picture, titled: Titled, previous: Picture | null): Titled {
  const { title, titleKey } = savedTitle(titled);
  const isSupplied = titleKey !== null || (previous !== null && title === suppliedTitle(previous).title);
  return title === '' || (isSupplied && picture !== previous)
    ? suppliedTitle(picture)
    : { title: titled.title, titleKey: titled.titleKey };
}
