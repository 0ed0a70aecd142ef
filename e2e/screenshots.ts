/** `npm run screenshots` retakes every screen and garden stage into `screenshots/`, and the README's four. */
import { copyFileSync, mkdirSync } from 'node:fs';
import { type App, test } from './support/app';
import { CHILD_TOURS, GROWN_UP_TOURS, SCREEN_SIZES } from './support/tours';

const IN_README = ['home', 'player-timer', 'garden-stage-10', 'today'];

const shooter = (app: App, folder: string) => async (name: string) => {
  const path = `screenshots/${folder}/${name}.png`;
  await app.page.waitForTimeout(200);
  await app.wake();
  await app.page.waitForTimeout(200);
  await app.page.screenshot({ path, animations: 'disabled' });
  if (folder !== 'phone' || !IN_README.includes(name)) return;
  mkdirSync('docs/screenshots', { recursive: true });
  copyFileSync(path, `docs/screenshots/${name}.png`);
};

for (const [size, viewport] of Object.entries(SCREEN_SIZES)) {
  test.describe(size, () => {
    test.use({ viewport });

    for (const [name, tour] of Object.entries({ ...CHILD_TOURS, ...GROWN_UP_TOURS })) {
      test(name, ({ app }) => tour(app, shooter(app, size)));
    }

    test('every garden stage', async ({ app }) => {
      const stages = Array.from({ length: 11 }, (_, stage) => [
        `stage-${String(stage).padStart(2, '0')}`,
        stage * 3,
      ]);
      await app.open();
      for (const [name, runs] of [
        ...stages,
        ['watered-1', 4],
        ['watered-2', 5],
        ['visitors-1', 34],
        ['visitors-5', 50],
      ]) {
        await app.replaceData([{ name: 'Kit', runs }]);
        await app.launch();
        await app.tap('Garden');
        await app.expectHeading(/garden/);
        await shooter(app, size)(`garden-${name}`);
      }
    });
  });
}

test.describe('dark iPhone', () => {
  test.use({ colorScheme: 'dark', userAgent: 'iPhone' });
  for (const [name, tour] of Object.entries(GROWN_UP_TOURS))
    test(name, ({ app }) => tour(app, shooter(app, 'iphone-dark')));
});
