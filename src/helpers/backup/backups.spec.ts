import { phoneWith } from './phone.fixture';
import { readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { ROWS } from '../../models/backup/backup-rows';
import { describeLosses } from '../../models/backup/losses';
import { compareChildren, describeSetbacks } from '../../models/backup/restore-changes';
import { HOUR } from '../../models/day';
import { FORMAT } from '../../models/formats/format';
import { MIGRATIONS } from '../database/migrations';
import { allRows, fullFamily } from '../family/full-family.fixture';
import { Media } from '../media/media';
import { Backups } from './backups';
import { MissingMedia } from './missing-media';
import { Restores } from './restores';

async function expectRoundTrip(app) {
  const before = app.stored();
  const zip = await app.backUp();
  await app.family.deleteEverything();
  await vi.waitFor(() => expect(app.disk.media.names()).toEqual([]));
  expect(Object.values(allRows(app.sqlite)).flat()).toEqual([]);
  await app.restore(zip);
  expect(app.stored()).toEqual(before);
}

describe('back up, Delete all data, restore', () => {
  it('knows every table and column of the schema', async () => {
    const { sqlite } = await phoneWith();
    const columns = (table) => sqlite.rows(`PRAGMA table_info(${table});`).map(({ name }) => name);
    expect(Object.entries(ROWS).map(([table, { entries }]) => [table, Object.keys(entries).sort()])).toEqual(
      Object.keys(allRows(sqlite)).map((table) => [table, columns(table).sort()]),
    );
    expect(FORMAT).toBe(MIGRATIONS.length);
  });

  it('keeps a new family the same', async () => {
    const app = await phoneWith();
    await app.addChild(`'); DROP "🦄" ? --`);
    await expectRoundTrip(app);
    expect(app.children.all()).toHaveLength(1);
  });

  it('keeps every row and file of three years and 200 photos the same @slow', async () => {
    const app = await phoneWith(fullFamily({ days: 1096, photos: 200, photoBytes: 20_000 }));
    const earned = app.runs.earningsOf('child-00');
    expect(Object.entries(allRows(app.sqlite)).filter(([, rows]) => rows.length === 0)).toEqual([]);
    expect(app.disk.media.names()).toHaveLength(201);
    await expectRoundTrip(app);
    expect(app.runs.earningsOf('child-00')).toEqual(earned);
  });

  it('keeps a family that release 0.1 wrote the same, mid-run and after an edit', async () => {
    const file = readFileSync(`${import.meta.dirname}/../database/released/format-1.db`);
    const app = await phoneWith({ file }, Date.parse('2027-01-16T12:00Z'));
    const [{ id }] = app.children.all();
    const [, , bedtime] = app.routines.of(id);
    await app.edits.deleteTask(bedtime, bedtime.tasks[0].id);
    await app.runs.start(app.routines.of(id)[0], '2027-01-16');
    const { rows } = app.stored();
    const zip = await app.backUp();
    await app.restore(zip);
    expect(app.stored().rows).toEqual(rows);
  });
});

describe('a backup', () => {
  it('leaves out the gate, the PIN, drafts and any setting that is not known to be the family’s', async () => {
    const app = await phoneWith(fullFamily());
    await app.settings.save('crashReports', true);
    await app.settings.save('newSecret', 'x');
    await app.gate.setPin('4821');
    app.gate.answer('0000');
    await app.draft.keep('/grown-up/child', { name: 'Half-typed' });
    const files = Object.entries(unzipSync(await app.backUp()));
    const [, settings] = files.find(([path]) => path.endsWith('settings.json'));
    expect(JSON.parse(strFromU8(settings)).map(({ name }) => name)).toEqual(['defaultTimes', 'soundOn']);
  });

  it('is made without photos and voice-overs that have gone missing, and says how many', async () => {
    const app = await phoneWith(fullFamily());
    const [first, second, , voice] = app.disk.media.names();
    app.disk.media.set(first, Buffer.alloc(0));
    for (const name of [second, voice]) app.disk.media.delete(name);
    const words = ['2 photos are missing.', '1 voice-over is missing.'];
    const checked = await app.check(await app.backUp());
    expect([describeLosses(app.get(Backups).latest()), describeLosses(checked)]).toEqual([words, words]);

    const missing = app.get(MissingMedia);
    await missing.look();
    expect([missing.names().length, missing.isNew()]).toEqual([3, true]);
    await missing.noteSeen();
    expect(missing.isNew()).toBe(false);
  });

  it.each([
    ['ios', { target: 'com.apple.DocumentManagerUICore.SaveToFiles' }, 'saved'],
    ['ios', {}, 'offered'],
    ['ios', { cancels: true }, 'notSent'],
    ['android', {}, 'offered'],
    ['android', { takesQuietly: true }, 'offered'],
  ])('shared on %s with %j is %s, and counts only once saved', async (platform, choice, delivery) => {
    const app = await phoneWith({ ...fullFamily(), platform });
    Object.assign(app.share, choice);
    await app.backUp();
    expect([app.get(Backups).latest().delivery, app.settings.get('lastBackup') !== null]).toEqual([
      delivery,
      delivery === 'saved',
    ]);
  });

  it('stays for the other app to read, through a sweep, another backup, Delete all data and a quick restart', async () => {
    const app = await phoneWith({ ...fullFamily(), platform: 'android' });
    app.share.takesQuietly = true;
    const [zip, start] = [await app.backUp(), Date.now()];
    await app.setClock(start + 3 * HOUR);
    app.access.unlock();
    await app.get(Media).sweep();
    const second = await app.backUp();
    await app.family.deleteEverything();
    await app.get(Backups).forget();
    await app.get(Media).sweep();
    const held = () => app.share.sent.map(({ bytes }) => bytes);
    expect([zip.length > 0, ...held()]).toEqual([true, zip, second]);
    await phoneWith(app, start + 3.5 * HOUR);
    expect(held()).toEqual([undefined, second]);
    await phoneWith(app, start + 5 * HOUR);
    expect([...app.disk.files.keys()]).toEqual([]);
  });

  it('that is finished behind the gate waits, and is sent after it', async () => {
    const app = await phoneWith(fullFamily());
    expect(await app.backUp(() => app.appState.left.next(null))).toBeNull();
    expect(app.get(Backups).latest().delivery).toBe('notSent');
    app.access.unlock();
    await app.get(Backups).sendAgain(() => undefined);
    expect((await app.check(app.share.sent[0].bytes)).children).toHaveLength(2);
  });

  it('that has waited for an hour is made again, with the stars earned since', async () => {
    const app = await phoneWith();
    const kit = await app.addChild('Kit', { title: 'A' });
    await app.backUp(() => app.appState.left.next(null));
    await app.setClock(Date.now() + HOUR);
    await app.runs.start(app.routines.get(kit), '2027-01-11');
    await app.runs.finishTask({ ...kit, day: '2027-01-11' }, 'Kit-A');
    app.access.ask();
    app.access.unlock();
    await app.get(Backups).sendAgain(() => undefined);
    expect((await app.check(app.share.sent[0].bytes)).children).toMatchObject([{ stars: 1 }]);
  });

  it('holds the photo that only a run names while it can be played, and does not miss it afterwards', async () => {
    const app = await phoneWith(fullFamily());
    await app.runs.start(app.routines.of('child-00')[0], '2027-01-11');
    app.sqlite.rows(
      "UPDATE tasks SET steps = '[]', voice = NULL; UPDATE rewards SET photo = NULL; DELETE FROM redemptions;",
    );
    expect((await app.check(await app.backUp())).mediaNames).not.toEqual([]);
    const later = await phoneWith(app, Date.now() + 48 * HOUR);
    const { mediaNames, missingMedia } = await later.check(await later.backUp());
    expect([mediaNames, missingMedia, later.get(Backups).latest().missingMedia]).toEqual([[], [], []]);
  });

  it('reports its progress, and crosses the bridge in pieces', async () => {
    const app = await phoneWith(fullFamily({ photos: 40, photoBytes: 200_000 }));
    const [shares, append] = [[], vi.spyOn(app.disk, 'appendFile')];
    await app.backUp((share) => shares.push(share));
    expect([shares.length > 40, shares.at(-1), shares]).toEqual([true, 1, shares.toSorted((a, b) => a - b)]);
    expect(Math.max(...append.mock.calls.map(([{ data }]) => data.length))).toBeLessThan(2_000_000);
  });

  it('does not count if the share sheet is closed, the gate has closed or the disk is full', async () => {
    const app = await phoneWith(fullFamily());
    const files = [...app.disk.files.keys()];
    app.share.cancels = true;
    expect(await app.backUp()).toBeNull();
    app.share.cancels = false;
    expect(await app.backUp(() => app.appState.left.next(null))).toBeNull();
    app.disk.freeBytes = 1000;
    await expect(app.backUp()).rejects.toThrow('No space');
    expect([app.get(Backups).lastMade(), app.share.sent, [...app.disk.files.keys()]]).toEqual([
      null,
      [],
      files,
    ]);
  });

  it('is due once there is a month of history that none holds', async () => {
    expect(await (await phoneWith(fullFamily({ days: 28 }))).get(Backups).isDue()).toBe(false);
    const app = await phoneWith(fullFamily({ days: 31 }));
    const backups = app.get(Backups);
    expect(await backups.isDue()).toBe(true);
    await app.backUp();
    expect(await backups.isDue()).toBe(true);
    await backups.note('saved');
    await app.setClock(Date.parse('2027-06-01T12:00Z'));
    expect(await backups.isDue()).toBe(false);
    await app.runs.start(app.routines.of('child-00')[0], '2027-06-01');
    expect(await backups.isDue()).toBe(false);
    await app.setClock(Date.now() + 31 * 24 * HOUR);
    expect(await backups.isDue()).toBe(true);
  });
});

describe('a restore', () => {
  it("keeps this device's PIN, gate and choice of crash reports, and drops its draft and files", async () => {
    const first = await phoneWith(fullFamily());
    await first.settings.save('crashReports', true);
    const [zip, { files }] = [await first.backUp(), first.stored()];
    const app = await phoneWith(fullFamily({ names: ['Old'] }));
    await app.gate.setPin('4821');
    app.gate.answer('0000');
    await app.draft.keep('/grown-up/child', { name: 'Half-typed' });
    await app.restore(zip);
    expect(app.sqlite.rows('SELECT name FROM settings;').map(({ name }) => name)).toEqual([
      'defaultTimes',
      'gate',
      'lastBackup',
      'pin',
      'pinOffered',
      'soundOn',
    ]);
    expect([app.gate.answer('4821'), app.draft.kept, app.stored().files]).toEqual([true, null, files]);
    expect(app.sqlite.file().includes('Old')).toBe(false);
  });

  it.each(['files', 'rows'])('changes nothing if the disk fills while it writes the %s', async (part) => {
    const zip = await (await phoneWith(fullFamily())).backUp();
    const app = await phoneWith(fullFamily({ names: ['Old'] }));
    const before = app.stored();
    if (part === 'files') app.disk.freeBytes = 5000;
    else app.sqlite.diskFull = true;
    await expect(app.restore(zip)).rejects.toThrow(/space|full/);
    expect([app.stored(), app.children.all()[0].name]).toEqual([before, 'Old']);
  });

  it.each([
    ['header', 0, 100],
    ['tables', 4096, undefined],
  ])('replaces a database with damaged %s', async (_, from, to) => {
    const first = await phoneWith(fullFamily());
    const [zip, wanted] = [await first.backUp(), first.stored()];
    const app = await phoneWith({ file: fullFamily({ names: ['Old'] }).file.fill(7, from, to) });

    expect(app.problem).toBe('unreadable');
    await app.restore(zip);
    expect(app.stored()).toEqual(wanted);
  });

  it('that fails over lost data sweeps no photo, since those may be all that is left', async () => {
    const zip = await (await phoneWith(fullFamily())).backUp();
    vi.stubGlobal('localStorage', { getItem: () => '' });
    onTestFinished(() => void vi.unstubAllGlobals());
    const { media } = fullFamily({ names: ['Old'] });
    const app = await phoneWith({ media });
    app.sqlite.diskFull = true;
    await expect(app.restore(zip)).rejects.toThrow('full');
    expect([app.problem, app.disk.media.names()]).toEqual([
      'lost',
      expect.arrayContaining([...media.keys()]),
    ]);
  });

  it('reads a picked file once, since one from a cloud drive can stop answering', async () => {
    const app = await phoneWith(fullFamily());
    const zip = new Blob([await app.backUp()]);
    let reads = 0;
    const once = (read) =>
      reads++ === 0 ? read() : Promise.reject(new DOMException('', 'NotReadableError'));
    const picked = {
      size: zip.size,
      stream: () => once(() => zip.stream()),
      slice: (...range) => ({ arrayBuffer: () => once(() => zip.slice(...range).arrayBuffer()) }),
    };
    const restores = app.get(Restores);
    await app.family.deleteEverything();
    await restores.restore(await restores.check(picked, () => undefined), () => undefined);
    expect(app.children.all()).toHaveLength(2);
  });

  it('says first who would lose stars, or be erased', async () => {
    const zip = await (await phoneWith(fullFamily({ names: ['Kit'], days: 2 }))).backUp();
    const app = await phoneWith(fullFamily({ names: ['Kit', 'Sam'], days: 5 }));
    const [{ children }, onDevice] = [await app.check(zip), app.get(Restores).onDevice()];
    expect(describeSetbacks(compareChildren(children, onDevice))).toEqual([
      `Kit will go from ${onDevice[0].stars} stars to ${children[0].stars} stars.`,
      'Sam is not in the backup, and will be erased.',
    ]);
    expect(describeSetbacks(compareChildren(onDevice, children))).toEqual([]);
  });

  it('writes a file again that is cut short, or damaged at the same size', async () => {
    const app = await phoneWith(fullFamily());
    const [zip, { files }] = [await app.backUp(), app.stored()];
    const [name, other] = app.disk.media.names();
    app.disk.media.set(other, Buffer.alloc(app.disk.media.get(other).length));
    app.disk.media.set(name, app.disk.media.get(name).subarray(0, 100));
    await app.restore(zip);
    expect(app.stored().files).toEqual(files);
  });

  it('leaves nothing of the old family readable in the file', async () => {
    const zip = await (await phoneWith(fullFamily({ names: ['New'], days: 1 }))).backUp();
    const app = await phoneWith();
    await app.addChild(
      'Old',
      ...Array.from({ length: 50 }, (_, at) => ({
        title: `Secret ${at}`,
        steps: Array(10).fill('Secret '.repeat(10)),
      })),
    );
    await app.restore(zip);
    expect(app.sqlite.file().includes('Secret')).toBe(false);
  });
});
