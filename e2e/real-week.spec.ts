import { type App, at, expect, test } from './support/app';
import { Phone } from './support/phone';
import { listenForTones } from './support/tones';
import { familyLeavingAt0810 } from './support/week-family';

/** On Mondays only, or yesterday's would leave a mark of its own. */
const MEDICINE = [{ title: 'Medicine', weekdays: 1, withGrownUp: true, stars: 2 }, { title: 'Shoes' }];

async function countTaps(app: App) {
  await app.page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });
  return () => app.page.evaluate(() => window.taps);
}

test("a new parent's editors fold every addition away", async ({ app, page }) => {
  await app.open([{ name: 'Kit' }]);
  await app.enterGrownUpMode();
  await app.openRoutine('Morning');
  await expect(page.getByRole('switch')).toHaveText(['Enabled']);
  await app.tap('Add task');
  await app.expectHeading('New task');
  await expect(page.getByRole('switch').or(page.getByRole('checkbox'))).toHaveCount(0);
});

test("the whole family's holiday takes three taps, and ends by itself @slow", async ({ app, page }) => {
  await app.open([{ name: 'Kit' }, { name: 'Sam' }], at('20:00', '2027-01-15'));
  await app.enterGrownUpMode();
  const taps = await countTaps(app);
  await app.tap('Days off');
  await app.expectHeading('Days off');
  await page.getByLabel('First day').fill('2027-01-15');
  await page.getByLabel('Last day').fill('2027-01-14');
  await expect(app.text('The last day is before the first day.')).toBeVisible();
  await page.getByRole('radio', { name: 'Next week' }).tap();
  await app.tap('Save');
  await app.expectHeading('Grown-ups');
  expect(await taps()).toBe(3);
  // Saturday, since Monday is 0.
  expect(await app.rows('SELECT runs_like FROM days_off;')).toEqual([{ runs_like: 5 }]);

  await app.tap('Back to child mode', 'Sam');
  await app.leaveUntil(at('15:30', '2027-01-22'));
  await app.expectHeading('Bedtime today at 19:00');
  await app.leaveUntil(at('15:30', '2027-01-25'));
  await app.expectHeading('After school');
});

test('a task with a grown-up takes their answer, opens nothing else, and asks before it is done again', async ({
  app,
  page,
}) => {
  const mark = page.getByRole('button', { name: 'Grown-ups' });
  await app.play(MEDICINE);
  await app.tap('Skip for now', 'Back');
  await expect(mark).toHaveAccessibleDescription('A task is waiting for a grown-up');
  await app.tap('Start', 'Done', 'Done with a grown-up');
  await app.answerGate(false);
  await app.tap('Back');
  await app.expectStars('1 star');
  await app.leaveUntil(at('07:42'));
  await app.tap('Done with a grown-up');
  await app.answerGate();
  await app.tap('Back home');
  await app.expectStars('3 stars');
  await expect(mark).toHaveAccessibleDescription('');
  await page.goto(`${app.origin}/#/grown-up`);
  await app.expectHeading('Morning');

  await app.enterGrownUpMode();
  await app.tap(/^Today/, 'Do again: Medicine');
  await expect(app.text('“Medicine” was done at 07:42.')).toBeVisible();
  await app.tap('Cancel');
  await expect(app.button('Cancel')).toBeHidden();
  await expect(app.text('To do again')).toHaveCount(0);
  await app.tap('Do again: Morning', 'Do again');
  await expect(app.text('To do again')).toHaveCount(2);
});

test('the buddy says one soft word five minutes before the end, and then waits at the door', async ({
  app,
  page,
}) => {
  const phone = await Phone.around(
    page,
    familyLeavingAt0810({ name: 'Kit', tasks: [{ title: 'A' }, { title: 'B' }] }),
  );
  const cues = () => phone.spoken.filter((words) => words.includes('nearly time'));
  await app.open([], at('08:04'));
  await app.tap('Start');
  await app.expectHeading('A');
  await expect(page.getByRole('img', { name: '6 minutes left' })).toBeVisible();
  await page.clock.fastForward('01:00');
  await expect.poll(cues).toHaveLength(1);
  await app.tap('Back', 'Start');
  await page.clock.fastForward('10:00');
  await expect(page.getByRole('img', { name: 'Waiting at the door' })).toBeVisible();
  await app.tap('Done', 'Done');
  await expect(app.text('2 stars today')).toBeVisible();
  expect(cues()).toEqual(["It's nearly time."]);
});

test("with two children one tap opens the sibling's task, and an avatar wears their running timer", async ({
  app,
}) => {
  await app.open([
    { name: 'Kit', tasks: [{ title: 'Brush', timerSeconds: 120 }] },
    { name: 'Sam', tasks: [{ title: 'Socks' }] },
  ]);
  await app.tap('Kit', 'Start', 'Start timer', /^Sam/);
  await app.expectHeading('Socks');
  await expect(app.button('Kit: take a turn. Timer running').locator('app-timer-ring')).toBeVisible();
  await app.tap(/^Kit/);
  await app.expectHeading('Brush');
  await expect(app.button('Pause timer')).toBeVisible();
});

test('two children who swap after every task get through the morning in at most 30 taps @long', async ({
  app,
  page,
}) => {
  const tones = await listenForTones(page);
  await app.open([{ name: 'Kit' }, { name: 'Sam' }]);
  const taps = await countTaps(app);
  await app.tap('Kit', 'Start', 'Done', /^Sam/, 'Done', /^Kit/);
  await app.tap('Next', 'Next', 'Done', /^Sam/, 'Next', 'Next', 'Done', /^Kit/);
  await app.tap('Done', 'Start timer', /^Sam/, 'Done');
  await expect(page.getByRole('img', { name: 'Sam’s turn' })).toBeVisible();
  await expect(app.button('Kit: take a turn. Timer running')).toBeVisible();
  await app.tap('Start timer');
  await expect(app.button('Pause timer')).toBeEnabled();
  const before = (await tones()).length;
  await page.clock.fastForward('02:00');
  await expect.poll(async () => (await tones()).length).toBe(before + 1);
  await app.tap('Kit: take a turn. Time’s up', 'Done', /^Sam/, 'Done', /^Kit/, 'Done');
  await app.expectHeading('All done!');
  await app.tap(/^Sam/, 'Done');
  await app.expectHeading('All done!');
  expect(await taps()).toBeLessThanOrEqual(30);
  expect(await app.rows('SELECT stars FROM runs;')).toEqual([{ stars: 6 }, { stars: 6 }]);
});

test("with three children the avatar opens the picker, which shows each one's progress", async ({ app }) => {
  await app.open([{ name: 'Kit' }, { name: 'Sam' }, { name: 'Max' }]);
  await app.tap('Kit', 'Start', 'Done', /^Kit’s turn/);
  await expect(app.button('Kit')).toHaveAccessibleDescription('Task 2 of 5');
  await expect(app.button('Max')).toHaveAccessibleDescription('Task 1 of 5');
});
