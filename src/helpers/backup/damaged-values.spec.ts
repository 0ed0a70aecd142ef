import { phoneWith } from './phone.fixture';
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { describeLosses } from '../../models/backup/losses';
import { PhoneSqlite } from '../database/phone-sqlite.fixture';
import { allRows, fullFamily } from '../family/full-family.fixture';
import { Media } from '../media/media';
import { Backups } from './backups';
import { MissingMedia } from './missing-media';

const FAMILY = fullFamily({ days: 3 });
const counts = (sqlite) => Object.values(allRows(sqlite)).map((rows) => rows.length);

it.each(['format-1', 'format-2', 'format-2-runs'])(
  '%s on a full disk is backed up just as it would have been migrated',
  async (name) => {
    const old = new PhoneSqlite(readFileSync(`${import.meta.dirname}/../database/released/${name}.db`));
    const times = { startTime: '05:00', endTime: '07:00' };
    old.rows("INSERT OR REPLACE INTO settings VALUES ('usualTimes', ?);", [
      JSON.stringify({ morning: times, afterSchool: times, bedtime: times }),
    ]);
    old.rows("DELETE FROM settings WHERE name NOT IN ('usualTimes', 'soundOn');");
    // Format 1 told a deleted task, and a run of nothing else, only by their having no stars.
    if (name === 'format-1')
      old.rows('UPDATE runs SET stars = 0 WHERE id = 1; UPDATE closed_tasks SET stars = 0 WHERE run_id = 1;');
    const migrated = (await phoneWith({ file: old.file() })).sqlite;
    // It is the device's, and no backup holds it.
    migrated.rows("DELETE FROM settings WHERE name = 'hadOnlyEnglish';");
    const wanted = allRows(migrated);

    old.diskFull = true;
    const app = await phoneWith({ sqlite: old });
    const zip = await app.backUp();
    expect([app.problem, app.get(Backups).latest().unread]).toEqual(['upgradeFailed', []]);
    const other = await phoneWith();
    await other.restore(zip);
    expect(allRows(other.sqlite)).toEqual(wanted);
    expect(other.settings.get('defaultTimes').morning).toEqual(times);
  },
);

it('one damaged setting leaves the app open and the PIN on', async () => {
  const sqlite = new PhoneSqlite(FAMILY.file);
  sqlite.rows(`INSERT OR REPLACE INTO settings VALUES ('draft', '{"url'), ('pin', '"4821"');`);
  const app = await phoneWith({ ...FAMILY, sqlite });
  expect([app.problem, app.gate.hasPin(), app.settings.get('draft')]).toEqual([null, true, null]);
  await app.restore(await app.backUp());
  expect([app.gate.hasPin(), app.disk.media.names().length]).toEqual([true, FAMILY.media.size]);
});

it.each([
  ['UPDATE routines SET weekdays = 999;', 'routines'],
  ["UPDATE routines SET start_time = '?', end_time = '?', tint = 'x';", 'routines'],
  ["UPDATE tasks SET weekdays = 999, steps = '[{', stars = 77;", 'routines'],
  ["UPDATE children SET avatar = 'x', buddy = 'y', name = '';", 'children'],
])('every damaged value of a row is blanked, and no row is lost: %s', async (damage, part) => {
  const app = await phoneWith(FAMILY);
  const before = counts(app.sqlite);
  app.sqlite.rows(damage);
  const zip = await app.backUp();
  expect(app.get(Backups).latest().unread).toEqual([part]);
  await app.restore(zip);
  expect(counts(app.sqlite)).toEqual(before);
});

it('says so when a whole child is left out, on backing up and on restoring', async () => {
  const app = await phoneWith(FAMILY);
  app.sqlite.rows("PRAGMA foreign_keys = OFF; UPDATE children SET id = 'child 01' WHERE id = 'child-01';");
  const checked = await app.check(await app.backUp());
  expect(checked.children).toHaveLength(1);
  for (const losses of [checked, app.get(Backups).latest()])
    expect(describeLosses(losses)[0]).toContain('At least one child could not be read');
});

it('a run that loses its place has no cheer due', async () => {
  const app = await phoneWith(FAMILY);
  app.sqlite.rows("UPDATE runs SET place = '{x', cheer_due = 1;");
  await app.restore(await app.backUp());
  expect(app.sqlite.rows('SELECT DISTINCT place, cheer_due FROM runs;')).toEqual([
    { place: null, cheer_due: 0 },
  ]);
});

it('tells of a lost file after earlier losses were made good', async () => {
  const app = await phoneWith(FAMILY);
  const missing = app.get(MissingMedia);
  await app.settings.save('missingMediaSeen', 3);
  await missing.look();
  app.disk.media.set(app.disk.media.names()[0], Buffer.alloc(0));
  await missing.look();
  expect([missing.names().length, missing.isNew()]).toEqual([1, true]);
});

it('no sweep touches the files of a family that did not load', async () => {
  const sqlite = new PhoneSqlite(FAMILY.file);
  sqlite.rows("UPDATE tasks SET steps = '[{', photo = NULL, voice = NULL;");
  const app = await phoneWith({ ...FAMILY, sqlite });
  const media = app.get(Media);
  await media.withoutSweeping(() => media.sweep());
  await media.sweepAfterEditing();
  expect([app.problem, app.disk.media.names().length]).toEqual(['unreadable', FAMILY.media.size]);
});
