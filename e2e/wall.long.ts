import type { CDPSession } from '@playwright/test';
import { median } from 'es-toolkit/math';
import { at, expect, test } from './support/app';
import { chooseFile, pictureFile, webMedia } from './support/media';

const DAYS = 30;
/** By then every screen has been loaded, and memory holds as many days' runs as it ever does. */
const WARM_DAYS = 5;

test.use({ reducedMotion: 'reduce' });

async function measure(session: CDPSession) {
  for (let round = 0; round < 3; round++) await session.send('HeapProfiler.collectGarbage');
  const { jsEventListeners: listeners, nodes } = await session.send('Memory.getDOMCounters');
  const { usedSize } = await session.send('Runtime.getHeapUsage');
  return { listeners, nodes, heapMegabytes: usedSize / 1e6 };
}

test('thirty days on a wall, with a new photo each day, leave listeners, photos and memory flat', async ({
  app,
  page,
  context,
}) => {
  test.setTimeout(300_000);
  await page.addInitScript(() => {
    const { createObjectURL, revokeObjectURL } = URL;
    window.liveUrls = new Set();
    URL.createObjectURL = (blob) => {
      const url = createObjectURL(blob);
      window.liveUrls.add(url);
      return url;
    };
    URL.revokeObjectURL = (url) => (window.liveUrls.delete(url), revokeObjectURL(url));
  });
  await app.open([{ name: 'Kit', tasks: [{ title: 'Socks' }, { title: 'Shoes' }] }]);
  const session = await context.newCDPSession(page);
  const photo = await pictureFile(page, 800, 600);
  const measures = [];
  for (let day = 1; day <= DAYS; day++) {
    // Each run is left unfinished, with its own copy of the task whose photo is then replaced.
    await app.tap('Start', 'Done');
    await app.expectHeading('Shoes');
    await app.tap('Back');
    await app.enterGrownUpMode();
    await app.openRoutine('Morning');
    await app.tap(/^Shoes/);
    await chooseFile(app, 'Choose photo', photo);
    await app.tap('Save');
    await app.expectHeading('Morning');
    await app.backToChildMode();
    await expect(page.locator('ion-app')).toHaveCount(0);
    await app.leaveUntil(new Date(at('07:30').getTime() + day * 24 * 3_600_000));
    await expect(app.button('Start')).toBeVisible();
    await expect(async () => {
      await page.clock.fastForward(1000);
      expect(Object.keys(await webMedia(page))).toHaveLength(1);
    }).toPass({ intervals: [50], timeout: 5000 });
    if (day >= WARM_DAYS) measures.push(await measure(session));
  }
  // A leak adds to every visit. The browser and Playwright also hold on to an old page now and then.
  const dailyGrowth = (what) => median(measures.slice(1).map((each, at) => each[what] - measures[at][what]));
  expect(await page.evaluate(() => window.liveUrls.size)).toBe(1);
  expect(dailyGrowth('listeners')).toBeLessThan(1);
  // Playwright holds on to each file input, which is ten nodes. A page is hundreds.
  expect(dailyGrowth('nodes')).toBeLessThan(12);
  expect(measures.at(-1).heapMegabytes - measures[0].heapMegabytes).toBeLessThan(3);
});
