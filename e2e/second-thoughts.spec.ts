import { familyFile } from '../src/helpers/family/family-file.fixture';
import { type App, expect, test, THREE_TASKS } from './support/app';
import { chooseFile, downloadBackup } from './support/backups';
import { Phone } from './support/phone';

const KIT = { name: 'Kit', tasks: [...THREE_TASKS] };

async function openDaysOff(app: App) {
  await app.open([KIT]);
  await app.enterGrownUpMode();
  await app.tap('Days off');
  await app.expectHeading('Days off');
}

/** From Kit's Routine Editor. The copy can still be undone. */
async function replaceSamsAndOpenIt(app: App) {
  await app.tap('Copy to another child', 'Replace Sam’s tasks');
  await app.keepToast();
  await app.backToGrownUpHome();
  await app.openRoutine('Morning', 'Sam');
}

test('undoing a copy reaches the sibling’s open Routine Editor @slow', async ({ app, page }) => {
  await app.open([KIT, { name: 'Sam', tasks: [{ title: 'Hop' }] }]);
  await app.enterGrownUpMode();
  await app.openRoutine('Morning', 'Kit');
  await page.getByLabel('End time').fill('08:00');
  await replaceSamsAndOpenIt(app);
  await expect(page.getByLabel('End time')).toHaveValue('08:00');
  await app.tap('Undo');
  await expect(page.getByLabel('End time')).toHaveValue('09:00');
  await app.tap('Back');
  await app.expectHeading('Routines');
  expect(await app.rows("SELECT end_time FROM routines WHERE child_id = 'child-01';")).toEqual([
    { end_time: '09:00' },
  ]);
});

test('Save brings a task’s missing days into view, and they cannot be folded away @slow', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open([KIT]);
  await app.enterGrownUpMode();
  await app.openRoutine('Morning');
  await app.tap(/^Get dressed/, 'More options', 'Untick all', 'More options');
  await app.field('Title').scrollIntoViewIfNeeded();
  await expect(app.text('Choose at least one day.')).not.toBeInViewport();
  await app.tap('Save');
  await expect(app.text('Choose at least one day.')).toBeInViewport();
});

test('correcting one day off leaves it one day, and correcting a range keeps its end @slow', async ({
  app,
  page,
}) => {
  await openDaysOff(app);
  await page.getByLabel('First day').fill('2027-02-15');
  await page.getByLabel('First day').fill('2027-02-08');
  await expect(page.getByLabel('Last day')).toHaveValue('2027-02-08');
  await page.getByLabel('Last day').fill('2027-02-12');
  await page.getByLabel('First day').fill('2027-02-09');
  await expect(page.getByLabel('Last day')).toHaveValue('2027-02-12');
});

test('two quick taps on Back ask once, and Discard then leaves @slow', async ({ app, page }) => {
  await openDaysOff(app);
  await page.getByLabel('First day').fill('2027-02-15');
  await app.button('Back').evaluate((button: HTMLElement) => (button.click(), button.click()));
  await expect(page.locator('ion-alert')).toHaveCount(1);
  await app.tap('Discard');
  await app.expectHeading('Grown-ups');
});

test('if "Try it" cannot load, the editor still locks in the background @slow', async ({ app, page }) => {
  await app.open([KIT]);
  await app.enterGrownUpMode();
  await app.openRoutine('Morning');
  await page.route('**/chunk-*.js', (route) =>
    route.fulfill({
      contentType: 'text/javascript',
      body: 'throw new TypeError("Failed to fetch the module");',
    }),
  );
  await app.tap('Try it');
  await expect(app.text('A file of the app is missing.')).toBeVisible();
  await app.leaveUntil(new Date(await page.evaluate(() => Date.now())));
  await app.expectHeading('Grown-ups only');
});

test('Delete all data waits for a backup that is under way @slow', async ({ app, page }) => {
  const phone = await Phone.around(page, familyFile(KIT));
  await app.open();
  await app.enterGrownUpMode();
  await app.tap('Settings', /^Back up/);
  let release;
  phone.beforeSql = new Promise((resolve) => (release = resolve));
  await app.passCheck();
  await expect(page.getByRole('progressbar', { name: 'Backing up' })).toBeVisible();
  await expect(app.button('Delete all data')).toHaveCount(0);
  release();
  await expect(app.button('Delete all data')).toBeVisible();
});

test('a backup that was left while it was being checked is forgotten @slow', async ({ app, page }) => {
  await app.open([KIT]);
  await app.enterGrownUpMode();
  await app.tap('Settings');
  const { buffer } = await downloadBackup(app);
  await app.tap('Restore from backup');
  await page.evaluate(() => {
    const digest = crypto.subtle.digest.bind(crypto.subtle);
    const held = new Promise((resolve) => (window.releaseDigests = resolve));
    crypto.subtle.digest = (...values) => held.then(() => digest(...values));
  });
  await chooseFile(app, buffer);
  await expect(page.getByRole('progressbar', { name: 'Checking the backup' })).toBeVisible();
  await app.tap('Back');
  await app.expectHeading('Settings');
  await page.evaluate(() => window.releaseDigests());
  await app.tap('Restore from backup');
  await expect(app.button('Choose file')).toBeEnabled();
  await expect(app.text(/^Backup of/)).toHaveCount(0);
});

test('undoing a copy closes the sibling’s open Task Editor, which would save it again @slow', async ({
  app,
}) => {
  await app.open([KIT, { name: 'Sam', tasks: [{ title: 'Get dressed', stars: 3 }] }]);
  await app.enterGrownUpMode();
  await app.openRoutine('Morning', 'Kit');
  await replaceSamsAndOpenIt(app);
  await app.tap(/^Get dressed/);
  await app.expectHeading('Edit task');
  await app.tap('Undo');
  await app.expectHeading('Morning');
  await expect(app.button('Get dressed 3 stars')).toBeVisible();
});

test('discarding a time leaves a routine switched off @slow', async ({ app, page }) => {
  await app.open([KIT]);
  await app.enterGrownUpMode();
  await app.openRoutine('Morning');
  await page.getByRole('switch', { name: 'Enabled' }).click();
  await page.getByLabel('End time').fill('');
  await app.tap('Back', 'Discard');
  await expect(app.button('Morning 3 tasks · Switched off')).toBeVisible();
});

test('the second half of a double tap neither cancels a question nor presses the next page @slow', async ({
  app,
  page,
}) => {
  await openDaysOff(app);
  await page.getByLabel('First day').fill('2026-01-07');
  await app.button('Save').tap({ trial: true });
  // The guard's own time is held, however slow the machine.
  await page.evaluate(() => {
    const { setTimeout } = window;
    window.guardTimers = [];
    window.setTimeout = (action, ms) =>
      ms === 500 ? window.guardTimers.push(action) && 0 : setTimeout(action, ms);
  });
  const { x, y } = await app.button('Save').boundingBox();
  const tapSave = () => page.touchscreen.tap(x + 10, y + 10);
  const wake = () => page.evaluate(() => window.guardTimers.splice(0).forEach((action) => action()));
  await tapSave();
  await expect(app.button('Excuse')).toBeVisible();
  await tapSave();
  await wake();
  await app.tap('Excuse');
  await app.expectHeading('Grown-ups');
  await tapSave();
  await wake();
  await app.tap('Days off');
  await expect(app.text(/^\s*Wed, 7 Jan 2026/)).toBeVisible();
});

test('a backup that failed can be tried again from its card @slow', async ({ app, page }) => {
  const phone = await Phone.around(page, familyFile(KIT));
  await app.open();
  await app.enterGrownUpMode();
  await app.tap('Settings', /^Back up/);
  phone.faults.Filesystem = () => Promise.reject(new Error('No space left on device'));
  await app.passCheck();
  await expect(app.text('No backup was made. The device is out of storage space')).toBeVisible();
  delete phone.faults.Filesystem;
  await app.backToGrownUpHome();
  await app.tap('Try again');
  await app.passCheck();
  await expect(app.text('Did the backup arrive?')).toBeVisible();
});
