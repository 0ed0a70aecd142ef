import { check, edited, FILES, home, manifestOf, RELEASED } from './home.fixture';
import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { strFromU8, strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { blackPng } from '../../models/media/picture-file.fixture';
import { Refusal } from '../../models/refusal';
import { readRoutineFile } from './routine-file-reader';

const WANTED = manifestOf().routine;
const BACKUP = readFileSync(`${import.meta.dirname}/../backup/released/format-2.zip`);
const [PHOTO, VOICE] = ['media/3.jpg', 'media/4.webm'];

const renamed = (rename) =>
  Object.fromEntries(Object.entries(FILES).map(([path, bytes]) => [rename(path), bytes]));
const withText = (change) =>
  zipSync({ ...FILES, 'routine.json': strToU8(change(strFromU8(FILES['routine.json']))) });
const withManifest = (fields) => edited((_, manifest) => Object.assign(manifest, fields));
const withRoutine = (fields) => edited((routine) => Object.assign(routine, fields));
const withSchedule = (fields) => edited(({ schedule }) => Object.assign(schedule, fields));
const withTask = (fields) => edited(({ tasks }) => Object.assign(tasks[0], fields));
const withBytes = (path, bytes) => edited(() => undefined, { [path]: bytes });

/** The same JPEG, saying that it has this many pixels a side. */
function photoOf(side: number) {
  const bytes = Buffer.from(FILES[PHOTO]);
  const frame = bytes.indexOf('ffc0', 0, 'hex');
  for (const at of [5, 7]) bytes.writeUInt16BE(side, frame + at);
  return bytes;
}

describe('a file is still read', () => {
  it.each(
    Object.entries({
      'zipped again by macOS': () =>
        zipSync({
          'Ráno 2/.DS_Store': strToU8('Bud1'),
          ...renamed((path) => `Ráno 2/${path}`),
          ...renamed((path) => `__MACOSX/Ráno 2/${path.replace(/[^/]+$/, '._$&')}`),
        }),
      'zipped again by PowerShell': () =>
        zipSync(renamed((path) => `morning (1)/morning/${path}`.replaceAll('/', '\\'))),
      'saved by Notepad': () => withText((text) => `\ufeff${text.replaceAll('\n', '\r\n')}`),
      'with the largest photo': () => withBytes(PHOTO, photoOf(1280)),
      'with Android’s recording': () => withBytes(VOICE, Buffer.from('fff15080', 'hex')),
      'with Apple’s recording': () => withBytes(VOICE, Buffer.from('\0\0\0\x1cftypM4A ')),
      'with Firefox’s recording': () => withBytes(VOICE, Buffer.from('OggS\0\x02')),
    }),
  )('%s', async (_, zip) => {
    const { routine, media } = await check(zip());
    expect([routine, media.size]).toEqual([WANTED, 4]);
  });
});

describe('a file is refused by its cause', () => {
  const NEVER = 'routine.json” holds something that the app never writes';
  it.each([
    ['empty', () => new Uint8Array(), 'cut short'],
    ['cut in half', () => RELEASED.subarray(0, RELEASED.length >> 1), 'cut short'],
    ['a photo', () => FILES[PHOTO], 'not a routine. Choose'],
    ['unpacked', () => FILES['routine.json'], 'zip its folder again'],
    ['another app’s', () => withManifest({ app: 'x' }), 'not a routine. Choose'],
    ['a backup', () => BACKUP, 'This is a backup, not a routine'],
    ['a zip of the zip', () => zipSync({ 'morning.zip': RELEASED }), 'another zip inside'],
    [
      'two routines',
      () => zipSync({ ...FILES, ...renamed((path) => `copy/${path}`) }),
      'more than one routine',
    ],
    [
      'a newer format',
      () => withManifest({ format: 2, release: '7.1.0', routine: 0 }),
      'Children Routine 7.1.0',
    ],
    ['a newer release', () => withManifest({ release: '0.100.0' }), 'newer release'],
    ['a format that never was', () => withManifest({ format: 0 }), 'not complete'],
    ['a ../ name', () => zipSync({ ...FILES, '../x.jpg': FILES[PHOTO] }), 'not safe'],
    ['half a list', () => withText((text) => text.slice(0, 500)), 'cannot be read'],
    ['with a title changed', () => withText((text) => text.replace('Nakrm', 'Kopni')), 'has changed'],
    ['with another photo', () => zipSync({ ...FILES, [PHOTO]: photoOf(9) }), `“${PHOTO}” has changed`],
    [
      'without a photo',
      () => zipSync(renamed((path) => (path === PHOTO ? 'x' : path))),
      `“${PHOTO}” is missing`,
    ],
    ['with 51 tasks', () => withRoutine({ tasks: Array(51).fill(WANTED.tasks[0]) }), 'tasks: 50'],
    ['with 11 steps', () => withTask({ steps: Array(11).fill(WANTED.tasks[1].steps[0]) }), 'task: 10'],
    ['with a file of 9 MB', () => edited((_, { media }) => (media[0].size = 9e6)), '8 MB'],
    [
      'with 210 MB',
      () => withManifest({ media: Array(30).fill({ ...manifestOf().media[0], size: 7e6 }) }),
      '200 MB',
    ],
    ['with no task', () => withRoutine({ tasks: [] }), NEVER],
    ['with a long name', () => withRoutine({ standard: null, nameKey: null, name: 'x'.repeat(31) }), NEVER],
    ['with a standard routine renamed', () => withRoutine({ nameKey: null }), NEVER],
    ['with a standard routine started by hand', () => withSchedule({ byHand: true }), NEVER],
    ['with 25 o’clock', () => withSchedule({ endTime: '25:00' }), NEVER],
    ['with no day', () => withSchedule({ weekdays: 0 }), NEVER],
    ['with a reminder', () => withSchedule({ remind: true }), NEVER],
    ['with an invisible title', () => withTask({ title: '\u200b', titleKey: null }), NEVER],
    ['with an unknown key', () => withTask({ titleKey: 'constructor' }), NEVER],
    ['with an unknown picture', () => withTask({ picture: '../x' }), NEVER],
    ['with 9 stars', () => withTask({ stars: 9 }), NEVER],
    ['with an id', () => withTask({ id: 'abc' }), NEVER],
    ['with a path for a photo', () => withTask({ photo: '../3.jpg' }), NEVER],
    ['with a recording for a photo', () => withTask({ photo: '4.webm' }), NEVER],
    ['naming a photo that it does not list', () => withTask({ photo: 'theirs.jpg' }), 'not complete'],
    ['listing a photo that it does not use', () => withRoutine({ tasks: [WANTED.tasks[0]] }), 'not complete'],
    ['with a PNG for a photo', () => withBytes(PHOTO, blackPng(8, 8)), `“${PHOTO}” holds`],
    [
      'with a drawing for a photo',
      () => withBytes(PHOTO, strToU8('<svg onload="x()"/>')),
      `“${PHOTO}” holds`,
    ],
    ['with half a photo', () => withBytes(PHOTO, FILES[PHOTO].subarray(0, 900)), `“${PHOTO}” holds`],
    ['with a huge photo', () => withBytes(PHOTO, photoOf(30_000)), `“${PHOTO}” holds`],
    ['with a page for a recording', () => withBytes(VOICE, strToU8('<html>')), `“${VOICE}” holds`],
    ['with a photo for a recording', () => withBytes(VOICE, FILES[PHOTO]), `“${VOICE}” holds`],
    ['with an empty recording', () => withBytes(VOICE, new Uint8Array()), `“${VOICE}” holds`],
  ])('%s', async (_, file, words) => {
    const error = await check(file()).catch((error) => error);
    expect([error instanceof Refusal, error.message]).toEqual([true, expect.stringContaining(words)]);
  });

  it.each([
    [RELEASED, 'over the limit'],
    [BACKUP, 'This is a backup'],
  ])('a huge one, from its list of files alone', async (zip, words) => {
    let read = 0;
    const padding = 900e6;
    // Only its end and its directory are real. The directory is where the unpadded zip says.
    const slice = (start, end) => {
      read += end - start;
      const from = start > zip.length ? start - padding : start;
      return new Blob([
        Buffer.alloc(Math.max(0, -from)),
        zip.subarray(Math.max(0, from), from + end - start),
      ]);
    };
    await expect(readRoutineFile({ size: padding + zip.length, slice }, () => undefined)).rejects.toThrow(
      words,
    );
    expect(read).toBeLessThan(100_000);
  });
});

it('a routine chosen in Restore is pointed to Add from file', async () => {
  await expect((await home([{ name: 'Kit' }])).check(RELEASED)).rejects.toThrow('then “Add from file”');
});

it('random damage gives a refusal, or else the whole routine', async () => {
  const outcomes = { refused: 0, read: 0 };
  // The manifest and the zip's directory are at the end.
  const edit = fc.record({ back: fc.noBias(fc.integer({ min: 1, max: 1400 })), byte: fc.nat(255) });
  await fc.assert(
    fc.asyncProperty(edit, async ({ back, byte }) => {
      const result = await check(RELEASED.with(-back, byte)).catch((error) => error);
      if (!(result instanceof Refusal)) expect([result.routine, result.media?.size]).toEqual([WANTED, 4]);
      outcomes[result instanceof Refusal ? 'refused' : 'read']++;
    }),
    { seed: 57, numRuns: 200 },
  );
  expect(Math.min(outcomes.refused, outcomes.read)).toBeGreaterThan(10);
});
