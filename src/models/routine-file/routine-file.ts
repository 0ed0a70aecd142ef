import { isEqual } from 'es-toolkit/predicate';
import * as v from 'valibot';
import { SCHEDULE_FIELDS, STEP_FIELDS, TASK_FIELDS } from '../backup/backup-rows';
import {
  APP,
  damaged,
  hash,
  HEADING,
  listedMedia,
  MANIFESTS,
  mediaPath,
  parsedManifest,
  refuseOverLimit,
  type ZipKind,
} from '../backup/zip-kind';
import { isPhoto, mediaIn, type Recording } from '../media/media';
import { holdsWhatItSays } from '../media/media-bytes';
import { Refusal } from '../refusal';
import { routineNameProblem } from '../routines/own-routines';
import { MAX_TASKS } from '../routines/routine';
import { timesProblem } from '../routines/schedule-form';
import { STANDARD_DETAILS, STANDARD_IDS } from '../routines/standard-routines';
import { MAX_STEPS } from '../routines/task';
import { t } from '../words';
import type { SentRoutine } from './sent-routine';

// docs/routine-file.md describes this format.

const MAX_MEGABYTES = 200;
const MAX_FILE_MEGABYTES = 8;

export const ROUTINE_FILE: ZipKind = {
  manifest: MANIFESTS.routine,
  format: 1,
  maxBytes: MAX_MEGABYTES * 1024 ** 2,
  maxFileBytes: MAX_FILE_MEGABYTES * 1024 ** 2,
  // The routine's photo, and a photo and a recording for each task and step.
  maxFiles: 1 + MAX_TASKS * (1 + MAX_STEPS) * 2,
  wrongFile: () =>
    t(
      'This file is not a routine. Choose the zip file that “Send this routine” made. If it was unpacked, zip its folder again. Nothing was changed.',
    ),
  otherKind: () =>
    t(
      'This is a backup, not a routine. To restore it, open “Settings”, then “Restore from backup”. Nothing was changed.',
    ),
  several: () => t('This zip holds more than one routine. Zip just one of them. Nothing was changed.'),
  tooLarge: () =>
    t(
      'This file is over the limit for a routine (tasks: {tasks}, steps in a task: {steps}, in all: {total} MB, a photo or voice-over: {each} MB). Nothing was changed.',
      { tasks: MAX_TASKS, steps: MAX_STEPS, total: MAX_MEGABYTES, each: MAX_FILE_MEGABYTES },
    ),
  tooLargeToMake: () =>
    t('The photos and voice-overs come to more than {total} MB. Send the routine without them.', {
      total: MAX_MEGABYTES,
    }),
  newer: (release) =>
    t(
      'This routine is from a newer release, Children Routine {release}. Update the app to add it. Nothing was changed.',
      { release },
    ),
};

/** Enough to count the tasks and steps by, before any is looked at. */
const MANIFEST = v.object({
  ...HEADING.entries,
  format: v.literal(ROUTINE_FILE.format),
  routine: v.object({ tasks: v.array(v.object({ steps: v.array(v.unknown()) })) }),
  media: listedMedia,
  checksum: hash,
});

const ROUTINE = v.pipe(
  v.strictObject({
    standard: v.nullable(v.picklist(STANDARD_IDS)),
    name: TASK_FIELDS.title,
    nameKey: TASK_FIELDS.titleKey,
    picture: TASK_FIELDS.picture,
    photo: TASK_FIELDS.photo,
    schedule: v.pipe(
      v.strictObject(SCHEDULE_FIELDS),
      v.check((schedule) => timesProblem(schedule) === null),
    ),
    tasks: v.pipe(
      v.array(v.strictObject({ ...TASK_FIELDS, steps: v.array(v.strictObject(STEP_FIELDS)) })),
      v.nonEmpty(),
    ),
  }),
  v.check(({ name, nameKey }) => nameKey !== null || routineNameProblem(name, []) === null),
  v.check(
    ({ standard, nameKey, schedule }) =>
      !standard || (nameKey === STANDARD_DETAILS[standard].nameKey && !schedule.byHand),
  ),
  v.check((routine) =>
    [{ ...routine, voice: null }, ...routine.tasks.flatMap((task) => [task, ...task.steps])].every(
      isRightWayRound,
    ),
  ),
);

export type Manifest = Omit<v.InferOutput<typeof MANIFEST>, 'routine'> & { readonly routine: unknown };
export type Contents = Omit<Manifest, 'checksum'>;

export function newContents(release: string, routine: SentRoutine, media: Contents['media']): Contents {
  return { app: APP, format: ROUTINE_FILE.format, release, routine, media };
}

/** The text that the manifest's checksum is taken of. */
export function summedText({ routine, media }: Contents): string {
  return JSON.stringify([routine, media]);
}

/** A typed name may be a child's, so the file is named for its key or its picture. */
export function routineFileName({ nameKey, picture }: SentRoutine): string {
  return `${APP}-${(nameKey ?? picture).replace(/^routine-/, '')}.zip`;
}

/** `release` is the one that is running. The routine inside is left for `routineIn`. */
export function checkedManifest(text: string, release: string): Manifest {
  const value = parsedManifest(ROUTINE_FILE, text, release);
  if (!v.is(MANIFEST, value)) throw damaged(t('its list of contents is not complete'));
  const { tasks } = value.routine;
  if (tasks.length > MAX_TASKS || tasks.some(({ steps }) => steps.length > MAX_STEPS))
    throw new Refusal(ROUTINE_FILE.tooLarge());
  refuseOverLimit(
    ROUTINE_FILE,
    value.media.map(({ size }) => size),
  );
  return value;
}

/** The routine, if it keeps every rule and names just the files that are listed. */
export function routineIn({ routine, media }: Contents): SentRoutine {
  const { success, output, issues } = v.safeParse(ROUTINE, routine, { abortEarly: true });
  if (!success) throw notAsWritten(ROUTINE_FILE.manifest, { cause: v.getDotPath(issues[0]) });
  if (!isEqual([...new Set(mediaIn(output))].sort(), media.map(({ name }) => name).sort()))
    throw damaged(t('its list of contents is not complete'));
  return output;
}

export function checkMedia(name: string, bytes: Uint8Array): void {
  if (!holdsWhatItSays(name, bytes)) throw notAsWritten(mediaPath(name));
}

function isRightWayRound({ photo, voice }: { photo: string | null; voice: Recording | null }): boolean {
  return (!photo || isPhoto(photo)) && (!voice || !isPhoto(voice.file));
}

function notAsWritten(path: string, options?: ErrorOptions): Refusal {
  return damaged(t('“{path}” holds something that the app never writes', { path }), options);
}
