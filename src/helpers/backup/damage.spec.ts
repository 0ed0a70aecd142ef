import { closedAt, phoneWith } from './phone.fixture';
import { readFileSync } from 'node:fs';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { describeLosses } from '../../models/backup/losses';
import { Refusal } from '../../models/refusal';
import { DatabaseFile } from '../database/database-file';
import { PhoneSqlite } from '../database/phone-sqlite.fixture';
import { FreshStart } from '../family/fresh-start';
import { allRows, fullFamily } from '../family/full-family.fixture';
import { Backups } from './backups';
import { Restores } from './restores';

const PAGE = 4096;
const zeroed = (file, page) => Buffer.from(file).fill(0, page * PAGE, (page + 1) * PAGE);
const pagesOf = (file) => Array.from({ length: file.length / PAGE }, (_, page) => page);
const rowCount = (sqlite) => Object.values(allRows(sqlite)).flat().length;
const pageWith = (file, text) => Math.floor(file.lastIndexOf(text) / PAGE);

const source = await phoneWith(fullFamily({ names: ['New'], days: 2 }));
const [GOOD, WANTED] = [await source.backUp(), source.stored()];
const CHECKED = await source.check(GOOD);
const FAMILY = fullFamily({ names: ['Kit', 'Sam'], days: 40 });
const ROWS = rowCount(new PhoneSqlite(FAMILY.file));

/** Checking a file is a good part of a restore's time, and one check serves any number of them. */
const restore = (app, checked) => app.get(Restores).restore(checked, () => undefined);

function markAsHavingAFamily() {
  const marks = new Map([['hasFamily', '']]);
  vi.stubGlobal('localStorage', {
    getItem: (name) => marks.get(name) ?? null,
    setItem: (name, value) => marks.set(name, value),
    removeItem: (name) => marks.delete(name),
  });
  onTestFinished(() => void vi.unstubAllGlobals());
}

describe.each(['android', 'ios'])('with each page of the database zeroed in turn, on %s', (platform) => {
  const damagedAt = (page) => phoneWith({ ...FAMILY, file: zeroed(FAMILY.file, page), platform });

  it('the app opens or explains, keeps every photo, and a good backup then restores', async () => {
    const problems = new Set();
    for (const page of pagesOf(FAMILY.file)) {
      const app = await damagedAt(page);
      problems.add(app.problem);
      expect(app.disk.media.names()).toHaveLength(FAMILY.media.size);
      await restore(app, CHECKED);
      expect([app.stored(), app.children.all()[0].name, app.sqlite.files.size]).toEqual([WANTED, 'New', 1]);
    }
    expect(problems).toEqual(new Set([null, 'unreadable']));
  });

  it('Delete all data leaves nothing', async () => {
    for (const page of pagesOf(FAMILY.file)) {
      const app = await damagedAt(page);
      expect(await app.get(FreshStart).eraseEverything()).toBe(app.problem === null);
      expect([app.children.all(), rowCount(app.sqlite), app.disk.media.names()]).toEqual([[], 0, []]);
      expect(app.sqlite.file().includes('Kit')).toBe(false);
    }
  });

  it('Back up saves what can be read, says so just when rows are lost, and the file restores @slow', async () => {
    const kept = [];
    for (const page of pagesOf(FAMILY.file)) {
      const app = await damagedAt(page);
      const zip = await app.backUp().catch((error) => error);
      if (zip instanceof Refusal) continue;
      const { unread, foundDamage } = app.get(Backups).latest();
      const checked = await app.check(zip);
      expect(checked.unread).toEqual(unread);
      await restore(app, checked);
      const rows = rowCount(app.sqlite);
      expect([page, unread.length > 0, foundDamage]).toEqual([page, rows < ROWS, true]);
      kept.push(rows / ROWS);
    }
    // Only the schema's pages and the children's leave nothing, and only the top page of a history table most of it.
    expect(pagesOf(FAMILY.file).length - kept.length).toBeLessThanOrEqual(4);
    expect(kept.filter((share) => share < 0.7).length).toBeLessThanOrEqual(2);
    expect(kept.filter((share) => share < 1).length).toBeGreaterThan(15);
  });
});

it('reads between two damaged pages of one table', async () => {
  const { file } = fullFamily({ names: ['Kit'], days: 200 });
  const holding = pagesOf(file).filter(
    (page) => file[page * PAGE] === 0x0a && file.subarray(page * PAGE, (page + 1) * PAGE).includes('done'),
  );
  const app = await phoneWith({ file: zeroed(zeroed(file, holding[3]), holding.at(-4)) });
  await app.restore(await app.backUp());
  const lost = rowCount(new PhoneSqlite(file)) - rowCount(app.sqlite);
  expect([holding.length > 20, lost > 50, lost < 200]).toEqual([true, true, true]);
});

it('a format 2 database that is too damaged to migrate keeps its PIN, and is backed up and restored', async () => {
  const sqlite = new PhoneSqlite(readFileSync(`${import.meta.dirname}/../database/released/format-2.db`));
  sqlite.rows(`DELETE FROM settings WHERE name = 'pin'; INSERT INTO settings VALUES ('pin', '"4821"');`);
  const [{ rootpage }] = sqlite.rows("SELECT rootpage FROM sqlite_master WHERE name = 'closed_tasks';");
  const file = sqlite.file();
  const whole = await phoneWith({ file });
  const wanted = [whole.get(Restores).onDevice(), allRows(whole.sqlite).tasks];

  const app = await phoneWith({ file: zeroed(file, rootpage - 1) });
  expect([app.problem, app.gate.hasPin()]).toEqual(['unreadable', true]);
  const zip = await app.backUp();
  expect(app.get(Backups).latest().unread).toEqual(['history']);
  await app.restore(zip);
  const after = await phoneWith(app);
  expect([after.get(Restores).onDevice(), allRows(after.sqlite).tasks, after.gate.hasPin()]).toEqual([
    ...wanted,
    true,
  ]);
});

it.each([
  ["UPDATE children SET avatar = 'li0n' WHERE id = 'child-00';", 'a child’s details', 0],
  ["UPDATE tasks SET picture = 'sh1rt';", 'routines or tasks', 0],
  ["UPDATE tasks SET steps = '[{' WHERE id = (SELECT MAX(id) FROM tasks);", 'routines or tasks', 0],
  ["UPDATE routines SET end_time = '0?:00';", 'routines or tasks', 0],
  ["UPDATE calm_sessions SET day = '2027-01-1?' WHERE id = 'calm';", 'history', 1],
  ['UPDATE redemptions SET cost = 999;', 'rewards', 1],
  ["UPDATE settings SET value = '7' WHERE name = 'soundOn';", 'settings', 1],
])(
  'a damaged value is found when the backup is made, which then restores: %s',
  async (damage, words, lost) => {
    const family = fullFamily({ days: 3 });
    const sqlite = new PhoneSqlite(family.file);
    const rows = rowCount(sqlite);
    sqlite.rows(damage);
    const app = await phoneWith({ ...family, sqlite });
    const zip = await app.backUp();
    expect(describeLosses(app.get(Backups).latest())).toEqual([expect.stringContaining(words)]);
    await app.restore(zip);
    expect(rowCount(sqlite)).toBe(rows - lost);
  },
);

describe('a restore', () => {
  const OLD = fullFamily({ names: ['Old'], days: 10 });
  const damaged = zeroed(OLD.file, pageWith(OLD.file, 'done'));

  it.each(['diskFull', 'rename'])('over damaged data that fails by %s leaves it as it was', async (fault) => {
    const app = await phoneWith({ ...OLD, file: damaged });
    const rename = app.disk.rename.bind(app.disk);
    if (fault === 'diskFull') app.sqlite.diskFull = true;
    else
      app.disk.rename = (options) =>
        /spare/.test(options.from) ? Promise.reject(new Error('full')) : rename(options);
    await expect(app.restore(GOOD)).rejects.toThrow();
    expect([app.sqlite.file().equals(damaged), app.children.all()[0].name]).toEqual([true, 'Old']);
  });

  it.each([
    ['sound data', OLD.file],
    ['a damaged page', damaged],
    ['a damaged header', zeroed(OLD.file, 0)],
  ])(
    'over %s leaves what was there or the whole new family, wherever the app is closed @slow',
    async (_, file) => {
      markAsHavingAFamily();
      const outcomes = [];
      // The app is closed at each call to a plugin in turn, until a restore gets through them all.
      for (let moment = 0, finished = false; !finished; moment++) {
        const app = await phoneWith({ ...OLD, file });

        finished = await closedAt(app, moment, () => restore(app, CHECKED));
        const after = await phoneWith(app);
        const isNew = after.children.all()[0]?.name === 'New';
        if (isNew) expect([after.problem, after.stored()]).toEqual([null, WANTED]);
        else {
          expect(after.sqlite.file().equals(file)).toBe(true);
          for (const [name, bytes] of OLD.media) expect(after.disk.media.get(name)).toBe(bytes);
        }
        await (after.problem
          ? after.get(FreshStart).eraseEverything()
          : after.get(DatabaseFile).removeSpare());
        expect(after.sqlite.files.size).toBe(1);
        outcomes.push(isNew);
      }
      expect(outcomes.length).toBeGreaterThan(30);
      expect(outcomes).toEqual(outcomes.toSorted());
      expect([outcomes[0], outcomes.at(-1)]).toEqual([false, true]);
    },
  );
});
