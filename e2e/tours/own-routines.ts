import { type App, at, expect } from '../support/app';
import { familyWithTwelveRoutines } from '../support/own-routines';
import type { Look } from '../support/tours';

const REWARDS = [{ title: 'Pizza night', picture: 'pizza', cost: 40 } as const];

function childTour(isOlder: boolean) {
  return async (app: App, look: Look) => {
    const stop = (name: string) => look(isOlder ? `${name}-older` : name);
    await app.open(
      familyWithTwelveRoutines({ name: 'Kit', isOlder, runs: 2, rewards: REWARDS }),
      at('16:35'),
    );
    await app.expectHeading('Homework');
    await stop('twelve-routines');
    await app.enterGrownUpMode();
    await app.tap(/^Today/, 'We did this: Morning');
    await app.backToGrownUpHome();
    await app.tap('First, then', 'Dentist', 'Playground', 'Hand over');
    await app.expectHeading('First Visit the dentist');
    await stop('first-then');
    await app.tap('Done');
    await app.expectHeading('Now Go to the playground');
    await stop('first-then-second');
    await app.tap('Back home');
    await app.expectHeading(/^Stars/);
    await stop('stars');
  };
}

export const childTours = { 'own routines': childTour(false), 'own routines, older': childTour(true) };

export const grownUpTours = {
  async 'adding routines'(app: App, look: Look) {
    await app.open([{ name: 'Kit' }]);
    await app.enterGrownUpMode();
    await app.tap('Routines', 'Add routine');
    await app.expectHeading('Add routine');
    await look('add-routine');
    await app.field('Name').fill(' morning');
    await app.tap('Save');
    await expect(app.text('There is already a routine called “Morning”.')).toBeVisible();
    await look('add-routine-refused');
    await app.field('Name').fill('Piano');
    await app.page.getByRole('switch', { name: 'Only when I start it' }).click();
    await app.tap('Save');
    await app.expectHeading('Piano');
    await look('own-routine-editor');
    await app.tap('Name and picture');
    await app.expectHeading('Name and picture');
    await look('routine-name');
    await app.backToGrownUpHome();
    await app.tap('First, then');
    await app.expectHeading('First, then');
    await look('first-then-empty');
    await app.tap('Dentist', 'Playground');
    await look('first-then-chosen');
  },

  async 'twelve routines'(app: App, look: Look) {
    await app.open(familyWithTwelveRoutines({ name: 'Kit' }), at('16:35'));
    await app.enterGrownUpMode();
    await look('twelve-grown-up-home');
    await app.tap('Routines', 'Add routine');
    await expect(app.text('up to 12 routines')).toBeVisible();
    await look('twelve-list');
    await app.tap('Back', /^Today/, 'Tasks: Morning');
    await app.page.getByRole('checkbox', { name: 'We did this: Get dressed' }).tap();
    await expect(app.text(/^Done away from the app/)).toBeVisible();
    await look('twelve-today');
    await app.tap('Yesterday');
    await expect(app.button('We did this: Bedtime')).toBeVisible();
    await look('twelve-yesterday');
  },
};
