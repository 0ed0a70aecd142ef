import { launchOptions } from '../scripts/browser';
import { familyFile } from '../src/helpers/family/family-file.fixture';
import { type App, expect, test } from './support/app';
import { browserSpeech } from './support/browser-speech';
import { listenForRecordings, webMedia } from './support/media';
import { Phone } from './support/phone';
import { voice } from './support/plugins/text-to-speech';

const FAMILY = [{ name: 'Kit', tasks: [{ title: 'Shoes' }] }];

async function openTask(app: App, family = FAMILY) {
  await app.open(family);
  await app.enterGrownUpMode();
  await app.openRoutine('Morning');
  await app.tap(/^Shoes/);
  await app.expectHeading('Edit task');
}

async function save(app: App) {
  await app.tap('Save');
  await app.expectHeading('Morning');
}

// The headless shell cannot refuse the microphone.
test.use({ launchOptions: launchOptions() });

test('check 8: the speaker plays a 10 s voice-over, and reads the title once its file is gone', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['microphone']);
  const speech = await browserSpeech(page, voice('english', 'en-GB'));
  const played = await listenForRecordings(page);
  await page.addInitScript(() => {
    const ask = navigator.mediaDevices?.getUserMedia.bind(navigator.mediaDevices);
    window.streams = [];
    if (ask)
      navigator.mediaDevices.getUserMedia = (wanted) =>
        ask(wanted).then((stream) => (window.streams.push(stream), stream));
  });
  await openTask(app);
  await app.tap('Record');
  await expect(page.getByRole('timer')).toContainText(/(30|29|28) s left/);
  await page.waitForTimeout(10_000);
  await expect(page.getByRole('timer')).toContainText(/(21|20|1\d) s left/);
  await app.tap('Stop', 'Replay');
  await expect.poll(played).toHaveLength(1);
  expect(await page.evaluate(() => window.streams.map(({ active }) => active))).toEqual([false, false]);
  await save(app);

  const [[name, file]] = Object.entries(await webMedia(page));
  const sound = await page.evaluate(async (base64) => {
    const bytes = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
    const decoded = await new OfflineAudioContext(1, 1, 8000).decodeAudioData(bytes.buffer);
    return { seconds: decoded.duration, audible: decoded.getChannelData(0).some((level) => level > 0.01) };
  }, file.toString('base64'));
  expect(sound.seconds).toBeGreaterThan(9);
  expect(sound.audible).toBe(true);

  await app.launch();
  await app.tap('Start');
  await app.expectHeading('Shoes');
  // Routine Home plays it too, if Start leaves it the time.
  const inPlayer = async () => (await played()).filter((heading) => heading === 'Shoes');
  await expect.poll(inPlayer).toHaveLength(1);
  await app.tap('Read aloud');
  await expect.poll(inPlayer).toHaveLength(2);
  expect(await speech.heard()).not.toContain('english: Shoes');

  await webMedia(page, name);
  await app.tap('Read aloud');
  await expect.poll(speech.heard).toContain('english: Shoes');
});

test('check 9: a refused microphone is explained, and the task still saves', async ({ app, context }) => {
  // Whatever is not granted is refused.
  await context.grantPermissions([]);
  await openTask(app);
  await app.field('Title').fill('Boots');
  await app.tap('Record');
  await expect(app.text('not allowed to use the microphone')).toBeVisible();
  await save(app);
  expect(await app.rows('SELECT title, voice FROM tasks;')).toEqual([{ title: 'Boots', voice: null }]);
});

test('on a phone a recording is kept at 30 s, on Save and in the background, and no failure costs it @slow', async ({
  app,
  page,
}) => {
  const phone = await Phone.around(
    page,
    familyFile({ name: 'Kit', tasks: [{ title: 'Shoes', steps: ['Left', 'Right'] }] }),
    'ios',
  );
  const { VoiceRecorder: recorder, Filesystem: disk } = phone.plugins;
  const record = async (button: string, sound: string) => {
    recorder.sound = Buffer.from(sound);
    await app.tap(button);
    await expect(page.getByRole('timer')).toBeVisible();
    await page.clock.fastForward(1000);
  };
  await openTask(app, []);
  expect(phone.lastCallTo('VoiceRecorder')).toBeUndefined();
  recorder.allows = false;
  await app.tap('Record');
  await expect(app.text('not allowed to use the microphone')).toBeVisible();
  recorder.allows = true;

  await record('Record', 'first');
  await app.tap('Stop', 'Delete recording');
  await record('Record', 'task');
  await page.clock.fastForward(29_000);
  await app.tap('Replay');
  await expect(app.text('cannot be played on this device')).toBeVisible();
  for (const msDuration of [0, -1]) {
    recorder.msDuration = msDuration;
    await record('Record again', 'header');
    await app.tap('Stop');
    await expect(app.text('Nothing was recorded.')).toBeVisible();
  }
  recorder.msDuration = 1000;
  disk.freeBytes = 2;
  await record('Record again', 'too much');
  await app.tap('Save');
  await expect(app.text('out of storage space')).toBeVisible();
  disk.freeBytes = Infinity;

  await app.tap('Picture and voice for step 1');
  await record('Record for step 1', 'left');
  await phone.setActive(false);
  await expect.poll(() => recorder.recording).toBe(false);
  await phone.setActive(true);
  await app.answerGate();
  await app.tap('Picture and voice for step 2');
  await record('Record for step 2', 'right');
  await save(app);

  const [task] = phone.sqlite.rows('SELECT voice, steps FROM tasks;');
  const voices = [JSON.parse(task.voice), ...JSON.parse(task.steps).map(({ voice }) => voice)];
  expect(voices.map(({ file }) => disk.media.get(file).toString())).toEqual(['task', 'left', 'right']);
  expect(voices[0].mimeType).toBe('audio/mp4');
  expect(disk.files.size, 'no copy outside the media folder').toBe(disk.media.names().length);
});

test('Save works while the microphone is being asked for, and a late yes records nothing @slow', async ({
  app,
  page,
}) => {
  const phone = await Phone.around(page, familyFile(...FAMILY));
  const { VoiceRecorder: recorder, Filesystem: disk } = phone.plugins;
  let answer;
  recorder.allows = new Promise((resolve) => (answer = resolve));
  await openTask(app, []);
  await app.field('Title').fill('Boots');
  await app.tap('Record');
  await expect.poll(() => phone.lastCallTo('VoiceRecorder')).toBe('requestAudioRecordingPermission');
  await save(app);
  expect(phone.sqlite.rows('SELECT title, voice FROM tasks;')).toEqual([{ title: 'Boots', voice: null }]);

  answer(true);
  recorder.sound = Buffer.from('Long enough for Android to give it in lines. '.repeat(4));
  await app.tap(/^Boots/, 'Record');
  await expect(page.getByRole('timer')).toBeVisible();
  await save(app);
  expect(phone.calls.filter(({ method }) => method === 'startRecording')).toHaveLength(1);
  expect(disk.media.names().map(disk.media.get)).toEqual([recorder.sound]);
});

test("a browser's microphone that is granted after Save goes off at once @slow", async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['microphone']);
  await openTask(app);
  await page.evaluate(() => {
    const ask = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    const answered = new Promise((resolve) => (window.answer = resolve));
    window.streams = [];
    navigator.mediaDevices.getUserMedia = (wanted) =>
      answered.then(() => ask(wanted)).then((stream) => (window.streams.push(stream), stream));
  });
  await app.tap('Record');
  await save(app);
  await page.evaluate(() => window.answer());
  await expect.poll(() => page.evaluate(() => window.streams.map(({ active }) => active))).toEqual([false]);
});
