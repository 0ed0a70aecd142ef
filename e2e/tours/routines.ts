import { type App, at, expect } from '../support/app';
import type { Look } from '../support/tours';

const LONG_NAME = 'Wilhelmina-Maximiliana Woodrow';
const LONG_TITLE = 'Walk Mum’s wonderful, wobbly watering can down to the meadow';
const LONG_STEP = 'Whoosh warm water around your mouth, then wave a warm welcome to Mum and Grandma';

export const childTours = {
  async 'first launch'(app: App, look: Look) {
    await app.open();
    await look('welcome');
    await app.tap('Set up');
    await app.expectHeading('Grown-ups only');
    await look('gate');
    await app.answerGate(false);
    await look('gate-typed');
    await app.answerGate(false);
    await app.answerGate(false);
    await look('gate-pause');
    await app.replaceData([{ name: 'Kit', tasks: [] }]);
    await app.launch();
    await look('home-empty');
    await app.replaceData(Buffer.from('This is not a database.'));
    await app.launch();
    await look('data-problem');
  },

  async 'a morning'(app: App, look: Look) {
    await app.open([{ name: 'Kit', runs: 14 }, { name: 'Sam' }]);
    await look('picker');
    await app.tap('Kit');
    await app.expectHeading('Morning');
    await look('home');
    await app.tap('Bedtime is resting');
    await look('home-resting');
    await app.tap('Start');
    await app.expectHeading('Go to the toilet');
    await look('player');
    await app.tap('Done', 'Next');
    await expect(app.text('Your top')).toBeVisible();
    await look('player-steps');
    await app.tap('Next', 'Done', 'Done', 'Start timer');
    await expect(app.button('Pause timer')).toBeVisible();
    await app.page.clock.fastForward(40_000);
    await look('player-timer');
    await app.tap('Calm Corner');
    await app.expectHeading('Calm Corner');
    await app.page.clock.runFor(3000);
    await look('calm');
    await app.page.clock.runFor(60_000);
    await look('calm-finished');
    await app.tap("I'm ready", 'Done', 'Done');
    await app.expectHeading('All done!');
    await look('complete-grew');
    await app.tap('Back home');
    await app.expectHeading('Morning');
    await look('home-done');
    await app.tap('Garden');
    await app.expectHeading(/garden/);
    await look('garden');
  },

  async 'taking turns'(app: App, look: Look) {
    const tasks = [
      { title: 'Brush your teeth', picture: 'toothbrush', timerSeconds: 120 },
      { title: 'Put on shoes', picture: 'shoes' },
    ] as const;
    const rewards = ['Zoo trip', 'Stay up late', 'Pancakes'].map((title) => ({
      title,
      picture: 'present',
      cost: 40,
    }));
    await app.open([
      { name: 'Kit', tasks, starters: true, runs: 13, rewards },
      { name: 'Samantha', tasks },
      { name: 'Max', tasks },
    ]);
    await app.tap('Samantha', 'Start', 'Start timer');
    await expect(app.button('Pause timer')).toBeVisible();
    await app.page.clock.fastForward(40_000);
    await look('turns-player');
    await app.tap('Back');
    await app.expectHeading('Morning');
    await look('turns-home-timer');
    await app.tap(/^Samantha’s turn/, 'Kit', /^Reward jar/, 'Pancakes');
    await look('turns-jar');
    await app.tap('Back home', 'Start');
    await app.expectHeading('Brush your teeth');
    await app.page.clock.fastForward(90_000);
    await expect(app.text("Time's up")).toBeVisible();
    await look('turns-notice');
    await app.page.clock.fastForward(10_000);
    await app.tap('Done', 'Done');
    await app.expectHeading('All done!');
    await look('turns-complete');
    await app.tap('Back home');
    await app.expectHeading('Morning');
    await look('turns-home-done');
  },

  async 'an evening'(app: App, look: Look) {
    await app.open([{ name: 'Kit', runs: 45 }], at('12:30'));
    await look('home-later');
    await app.leaveUntil(at('15:30'));
    await app.expectHeading('After school');
    await look('home-after-school');
    await app.leaveUntil(at('19:30'));
    await app.expectHeading('Bedtime');
    await look('home-bedtime');
    await app.tap('Start', 'Done');
    await app.expectHeading('Put on pyjamas');
    await look('player-bedtime');
    await app.tap('Calm Corner');
    await app.expectHeading('Calm Corner');
    await look('calm-bedtime');
    await app.tap("I'm ready", 'Done', 'Done', 'Done', 'Done');
    await app.expectHeading('All done!');
    await look('complete-watered');
    await app.tap('Back home', 'Garden');
    await app.expectHeading(/garden/);
    await look('garden-bedtime');
  },

  async 'trying it'(app: App, look: Look) {
    await app.open([{ name: 'Kit' }]);
    await app.enterGrownUpMode();
    await app.openRoutine('Bedtime');
    await app.tap('Try it');
    await app.expectHeading('Tidy your toys');
    await look('try-it');
  },

  async 'the limits'(app: App, look: Look) {
    expect([LONG_NAME.length, LONG_TITLE.length, LONG_STEP.length]).toEqual([30, 60, 80]);
    const task = {
      title: LONG_TITLE,
      picture: 'plant',
      steps: Array(10).fill(LONG_STEP),
      timerSeconds: 3600,
      stars: 3,
    };
    const siblings = Array.from({ length: 19 }, (_, index) => ({ name: `Sam ${index + 1}`, tasks: [] }));
    await app.open([{ name: LONG_NAME, tasks: Array(50).fill(task), runs: 70, starters: true }, ...siblings]);
    await look('limits-picker');
    await app.tap(LONG_NAME);
    await app.expectHeading('Morning');
    await app.tap('Grown-ups');
    await look('limits-home');
    await app.tap('Start', 'Start timer');
    await expect(app.button('Pause timer')).toBeVisible();
    await look('limits-player');
    await app.page.clock.fastForward(3_600_000);
    await expect(app.text("Time's up")).toBeVisible();
    await look('limits-times-up');
    await app.setDiskFull(true);
    await app.tap('Next');
    await expect(app.page.getByRole('alert')).toBeVisible();
    await look('limits-save-failed');

    // As wide as Chinese or Japanese text, with nowhere to break.
    const widest = { ...task, title: 'W'.repeat(60), steps: ['W'.repeat(80)] };
    await app.replaceData([{ name: 'W'.repeat(30), tasks: [widest, widest], starters: true }]);
    await app.page.clock.setSystemTime(at('07:30'));
    await app.launch();
    await look('limits-widest-home');
    await app.tap('Start');
    await app.expectHeading(widest.title);
    await look('limits-widest-player');
  },
};

async function grownUpTour(app: App, look: Look) {
  const stop = async (name, heading) => {
    await app.expectHeading(heading);
    await look(name);
  };
  await app.open([{ name: 'Kit' }, { name: LONG_NAME, tasks: [] }]);
  await app.tap('Kit', 'Start', 'Done', 'Skip for now', 'Back');
  await app.enterGrownUpMode();
  await look('grown-up-home');
  await app.tap(/^Kit/);
  await stop('child-editor', 'Edit child');
  await app.field('Name').fill(' ');
  await app.tap('Save', 'Delete child', 'Delete child');
  await look('child-editor-problems');
  await app.tap('Back');
  await expect(app.button('Discard')).toBeVisible();
  await look('discard-question');
  await app.tap('Discard');
  await app.expectHeading('Grown-ups');
  await app.tap(/^Today/, 'Not today: Eat breakfast');
  await stop('today', 'Today');
  await app.tap('Back', 'Routines');
  await stop('routines', 'Routines');
  await app.tap(/^Morning 5 tasks/);
  await stop('routine-editor', 'Morning');
  await app.button('Add task').scrollIntoViewIfNeeded();
  await app.page.getByText('Your child can start this').scrollIntoViewIfNeeded();
  await look('routine-editor-times');
  await app.tap(/^Get dressed/);
  await stop('task-editor', 'Edit task');
  await app.field('Timer minutes').fill('90');
  await app.tap('Save');
  await app.button('Delete task').scrollIntoViewIfNeeded();
  await look('task-editor-problem');
  await app.field('Timer minutes').fill('');
  await app.tap('Back');
  await app.expectHeading('Morning');
  await app.tap(/^Put on shoes/, 'Delete task');
  await app.keepToast();
  await stop('undo-toast', 'Morning');
  await app.tap('Undo');
  await app.backToGrownUpHome();
  await app.tap('Settings');
  await stop('settings', 'Settings');
  await app.tap(/^Set a PIN/);
  await app.passCheck();
  await stop('pin', 'Set a PIN');
}

export const grownUpTours = { 'grown-up mode': grownUpTour };
