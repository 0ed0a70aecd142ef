import type { Look, Recording } from '../media/media';
import type { Picture } from '../pictures/picture';
import { refuseAny } from '../refusal';
import { cleanText, countOf, parseWholeNumber, textProblem } from '../text';
import { describeWeekdays, EVERY_DAY, weekdaysProblem } from './schedule';
import { STARTER_STEPS } from './starter-steps';

export const MAX_TITLE_LENGTH = 60;
export const MAX_STEPS = 10;
export const MAX_STEP_LENGTH = 80;
export const MAX_TIMER_MINUTES = 60;
export const STAR_CHOICES: readonly number[] = [1, 2, 3];

export interface Step {
  readonly text: string;
  /** With neither this nor a photo, the step shows its task's. */
  readonly picture: Picture | null;
  readonly photo: string | null;
  readonly voice: Recording | null;
}

export interface TaskDetails extends Look {
  readonly title: string;
  readonly voice: Recording | null;
  readonly steps: readonly Step[];
  /** 0 for no timer. */
  readonly timerSeconds: number;
  readonly stars: number;
  /** Bit 0 is Monday. */
  readonly weekdays: number;
  /** A grown-up finishes it, by answering the gate. */
  readonly withGrownUp: boolean;
}

export interface Task extends TaskDetails {
  readonly id: string;
}

export const NEW_STEP: Step = { text: '', picture: null, photo: null, voice: null };

export const NEW_TASK: TaskDetails = {
  title: '',
  picture: 'star',
  photo: null,
  voice: null,
  steps: [],
  timerSeconds: 0,
  stars: 1,
  weekdays: EVERY_DAY,
  withGrownUp: false,
};

/** A task as format 1 stored it, with fewer fields and its steps as bare text. */
export type PartialTask = Partial<Omit<TaskDetails, 'steps'>> & {
  readonly steps?: readonly (Step | string)[];
};

/** Gives every field that is missing its default. */
export function wholeTask<T extends PartialTask>(task: T): Omit<T, keyof TaskDetails> & TaskDetails {
  const steps = (task.steps ?? []).map((step) =>
    typeof step === 'string' ? { ...NEW_STEP, text: step, picture: STARTER_STEPS.get(step) ?? null } : step,
  );
  return { ...NEW_TASK, ...task, steps };
}

/** What the child sees at a step. */
export function lookOf(task: Look & Pick<TaskDetails, 'steps'>, step: number): Look {
  const { picture = null, photo = null } = task.steps[step] ?? {};
  return picture || photo
    ? { picture: picture ?? task.picture, photo }
    : { picture: task.picture, photo: task.photo };
}

/** True if no step is left to show the task's own picture. */
export function isHiddenBySteps({ steps }: Pick<TaskDetails, 'steps'>): boolean {
  return steps.length > 0 && steps.every(({ picture, photo }) => picture ?? photo);
}

export function titleProblem(typed: string): string | null {
  return textProblem(typed, 'title', MAX_TITLE_LENGTH);
}

export function stepProblem(typed: string): string | null {
  return textProblem(typed, 'step', MAX_STEP_LENGTH);
}

export function stepCountProblem(count: number): string | null {
  return count <= MAX_STEPS ? null : `A task holds up to ${MAX_STEPS} steps.`;
}

/** Seconds for the minutes typed: 0 for a blank, NaN for anything but a whole number. */
export function timerSecondsOf(typedMinutes: string): number {
  return cleanText(typedMinutes) === '' ? 0 : (parseWholeNumber(typedMinutes) ?? NaN) * 60;
}

export function timerProblem(seconds: number): string | null {
  return seconds >= 0 && seconds <= MAX_TIMER_MINUTES * 60
    ? null
    : `Enter whole minutes from 0 to ${MAX_TIMER_MINUTES}.`;
}

export function checkedTask(id: string, details: TaskDetails): Task {
  refuseAny(
    titleProblem(details.title),
    stepCountProblem(details.steps.length),
    ...details.steps.map(({ text }) => stepProblem(text)),
    timerProblem(details.timerSeconds),
    weekdaysProblem(details.weekdays),
    STAR_CHOICES.includes(details.stars) ? null : 'Choose 1, 2 or 3 stars.',
  );
  return {
    ...details,
    id,
    title: cleanText(details.title),
    steps: details.steps.map((step) => ({ ...step, text: cleanText(step.text) })),
  };
}

export function describeTask({ stars, steps, timerSeconds, weekdays, withGrownUp }: Task): string {
  return [
    countOf(stars, 'star'),
    ...(steps.length > 0 ? [countOf(steps.length, 'step')] : []),
    ...(timerSeconds > 0 ? [`${timerSeconds / 60} min`] : []),
    ...(weekdays === EVERY_DAY ? [] : [describeWeekdays(weekdays)]),
    ...(withGrownUp ? ['With a grown-up'] : []),
  ].join(' · ');
}

/** Choosing the medicine picture switches "With a grown-up" on. */
export function needsGrownUp(picture: Picture): boolean {
  return picture === 'medicine';
}
