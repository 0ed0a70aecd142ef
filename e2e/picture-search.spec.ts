import { translationsOf } from '../scripts/catalogues';
import { expect, test } from './support/app';

test('an open picker follows the language, and finds the toothbrush in Arabic @slow', async ({
  app,
  page,
}) => {
  const arabic = await translationsOf('ar');
  await app.open([{ name: 'Kit', tasks: [] }]);
  await app.enterGrownUpMode();
  await app.openRoutine('Morning');
  await app.tap('Add task', 'Choose picture');
  await page.getByRole('searchbox').fill('الأَسْنَان');
  await expect(app.text('No picture matches.')).toBeVisible();
  await page.evaluate(() => {
    Object.defineProperties(navigator, { language: { value: 'ar' }, languages: { value: ['ar'] } });
    dispatchEvent(new Event('languagechange'));
  });
  const best = page.locator('app-picture-picker .tiles').getByRole('button').first();
  await expect(best).toHaveText(arabic['Toothbrush']);
});
