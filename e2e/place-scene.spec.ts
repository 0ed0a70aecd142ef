import { BLEED, LAYOUTS, STAGES } from '../src/app/child/garden/place-layout';
import { expect, test } from './support/app';
import { SCREEN_SIZES } from './support/tours';

const FULL_SEASIDE = [{ name: 'Kit', runs: 30 + 72 }];

test('each thing stands on its own part of the backdrop, at any size and in either direction @slow', async ({
  app,
  page,
}) => {
  await app.open(FULL_SEASIDE);
  await app.tap('Garden');
  await expect(page.locator('app-place-scene img')).toHaveCount(12);
  const sizes = [...Object.values(SCREEN_SIZES), { width: 700, height: 700 }, { width: 1260, height: 420 }];
  for (const [number, size] of sizes.entries()) {
    await page.setViewportSize(size);
    const way = size.width > size.height ? 'wide' : 'tall';
    const { address, backdrop, pictures } = await page.locator('app-place-scene').evaluate(
      (scene, dir) => {
        document.dir = dir;
        const backdrop = scene.querySelector('.backdrop');
        return {
          address: getComputedStyle(backdrop).backgroundImage,
          backdrop: backdrop.getBoundingClientRect().toJSON(),
          pictures: [...scene.querySelectorAll('img')].map((img) => img.getBoundingClientRect().toJSON()),
        };
      },
      number % 3 ? 'ltr' : 'rtl',
    );
    const [across, down] = [
      backdrop.width / (STAGES[way].width + 2 * BLEED),
      backdrop.height / (STAGES[way].height + 2 * BLEED),
    ];
    expect(address).toContain(`/places/seaside/${way}-day.svg`);
    expect(across).toBeCloseTo(down, 2);
    expect(
      Math.max(backdrop.left, backdrop.top, size.width - backdrop.right, size.height - backdrop.bottom),
    ).toBeLessThanOrEqual(0);
    expect(
      pictures.map(({ left, bottom, width }) =>
        [
          (left + width / 2 - backdrop.left) / across - BLEED,
          (bottom - backdrop.top) / down - BLEED,
          width / across,
        ].map(Math.round),
      ),
    ).toEqual(LAYOUTS.seaside.map((standing) => standing[way]));
  }
});

test('a tapped thing moves in its own way, or glows with reduced motion', async ({ app, page }) => {
  await app.open(FULL_SEASIDE);
  await app.tap('Garden');
  await expect(app.button('kite')).toBeVisible();
  await app.stopClock();
  const tap = async (name: string) => {
    await app.button(name).tap();
    await page.clock.runFor(100);
    return page.getByRole('img', { name });
  };
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  for (const [name, movement] of Object.entries({ sandcastle: /hop/, 'sailing boat': /rock/, kite: /drift/ }))
    await expect(await tap(name)).toHaveCSS('animation-name', movement);

  await page.emulateMedia({ reducedMotion: 'reduce' });
  const crab = await tap('crab');
  await expect(crab).toHaveCSS('filter', /drop-shadow/);
  await expect(crab).toHaveCSS('animation-name', 'none');
  await page.clock.runFor(1500);
  await expect(crab).toHaveCSS('filter', 'none');
});
