import { type App, expect, THREE_TASKS } from '../support/app';
import type { Look } from '../support/tours';

const LONG_REWARD = 'Wonderful walk with Mum to the windmills';
const PICTURES = ['park', 'ice-cream', 'game', 'film', 'pizza', 'present', 'story', 'ball'];

export const childTours = {
  async 'saving up'(app: App, look: Look) {
    const rewards = [
      { title: LONG_REWARD, picture: 'bicycle', cost: 5 },
      ...PICTURES.map((picture, index) => ({ title: `Treat ${index}`, picture, cost: 20 + index })),
    ];
    await app.open([{ name: 'Kit', tasks: [...THREE_TASKS], starters: true, rewards }]);
    await app.tap(/^Reward jar/, LONG_REWARD);
    await app.expectHeading(LONG_REWARD);
    await look('jar-picked');
    await app.tap('Back home', 'Start', 'Done', 'Back');
    await app.expectHeading('Morning');
    await look('home-jar');
    await app.tap('Start', 'Done', 'Done');
    await app.expectHeading('All done!');
    await look('complete-jar');
    await app.replaceData([{ name: 'Kit', runs: 2, rewards: [{ ...rewards[0], redeemed: true }] }]);
    await app.launch();
    await app.expectHeading('You earned it!');
    await look('reward-earned');
  },
};

export const grownUpTours = {
  async 'rewards and insights'(app: App, look: Look) {
    const stop = async (name, heading) => {
      await app.expectHeading(heading);
      await look(name);
    };
    await app.open([
      { name: 'Kit', days: 365 },
      { name: 'Sam', days: 1 },
      { name: 'Noor' },
      { name: 'Bo', tasks: [] },
    ]);
    await app.enterGrownUpMode();
    await look('grown-up-home-four');
    await app.tap('Rewards');
    await stop('rewards-empty', 'Rewards');
    await app.page.getByRole('radio', { name: 'Sam' }).check();
    await app.tap(/^Add Ice cream/, 'Add reward');
    await app.field('Title').fill(LONG_REWARD);
    await app.field('Cost').fill('3');
    await stop('reward-editor', 'New reward');
    await app.tap('Save', `Redeem ${LONG_REWARD}`, 'Redeem');
    await expect(app.button(/^Undo/)).toBeVisible();
    await expect(app.page.locator('ion-alert')).toHaveCount(0);
    await look('rewards');
    await app.tap('Back', 'Insights');
    await stop('insights-empty', 'Insights');
    await app.tap('Earlier week');
    await expect(app.text('Most often skipped')).toBeVisible();
    await look('insights');
    await app.text('Takes the longest').scrollIntoViewIfNeeded();
    await look('insights-tasks');
    await app.page.getByRole('radio', { name: 'Sam' }).check();
    await expect(app.button('Earlier week')).toBeDisabled();
    await look('insights-one-day');
    await app.backToGrownUpHome();
    await app.openRoutine('Morning', 'Kit');
    await app.tap('Copy to another child');
    await app.button('Copy to Bo').scrollIntoViewIfNeeded();
    await look('copy');
    await app.tap('Replace Sam’s tasks', /^Get dressed/);
    await app.expectHeading('Edit task');
    await app.button('Add step').scrollIntoViewIfNeeded();
    await look('task-editor-steps');
    await app.tap('More options', 'Untick all', 'Tick all', 'Copy to another child');
    await app.button('Copy to Bo').scrollIntoViewIfNeeded();
    await look('copy-task');
    await app.backToGrownUpHome();
    await app.tap('Settings', /^Default times/);
    await app.expectHeading('Default times');
    await app.page.getByLabel('End time').first().fill('08:30');
    await expect(app.button('Use for existing routines')).toBeVisible();
    await look('default-times');
  },
};
