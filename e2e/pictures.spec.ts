import { expect, test } from './support/app';

test('the picker puts the best match first, and names each skin tone of a person @slow', async ({
  app,
  page,
}) => {
  await app.open([{ name: 'Kit', tasks: [] }]);
  await app.enterGrownUpMode();
  await app.openRoutine('Morning');
  await app.tap('Add task', 'Choose picture');
  const tiles = page.locator('app-picture-picker .tiles').getByRole('button');
  await page.getByRole('searchbox').fill('Take off your shoes');
  await expect(tiles).toHaveText(['Shoes off', 'Shoes', 'Laces']);
  await page.getByRole('searchbox').fill('daddy');
  await app.tap('Dark skin Dad');
  await expect(app.field('Title')).toHaveValue('Time with Dad');
});
