import { phoneWith } from '../backup/phone.fixture';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { summedText } from '../../models/routine-file/routine-file';
import { asSent } from '../../models/routine-file/sent-routine';
import { type ChildPlan, familyFile } from '../family/family-file.fixture';
import { Arrivals } from './arrivals';
import { readRoutineFile } from './routine-file-reader';
import { RoutineSending } from './routine-sending';

export const RELEASED = readFileSync(`${import.meta.dirname}/released/format-1.zip`);
export const FILES = unzipSync(RELEASED);
export const MORNING = { childId: 'child-00', routineId: 'morning' };

export const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
export const manifestOf = (files = FILES) => JSON.parse(strFromU8(files['routine.json']));
export const check = (bytes) => readRoutineFile(new Blob([bytes]), () => undefined);

/** Changes the released file and makes its hashes agree, as a careful person with a text editor might. */
export function edited(change, media: Record<string, Uint8Array> = {}) {
  const manifest = manifestOf();
  for (const listed of manifest.media) {
    const bytes = media[`media/${listed.name}`];
    if (bytes) Object.assign(listed, { size: bytes.length, sha256: sha256(bytes) });
  }
  change(manifest.routine, manifest);
  manifest.checksum = sha256(summedText(manifest));
  return zipSync({ ...FILES, ...media, 'routine.json': strToU8(JSON.stringify(manifest)) });
}

/** The released routine as one that a family added. */
export const ownFile = (name: string, schedule = {}) =>
  edited((routine) =>
    Object.assign(routine, {
      standard: null,
      name,
      nameKey: null,
      schedule: { ...routine.schedule, ...schedule },
    }),
  );

/** A phone in grown-up mode on Monday at 07:30, with a family or as another left it. Import this before any helper. */
export async function home(family: ChildPlan[] | Parameters<typeof phoneWith>[0], platform = 'ios') {
  const app = await phoneWith(
    Array.isArray(family) ? { file: familyFile(...family), platform } : family,
    new Date('2027-01-11T07:30').getTime(),
  );
  return {
    ...app,
    async send(key = MORNING, options = {}, onProgress = () => undefined) {
      const before = app.share.sent.length;
      const sent = await app
        .get(RoutineSending)
        .send(
          asSent(app.routines.get(key)),
          { includesMedia: true, isWanted: () => true, ...options },
          onProgress,
        );
      return { ...sent, bytes: app.share.sent[before]?.bytes };
    },
    /** Gives the undo. */
    async add(bytes, placing = {}, onUndo = (_undo) => undefined) {
      let undo;
      await app.get(Arrivals).add(
        await check(bytes),
        { ...MORNING, mode: 'add', ...placing },
        () => undefined,
        (offered) => onUndo((undo = offered)),
      );
      return undo;
    },
    titles: (key = MORNING) => app.routines.get(key).tasks.map(({ title }) => title),
  };
}
