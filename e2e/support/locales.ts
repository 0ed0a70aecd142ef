import type { Page } from '@playwright/test';
import { languageOf } from '../../src/models/languages';
import { type App, expect } from './app';

/** `LOCALES=es-MX,fr-FR` names the devices that the layout checks and the screenshots are for. */
export const CHOSEN_LOCALES = process.env.LOCALES?.split(',');

function becomeDevice(locale: string) {
  if (!Object.hasOwn(navigator, 'language'))
    for (const format of ['NumberFormat', 'DateTimeFormat'])
      Intl[format] = new Proxy(Intl[format], {
        construct: (Format, [locales, options]) => new Format(locales ?? navigator.language, options),
      });
  Object.defineProperty(navigator, 'language', { value: locale, configurable: true });
  dispatchEvent(new Event('languagechange'));
}

async function changeLocale(app: App, locale: string) {
  // The app starts to listen only after its first frame.
  await expect(async () => {
    await app.page.evaluate(becomeDevice, locale);
    await expect(app.page.locator('html')).toHaveAttribute('lang', languageOf(locale).tag, { timeout: 1000 });
  }).toPass({ intervals: [10], timeout: 15_000 });
  await app.saved();
  await app.page.clock.runFor(50);
  await app.page.evaluate(() => (document.body.getBoundingClientRect(), document.fonts.ready));
}

/**
 * Tours find their controls by English names, so they change language only while they stop. Words that a page
 * worked out once, such as an open alert's, stay English.
 */
export async function inEachLocale(app: App, locales: string[], look: (locale: string) => Promise<void>) {
  const { page } = app;
  const own = await page.evaluate(() => navigator.language);
  // Another language would take away a toast that the tour has stopped to look at.
  const onlyMirrored = await page.locator('ion-toast[data-kept]').isVisible();
  for (const locale of locales) {
    if (onlyMirrored) await setDirection(page, languageOf(locale).isRightToLeft ? 'rtl' : 'ltr');
    else await changeLocale(app, locale);
    await look(locale);
  }
  if (onlyMirrored) await setDirection(page, 'ltr');
  else await changeLocale(app, own);
}

const setDirection = (page: Page, dir: string) =>
  page.evaluate((dir) => (document.documentElement.dir = dir), dir);

/** Ionic's parts read their direction as they are made, which is while a tour is in English. */
export const keepMirrored = (page: Page) =>
  page.addInitScript(() =>
    Object.defineProperty(HTMLHtmlElement.prototype, 'dir', {
      get: () => 'rtl',
      set() {
        this.setAttribute('dir', 'rtl');
      },
    }),
  );
