import { readFileSync } from 'node:fs';
import { type App, expect } from '../support/app';
import { chooseFile, openRestore } from '../support/backups';
import type { Look } from '../support/tours';

const RELEASED = 'src/helpers/backup/released/format-2.zip';

export const childTours = {
  async 'lost data'(app: App, look: Look) {
    await app.page.addInitScript(() => localStorage.setItem('hasFamily', ''));
    await app.open();
    await app.expectHeading('Your data was lost');
    await look('data-lost');
  },
};

export const grownUpTours = {
  async 'backing up and restoring'(app: App, look: Look) {
    await app.open([{ name: 'Kit', days: 35 }]);
    await app.enterGrownUpMode();
    await app.button('Back up').scrollIntoViewIfNeeded();
    await look('backup-reminders');
    await app.tap('Settings');
    await app.tap(/^Back up No backup/);
    await app.passCheck();
    await app.button('I have it').scrollIntoViewIfNeeded();
    await look('backup-offered');
    await app.tap('I have it');
    await app.text('Backup made.').scrollIntoViewIfNeeded();
    await look('backup-made');
    await app.tap('Restore from backup');
    await app.expectHeading('Restore');
    await chooseFile(app, Buffer.from('A shopping list'));
    await expect(app.text('not a Children Routine backup')).toBeVisible();
    await look('restore-refused');
    await chooseFile(app, readFileSync(RELEASED));
    await expect(app.button('Restore')).toBeVisible();
    await look('restore-summary');
    await app.tap('Restore');
    await app.field('Type DELETE').fill('delete');
    await look('restore-word');
    await app.tap('Restore');
    await expect(app.button('Continue')).toBeVisible();
    await look('restore-done');
    await app.replaceData(Buffer.from('S'));
    await app.launch();
    await openRestore(app);
    await look('restore-after-damage');
    await app.tap('Back up what can be read');
    await app.passCheck();
    await expect(app.text('too damaged')).toBeVisible();
  },
};
