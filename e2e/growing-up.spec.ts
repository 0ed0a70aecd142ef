import { familyFile } from '../src/helpers/family/family-file.fixture';
import { type App, expect, test } from './support/app';
import { Phone } from './support/phone';
import { voice } from './support/plugins/text-to-speech';

const KNOWN = { title: 'Get dressed', steps: ['Socks', 'Top'], timerSeconds: 60, known: true };

async function listenOnPhone(app: App, plan): Promise<string[]> {
  const phone = await Phone.around(app.page, familyFile({ name: 'Kit', ...plan }), 'android');
  const { heard } = Object.assign(phone.plugins.TextToSpeech, { voices: [voice('english', 'en-US')] });
  await app.open();
  return heard;
}

test('a known task is one silent Done, until a tap on its picture brings the steps back for that run @slow', async ({
  app,
  page,
}) => {
  const heard = await listenOnPhone(app, { tasks: [KNOWN] });
  await app.tap('Start', 'Start timer');
  // The ring works the timer as it does on any task.
  const ring = page.locator('app-task-timer .ring');
  for (const next of ['Resume timer', 'Pause timer']) {
    await app.wake();
    await ring.tap({ position: { x: 8, y: (await ring.boundingBox()).height / 2 } });
    await expect(app.button(new RegExp(`^${next}`))).toBeVisible();
  }
  await expect(app.button('Done')).toBeVisible();
  await expect(app.text('Socks')).toHaveCount(0);
  await app.tap('Read aloud');
  await expect.poll(() => heard).toEqual(['english: Get dressed']);

  // The second tap lands where the timer's button now is.
  await app.stopClock();
  const { x, y, width, height } = await page.locator('app-cue .plate').boundingBox();
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await expect(async () => {
    await page.clock.runFor(20);
    await expect(app.text('Socks')).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [10] });
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.resume();
  await expect.poll(() => heard).toEqual(['english: Get dressed', 'english: Get dressed. Socks']);
  await app.tap('Next');
  await expect(app.text('Top')).toBeVisible();
  await expect(app.button('Pause timer')).toBeVisible();

  await app.launch();
  await app.tap('Start');
  await expect(app.text('Top')).toBeVisible();
  await expect(app.button('Show the steps')).toHaveCount(0);
});

test('a known task with a grown-up still needs their answer, and only the next task is spoken @long', async ({
  app,
}) => {
  const heard = await listenOnPhone(app, { tasks: [{ ...KNOWN, withGrownUp: true }, { title: 'Eat' }] });
  await app.tap('Start', 'Done with a grown-up', 'Back', 'Done with a grown-up');
  await app.answerGate();
  await app.expectHeading('Eat');
  await expect.poll(() => heard).toEqual(['english: Eat']);
});

test('a new older child gets their own starters, one "Next:" line and no buddy', async ({ app, page }) => {
  await app.open();
  await app.tap('Set up');
  await app.answerGate();
  await app.field('Name').fill('Ari');
  await expect(page.getByRole('radiogroup', { name: 'Buddy' })).toBeVisible();
  await app.tap('More options');
  await page.getByRole('radio', { name: 'Older' }).check();
  await app.tap('Save', /^Add starter routines/, 'Back to child mode', 'Start');
  await app.expectHeading('Make your bed');
  await expect(app.text(/^Next:/)).toHaveText('Next: Get dressed');
  await expect(page.locator('app-buddy')).toHaveCount(0);
  await app.tap('Skip for now');
  await expect(app.text(/^Next:/)).toHaveText('Next: Eat breakfast');
});

test('a change to Older keeps the routines, unless a grown-up asks for the older starters @long', async ({
  app,
  page,
}) => {
  const edit = async (change: () => Promise<void>) => {
    await app.enterGrownUpMode();
    await app.tap(/^Kit/);
    await app.expectHeading('Edit child');
    await change();
    await app.tap('Save', 'Back to child mode');
  };
  await app.open([{ name: 'Kit' }]);
  await edit(() => app.tap('More options').then(() => page.getByRole('radio', { name: 'Older' }).check()));
  await expect(app.text('Go to the toilet')).toBeVisible();
  await expect(page.locator('app-buddy')).toHaveCount(0);
  await edit(async () => {
    await expect(app.text('the 3 starter routines')).toBeVisible();
    await page.getByRole('switch', { name: 'Use older starter routines' }).click();
  });
  await expect(app.text('Make your bed')).toBeVisible();
  await edit(() => page.getByRole('radio', { name: 'Younger' }).check());
  await expect(page.locator('app-buddy')).toHaveAttribute('data-buddy', 'bunny');
});

test('with reduced motion, nothing on an older child’s screens is animated @long', async ({ app, page }) => {
  const moving = () =>
    page
      .locator('main, main *')
      .evaluateAll(
        (parts) =>
          parts
            .map((part) => getComputedStyle(part))
            .filter((style) => style.animationName !== 'none' || style.transitionDuration !== '0s').length,
      );
  const rewards = [{ title: 'Pizza', picture: 'pizza', cost: 1 }];
  await app.open([{ name: 'Ari', isOlder: true, tasks: [KNOWN], rewards, runs: 1 }]);
  for (const taps of [[], ['Start', 'Start timer'], ['Calm Corner'], ["I'm ready", 'Done'], ['Back home']]) {
    await app.tap(...taps);
    await page.emulateMedia({ reducedMotion: 'no-preference' });
    await expect.poll(moving).toBeGreaterThan(0);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    expect(await moving()).toBe(0);
  }
});
