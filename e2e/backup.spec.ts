import { readFileSync } from 'node:fs';
import { PhoneSqlite } from '../src/helpers/database/phone-sqlite.fixture';
import { familyFile, seededRandom } from '../src/helpers/family/family-file.fixture';
import { allRows, fullFamily } from '../src/helpers/family/full-family.fixture';
import { App, at, expect, test } from './support/app';
import { chooseFile, confirmWithWord, downloadBackup, openRestore } from './support/backups';
import { webMedia } from './support/media';
import { Phone } from './support/phone';
import { evictStore, storedFile } from './support/web-store';

const rowsOf = (file: Buffer) => allRows(new PhoneSqlite(file));

/** Zeroes the page that holds the first finished task, which the app does not read to start. */
function damageOldHistory(file: Buffer) {
  const sqlite = new PhoneSqlite(file);
  const [{ rootpage }] = sqlite.rows("SELECT rootpage FROM sqlite_master WHERE name = 'closed_tasks';");
  const root = (rootpage - 1) * 4096;
  const start = (file.readUInt32BE(root + file.readUInt16BE(root + 12)) - 1) * 4096;
  return file.fill(0, start, start + 4096);
}

async function backupOfKit(app: App) {
  await app.open([{ name: 'Kit', runs: 3 }]);
  await app.enterGrownUpMode();
  await app.tap('Settings');
  return (await downloadBackup(app)).buffer;
}

test('a family goes from Android to the web, through Delete all data, and on to an iPhone @slow', async ({
  app,
  browser,
  origin,
}) => {
  const family = fullFamily({ days: 40, photos: 5 });
  const wanted = rowsOf(family.file);
  async function onPhone(platform, file?: Buffer) {
    const page = await browser.newPage();
    return { phone: await Phone.around(page, file, platform), app: new App(page, origin) };
  }

  const android = await onPhone('android', family.file);
  for (const [name, bytes] of family.media) android.phone.plugins.Filesystem.media.set(name, bytes);
  await android.app.open([], at('12:30'));
  await android.app.enterGrownUpMode();
  await expect(android.app.text('A month or more of stars is only on this device')).toBeVisible();
  await expect(android.app.text('unless the app is installed')).toHaveCount(0);
  await android.app.tap('Back up');
  await android.app.passCheck();
  await android.app.tap('I have it');
  await expect(android.app.text('Backup made.')).toBeVisible();
  const [sent] = android.phone.plugins.Share.sent;
  expect(sent.name).toBe('children-routine-backup-2027-01-11.zip');

  await app.open([], at('12:35'));
  await openRestore(app);
  await chooseFile(app, sent.bytes, 'Copy of stars (1)');
  await expect(app.text('Backup of 11 January 2027 at 12:30')).toBeVisible();
  await expect(app.page.getByRole('listitem')).toHaveText([/Štěpán 🦄\s*\d+ stars/, /Sam\s*\d+ stars/]);
  await expect(app.text('With 5 photos and 1 voice-over.')).toBeVisible();
  expect(await app.rows('SELECT id FROM children;')).toEqual([]);
  await app.tap('Restore', 'Continue');
  await app.expectHeading('Grown-ups');
  await expect(app.text('A month or more')).toHaveCount(0);
  await app.tap('Settings');
  await expect(app.text('Last backup: 11 January 2027 at 12:30')).toBeVisible();
  const first = await downloadBackup(app);
  await confirmWithWord(app, 'Delete all data');
  await app.expectHeading('Welcome');
  await openRestore(app);
  await chooseFile(app, first.buffer);
  await app.tap('Restore', 'Continue', 'Settings');
  expect(rowsOf(await storedFile(app.page))).toEqual(wanted);
  const second = await downloadBackup(app);

  const iPhone = await onPhone('ios', familyFile({ name: 'Old', runs: 2 }));
  await iPhone.app.open([], at('12:40'));
  await iPhone.app.enterGrownUpMode();
  await iPhone.app.tap('Settings', 'Restore from backup');
  const [chooser] = await Promise.all([
    iPhone.app.page.waitForEvent('filechooser'),
    iPhone.app.tap('Choose file'),
  ]);
  await iPhone.phone.setActive(false);
  await iPhone.phone.setActive(true);
  await chooser.setFiles({ ...second, mimeType: 'application/zip' });
  await expect(iPhone.app.page.getByRole('row', { name: /^Sam/ })).toHaveText(/Not there\s*\d+ stars/);

  await iPhone.app.tap('Restore', 'Restore');
  await expect(iPhone.app.text('Type DELETE to confirm.')).toBeVisible();
  await iPhone.app.field('Type DELETE').fill('Delete');
  await iPhone.app.tap('Restore', 'Continue', 'Back to child mode');
  await expect(iPhone.app.button(/^Sam/)).toBeVisible();
  const { media } = iPhone.phone.plugins.Filesystem;
  expect(allRows(iPhone.phone.sqlite)).toEqual(wanted);
  expect(new Map(media.names().map((name) => [name, media.get(name)]))).toEqual(family.media);
  await Promise.all([android, iPhone].map(({ app }) => app.page.close()));
});

test('a bad file or a full disk changes nothing, and the next try works', async ({ app, page }) => {
  const zip = await backupOfKit(app);
  await app.replaceData([{ name: 'Old', runs: 1 }]);
  await app.launch();
  await app.enterGrownUpMode();
  await app.tap('Settings', 'Restore from backup');
  const before = await storedFile(page);
  await chooseFile(app, zip.subarray(0, 900));
  await expect(app.text('This file is cut short')).toBeInViewport();
  await chooseFile(app, zip);
  await app.setDiskFull(true);
  await confirmWithWord(app, 'Restore');
  await expect(app.text('out of storage space')).toBeInViewport();
  expect((await storedFile(page)).equals(before)).toBe(true);
  await app.setDiskFull(false);
  await confirmWithWord(app, 'Restore');
  await app.tap('Continue');
  expect(await app.rows('SELECT name FROM children;')).toEqual([{ name: 'Kit' }]);
});

// The unit tests close the app at every step on a phone. MOMENTS=40 makes this one longer.
for (const state of ['sound', 'damaged'])
  test(`closing the tab at random moments of a restore over ${state} data leaves it or the new family @long`, async ({
    app,
    context,
  }) => {
    test.slow();
    const random = seededRandom(47);
    const family = fullFamily({ photos: 4 });
    const source = new App(await context.newPage(), app.origin);
    const phone = await Phone.around(source.page, family.file);
    for (const [name, bytes] of family.media) phone.plugins.Filesystem.media.set(name, bytes);
    await source.open();
    await source.enterGrownUpMode();
    await source.tap('Settings', /^Back up/);
    await source.passCheck();
    await expect(source.text('Did the backup arrive?')).toBeVisible();
    await source.page.close();

    const old = familyFile({ name: 'Old', days: 30 });
    if (state === 'damaged') damageOldHistory(old);
    const outcomes = new Set();
    for (let round = 0; round < Number(process.env.MOMENTS ?? 8); round++) {
      await app.replaceData(old);
      await app.launch();
      await app.holdLock();
      await app.page.evaluate(() => (location.hash = '/gate?next=/grown-up/restore'));
      await app.answerGate();
      await chooseFile(app, phone.plugins.Share.sent[0].bytes);
      await app.tap('Restore');
      await app.field('Type DELETE').fill('delete');
      // Stalls at a step of the restore, or else after it, and has the tab closed then.
      await app.page.evaluate(
        (steps) => {
          const stall = () => {
            console.log('stalled');
            for (const end = new Event('').timeStamp + 100; new Event('').timeStamp < end;);
          };
          for (const [owner, method] of [
            [IDBObjectStore.prototype, 'put'],
            [SubtleCrypto.prototype, 'digest'],
          ]) {
            const real = owner[method];
            owner[method] = function (...values) {
              const result = real.apply(this, values);
              if (steps-- === 0) stall();
              return result;
            };
          }
          new MutationObserver(() => document.querySelector('[aria-label=Restored]') && stall()).observe(
            document,
            { childList: true, subtree: true },
          );
          setTimeout(() => document.querySelector('form').requestSubmit(), 30);
        },
        [0, -1][round] ?? Math.floor(random() * 36),
      );
      await app.page.waitForEvent('console', (message) => message.text() === 'stalled');
      await app.page.close();

      app.page = await context.newPage();
      await app.page.goto(`${app.origin}/fonts/LICENSE.txt`);
      const stored = await storedFile(app.page);
      const isNew = !stored.includes('Old');
      if (!isNew && state === 'sound') expect(rowsOf(stored)).toEqual(rowsOf(old));
      if (!isNew && state === 'damaged') expect(stored.length).toBeGreaterThanOrEqual(old.length);
      if (isNew) expect(rowsOf(stored)).toEqual(rowsOf(family.file));
      if (isNew) expect(await webMedia(app.page)).toEqual(Object.fromEntries(family.media));
      outcomes.add(isNew);
    }
    expect(outcomes.size).toBe(2);
  });

test('lost, cut and damaged data each say so, and are restored through the gate @slow', async ({
  app,
  page,
}) => {
  const zip = await backupOfKit(app);
  // An app that is still open would store the family again.
  await page.goto(`${app.origin}/fonts/LICENSE.txt`);
  await evictStore(page);
  await app.launch();
  await app.expectHeading('Your data was lost');
  await page.goto(`${app.origin}/#/grown-up/restore`);
  await page.reload();
  await app.expectHeading('Your data was lost');
  await openRestore(app);
  await app.tap('Back');
  await app.expectHeading('Your data was lost');
  await openRestore(app);
  await chooseFile(app, zip);
  await app.tap('Restore', 'Continue');
  await app.expectHeading('Morning');

  for (const damaged of [Buffer.from('S'), familyFile({ name: 'Old' }).fill(0xff, 4096)]) {
    await app.replaceData(damaged);
    await app.launch();
    await app.expectHeading('Your data could not be read');
    await openRestore(app);
    await chooseFile(app, zip);
    await expect(app.text('Kit')).toBeVisible();
    expect((await storedFile(page)).equals(damaged)).toBe(true);
    await confirmWithWord(app, 'Restore');
    await app.tap('Continue');
    await app.expectHeading('Morning');
    expect(await app.rows('SELECT id FROM runs;')).toHaveLength(3);
  }

  await app.replaceData(Buffer.from('S'));
  await app.launch();
  await openRestore(app);
  await confirmWithWord(app, 'Start again');
  await app.expectHeading('Welcome');
});

test('with a page of old history damaged, a backup says what it lacks, and restoring it mends the data @slow', async ({
  app,
  page,
}) => {
  await app.open(damageOldHistory(familyFile({ name: 'Kit', days: 30 })));
  await app.enterGrownUpMode();
  await app.tap('Settings');
  const { buffer } = await downloadBackup(app);
  await expect(app.text('Some of the history could not be read')).toBeVisible();
  await app.tap('Restore from backup');
  await chooseFile(app, buffer);
  await confirmWithWord(app, 'Restore');
  await app.tap('Continue');
  await app.expectHeading('Grown-ups');
  expect(new PhoneSqlite(await storedFile(page)).rows('PRAGMA integrity_check;')).toEqual([
    { integrity_check: 'ok' },
  ]);
  await app.tap('Back to child mode', 'Start', /^(Done|Next)$/);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('storage cleared under the open app is stored again, and the backup counts the lost photos @slow', async ({
  app,
  page,
  context,
}) => {
  const family = fullFamily({ names: ['Kit'], days: 35, photos: 2 });
  await app.open(family.file);
  await app.enterGrownUpMode();
  await expect(app.text('2 photos are missing. 1 voice-over is missing.')).toBeVisible();
  await app.tap('Got it');
  await expect(page.getByRole('complementary')).toHaveText(/^\s*A month or more/);
  await app.saved();
  const devtools = await context.newCDPSession(page);
  await devtools.send('Storage.clearDataForOrigin', {
    origin: app.origin,
    storageTypes: 'indexeddb,local_storage',
  });

  await app.tap('Back up');
  await Promise.all([page.waitForEvent('download'), app.passCheck()]);
  await expect(app.text('2 photos are missing.')).toBeVisible();
  await app.tap('It is not there', 'Not now');
  await expect(app.text('A month or more')).toBeVisible();
  await app.tap('Settings', 'Restore from backup');
  await chooseFile(app, readFileSync('src/helpers/backup/released/format-2.zip'));
  await expect(app.text('Kit is not in the backup')).toBeVisible();
  expect(await app.rows('SELECT name FROM children;')).toEqual([{ name: 'Kit' }]);
  await confirmWithWord(app, 'Restore');
  await app.tap('Continue');
  expect(Object.keys(await webMedia(page))).toHaveLength(3);
});

test('on a small phone, each outcome comes into view, and a restore ends the offer to undo @slow', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open(fullFamily({ names: ['Kit'], days: 1, photos: 1 }).file);
  await app.enterGrownUpMode();
  await expect(app.text('1 photo is missing.')).toBeInViewport({ ratio: 1 });
  await app.tap('Settings', 'Delete all data');
  await expect(app.text('No backup has been saved.')).toBeVisible();
  await app.tap('Cancel', /^Back up/);
  const [download] = await Promise.all([page.waitForEvent('download'), app.passCheck()]);
  const card = page.getByRole('complementary', { name: 'Backup' });
  await expect(card).toBeFocused();
  await expect(card).toBeInViewport({ ratio: 0.99 });
  await app.tap('I have it');
  await expect(app.text('Backup made.')).toBeInViewport();
  await expect(card).toBeFocused();
  await app.tap('Delete all data');
  await expect(app.text('The last saved backup is from 11 January 2027')).toBeVisible();
  await app.backToGrownUpHome();
  await expect(app.text('Backup made.')).toBeInViewport();

  await app.openRoutine('Morning');
  await app.tap(/^Get dressed/, 'Delete task');
  await app.expectHeading('Morning');
  // Only the restore may take the toast away.
  await app.keepToast();
  await app.backToGrownUpHome();
  await page.setViewportSize({ width: 320, height: 1200 });
  await app.tap('Settings', 'Restore from backup');
  await chooseFile(app, readFileSync(await download.path()));
  await expect(app.button('Undo')).toBeVisible();
  await confirmWithWord(app, 'Restore');
  await expect(app.button('Continue')).toBeVisible();
  await expect(app.button('Undo')).toHaveCount(0);
});

test('the screen stays on for a backup and a restore, and each outcome waits behind the gate @slow', async ({
  app,
  page,
}) => {
  const phone = await Phone.around(page, familyFile({ name: 'Kit', runs: 3 }));
  async function lockDuring(start: () => Promise<void>, label: string) {
    let release;
    phone.beforeSql = new Promise((resolve) => (release = resolve));
    await start();
    await expect(page.getByRole('progressbar', { name: label })).toBeVisible();
    await expect.poll(() => phone.lastCallTo('KeepAwake')).toBe('keepAwake');
    await phone.setActive(false);
    await app.expectHeading('Grown-ups only');
    release();
    await expect.poll(() => phone.lastCallTo('KeepAwake')).toBe('allowSleep');
    await phone.setActive(true);
    await app.answerGate();
  }
  await app.open();
  await app.enterGrownUpMode();
  await app.tap('Settings', /^Back up/);
  await lockDuring(() => app.passCheck(), 'Backing up');
  expect(phone.plugins.Share.sent).toEqual([]);
  await app.tap('Save the file');
  await app.passCheck();
  await app.tap('I have it', 'Restore from backup');
  await chooseFile(app, phone.plugins.Share.sent[0].bytes);
  await lockDuring(() => confirmWithWord(app, 'Restore'), 'Restoring');
  await expect(app.text('Restored.')).toBeVisible();
});
