import type { ChildPlan } from '../../src/helpers/family/family-file.fixture';
import { type App, at, expect } from '../support/app';
import type { Look } from '../support/tours';
import { familyLeavingAt0810 } from '../support/week-family';

const SOCKS = [{ title: 'Socks', stars: 3 }];

async function firstPlace(app: App, look: Look, isOlder: boolean) {
  const stop = async (name: string, heading: string | RegExp) => {
    await app.expectHeading(heading);
    await look(isOlder ? `older-${name}` : name);
  };
  const plan = (runs: number): ChildPlan[] => [{ name: 'Kit', tasks: SOCKS, runs, isOlder }];
  await app.open(plan(34));
  await app.tap('Garden');
  await stop('garden-full', /First garden/);
  await app.tap('New place', 'Farm');
  await stop('new-place', 'Choose a new place');
  await app.tap('Go there', 'Parcel', 'horse');
  await stop('parcel', /^(Which|Choose what)/);
  await app.tap('Back');
  await stop('place-empty', /Farm/);
  await app.tap('Back', 'Start', 'Done');
  await stop('complete-parcel', /^(All done|Finished)/);
  await app.leaveUntil(at('07:30', '2027-01-12'));
  await app.tap('Start', 'Done');
  await stop('complete-thing', /^(All done|Finished)/);
}

export const childTours = {
  async 'a place filled on a school run'(app: App, look: Look) {
    const rewards = [{ title: 'Pizza night', picture: 'pizza', cost: 500 } as const];
    await app.open(
      familyLeavingAt0810({ name: 'Kit', tasks: [{ title: 'Dress' }], runs: 101, rewards }, { name: 'Sam' }),
    );
    await app.tap('Kit', 'Start', 'Done');
    await expect(app.text('You can choose a new place in Garden.')).toBeVisible();
    await look('complete-filled');
  },
  'a first place': (app: App, look: Look) => firstPlace(app, look, false),
  'a first place in the Older look': (app: App, look: Look) => firstPlace(app, look, true),

  async 'the album'(app: App, look: Look) {
    await app.open([{ name: 'Kit', runs: 30 + 7 * 72 + 45 }], at('19:30'));
    await app.expectHeading('Bedtime');
    await look('home-place');
    await app.tap('Garden');
    await app.expectHeading(/Forest/);
    await look('place-bedtime');
    await app.tap('Album');
    await app.expectHeading('Album');
    await look('album');
    await app.tap('First garden', 'Next place');
    await app.expectHeading('Seaside');
    await look('album-visit');
  },
};
