import type { Recording } from '../media/media';
import type { Task } from '../routines/task';

/** Something to say aloud. */
export interface Phrase {
  readonly text: string;
  /** Plays in place of speech. */
  readonly voice?: Recording | null;
  /** A grown-up typed it, so it need not be English. */
  readonly typed?: boolean;
}

/** The app's own words. */
export function appPhrases(...texts: string[]): Phrase[] {
  return texts.map((text) => ({ text }));
}

/** A task's title, then the step that the child is on. */
export function phrasesOf(task: Task, step: number): Phrase[] {
  return [{ text: task.title, voice: task.voice }, ...task.steps.slice(step, step + 1)].map(
    ({ text, voice }) => ({
      text,
      voice,
      typed: true,
    }),
  );
}
