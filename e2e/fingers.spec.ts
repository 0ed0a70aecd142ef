import { familyFile } from '../src/helpers/family/family-file.fixture';
import { type App, expect, test, THREE_TASKS } from './support/app';
import { centreOf, fingersOn } from './support/fingers';
import { gateAnswer } from './support/gate';
import { Phone } from './support/phone';
import { listenForTones } from './support/tones';

test.use({ viewport: { width: 375, height: 667 } });

/** Taps blindly where a button is now. The saves are real, so each tap waits for its own. */
async function drumOn(app: App, name, times, msApart) {
  await app.settle();
  const point = await centreOf(app.button(name));
  await app.stopClock();
  const fingers = await fingersOn(app.page);
  for (let tap = 0; tap < times; tap++) {
    await fingers.drum(point, 1, msApart);
    await app.saved();
  }
  await app.page.clock.resume();
}

test('five taps a second for 15 s on a 2-star task pay 2, and the next task waits', async ({ app }) => {
  await app.play(THREE_TASKS, { starters: true });
  await drumOn(app, 'Done', 75, 200);
  await expect(app.button('Done')).toBeEnabled();
  await app.expectHeading('Eat breakfast');
  await app.expectStars('2 stars');
});

test('presses of 300 ms once a second each count', async ({ app, page }) => {
  await app.play(['A', 'B', 'C', 'D'].map((title) => ({ title })));
  const [fingers, done] = [await fingersOn(page), await centreOf(app.button('Done'))];
  await app.stopClock();
  for (const stars of [1, 2, 3]) {
    await fingers.land(done);
    await page.clock.runFor(300);
    await fingers.lift();
    await page.clock.runFor(100);
    await expect.poll(() => app.rows('SELECT stars FROM runs;')).toEqual([{ stars }]);
    await page.clock.runFor(600);
  }
});

for (const msApart of [200, 1000]) {
  test(`taps ${msApart} ms apart where Skip is never pay @slow`, async ({ app }) => {
    await app.play(THREE_TASKS);
    const done = await app.button('Done').boundingBox();
    await drumOn(app, 'Skip for now', 9000 / msApart, msApart);
    await expect(app.button('Skip for now')).toHaveCount(msApart < 500 ? 1 : 0);
    expect(await app.button('Done').boundingBox()).toEqual(done);
    await app.expectStars('0 stars');
  });
}

test('a double tap has the effect of one, on every screen @slow', async ({ app, page }) => {
  await app.open([{ name: 'Kit', tasks: [{ title: 'Brush', timerSeconds: 120 }] }, { name: 'Sam' }]);
  for (const [name, heading] of [
    ['Kit', 'Morning'],
    ['Calm Corner', 'Calm Corner'],
    ["I'm ready", 'Morning'],
    ['Start', 'Brush'],
    ['Start timer', 'Brush'],
  ]) {
    await drumOn(app, name, 2, 180);
    await app.expectHeading(heading);
  }
  await expect(app.button('Pause timer')).toBeEnabled();
  await drumOn(app, 'Calm Corner', 2, 180);
  await expect(page.getByRole('button', { name: 'Soft sound', pressed: false })).toBeEnabled();
});

test('plants and the breath count take every tap, even while other controls sleep @slow', async ({
  app,
  page,
}) => {
  const tones = await listenForTones(page);
  const fingers = await fingersOn(page);
  const openAndDrum = async (screen, name) => {
    await app.stopClock();
    await app.tap(screen);
    await expect(async () => {
      await page.clock.runFor(16);
      await expect(app.button(name)).toBeVisible({ timeout: 50 });
    }).toPass({ intervals: [10] });
    await fingers.drum(await centreOf(app.button(name)), 3, 100);
    await expect(app.button('Back')).toBeDisabled();
    await page.clock.resume();
  };
  await app.open([{ name: 'Kit' }]);
  await openAndDrum('Garden', 'daisies');
  await expect.poll(tones).toHaveLength(3);
  await app.tap('Back');
  await app.expectHeading('Morning');
  await openAndDrum('Calm Corner', 'More breaths');
  await expect(page.getByRole('img', { name: 'Breath 1 of 8' })).toBeVisible();
});

test('a double tap on "Add starter routines" opens nothing @slow', async ({ app }) => {
  await app.open([{ name: 'Kit', tasks: [] }]);
  await app.enterGrownUpMode();
  await drumOn(app, 'Add starter routines', 2, 180);
  await expect(app.button(/^Today/)).toBeVisible();
  await expect(app.page).toHaveURL(/#\/grown-up$/);
});

test('a new task has 700 ms with its controls asleep and nothing over its picture or words', async ({
  app,
  page,
}) => {
  await app.play(THREE_TASKS);
  await app.stopClock();
  await app.tap('Done');
  await expect(async () => {
    await page.clock.runFor(16);
    await expect(app.text('Eat breakfast')).toBeVisible({ timeout: 50 });
  }).toPass({ intervals: [10] });
  await page.clock.runFor(600);
  await expect(page.locator('main button:not([aria-disabled=true])')).toHaveCount(0);
  const [burst, words] = [
    await page.locator('app-star-burst').boundingBox(),
    await page.locator('app-task-words').boundingBox(),
  ];
  await expect(page.locator('app-star-burst img')).toHaveAttribute('src', /shirt/);
  expect(burst.y).toBeGreaterThanOrEqual(words.y + words.height);
  await page.clock.runFor(200);
  await expect(page.locator('main button[aria-disabled]')).toHaveCount(0);
});

const CLUMSY = {
  async 'with a thumb resting on the edge'(fingers, point) {
    await fingers.land({ x: 3, y: 300 }, 1);
    await fingers.slide({ x: 5, y: 340 }, 1);
    await fingers.tap(point);
    await fingers.lift(1);
  },
  async 'that slides 20 px'(fingers, { x, y }) {
    await fingers.land({ x, y: y - 10 });
    for (const down of [0, 5, 10]) await fingers.slide({ x: x + down, y: y + down });
    await fingers.lift();
  },
  async 'with two fingers'(fingers, { x, y }) {
    await fingers.land({ x: x - 12, y });
    await fingers.land({ x: x + 12, y }, 1);
    await fingers.lift();
    await fingers.lift(1);
  },
};

for (const [manner, press] of Object.entries(CLUMSY)) {
  test(`a press ${manner} counts once on every child control @slow`, async ({ app, page }) => {
    await app.open([
      { name: 'Kit', tasks: [{ title: 'A', stars: 2, timerSeconds: 60 }, { title: 'B' }, { title: 'C' }] },
      { name: 'Sam' },
    ]);
    const fingers = await fingersOn(page);
    for (const [name, then] of [
      ['Kit', 'Start'],
      ['Garden', 'Back'],
      ['Back', 'Start'],
      ['Start', 'Start timer'],
      ['Start timer', 'Pause timer'],
      ['Calm Corner', "I'm ready"],
      ["I'm ready", 'Resume timer'],
      ['Done', 'Skip for now'],
    ]) {
      await app.wake();
      await expect(app.button(name)).toBeEnabled();
      await press(fingers, await centreOf(app.button(name)));
      await expect(app.button(then)).toBeVisible();
    }
    await app.expectHeading('B');
    await app.expectStars('2 stars');
  });
}

test('a finger that lifts far away, or was down before the task changed, presses nothing @slow', async ({
  app,
  page,
}) => {
  await app.play(THREE_TASKS);
  await expect(app.button('Done')).toBeEnabled();
  const [fingers, done] = [await fingersOn(page), await centreOf(app.button('Done'))];
  await fingers.land(done);
  await fingers.slide({ ...done, y: 200 });
  await fingers.lift();
  await fingers.land({ ...done, x: done.x + 30 }, 1);
  await fingers.tap(done);
  await app.expectHeading('Eat breakfast');
  await expect(app.button('Done')).toBeEnabled();
  await fingers.lift(1);
  await app.tap('Back');
  await app.expectStars('2 stars');
});

test('blind taps on one gate button make one guess @slow', async ({ app }) => {
  await app.open([{ name: 'Kit' }]);
  await app.holdLock();
  await app.wake();
  await drumOn(app, await (await gateAnswer(app.page, false)).textContent(), 12, 300);
  await expect(app.field('Answer')).toBeVisible();
  expect(await app.rows('SELECT value FROM settings;')).toEqual([
    { value: expect.stringContaining('"misses":1') },
  ]);
});

test('leaving during the last star burst still brings Routine Complete, once', async ({ app, page }) => {
  const phone = await Phone.around(page, familyFile({ name: 'Kit', tasks: [{ title: 'A' }] }));
  await app.open();
  await app.tap('Start', 'Done');
  await expect(page.locator('app-star-burst')).toBeVisible();
  await phone.emit('backButton');
  await app.expectHeading('All done!');
  await app.tap('Back home');
  await app.launch();
  await app.expectHeading('Morning');
});

test('a slow save shows no stars, and its failure reaches the child on the next screen', async ({
  app,
  page,
}) => {
  const phone = await Phone.around(page, familyFile({ name: 'Kit', tasks: THREE_TASKS }));
  await app.open();
  await app.tap('Start');
  await app.expectHeading('Get dressed');
  let fail;
  phone.beforeSql = new Promise((resolve) => (fail = resolve));
  phone.sqlite.diskFull = true;
  await app.tap('Done');
  await expect(app.button('Done')).toBeDisabled();
  await expect(page.locator('app-star-burst')).toHaveCount(0);
  await app.tap('Back');
  await app.expectHeading('Morning');
  fail();
  await expect(page.getByRole('alert')).toContainText("That didn't save");
  await app.expectStars('0 stars');
});
