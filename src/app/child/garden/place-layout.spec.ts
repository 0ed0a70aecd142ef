import { readdirSync, readFileSync } from 'node:fs';
import { colord } from 'colord';
import { describe, expect, it } from 'vitest';
import { PLACES, SPOTS } from '../../../models/garden/place-list';
import { backdropPicture, placePicture, restPicture, thingPicture } from './place-art';
import { BLEED, LAYOUTS, restAt, type Square, STAGES } from './place-layout';

const WAYS = ['tall', 'wide'] as const;
/** 64 px on the smallest phone, where a unit is 8/9 px. */
const BUTTON = 72;
/** A round control and its margin, on that phone. */
const CORNER = 85;

type Box = readonly [left: number, top: number, right: number, bottom: number];

function buttonAt([x, y, size]: Square): Box {
  const reach = Math.max(BUTTON, size) / 2;
  return [x - reach, y - size / 2 - reach, x + reach, y - size / 2 + reach];
}

const parcelAt = ([x, y]: Square): Box => [x - BUTTON / 2, y - BUTTON, x + BUTTON / 2, y];
const overlap = (one: Box, other: Box): boolean =>
  one[0] < other[2] && other[0] < one[2] && one[1] < other[3] && other[1] < one[3];

describe.each(PLACES.flatMap((place) => WAYS.map((way) => [place, way] as const)))(
  'the %s, %s',
  (place, way) => {
    const { width, height } = STAGES[way];
    const spots = LAYOUTS[place].map((standing, spot) => ({
      name: SPOTS[place][spot]?.[0],
      button: buttonAt(standing[way]),
      parcel: parcelAt(standing[way]),
    }));

    it('keeps every thing and parcel on the stage, and out of the top corners', () => {
      const corners: Box[] = [
        [0, 0, CORNER, CORNER],
        [width - CORNER, 0, width, CORNER],
      ];
      const isAstray = (box: Box): boolean =>
        box[0] < 0 ||
        box[1] < 0 ||
        box[2] > width ||
        box[3] > height ||
        corners.some((corner) => overlap(corner, box));
      expect(spots).toHaveLength(SPOTS[place].length);
      expect(
        spots.filter(({ button, parcel }) => isAstray(button) || isAstray(parcel)).map(({ name }) => name),
      ).toEqual([]);
    });

    it('lets no thing or parcel overlap a thing that came before it', () => {
      const overlaps = spots.flatMap(({ name, button, parcel }, spot) =>
        spots
          .slice(0, spot)
          .filter((earlier) => overlap(earlier.button, button) || overlap(earlier.button, parcel))
          .map((earlier) => `${earlier.name} and ${name}`),
      );
      expect(overlaps).toEqual([]);
    });
  },
);

describe('the art of the places', () => {
  const files = new Map(
    readdirSync('public/places', { recursive: true, encoding: 'utf8' })
      .filter((file) => file.includes('.'))
      .map((file) => [`places/${file.replaceAll('\\', '/')}`, readFileSync(`public/places/${file}`, 'utf8')]),
  );
  const having = (isWrong: (svg: string) => boolean): string[] =>
    [...files].filter(([, svg]) => isWrong(svg)).map(([file]) => file);

  it('has one file for each picture, each different, and no other', () => {
    const used = PLACES.flatMap((place) => [
      ...SPOTS[place].flat().map(thingPicture),
      ...LAYOUTS[place].map((standing) => restPicture(restAt(place, standing))),
      ...(['morning', 'afternoon', 'bedtime'] as const).flatMap((tint) => [
        placePicture(place, tint),
        ...WAYS.map((way) => backdropPicture(place, way, tint)),
      ]),
    ]);
    expect([...files.keys()].sort()).toEqual([...new Set(used)].sort());
    expect(new Set(files.values()).size).toBe(files.size);
  });

  it('draws each backdrop in the units of its stage', () => {
    for (const place of PLACES)
      for (const way of WAYS)
        expect(files.get(backdropPicture(place, way, 'morning'))).toContain(
          `viewBox="-${BLEED} -${BLEED} ${STAGES[way].width + 2 * BLEED} ${STAGES[way].height + 2 * BLEED}"`,
        );
  });

  it('has no length that was not a number, and no reference to nothing', () => {
    expect(having((svg) => /NaN|undefined/.test(svg))).toEqual([]);
    expect(
      having((svg) =>
        [...svg.matchAll(/(?:url\(|href=")#([^)"]+)/g)].some(([, id]) => !svg.includes(`id="${id}"`)),
      ),
    ).toEqual([]);
  });

  it('has no strong red, since children see it', () => {
    const isRed = (hex: string): boolean => {
      const { h, s, l } = colord(hex).toHsl();
      return (h < 17 || h > 340) && s > 50 && l > 22 && l < 70;
    };
    expect(having((svg) => (svg.match(/(?<=")#[\da-f]{3,8}(?=")/gi) ?? []).some(isRed))).toEqual([]);
  });

  it('weighs under 900 kB', () => {
    expect([...files.values()].join('').length).toBeLessThan(900_000);
  });
});
