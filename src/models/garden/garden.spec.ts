import { expect, it } from 'vitest';
import { gardenAfter } from './garden';
import { describeGrowth, newsBetween } from './news';

it.each([
  [0, 0, 1],
  [2, 0, 1],
  [3, 1, 2],
  [29, 9, 10],
  [30, 10, 11],
  [3000, 10, 11],
])('%i runs make stage %i with %i plants', (runs, stage, plantCount) => {
  expect(gardenAfter(runs)).toMatchObject({ stage, plantCount });
});

it.each([
  [1, 'You watered your garden!'],
  [2, 'You watered your garden!'],
  [3, 'Your garden grew!'],
  [30, 'Your garden grew!'],
  [31, 'Your parcel opened a little!'],
  [35, 'Your parcel is nearly open!'],
  [36, 'Look what was in your parcel!'],
  [102, 'You filled this place! It’s in your album.'],
])('run %i says "%s"', (runs, words) => {
  expect(describeGrowth(runs - 1, runs, { places: { 0: 'farm', 1: 'reef' }, things: {} }, false)).toBe(words);
});

it.each([
  [4, 4, 'none', 4],
  [0, 2, 'watered', 2],
  [2, 7, 'grew', 6],
  [29, 32, 'grew', 30],
  [33, 35, 'nearlyOpen', 35],
  [34, 38, 'opened', 36],
  [100, 109, 'filled', 102],
])('the biggest news from %i runs to %i is "%s", of run %i', (before, after, type, runs) => {
  expect(newsBetween(before, after)).toEqual({ type, runs });
});

it('brings a visitor with every third run after stage 10, and with no other', () => {
  const newest = (runs) => gardenAfter(runs).visitors.at(-1)?.number;
  const runs = Array.from({ length: 50 }, (_, before) => before + 1);
  expect(runs.filter((run) => newest(run) !== newest(run - 1))).toEqual([33, 36, 39, 42, 45, 48]);
});

it('changes with every run for years, without shrinking or crowding', () => {
  for (let runs = 1; runs < 3300; runs++) {
    const [before, after] = [gardenAfter(runs - 1), gardenAfter(runs)];
    expect(after).not.toEqual(before);
    expect(newsBetween(runs - 1, runs).type === 'grew').toBe(after.stage > before.stage);
    expect(after.plantCount).toBeGreaterThanOrEqual(before.plantCount);
    expect(after.visitors.length).toBeGreaterThanOrEqual(before.visitors.length);
    expect(after.visitors.length).toBeLessThanOrEqual(5);
  }
});
