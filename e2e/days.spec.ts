import { type App, at, expect, test } from './support/app';

const TUESDAY = '2027-01-12';

test('Bedtime rests at 07:30 and gets a kind word, and Morning rests at 19:20 but not at 12:00', async ({
  app,
}) => {
  await app.open([{ name: 'Kit' }]);
  await app.tap('Bedtime is resting');
  await expect(app.text('Bedtime is resting. It wakes up later!')).toBeVisible();
  await app.leaveUntil(at('12:00'));
  await app.expectHeading('After school today at 15:00');
  await expect(app.text(/^\s*Later\s*$/)).toBeVisible();
  await expect(app.button(/^Start/)).toHaveAccessibleName('Start Morning');
  await app.leaveUntil(at('19:20'));
  await app.expectHeading('Bedtime');
  await app.tap('Morning is resting');
  expect(await app.rows('SELECT * FROM runs;')).toEqual([]);
});

for (const [start, day] of [
  ['23:55', undefined],
  ['00:10', TUESDAY],
]) {
  test(`Bedtime started at ${start} is Monday's, pays once, and leaves Tuesday's alone`, async ({
    app,
    page,
  }) => {
    await app.open([{ name: 'Kit' }], at(start, day));
    await app.tap('Start Bedtime', 'Done');
    await app.expectHeading('Put on pyjamas');
    await page.clock.fastForward('08:00');
    await app.tap('Done', 'Done', 'Done', 'Done', 'Back home');
    await expect(app.text('All done')).toBeVisible();
    await app.launch();
    await expect(app.button(/^Start/)).toHaveCount(0);

    await app.leaveUntil(at('19:30', TUESDAY));
    await app.tap('Start');
    await app.expectHeading('Tidy your toys');
    await app.expectStars('6 stars');
    expect(await app.rows('SELECT day FROM runs;')).toEqual([{ day: '2027-01-11' }, { day: TUESDAY }]);
  });
}

test('Bedtime left at 21:45 has the same task at 00:02, also after a restart @slow', async ({ app }) => {
  await app.open([{ name: 'Kit' }], at('21:45'));
  await app.tap('Start', 'Done');
  await app.expectHeading('Put on pyjamas');
  await app.leaveUntil(at('00:02', TUESDAY));
  await app.tap('Read aloud');
  await app.expectHeading('Put on pyjamas');
  await app.launch();
  await app.tap('Start Bedtime');
  await app.expectHeading('Put on pyjamas');
});

test('Morning left on its last task gives way to After school at 16:00', async ({ app }) => {
  await app.play([{ title: 'A' }, { title: 'B' }], { starters: true });
  await app.tap('Done');
  await app.expectHeading('B');
  await app.leaveUntil(at('16:00'));
  await app.expectHeading('After school');
});

const SCREENS = {
  'Routine Home': [[], 'Bedtime'],
  'the garden': [['Garden'], /garden/],
  'Calm Corner': [['Start', 'Calm Corner'], 'Calm Corner'],
  'the player': [['Start'], 'Tidy your toys'],
  'Routine Complete': [['Start', 'Done', 'Done', 'Done', 'Done', 'Done'], 'All done!'],
};

for (const [screen, [taps, heading]] of Object.entries(SCREENS)) {
  for (const asleep of [true, false]) {
    test(`${screen} left ${asleep ? 'asleep' : 'awake'} on Monday at 20:00 shows Tuesday's morning at 07:10 @slow`, async ({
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

test("the Profile Picker left on Monday at 20:00 shows Tuesday's morning at 07:10", async ({ app }) => {
  await app.open(
    [{ name: 'Kit', tasks: [{ title: 'A' }, { title: 'B' }], starters: true }, { name: 'Sam' }],
    at('20:00'),
  );
  await expect(app.button('Kit')).toHaveAccessibleDescription('Task 1 of 5');
  await app.leaveUntil(at('07:10', TUESDAY));
  await expect(app.button('Kit')).toHaveAccessibleDescription('Task 1 of 2');
});

const PIZZA = { title: 'Pizza', picture: 'pizza', cost: 1 } as const;
const tapping =
  (...names) =>
  (app: App) =>
    app.tap(...names);
const afterGrownUp =
  (...names) =>
  (app: App) =>
    app.enterGrownUpMode().then(() => app.tap(...names));

for (const [screen, reach, heading] of [
  ['the reward jar', tapping(/^Reward jar/), 'Pizza'],
  [
    'a celebrated reward',
    afterGrownUp('Rewards', 'Redeem Pizza', 'Redeem', 'Back', 'Back to child mode'),
    'You earned it!',
  ],
  [
    'the stars from "We did this"',
    afterGrownUp(/^Today/, 'We did this: Bedtime', 'Back', 'Back to child mode'),
    'Stars for you!',
  ],
  [
    '"First, then"',
    afterGrownUp('First, then', 'Dentist', 'Playground', 'Hand over'),
    'First Visit the dentist',
  ],
  ['the choice of a place', tapping('Garden', 'New place'), 'Choose a new place'],
  ['a place', tapping('Garden', 'New place', 'Farm', 'Go there'), /Farm/],
  ['the parcel', tapping('Garden', 'New place', 'Farm', 'Go there', 'Parcel'), /^Which/],
  ['the album', tapping('Garden', 'New place', 'Farm', 'Go there', 'Album'), 'Album'],
  [
    'a page of the album',
    tapping('Garden', 'New place', 'Farm', 'Go there', 'Album', 'First garden'),
    'First garden',
  ],
]) {
  test(`${screen} left on Monday at 20:00 shows Tuesday's morning at 07:10 @slow`, async ({ app, page }) => {
    await app.open([{ name: 'Kit', runs: 31, rewards: [PIZZA] }], at('20:00'));
    await reach(app);
    await app.expectHeading(heading);
    await app.leaveUntil(at('07:10', TUESDAY));
    await app.expectHeading('Morning');
    await app.tap('Start');
    await expect(page).toHaveURL(/morning\/2027-01-12$/);
  });
}
