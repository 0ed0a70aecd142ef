import { type App, expect, test } from './support/app';
import { enterGrownUpModeIn, wordsFor } from './support/languages';

const leftOf = async (app: App, selector: string) => (await app.page.locator(selector).boundingBox()).x;

const isMirrored = (app: App, icon: string) =>
  app.page
    .locator(`app-icon[name=${icon}] svg`)
    .evaluate((svg) => new DOMMatrix(getComputedStyle(svg).transform).a < 0);

const hasArabicFont = (app: App) =>
  app.page.evaluate(async () => {
    await document.fonts.ready;
    return [...document.fonts].some(
      ({ status, unicodeRange }) => status === 'loaded' && unicodeRange.startsWith('U+600'),
    );
  });

test('the Arabic font loads only for Arabic letters', async ({ app }) => {
  // A Hebrew name brings direction marks with it.
  await app.open([{ name: 'נועה' }, { name: 'Kit' }]);
  await app.tap('נועה');
  await app.expectHeading('Morning');
  expect(await hasArabicFont(app)).toBe(false);
  await app.replaceData([{ name: 'نور' }]);
  await app.launch();
  await expect.poll(() => hasArabicFont(app)).toBe(true);
});

test.describe('in Arabic', () => {
  const say = wordsFor('ar-EG');
  test.use({ locale: 'ar-EG', userAgent: 'iPhone' });

  test('arrows and progress run from the right, and the tick does not flip @slow', async ({ app, page }) => {
    await app.open([{ name: 'Kit', tasks: [{ title: 'A', stars: 2 }, { title: 'B' }, { title: 'C' }] }]);
    await app.tap(say('Start'), say('Done'));
    await app.expectHeading('B');
    await expect(page.locator('app-star-burst')).toHaveCount(0);
    await expect(page.locator('app-star-total [aria-hidden]').last()).toHaveText('٢');
    expect(await leftOf(app, 'app-dots .past')).toBeGreaterThan(await leftOf(app, 'app-dots .ahead'));
    expect([await isMirrored(app, 'back'), await isMirrored(app, 'done')]).toEqual([true, false]);
    await app.tap(say('Done'));
    await app.expectHeading('C');
    await app.tap(say('Done'));
    await app.expectHeading(say('All done!'));
    expect(await leftOf(app, 'app-star-arch span:first-child img')).toBeGreaterThan(
      await leftOf(app, 'app-star-arch span:last-child img'),
    );
  });

  test('a Latin name sits by its avatar, and a swipe from the right goes back @long', async ({
    app,
    page,
    context,
  }) => {
    await app.open([{ name: 'Kit' }]);
    await enterGrownUpModeIn(app, 'ar-EG');
    await app.expectHeading(say('Grown-ups'));
    expect(await leftOf(app, '.who bdi')).toBeGreaterThan(page.viewportSize().width / 2);
    await app.tap(say('Settings'));
    await app.expectHeading(say('Settings'));
    const input = await context.newCDPSession(page);
    const touch = (type, ...xs: number[]) =>
      input.send('Input.dispatchTouchEvent', { type, touchPoints: xs.map((x) => ({ x, y: 400 })) });
    await touch('touchStart', 385);
    for (let x = 365; x > 20; x -= 20) await touch('touchMove', x);
    await expect.poll(() => leftOf(app, 'app-settings-page ion-content')).toBeLessThan(-200);
    await touch('touchEnd');
    await app.expectHeading(say('Grown-ups'));
  });
});
