import { readFileSync } from 'node:fs';
import { setupI18n } from '@lingui/core';
import { translationsOf } from '../../scripts/catalogues';
import { LANGUAGES, languageOf } from '../../src/models/languages';
import { parseWholeNumber } from '../../src/models/text';
import { withoutNote } from '../../src/models/words';
import { type App, expect } from './app';

/** A device for each language. Egypt has digits of its own, and Portugal is not the catalogue's region. */
export const DEVICES = ['es-MX', 'pt-PT', 'fr-FR', 'de-DE', 'ar-EG'];

export const CATALOGUES = Object.fromEntries(
  await Promise.all(LANGUAGES.map(async ({ tag }) => [tag, await translationsOf(tag)])),
);

/** What a message reads as for a device in that language. */
export function wordsFor(device: string) {
  const { tag } = languageOf(device);
  const i18n = setupI18n({ locale: tag, locales: [device], messages: { [tag]: CATALOGUES[tag] } });
  return (english: string, values?) => i18n._(english, values, { message: withoutNote(english) });
}

const FACTORS = ['six', 'seven', 'eight', 'nine', 'ten', 'eleven', 'twelve'];

/** Reads the gate's question as a grown-up who knows the language would. */
export async function productIn(app: App, device: string) {
  const say = wordsFor(device);
  const asked = (await app.page.locator('#gate-prompt').textContent()).replace(/[\u2068\u2069]/g, '');
  const sums = FACTORS.flatMap((a, first) =>
    FACTORS.map((b, second) => [
      say('What is {a} times {b}?', { a: say(a), b: say(b) }),
      (first + 6) * (second + 6),
    ]),
  );
  return sums.find(([text]) => text === asked)[1];
}

export async function answerGateIn(app: App, device: string) {
  await expect(app.page.locator('.answers')).toBeVisible();
  const product = await productIn(app, device);
  const choices = await app.page.locator('.answers button').allTextContents();
  await app.tap(choices.find((choice) => parseWholeNumber(choice) === product).trim());
}

export async function enterGrownUpModeIn(app: App, device: string) {
  await app.wake();
  await app.button(wordsFor(device)('Grown-ups')).press('Enter');
  await answerGateIn(app, device);
}

/** As the system's settings do while the app is open. */
export function setDeviceLanguage(app: App, device: string) {
  return app.page.evaluate((value) => {
    Object.defineProperty(navigator, 'language', { value, configurable: true });
    dispatchEvent(new Event('languagechange'));
  }, device);
}

/** Keeps one language's first words from loading. A request that really failed would write to the console. */
export function withholdWords(app: App, device: string) {
  return app.page.route(
    ({ pathname }) =>
      pathname.startsWith('/chunk-') &&
      readFileSync(`www${pathname}`, 'utf8').includes(wordsFor(device)('Welcome')),
    (route) =>
      route.fulfill({
        contentType: 'text/javascript',
        body: 'throw new TypeError("Failed to fetch dynamically imported module")',
      }),
  );
}
