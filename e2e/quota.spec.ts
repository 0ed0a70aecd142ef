import { type Page, test } from '@playwright/test';
import { unzipSync } from 'fflate';
import { expect } from './support/app';
import { confirmWithWord, downloadBackup } from './support/backups';
import { deploy, waitForCopy } from './support/offline';

/** Lowering the quota would not do: IndexedDB goes on for a while with the room that it last saw. */
function fillStorage(page: Page) {
  return page.evaluate(async () => {
    const opening = indexedDB.open('filling');
    opening.onupgradeneeded = () => opening.result.createObjectStore('all', { autoIncrement: true });
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const noise = () => crypto.getRandomValues(new Uint8Array(16_384));
    for (let pieces = 64; pieces >= 1;) {
      const transaction = opening.result.transaction('all', 'readwrite');
      transaction.objectStore('all').add(Array.from({ length: pieces }, noise));
      await new Promise((resolve) => (transaction.oncomplete = transaction.onabort = resolve));
      if (transaction.error) pieces /= 2;
    }
    opening.result.close();
  });
}

test.use({ serviceWorkers: 'allow' });

test('with the real quota used up, the app opens, says so, backs up and deletes @slow', async ({ page }) => {
  const { server, folder, app } = await deploy(page);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: server.origin, quotaSize: 12e6 });
  await app.open([{ name: 'Kit', days: 200 }]);
  await waitForCopy(page, folder);
  await fillStorage(page);
  server.close();
  await app.launch();
  await app.expectHeading('Morning');
  await expect(page.getByRole('alert')).toContainText('short of space');
  await app.enterGrownUpMode();
  await expect(app.text('New stars and changes cannot be saved')).toBeVisible();
  const { buffer } = await downloadBackup(app, 'Back up');
  expect(Object.values(unzipSync(buffer)).some((file) => Buffer.from(file).includes('"Kit"'))).toBe(true);

  await app.tap('Settings');
  await confirmWithWord(app, 'Delete all data');
  // What filled the storage is still there, and the browser takes back the family's room when it likes.
  await app.expectHeading(/^(Welcome|This device is short of space)$/);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: server.origin });
  await app.launch();
  await app.expectHeading('Welcome');
});
