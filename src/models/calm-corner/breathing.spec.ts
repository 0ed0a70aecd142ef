import { expect, it } from 'vitest';
import { breathAt, clampCycles, DEFAULT_CYCLES } from './breathing';

const cycle = Array.from({ length: 12 }, (_, second) => breathAt(12 + second, 5));

it('breathes in for 4 s, holds for 2 s and breathes out for 6 s', () => {
  expect(cycle.map(({ phase }) => phase).join(' ')).toBe('in in in in hold hold out out out out out out');
});

it('fills, stays full and empties', () => {
  expect(cycle.map(({ fullness }) => Math.round(fullness * 12))).toEqual([
    3, 6, 9, 12, 12, 12, 10, 8, 6, 4, 2, 0,
  ]);
});

it('counts each phase down', () => {
  expect(cycle.map(({ count }) => count).join('')).toBe('432121654321');
});

it('finishes after five cycles by default', () => {
  expect(breathAt(59, DEFAULT_CYCLES)).toMatchObject({ phase: 'out', cyclesDone: 4 });
  expect(breathAt(60, DEFAULT_CYCLES)).toMatchObject({ phase: 'finished', cyclesDone: 5 });
});

it('takes 3 to 10 cycles', () => {
  expect([2, 3, 10, 11].map(clampCycles)).toEqual([3, 3, 10, 10]);
});
