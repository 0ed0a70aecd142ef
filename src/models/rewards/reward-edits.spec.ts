import { expect, it } from 'vitest';
import '../words.fixture';
import { jarOf } from './jar';
import { costWarning, jarWarning } from './reward-edits';

const [ICE, SWIM] = [
  { id: 'ice', title: 'Ice', cost: 10 },
  { id: 'swim', title: 'Swim', cost: 4 },
];
const savingForIce = (stars) => jarOf([ICE, SWIM], 'ice', stars);

it('warns before another reward is paid for out of the jar, unless that stays full', () => {
  expect([
    jarWarning(savingForIce(12), SWIM),
    jarWarning(savingForIce(14), SWIM),
    jarWarning(savingForIce(12), ICE),
  ]).toEqual(['Their jar for “Ice” will be less full.', null, null]);
});

it.each([
  [8, 20, true],
  [8, 5, false],
  [8, NaN, false],
  [0, 20, false],
  [25, 20, false],
])('with %i stars saved, a cost of %d for the goal is warned of: %s', (stars, cost, isWarned) => {
  expect(costWarning([null, savingForIce(stars)], { id: 'ice', cost }) !== null).toBe(isWarned);
});
