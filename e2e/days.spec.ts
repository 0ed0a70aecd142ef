import { at, expect, test } from './support/app';

const TUESDAY = '2027-01-12';

test('a window suggests and never locks: at 09:05 the morning can still be started', async ({ app }) => {
  await app.open([{ name: 'Kit' }], at('09:05'));
  await app.expectHeading('After school today');
  await expect(app.text('Later')).toBeVisible();
  await app.tap('Start Morning');
  await app.expectHeading('Go to the toilet');
});

test('Done at 23:58 carries on at 00:05, and the next evening starts afresh', async ({ app, page }) => {
  await app.open([{ name: 'Kit' }], at('23:58'));
  await app.tap('Start Bedtime', 'Done');
  await app.expectHeading('Put on pyjamas');
  await page.clock.fastForward('07:00');
  await app.tap('Done');
  await app.expectHeading('Brush your teeth');
  await app.launch();
  await app.tap('Start');
  await app.expectHeading('Brush your teeth');

  await app.leaveUntil(at('19:30', TUESDAY));
  await app.tap('Start');
  await app.expectHeading('Tidy your toys');
  await app.expectStars('3 stars');
  expect(await app.rows('SELECT day FROM runs;')).toEqual([{ day: '2027-01-11' }, { day: TUESDAY }]);
});

const SCREENS = {
  'Routine Home': [[], 'Bedtime'],
  'the player': [['Start'], 'Tidy your toys'],
  'Routine Complete': [['Start', 'Done', 'Done', 'Done', 'Done', 'Done'], 'All done!'],
};

for (const [screen, [taps, heading]] of Object.entries(SCREENS)) {
  for (const asleep of [true, false]) {
    test(`${screen} left ${asleep ? 'asleep' : 'awake'} on Monday at 20:00 shows Tuesday's morning at 07:10`, async ({
      app,
      page,
    }) => {
      await app.open([{ name: 'Kit' }], at('20:00'));
      await app.tap(...taps);
      await app.expectHeading(heading);
      await (asleep ? app.leaveUntil(at('07:10', TUESDAY)) : page.clock.fastForward('11:10:00'));
      await app.expectHeading('Morning');
      await app.tap('Start');
      await expect(page).toHaveURL(/morning\/2027-01-12$/);
    });
  }
}
