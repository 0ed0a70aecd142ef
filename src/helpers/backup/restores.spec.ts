import { phoneWith } from './phone.fixture';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { pagePath, summedText } from '../../models/backup/backup';
import { Refusal } from '../../models/refusal';
import { fullFamily } from '../family/full-family.fixture';

const source = await phoneWith(fullFamily());
const [ZIP, WANTED] = [await source.backUp(), source.stored()];
const FILES = unzipSync(ZIP);
const OLD = fullFamily({ names: ['Old'] });
const PHOTO = Object.keys(FILES).find((path) => path.endsWith('.jpg'));

const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
const manifest = () => JSON.parse(strFromU8(FILES['backup.json']));
const renamed = (rename) =>
  Object.fromEntries(Object.entries(FILES).map(([path, bytes]) => [rename(path), bytes]));
const withManifest = (changes) =>
  zipSync({ ...FILES, 'backup.json': strToU8(JSON.stringify({ ...manifest(), ...changes })) });

/** Changes a table and makes the hashes agree, as a careful person with a text editor might. */
function withRows(table, change, files = FILES) {
  const contents = JSON.parse(strFromU8(files['backup.json']));
  const index = contents.pages.findIndex((page) => page.table === table);
  const bytes = strToU8(JSON.stringify(change(JSON.parse(strFromU8(files[pagePath(table, index)])))));
  contents.pages[index] = { table, size: bytes.length, sha256: sha256(bytes) };
  contents.checksum = sha256(summedText(contents));
  return zipSync({
    ...files,
    [pagePath(table, index)]: bytes,
    'backup.json': strToU8(JSON.stringify(contents)),
  });
}
const withFirst = (table, fields) =>
  withRows(table, ([first, ...rest]) => [{ ...first, ...fields }, ...rest]);
const withCopies = (table, count) =>
  withRows(table, (rows) => [
    ...rows,
    ...Array.from({ length: count }, (_, at) => ({ ...rows[0], id: `copy${at}` })),
  ]);

/** Sizes follow each file, as macOS writes them. */
function streamed(files) {
  const pieces = [];
  const zip = new Zip((_, piece) => pieces.push(piece));
  for (const [path, bytes] of Object.entries(files)) {
    const file = new ZipDeflate(path);
    zip.add(file);
    file.push(bytes, true);
  }
  zip.end();
  return Buffer.concat(pieces);
}

/** Edits the entry for backup.json in the zip's directory. */
function withEntry(zip, edit) {
  const bytes = Buffer.from(zip);
  edit(bytes.subarray(bytes.lastIndexOf('backup.json') - 46));
  return bytes;
}

describe('a backup still restores', () => {
  const empty = new Uint8Array();
  it.each(
    Object.entries({
      'zipped again by macOS': () =>
        streamed({
          'Zálohy 2/': empty,
          'Zálohy 2/.DS_Store': strToU8('Bud1'),
          ...renamed((path) => `Zálohy 2/${path}`),
          ...renamed((path) => `__MACOSX/Zálohy 2/${path.replace(/[^/]+$/, '._$&')}`),
        }),
      'zipped again by Windows': () =>
        zipSync({ 'backup (1)/media/Thumbs.db': empty, ...renamed((path) => `backup (1)/backup/${path}`) }),
      'zipped again by PowerShell': () => zipSync(renamed((path) => `backup/${path}`.replaceAll('/', '\\'))),
      'with its list saved by Notepad': () =>
        zipSync({
          ...FILES,
          'backup.json': strToU8(`\ufeff${strFromU8(FILES['backup.json']).replaceAll('\n', '\r\n')}`),
        }),
    }),
  )('%s', async (_, zip) => {
    const app = await phoneWith(OLD);
    await app.restore(zip());
    expect(app.stored()).toEqual(WANTED);
  });
});

describe('a file is refused by its cause, and nothing changes', () => {
  const gigabyte = Array(40).fill({ name: 'a.jpg', size: 30_000_000, sha256: sha256('') });
  it.each([
    ['empty', () => new Uint8Array(), 'cut short'],
    ['cut in half', () => ZIP.subarray(0, ZIP.length >> 1), 'cut short'],
    ['without its last byte', () => ZIP.subarray(0, -1), 'cut short'],
    ['a photo', () => FILES[PHOTO], 'not a Children Routine backup'],
    ['another zip', () => zipSync({ 'notes.txt': strToU8('Hi') }), 'not a Children Routine backup'],
    [
      "another app's backup",
      () => zipSync({ 'backup.json': strToU8('{"app":"x"}') }),
      'not a Children Routine',
    ],
    [
      'a zip of the zip',
      () => zipSync({ 'old/children-routine-backup-2027-01-11.zip': ZIP }),
      'another zip inside',
    ],
    ['two backups', () => zipSync({ ...FILES, ...renamed((path) => `copy/${path}`) }), 'more than one'],
    [
      'a newer format',
      () => withManifest({ format: 99, release: '7.1.0', pages: 0 }),
      'newer release, Children Routine 7.1.0',
    ],
    [
      'a newer release',
      () => withManifest({ release: '0.100.0' }),
      'newer release, Children Routine 0.100.0',
    ],
    ['a ../ name', () => zipSync({ ...FILES, 'media/../../x.jpg': FILES[PHOTO] }), '“../”'],
    ['a ..\\ name', () => zipSync({ ...FILES, '..\\x.jpg': FILES[PHOTO] }), '“../”'],
    ['over 1 GB unpacked', () => withManifest({ media: gigabyte }), 'at most 1 GB'],
    [
      'over 1 GB by its directory',
      () => withEntry(ZIP, (entry) => entry.writeUInt32LE(2 ** 31, 24)),
      'at most 1 GB',
    ],
    [
      'larger than it says',
      () => withEntry(zipSync({ 'backup.json': new Uint8Array(4e7) }), (entry) => entry.writeUInt32LE(9, 24)),
      'does not unpack',
    ],
    ['with a password', () => withEntry(ZIP, (entry) => (entry[8] |= 1)), 'password'],
    [
      'with another photo',
      () => zipSync({ ...FILES, [PHOTO]: FILES[PHOTO].toReversed() }),
      `“${PHOTO}” has changed`,
    ],
    [
      'without a photo',
      () => zipSync(renamed((path) => (path === PHOTO ? 'x' : path))),
      `“${PHOTO}” is missing`,
    ],
    [
      'with a table struck off',
      () => withManifest({ pages: manifest().pages.slice(0, -1) }),
      'list of contents has changed',
    ],
    ['with a long name', () => withFirst('children', { name: 'x'.repeat(31) }), 'at most 30 characters'],
    ['with a path for a photo', () => withFirst('children', { photo: '../a.jpg' }), 'children.photo'],
    ['with an unknown column', () => withFirst('children', { 'id) --': 1 }), 'children.id) --'],
    ['with 9 stars on a task', () => withFirst('tasks', { stars: 9 }), 'tasks.stars'],
    ['with steps that are not JSON', () => withFirst('tasks', { steps: '[' }), 'tasks.steps'],
    ['with 30 February', () => withFirst('runs', { day: '2027-02-30' }), 'not a date'],
    ['with a wrong setting', () => withFirst('settings', { value: '"loud"' }), 'A setting'],
    ['with 21 children', () => withCopies('children', 19), 'more than 20 children'],
    ['with 51 tasks', () => withCopies('tasks', 50), 'more than 50 tasks'],
    ['with 101 rewards', () => withCopies('rewards', 100), 'more than 100 rewards'],
    ['without a child', () => withRows('children', (rows) => rows.slice(1)), 'a child is missing'],
    ['without a run', () => withRows('runs', (rows) => rows.slice(1)), 'belongs to no run'],
    ['with too much spent', () => withFirst('redemptions', { cost: 500 }), 'spent more stars'],
    ['with a row twice', () => withRows('closed_tasks', (rows) => [...rows, rows[0]]), 'twice'],
  ])('%s', async (_, file, words) => {
    const app = await phoneWith(OLD);
    const before = app.stored();
    const error = await app.restore(file()).catch((error) => error);
    expect([error instanceof Refusal, `${error?.message} ${error?.cause}`]).toEqual([
      true,
      expect.stringContaining(words),
    ]);
    expect(error.message).not.toMatch(/Invalid|Expected|\w_\w/);
    expect(app.stored()).toEqual(before);
  });
});

it('random damage gives a refusal and the old family, or else the whole new one @slow', async () => {
  let app = await phoneWith(OLD);
  const before = app.stored();
  const outcomes = { refused: 0, restored: 0 };
  // Half of the edits fall in the zip's directory, where any byte steers the reader.
  const place = fc.oneof(fc.nat(ZIP.length), fc.integer({ min: ZIP.length - 1400, max: ZIP.length }));
  const edit = fc.record({
    at: fc.noBias(place),
    cut: fc.constantFrom(1, 1, 1, 1, 0, 300),
    byte: fc.nat(255),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(edit, { minLength: 1, maxLength: 2 }), async (edits) => {
      const bytes = edits.reduce((all, { at, cut, byte }) => all.toSpliced(at, cut, byte), [...ZIP]);
      const error = await app.restore(Uint8Array.from(bytes)).catch((error) => error);
      if (error) expect(error).toBeInstanceOf(Refusal);
      expect(app.stored()).toEqual(error ? before : WANTED);
      outcomes[error ? 'refused' : 'restored']++;
      if (!error) app = await phoneWith(OLD);
    }),
    { seed: 47, numRuns: 400 },
  );
  expect(Math.min(outcomes.refused, outcomes.restored)).toBeGreaterThan(10);
});

it('a backup from release 0.2 restores although a reward was redeemed twice with stars for one', async () => {
  const files = unzipSync(readFileSync(`${import.meta.dirname}/released/format-2.zip`));
  const zip = withRows('redemptions', (rows) => [...rows, { ...rows[0], id: 'again' }], files);
  const app = await phoneWith();
  await app.restore(zip);
  expect(app.sqlite.rows('SELECT cost FROM redemptions;')).toEqual([{ cost: 6 }, { cost: 6 }]);
});
