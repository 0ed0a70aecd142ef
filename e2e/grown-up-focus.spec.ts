import { expect, test } from './support/app';

test('the focus follows a grown-up through the gate, a page, a cancelled deletion and back @slow', async ({
  app,
  page,
}) => {
  const press = async (name: string | RegExp) => {
    await app.wake();
    await app.button(name).press('Enter');
  };
  await app.open([{ name: 'Kit' }]);
  await app.enterGrownUpMode();
  await expect(page.getByRole('heading', { name: 'Grown-ups' })).toBeFocused();
  await press(/^Kit/);
  await expect(page.locator('app-child-editor-page ion-title')).toBeFocused();
  await press('Delete child');
  await expect(app.field('Type DELETE')).toBeFocused();
  await press('Cancel');
  await expect(app.button('Delete child')).toBeFocused();
  await press('Back');
  await expect(app.button(/^Kit/)).toBeFocused();

  await app.tap(/^Kit/, 'Delete child', 'Cancel');
  await expect(app.button('Delete child')).toBeFocused();
  await expect(page.locator(':focus-visible, .ion-focused')).toHaveCount(0);
  await app.tap('Back');
  await expect(app.button(/^Kit/)).toBeFocused();
  await expect(page.locator(':focus-visible, .ion-focused')).toHaveCount(0);
});
