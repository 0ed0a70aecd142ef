import { familyFile } from '../src/helpers/family/family-file.fixture';
import { at, expect, test, THREE_TASKS } from './support/app';
import { Phone } from './support/phone';
import { phoneWithReminders } from './support/reminders';
import { listenForTones } from './support/tones';

const heardOn = (page) => page.evaluate(() => window.engine.heard.map((line) => line.replace(/^\w+: /, '')));

test('the Profile Picker calls siblings at bedtime, with one quiet chime and a picture', async ({
  app,
  page,
}) => {
  const tones = await listenForTones(page);
  await app.open([{ name: 'Kit' }, { name: 'Sam' }], at('18:58'));
  const notice = page.locator('app-call-notice');
  await expect(notice).toBeAttached();
  await expect(page.locator('app-timer-notice')).toBeAttached();
  await app.stopClock();
  await page.clock.fastForward('02:00');
  await page.clock.resume();
  await expect(notice).toHaveText(/Kit.*Sam.*Bedtime.*It's time to start/);
  await expect(notice.locator('app-picture img')).toBeVisible();
  await expect.poll(() => heardOn(page)).toEqual(["Kit. Sam. Bedtime. It's time to start."]);
  expect(await tones()).toEqual([0.05]);
  await app.tap(/^Kit/, 'Start');
  await expect(notice).toHaveText('');
});

test('a child who has drifted hears the task once more, but not in "Try it" @slow', async ({ app, page }) => {
  const drift = async () => {
    await app.stopClock();
    await page.clock.fastForward('06:00');
    await page.clock.resume();
  };
  const timesSaid = async () => (await heardOn(page)).filter((line) => line === 'Get dressed').length;
  const places = async () => JSON.stringify(await app.rows('SELECT place FROM runs;'));
  await app.open([{ name: 'Kit', tasks: [...THREE_TASKS], nudge: true }]);
  await app.enterGrownUpMode();
  await app.openRoutine('Morning');
  await app.tap('Try it');
  await app.expectHeading('Get dressed');
  await expect.poll(timesSaid).toBeGreaterThan(0);
  const inTrial = await timesSaid();
  await drift();
  await app.stopClock();
  await page.clock.resume();
  expect([await timesSaid(), await places()]).toEqual([inTrial, '[]']);

  await app.launch();
  await app.tap('Start');
  await app.expectHeading('Get dressed');
  await expect.poll(timesSaid).toBeGreaterThan(0);
  await app.stopClock();
  const before = await timesSaid();
  await drift();
  await expect.poll(timesSaid).toBe(before + 1);
  await expect.poll(places).toContain('nudged');
});

test('"Remind us" asks on its tap, and says how to mend a refusal @slow', async ({ app, page }) => {
  const phone = await Phone.around(page, familyFile({ name: 'Kit' }), 'ios');
  const system = Object.assign(phone.plugins.LocalNotifications, { allows: false });
  await app.open();
  await app.enterGrownUpMode();
  await app.openRoutine('Bedtime');
  await app.tap('More options');
  expect(phone.lastCallTo('LocalNotifications')).toBeUndefined();
  await page.getByRole('switch', { name: 'Remind us' }).click();
  await expect(app.text(/Open the device's Settings/)).toBeVisible();
  expect([system.prompts, system.coming()]).toEqual([1, []]);

  await phone.setActive(false);
  system.display = 'granted';
  await phone.setActive(true);
  await app.answerGate();
  await expect(page.getByRole('switch', { name: 'Remind us' })).toBeChecked();
  await expect.poll(() => system.coming()[0]?.at).toBe(at('19:00').getTime());
  await expect(app.text('Reminders cannot come.')).toBeHidden();
  expect([system.prompts, system.blunders]).toEqual([1, []]);
});

test('a tap on a reminder opens child mode, from a cold start, the gate and an unsaved edit @slow', async ({
  app,
  page,
}) => {
  const { phone, system } = await phoneWithReminders(page, 'granted');
  const tapReminder = async () => {
    await expect.poll(() => system.coming().length).toBeGreaterThan(0);
    const [next] = system.coming();
    system.shown.set(next.id, next);
    await system.tap();
    await expect(app.button('Grown-ups')).toBeVisible();
    await expect(page).toHaveURL(/#\/child\/[\w-]+$/);
    await expect(page.locator('ion-app')).toHaveCount(0);
  };
  await page.clock.install({ time: at('07:30') });
  await page.goto(`${app.origin}/#/grown-up/settings`);
  await tapReminder();

  await app.tap('Garden');
  await app.expectHeading(/garden/);
  await tapReminder();

  await app.enterGrownUpMode();
  await phone.setActive(false);
  await app.expectHeading('Grown-ups only');
  await phone.setActive(true);
  await tapReminder();

  await app.enterGrownUpMode();
  await app.tap(/^Kit/);
  await app.field('Name').fill('Kitty');
  await tapReminder();
  await app.holdLock();
  await app.answerGate();
  await expect(app.field('Name')).toHaveValue('Kitty');

  await app.tap('Save');
  await app.openRoutine('Morning');
  await app.tap('Try it');
  await expect(app.text('Trying it out')).toBeVisible();
  await tapReminder();
  expect([system.prompts, system.blunders]).toEqual([0, []]);
});

test('Grown-up Home says when reminders lack permission, and asks only on a tap @slow', async ({
  app,
  page,
}) => {
  const { system } = await phoneWithReminders(page, 'prompt');
  await app.open();
  await app.enterGrownUpMode();
  await expect(app.text('Reminders cannot come.')).toBeVisible();
  expect(system.prompts).toBe(0);
  await app.tap('Allow notifications');
  await expect.poll(() => system.coming().length).toBe(64);
  await expect(app.text('Reminders cannot come.')).toBeHidden();
  expect([system.prompts, system.blunders]).toEqual([1, []]);
});

test('Grown-up Home can switch off reminders that are refused @slow', async ({ app, page }) => {
  const { phone } = await phoneWithReminders(page, 'denied');
  await app.open();
  await app.enterGrownUpMode();
  await app.tap('Switch reminders off');
  await expect(app.text('Reminders cannot come.')).toBeHidden();
  expect(phone.sqlite.rows('SELECT kind FROM routines WHERE remind;')).toEqual([]);
});
