import { readdirSync, readFileSync } from 'node:fs';
import { at, expect, test } from './support/app';

const KIT = [{ name: 'Kit' }];

/** The names and values that the browser hands to a screen reader. */
async function heardByScreenReader(page) {
  const { nodes } = await (await page.context().newCDPSession(page)).send('Accessibility.getFullAXTree');
  const heard = nodes
    .filter(({ role }) => role?.value !== 'RootWebArea')
    .flatMap(({ name, value }) => [name?.value, value?.value])
    .join(' ');
  expect(heard).toContain('••••');
  await expect(page.getByLabel('PIN', { exact: true }).and(page.locator('input'))).toHaveAttribute(
    'type',
    'password',
  );
  return heard;
}

test('a tap on the lock shows a hint, and only a two-second hold or the keyboard opens the gate', async ({
  app,
  page,
}) => {
  await app.open(KIT);
  await app.tap('Grown-ups');
  await expect(app.text('press and hold')).toBeVisible();
  await page.clock.pauseAt(at('07:35'));
  await app.button('Grown-ups').hover();
  await page.mouse.down();
  await page.clock.runFor(1900);
  await page.mouse.up();
  await page.clock.runFor(5000);
  await page.clock.resume();
  await app.expectHeading('Morning');

  await app.holdLock();
  await app.tap('Back');
  await app.button('Grown-ups').press('Enter');
  await app.expectHeading('Grown-ups only');
});

test('check 7: three wrong answers pause for 30 s, even across a restart, and then a right one opens', async ({
  app,
  page,
}) => {
  await app.open(KIT);
  await app.holdLock();
  await expect(app.button(/^\d+$/)).toHaveCount(4);
  await app.answerGate(false);
  await app.answerGate(false);
  await expect
    .poll(() => app.rows('SELECT value FROM settings;'))
    .toEqual([{ value: expect.stringContaining('"misses":2') }]);
  await app.launch();
  await app.holdLock();
  await app.answerGate(false);
  await expect(page.getByRole('timer')).toHaveText(/Try again in (30|2\d) seconds/);
  await expect(app.button(/^\d+$/)).toHaveCount(0);
  await page.clock.fastForward(30_000);
  await app.answerGate();
  await app.expectHeading('Grown-ups');
});

test('no URL, reload or back button reaches a grown-up screen or the gate', async ({ app, page }) => {
  await app.open(KIT);
  for (const path of [
    'grown-up',
    'grown-up/settings',
    'grown-up/child/child-00/morning',
    'gate?next=/grown-up',
  ]) {
    await page.goto(`${app.origin}/#/${path}`);
    await expect(page).toHaveURL(/#\/child\/child-00$/);
  }
  await app.enterGrownUpMode();
  await app.tap('Settings');
  await app.expectHeading('Settings');
  await page.reload();
  await app.expectHeading('Morning');

  await app.enterGrownUpMode();
  await app.tap('Settings', 'Back', 'Back to child mode');
  await app.expectHeading('Morning');
  for (const move of ['goBack', 'goBack', 'goForward', 'goForward']) {
    await page[move]();
    await expect(page).toHaveURL(/#\/child\/child-00$/);
    await expect(page.locator('ion-app')).toHaveCount(0);
  }
});

test("leaving by the browser's back button locks grown-up mode too", async ({ app, page }) => {
  await app.open(KIT);
  await app.enterGrownUpMode();
  await page.goBack();
  await app.expectHeading('Morning');
  await page.goForward();
  await expect(page).toHaveURL(/#\/child\/child-00$/);
});

test('Grown-up Home offers a PIN once, which then takes the place of the sum', async ({ app, page }) => {
  const enter = async (pin) => {
    await app.field('PIN').fill(pin);
    expect(await heardByScreenReader(page)).not.toContain(pin);
    await app.tap('Enter');
  };
  // Otherwise the advice to install comes first.
  await page.addInitScript(() => (StorageManager.prototype.persisted = async () => true));
  await app.open(KIT);
  await app.enterGrownUpMode();
  await app.tap('Set a PIN');
  await app.passCheck();
  await expect(app.field('PIN')).toBeFocused();
  await app.field('PIN').fill('0420');
  await app.field('PIN again').fill('0421');
  await app.tap('Save');
  await expect(app.text('The two PINs are different.')).toBeVisible();
  await app.field('PIN again').fill('0420');
  expect(await heardByScreenReader(page)).not.toContain('0420');
  await app.tap('Save');
  await app.expectHeading('Grown-ups');
  await expect(app.button('Set a PIN')).toHaveCount(0);

  await app.launch();
  await app.holdLock();
  await enter('1111');
  await expect(app.text('That is not the PIN')).toBeVisible();
  await app.tap('Forgot the PIN?');
  await expect(page.getByRole('timer')).toContainText('In 60 minutes');
  await enter('0420');
  await app.tap('Back to child mode');
  await app.holdLock();
  await app.tap('Forgot the PIN?');
  await page.clock.fastForward('01:00:00');
  await app.enterGrownUpMode();
  await app.tap('No thanks');
  await expect(app.button('Set a PIN')).toHaveCount(0);
});

test('a lucky guess at the gate cannot set a PIN, and changing or removing one needs it @slow', async ({
  app,
  page,
}) => {
  const storedPin = async () => (await app.rows("SELECT value FROM settings WHERE name = 'pin';"))[0]?.value;
  await app.open(KIT);
  await app.enterGrownUpMode();
  await page.goto(`${app.origin}/#/grown-up/pin`);
  await expect(app.field('Answer')).toBeFocused();
  await app.answerGate(false);
  await expect(page.locator('app-pin-page input')).toHaveCount(0);
  await app.wake();
  await page.locator('ion-modal').getByRole('button', { name: 'Back' }).tap();
  await app.expectHeading('Settings');

  await app.tap(/^Set a PIN/);
  await app.passCheck();
  await app.field('PIN').fill('0420');
  await app.field('PIN again').fill('0420');
  await app.tap('Save', /^Change PIN/);
  await app.expectHeading('One more check');
  await page.goBack();
  await app.expectHeading('Settings');
  await app.tap(/^Change PIN/);
  await app.field('PIN').fill('1111');
  await app.tap('Enter');
  await expect(app.text('That is not the PIN')).toBeVisible();
  await expect(page.getByText('Remove PIN')).toHaveCount(0);
  expect(await storedPin()).toBe('"0420"');
  await app.field('PIN').fill('0420');
  await app.tap('Enter', 'Remove PIN');
  await expect.poll(storedPin).toBe('null');
});

test('a right answer brings no new question while grown-up mode loads slowly @slow', async ({
  app,
  page,
}) => {
  const scripts = readdirSync('www').filter((name) => name.endsWith('.js'));
  const grownUpMode = scripts.find((name) => readFileSync(`www/${name}`).includes('app-grown-up-shell'));
  let release;
  const slow = new Promise((resolve) => (release = resolve));
  await page.route(`**/${grownUpMode}`, (route) => slow.then(() => route.continue()));
  await app.open(KIT);
  await app.holdLock();
  await app.answerGate(false);
  await app.answerGate();
  await expect(app.text('One moment')).toBeVisible();
  await expect(app.text(/What is|Not quite/)).toHaveCount(0);
  await expect(page.getByRole('button')).toHaveCount(1);

  await app.leaveUntil(at('07:32'));
  await app.answerGate();
  await app.tap('Back');
  await app.holdLock();
  await app.answerGate();
  release();
  await app.expectHeading('Grown-ups');
});

const draftOf = async (app) => (await app.rows("SELECT value FROM settings WHERE name = 'draft';"))[0]?.value;

const INTERRUPTIONS = {
  'the system closing the app': async (app) => {
    await app.leaveUntil(at('07:32'));
    await expect.poll(() => draftOf(app)).toContain('Walk the dog');
    await app.launch();
    await app.holdLock();
  },
  'going to the background': (app) => app.leaveUntil(at('07:32')),
  'five idle minutes': (app) => app.page.clock.fastForward('05:01'),
  'a question left open, then a child leaving the gate': async (app) => {
    await app.tap('Back');
    await expect(app.button('Keep editing')).toBeVisible();
    await app.leaveUntil(at('07:32'));
    await app.expectHeading('Grown-ups only');
    await app.tap('Back');
    await app.holdLock();
  },
};

for (const [interruption, interrupt] of Object.entries(INTERRUPTIONS)) {
  test(`an unsaved edit is still there after ${interruption} @slow`, async ({ app, page }) => {
    await app.open(KIT);
    await app.enterGrownUpMode();
    await app.openRoutine('Morning');
    await app.tap('Add task', 'Add step');
    await app.field('Step 1').fill('Find the lead');
    await app.field('Title').fill('Walk the dog');
    await interrupt(app);
    await app.expectHeading('Grown-ups only');
    await expect(page.locator('ion-app')).toHaveCount(0);

    await app.answerGate();
    await expect(app.field('Title')).toHaveValue('Walk the dog');
    await expect(app.text('Kit · Morning')).toBeVisible();
    await expect(app.field('Step 1')).toHaveValue('Find the lead');
    await app.tap('Save');
    await expect(app.button('Walk the dog 1 star · 1 step')).toBeVisible();
    await expect.poll(() => draftOf(app)).toBe('null');
    await app.launch();
    await app.enterGrownUpMode();
  });
}

test('a grown-up page is not left open by an app that was suspended before it could show the gate', async ({
  app,
  page,
}) => {
  await app.open([{ name: 'Kit' }]);
  await app.enterGrownUpMode();
  await app.tap('Settings');
  await app.expectHeading('Settings');
  await app.stopClock();
  await app.leaveUntil(at('08:30'));
  await page.clock.resume();
  await app.expectHeading('Morning');
});
