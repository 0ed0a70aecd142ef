import { expect, it } from 'vitest';
import { describeChange, gardenAfter, latestChange } from './garden';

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
  [31, 'You watered your garden!'],
  [33, 'A butterfly came to visit!'],
  [36, 'A bird came to visit!'],
  [39, 'A ladybird came to visit!'],
])('run %i says "%s"', (runs, words) => {
  expect(describeChange(latestChange(gardenAfter(runs)))).toBe(words);
});

it('changes with every run for years, without shrinking or crowding', () => {
  for (let runs = 1; runs < 3300; runs++) {
    const [before, after] = [gardenAfter(runs - 1), gardenAfter(runs)];
    expect(after).not.toEqual(before);
    expect(latestChange(after).type === 'grew').toBe(after.stage > before.stage);
    expect(after.plantCount).toBeGreaterThanOrEqual(before.plantCount);
    expect(after.visitors.length).toBeGreaterThanOrEqual(before.visitors.length);
    expect(after.visitors.length).toBeLessThanOrEqual(5);
  }
});
