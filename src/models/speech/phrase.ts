import type { Recording } from '../media/media';
import type { Task } from '../routines/task';

/** Something to say aloud. */
export interface Phrase {
  readonly text: string;
  /** Plays in place of speech. */
  readonly voice?: Recording | null;
  /** A grown-up typed it, so it need not be in the app's language. */
  readonly typed?: boolean;
}

/** The app's own words. */
export function appPhrases(...texts: string[]): Phrase[] {
  return texts.map((text) => ({ text }));
}

/** A task's title, then the step that the child is on. */
export function phrasesOf(task: Task, step: number): Phrase[] {
  const title = { text: task.title, voice: task.voice, typed: task.titleKey === null };
  return [
    title,
    ...task.steps
      .slice(step, step + 1)
      .map(({ text, textKey, voice }) => ({ text, voice, typed: textKey === null })),
  ];
}
