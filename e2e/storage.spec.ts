import { readFileSync } from 'node:fs';
import { PhoneSqlite } from '../src/helpers/database/phone-sqlite.fixture';
import { familyFile, seededRandom } from '../src/helpers/family/family-file.fixture';
import { FORMAT } from '../src/models/formats/format';
import { App, expect, test, THREE_TASKS } from './support/app';
import { Phone } from './support/phone';
import { evictStore, storedFile } from './support/web-store';

const starsShown = async (app: App) =>
  Number(
    (await app.page.getByRole('status', { name: /^[\d,]+ stars$/ }).getAttribute('aria-label')).replace(
      /\D/g,
      '',
    ),
  );

test('closing the tab mid-save 40 times never loses an earlier star @long', async ({ app, context }) => {
  test.slow();
  const random = seededRandom(40);
  await app.open([{ name: 'Kit', tasks: Array(50).fill({ title: 'Hop' }), runs: 300 }]);
  let shown = await starsShown(app);
  expect([{ stars: shown }]).toEqual(await app.rows('SELECT SUM(stars) AS stars FROM runs;'));
  for (let round = 0; round < 40; round++) {
    await app.tap('Start');
    await app.expectHeading('Hop');
    await app.page.clock.fastForward(700);
    await expect(app.button('Done')).toBeEnabled();
    // Stalls just before or just after handing the file to the browser, and has the tab closed then.
    await app.page.evaluate((stallFirst) => {
      const put = IDBObjectStore.prototype.put;
      const stall = () => {
        console.log('saving');
        for (const end = new Event('').timeStamp + 100; new Event('').timeStamp < end;);
      };
      IDBObjectStore.prototype.put = function (...values) {
        if (stallFirst) stall();
        const request = put.apply(this, values);
        if (!stallFirst) request.addEventListener('success', stall);
        return request;
      };
      setTimeout(() => document.querySelector('button.big').click(), 50);
    }, random() < 0.5);
    await app.page.waitForEvent('console', (message) => message.text() === 'saving');
    await app.page.close();

    app.page = await context.newPage();
    await app.launch();
    await app.expectHeading('Morning');
    const before = shown;
    shown = await starsShown(app);
    expect([before, before + 1]).toContain(shown);
  }
});

test("what release 0.1.0 left in the browser opens whole, with the child's place", async ({ app }) => {
  await app.open(
    readFileSync('src/helpers/database/released/format-1.db'),
    new Date('2027-01-14T07:35:30-05:00'),
  );
  await app.tap('Sam');
  await app.expectStars('9 stars');
  await app.tap(/turn/, /^Štěpán/, 'Start');
  await app.expectHeading('Brush your teeth');
  await expect(app.button('Pause timer')).toBeVisible();
  await app.tap('Done');
  await app.expectStars('4 stars');
  expect(await app.rows('PRAGMA user_version;')).toEqual([{ user_version: FORMAT }]);
});

test('a first launch on a full disk says so, in place of Welcome', async ({ app, page }) => {
  const phone = await Phone.around(page);
  phone.sqlite.diskFull = true;
  await app.open();
  await app.expectHeading('This device is short of space');
  phone.sqlite.diskFull = false;
  await app.tap('Try again');
  await app.expectHeading('Welcome');
});

test('a second tab cannot overwrite the first, and takes over once it closes', async ({ app, context }) => {
  await app.play(THREE_TASKS);
  const second = new App(await context.newPage(), app.origin);
  await second.launch();
  await second.expectHeading('The app is open in another tab');
  await app.tap('Done');
  await app.expectStars('2 stars');
  await app.page.close();
  await second.tap('Try again');
  await second.expectStars('2 stars');
});

// Without the jeep-sqlite patch, the failed save here erases the stored database.
test('on a full disk the task stays, nothing is overwritten, and Done pays once there is room', async ({
  app,
  page,
}) => {
  await app.play(THREE_TASKS, { runs: 1 });
  const before = await storedFile(page);
  await app.setDiskFull(true);
  await app.tap('Done');
  await expect(page.getByRole('alert')).toContainText('your stars are safe');
  await app.expectHeading('Get dressed');
  await app.expectStars('4 stars');
  expect((await storedFile(page)).equals(before)).toBe(true);

  await app.setDiskFull(false);
  await app.tap('Done');
  await app.expectStars('6 stars');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await app.launch();
  await app.expectStars('6 stars');
});

test('a store evicted after a failed save gets the copy in memory again', async ({ app, page }) => {
  await app.play(THREE_TASKS, { runs: 1 });
  await app.setDiskFull(true);
  await app.tap('Done');
  await expect(page.getByRole('alert')).toContainText('out of storage space');
  await evictStore(page);
  await app.setDiskFull(false);
  await app.tap('Done');
  await app.expectStars('6 stars');
  await app.launch();
  await app.expectStars('6 stars');
});

test('after IndexedDB fails to reconnect once, the next try works', async ({ app, page }) => {
  await app.play(THREE_TASKS, { runs: 1 });
  await page.evaluate(() => {
    const [{ transaction }, { open }] = [IDBDatabase.prototype, IDBFactory.prototype];
    // The sweep of media files uses IndexedDB too, and must not take the fault.
    const store = 'jeepSqliteStore';
    IDBDatabase.prototype.transaction = function (...values) {
      if (this.name !== store) return transaction.apply(this, values);
      IDBDatabase.prototype.transaction = transaction;
      this.close();
      return transaction.apply(this, values);
    };
    IDBFactory.prototype.open = function (name, ...rest) {
      if (name !== store) return open.call(this, name, ...rest);
      IDBFactory.prototype.open = open;
      const request = open.call(this, 'doomed');
      request.addEventListener('upgradeneeded', () => request.transaction.abort());
      return request;
    };
  });
  await app.tap('Done');
  await expect(page.getByRole('alert')).toContainText('storage did not answer');
  await app.tap('Done');
  await app.expectStars('6 stars');
  await app.launch();
  await app.expectStars('6 stars');
});

test('on a full disk a form stays as typed, and is saved once there is room @slow', async ({ app, page }) => {
  await app.open([{ name: 'Kit', runs: 3 }]);
  await app.enterGrownUpMode();
  await app.setDiskFull(true);
  await app.tap('Settings');
  await app.expectHeading('Settings');
  await page.getByRole('switch', { name: 'Sound' }).click();
  await expect(app.text('out of storage space')).toBeInViewport();
  await expect(page.getByRole('switch', { name: 'Sound' })).toBeChecked();
  await app.tap('Back', 'Add child');
  await app.field('Name').fill('Sam');
  await app.tap('Save');
  await expect(app.text('out of storage space')).toBeInViewport();

  await app.setDiskFull(false);
  await app.tap('Save');
  await app.expectHeading('Grown-ups');
  expect(await app.rows('SELECT name FROM children ORDER BY position;')).toEqual([
    { name: 'Kit' },
    { name: 'Sam' },
  ]);
  expect(await app.rows('SELECT id FROM runs;')).toHaveLength(3);
});

test('delete all data leaves nothing readable, and returns to Welcome', async ({ app, page }) => {
  await app.open([{ name: 'Štěpán', runs: 40 }]);
  await app.enterGrownUpMode();
  await app.tap('Settings');
  await expect(app.text('cloud backup is off')).toBeVisible();
  await expect(app.text(/Version \d+\.\d+\.\d+/)).toBeVisible();
  await app.tap('Delete all data');
  await app.field('Type DELETE').fill('Delete');
  await app.tap('Delete all data');
  await app.expectHeading('Welcome');
  expect((await storedFile(page)).toString()).not.toMatch(/Štěpán|Brush your teeth|child-00/);
  await app.launch();
  await app.expectHeading('Welcome');
});

function withVersion(version: number) {
  const sqlite = new PhoneSqlite(familyFile({ name: 'Kit', runs: 3 }));
  sqlite.rows(`PRAGMA user_version = ${version};`);
  return sqlite.file();
}

for (const [trouble, file, heading] of [
  ['a damaged header', () => withVersion(FORMAT).fill(7, 0, 100), 'Your data could not be read'],
  ['damaged tables', () => withVersion(FORMAT).fill(0xff, 4096), 'Your data could not be read'],
  ['a file cut short', () => withVersion(FORMAT).subarray(0, 5000), 'Your data could not be read'],
  ['a file cut to one byte', () => withVersion(FORMAT).subarray(0, 1), 'Your data could not be read'],
  ['a failed migration', () => withVersion(0), 'Your data could not be made ready'],
  ['a newer version', () => withVersion(99), 'This app needs an update'],
]) {
  test(`${trouble} gets a clear message, and is never reset`, async ({ app, page }) => {
    await app.open(file());
    await app.expectHeading(heading);
    await Promise.all([page.waitForEvent('load'), app.tap('Try again')]);
    await app.expectHeading(heading);
    expect((await storedFile(page)).equals(file())).toBe(true);
  });
}
