import { phoneWith } from './phone.fixture';
import { readdirSync, readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { expect, it } from 'vitest';
import { travellingRows } from '../../models/backup/backup';
import { TABLES } from '../../models/backup/backup-rows';
import { Files } from '../device/files';

const FOLDER = `${import.meta.dirname}/released`;

it('has a backup of every released format that had them', () => {
  expect(readdirSync(FOLDER)).toEqual(['format-2.zip', 'format-3.zip']);
});

// The web app made this file from the database of release 0.1.0, after two photos and a voice-over were
// added on its screens and a reward and a holiday in SQL. It must never be regenerated.
it('restores the backup of format 2 whole', async () => {
  const app = await phoneWith({}, Date.parse('2027-01-16T18:00Z'));
  const zip = readFileSync(`${FOLDER}/format-2.zip`);
  expect((await app.check(zip)).children).toMatchObject([
    { name: 'Štěpán 🦄', stars: 3 },
    { name: 'Sam', stars: 9 },
  ]);
  await app.restore(zip);

  const [first, second] = app.children.all();
  expect(app.routines.of(first.id).map(({ tasks }) => tasks.length)).toEqual([5, 4, 5]);
  expect(app.runs.earningsOf(second.id)).toEqual({ stars: 9, gardenRuns: 3 });
  expect(app.runs.of(first.id)[0].queue.map(({ skipped }) => skipped)).toEqual([false, false, true]);
  expect(app.settings.get('soundOn')).toBe(false);
  expect(app.routines.of(second.id)[0].daysOff).toMatchObject([{ firstDay: '2027-02-15', runsLike: 5 }]);
  expect(app.sqlite.rows('SELECT title, cost FROM redemptions;')).toEqual([
    { title: 'Trip to the zoo', cost: 6 },
  ]);

  expect(app.routines.of(first.id)[0]).toMatchObject({ name: 'Morning', tint: 'morning', startsDay: true });
  expect(app.routines.of(first.id)[0].tasks[1].steps[1]).toMatchObject({
    textKey: 'step-top',
    picture: 'shirt',
  });
  const { photo, voice } = app.routines.of(first.id)[0].tasks[1];
  const files = await Promise.all([second.photo, photo, voice.file].map((name) => app.get(Files).read(name)));
  expect(files.map(({ type, size }) => [type, size])).toEqual([
    ['image/jpeg', 1194],
    ['image/jpeg', 1637],
    ['audio/webm', 18_511],
  ]);
});

// Release 0.3.0 made this file from the family in its pinned database, whose test spells out the rows. It must
// never be regenerated.
it('restores the backup of format 3 whole', async () => {
  const now = Date.parse('2027-01-12T09:20-05:00');
  const rowsOf = ({ sqlite }) =>
    TABLES.map((table) => [table, travellingRows(table, sqlite.rows(`SELECT * FROM ${table};`))]);
  const wanted = rowsOf(
    await phoneWith({ file: readFileSync(`${FOLDER}/../../database/released/format-3.db`) }, now),
  );

  const app = await phoneWith({}, now);
  const zip = readFileSync(`${FOLDER}/format-3.zip`);
  expect((await app.check(zip)).children).toMatchObject([
    { name: 'Kit', stars: 186 },
    { name: 'Sam', stars: 2 },
  ]);
  await app.restore(zip);
  expect(rowsOf(app)).toEqual(wanted);

  const [kit, sam] = app.children.all();
  expect([kit, sam]).toMatchObject([{ nudge: true }, { isOlder: true }]);
  expect(app.routines.of(kit.id).map(({ name, tasks }) => `${name} ${tasks.length}`)).toEqual([
    'Morning 3',
    'After school 3',
    'Bedtime 5',
    'Piano 1',
    'Getting ready to go out 3',
  ]);
  expect(app.runs.earningsOf(kit.id)).toEqual({ stars: 186, gardenRuns: 37 });
  expect(app.sqlite.rows('SELECT place, thing FROM chosen_places, chosen_things;')).toEqual([
    { place: 'farm', thing: 'horse' },
  ]);

  const media = Object.entries(unzipSync(zip)).filter(([path]) => path.startsWith('media/'));
  expect(media).toHaveLength(6);
  for (const [path, bytes] of media)
    expect(app.disk.media.get(path.replace('media/', ''))).toEqual(Buffer.from(bytes));
});
