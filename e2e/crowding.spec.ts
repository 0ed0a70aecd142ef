import { type App, at, expect, test } from './support/app';
import { chooseFile, pictureFile } from './support/media';

test.use({ viewport: { width: 320, height: 568 } });

const tasks = [{ title: 'Brush', timerSeconds: 60 }];
const rewards = ['Ice cream', 'Film night', 'Trip to the zoo'].map(
  (title) => ({ title, picture: 'star', cost: 5 }) as const,
);

const boxOf = (app: App, selector: string) => app.page.locator(selector).boundingBox();

/** The words that do not fit their boxes. */
const cutShort = (app: App, selector: string) =>
  app.page
    .locator(selector)
    .evaluateAll((all) =>
      all
        .filter((each) => each.scrollWidth > each.clientWidth || each.scrollHeight > each.clientHeight + 4)
        .map((each) => each.textContent),
    );

test('three timers that end together show all three names @long', async ({ app, page }) => {
  const names = ['Alexandra', 'Bo', 'Charlie'];
  await app.open(names.map((name) => ({ name, tasks })));
  await page.clock.setFixedTime(at('07:31'));
  for (const name of names) await app.tap(name, 'Start', 'Start timer', /turn\. Change child/);
  await page.clock.setFixedTime(at('07:32'));
  await expect(page.locator('app-timer-notice bdi')).toHaveText(names);
  expect(await cutShort(app, 'app-timer-notice bdi')).toEqual([]);
});

test("the timer's ring is clear of a whole picture and the jar, and look-alike rewards can be read @long", async ({
  app,
  page,
}) => {
  const expectPictureInside = async (ring: string) => {
    const { width } = await boxOf(app, ring);
    await expect(page.locator('app-cue .photo img')).toBeVisible();
    const picture = await page.locator('app-cue .photo').evaluate((photo) => photo.clientWidth);
    // The picture's diagonal, against the ring's hole.
    expect(picture * 0.97).toBeLessThanOrEqual(width * 0.84);
  };
  await app.open([{ name: 'Kit', tasks, rewards }]);
  await app.enterGrownUpMode();
  await app.openRoutine('Morning');
  await app.tap(/^Brush/);
  await chooseFile(app, 'Choose photo', await pictureFile(page, 300, 400));
  await page.getByText('Show the whole picture').tap();
  await app.tap('Save');
  await app.expectHeading('Morning');
  await app.backToChildMode();
  await app.tap('Start', 'Start timer');
  await expectPictureInside('app-task-timer > svg');
  await app.tap('Back');
  await expectPictureInside('app-timer-ring');
  const [ring, jar] = [await boxOf(app, 'app-timer-ring'), await boxOf(app, 'app-jar')];
  expect(ring.x + ring.width).toBeLessThanOrEqual(jar.x + 4);
  await app.wake();
  await page.locator('app-jar-button button').tap();
  await expect(page.locator('.goals bdi')).toHaveCount(3);
  expect(await cutShort(app, '.goals bdi')).toEqual([]);
});
