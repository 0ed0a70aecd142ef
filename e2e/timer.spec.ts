import { familyFile } from '../src/helpers/family/family-file.fixture';
import { type App, at, expect, test } from './support/app';
import { centreOf, fingersOn } from './support/fingers';
import { Phone } from './support/phone';
import { listenForTones } from './support/tones';

const timed = (timerSeconds) => [{ title: 'Brush', timerSeconds, stars: 2 }, { title: 'Shoes' }];
const TIMES_UP = "Time's up — finish when ready";

/** Starts the timer at exactly 07:31:00. From then on the wall clock moves only when the test moves it. */
async function startTimer(app: App) {
  await app.page.clock.setFixedTime(at('07:31'));
  await app.tap('Start timer');
  await expect(app.button('Pause timer')).toBeVisible();
}

test('check 11: a minute in the background for two shows the gentle message, chimes once and costs nothing', async ({
  app,
  page,
}) => {
  const tones = await listenForTones(page);
  await app.play(timed(60), { runs: 1 });
  await startTimer(app);
  await app.leaveUntil(at('07:33'));
  await expect(app.text(TIMES_UP)).toBeVisible();
  await expect.poll(tones).toHaveLength(1);
  await expect(page.locator('.times-up img')).toBeVisible();
  await app.tap('Back', 'Start');
  await expect(app.text(TIMES_UP)).toBeVisible();
  await expect(app.button('Done')).toBeEnabled();
  expect(await tones()).toHaveLength(1);
  await app.tap('Start timer again');
  await expect(app.button('Pause timer')).toBeVisible();
  await app.expectStars('3 stars');
  await app.tap('Done');
  await app.expectStars('5 stars');
});

test('two minutes, killed at 30 s and reopened at 90 s, have 30 s left', async ({ app, page }) => {
  await app.play(timed(120));
  await startTimer(app);
  await page.clock.setFixedTime(at('07:31:30'));
  await expect(page.getByRole('timer')).toHaveText('1:30');
  await page.goto('about:blank');
  await page.clock.setFixedTime(at('07:32:30'));
  await app.launch();
  await app.tap('Start');
  await expect(page.getByRole('timer')).toHaveText('0:30');
});

test('a pause and Calm Corner both stop the timer, and Skip resets it @slow', async ({ app, page }) => {
  await app.play(timed(120));
  await startTimer(app);
  await page.clock.setFixedTime(at('07:31:20'));
  await app.tap('Pause timer');
  await expect(app.button('Resume timer')).toBeVisible();
  await page.clock.setFixedTime(at('07:40'));
  await app.tap('Resume timer');
  await expect(app.button('Pause timer')).toBeVisible();
  await page.clock.setFixedTime(at('07:40:10'));
  await app.tap('Calm Corner');
  await expect
    .poll(() => app.rows('SELECT place FROM runs;'))
    .toEqual([{ place: expect.stringContaining('paused') }]);
  await page.clock.setFixedTime(at('07:50'));
  await app.tap("I'm ready");
  await expect(page.getByRole('timer')).toHaveText('1:30');
  await app.tap('Skip for now', 'Done');
  await expect(app.button('Start timer')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('2:00');
});

test('a clock set back an hour leaves at most the full length, which then runs down @slow', async ({
  app,
  page,
}) => {
  await app.play(timed(120));
  await startTimer(app);
  await page.clock.setFixedTime(at('06:31'));
  await expect
    .poll(() => app.rows('SELECT place FROM runs;'))
    .toEqual([{ place: expect.stringContaining(`${+at('06:33')}`) }]);
  await expect(page.getByRole('timer')).toHaveText('2:00');
  await page.clock.setFixedTime(at('06:33'));
  await expect(app.text(TIMES_UP)).toBeVisible();
});

test('with reduced motion the ring still shrinks', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.play(timed(120));
  await startTimer(app);
  await page.clock.setFixedTime(at('07:31:30'));
  await expect(page.locator('circle.left')).toHaveCSS('stroke-dashoffset', '-0.25px');
  expect(await page.evaluate(() => document.getAnimations().length)).toBe(0);
});

test('a clock set back on a full disk costs one quiet attempt to save @slow', async ({ app, page }) => {
  await app.play(timed(120));
  await startTimer(app);
  await app.setDiskFull(true);
  const failures = [];
  page.on('console', (message) => message.text().includes('saveToStore') && failures.push(message));
  await page.clock.setFixedTime(at('06:31'));
  await expect.poll(() => failures.length).toBe(1);
  await page.clock.runFor(5000);
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(failures).toHaveLength(1);
});

test("a sibling's timer keeps the picker awake, and its end is named there once", async ({ app, page }) => {
  const tones = await listenForTones(page);
  const phone = await Phone.around(
    page,
    familyFile(...['Kit', 'Sam', 'Max'].map((name) => ({ name, tasks: timed(60) }))),
  );
  const ends = () => phone.spoken.filter((words) => words.includes(TIMES_UP));
  await app.open();
  await app.tap('Kit', 'Start', 'Start timer', 'Back');
  await expect(page.getByRole('img', { name: 'Timer running' })).toBeVisible();
  await app.tap(/^Kit’s turn/);
  await app.expectHeading('Whose turn is it?');
  expect(phone.lastCallTo('KeepAwake')).toBe('keepAwake');
  await page.clock.fastForward(60_000);
  await expect(page.locator('app-timer-notice')).toHaveText(`Kit${TIMES_UP}`);
  await expect.poll(ends).toEqual([`Kit. ${TIMES_UP}`]);
  await expect.poll(() => phone.lastCallTo('KeepAwake')).toBe('allowSleep');
  await app.tap('Kit', 'Start');
  await expect.poll(() => phone.spoken.at(-1)).toBe('Brush');
  await expect(app.text(TIMES_UP)).toHaveCount(1);
  expect([ends().length, (await tones()).length]).toEqual([1, 1]);
});

test("the grown-up's question is spoken, keeps the task's picture and shows the timer's end", async ({
  app,
  page,
}) => {
  const tasks = [{ title: 'Brush', picture: 'toothbrush', timerSeconds: 60, withGrownUp: true }] as const;
  const phone = await Phone.around(page, familyFile({ name: 'Kit', tasks: [...tasks] }));
  await app.open();
  await app.tap('Start', 'Start timer', 'Done with a grown-up');
  await expect.poll(() => phone.spoken.at(-1)).toBe('Ask a grown-up.');
  await expect(page.locator('.asked-about img')).toHaveAttribute('src', 'pictures/toothbrush.svg');
  await page.clock.fastForward(60_000);
  await expect(page.locator('app-timer-notice img')).toBeVisible();
  await expect.poll(() => phone.spoken.at(-1)).toBe(TIMES_UP);
  await app.tap('Back');
  await expect.poll(() => phone.spoken.at(-1)).toBe('Brush');
  await expect(app.text(TIMES_UP)).toHaveCount(1);
});

test('an end that came while the app was closed is spoken after its task', async ({ app, page }) => {
  const phone = await Phone.around(page, familyFile({ name: 'Kit', tasks: timed(60) }));
  await app.open();
  await app.tap('Start');
  await startTimer(app);
  await page.goto('about:blank');
  await page.clock.setFixedTime(at('07:35'));
  await app.launch();
  await app.tap('Start');
  await expect.poll(() => phone.spoken.slice(-2)).toEqual(['Brush', TIMES_UP]);
});

test('a finger that is on the timer as it ends leaves the message, and one on Done counts @slow', async ({
  app,
  page,
}) => {
  await app.play(timed(60));
  const fingers = await fingersOn(page);
  const holdUntil = async (name, time) => {
    await app.wake();
    await expect(app.button(name)).toBeEnabled();
    await fingers.land(await centreOf(app.button(name)));
    await page.clock.setFixedTime(at(time));
    await expect(app.text(TIMES_UP)).toBeVisible();
    await fingers.lift();
  };
  await startTimer(app);
  await holdUntil('Pause timer', '07:32');
  await app.tap('Start timer again');
  await expect(app.button('Pause timer')).toBeVisible();
  await holdUntil('Done', '07:33');
  await app.expectStars('2 stars');
});

test('"Try it" chimes for its own timer, once @long', async ({ app, page }) => {
  const tones = await listenForTones(page);
  await app.open([{ name: 'Kit', tasks: timed(60) }]);
  await app.enterGrownUpMode();
  await app.openRoutine('Morning');
  await app.tap('Try it', 'Start timer');
  await expect(app.button('Pause timer')).toBeVisible();
  await page.clock.fastForward(60_000);
  await expect(app.text(TIMES_UP)).toBeVisible();
  await page.clock.runFor(2000);
  expect(await tones()).toHaveLength(1);
});
