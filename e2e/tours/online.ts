import { type App, expect } from '../support/app';
import { keyedPhone, STORE_KEYS } from '../support/keyed';
import type { Look } from '../support/tours';

async function onlineTour(app: App, look: Look) {
  // Reports stay off, so nothing is sent to this address.
  const { ads } = await keyedPhone(app, {
    keys: `${STORE_KEYS}SENTRY_DSN=${app.origin.replace('//', '//key@')}/1`,
  });
  const stop = async (name: string, control) => {
    await expect.poll(() => ads.banner).not.toBe('none');
    await ads.load();
    await control.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await look(name);
  };
  await app.enterGrownUpMode();
  await stop('ad-slot', app.button('Back to child mode'));
  await app.tap('Settings', 'Leave a tip');
  await app.passCheck();
  await expect(app.page.locator('ion-modal')).toHaveCount(0);
  await stop('tip-prices', app.button(/^Medium tip/));
  await app.tap(/^Medium tip/);
  await stop('tip-thanks', app.text(/^Thank you!/));
}

export const grownUpTours = { 'ads and tips': onlineTour };
