import { check, FILES, home, manifestOf, MORNING, ownFile, RELEASED } from './home.fixture';
import { strFromU8, unzipSync } from 'fflate';
import { expect, it } from 'vitest';
import { mediaIn } from '../../models/media/media';
import { wholeTask } from '../../models/routines/task.fixture';

async function sender(platform = 'ios') {
  const app = await home([{ name: 'Zebedee', days: 3 }, { name: 'Quilla' }], platform);
  await app.add(RELEASED, { mode: 'replace' });
  return app;
}
const inCache = (app) => [...app.disk.files.keys()].filter((path) => path.startsWith('/app/cache/'));

it.each(['ios', 'android'])(
  'the file is the same whoever sends it, so nothing leads back to them (%s)',
  async (platform) => {
    const app = await sender(platform);
    await app.edits.edit(MORNING, (routine) => ({
      ...routine,
      schedule: { ...routine.schedule, remind: true, enabled: false },
      tasks: routine.tasks.map((task) => ({ ...task, known: true })),
    }));
    const { bytes, fileName } = await app.send();
    const files = unzipSync(bytes);
    const { routine, media } = manifestOf();
    expect(manifestOf(files)).toEqual({
      app: 'children-routine',
      format: 1,
      release: expect.any(String),
      routine,
      media,
      checksum: expect.any(String),
    });
    expect([fileName, Object.keys(files)]).toEqual(['children-routine-morning.zip', Object.keys(FILES)]);
    const ours = app.routines.get(MORNING);
    const secrets = [
      'Zebedee',
      'Quilla',
      'child-0',
      'known',
      'remind',
      ...mediaIn(ours),
      ...ours.tasks.map(({ id }) => id),
    ];
    expect(secrets.filter((secret) => strFromU8(files['routine.json']).includes(secret))).toEqual([]);
    expect(app.access.state()).toBe('open');
  },
);

it('a typed name stays out of the file’s name', async () => {
  const app = await sender();
  await app.add(ownFile('Zebedee’s swim'), { routineId: null });
  const own = app.routines.of(MORNING.childId).at(-1);
  const { fileName, bytes } = await app.send(own);
  expect([fileName, bytes.includes(own.routineId)]).toEqual(['children-routine-wake-up.zip', false]);
  expect((await check(bytes)).routine).toMatchObject({ standard: null, name: 'Zebedee’s swim' });
});

it('photos and recordings go only if the grown-up agrees', async () => {
  const { bytes, missingMedia } = await (await sender()).send(MORNING, { includesMedia: false });
  const { routine } = await check(bytes);
  expect([Object.keys(unzipSync(bytes)), mediaIn(routine), missingMedia]).toEqual([['routine.json'], [], []]);
  expect(routine.tasks[1]).toMatchObject({ picture: 'shirt', photo: null, voice: null });
});

it('a shared photo goes once, and one that is lost or damaged is left out and counted', async () => {
  const app = await sender();
  const { photo, voice, steps } = app.routines.get(MORNING).tasks[1];
  await app.edits.saveTask(MORNING, wholeTask({ title: 'Again', photo }));
  app.disk.media.delete(voice.file);
  app.disk.media.set(steps[1].photo, app.disk.media.get(steps[1].photo).subarray(0, 900));
  const { bytes, missingMedia } = await app.send();
  const { routine, media } = await check(bytes);
  expect([missingMedia, media.size]).toEqual([[voice.file, steps[1].photo], 2]);
  expect(routine.tasks.at(-1).photo).toBe(routine.tasks[1].photo);
});

it.each([
  ['the gate has closed', (app) => app.send(MORNING, {}, () => app.access.ask())],
  ['the page has gone', (app) => app.send(MORNING, { isWanted: () => false })],
  ['the share sheet is cancelled', (app) => ((app.share.cancels = true), app.send())],
])('nothing is sent or left behind if %s', async (_, send) => {
  const app = await sender();
  expect([(await send(app)).delivery, app.share.sent, inCache(app)]).toEqual(['notSent', [], []]);
});

it('a full disk sends nothing, and leaves nothing behind', async () => {
  const app = await sender();
  app.disk.freeBytes = 1000;
  await expect(app.send()).rejects.toThrow('No space');
  expect([app.share.sent, inCache(app)]).toEqual([[], []]);
});

it('a file that would be over the limit is not made', async () => {
  const app = await sender();
  const { file } = app.routines.get(MORNING).tasks[1].voice;
  app.disk.media.set(file, Buffer.concat([app.disk.media.get(file), Buffer.alloc(8 * 1024 ** 2)]));
  await expect(app.send()).rejects.toThrow('Send the routine without them');
  expect(inCache(app)).toEqual([]);
});
