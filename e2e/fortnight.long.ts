import { strFromU8, unzipSync } from 'fflate';
import { type App, at, expect, test } from './support/app';
import { downloadBackup } from './support/backups';

const KIT = {
  name: 'Kit',
  starters: true,
  tasks: [{ title: 'Dress', stars: 2 }, { title: 'Swimming bag' }, { title: 'Medicine' }],
};
const SAM = { name: 'Sam', tasks: [{ title: 'Brush', timerSeconds: 60 }, { title: 'Shoes' }] };

/** Monday the 11th to Sunday the 24th. */
const DATES = Array.from({ length: 14 }, (_, index) => 11 + index);
const [SWIMMING, MEDICINE_LEFT, SAM_ILL, HOLIDAY] = [12, 13, 14, [18, 19, 20]];
const [HOMEWORK, TOILET, NIGHT_AWAY] = [21, 16, 22];
const SLOW_MORNINGS = [16, 17, ...HOLIDAY, 23, 24];

async function setUpTheWeek(app: App) {
  const { page } = app;
  await app.enterGrownUpMode();
  await app.openRoutine('Morning', 'Kit');
  await page.getByLabel('Start time').fill('06:30');
  await page.getByLabel('End time').fill('08:10');
  await app.tap('More options');
  await page.getByRole('switch', { name: 'Show the time left' }).click();
  await page.getByRole('switch', { name: 'Second times' }).click();
  await page.getByLabel('Second start').fill('08:00');
  await page.getByLabel('Second end').fill('10:00');

  await app.tap(/^Swimming bag/, 'More options');
  await expect(page.getByRole('checkbox')).toHaveCount(7);
  for (const day of await page.getByRole('checkbox', { name: /^(?!Tuesday)/ }).all()) await day.uncheck();
  await app.tap('Save', /^Medicine/, 'More options');
  await page.getByRole('switch', { name: 'With a grown-up' }).click();
  await app.tap('Save');
  await app.expectHeading('Morning');

  await app.tap('Back');
  for (const ready of [/^Homework/, /^Using the toilet/]) {
    await app.expectHeading('Routines');
    await app.wake();
    await page.getByRole('region', { name: 'Kit' }).getByRole('button', { name: 'Add routine' }).tap();
    await app.expectHeading('Add routine');
    await app.tap(ready);
  }
  await app.expectHeading('Routines');

  await app.backToGrownUpHome();
  await app.tap('Days off');
  await app.expectHeading('Days off');
  await page.getByLabel('First day').fill('2027-01-18');
  await page.getByLabel('Last day').fill('2027-01-20');
  await app.tap('Save');
  await app.expectHeading('Grown-ups');
  await app.tap('Back to child mode', 'Kit');
}

/** Homework lies inside After school, and takes the lead from it. */
async function doHomework(app: App) {
  await app.leaveUntil(at('15:10', `2027-01-${HOMEWORK}`));
  await app.expectHeading('After school');
  await app.tap('Start', 'Done', 'Back');
  await app.leaveUntil(at('16:35', `2027-01-${HOMEWORK}`));
  await app.expectHeading('Homework');
  await app.tap('Start', 'Done', 'Done', 'Done', 'Back home');
  await app.expectHeading('After school');
  await app.tap('Start', 'Done', 'Done', 'Done', 'Back home');
}

async function openToday(app: App) {
  await app.enterGrownUpMode();
  await app.page
    .getByRole('region', { name: 'Kit' })
    .getByRole('button', { name: /^Today/ })
    .tap();
  await app.expectHeading('Today');
}

async function useTheToiletTwice(app: App) {
  for (const [time, news] of [
    ['11:00', /^You watered|^Your garden grew/],
    ['14:00', 'You did it again!'],
  ] as const) {
    await app.leaveUntil(at(time, `2027-01-${TOILET}`));
    await openToday(app);
    await app.tap('Start now: Using the toilet', 'Start', ...Array(6).fill('Done'));
    await expect(app.text(news)).toBeVisible();
    await app.tap('Back home');
    await expect(app.text('Using the toilet')).toHaveCount(0);
  }
}

async function markLastNight(app: App) {
  await openToday(app);
  await app.tap('Yesterday', 'We did this: Bedtime');
  await app.backToChildMode();
  await app.tap('Kit');
  await app.expectHeading('Stars for you!');
  await app.tap('Back home');
}

async function keepSamHome(app: App) {
  await app.enterGrownUpMode();
  await app.tap('Days off');
  await app.expectHeading('Days off');
  await app.page.getByRole('radio', { name: 'Rest day' }).check();
  await app.page.getByRole('radio', { name: 'Sam' }).check();
  await app.page.getByRole('radio', { name: 'Today' }).check();
  await app.tap('Save');
  await expect(app.page.getByRole('region', { name: 'Sam' })).toContainText('Day off');
  await app.tap('Back to child mode', 'Sam');
  await app.expectHeading(/^Morning tomorrow/);
  await app.tap(/^Sam’s turn/, 'Kit');
}

test('two children live through a fortnight, and Today, Insights and a backup agree with it', async ({
  app,
  page,
}) => {
  test.setTimeout(400_000);
  await app.open([KIT, SAM], at('21:30', '2027-01-10'));
  await setUpTheWeek(app);

  for (const date of DATES) {
    const isSlow = SLOW_MORNINGS.includes(date);
    await app.leaveUntil(at(isSlow ? '08:45' : '07:50', `2027-01-${date}`));
    await app.expectHeading('Morning');
    if (date === SAM_ILL) await keepSamHome(app);
    if (date === NIGHT_AWAY + 1) await markLastNight(app);
    await app.tap('Start');
    await app.expectHeading('Dress');
    await expect(
      page.getByRole('img', { name: isSlow ? /^7[45] minutes left/ : /^(19|20) minutes left/ }),
    ).toBeVisible();

    if (date !== SAM_ILL) {
      await app.tap(/^Sam/, 'Start timer', /^Kit/);
      await expect(app.button('Sam: take a turn. Timer running')).toBeVisible();
      await app.tap(/^Sam/, 'Done', 'Done');
      await app.expectHeading('All done!');
      await app.tap(/^Kit/);
    }
    await app.tap('Done');
    if (date === SWIMMING) {
      await app.expectHeading('Swimming bag');
      await app.tap('Done');
    }
    await app.expectHeading('Medicine');
    if (date === MEDICINE_LEFT) {
      await app.tap('Back');
      await app.leaveUntil(at('08:10', `2027-01-${date}`));
      await expect(app.button('Grown-ups')).toHaveAccessibleDescription('A task is waiting for a grown-up');
      continue;
    }
    await app.tap('Done with a grown-up');
    await app.answerGate();
    await expect(app.text(/Play time: \d+ minutes/)).toBeVisible();
    await app.tap('Back home');
    if (date === HOMEWORK) await doHomework(app);
    if (date === TOILET) await useTheToiletTwice(app);
  }

  const [mornings, homework, afterSchool, toilet, nightAway] = [14 * 2 + 1 + 13, 4, 5, 6, 6];
  const stars = { 'child-00': mornings + homework + afterSchool + toilet + nightAway, 'child-01': 13 * 2 };
  await app.launch();
  await app.tap('Kit');
  await app.expectStars(`${stars['child-00']} stars`);
  await app.enterGrownUpMode();
  await page
    .getByRole('region', { name: 'Kit' })
    .getByRole('button', { name: /^Today Morning Finished at 08:4/ })
    .tap();
  await app.expectHeading('Today');
  await expect(page.getByRole('region', { name: 'Morning' }).getByRole('listitem')).toHaveText([
    /Dress\s*Done at 08:4/,
    /Medicine\s*Done at 08:4/,
  ]);

  await app.tap('Back', 'Insights');
  await expect(app.text('4 of 4 mornings finished, and 3 more besides')).toBeVisible();
  for (const words of [
    '1 of 2 after-school routines finished',
    'Finished on 1 of 2 days',
    '1 of 3 bedtimes finished',
  ])
    await expect(app.text(words)).toBeVisible();
  await app.tap('Earlier week');
  await expect(app.text('6 of 7 mornings finished')).toBeVisible();
  await expect(app.text('Finished on 1 day')).toBeVisible();
  // The mornings, then five each of After school and Homework and seven of Bedtime that nobody began.
  await expect(
    app.text(`14 of ${15 + 5 * (4 + 3) + 7 * 5} tasks finished, and 6 more besides`),
  ).toBeVisible();
  await page.getByRole('radio', { name: 'Sam' }).check();
  await expect(app.text('6 of 6 mornings finished')).toBeVisible();

  await app.tap('Back', 'Settings');
  const files = Object.entries(unzipSync((await downloadBackup(app)).buffer));
  const rows = (table) =>
    files.flatMap(([name, bytes]) => (name.endsWith(`-${table}.json`) ? JSON.parse(strFromU8(bytes)) : []));
  const backedUp = {};
  for (const run of rows('runs')) backedUp[run.child_id] = (backedUp[run.child_id] ?? 0) + run.stars;
  expect(backedUp).toEqual(stars);
  expect(
    rows('days_off')
      .map(({ child_id, first_day, last_day }) => [child_id, first_day, last_day])
      .sort(),
  ).toEqual([
    [null, '2027-01-18', '2027-01-20'],
    ['child-01', '2027-01-14', '2027-01-14'],
  ]);
  expect(rows('tasks').find(({ title }) => title === 'Swimming bag').weekdays).toBe(0b10);
});
