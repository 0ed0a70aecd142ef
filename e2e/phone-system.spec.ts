import { familyFile } from '../src/helpers/family/family-file.fixture';
import { expect, test } from './support/app';
import { Phone } from './support/phone';

test('the status bar is hidden again when a child comes back from another app', async ({ app, page }) => {
  const phone = await Phone.around(page, familyFile({ name: 'Kit' }));
  await app.open();
  const calls = () => phone.calls.filter(({ plugin }) => plugin === 'SystemBars').map(({ method }) => method);
  await expect.poll(calls).toEqual(['hide']);
  await phone.setActive(false);
  await phone.setActive(true);
  await expect.poll(calls).toEqual(['hide', 'hide']);
});

test.describe('an old WebView', () => {
  test.use({ javaScriptEnabled: false, viewport: { width: 320, height: 568 } });

  test('gets a page that says what to update, and fits a small phone', async ({ page, origin }) => {
    await page.goto(`${origin}/update-device.html`);
    await expect(page.getByRole('heading', { name: 'Please update this device' })).toBeVisible();
    await expect(page.getByText('stars on this device are safe')).toBeInViewport({ ratio: 1 });
  });
});

test("screens keep to the WebView's safe areas, not to insets injected into a window that is already inset", async ({
  app,
  page,
}) => {
  await Phone.around(page, familyFile({ name: 'Kit' }));
  await app.open();
  const lockTop = async () => (await app.button('Grown-ups').boundingBox()).y;
  const plain = await lockTop();
  // As SystemBars.java does before Android 15, unless `insetsHandling` is `native`.
  await page.evaluate(() => document.documentElement.style.setProperty('--safe-area-inset-top', '60px'));
  expect(await lockTop()).toBe(plain);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 60 } });
  await expect.poll(lockTop).toBeGreaterThanOrEqual(60);
  expect(plain).toBeLessThan(60);
});
