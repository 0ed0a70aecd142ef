/** Draws the six places and their things into `public/places/`. The result is committed. */
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { colord } from 'colord';
import { backdropPicture, placePicture, restPicture, thingPicture } from '../src/app/child/garden/place-art';
import { BLEED, LAYOUTS, type Rest, STAGES, type Way } from '../src/app/child/garden/place-layout';
import { type Place, PLACES, SPOTS, type Thing } from '../src/models/garden/place-list';
import { compacted, tidied } from './art/compact';
import { at, fill } from './art/parts';
import { farm } from './places/backdrops/farm';
import { forest } from './places/backdrops/forest';
import { reef } from './places/backdrops/reef';
import { savannah } from './places/backdrops/savannah';
import { seaside } from './places/backdrops/seaside';
import { space } from './places/backdrops/space';
import { RESTS } from './places/rests';
import { type Backdrop, fade, type View } from './places/scenery';
import { box, dots, FROM_NOTO, recoloured } from './places/shapes';
import { SMALL_PICTURES } from './places/small-pictures';
import { FARM } from './places/things/farm';
import { FOREST } from './places/things/forest';
import { REEF } from './places/things/reef';
import { SAVANNAH } from './places/things/savannah';
import { SEASIDE } from './places/things/seaside';
import { SPACE } from './places/things/space';

const THINGS: Record<Thing, string> = { ...SEASIDE, ...FOREST, ...FARM, ...REEF, ...SPACE, ...SAVANNAH };
const BACKDROPS: Record<Place, (view: View) => Backdrop> = { seaside, forest, farm, reef, space, savannah };

/** A thing can be some 400 px wide, so no point moves by more than 0.4 px. */
const STEPS = 4;

function svgOf(viewBox: string, body: string): string {
  const credit = body.includes(FROM_NOTO)
    ? '<!-- Noto Emoji, Apache-2.0; recoloured, combined and drawn over -->'
    : '';
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${credit}${body.replaceAll(FROM_NOTO, '')}</svg>`;
}

/** Moonlight takes most from red and least from blue. That would leave sand and wood grey, so those turn mauve. */
function moonlit(body: string): string {
  return recoloured(body, (hex) => {
    const { r, g, b, a } = colord(hex).toRgb();
    const isWarm = r > g && g > b;
    return colord(
      isWarm
        ? { r: 12 + r * 0.46, g: 14 + g * 0.44, b: 36 + r * 0.22 + b * 0.3, a }
        : { r: 14 + r * 0.36, g: 16 + g * 0.41, b: 54 + b * 0.38, a },
    ).toHex();
  });
}

function viewOf(place: Place, way: Way, isNight: boolean): View {
  const squares = LAYOUTS[place].map((standing) => standing[way]);
  let seed = 7;
  return {
    ...STAGES[way],
    isNight,
    random: () => (seed = (seed * 48271) % 2147483647) / 2147483647,
    squareOf(thing) {
      const square = squares[SPOTS[place].findIndex((pair) => pair.includes(thing))];
      if (!square) throw new Error(`${place} has no ${thing}`);
      return square;
    },
    isFree: ([x, y]) =>
      squares.every(
        ([middle, foot, size]) => Math.abs(x - middle) > size / 2 || y > foot + 10 || y < foot - size * 0.7,
      ),
    byWay: (tall, wide) => (way === 'tall' ? tall : wide),
  };
}

function backdropOf(place: Place, view: View): string {
  const { sky, land, lights } = BACKDROPS[place](view);
  return sky.join('') + (view.isNight ? moonlit(land.join('')) + lights.join('') : land.join(''));
}

function smallPictureOf(place: Place, isNight: boolean): string {
  const { sky, distance, grounds, things } = SMALL_PICTURES[place];
  const isUnderWater = place === 'reef';
  const nightSky = isUnderWater ? ['#2f5a9a', '#20386f'] : ['#1e2252', '#5a5899'];
  const land =
    distance + grounds.map(([colour, y]) => fill(colour, `M0 ${y}q40-7 80 0t80-2V120H0Z`)).join('');
  return [
    fade('sky', 0, 100, ...(isNight ? nightSky : sky)),
    box('url(#sky)', 0, 0, 160, 120),
    (isNight && !isUnderWater) || place === 'space'
      ? dots('#fff3c4', 2, '12 14, 34 8, 70 16, 96 6, 146 12, 152 48, 8 46, 128 30')
      : '',
    isNight ? moonlit(land) : land,
    ...things.map(([thing, left, top, size]) => at(left, top, size, THINGS[thing])),
  ].join('');
}

export function exportPlaces(): void {
  const files = new Map<string, string>();
  const draw = (address: string, viewBox: string, body: string): unknown =>
    files.set(`public/${address}`, compacted(svgOf(viewBox, body), STEPS));
  for (const [name, body] of Object.entries(RESTS)) draw(restPicture(name as Rest), '0 0 128 128', body);
  for (const place of PLACES) {
    for (const thing of SPOTS[place].flat()) draw(thingPicture(thing), '0 0 128 128', THINGS[thing]);
    for (const tint of ['morning', 'bedtime'] as const) {
      draw(placePicture(place, tint), '0 0 160 120', smallPictureOf(place, tint === 'bedtime'));
      for (const way of ['tall', 'wide'] as const) {
        const view = viewOf(place, way, tint === 'bedtime');
        const viewBox = [-BLEED, -BLEED, view.width + 2 * BLEED, view.height + 2 * BLEED].join(' ');
        const backdrop = tidied(svgOf(viewBox, backdropOf(place, view)));
        files.set(`public/${backdropPicture(place, way, tint)}`, backdrop);
      }
    }
  }
  // Only once all is drawn, so that a mistake in one picture does not cost the rest.
  rmSync('public/places', { recursive: true, force: true });
  for (const [file, svg] of files) {
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(file, svg);
  }
}
