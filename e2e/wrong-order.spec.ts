import { type App, at, expect, test, THREE_TASKS } from './support/app';

const PILL = { title: 'Pill', withGrownUp: true };

async function openToday(app: App, plan = {}) {
  await app.open([{ name: 'Kit', ...plan }]);
  await app.enterGrownUpMode();
  await app.tap(/^Today/);
  await app.expectHeading('Today');
}

const circle = ({ page }: App, title: string) =>
  page.getByRole('checkbox', { name: `We did this: ${title}` });

test('a task with a grown-up is named in its check, and unticked only after a question @slow', async ({
  app,
  page,
}) => {
  await openToday(app, { tasks: [THREE_TASKS[0], PILL] });
  await app.tap('We did this: Morning');
  await expect(page.getByRole('heading', { name: 'We did this: Pill' })).toBeVisible();
  await app.passCheck();
  await app.dismissToast();
  await app.wake();
  await circle(app, 'Pill').tap();
  await expect(app.text(/“Pill” was done away from the app, and marked at 0?7:3\d/)).toBeVisible();
  await app.tap('Keep it');
  await expect(circle(app, 'Pill')).toBeChecked();
});

test('a tick on tonight’s task asks first, and the question goes with its page @slow', async ({
  app,
  page,
}) => {
  await openToday(app);
  await app.tap('Tasks: Bedtime');
  await circle(app, 'Story time').tap();
  await expect(app.text('Mark today’s Bedtime?')).toBeVisible();
  await page.goBack();
  await expect(page.locator('ion-alert')).toHaveCount(0);
  await app.expectHeading('Grown-ups');
  expect(await app.rows('SELECT * FROM closed_tasks;')).toEqual([]);
});

test('a task saved into a routine that has begun brings its notice into view, and at night nothing is offered @slow', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open([{ name: 'Kit' }]);
  await app.tap('Start', 'Done', 'Back');
  await app.enterGrownUpMode();
  await app.openRoutine('Morning');
  await app.tap('Add task');
  await app.field('Title').fill('Swim bag');
  await app.tap('Save');
  await expect(app.button('Use changes today')).toBeInViewport();

  await page.clock.setSystemTime(at('20:00'));
  await app.launch();
  await app.enterGrownUpMode();
  await app.openRoutine('Morning');
  await expect(app.text(/^\s*Its time has passed today/)).toBeVisible();
  await expect(app.button('Use changes today')).toHaveCount(0);
});

test('a time typed with a leading zero is saved @slow', async ({ app, page }) => {
  await app.open([{ name: 'Kit' }]);
  await app.enterGrownUpMode();
  await app.openRoutine('Morning');
  await page.getByLabel('Start time').pressSequentially('0730', { delay: 50 });
  await expect
    .poll(() => app.rows("SELECT start_time, end_time FROM routines WHERE kind = 'morning';"))
    .toEqual([{ start_time: '07:30', end_time: '09:00' }]);
});

test('saving days off says so, and can be undone @slow', async ({ app, page }) => {
  await app.open([{ name: 'Kit' }]);
  await app.enterGrownUpMode();
  await app.tap('Days off');
  await page.getByLabel('First day').fill('2027-02-15');
  await app.tap('Save');
  await app.keepToast();
  await expect(app.text(/^Days off added: .*15 Feb/)).toBeVisible();
  await app.tap('Undo');
  await expect.poll(() => app.rows('SELECT * FROM days_off;')).toEqual([]);
});

test('a Start that cannot be saved says so on the task, and the next Done stores the run', async ({
  app,
}) => {
  await app.open([{ name: 'Kit', tasks: [...THREE_TASKS] }]);
  await app.setDiskFull(true);
  await app.tap('Start');
  await app.expectHeading('Get dressed');
  await expect(app.text(/That didn't save/)).toBeVisible();
  await app.setDiskFull(false);
  await app.tap('Done');
  await app.expectHeading('Eat breakfast');
  await app.launch();
  await app.expectStars('2 stars');
});
