import { type App, at, expect } from '../support/app';
import type { Look } from '../support/tours';
import { familyLeavingAt0810 } from '../support/week-family';

const TASKS = [
  {
    title: 'Brush your teeth',
    picture: 'toothbrush',
    steps: ['Top teeth', 'Bottom teeth'],
    timerSeconds: 120,
  },
  { title: 'Take your medicine', picture: 'medicine', withGrownUp: true },
  { title: 'Put on shoes', picture: 'shoes' },
] as const;

export const childTours = {
  async 'a school run'(app: App, look: Look) {
    await app.open(
      familyLeavingAt0810({ name: 'Kit', tasks: TASKS, runs: 8 }, { name: 'Sam', tasks: TASKS }),
    );
    await app.tap('Kit');
    await app.expectHeading('Morning');
    await look('week-home');
    await app.tap('Start', 'Start timer', /^Sam/, 'Start timer');
    await expect(app.button('Pause timer')).toBeVisible();
    await app.page.clock.fastForward(45_000);
    await look('week-player');
    await app.page.clock.fastForward(90_000);
    await expect(app.text("Time's up").last()).toBeVisible();
    await look('week-times-up');
    await app.tap('Next', 'Done');
    await app.expectHeading('Take your medicine');
    await look('week-with-grown-up');
    await app.tap('Skip for now', 'Back', /^Sam’s turn/);
    await app.expectHeading('Whose turn is it?');
    await look('week-picker');
    await app.tap('Sam', 'Start', 'Done', 'Done with a grown-up');
    await expect(app.field('Answer')).toBeVisible();
    await look('week-asking');
    await app.answerGate();
    await app.expectHeading('All done!');
    await look('week-complete');
    await app.tap('Back home');
    await app.expectHeading('Morning');
    await look('week-play-time');
    await app.leaveUntil(at('23:00'));
    await look('week-later-night');
  },
};

export const grownUpTours = {
  async 'a real week'(app: App, look: Look) {
    await app.open(familyLeavingAt0810({ name: 'Kit', tasks: TASKS }, { name: 'Sam' }));
    await app.enterGrownUpMode();
    await app.tap(/^Today Morning 0 of 5/, 'Yesterday');
    await expect(app.text('Not done').first()).toBeVisible();
    await app.expectHeading('Yesterday');
    await look('yesterday');
    await app.backToGrownUpHome();
    await app.tap('Days off');
    await app.expectHeading('Days off');
    await app.page.getByRole('radio', { name: 'Next week' }).check();
    await app.tap('Save');
    await app.keepToast();
    await app.dismissToast();
    await app.tap('Days off');
    await app.expectHeading('Days off');
    await app.page.getByLabel('First day').fill('2027-01-10');
    await app.page.getByLabel('Last day').fill('2027-01-12');
    await app.tap('Save', 'Excuse');
    await app.keepToast();
    await app.dismissToast();
    await app.tap('Days off');
    await app.expectHeading('Days off');
    await look('days-off');
    await app.page.getByLabel('First day').fill('2027-01-11');
    await app.page.getByLabel('Last day').fill('2027-01-10');
    await app.text('After the last day').scrollIntoViewIfNeeded();
    await look('days-off-problem');
    await app.tap('Back', 'Discard');
    await app.openRoutine('Morning', 'Kit');
    await app.page.getByRole('switch', { name: 'Second times' }).click();
    await app.text('Being late costs nothing').scrollIntoViewIfNeeded();
    await look('routine-options');
    await app.tap(/^Take your medicine/);
    await app.expectHeading('Edit task');
    await app.text('does not manage medicine').scrollIntoViewIfNeeded();
    await look('task-options');
  },
};
