import { type App, expect, test } from './support/app';
import { holdUp, keyedPhone, STORE_KEYS, useKeys } from './support/keyed';

const slot = (app: App) => app.page.getByRole('complementary', { name: 'Advertisement' });

const clearedAtStart = (callsTo) => expect.poll(() => callsTo('AdMob')).toHaveLength(1);

async function showAd(app: App, ads) {
  await expect.poll(() => ads.banner).toBe('loading');
  await ads.load();
  await expect(slot(app)).toBeVisible();
}

async function twoMinutesWithNoAd(app: App) {
  for (let step = 0; step < 12; step++) await app.page.clock.fastForward(10_000);
  await expect(slot(app)).toHaveCount(0);
}

test('check 6: two minutes on each child screen and at the gate bring no ad and no request', async ({
  app,
}) => {
  const family = [{ name: 'Kit', tasks: [{ title: 'Socks' }] }, { name: 'Sam' }];
  const { ads, callsTo } = await keyedPhone(app, { family });
  const methods = () => callsTo('AdMob').map(({ method }) => method);
  for (const [taps, heading] of [
    [[], 'Whose turn is it?'],
    [[/^Kit/], 'Morning'],
    [['Garden'], /garden/],
    [['Back', 'Calm Corner'], 'Calm Corner'],
    [['Back', 'Start'], 'Socks'],
    [['Done'], 'All done!'],
  ]) {
    await app.tap(...taps);
    await app.expectHeading(heading);
    await twoMinutesWithNoAd(app);
  }
  await app.tap('Back home');
  await app.holdLock();
  await twoMinutesWithNoAd(app);
  expect([methods(), callsTo('Purchases')]).toEqual([['removeBanner'], []]);

  // The build does have ads, and they stop again with the grown-up's visit.
  await app.answerGate();
  await showAd(app, ads);
  await app.backToChildMode();
  await app.expectHeading('Whose turn is it?');
  await twoMinutesWithNoAd(app);
  expect(methods()).toEqual(['removeBanner', 'initialize', 'showBanner', 'removeBanner']);
});

test('check 6: nor do two minutes on "First, then", or on the screens of stars, rewards and places', async ({
  app,
}) => {
  const rewards = [{ title: 'Pizza', picture: 'pizza', cost: 1, redeemed: true }];
  const { ads, callsTo } = await keyedPhone(app, { family: [{ name: 'Kit', runs: 31, rewards }] });
  const visit = async (...stops) => {
    for (const [taps, heading] of stops) {
      await app.tap(...taps);
      await app.expectHeading(heading);
      await twoMinutesWithNoAd(app);
    }
  };
  await visit(
    [[], 'You earned it!'],
    [['Back home', /^Reward jar/], 'Pizza'],
    [['Back home', 'Garden', 'New place'], 'Choose a new place'],
    [['Farm', 'Go there'], /Farm/],
    [['Parcel'], /^Which/],
    [['Back', 'Album'], 'Album'],
    [['First garden'], 'First garden'],
  );
  expect(callsTo('AdMob').map(({ method }) => method)).toEqual(['removeBanner']);

  await app.launch();
  await app.enterGrownUpMode();
  await showAd(app, ads);
  await app.tap(
    /^Today/,
    'We did this: Morning',
    'Back',
    'First, then',
    'Dentist',
    'Playground',
    'Hand over',
  );
  await app.expectHeading('First Visit the dentist');
  const calls = callsTo('AdMob').length;
  await visit([[], 'First Visit the dentist'], [['Done', 'Back home'], 'Stars for you!']);
  expect([ads.banner, callsTo('AdMob').length]).toEqual(['none', calls]);
});

for (const platform of ['android', 'ios']) {
  test(`${platform}: one child-directed banner keeps clear of the pages, and leaves before any other screen @slow`, async ({
    app,
    page,
  }) => {
    const { phone, ads, callsTo } = await keyedPhone(app, { platform });
    await clearedAtStart(callsTo);
    const screensUnderBanner = [];
    ads.before.removeBanner = async () => {
      await page.waitForTimeout(100);
      screensUnderBanner.push(await page.locator('.screen').count());
    };
    await app.enterGrownUpMode();
    await showAd(app, ads);
    const button = await app.button('Back to child mode').boundingBox();
    expect(page.viewportSize().height - 50 - (button.y + button.height)).toBeGreaterThanOrEqual(24);

    await app.openRoutine('Morning');
    expect(callsTo('AdMob').map(({ options }) => options)).toEqual([
      {},
      { tagForChildDirectedTreatment: true, tagForUnderAgeOfConsent: true, maxAdContentRating: 'General' },
      {
        adId: `ca-app-pub-3940256099942544/${platform === 'ios' ? 2934735716 : 6300978111}`,
        adSize: 'BANNER',
        position: 'BOTTOM_CENTER',
        npa: true,
      },
    ]);
    await app.tap('Try it');
    await expect(app.text('Trying it out')).toBeVisible();
    expect(ads.banner).toBe('none');
    await app.tap('Back');
    await showAd(app, ads);

    await phone.setActive(false);
    await phone.setActive(true);
    await app.expectHeading('Grown-ups only');
    expect(ads.banner).toBe('none');
    await app.answerGate();
    await showAd(app, ads);

    await app.backToChildMode();
    await app.expectHeading('Morning');
    expect([ads.banner, screensUnderBanner]).toEqual(['none', [0, 0, 0]]);
    expect(callsTo('AdMob').filter(({ method }) => method === 'initialize')).toHaveLength(1);
  });
}

test('the slot collapses when AdMob refuses, has no ad, is slow or is offline, and is not retried @slow', async ({
  app,
  page,
}) => {
  const { ads, callsTo } = await keyedPhone(app);
  const loading = () => expect.poll(() => ads.banner).toBe('loading');
  const refuse = () => Promise.reject(new Error('Refused'));
  for (const [before, during] of [
    [{ initialize: refuse }, () => undefined],
    [{ showBanner: refuse }, () => undefined],
    [{}, () => loading().then(ads.fail)],
    [{}, () => loading().then(() => page.clock.fastForward(8000))],
  ]) {
    ads.before = before;
    await app.enterGrownUpMode();
    await during();
    await expect(slot(app)).toHaveCount(0);
    const calls = callsTo('AdMob').filter(({ method }) => method !== 'removeBanner');
    await page.clock.fastForward(60_000);
    await ads.load();
    const footer = await page.locator('ion-footer').boundingBox();
    expect([ads.banner, footer.y + footer.height]).toEqual(['none', page.viewportSize().height]);
    expect(callsTo('AdMob').filter(({ method }) => method !== 'removeBanner')).toEqual(calls);
    await app.backToChildMode();
  }
  await page.evaluate(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  const calls = callsTo('AdMob').length;
  await app.enterGrownUpMode();
  await expect(slot(app)).toHaveCount(0);
  expect(callsTo('AdMob')).toHaveLength(calls);
});

test('a banner that comes after the grown-up has left, or after the idle lock, is never seen @slow', async ({
  app,
  page,
}) => {
  const { ads, callsTo } = await keyedPhone(app, { platform: 'ios' });
  await clearedAtStart(callsTo);
  const starting = holdUp(ads, 'initialize');
  await app.enterGrownUpMode();
  await starting.reached;
  await app.backToChildMode();
  await app.expectHeading('Morning');
  starting.release();
  await app.holdLock();
  expect([ads.initialized, callsTo('AdMob').length]).toEqual([true, 2]);

  await app.answerGate();
  await expect.poll(() => ads.banner).toBe('loading');
  await app.backToChildMode();
  await app.expectHeading('Morning');
  await ads.load();
  expect(ads.banner).toBe('none');

  const showing = holdUp(ads, 'showBanner');
  await app.enterGrownUpMode();
  await showing.reached;
  await page.clock.fastForward('05:01');
  await app.expectHeading('Grown-ups only');
  const calls = callsTo('AdMob').length;
  showing.release();
  await expect.poll(() => callsTo('AdMob')[calls]?.method).toBe('removeBanner');
  await ads.load();
  expect(ads.banner).toBe('none');
});

test('a banner that outlives its page is removed at the next start, with no request for another @slow', async ({
  app,
  page,
}) => {
  const { phone, ads, callsTo } = await keyedPhone(app, { platform: 'ios' });
  await app.enterGrownUpMode();
  await showAd(app, ads);
  // iOS ends a page without telling it.
  await page.evaluate(() => (window.callPhone = () => new Promise(() => undefined)));
  await page.goto('about:blank');
  expect(ads.banner).toBe('visible');
  phone.calls.length = 0;
  await app.launch();
  await expect.poll(() => ads.banner).toBe('none');
  expect(callsTo('AdMob').map(({ method }) => method)).toEqual(['removeBanner']);
});

test('a plugin that never answers a removal does not keep the child waiting @slow', async ({ app }) => {
  const { ads } = await keyedPhone(app);
  await app.enterGrownUpMode();
  await showAd(app, ads);
  holdUp(ads, 'removeBanner');
  await app.backToChildMode();
  await app.expectHeading('Morning');
});

for (const [build, open] of Object.entries({
  'a phone with no keys': (app) => keyedPhone(app, { keys: '' }),
  'an iPhone whose ads are left out': (app) =>
    keyedPhone(app, { platform: 'ios', keys: 'ADMOB_TEST_IDS=android' }),
  'the web': (app) => useKeys(app, STORE_KEYS).then(() => app.open([{ name: 'Kit' }])),
})) {
  test(`${build} shows no slot and no word of ads, tips or reports @slow`, async ({ app }) => {
    const opened = await open(app);
    await app.enterGrownUpMode();
    await app.tap('Settings');
    await app.expectHeading('Settings');
    await expect(app.text(/\b(ads?|advertisement|tips?|crash)\b/i)).toHaveCount(0);
    expect(opened?.callsTo('AdMob') ?? []).toEqual([]);
  });
}
