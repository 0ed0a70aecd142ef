import { type App, expect, test } from './support/app';
import { holdUp, keyedPhone } from './support/keyed';
import { storeError } from './support/plugins/purchases';

const SMALL = /^Small tip 1,99\s€$/;

async function inSettings(app: App, platform = 'android') {
  const keyed = await keyedPhone(app, { platform });
  await app.enterGrownUpMode();
  await app.tap('Settings');
  const stored = () => keyed.phone.sqlite.rows(`SELECT name, value FROM settings WHERE name LIKE 'tip%';`);
  return { ...keyed, stored };
}

async function askForPrices(app: App) {
  await app.tap(/^Leave a tip/);
  await app.passCheck();
  await expect(app.page.locator('ion-modal')).toHaveCount(0);
}

for (const platform of ['android', 'ios']) {
  test(`check 12 on ${platform}: a cancelled tip charges nothing, changes nothing and is not thanked`, async ({
    app,
  }) => {
    const { phone, store, callsTo } = await inSettings(app, platform);
    store.before.purchaseStoreProduct = () => Promise.reject(storeError('cancelled'));
    await askForPrices(app);
    await expect(app.button(SMALL)).toBeVisible();
    const before = phone.sqlite.file();
    await app.tap(SMALL);
    await expect(app.text('No tip was sent, and nothing was charged.')).toBeVisible();
    await expect(app.text(/thank|try again/i)).toHaveCount(0);
    expect([store.charged, phone.sqlite.file().equals(before)]).toEqual([[], true]);
    expect(callsTo('Purchases')[0].options).toMatchObject({
      apiKey: platform === 'ios' ? 'appl_made_up' : 'goog_made_up',
      automaticDeviceIdentifierCollectionEnabled: false,
    });
  });
}

test('a tip needs the check, and a double tap buys once, thanks and counts once @slow', async ({
  app,
  page,
}) => {
  const { phone, ads, store, callsTo, stored } = await inSettings(app);
  await app.tap('Leave a tip');
  await expect(app.field('Answer')).toBeFocused();
  expect(ads.banner).toBe('none');
  await app.answerGate(false);
  await app.wake();
  await page.locator('ion-modal').getByRole('button', { name: 'Back' }).tap();
  await expect(page.locator('ion-modal')).toHaveCount(0);
  expect(callsTo('Purchases')).toEqual([]);

  await askForPrices(app);
  await expect(page.locator('app-tips-section ion-item')).toHaveText([
    /Small tip\s*1,99/,
    /Medium tip\s*4,99/,
    /Large tip\s*9,99/,
  ]);
  const sheet = holdUp(store, 'purchaseStoreProduct');
  // Both taps land before the screen can be redrawn.
  await app.button(SMALL).evaluate((button) => [button.click(), button.click()]);
  await sheet.reached;
  await phone.setActive(false);
  await phone.setActive(true);
  sheet.release();
  await expect(app.text(/^Thank you!/)).toBeVisible();
  await expect(app.button('Leave a tip 1 so far')).toBeVisible();
  expect([store.charged, stored()]).toEqual([['tip_small'], [{ name: 'tipsMade', value: '1' }]]);
});

test('a refused or failed tip gets a quiet message, and a pending one its own @slow', async ({ app }) => {
  const { store, stored } = await inSettings(app);
  for (const [error, message] of [
    ['notAllowed', 'The store could not finish this tip.'],
    ['storeProblem', 'The store could not finish this tip.'],
    ['pending', /^The store is waiting for this payment to be approved/],
  ]) {
    expect(stored()).toEqual([]);
    store.before.purchaseStoreProduct = () => Promise.reject(storeError(error));
    await askForPrices(app);
    await app.tap(SMALL);
    await expect(app.text(message)).toBeVisible();
  }
  await expect.poll(() => stored().map(({ name }) => name)).toEqual(['tipPendingSince']);

  // RevenueCat must run again to complete the payment, but not in child mode.
  store.configured = false;
  await app.launch();
  await app.holdLock();
  expect(store.configured).toBe(false);
  await app.answerGate();
  await expect.poll(() => store.configured).toBe(true);
});

test('tips are unavailable while the store fails, hangs or has none @slow', async ({ app, page }) => {
  const { store } = await inSettings(app);
  const unavailable = app.text('Tips unavailable right now');
  store.before.getOfferings = () => Promise.reject(storeError('network'));
  await askForPrices(app);
  await expect(unavailable).toBeVisible();

  const prices = holdUp(store, 'getOfferings');
  await askForPrices(app);
  await prices.reached;
  await expect(app.text('Waiting for the store')).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(unavailable).toBeVisible();
  prices.release();

  const products = store.products.splice(0);
  await askForPrices(app);
  await expect(unavailable).toBeVisible();

  store.products = products;
  await askForPrices(app);
  await expect(app.button(SMALL)).toBeVisible();
  await expect(unavailable).toBeHidden();
});

test('a store that hangs does not hold the gate open, and its late success counts once @slow', async ({
  app,
  page,
}) => {
  const { phone, store, stored } = await inSettings(app);
  const sheet = holdUp(store, 'purchaseStoreProduct');
  await askForPrices(app);
  await app.tap(SMALL);
  await sheet.reached;
  await page.clock.fastForward('05:01');
  await app.expectHeading('Grown-ups only');
  await app.answerGate();
  await app.expectHeading('Settings');
  await phone.setActive(false);
  await phone.setActive(true);
  await app.expectHeading('Grown-ups only');

  sheet.release();
  await expect.poll(stored).toEqual([{ name: 'tipsMade', value: '1' }]);
  await expect(app.text(/thank/i)).toHaveCount(0);
  await app.answerGate();
  await expect(app.text(/^Thank you!/)).toBeVisible();
});
