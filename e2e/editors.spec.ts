import { PICTURES } from '../src/models/pictures/picture';
import { type App, expect, test, THREE_TASKS } from './support/app';

async function openMorning(app: App, tasks = THREE_TASKS, plan = {}) {
  await app.open([{ name: 'Kit', tasks, ...plan }]);
  await app.enterGrownUpMode();
  await app.openRoutine('Morning');
}

const storedTitles = async (app: App) =>
  (await app.rows('SELECT title FROM tasks ORDER BY position;')).map(({ title }) => title);

test('bad input gets a message beside its field, and stays as typed', async ({ app }) => {
  await openMorning(app);
  await app.tap('Add task', 'Add step');
  await expect(app.field('Step 1')).toBeFocused();
  for (const [field, typed, message] of [
    ['Title', ' \u200B ', 'Enter a title.'],
    ['Title', 'x'.repeat(61), 'This title is too long. Use at most 60 characters.'],
    ['Step 1', 'x'.repeat(81), 'This step is too long. Use at most 80 characters.'],
    ['Timer minutes', '61', 'Enter whole minutes from 0 to 60.'],
    ['Timer minutes', 'two', 'Enter whole minutes from 0 to 60.'],
  ]) {
    await app.field(field).fill(typed);
    await app.tap('Save');
    await expect(app.field(field)).toHaveAccessibleDescription(message);
    await expect(app.text(message)).toBeVisible();
    await expect(app.field(field)).toHaveValue(typed);
  }
  expect(await storedTitles(app)).toHaveLength(3);
});

test('quotes, markup and emoji come back exactly @slow', async ({ app }) => {
  const [name, title, step] = [
    `${'Š'.repeat(29)}🦄`,
    `<b>"Kit's"</b> {{1+1}} 👨‍👩‍👧‍👦`,
    `'); DROP TABLE tasks; -- نور`,
  ];
  await openMorning(app, []);
  await app.tap('Add task', 'Add step');
  await app.field('Step 1').fill(step);
  await app.field('Title').fill(`  ${title} `);
  await app.tap('Save');
  await app.expectHeading('Morning');
  await app.backToGrownUpHome();
  await app.tap(/^Kit/);
  await app.field('Name').fill(`${name}x`);
  await app.tap('Save');
  await expect(app.text('This name is too long. Use at most 30 characters.')).toBeVisible();
  await app.field('Name').fill(name);
  await app.tap('Save');
  await app.expectHeading('Grown-ups');

  await app.launch();
  await expect(app.text(name)).toBeVisible();
  await app.tap('Start');
  await app.expectHeading(title);
  await expect(app.text(step)).toBeVisible();
});

test('a picture fills an empty title, and every picture loads @slow', async ({ app, page }) => {
  await openMorning(app, []);
  await app.tap('Add task', 'Choose picture', 'Hairbrush');
  await expect(app.field('Title')).toHaveValue('Brush your hair');
  await app.field('Title').fill('Plaits');
  await app.tap('Choose picture');
  await expect(app.button('Hairbrush')).toHaveAttribute('aria-current', 'true');
  const pictures = page.locator('app-picture-picker img');
  await expect(pictures).toHaveCount(PICTURES.length);
  for (const row of (await pictures.all()).filter((_, index) => index % 6 === 0)) {
    await row.scrollIntoViewIfNeeded();
    await expect(row).toHaveAttribute('src');
  }
  await pictures.last().scrollIntoViewIfNeeded();
  const loaded = () =>
    pictures.evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length);
  await expect.poll(loaded).toBe(await pictures.count());
  expect(await loaded()).toBeGreaterThanOrEqual(115);
  await page.getByRole('searchbox').fill('xylophones');
  await expect(app.text('No picture matches.')).toBeVisible();
  await page.getByRole('searchbox').fill(' MOO');
  await expect(app.button('Hairbrush')).toBeHidden();
  await app.tap('Moon');
  await expect(app.field('Title')).toHaveValue('Plaits');
  await expect(app.button('Choose picture')).toBeFocused();

  await page.getByRole('radio', { name: '3 stars' }).check();
  await app.field('Timer minutes').fill('5');
  await app.tap('Save');
  await app.expectHeading('Morning');
  expect(await app.rows('SELECT title, picture, stars, timer_seconds FROM tasks;')).toEqual([
    { title: 'Plaits', picture: 'moon', stars: 3, timer_seconds: 300 },
  ]);
});

test('tasks reorder by keyboard and by drag @slow', async ({ app, page }) => {
  await openMorning(app);
  await app.button('Move Get dressed down').press('Enter');
  await expect.poll(() => storedTitles(app)).toEqual(['Eat breakfast', 'Get dressed', 'Put on shoes']);
  await page.keyboard.press('Enter');
  await expect.poll(() => storedTitles(app)).toEqual(['Eat breakfast', 'Put on shoes', 'Get dressed']);

  await app.wake();
  await expect(page.locator('.asleep')).toHaveCount(0);
  const [first, last] = [
    await page.locator('ion-reorder').first().boundingBox(),
    await page.locator('ion-reorder').last().boundingBox(),
  ];
  await page.mouse.move(last.x + 20, last.y + 20);
  await page.mouse.down();
  await page.mouse.move(first.x + 20, first.y + 5, { steps: 20 });
  // The other rows have made way.
  await expect(page.locator('ion-reorder-group > div').first()).toHaveAttribute('style', /translateY/);
  await page.mouse.up();
  await expect.poll(() => storedTitles(app)).toEqual(['Get dressed', 'Eat breakfast', 'Put on shoes']);
  await expect(page.locator('app-task-list bdi')).toHaveText([
    'Get dressed',
    'Eat breakfast',
    'Put on shoes',
  ]);
});

test('a schedule saves as it changes, but not with equal times or no days @slow', async ({ app, page }) => {
  const stored = () => app.rows('SELECT enabled, start_time, end_time, weekdays FROM routines;');
  await openMorning(app);
  await page.getByLabel('End time').fill('06:00');
  await expect(app.text('The start and end times must be different.')).toBeVisible();
  await app.tap('Back', 'Keep editing');
  expect(await stored()).toMatchObject([{ end_time: '09:00' }]);
  for (const name of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'])
    await expect(page.getByRole('checkbox', { name, exact: true })).toBeChecked();
  await page.getByLabel('End time').fill('00:30');
  for (const day of await page.getByRole('checkbox').all()) await day.uncheck();
  await expect(app.text('Choose at least one day.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Monday' }).check();
  await page.getByRole('switch', { name: 'Enabled' }).click();
  await expect.poll(stored).toEqual([{ enabled: 0, start_time: '06:00', end_time: '00:30', weekdays: 1 }]);
  await app.tap('Back');
  await expect(app.button('Morning 3 tasks · Switched off')).toBeVisible();
  await app.tap('Back');
  await expect(app.button('Every routine is switched off')).toBeVisible();
});

test.describe('where the week starts on Sunday', () => {
  test.use({ locale: 'en-US' });

  test('Monday is still stored as the lowest bit @slow', async ({ app, page }) => {
    await openMorning(app);
    await page.getByRole('checkbox', { name: 'Sunday' }).uncheck();
    await app.tap('Untick all');
    await page.getByRole('checkbox', { name: 'Monday' }).check();
    await expect.poll(() => app.rows('SELECT weekdays FROM routines;')).toEqual([{ weekdays: 1 }]);
  });
});

test('a start moved past the end takes the end along, and an end after midnight says so @slow', async ({
  app,
  page,
}) => {
  await app.open([{ name: 'Kit' }]);
  await app.enterGrownUpMode();
  await app.openRoutine('Bedtime');
  await page.getByLabel('Start time').fill('02:15');
  await page.getByLabel('Start time').fill('21:15');
  await expect(page.getByLabel('End time')).toHaveValue('23:15');
  await page.getByLabel('End time').fill('00:30');
  await expect(app.text('next day')).toBeVisible();
  await app.tap('Back');
  await expect(app.button(/^Bedtime.*21:15–00:30 next day/)).toBeVisible();
});

test('discarding an unticked week puts every day back, as the question says @slow', async ({ app, page }) => {
  await app.open([{ name: 'Kit' }]);
  await app.enterGrownUpMode();
  await app.openRoutine('After school');
  for (const day of await page.getByRole('checkbox').all()) await day.uncheck();
  await app.tap('Back');
  await expect(app.text('go back to what they were: Mon–Fri, 15:00–18:00')).toBeVisible();
  await app.tap('Discard');
  await app.expectHeading('Routines');
  expect(await app.rows("SELECT weekdays FROM routines WHERE kind = 'afterSchool';")).toEqual([
    { weekdays: 31 },
  ]);
});

test('two deleted tasks both come back from the toast, which leaves the way out clear @slow', async ({
  app,
  page,
}) => {
  await openMorning(app);
  await app.tap(/^Eat breakfast/, 'Delete task');
  await app.keepToast();
  await app.tap(/^Get dressed/, 'Delete task');
  await expect(app.text('1 earlier change can be undone next.')).toBeVisible();
  await app.keepToast();
  await app.tap('Undo');
  await expect.poll(() => storedTitles(app)).toEqual(['Get dressed', 'Put on shoes']);
  await expect(app.text('1 earlier change')).toHaveCount(0);
  await expect(app.button('Undo')).toBeFocused();
  await app.keepToast();
  await app.backToGrownUpHome();
  const gap = async () => {
    const toast = await page.locator('ion-toast .toast-wrapper').boundingBox();
    return (await app.button('Back to child mode').boundingBox()).y - toast.y - toast.height;
  };
  await expect.poll(gap).toBeGreaterThan(0);
  await app.tap('Undo');
  await expect.poll(() => storedTitles(app)).toEqual(['Get dressed', 'Eat breakfast', 'Put on shoes']);
  await expect(app.button('Routines')).toBeFocused();
});

test('steps move with their ids, and a double tap on ✕ removes one @slow', async ({ app }) => {
  const stored = async () =>
    JSON.parse((await app.rows('SELECT steps FROM tasks;'))[0].steps).map(({ id, text }) => [text, id]);
  await openMorning(app, [{ title: 'Dress', steps: ['A', 'B', 'C', 'D'] }]);
  const [, b, c, d] = await stored();
  await app.tap(/^Dress/);
  await app.expectHeading('Edit task');
  await app.button('Remove step 1').dblclick();
  await expect(app.button('Picture and voice for step 1')).toBeFocused();
  await app.page.keyboard.press('Enter');
  await app.button('Move step 1 down').press('Enter');
  await expect(app.button('Move step 2 down')).toBeFocused();
  await app.page.keyboard.press('Enter');
  await expect(app.field('Step 3')).toHaveValue('B');
  await app.tap('Save');
  await expect.poll(stored).toEqual([c, d, b]);
});

test('one day takes two taps, a day without the routine is warned of, and a picture’s choices follow it @slow', async ({
  app,
  page,
}) => {
  await app.open([{ name: 'Kit' }]);
  await app.enterGrownUpMode();
  await app.openRoutine('After school');
  await app.tap('Add task', 'Choose picture', 'Medicine');
  await expect(page.getByRole('switch', { name: 'With a grown-up' })).toBeChecked();
  await app.tap('Choose picture', 'Toothbrush', 'Untick all');
  await expect(app.text('Choose at least one day.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Saturday' }).check();
  await expect(app.text('does not run on Sat, so your child will never get this task')).toBeVisible();
  await app.tap('Save');
  await expect
    .poll(() =>
      app.rows(
        "SELECT title, weekdays, with_grown_up FROM tasks WHERE kind = 'afterSchool' AND position = 4;",
      ),
    )
    .toEqual([{ title: 'Brush your teeth', weekdays: 0b100000, with_grown_up: 0 }]);
});

test('nine seconds of steady typing survive the app closing, and say whose they are @slow', async ({
  app,
  page,
}) => {
  const title = 'Find both red boots';
  await openMorning(app);
  await app.tap('Add task');
  await app.expectHeading('New task');
  await app.field('Title').focus();
  await app.stopClock();
  for (const letter of title) {
    await page.keyboard.type(letter);
    await page.clock.runFor(500);
  }
  // The app is killed with no word of warning: all that counts is what it has stored by now.
  const draft = async () =>
    JSON.stringify(await app.rows("SELECT value FROM settings WHERE name = 'draft';"));
  await expect.poll(draft).toContain(title.slice(0, -2));
  await page.clock.resume();
  await app.launch();
  await app.holdLock();
  await app.answerGate();
  await expect(app.field('Title')).toHaveValue(/^Find both red boo/);
  await expect(app.text('Kit · Morning')).toBeVisible();
});

test('a task is copied as it is on screen, over the sibling’s task of that title alone @slow', async ({
  app,
  page,
}) => {
  const sams = () =>
    app.rows("SELECT title, stars FROM tasks WHERE child_id = 'child-01' ORDER BY position;");
  await app.open([
    { name: 'Kit', tasks: [...THREE_TASKS] },
    { name: 'Sam', tasks: [{ title: 'get dressed' }, { title: 'Medicine' }] },
  ]);
  await app.enterGrownUpMode();
  await app.openRoutine('Morning', 'Kit');
  await app.tap(/^Get dressed/);
  await page.getByRole('radio', { name: '3 stars' }).check();
  await app.tap('Copy to another child', 'Replace Sam’s task');
  await expect(app.text('1 task was replaced.')).toBeVisible();
  await app.keepToast();
  expect(await sams()).toEqual([
    { title: 'Get dressed', stars: 3 },
    { title: 'Medicine', stars: 1 },
  ]);
  await app.tap('Undo');
  await expect.poll(sams).toMatchObject([{ title: 'get dressed', stars: 1 }, { title: 'Medicine' }]);
});

test("a sibling's avatar cannot be chosen @slow", async ({ app, page }) => {
  await app.open([{ name: 'Kit' }, { name: 'Sam' }]);
  await app.enterGrownUpMode();
  await app.tap(/^Sam/);
  await expect(page.getByRole('radio', { name: 'lion' })).toBeDisabled();
  await page.getByRole('radio', { name: 'frog' }).check();
  await app.tap('Save');
  await expect
    .poll(() => app.rows('SELECT avatar FROM children;'))
    .toEqual([{ avatar: 'lion' }, { avatar: 'frog' }]);
});

test('the limits of 20 children, 50 tasks and 10 steps are refused by name @slow', async ({ app }) => {
  const full = { name: 'Kit', tasks: Array(50).fill({ title: 'Hop', steps: Array(10).fill('Up') }) };
  await app.open([full, ...Array(19).fill({ name: 'Sam', tasks: [] })]);
  await app.enterGrownUpMode();
  await app.tap('Add child');
  await expect(app.text('The app holds up to 20 children.')).toBeInViewport();
  await app.openRoutine('Morning', 'Kit');
  await app.tap('Add task');
  await expect(app.text('A routine holds up to 50 tasks.')).toBeInViewport();
  await app.button(/^Hop/).first().tap();
  await app.tap('Add step');
  await expect(app.text('A task holds up to 10 steps.')).toBeInViewport();
});

test('check 5: three runs grow a second plant, and deleting the task takes nothing away', async ({ app }) => {
  await app.play([{ title: 'Socks', stars: 2 }], { runs: 2 });
  await app.tap('Done');
  await expect(app.text('Your garden grew!')).toBeVisible();
  await app.tap('Back home');
  await app.enterGrownUpMode();
  await app.openRoutine('Morning');
  await app.tap(/^Socks/, 'Delete task');
  await app.expectHeading('Morning');
  expect(await storedTitles(app)).toEqual([]);
  await app.launch();
  await app.expectStars('6 stars');
  await app.tap('Garden');
  await app.expectHeading('Kit’s garden: 2 plants');
  await expect(app.button(/daisies|tulips|sunflower/)).toHaveCount(2);
});

test('deleting a child needs DELETE typed, and deleting the last leads to Welcome @slow', async ({ app }) => {
  await app.open([
    { name: 'Kit', runs: 3 },
    { name: 'Sam', runs: 1 },
  ]);
  await app.enterGrownUpMode();
  await app.tap(/^Kit/, 'Delete child', 'Delete child');
  await expect(app.text('Type DELETE to confirm.')).toBeVisible();
  await app.field('Type DELETE').fill(' delete ');
  await app.tap('Delete child');
  await app.expectHeading('Grown-ups');
  await expect(app.button(/^Kit/)).toHaveCount(0);
  expect(await app.rows('SELECT child_id FROM runs;')).toEqual([{ child_id: 'child-01' }]);

  await app.tap(/^Sam/, 'Delete child');
  await app.field('Type DELETE').fill('DELETE');
  await app.tap('Delete child');
  await app.expectHeading('Welcome');
  await app.tap('Set up');
  await app.answerGate();
  await app.expectHeading('New child');
  await app.tap('Back');
  await app.expectHeading('Welcome');
});

test('a double tap on a task’s arrow moves it once @slow', async ({ app, page }) => {
  await openMorning(app);
  await app.stopClock();
  const { x, y } = await app.button('Move Get dressed down').boundingBox();
  await page.touchscreen.tap(x + 10, y + 10);
  await expect(async () => {
    await page.clock.runFor(20);
    await expect(page.locator('app-task-list bdi').first()).toHaveText('Eat breakfast', { timeout: 500 });
  }).toPass({ timeout: 10_000 });
  await page.touchscreen.tap(x + 10, y + 10);
  await page.clock.runFor(1000);
  await app.saved();
  await expect(page.locator('app-task-list bdi').first()).toHaveText('Eat breakfast');
});
