import { type App, at, expect, test, THREE_TASKS } from './support/app';
import { storedFile } from './support/web-store';

async function openToday(app: App) {
  await app.enterGrownUpMode();
  await app.tap(/^Today/);
  await app.expectHeading('Today');
}

const row = (app: App, title) => app.page.getByRole('listitem').filter({ hasText: title });

test('Today shows how far each routine has got, and when each task was done or skipped', async ({ app }) => {
  await app.play(THREE_TASKS, { starters: true });
  await app.tap('Skip for now');
  await app.expectHeading('Eat breakfast');
  await app.leaveUntil(at('07:41'));
  await app.tap('Done', 'Back');
  await app.enterGrownUpMode();
  await app.tap('Today Morning 1 of 3 done After school Starts at 15:00 Bedtime Starts at 19:00');
  await expect(row(app, 'Get dressed')).toContainText('Skipped at 07:30 · To do');
  await expect(row(app, 'Eat breakfast')).toContainText('Done at 07:41');
});

test('"Start now" opens Bedtime at 07:30 and hands over, past the picker @slow', async ({ app }) => {
  await app.open([{ name: 'Sam', tasks: [] }, { name: 'Kit' }]);
  await openToday(app);
  await app.tap('Start now: Bedtime');
  await app.expectHeading('Bedtime');
  await app.tap('Start', 'Done');
  await app.expectStars('2 stars');
  await app.leaveUntil(at('08:10'));
  await app.expectHeading('Morning');
});

test('"Do again" brings a task or routine back, with a cheer and no second payment @slow', async ({
  app,
  page,
}) => {
  await app.play(THREE_TASKS, { runs: 2 });
  await app.tap('Done', 'Done', 'Done');
  await expect(app.text('Your garden grew!')).toBeVisible();
  await app.tap('Back home');
  await app.leaveUntil(at('19:30'));
  for (const [again, dones] of [
    ['Eat breakfast', 1],
    ['Morning', 3],
  ]) {
    await openToday(app);
    await app.tap(`Do again: ${again}`);
    await expect(row(app, 'Eat breakfast')).toContainText('To do again');
    await app.backToChildMode();
    await app.tap('Start', ...Array(dones).fill('Done'));
    await expect(app.text('You did it again!')).toBeVisible();
    await expect(page.locator('app-buddy')).toHaveAttribute('data-pose', 'cheer');
    await app.tap('Back home');
    await app.expectStars('12 stars');
  }
  expect(await app.rows('SELECT COUNT(completed_at) AS fed FROM runs;')).toEqual([{ fed: 3 }]);
});

test('"Not today" lets the routine finish, and the child gets its cheer', async ({ app }) => {
  await app.play(THREE_TASKS, { starters: true });
  await app.tap('Done', 'Back');
  await openToday(app);
  await app.tap(
    'Not today: Eat breakfast',
    'Put back: Eat breakfast',
    'Not today: Eat breakfast',
    'Not today: Put on shoes',
  );
  await app.tap('Tasks: Bedtime', 'Not today: Story time');
  await app.backToChildMode();
  await expect(app.text('2 stars today')).toBeVisible();
  await app.tap('Back home');
  await expect(app.button('Bedtime is resting')).toBeVisible();
});

test('a run follows edits until its first Done, and then on "Use changes today" @slow', async ({ app }) => {
  const retitle = async (from, to) => {
    await app.tap(new RegExp(`^${from} `));
    await app.field('Title').fill(to);
    await app.tap('Save');
    await app.expectHeading('Morning');
  };
  const expectNextTask = async (title) => {
    await app.backToChildMode();
    await expect(app.text(title)).toBeVisible();
  };
  const edit = async () => {
    await app.enterGrownUpMode();
    await app.openRoutine('Morning');
  };
  await app.play([{ title: 'Old' }]);
  await app.tap('Back');
  await edit();
  await app.tap(/^Old/, 'Delete task');
  for (const title of ['Apple', 'Banana']) {
    await app.tap('Add task');
    await app.field('Title').fill(title);
    await app.tap('Save');
  }
  await app.expectHeading('Morning');
  await expectNextTask('Apple');
  await app.tap('Start', 'Done', 'Back');

  await edit();
  await expect(app.text("Today's routine has begun")).toBeInViewport();
  await retitle('Banana', 'Cherry');
  await expectNextTask('Banana');
  await edit();
  await app.tap('Use changes today');
  await expectNextTask('Cherry');

  await edit();
  await app.page.getByRole('switch', { name: 'Enabled' }).click();
  await expectNextTask('No routine yet');
});

test('"Try it" plays a resting routine through and stores nothing @slow', async ({ app, page }) => {
  await app.open([{ name: 'Kit', runs: 2 }, { name: 'Sam' }]);
  await app.enterGrownUpMode();
  const before = await storedFile(page);
  await app.openRoutine('Bedtime', 'Kit');
  await app.tap('Try it', 'Done', 'Skip for now', 'Start timer', 'Calm Corner', "I'm ready");
  await expect(app.button(/turn/)).toHaveCount(0);
  await app.expectStars('14 stars');
  await app.tap('Done', 'Done', 'Done', 'Done', 'Back home', 'Try it');
  await app.expectHeading('Tidy your toys');
  await app.tap('Back');
  await app.backToChildMode();
  await app.tap('Kit');
  await app.expectStars('12 stars');
  expect((await storedFile(page)).equals(before)).toBe(true);
});

test('a child who is handed "Try it" meets the gate on the way out @slow', async ({ app, page }) => {
  await app.open([{ name: 'Kit' }]);
  await app.enterGrownUpMode();
  await app.openRoutine('Morning');
  await app.tap('Try it');
  await app.expectHeading('Go to the toilet');
  await page.clock.fastForward('05:00');
  await app.tap('Done', 'Back');
  await app.answerGate();
  await expect(app.button('Try it')).toBeVisible();
});

test('a task with a grown-up that was never done is marked next morning, until Yesterday has been seen @slow', async ({
  app,
}) => {
  await app.play([{ title: 'Medicine', withGrownUp: true }, { title: 'Shoes' }]);
  await app.tap('Skip for now', 'Done', 'Back');
  await app.leaveUntil(at('07:00', '2027-01-12'));
  await expect(app.button('Grown-ups')).toHaveAccessibleDescription('A task is waiting for a grown-up');
  await app.enterGrownUpMode();
  await app.tap(/“Medicine” was not done yesterday/, 'Yesterday');
  await app.expectHeading('Yesterday');
  await expect(row(app, 'Medicine')).toContainText('Skipped at 07:30 · Not done');
  await app.backToChildMode();
  await expect(app.button('Grown-ups')).toHaveAccessibleDescription('');
});

test('past days are excused after a question, and Remove then Save adds nothing @slow', async ({
  app,
  page,
}) => {
  await app.open([{ name: 'Kit' }]);
  await app.enterGrownUpMode();
  await app.tap('Days off', 'Save');
  await expect(app.text('Choose the first day.')).toBeVisible();
  await page.getByLabel('First day').fill('2027-01-10');
  await app.tap('Save');
  await expect(app.text('Excuse 1 day that has gone by?')).toBeVisible();
  await app.tap('Excuse', 'Days off', /^Remove:/, 'Remove');
  await expect(app.button(/^Remove/)).toHaveCount(0);
  await app.tap('Save');
  await app.expectHeading('Grown-ups');
  expect(await app.rows('SELECT * FROM days_off;')).toEqual([]);
});
