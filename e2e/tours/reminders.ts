import { type App, at, expect } from '../support/app';
import { familyWith, phoneWithReminders } from '../support/reminders';
import type { Look } from '../support/tours';

async function waitForBedtime(app: App, family) {
  await app.open(family, at('18:58'));
  for (const notice of ['app-call-notice', 'app-timer-notice'])
    await expect(app.page.locator(notice)).toBeAttached();
  await app.stopClock();
  await app.page.clock.fastForward('02:00');
  await app.page.clock.resume();
  await expect(app.text("It's time to start.")).toBeVisible();
  // The call is shown for a minute, and a look can take longer.
  await app.page.clock.setFixedTime(await app.page.evaluate(() => Date.now()));
}

export const childTours = {
  async 'the call'(app: App, look: Look) {
    await waitForBedtime(app, [{ name: 'Kit' }]);
    await look('call');
  },

  async 'the call to siblings'(app: App, look: Look) {
    const family = familyWith(
      "UPDATE routines SET start_time = '19:00', end_time = '20:00' WHERE kind = 'afterSchool' AND child_id = 'child-01';",
      { name: 'Kit' },
      { name: 'Alexandria-Josephine', isOlder: true },
      { name: 'Sam' },
    );
    await waitForBedtime(app, family);
    await look('call-picker');
    await app.tap(/^Kit/);
    await expect(app.button('Start')).toBeVisible();
    await look('call-siblings');
  },

  async 'the call in the Older look'(app: App, look: Look) {
    await waitForBedtime(app, [{ name: 'Robin', isOlder: true }]);
    await look('call-older');
  },
};

export const grownUpTours = {
  async reminders(app: App, look: Look) {
    await phoneWithReminders(app.page, 'prompt');
    await app.open();
    await app.enterGrownUpMode();
    await look('reminders-notice');
    await app.openRoutine('Bedtime');
    await app.text(/not rely on it for medicine/).scrollIntoViewIfNeeded();
    await expect(app.button('Allow notifications')).toBeVisible();
    await look('remind-us');
  },

  async 'no reminders on the web'(app: App, look: Look) {
    await app.open([{ name: 'Kit' }]);
    await app.enterGrownUpMode();
    await app.openRoutine('Bedtime');
    await app.tap('More options');
    await app.text(/A web app that is closed cannot remind you/).scrollIntoViewIfNeeded();
    await expect(app.page.getByRole('switch', { name: 'Remind us' })).toHaveCount(0);
    await look('remind-us-web');
  },
};
