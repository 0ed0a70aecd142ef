import { readFileSync } from 'node:fs';
import { type App, expect } from '../support/app';
import { setDeviceLanguage, withholdWords } from '../support/languages';
import type { Look } from '../support/tours';

export const childTours = {
  async 'a language that does not come'(app: App, look: Look) {
    await app.open();
    await withholdWords(app, 'es-MX');
    await app.page.getByRole('combobox', { name: 'Language' }).selectOption('Español');
    await expect(app.page.getByRole('alert').filter({ hasText: 'close the app' })).toBeVisible();
    await look('welcome-no-language');
  },
};

export const grownUpTours = {
  async 'an update into the device’s language'(app: App, look: Look) {
    await app.open(readFileSync('src/helpers/database/released/format-2.db'));
    await app.holdLock();
    await app.page.getByLabel('PIN', { exact: true }).fill('0420');
    await app.tap('Enter');
    await app.expectHeading('Grown-ups');
    await setDeviceLanguage(app, 'fr-FR');
    await app.button('Keep English').scrollIntoViewIfNeeded();
    await look('keep-english');
  },
};
