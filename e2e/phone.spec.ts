import { familyFile } from '../src/helpers/family/family-file.fixture';
import { type App, expect, test } from './support/app';
import { Phone } from './support/phone';
import { listenForTones } from './support/tones';

const TASKS = [{ title: 'Get dressed', steps: ['Socks', 'Top'] }, { title: 'Shoes' }];

async function onPhone(app: App, platform?) {
  const phone = await Phone.around(app.page, familyFile({ name: 'Kit', tasks: TASKS }), platform);
  await app.open();
  return phone;
}

async function finishRoutine(app: App, speaker = ['Read aloud']) {
  await app.tap('Start', ...speaker, 'Next', 'Calm Corner', "I'm ready", 'Done', 'Done');
  await expect(app.text('2 stars today')).toBeVisible();
  await expect(app.page.getByRole('alert')).toHaveCount(0);
}

test('a phone stores through the native plugin, and never loads the web SQLite engine @slow', async ({
  app,
  page,
}) => {
  const responses = [];
  page.on('response', (response) => responses.push(response.text().catch(() => '')));
  const phone = await onPhone(app);
  await finishRoutine(app);
  const fetched = await Promise.all(responses);
  expect(fetched.length).toBeGreaterThan(5);
  expect(fetched.filter((body) => body.includes('sqlite3_open') || body.startsWith('\0asm'))).toHaveLength(0);
  expect(phone.sqlite.rows('SELECT stars FROM runs;')).toEqual([{ stars: 2 }]);
  await app.launch();
  await app.expectStars('2 stars');
});

test('each task and step is read aloud with the on-device voice, until the child leaves', async ({ app }) => {
  const phone = await onPhone(app);
  await app.tap('Start', 'Next', 'Done');
  await expect
    .poll(() => phone.spoken)
    .toEqual(['Morning. Get dressed', 'Get dressed. Socks', 'Top', 'Shoes']);
  expect(phone.calls.filter(({ method }) => method === 'speak').map(({ options }) => options.voice)).toEqual([
    1, 1, 1, 1,
  ]);
  await app.tap('Back');
  await expect.poll(() => phone.spoken.at(-1)).toBe('Morning. Shoes');
});

for (const [setting, taps, silencesEffects] of [
  ['Sound', ['Settings'], true],
  ['Read aloud', [/^Kit/], false],
]) {
  test(`with ${setting} off, only the speaker button speaks @slow`, async ({ app, page }) => {
    const tones = await listenForTones(page);
    const phone = await onPhone(app);
    await app.enterGrownUpMode();
    await app.tap(...taps);
    await page.getByRole('switch', { name: setting }).click();
    await app.tap(silencesEffects ? 'Back' : 'Save');
    await app.expectHeading('Grown-ups');
    phone.calls.length = 0;
    await app.launch();
    await finishRoutine(app);
    expect(phone.spoken).toEqual(['Get dressed. Socks']);
    expect((await tones()).length === 0).toBe(silencesEffects);
  });
}

for (const [fault, answer] of Object.entries({
  reject: () => Promise.reject(new Error('No')),
  hang: () => new Promise(() => {}),
})) {
  test(`a routine finishes when speech and the wake lock ${fault}`, async ({ app }) => {
    const phone = await onPhone(app);
    Object.assign(phone.faults, { TextToSpeech: answer, KeepAwake: answer });
    await finishRoutine(app, []);
  });
}

test('a routine finishes in a browser with no speech, wake lock or audio', async ({ app, page }) => {
  await page.addInitScript(() => {
    delete window.speechSynthesis;
    delete window.AudioContext;
    delete Navigator.prototype.wakeLock;
  });
  await app.open([{ name: 'Kit', tasks: TASKS }]);
  expect(await page.evaluate(() => 'speechSynthesis' in window || 'wakeLock' in navigator)).toBe(false);
  await finishRoutine(app, []);
});

test('the screen stays awake in the player and Calm Corner, and the status bar shows only to grown-ups', async ({
  app,
}) => {
  const phone = await onPhone(app);
  const expectDevice = (awake, bar) =>
    expect.poll(() => [phone.lastCallTo('KeepAwake'), phone.lastCallTo('SystemBars')]).toEqual([awake, bar]);
  await app.tap('Start');
  await expectDevice('keepAwake', 'hide');
  await app.tap('Calm Corner');
  await app.expectHeading('Calm Corner');
  await expectDevice('keepAwake', 'hide');
  await app.tap('Back');
  await app.expectHeading('Get dressed');
  await app.tap('Back');
  await app.enterGrownUpMode();
  await expectDevice('allowSleep', 'show');
  await app.tap('Back to child mode');
  await expectDevice('allowSleep', 'hide');
});

test("Android's back button mirrors the arrow @slow", async ({ app }) => {
  const phone = await onPhone(app);
  const backFrom = async (...headings) => {
    for (const [index, heading] of headings.entries()) {
      if (index > 0) await phone.emit('backButton');
      await app.expectHeading(heading);
    }
  };
  await app.tap('Start');
  await app.expectHeading('Get dressed');
  await app.tap('Calm Corner');
  await backFrom('Calm Corner', 'Get dressed', 'Morning');
  await app.enterGrownUpMode();
  await app.openRoutine('Morning');
  await app.tap(/^Shoes/);
  await app.field('Title').fill('Boots');
  await app.tap('Back');
  await expect(app.button('Discard')).toBeVisible();
  await phone.emit('backButton');
  await expect(app.button('Discard')).toBeHidden();
  await app.field('Title').fill('Shoes');
  await backFrom('Edit task', 'Morning', 'Routines', 'Grown-ups', 'Morning');
  expect(phone.calls.map(({ method }) => method)).not.toContain('minimizeApp');
  await phone.emit('backButton');
  await expect.poll(() => phone.lastCallTo('App')).toBe('minimizeApp');
});

for (const [platform, dialog, background] of [
  ['android', ['pause'], ['appStateChange', { isActive: false }]],
  ['ios', ['appStateChange', { isActive: false }], ['pause']],
]) {
  test(`on ${platform} the background locks grown-up mode, and a system dialog does not`, async ({ app }) => {
    const phone = await onPhone(app, platform);
    await app.enterGrownUpMode();
    await phone.emit(...dialog);
    await app.tap('Settings');
    await app.expectHeading('Settings');
    await phone.emit(...background);
    await app.answerGate();
    await app.expectHeading('Settings');
  });
}

test('a player that is left alone for half an hour lets the screen sleep, and keeps its task', async ({
  app,
  page,
}) => {
  const phone = await onPhone(app);
  await app.tap('Start');
  await expect.poll(() => phone.lastCallTo('KeepAwake')).toBe('keepAwake');
  await page.clock.fastForward('30:01');
  await expect.poll(() => phone.lastCallTo('KeepAwake')).toBe('allowSleep');
  await app.expectHeading('Get dressed');
});

test('a save that the background interrupts is stored once, and leaves no draft to save again', async ({
  app,
}) => {
  const phone = await onPhone(app);
  await app.enterGrownUpMode();
  await app.tap('Add child');
  await app.field('Name').fill('Sam');
  let finishSaving;
  phone.beforeSql = new Promise((resolve) => (finishSaving = resolve));
  await app.field('Name').press('Enter');
  await phone.emit('appStateChange', { isActive: false });
  await app.page.waitForTimeout(200);
  finishSaving();
  await app.answerGate();
  await expect(app.field('Name')).toHaveValue('');
  expect(phone.sqlite.rows('SELECT name FROM children ORDER BY position;')).toEqual([
    { name: 'Kit' },
    { name: 'Sam' },
  ]);
});
