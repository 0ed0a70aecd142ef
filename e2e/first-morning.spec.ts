import { at, expect, test, THREE_TASKS } from './support/app';

test('check 1: a fresh install is empty, and set-up makes one child with no routines', async ({ app }) => {
  await app.open();
  await app.expectHeading('Welcome');
  await app.tap('Set up');
  await app.answerGate();
  await expect(app.field('Name')).toBeFocused();
  await app.field('Name').fill('Kit');
  await app.button('Save').dblclick();
  await app.expectHeading('Grown-ups');
  await app.tap('Back to child mode');
  await app.expectHeading('No routine yet — ask a grown-up');
  expect(await app.rows('SELECT name FROM children;')).toEqual([{ name: 'Kit' }]);
  expect(await app.rows('SELECT * FROM routines;')).toEqual([]);
});

for (const [time, start, task] of [
  ['07:30', 'Start', 'Go to the toilet'],
  ['22:15', 'Start Bedtime', 'Tidy your toys'],
]) {
  test(`at ${time} a new parent reaches the first task in six taps and a name @slow`, async ({
    app,
    page,
  }) => {
    await app.open([], at(time));
    await page.evaluate(() =>
      addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true),
    );
    await app.tap('Set up');
    await app.answerGate();
    await expect(app.field('Name')).toBeFocused();
    await page.keyboard.type('Kit');
    await app.tap('Save', 'Add starter routines', 'Back to child mode', start);
    await app.expectHeading(task);
    expect(await page.evaluate(() => window.taps)).toBe(6);
  });
}

test('check 2 and check 3: one task shows at a time, and its stars outlive a restart', async ({
  app,
  page,
}) => {
  await app.open([{ name: 'Kit', tasks: THREE_TASKS }]);
  for (const tap of ['Start', 'Done']) {
    await expect(app.button(tap)).toBeVisible();
    await expect(app.text('Get dressed')).toBeVisible();
    await expect(page.getByText(/Eat breakfast|Put on shoes/)).toHaveCount(0);
    await app.tap(tap);
  }
  await app.expectHeading('Eat breakfast');
  await app.expectStars('2 stars');
  await expect(page.getByRole('img', { name: 'Task 2 of 3' })).toBeVisible();

  await app.launch();
  await app.expectStars('2 stars');
  await app.tap('Start', 'Done', 'Done');
  await app.expectHeading('All done!');
  await expect(app.text('4 stars today')).toBeVisible();
  await app.tap('Back home');
  await expect(app.text(/^\s*All done\s*$/)).toBeVisible();
  await expect(app.button(/^Start/)).toHaveCount(0);
});

test('skip A, finish B, kill the app: then C, then A with Done only @slow', async ({ app }) => {
  await app.play([{ title: 'A' }, { title: 'B' }, { title: 'C' }]);
  await app.tap('Skip for now', 'Done');
  await app.expectHeading('C');
  await app.launch();
  await app.tap('Start');
  await app.expectHeading('C');
  await app.tap('Done');
  await app.expectHeading('A');
  await expect(app.button('Skip for now')).toHaveCount(0);
});

test('three steps pay their two stars once, and the back arrow keeps the step', async ({ app }) => {
  await app.play([{ title: 'Get dressed', stars: 2, steps: ['Socks', 'Top', 'Trousers'] }, { title: 'Eat' }]);
  await expect(app.button('Done')).toHaveCount(0);
  await app.tap('Next');
  await expect(app.text('Top')).toBeVisible();
  await app.tap('Back', 'Start');
  await expect(app.page.getByRole('img', { name: 'Step 2 of 3' })).toBeVisible();
  await app.tap('Next');
  await app.expectStars('0 stars');
  await app.tap('Done');
  await app.expectStars('2 stars');
});

test('a task skipped on step 3 comes back on step 3', async ({ app }) => {
  await app.play([{ title: 'Get dressed', steps: ['Socks', 'Top', 'Trousers'] }, { title: 'Eat' }]);
  await app.tap('Next', 'Next', 'Skip for now', 'Done');
  await expect(app.text('Trousers')).toBeVisible();
});

test('check 10: siblings see only their own routine, place, stars and garden', async ({ app, page }) => {
  await app.open([
    { name: 'Kit', tasks: THREE_TASKS, runs: 6 },
    { name: 'Sam', tasks: [{ title: 'Feed the cat' }, { title: 'Socks' }] },
  ]);
  await app.tap('Kit');
  await expect(app.text('Get dressed')).toBeVisible();
  await expect(page.getByText(/Sam|Feed the cat/)).toHaveCount(0);
  await app.tap('Garden');
  await app.expectHeading('Kit’s garden: 3 plants');
  await app.tap('Back', 'Start', 'Done');
  await app.expectStars('26 stars');

  await app.tap('Back', /^Kit’s turn/, 'Sam');
  await expect(app.text('Feed the cat')).toBeVisible();
  await expect(page.getByText(/Kit|Eat breakfast/)).toHaveCount(0);
  await app.expectStars('0 stars');
  await app.tap('Garden');
  await app.expectHeading('Sam’s garden: 1 plant');

  await app.tap('Back', /^Sam’s turn/, 'Kit', 'Start');
  await app.expectHeading('Eat breakfast');
});

test('every child screen survives a reload @slow', async ({ app, page }) => {
  const reloadOn = async (heading) => {
    await app.expectHeading(heading);
    await page.reload();
    await app.expectHeading(heading);
  };
  await app.open([{ name: 'Kit', tasks: [{ title: 'Socks' }] }, { name: 'Sam' }]);
  await reloadOn('Whose turn is it?');
  await app.tap('Kit');
  await reloadOn('Morning');
  await app.tap('Garden');
  await reloadOn(/garden/);
  await app.tap('Back', 'Start');
  await reloadOn('Socks');
  await app.tap('Calm Corner');
  await reloadOn('Calm Corner');
  await app.tap("I'm ready", 'Done');
  await reloadOn('All done!');
  await expect(app.text('1 star today')).toBeVisible();

  for (const path of [
    'child/nobody',
    'child/child-00/run/lunch/today',
    'child/child-01/run/morning/2027-01-11/complete',
    'welcome',
    'x/y',
  ]) {
    await page.goto(`${app.origin}/#/${path}`);
    await app.expectHeading(/Whose turn is it\?|Morning/);
  }
});

test('a first launch shows Welcome before the web engine has arrived, and set-up then goes ahead @slow', async ({
  app,
  page,
}) => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/sql-wasm.wasm', (route) => held.then(() => route.continue()));
  await page.clock.install({ time: at('07:30') });
  await page.goto(app.origin, { waitUntil: 'commit' });
  await app.tap('Set up');
  await app.answerGate();
  await expect(app.text('One moment')).toBeVisible();
  release();
  await app.field('Name').fill('Kit');
  await app.tap('Save');
  await app.expectHeading('Grown-ups');
  expect(await app.rows('SELECT name FROM children;')).toEqual([{ name: 'Kit' }]);
});
