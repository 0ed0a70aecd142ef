import { expect, test } from './support/app';
import { checkChildTour, checkGrownUpTour } from './support/checks';
import { CHILD_TOURS, GROWN_UP_TOURS } from './support/tours';

test.describe('@long', () => {
  for (const [name, tour] of Object.entries(CHILD_TOURS)) checkChildTour(name, tour);
  for (const [name, tour] of Object.entries(GROWN_UP_TOURS)) checkGrownUpTour(name, tour);
});

test('a control shows a press as soon as a finger lands on it, in both modes @slow', async ({
  app,
  page,
  context,
}) => {
  const input = await context.newCDPSession(page);
  const expectPress = async (name, control, property) => {
    const look = () => control.evaluate((element, property) => getComputedStyle(element)[property], property);
    const [before, { x, y }] = [await look(), await app.button(name).boundingBox()];
    await input.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{ x: x + 30, y: y + 30 }],
    });
    await expect.poll(look).not.toBe(before);
    await input.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
    await expect.poll(look).toBe(before);
  };
  await app.open([{ name: 'Kit' }]);
  await expectPress('Start', app.button('Start'), 'translate');
  await app.enterGrownUpMode();
  await expectPress(/^Kit/, app.button(/^Kit/), 'opacity');
});

test('one switch gets through a routine, with the focus always on the next useful control @slow', async ({
  app,
  page,
}) => {
  await app.open([{ name: 'Kit', tasks: [{ title: 'A', steps: ['One', 'Two'] }] }, { name: 'Sam' }]);
  // It comes with the rest of what follows the first frame.
  await expect(page.locator('app-timer-notice')).toBeAttached();
  await app.button('Kit').focus();
  for (const name of ['Kit', 'Start', 'Next', 'Done', 'Back home', 'Garden', 'Back']) {
    await expect(app.button(name)).toBeFocused();
    await app.wake();
    await expect(app.button(name)).toBeEnabled();
    await page.keyboard.press('Enter');
  }
  await expect(app.button('Garden')).toBeFocused();
});
