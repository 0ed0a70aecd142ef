import { at, expect, test } from './support/app';
import { listenForTones } from './support/tones';

test('Calm Corner breathes 4-2-6 in a way that reduced motion can follow', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open([{ name: 'Kit' }]);
  await page.clock.pauseAt(at('07:35'));
  await app.tap('Calm Corner');
  // The screen's code arrives in real time, and is drawn by the paused clock.
  await expect(async () => {
    await page.clock.runFor(16);
    await expect(app.text('Breathe in')).toBeVisible({ timeout: 50 });
  }).toPass({ intervals: [10] });
  await page.clock.runFor(500);
  const seconds = [];
  for (let second = 0; second < 12; second++) {
    seconds.push({
      words: await page.getByRole('status').textContent(),
      ...(await page.locator('.breath').boundingBox()),
    });
    await page.clock.runFor(1000);
  }
  expect(seconds.map(({ words }) => words)).toEqual([
    ...Array(4).fill('Breathe in'),
    'Hold',
    'Hold',
    ...Array(6).fill('Breathe out'),
  ]);
  const growth = seconds.slice(1).map(({ width }, index) => Math.sign(width - seconds[index].width));
  expect(growth).toEqual([1, 1, 1, 0, 0, -1, -1, -1, -1, -1, -1]);
  await expect(page.getByRole('img', { name: 'Breath 2 of 5' })).toBeVisible();
  await page.clock.runFor(48_000);
  await expect(page.getByRole('status')).toHaveText('Well done');
});

test('Calm Corner takes 3 to 10 breaths, records each use and returns to the same place', async ({
  app,
  page,
}) => {
  const tones = await listenForTones(page);
  await app.open([{ name: 'Kit', tasks: [{ title: 'Dress', steps: ['Socks', 'Top'] }] }], at('08:30'));
  await app.tap('Calm Corner', 'Fewer breaths', 'Fewer breaths');
  await expect(app.button('Fewer breaths')).toBeDisabled();
  await app.tap("I'm ready", 'Start', 'Next');
  await expect(app.text('Top')).toBeVisible();
  await app.tap('Calm Corner', ...Array(5).fill('More breaths'));
  await expect(app.button('More breaths')).toBeDisabled();
  expect(await tones()).toEqual([]);
  await app.tap('Soft sound');
  await expect.poll(tones).not.toEqual([]);
  await app.tap("I'm ready");
  await expect(app.text('Top')).toBeVisible();
  expect(await app.rows('SELECT day, cycles FROM calm_sessions ORDER BY started_at;')).toEqual([
    { day: '2027-01-11', cycles: 3 },
    { day: '2027-01-11', cycles: 10 },
  ]);
});

for (const [runs, words, picture] of [
  [0, 'You watered your garden!', 'sprout-1'],
  [1, 'You watered your garden!', 'sprout-2'],
  [2, 'Your garden grew!', 'tulips'],
  [29, 'Your garden grew!', 'blossom-tree'],
]) {
  test(`run ${runs + 1} shows its change: ${picture}`, async ({ app, page }) => {
    await app.play([{ title: 'Socks' }], { runs });
    await app.tap('Done');
    await expect(app.text(words)).toBeVisible();
    await expect(page.locator('img.new')).toHaveAttribute('src', `garden/${picture}.svg`);
    await expect(page.locator('img.new')).toBeInViewport();
  });
}

test('each of the eleven plants sways when tapped', async ({ app, page }) => {
  await app.open([{ name: 'Kit', runs: 60 }]);
  await app.tap('Garden', 'Album', 'First garden');
  await expect(page.locator('.visitor')).toHaveCount(5);
  const plants = page.locator('app-garden-scene').getByRole('button');
  await expect(plants).toHaveCount(11);
  await (await page.context().newCDPSession(page)).send('Animation.setPlaybackRate', { playbackRate: 0.01 });
  for (const plant of await plants.all()) {
    await plant.tap();
    await expect(plant.locator('img')).toHaveClass('swaying');
  }
});

test('Done brings a cheer, a burst and a soft sound, which is quieter at bedtime @slow', async ({
  app,
  page,
}) => {
  const tones = await listenForTones(page);
  await app.open([{ name: 'Kit' }]);
  await app.tap('Start');
  await expect(app.button('Done')).toBeEnabled();
  await app.stopClock();
  await app.tap('Done');
  await page.clock.runFor(100);
  await expect.poll(() => app.rows('SELECT stars FROM runs;')).toEqual([{ stars: 1 }]);
  await page.clock.runFor(100);
  await expect(page.locator('app-star-burst')).toHaveText('+1');
  await expect(page.locator('app-buddy')).toHaveAttribute('data-pose', 'cheer');
  await page.clock.resume();
  await expect(page.locator('app-buddy')).toHaveAttribute('data-pose', 'wait');
  await expect.poll(tones).toHaveLength(3);
  await app.leaveUntil(at('19:30'));
  await app.tap('Start', 'Done');
  await expect.poll(tones).toHaveLength(6);
  const volumes = await tones();
  expect(volumes[5]).toBeLessThan(volumes[0] / 2);
});
