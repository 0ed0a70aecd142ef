import { refuseAny } from '../refusal';
import { savedTitle } from '../saved-title';
import { describeStars } from '../stars';
import { cleanText, parseWholeNumber, textProblem, titleTextProblem } from '../text';
import { digits, dot, t } from '../words';
import type { GrownUpSwitch } from './picture-choice';
import { EVERY_DAY } from './schedule';
import { describeWeekdays, weekdaysProblem } from './schedule-form';
import {
  MAX_STEP_LENGTH,
  MAX_STEPS,
  MAX_TIMER_MINUTES,
  MAX_TITLE_LENGTH,
  STAR_CHOICES,
  type Task,
  type TaskDetails,
} from './task';

// Checking and describing a task that a grown-up edits.

/** A task as its editor holds it. */
export interface TypedTask extends Omit<TaskDetails, 'timerSeconds'>, Required<GrownUpSwitch> {
  readonly minutes: string;
}

export function asTyped({ timerSeconds, ...task }: TaskDetails): TypedTask {
  return { ...task, switchedByPicture: false, minutes: timerSeconds === 0 ? '' : digits(timerSeconds / 60) };
}

export function fromTyped({ minutes, switchedByPicture: _, ...task }: TypedTask): TaskDetails {
  return { ...task, timerSeconds: timerSecondsOf(minutes) };
}

/** True if no step is left to show the task's own picture. */
export function isHiddenBySteps({ steps, known }: Pick<TaskDetails, 'steps' | 'known'>): boolean {
  return !known && steps.length > 0 && steps.every(({ picture, photo }) => picture ?? photo);
}

export function titleProblem(typed: string): string | null {
  return titleTextProblem(typed, MAX_TITLE_LENGTH);
}

export function stepProblem(typed: string): string | null {
  return textProblem(typed, MAX_STEP_LENGTH, {
    blank: t('Enter a step.'),
    tooLong: t('This step is too long. Use at most {max} characters.', { max: MAX_STEP_LENGTH }),
  });
}

export function stepCountProblem(count: number): string | null {
  return count <= MAX_STEPS ? null : t('A task holds up to {max} steps.', { max: MAX_STEPS });
}

/** Seconds for the minutes typed: 0 for a blank, NaN for anything but a whole number. */
export function timerSecondsOf(typedMinutes: string): number {
  return cleanText(typedMinutes) === '' ? 0 : (parseWholeNumber(typedMinutes) ?? NaN) * 60;
}

export function timerProblem(seconds: number): string | null {
  return seconds >= 0 && seconds <= MAX_TIMER_MINUTES * 60
    ? null
    : t('Enter whole minutes from 0 to {max}.', { max: MAX_TIMER_MINUTES });
}

export function checkedTask(id: string, details: TaskDetails, newId: () => string): Task {
  refuseAny(
    titleProblem(details.title),
    stepCountProblem(details.steps.length),
    ...details.steps.map(({ text }) => stepProblem(text)),
    timerProblem(details.timerSeconds),
    weekdaysProblem(details.weekdays),
    STAR_CHOICES.includes(details.stars) ? null : t('Choose 1, 2 or 3 stars.'),
  );
  return {
    ...details,
    id,
    ...savedTitle(details),
    steps: details.steps.map((step) => {
      const { title, titleKey } = savedTitle({ title: step.text, titleKey: step.textKey });
      return { ...step, id: step.id || newId(), text: title, textKey: titleKey };
    }),
  };
}

/** Warns of days that are ticked for a task, but on which its routine does not run. */
export function unusedDaysNote(weekdays: number, routineWeekdays: number): string | null {
  const unused = weekdays & ~routineWeekdays;
  if (unused === 0 || weekdays === EVERY_DAY) return null;
  const days = describeWeekdays(unused);
  return unused === weekdays
    ? t('The routine does not run on {days}, so your child will never get this task.', { days })
    : t('The routine does not run on {days}, so the task is left out then too.', { days });
}

export function describeTask(
  { stars, steps, timerSeconds, weekdays, withGrownUp, known }: TaskDetails,
  routineWeekdays: number = EVERY_DAY,
): string {
  return [
    describeStars(stars),
    ...(steps.length > 0
      ? [t('{count, plural, one {# step} other {# steps}}', { count: steps.length })]
      : []),
    ...(known ? [t('Knows this')] : []),
    ...(timerSeconds > 0 ? [t('{minutes} min', { minutes: timerSeconds / 60 })] : []),
    ...(weekdays === EVERY_DAY ? [] : [describeWeekdays(weekdays)]),
    ...(weekdays & routineWeekdays ? [] : [t('Never on the routine’s days')]),
    ...(withGrownUp ? [t('With a grown-up')] : []),
  ].join(` ${dot()} `);
}
