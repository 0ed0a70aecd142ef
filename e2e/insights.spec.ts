import { at, expect, test } from './support/app';
import { overflowing } from './support/checks';
import { growingFamily } from './support/growing-family';

const SUGGESTION = 'Ready to do without the steps?';

test('Insights suggests "Knows this" for one task at a time, with Undo and "Not yet" @slow', async ({
  app,
  page,
}) => {
  const card = page.getByRole('region', { name: SUGGESTION });
  await app.open(growingFamily());
  await app.enterGrownUpMode();
  await app.tap('Insights');
  await expect(card).toContainText('Get dressed');
  await app.setDiskFull(true);
  await app.tap('Knows this');
  await expect(app.text(/^This could not be saved/)).toBeVisible();
  await app.setDiskFull(false);
  await app.wake();
  await app.button('Knows this').dblclick();
  await app.keepToast();
  await expect(card).toContainText('Put on shoes');
  await expect(app.text('Kit knows 1 task by heart.')).toBeVisible();
  await app.tap('Undo');
  await expect(card).toContainText('Get dressed');
  await app.tap('Not yet');
  await expect(card).toContainText('Put on shoes');
  await app.tap('Knows this');
  await expect(card).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Over the weeks' })).toBeFocused();

  await app.backToGrownUpHome();
  await app.openRoutine('Morning', 'Kit');
  await app.tap(/^Put on shoes.*2 steps · Knows this/);
  await page.getByRole('switch', { name: 'Knows this' }).tap();
  await app.tap('Save');
  await expect(app.button(/^Put on shoes.*2 steps$/)).toBeVisible();
  await app.backToGrownUpHome();
  await app.tap('Insights');
  await expect(page.getByRole('region', { name: 'Tasks finished by week' })).toBeVisible();
  await expect(card).toBeHidden();
});

test('Insights keeps its child and week through the gate, but not once it has been left', async ({
  app,
  page,
}) => {
  const expectShown = async (name, week) => {
    await expect(page.getByRole('radio', { name })).toBeChecked();
    await expect(page.getByRole('heading', { name: week })).toBeVisible();
  };
  await app.open([
    { name: 'Kit', days: 8 },
    { name: 'Sam', days: 21 },
  ]);
  await app.enterGrownUpMode();
  await app.tap('Insights');
  await page.getByRole('radio', { name: 'Sam' }).check();
  await expect(
    page.getByRole('region', { name: 'Tasks finished by week' }).getByRole('listitem'),
  ).toHaveCount(3);
  await app.tap('Earlier week');
  await expectShown('Sam', '2 weeks ago');
  await app.leaveUntil(at('07:32'));
  await app.answerGate();
  await expectShown('Sam', '2 weeks ago');
  await app.backToGrownUpHome();
  await app.tap('Insights');
  await expectShown('Kit', 'Last week');
});

test('the eight weeks share a row at 320 px, and take two with enlarged text @slow', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open(growingFamily());
  await app.enterGrownUpMode();
  await app.tap('Insights');
  const weeks = page.locator('app-weeks-chart .week');
  const rows = () => weeks.evaluateAll((all) => new Set(all.map(({ offsetTop }) => offsetTop)).size);
  await expect(weeks).toHaveCount(8);
  expect(await rows()).toBe(1);
  // Android enlarges the words and leaves every length as it is.
  await page.locator('app-weeks-chart .chart').evaluate((chart) => (chart.style.fontSize = '24px'));
  expect(await rows()).toBe(2);
  expect(
    await weeks.evaluateAll(
      (all) =>
        all.filter(
          (week) => week.scrollWidth > week.clientWidth + 1 || week.getBoundingClientRect().right > 304,
        ).length,
    ),
  ).toBe(0);
  expect(await page.evaluate(overflowing)).toEqual([]);
});
