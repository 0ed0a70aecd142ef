import { type App, at, expect } from '../support/app';
import type { Look } from '../support/tours';
import { familyLeavingAt0810 } from '../support/week-family';

const REWARDS = [
  { title: 'Film night', picture: 'film', cost: 120 },
  { title: 'New football', picture: 'ball', cost: 200 },
  { title: 'Pizza', picture: 'pizza', cost: 20 },
] as const;

const TASKS = [
  {
    title: 'Brush your teeth',
    picture: 'toothbrush',
    steps: ['Top', 'Bottom'],
    timerSeconds: 120,
    known: true,
  },
  { title: 'Take your medicine', picture: 'medicine', withGrownUp: true },
] as const;

/** Every stop also shows that the buddy is nowhere and that nothing talks down. */
const olderStops = (app: App, look: Look) => async (name: string, heading: string | RegExp) => {
  await app.expectHeading(heading);
  await expect(app.page.locator('app-buddy')).toHaveCount(0);
  expect
    .soft(await app.page.locator('main').ariaSnapshot(), name)
    .not.toMatch(/!|(ask|show|with) a grown-up|resting|play time/i);
  await look(`older-${name}`);
};

export const childTours = {
  async 'an older morning'(app: App, look: Look) {
    const stop = olderStops(app, look);
    await app.open([{ name: 'Ari', isOlder: true, runs: 13, rewards: [...REWARDS] }]);
    await app.tap(/^Reward jar/, 'Film night');
    await stop('jar', 'Film night');
    await app.tap('Back home');
    await stop('home', 'Morning');
    await app.tap('Bedtime: not now');
    await stop('home-not-now', 'Morning');
    await app.tap('Start');
    await stop('player', 'Make your bed');
    await app.tap('Done', 'Done', 'Done', 'Start timer');
    await expect(app.button('Pause timer')).toBeVisible();
    await app.page.clock.fastForward(40_000);
    await stop('player-timer', 'Brush your teeth');
    await app.tap('Back');
    await stop('home-timer', 'Morning');
    await app.tap('Start', 'Calm Corner');
    await app.expectHeading('Calm Corner');
    await app.page.clock.runFor(1000);
    await stop('calm', 'Calm Corner');
    await app.page.clock.runFor(60_000);
    await stop('calm-finished', 'Calm Corner');
    await app.tap("I'm ready", 'Done');
    await stop('player-steps', 'Pack your bag');
    await app.tap('Next', 'Next', 'Done');
    await stop('complete', 'Finished');
    await app.tap('Back home');
    await stop('home-done', 'Morning');
    await app.tap('Garden');
    await stop('garden', /garden/);
  },

  async 'an older evening'(app: App, look: Look) {
    const stop = olderStops(app, look);
    await app.open([{ name: 'Ari', isOlder: true, tasks: [] }], at('12:30'));
    await stop('home-empty', 'No routines set up yet');
    await app.replaceData([
      { name: 'Ari', isOlder: true, runs: 9, rewards: [{ ...REWARDS[2], redeemed: true }] },
    ]);
    await app.launch();
    await stop('reward', 'You earned it');
    await app.tap('Back home');
    await stop('home-later', /^After school today/);
    await app.leaveUntil(at('19:30'));
    await stop('home-bedtime', 'Bedtime');
    await app.tap('Start', 'Done', 'Done');
    await stop('player-bedtime', 'Brush your teeth');
    await app.tap('Calm Corner');
    await stop('calm-bedtime', 'Calm Corner');
    await app.replaceData([
      { name: 'Ari', isOlder: true },
      { name: 'Noor', isOlder: true },
    ]);
    await app.launch();
    await stop('picker-bedtime', 'Whose turn is it?');
  },

  async 'an older and a younger sibling'(app: App, look: Look) {
    const stop = olderStops(app, look);
    await app.open(
      familyLeavingAt0810({ name: 'Ari', isOlder: true, tasks: TASKS }, { name: 'Kit', tasks: TASKS }),
    );
    await expect(app.page.locator('app-buddy')).toHaveCount(1);
    await look('older-picker');
    await app.tap('Kit', 'Start');
    await expect(app.button('Show the steps')).toBeVisible();
    await look('known-player');
    await app.tap('Start timer', /^Ari/, 'Start timer');
    await expect(app.button('Pause timer')).toBeVisible();
    await stop('known-player', 'Brush your teeth');
    await app.tap('Show the steps');
    await app.page.clock.fastForward(130_000);
    await expect(app.text("Time's up")).toHaveCount(2);
    await stop('times-up', 'Brush your teeth');
    await app.page.clock.fastForward(20_000);
    await app.tap('Next', 'Done');
    await stop('with-adult', 'Take your medicine');
    await app.tap('Done with an adult');
    await stop('asking', /^An adult/);
    await app.answerGate();
    await app.tap('Back home');
    await stop('free-time', 'Morning');
  },

  async 'the older limits'(app: App, look: Look) {
    const stop = olderStops(app, look);
    const task = { title: 'W'.repeat(60), steps: Array(10).fill('W'.repeat(80)), timerSeconds: 3600 };
    await app.open([{ name: 'W'.repeat(30), isOlder: true, tasks: Array(50).fill(task), starters: true }]);
    await stop('limits-home', 'Morning');
    await app.tap('Start');
    await stop('limits-player', task.title);
  },
};

export const grownUpTours = {
  async 'choosing the Older look'(app: App, look: Look) {
    await app.open([{ name: 'Ari' }]);
    await app.enterGrownUpMode();
    await app.tap(/^Ari/);
    await app.expectHeading('Edit child');
    await look('child-editor-younger');
    await app.tap('More options');
    await app.page.getByRole('radio', { name: 'Older' }).check();
    await look('child-editor-older');
    await app.tap('Save');
    await app.openRoutine('Morning');
    await app.tap(/^Eat breakfast/);
    await app.expectHeading('Edit task');
    await look('task-editor-older');
  },
};
