import { familyFile } from '../src/helpers/family/family-file.fixture';
import { NEW_STEP } from '../src/models/routines/task';
import { suppliedTitle } from '../src/models/supplied-title';
import { type App, expect, test } from './support/app';
import { browserSpeech } from './support/browser-speech';
import { Phone } from './support/phone';
import { voice } from './support/plugins/text-to-speech';
import { listenForTones } from './support/tones';

const DRESSING = [
  {
    ...suppliedTitle('shirt'),
    steps: ['underwear-and-socks', 'step-top'].map((textKey) => ({
      ...NEW_STEP,
      text: suppliedTitle(textKey).title,
      textKey,
    })),
  },
  { title: 'Zähne putzen' },
];
const [ENGLISH, GERMAN] = [voice('english', 'en-US'), voice('german', 'de-DE')];

async function onPhone(app: App, { tasks = DRESSING, platform = 'android', ...engineState } = {}) {
  const phone = await Phone.around(app.page, familyFile({ name: 'Kit', tasks }), platform);
  const engine = Object.assign(phone.plugins.TextToSpeech, { voices: [ENGLISH], ...engineState });
  await app.open();
  const expectLast = (...words) => expect.poll(() => engine.heard.slice(-words.length)).toEqual(words);
  return { phone, engine, expectLast };
}

async function openChildEditor(app: App) {
  await app.enterGrownUpMode();
  await app.tap(/^Kit/);
  await app.expectHeading('Edit child');
}

test.describe('on a German device with English chosen', () => {
  test.use({ locale: 'de-DE' });
  test.beforeEach(({ page }) => page.addInitScript(() => localStorage.setItem('language', 'en')));

  for (const platform of ['android', 'ios']) {
    test(`${platform} reads starter words in English and typed words in German`, async ({ app }) => {
      const { expectLast } = await onPhone(app, { platform, voices: [GERMAN, ENGLISH] });
      await expectLast('english: Morning. Get dressed');
      await app.tap('Start');
      await expectLast('english: Get dressed. Underwear and socks');
      await app.tap('Next', 'Done');
      await expectLast('english: Your top', 'german: Zähne putzen');
      await app.tap('Back');
      await expectLast('english: Morning', 'german: Zähne putzen');
    });
  }

  test('a grown-up hears and chooses another language, which reads what they typed @slow', async ({
    app,
    page,
  }) => {
    const voices = [
      GERMAN,
      ENGLISH,
      voice('czech', 'cs-CZ'),
      voice('cloud', 'fr-FR', { localService: false }),
    ];
    const { expectLast } = await onPhone(app, { voices, tasks: [{ title: 'Vyčisti si zuby' }] });
    await openChildEditor(app);
    await app.tap('More options');
    const language = page.getByRole('combobox', { name: 'Voice language' });
    await expect(language.getByRole('option')).toHaveText([
      'This device’s: German (Germany)',
      'Czech (Czechia)',
      'English (United States)',
      'German (Germany)',
    ]);
    await language.selectOption('Czech (Czechia)');
    await app.tap('Hear it');
    await expectLast('czech: čeština. 1, 2, 3.');
    await expect(app.text(/No offline voice/)).toHaveCount(0);
    await app.tap('Save');
    await app.expectHeading('Grown-ups');
    await app.launch();
    await expectLast('english: Morning', 'czech: Vyčisti si zuby');
  });

  test('a voice that is listed but not downloaded is not offered, until it is installed @slow', async ({
    app,
  }) => {
    const { phone, engine, expectLast } = await onPhone(app, {
      voices: [{ ...GERMAN, downloaded: false }, ENGLISH],
    });
    await openChildEditor(app);
    await expect(app.text(/^No offline voice is installed for German, so another voice/)).toBeVisible();
    await app.tap('More options');
    await expect(app.button('Hear it')).toBeHidden();
    await phone.setActive(false);
    engine.voices = [GERMAN, ENGLISH];
    await phone.setActive(true);
    await app.answerGate();
    await app.tap('More options', 'Hear it');
    await expectLast('german: Deutsch. 1, 2, 3.');
  });

  test('with only a German voice, that reads a starter task', async ({ app }) => {
    const { expectLast } = await onPhone(app, { voices: [GERMAN] });
    await app.tap('Start');
    await expectLast('german: Get dressed. Underwear and socks');
    await expect(app.button('Read aloud')).toBeVisible();
  });

  test('speech that hangs does not cost the child the next words', async ({ app, page }) => {
    const { expectLast } = await onPhone(app, {
      voices: [GERMAN, ENGLISH],
      tasks: [DRESSING[1]],
      slow: true,
    });
    await expectLast('english: Morning');
    await page.clock.fastForward(6000);
    await expectLast('english: Morning', 'german: Zähne putzen');
  });
});

test('the first task is spoken when a browser lists its voices late, and in two goes', async ({
  app,
  page,
}) => {
  const speech = await browserSpeech(page);
  await app.open([{ name: 'Kit', tasks: DRESSING }]);
  const cloud = voice('cloud', 'en-GB', { localService: false, default: true });
  await speech.list(cloud);
  await page.waitForTimeout(500);
  await speech.list(cloud, voice('underscored', 'en_US'));
  await expect.poll(speech.heard).toEqual(['underscored: Morning. Get dressed']);
});

test("a browser's refusal to speak unasked leaves the speaker button working", async ({ app, page }) => {
  const speech = await browserSpeech(page);
  await app.open([{ name: 'Kit', tasks: DRESSING }]);
  await speech.allow(false);
  await speech.list(ENGLISH);
  await app.tap('Start', 'Read aloud');
  await speech.allow(true);
  await app.tap('Read aloud');
  await expect.poll(speech.heard).toContain('english: Get dressed. Underwear and socks');
});

test("the first task is spoken when Android's engine starts late", async ({ app }) => {
  const { phone, engine, expectLast } = await onPhone(app, { started: false });
  await expect.poll(() => phone.lastCallTo('TextToSpeech')).toBe('getSupportedVoices');
  engine.started = true;
  await expectLast('english: Morning. Get dressed');
});

test('the speaker button outlasts an engine that fails to speak or to list its voices', async ({ app }) => {
  const { phone, engine, expectLast } = await onPhone(app);
  await expectLast('english: Morning. Get dressed');
  engine.failures = 1;
  await app.tap('Start');
  await expect.poll(() => engine.failures).toBe(0);
  engine.broken = true;
  await app.tap('Read aloud');
  await expect.poll(() => phone.lastCallTo('TextToSpeech')).toBe('getSupportedVoices');
  engine.broken = false;
  await app.tap('Read aloud');
  await expectLast('english: Get dressed. Underwear and socks');
});

test('the best voice that is on the device speaks, however it spells its language', async ({ app }) => {
  const { engine } = await onPhone(app, {
    voices: [
      voice('a-cloud', 'en-GB', { localService: false }),
      voice('b-absent', 'en-GB', { downloaded: false }),
      voice('c-three-letters', 'eng'),
    ],
  });
  await expect.poll(() => engine.heard).toEqual(['c-three-letters: Morning. Get dressed']);
});

test('with no offline voice there is no speaker button, nothing is sent away, and the editor says so', async ({
  app,
  page,
}) => {
  const { phone } = await onPhone(app, { voices: [voice('cloud', 'en-GB', { localService: false })] });
  await app.tap('Start');
  await app.expectHeading('Get dressed');
  await page.clock.fastForward(5000);
  await expect(app.button('Read aloud')).toBeHidden();
  await app.tap('Back');
  await openChildEditor(app);
  await expect(
    app.text(/^No offline voice is installed for English, so nothing is read aloud/),
  ).toBeVisible();
  await app.tap('More options');
  await expect(app.button('Hear it')).toBeHidden();
  expect(phone.spoken).toEqual([]);
});

test('Calm Corner speaks its breaths, and coming back to step 2 says the task first', async ({
  app,
  page,
}) => {
  const { expectLast } = await onPhone(app);
  await app.tap('Start', 'Next');
  await expectLast('english: Your top');
  await app.stopClock();
  await app.tap('Calm Corner');
  await expect(async () => {
    await page.clock.runFor(50);
    await expect(app.text('Breathe in')).toBeVisible({ timeout: 100 });
  }).toPass();
  for (const [words, ms] of [
    ['Breathe in', 4200],
    ['Hold', 2000],
    ['Breathe out', 6000],
    ['Breathe in', 48_000],
    ['Well done', 0],
  ]) {
    await expectLast(`english: ${words}`);
    await page.clock.runFor(ms);
  }
  await page.clock.resume();
  await app.tap("I'm ready");
  await expectLast('english: Get dressed. Your top');
});

test('a timer that ends is shown and spoken, but not until the app is back in front @slow', async ({
  app,
  page,
}) => {
  const tones = await listenForTones(page);
  const { phone, engine, expectLast } = await onPhone(app, { tasks: [{ title: 'Teeth', timerSeconds: 60 }] });
  await app.tap('Start', /^Start timer/);
  await expect(app.button(/^Pause/)).toBeVisible();
  await phone.setActive(false);
  await page.clock.fastForward(58_000);
  await page.clock.runFor(3000);
  await expect(page.locator('.times-up img')).toBeVisible();
  expect([await tones(), engine.heard.at(-1)]).toEqual([[], 'english: Teeth']);
  await phone.setActive(true);
  await expectLast("english: Time's up — finish when ready");
  expect(await tones()).toHaveLength(1);
  // Playback shuts out the microphone, so it ends with the chime.
  await expect.poll(() => page.evaluate(() => navigator.audioSession.type)).toBe('auto');
});

for (const platform of ['android', 'ios']) {
  test(`on ${platform} Calm Corner is silent in the background, and sounds again on return`, async ({
    app,
    page,
  }) => {
    const tones = await listenForTones(page);
    await page.addInitScript(() => {
      window.contexts = [];
      window.AudioContext = class extends AudioContext {
        index = window.contexts.push(this);
      };
    });
    const contexts = () => page.evaluate(() => window.contexts.map(({ state }) => state));
    const { phone, engine } = await onPhone(app, { platform, slow: true });
    await app.tap('Calm Corner', 'Soft sound');
    await expect.poll(contexts).toEqual(['running']);
    await phone.setActive(false);
    await expect.poll(contexts).toEqual(['closed']);
    await expect.poll(() => engine.finish).toBeNull();
    const before = [(await tones()).length, engine.heard.length];
    await page.clock.runFor(12_000);
    expect([(await tones()).length, engine.heard.length]).toEqual(before);
    await phone.setActive(true);
    await page.clock.runFor(7000);
    await expect.poll(contexts).toEqual(['closed', 'running']);
    await expect.poll(() => engine.heard.length).toBeGreaterThan(before[1]);
  });
}

test.describe('a voice-over', () => {
  const TASK = { ...DRESSING[0], voice: { file: 'title.wav', mimeType: 'audio/wav' } };

  /** Silence, as 8-bit mono at 8 kHz. */
  function wav(seconds: number) {
    const header = Buffer.from(
      'RIFF____WAVEfmt \x10\0\0\0\x01\0\x01\0\x40\x1f\0\0\x40\x1f\0\0\x01\0\x08\0data____',
    );
    header.writeUInt32LE(36 + seconds * 8000, 4);
    header.writeUInt32LE(seconds * 8000, 40);
    return Buffer.concat([header, Buffer.alloc(seconds * 8000, 128)]);
  }

  async function withRecording(app: App, bytes: Buffer, voices = [ENGLISH]) {
    await app.page.addInitScript(() => {
      window.Audio = class extends Audio {
        kept = (window.audio = this);
      };
    });
    const device = await onPhone(app, { tasks: [TASK], voices });
    device.phone.plugins.Filesystem.media.set('title.wav', bytes);
    await app.launch();
    const playing = () => app.page.evaluate(() => !window.audio?.paused && window.audio?.currentTime > 0);
    return { ...device, playing };
  }

  test('plays in place of its words, and the step follows it @slow', async ({ app }) => {
    const { engine, playing } = await withRecording(app, wav(2));
    await expect.poll(playing).toBe(true);
    engine.heard.length = 0;
    await app.tap('Start');
    await expect.poll(() => engine.heard).toEqual(['english: Underwear and socks']);
    expect(await app.page.evaluate(() => window.audio.ended)).toBe(true);
  });

  test('that cannot be played is spoken', async ({ app }) => {
    const { expectLast } = await withRecording(app, Buffer.from('Not a recording'));
    await app.tap('Start');
    await expectLast('english: Get dressed', 'english: Underwear and socks');
  });

  test('needs no voice, stops in the background and goes with its file', async ({ app, page }) => {
    const { phone, playing } = await withRecording(app, wav(30), []);
    await app.tap('Start');
    await app.expectHeading('Get dressed');
    await expect.poll(playing).toBe(true);
    await phone.setActive(false);
    await expect.poll(playing).toBe(false);
    await phone.setActive(true);
    await app.tap('Read aloud');
    await expect.poll(playing).toBe(true);
    phone.plugins.Filesystem.media.delete('title.wav');
    await app.tap('Read aloud');
    await expect(page.getByRole('button', { name: 'Read aloud' })).toBeHidden();
  });
});
