/**
 * `npm run screenshots` retakes every screen and garden stage into `screenshots/`, and the README's four.
 * With `LOCALES=de-DE,ar-EG` it takes them in those languages, into a folder each.
 */
import { copyFileSync, mkdirSync } from 'node:fs';
import { PLACE_NAMES, PLACES } from '../src/models/garden/place-list';
import { languageOf } from '../src/models/languages';
import { type App, at, test } from './support/app';
import { CHOSEN_LOCALES, inEachLocale, keepMirrored } from './support/locales';
import { CHILD_TOURS, GROWN_UP_TOURS, SCREEN_SIZES } from './support/tours';

const IN_README = ['home', 'player-timer', 'garden-stage-10', 'today'];

async function shoot(app: App, path: string) {
  await app.wake();
  await app.page.waitForTimeout(200);
  await app.page.screenshot({ path, animations: 'disabled' });
}

const shooter = (app: App, folder: string) => async (name: string) => {
  await app.page.waitForTimeout(200);
  if (CHOSEN_LOCALES)
    return inEachLocale(app, CHOSEN_LOCALES, (locale) =>
      shoot(app, `screenshots/${locale}/${folder}/${name}.png`),
    );
  const path = `screenshots/${folder}/${name}.png`;
  await shoot(app, path);
  if (folder !== 'phone' || !IN_README.includes(name)) return;
  mkdirSync('docs/screenshots', { recursive: true });
  copyFileSync(path, `docs/screenshots/${name}.png`);
};

if (CHOSEN_LOCALES?.every((locale) => languageOf(locale).isRightToLeft))
  test.beforeEach(({ page }) => keepMirrored(page));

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
      for (const [name, runs] of [...stages, ['watered-1', 4], ['watered-2', 5], ['visitors-1', 34]]) {
        await app.replaceData([{ name: 'Kit', runs }]);
        await app.launch();
        await app.tap('Garden');
        await app.expectHeading(/garden/);
        await shooter(app, size)(`garden-${name}`);
      }
    });

    for (const [number, place] of PLACES.entries())
      test(`every stage of the ${place}`, async ({ app }) => {
        const begin = async (runs: number, time: string) => {
          await app.replaceData([
            { name: 'Kit', tasks: [{ title: 'Socks' }], starters: true, runs: 30 + 72 * number + runs },
          ]);
          await app.page.clock.setSystemTime(at(time));
          await app.launch();
          await app.tap('Garden');
        };
        const stop = async (name: string) => {
          await app.expectHeading(new RegExp(PLACE_NAMES[place]));
          await shooter(app, size)(`${place}-${name}`);
        };
        await app.open();
        await begin(0, '07:30');
        if (place !== PLACES.at(-1)) await app.tap('New place', PLACE_NAMES[place], 'Go there');
        await stop('empty');
        await begin(39, '07:30');
        await stop('half');
        await app.tap('Back', 'Start', 'Done');
        await app.expectHeading('All done!');
        await shooter(app, size)(`${place}-news`);
        for (const [name, time] of [
          ['full', '07:30'],
          ['bedtime', '19:30'],
        ]) {
          await begin(78, time);
          await app.tap('Album', ...(place === PLACES.at(-1) ? ['Later places'] : []), PLACE_NAMES[place]);
          await stop(name);
        }
      });
  });
}

test.describe('dark iPhone', () => {
  test.use({ colorScheme: 'dark', userAgent: 'iPhone' });
  for (const [name, tour] of Object.entries(GROWN_UP_TOURS))
    test(name, ({ app }) => tour(app, shooter(app, 'iphone-dark')));
});
