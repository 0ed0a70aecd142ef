import { expect, test, THREE_TASKS } from './support/app';

const FIVE_STARS = [
  { title: 'A', stars: 3 },
  { title: 'B', stars: 2 },
];

test('check 4: redeeming 8 of 10 stars leaves 2 to spend, and the total and garden as they were', async ({
  app,
}) => {
  await app.open([{ name: 'Kit', tasks: FIVE_STARS, runs: 2 }]);
  await app.expectStars('10 stars');
  await expect(app.button(/^Reward jar/)).toHaveCount(0);
  const expectGardenOfTwoRuns = async () => {
    await app.tap('Garden');
    await app.expectHeading('Kit’s garden: 1 plant');
    await expect(app.button('sprout').locator('img')).toHaveAttribute('src', 'garden/sprout-2.svg');
    await app.tap('Back');
    await app.expectHeading('Morning');
  };
  await expectGardenOfTwoRuns();
  await app.enterGrownUpMode();
  await app.tap('Rewards', 'Add reward');
  await app.field('Title').fill('Swimming');
  await app.field('Cost').fill('8');
  await app.tap('Save');
  await expect(app.text('10 stars to spend')).toBeVisible();
  await app.tap('Redeem Swimming', 'Redeem');
  await expect(app.text(/^2 stars to spend$/)).toBeVisible();
  await expect(app.button('Redeem Swimming')).toBeDisabled();
  await expect(app.text('6 more stars needed')).toBeVisible();
  await expect(app.button(/^Swimming/)).toBeFocused();
  expect(await app.rows('SELECT picture FROM rewards;')).toEqual([{ picture: 'swimming' }]);

  await app.backToChildMode();
  await app.expectHeading('You earned it!');
  await app.tap('Back home');
  await app.expectHeading('Morning');
  await app.launch();
  await app.expectStars('10 stars');
  await expect(app.button(/^Reward jar: Swimming/)).toBeVisible();
  expect(await app.rows('SELECT COUNT(completed_at) AS fed FROM runs;')).toEqual([{ fed: 2 }]);
  await expectGardenOfTwoRuns();

  await app.enterGrownUpMode();
  await app.tap('Rewards', 'Undo Swimming', 'Undo');
  await expect(app.text('10 stars to spend')).toBeVisible();
  await expect(app.button('Redeem Swimming')).toBeFocused();
  await app.tap(/^Swimming/, 'Delete reward', 'Undo');
  await expect(app.button('Redeem Swimming')).toBeEnabled();
});

test('a routine is copied to a sibling, and a skipped task leads from Insights to its editor @slow', async ({
  app,
}) => {
  await app.open([
    { name: 'Kit', tasks: [...THREE_TASKS] },
    { name: 'Sam', tasks: FIVE_STARS },
  ]);
  await app.tap('Kit', 'Start', 'Skip for now', 'Done', 'Back');
  await app.enterGrownUpMode();
  await app.openRoutine('Morning', 'Kit');
  await app.tap('Copy to another child');
  await expect(app.button('Replace Sam’s tasks')).toHaveAccessibleDescription(
    'Morning has 2 tasks, which Replace removes.',
  );
  await app.tap('Replace Sam’s tasks');
  await expect(app.text('Copied to Sam’s Morning.')).toBeVisible();
  expect(await app.rows("SELECT title FROM tasks WHERE child_id = 'child-01' ORDER BY position;")).toEqual(
    THREE_TASKS.map(({ title }) => ({ title })),
  );
  await app.backToGrownUpHome();
  await app.tap('Insights');
  await app.expectHeading('Insights');
  await app.page.getByRole('region', { name: 'Most often skipped' }).getByRole('button').tap();
  await expect(app.field('Title')).toHaveValue('Get dressed');
  await app.tap('Save');
  await app.expectHeading('Insights');
});

test('Rewards and Insights open on the child whose screen the grown-up came from @slow', async ({
  app,
  page,
}) => {
  await app.open([{ name: 'Kit' }, { name: 'Sam' }]);
  await app.tap('Sam');
  await app.expectHeading('Morning');
  await app.enterGrownUpMode();
  for (const place of ['Rewards', 'Insights']) {
    await app.tap(place);
    await expect(page.getByRole('radio', { name: 'Sam' })).toBeChecked();
    await app.backToGrownUpHome();
  }
});

test('a long list of rewards pages in the jar and in the log, and "Try it" fills a pretend jar @slow', async ({
  app,
  page,
}) => {
  const rewards = Array.from({ length: 12 }, (_, at) => ({
    title: `Treat ${at}`,
    picture: 'star',
    cost: at < 11 ? 1 : 14,
    redeemed: at < 11,
  }));
  await app.open([{ name: 'Kit', tasks: FIVE_STARS, runs: 4, rewards }]);
  for (let cheer = 0; cheer < 11; cheer++) {
    await app.expectHeading('You earned it!');
    await app.tap('Back home');
  }
  await app.tap(/^Reward jar/, 'More rewards', 'Treat 11', 'Back home');
  await app.enterGrownUpMode();
  await app.tap('Rewards');
  await expect(app.button(/^Undo/)).toHaveCount(10);
  await app.tap('Show earlier');
  await expect(app.button(/^Undo/)).toHaveCount(11);
  await app.backToGrownUpHome();
  await app.openRoutine('Morning');
  await app.tap('Try it', 'Done', 'Done');
  await expect(page.getByRole('img', { name: /Your jar is full/ })).toBeVisible();
  await app.tap('Back home');
  await app.backToChildMode();
  await expect(app.button(/^Reward jar: Treat 11. Your jar is filling up/)).toBeVisible();
});

test('the sprout answers a tap, visibly even with reduced motion', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open([{ name: 'Kit' }]);
  await app.tap('Garden');
  await app.expectHeading(/garden/);
  await app.stopClock();
  await app.tap('sprout');
  await page.clock.runFor(100);
  await expect(app.button('sprout').locator('img')).toHaveCSS('scale', '1.18');
  await page.clock.runFor(1300);
  await expect(app.button('sprout').locator('img')).toHaveCSS('scale', 'none');
});
