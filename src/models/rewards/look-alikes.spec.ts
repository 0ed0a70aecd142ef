import { expect, it } from 'vitest';
import { lookAlikeColour } from './look-alikes';

it('gives each reward that shares a picture a colour of its own, and leaves the others plain', () => {
  const presents = Array.from({ length: 8 }, (_, id) => ({ id, picture: 'present', photo: null }));
  const others = [
    { id: 'park', picture: 'park', photo: null },
    { id: 'photo', picture: 'present', photo: 'a.jpg' },
  ];
  const colourOf = (reward) => lookAlikeColour(reward, [...others, ...presents]);
  expect(new Set(presents.map(colourOf).filter(Boolean)).size).toBe(8);
  expect(others.map(colourOf)).toEqual([null, null]);
});
