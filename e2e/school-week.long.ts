import { type App, at, expect, test } from './support/app';

const WEEK = ['2027-01-11', '2027-01-12', '2027-01-13', '2027-01-14', '2027-01-15'];

/** Presses the one big button, as a child who cannot read would, for the given number of tasks and steps. */
async function pressBigButton(app: App, times: number) {
  for (let press = 0; press < times; press++) {
    const big = app.button(/^(Next|Done)$/);
    const before = await app.page.locator('app-player-page main').ariaSnapshot().then(placeIn);
    await app.page.clock.fastForward(700);
    await big.tap();
    await expect.poll(() => app.page.locator('main').ariaSnapshot().then(placeIn)).not.toBe(before);
  }
}

const placeIn = (snapshot: string) => String(snapshot.match(/(Task|Step) \d+ of|All done!/g));

async function doRoutine(app: App, name: string, routine: string, presses: number) {
  await app.tap(/turn/, name);
  await app.expectHeading(routine);
  await app.tap('Start');
  await pressBigButton(app, presses);
  await app.expectHeading('All done!');
  await app.page.clock.fastForward(700);
  await app.tap('Back home');
}

test('two children get through a school week on one tablet, set up from nothing', async ({ app }) => {
  test.setTimeout(400_000);
  await app.open([], at('21:30', '2027-01-10'));
  await app.tap('Set up');
  await app.answerGate();
  await app.field('Name').fill('Kit');
  await app.tap('Save', 'Add starter routines', 'Add child');
  await app.field('Name').fill('Sam');
  await app.tap('Save', 'Add starter routines', 'Back to child mode', 'Kit');
  await app.expectHeading('Bedtime');

  for (const day of WEEK) {
    await app.leaveUntil(at('07:30', day));
    await doRoutine(app, 'Kit', 'Morning', 7);
    await doRoutine(app, 'Sam', 'Morning', 7);

    await app.leaveUntil(at('15:45', day));
    await doRoutine(app, 'Kit', 'After school', day < WEEK[3] ? 4 : 3);

    if (day === WEEK[2]) {
      // Midweek, Kit's reading is dropped, and Sam falls asleep with two tasks to go.
      await app.enterGrownUpMode();
      await app.openRoutine('After school', 'Kit');
      await app.tap(/^Practise reading/, 'Delete task');
      await app.expectHeading('After school');
      await app.backToChildMode();
      await app.tap('Sam');
      await app.leaveUntil(at('19:30', day));
      await app.tap('Start');
      await pressBigButton(app, 3);
    } else {
      await app.leaveUntil(at('19:30', day));
      await doRoutine(app, 'Sam', 'Bedtime', 5);
    }
  }

  await app.launch();
  await app.tap('Kit');
  await app.expectStars(`${5 * 6 + 3 * 5 + 2 * 3} stars`);
  await app.tap('Garden');
  await app.expectHeading('Kit’s garden: 4 plants');
  await app.tap('Back', /turn/, 'Sam');
  await app.expectStars(`${5 * 6 + 4 * 6 + 4} stars`);
  await app.tap('Garden');
  await app.expectHeading('Sam’s garden: 4 plants');
});
