import { newDisk } from '../device/files.fixture';
import { launch } from '../launch.fixture';
import { Capacitor } from '@capacitor/core';
import { firstValueFrom, Subject } from 'rxjs';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { HOUR } from '../../models/day';
import { mediaIn } from '../../models/media/media';
import { NEW_STEP } from '../../models/routines/task';
import { wholeTask } from '../../models/routines/task.fixture';
import { Database } from '../database/database';
import { PhoneSqlite } from '../database/phone-sqlite.fixture';
import { insertRedemption } from '../database/reward-edit-rows';
import { sql } from '../database/sql';
import { Files } from '../device/files';
import { Copies } from '../routines/copies';
import { Media } from './media';
import { Sweeps } from './sweeps';

const MORNING = new Date(2027, 0, 11, 7, 30).getTime();
const PHOTO = new Blob(['pixels'], { type: 'image/jpeg' });
const voice = (file: string) => ({ file, mimeType: 'audio/aac' });

let disk;
beforeEach(() => void (disk = newDisk()));

const stored = () => disk.media.names().sort();
const plant = (...names: string[]) => names.forEach((name) => disk.media.set(name, Buffer.from(name)));

/** Starts the app as far as the end of its first sweep. */
async function start(sqlite?: PhoneSqlite, time = MORNING) {
  const app = await launch(sqlite && new PhoneSqlite(sqlite.file()), time);
  const media = app.get(Media);
  const swept = async () => {
    await app.get(Database).read(async () => undefined);
    await media.withoutSweeping(async () => undefined);
  };
  void media.sweep();
  await app.family.loaded;
  await swept();
  return { ...app, media, swept };
}

describe('files', () => {
  it("of a copied task outlive its original's child", async () => {
    const app = await start();
    plant('a.jpg', 'a.aac', 'b.jpg');
    const kit = await app.addChild(
      'Kit',
      { title: 'A', photo: 'a.jpg', voice: voice('a.aac') },
      { title: 'B', photo: 'b.jpg' },
    );
    await app.get(Copies).copyTask(kit, app.routines.get(kit).tasks[0], (await app.addChild('Sam')).childId);
    await app.family.deleteChild(kit.childId);
    await app.swept();
    expect(stored()).toEqual(['a.aac', 'a.jpg']);
  });

  it('come back as they were written, with their type and size', async () => {
    const app = await start();
    const bytes = Uint8Array.from({ length: 100_001 }, (_, at) => at * 7);
    const name = await app.media.add(new Blob([bytes], { type: 'audio/webm;codecs=opus' }));
    expect(await app.get(Files).list()).toEqual([{ name, size: 100_001 }]);
    const content = await (await fetch(await app.media.urlOf(name))).blob();
    expect(content.type).toBe('audio/webm');
    expect(Buffer.from(await content.arrayBuffer()).equals(bytes)).toBe(true);
    disk.media.delete(name);
    expect(await app.media.urlOf(name)).toBeNull();
  });

  it('are never reached by a name that holds a path', async () => {
    const app = await start();
    await expect(app.get(Files).write('../escape.jpg', PHOTO)).rejects.toThrow('Not the name');
    expect(disk.files.size).toBe(0);
  });

  it('include a scratch file, which a start some hours later removes', async () => {
    const app = await start();
    const scratch = await app.get(Files).startScratch('family.zip');
    for (const piece of ['a', 'bc']) await scratch.append(new Blob([piece]));
    expect(disk.files.get(scratch.uri.replace('file://', '')).toString()).toBe('abc');
    await start(app.sqlite, MORNING + 2 * HOUR);
    expect(disk.files.size).toBe(0);
  });
});

describe('the sweep', () => {
  it('keeps what a child, task, step, reward or draft names, and nothing else', async () => {
    const app = await start();
    const named = ['child.jpg', 'draft.jpg', 'reward.jpg', 'step.aac', 'step.jpg', 'task.aac', 'task.jpg'];
    plant(...named, 'stray.jpg');
    const steps = [{ ...NEW_STEP, text: 'Left', photo: 'step.jpg', voice: voice('step.aac') }];
    const { childId } = await app.addChild('Kit', {
      title: 'Shoes',
      photo: 'task.jpg',
      voice: voice('task.aac'),
      steps,
    });
    await app.childEdits.update(childId, { ...app.children.find(childId), photo: 'child.jpg' });
    const reward = sql(
      "INSERT INTO rewards (id, position, title, picture, photo, cost, for_everyone) VALUES ('r', 0, 'Park', 'star', 'reward.jpg', 5, 1);",
    );
    await app.get(Database).commit(() => [{ statements: [reward] }]);
    await app.draft.keep('/editor', { steps: [{ photo: 'draft.jpg' }] });
    const again = await start(app.sqlite);
    expect(stored()).toEqual(named);
    disk.media.delete('step.jpg');
    expect(await again.media.photos()).toEqual(['draft.jpg', 'child.jpg', 'task.jpg', 'reward.jpg']);
  });

  it('keeps the photo of a redeemed reward that has gone, and one in a column that it has never heard of', async () => {
    const app = await start();
    const { childId } = await app.addChild('Kit');
    plant('redeemed.jpg', 'new.jpg', 'stray.jpg');
    const entry = {
      id: 'r',
      childId,
      rewardId: 'gone',
      title: 'stray.jpg',
      titleKey: null,
      picture: 'star',
      cost: 1,
      redeemedAt: 1,
    };
    app.sqlite.executeSet({
      set: [
        insertRedemption({ ...entry, photo: 'redeemed.jpg' }),
        sql(`ALTER TABLE children ADD later TEXT DEFAULT '{"cards":["new.jpg"]}';`),
      ],
    });
    await start(app.sqlite);
    expect(stored()).toEqual(['new.jpg', 'redeemed.jpg']);
  });

  it("keeps a replaced photo for as long as today's run shows it", async () => {
    let app = await start();
    plant('old.jpg');
    const routineKey = await app.addChild('Kit', { title: 'Socks' }, { title: 'Shoes', photo: 'old.jpg' });
    const [offer] = app.agendas.of(routineKey.childId).offers;
    await app.agendas.start(offer);
    await app.runs.finishTask(offer, 'Kit-Socks');
    await app.edits.saveTask(routineKey, wholeTask({ title: 'Shoes' }), 'Kit-Shoes');
    app = await start(app.sqlite);
    expect(stored()).toEqual(['old.jpg']);
    await app.runs.finishTask(offer, 'Kit-Shoes');
    await start(app.sqlite);
    expect(stored()).toEqual([]);
  });

  it("takes a deleted child's files but not those a sibling shares, and then all with all data", async () => {
    const app = await start();
    const [own, shared] = [await app.media.add(PHOTO), await app.media.add(PHOTO)];
    const kit = await app.addChild('Kit', { title: 'A', photo: own }, { title: 'B', photo: shared });
    await app.addChild('Sam', { title: 'B', photo: shared });
    await app.family.deleteChild(kit.childId);
    await app.swept();
    expect(stored()).toEqual([shared]);
    await app.draft.keep('/editor', { photo: await app.media.add(PHOTO) });
    await app.family.deleteEverything();
    await app.swept();
    expect(stored()).toEqual([]);
    expect(await app.media.urlOf(shared)).toBeNull();
  });

  it.each([
    ['android', ['/app/external/Pictures/JPEG_20270111_073000_1.jpg', '/app/cache/recording-1.aac']],
    ['ios', ['/app/tmp/recording-1.m4a', '/app/tmp/recording-1-segment-2.m4a']],
  ])('takes what a cut-off capture or recording left on %s with all data', async (platform, leftovers) => {
    const app = await start();
    const getPlatform = vi.spyOn(Capacitor, 'getPlatform').mockReturnValue(platform);
    onTestFinished(() => getPlatform.mockRestore());
    disk.folders.add('/app/external/Pictures');
    for (const path of [...leftovers, '/app/cache/another-plugin']) disk.files.set(path, Buffer.from(path));
    // A photo that Android restarted the app behind is still on its way from there.
    await app.media.sweep();
    expect(disk.files.size).toBe(3);
    await app.family.deleteEverything();
    await app.swept();
    expect([...disk.files.keys()]).toEqual(['/app/cache/another-plugin']);
  });

  it('waits while an undo is on offer, and spares a file that only an open editor names', async () => {
    const app = await start();
    plant('kit.jpg', 'sam.jpg');
    const kit = await app.addChild('Kit', { title: 'A', photo: 'kit.jpg' });
    const sam = await app.addChild('Sam', { title: 'B', photo: 'sam.jpg' });
    const undo = await app.edits.deleteTask(kit, 'Kit-A');
    const unsaved = await app.media.withoutSweeping(async () => {
      await app.family.deleteChild(sam.childId);
      await undo();
      return app.media.add(PHOTO);
    });
    expect(stored()).toEqual(['kit.jpg', unsaved].sort());
  });

  it('leaves every file alone when the database cannot be opened', async () => {
    plant('only-copy.jpg');
    const app = await launch(
      new PhoneSqlite(Buffer.from('not a database, though long enough to look like one')),
    );
    void app.get(Media).sweep();
    await new Promise((resolve) => setTimeout(resolve, 20));
    expect([app.problem, stored()]).toEqual(['unreadable', ['only-copy.jpg']]);
  });

  it('removes the half of a file that fitted on a full disk', async () => {
    const app = await start();
    disk.freeBytes = 3;
    await expect(app.media.add(PHOTO)).rejects.toThrow('ENOSPC');
    expect(stored()).toHaveLength(1);
    await start(app.sqlite);
    expect(stored()).toEqual([]);
  });
});

describe('without a restart', () => {
  /** Kit is at Shoes, whose photo and recording the routine itself no longer has. */
  async function startWithOldCopies() {
    const app = await start();
    plant('old.jpg', 'old.aac');
    const shoes = { title: 'Shoes', photo: 'old.jpg', voice: voice('old.aac') };
    const routineKey = await app.addChild('Kit', { title: 'Socks' }, shoes);
    const [offer] = app.agendas.of(routineKey.childId).offers;
    await app.agendas.start(offer);
    await app.runs.finishTask(offer, 'Kit-Socks');
    await app.edits.saveTask(routineKey, wholeTask({ title: 'Shoes' }), 'Kit-Shoes');
    return { ...app, offer, sweeps: app.get(Sweeps) };
  }
  const aMomentLater = async (app) => {
    await vi.advanceTimersByTimeAsync(2000);
    await app.swept();
    return stored();
  };

  it.each([1, 9])("an unfinished run's files go once its day is over, seen %i days on", async (days) => {
    const app = await startWithOldCopies();
    app.sweeps.soon();
    expect(await aMomentLater(app)).toEqual(['old.aac', 'old.jpg']);
    await app.setClock(new Date(2027, 0, 12, 3, 59).getTime());
    expect(await app.media.photos()).toEqual(['old.jpg']);
    await app.setClock(new Date(2027, 0, 11 + days, 4).getTime());
    expect([await app.media.named(), await app.media.photos()]).toEqual([[], []]);
    expect(await aMomentLater(app)).toEqual([]);
  });

  it('an open editor keeps its files, and its draft keeps those that it still names', async () => {
    const app = await start();
    const close = app.get(Sweeps).editorOpened();
    const [replaced, photo] = [await app.media.add(PHOTO), await app.media.add(PHOTO)];
    const url = await app.media.urlOf(replaced);
    app.get(Sweeps).soon();
    expect(await aMomentLater(app)).toEqual([replaced, photo].sort());
    await app.draft.keep('/editor', { photo });
    close();
    expect(await aMomentLater(app)).toEqual([photo]);
    await expect(fetch(url), 'it has left memory too').rejects.toThrow();
  });

  it('a file that is still being written stays, and so does a backup that was just shared', async () => {
    const app = await start();
    await app.get(Files).startScratch('family.zip');
    const [stat, slow] = [disk.stat.bind(disk), new Subject<void>()];
    disk.stat = (options) => firstValueFrom(slow).then(() => stat(options));
    const adding = app.media.add(PHOTO);
    await vi.waitFor(() => expect(stored()).toHaveLength(1));
    app.get(Sweeps).soon();
    await aMomentLater(app);
    slow.next();
    expect([await adding]).toEqual(stored());
    expect(disk.files.size).toBe(2);
  });

  it("a deleted task's files go when its undo does", async () => {
    const app = await start();
    plant('kit.jpg');
    await app.edits.deleteTask(await app.addChild('Kit', { title: 'A', photo: 'kit.jpg' }), 'Kit-A');
    await app.media.withoutSweeping(async () => {
      app.get(Sweeps).soon();
      expect(await aMomentLater(app)).toEqual(['kit.jpg']);
    });
    expect(stored()).toEqual([]);
  });
});

it('closing the app after any call of a save leaves just the files that are named', async () => {
  const app = await start();
  plant('old.jpg');
  const routineKey = await app.addChild('Kit', { title: 'Shoes', photo: 'old.jpg' });

  const moments = [];
  const note = () => moments.push({ file: app.sqlite.file(), files: new Map(disk.files) });
  for (const [device, method] of [
    [disk, 'writeFile'],
    [app.sqlite, 'executeSet'],
  ]) {
    const real = device[method].bind(device);
    vi.spyOn(device, method).mockImplementation((options) => {
      const result = real(options);
      note();
      return result;
    });
  }
  const photo = await app.media.add(PHOTO);
  await app.draft.keep('/editor', { photo });
  const sound = await app.media.add(new Blob(['sound'], { type: 'audio/aac' }));
  await app.edits.saveTask(
    routineKey,
    wholeTask({ title: 'Shoes', photo, voice: voice(sound) }),
    'Kit-Shoes',
  );
  await app.draft.discard();

  const outcomes = [];
  for (const { file, files } of moments) {
    Object.assign(disk, { files });
    const again = await start(new PhoneSqlite(file));
    expect(stored()).toEqual(
      [...new Set(mediaIn([again.routines.get(routineKey), again.draft.kept]))].sort(),
    );
    outcomes.push(stored().length);
  }
  expect(outcomes).toEqual([1, 2, 2, 2, 2]);
});
