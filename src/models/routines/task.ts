import type { Look, Recording } from '../media/media';
import type { Picture } from '../pictures/picture';
import { currentWords, type Titled, type TitleKey, withCurrentTitle } from '../supplied-title';
import { EVERY_DAY } from './schedule';

export const MAX_TITLE_LENGTH = 60;
export const MAX_STEPS = 10;
export const MAX_STEP_LENGTH = 80;
export const MAX_TIMER_MINUTES = 60;
export const STAR_CHOICES: readonly number[] = [1, 2, 3];

export interface Step {
  /** Unique in its task, so that a child stays on their step when others change. Empty until it is saved. */
  readonly id: string;
  readonly text: string;
  /** Null for text that a grown-up typed. */
  readonly textKey: TitleKey | null;
  /** With neither this nor a photo, the step shows its task's. */
  readonly picture: Picture | null;
  readonly photo: string | null;
  readonly voice: Recording | null;
}

export interface TaskDetails extends Look, Titled {
  readonly voice: Recording | null;
  readonly steps: readonly Step[];
  /** 0 for no timer. */
  readonly timerSeconds: number;
  readonly stars: number;
  /** Bit 0 is Monday. */
  readonly weekdays: number;
  /** A grown-up finishes it, by answering the gate. */
  readonly withGrownUp: boolean;
  /** "Knows this": it is one Done, with no steps and nothing spoken unasked. */
  readonly known: boolean;
}

export interface Task extends TaskDetails {
  readonly id: string;
}

export const NEW_STEP: Step = { id: '', text: '', textKey: null, picture: null, photo: null, voice: null };

export const NEW_TASK: TaskDetails = {
  title: '',
  titleKey: null,
  picture: 'star',
  photo: null,
  voice: null,
  steps: [],
  timerSeconds: 0,
  stars: 1,
  weekdays: EVERY_DAY,
  withGrownUp: false,
  known: false,
};

/** A stored task, with the words that the app supplied in the app's language. */
export function withCurrentWords<T extends TaskDetails>(task: T): T {
  const steps = task.steps.map((step) => ({ ...step, text: currentWords(step.text, step.textKey) }));
  return { ...withCurrentTitle(task), steps };
}

/** What the child sees at a step. */
export function lookOf(task: Look & Pick<TaskDetails, 'steps'>, step: number): Look {
  const { picture = null, photo = null } = task.steps[step] ?? {};
  return picture || photo
    ? { picture: picture ?? task.picture, photo }
    : { picture: task.picture, photo: task.photo };
}
