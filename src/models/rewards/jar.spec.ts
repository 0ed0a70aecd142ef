import { expect, it } from 'vitest';
import '../words.fixture';
import { describeLevel, jarOf } from './jar';

it.each([
  [0, '0% of the way'],
  [58, '29% of the way'],
  [199, '99% of the way'],
  [200, 'Goal reached. Tell an adult.'],
])('tells an older child how far %i stars of 200 are', (stars, words) => {
  expect(describeLevel(jarOf([{ id: 'a', cost: 200 }], 'a', stars), true)).toBe(words);
});
