import { createHash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { PLACE_NAMES, PLACES, SPOTS, THING_NAMES } from './place-list';

const THINGS = PLACES.flatMap((place) => SPOTS[place].flat());

describe('the places', () => {
  it('are six, each with twelve spots and twenty-four different things', () => {
    expect(PLACES.map((place) => [SPOTS[place].length, new Set(SPOTS[place].flat()).size])).toEqual(
      Array(6).fill([12, 24]),
    );
  });

  it('put each thing at one spot only, and name none that has no spot', () => {
    expect([...THINGS].sort()).toEqual(Object.keys(THING_NAMES).sort());
  });

  it('have a name each, as every thing has', () => {
    const names = [...Object.values(PLACE_NAMES), ...Object.values(THING_NAMES)];
    expect(new Set(names).size).toBe(PLACES.length + THINGS.length);
  });

  it('keep every key that a family may have stored, at the spot where it was chosen', () => {
    const released = PLACES.slice(0, 6).map((place) => [place, SPOTS[place]]);
    expect(createHash('sha1').update(JSON.stringify(released)).digest('hex')).toBe(
      '1c7e80362808accbae06c7b000060fe7afcaa70f',
    );
  });
});
