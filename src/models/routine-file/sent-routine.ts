import { pick } from 'es-toolkit/object';
import type { Recording } from '../media/media';
import { markIn } from '../media/photo';
import type { NameAndLook } from '../routines/own-routines';
import type { Routine } from '../routines/routine';
import type { Schedule } from '../routines/schedule';
import { isStandardId, type StandardId } from '../routines/standard-routines';
import type { Step, TaskDetails } from '../routines/task';
import { withoutAccents } from '../text';

// A routine as it travels: with no id, and nothing that is one child's or one family's own.

export type SentStep = Omit<Step, 'id'>;

export interface SentTask extends Omit<TaskDetails, 'steps' | 'known'> {
  readonly steps: readonly SentStep[];
}

export interface SentRoutine extends NameAndLook {
  /** Null for one that a family added. */
  readonly standard: StandardId | null;
  readonly schedule: Omit<Schedule, 'enabled' | 'remind'>;
  readonly tasks: readonly SentTask[];
}

/** Each field is named, so that one added to a routine stays at home until it is added here. */
export function asSent(routine: Routine): SentRoutine {
  return {
    standard: isStandardId(routine.routineId) ? routine.routineId : null,
    ...pick(routine, ['name', 'nameKey', 'picture', 'photo']),
    schedule: pick(routine.schedule, [
      'startTime',
      'endTime',
      'weekdays',
      'otherTimes',
      'showTimeLeft',
      'byHand',
    ]),
    tasks: routine.tasks.map((task) => ({
      ...pick(task, ['title', 'titleKey', 'picture', 'photo', 'voice']),
      ...pick(task, ['timerSeconds', 'stars', 'weekdays', 'withGrownUp']),
      steps: task.steps.map((step) => pick(step, ['text', 'textKey', 'picture', 'photo', 'voice'])),
    })),
  };
}

/** Another name for a media file, which tells nothing of the old one but how its photo is fitted. */
export function renamedMedia(name: string, id: string): string {
  return id + markIn(name) + name.slice(name.lastIndexOf('.'));
}

/** With each photo and recording under its name in `names`, and without those that have none there. */
export function withMedia(routine: SentRoutine, names: ReadonlyMap<string, string>): SentRoutine {
  const renamed = (name: string | null | undefined): string | null => names.get(name ?? '') ?? null;
  const changed = <T extends { photo: string | null; voice: Recording | null }>(part: T): T => {
    const file = renamed(part.voice?.file);
    return { ...part, photo: renamed(part.photo), voice: file && { ...part.voice, file } };
  };
  return {
    ...routine,
    photo: renamed(routine.photo),
    tasks: routine.tasks.map((task) => ({ ...changed(task), steps: task.steps.map(changed) })),
  };
}

/** An initial is no name, but one Chinese character or Korean syllable can be. */
const NAME_PART = /[\p{L}\p{M}]{2,}|[\p{sc=Han}\p{sc=Hangul}]/gu;

/** The typed words that have one of the children's `names` in them. They are sent unchanged, so the sender is told. */
export function wordsNaming(names: readonly string[], routine: SentRoutine): string[] {
  const typed = [
    { text: routine.name, textKey: routine.nameKey },
    ...routine.tasks.flatMap(({ title, titleKey, steps }) => [{ text: title, textKey: titleKey }, ...steps]),
  ].flatMap(({ text, textKey }) => (textKey ? [] : text));
  const patterns = names
    .flatMap((name) => name.normalize('NFKC').match(NAME_PART) ?? [])
    .map((part) => asWord(withoutAccents(part)));
  return [...new Set(typed)].filter((text) => patterns.some((word) => word.test(withoutAccents(text))));
}

/** Scripts without capitals join other words to a name, and German adds an "s" for whose it is. */
function asWord(letters: string): RegExp {
  return new RegExp(`(?<!\\p{LC})${letters}s?(?!\\p{LC})`, 'iu');
}
