import type { Picture } from './picture';
import { refuseAny } from './refusal';
import { cleanText, countOf, parseWholeNumber, textProblem } from './text';

export const MAX_TITLE_LENGTH = 60;
export const MAX_STEPS = 10;
export const MAX_STEP_LENGTH = 80;
export const MAX_TIMER_MINUTES = 60;
export const STAR_CHOICES: readonly number[] = [1, 2, 3];

export interface TaskDetails {
  readonly title: string;
  readonly picture: Picture;
  readonly steps: readonly string[];
  /** 0 for no timer. */
  readonly timerSeconds: number;
  readonly stars: number;
}

export interface Task extends TaskDetails {
  readonly id: string;
}

export const NEW_TASK: TaskDetails = { title: '', picture: 'star', steps: [], timerSeconds: 0, stars: 1 };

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
    ...details.steps.map(stepProblem),
    timerProblem(details.timerSeconds),
    STAR_CHOICES.includes(details.stars) ? null : 'Choose 1, 2 or 3 stars.',
  );
  return { ...details, id, title: cleanText(details.title), steps: details.steps.map(cleanText) };
}

/** What is read aloud: the title, then the current step. */
export function wordsOf(task: Task, step: number): string {
  return [task.title, ...task.steps.slice(step, step + 1)].join('. ');
}

export function describeTask({ stars, steps, timerSeconds }: Task): string {
  return [
    countOf(stars, 'star'),
    ...(steps.length > 0 ? [countOf(steps.length, 'step')] : []),
    ...(timerSeconds > 0 ? [`${timerSeconds / 60} min`] : []),
  ].join(' · ');
}

/** What is said unasked as a step appears. The title comes only with the first. */
export function newWordsOf(task: Task, step: number): string {
  return step === 0 ? wordsOf(task, 0) : (task.steps[step] ?? '');
}
