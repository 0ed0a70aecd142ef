/** What the backdrops have in common. Lengths are in the stage's units, from its top left corner. */
import { BLEED, type Square } from '../../src/app/child/garden/place-layout';
import type { Thing } from '../../src/models/garden/place-list';
import { fill, stroke } from '../art/parts';
import { box, disc, dots, glow, moved, oval, path, type Point, sparkle } from './shapes';

export interface View {
  readonly width: number;
  readonly height: number;
  readonly isNight: boolean;
  /** Gives the same series by day and at night, so that nothing moves at bedtime. */
  random(): number;
  /** Where a thing will stand, and the other thing of its spot. */
  squareOf(thing: Thing): Square;
  /** Whether a point is clear of the foot of every thing. */
  isFree(point: Point): boolean;
  byWay<Value>(tall: Value, wide: Value): Value;
}

export interface Backdrop {
  /** Has its own colours at night. */
  readonly sky: readonly string[];
  /** Is drawn in the day's colours, and dimmed for the night. */
  readonly land: readonly string[];
  /** Shines over the land, at night only. */
  readonly lights: readonly string[];
}

/** Detail stops this far past the stage, where few screens reach. */
const MARGIN = 130;

export function fade(id: string, top: number, bottom: number, ...colours: string[]): string {
  const stops = colours.map(
    (colour, index) => `<stop offset="${(index / (colours.length - 1)).toFixed(2)}" stop-color="${colour}"/>`,
  );
  return `<linearGradient id="${id}" gradientUnits="userSpaceOnUse" x1="0" x2="0" y1="${top}" y2="${bottom}">${stops.join('')}</linearGradient>`;
}

/** Fills everything below a level line. */
export function below({ width, height }: View, colour: string, y = -BLEED): string {
  return box(colour, -BLEED, y, width + 2 * BLEED, height + BLEED - y);
}

/** A line right across that rises and falls by `swell`, once in every two `length`s. */
export function waving({ width }: View, y: number, swell: number, length: number, shift = 0): string {
  const count = Math.ceil((width + 2 * BLEED + shift) / length);
  return path`M${-BLEED - shift} ${y}q${length / 2} ${-2 * swell} ${length} 0` + `t${length} 0`.repeat(count);
}

/** Fills everything below a waving line. */
export function band(
  view: View,
  colour: string,
  y: number,
  swell: number,
  length: number,
  shift = 0,
): string {
  return fill(colour, `${waving(view, y, swell, length, shift)}V${view.height + BLEED}H${-BLEED}Z`);
}

/** Points between two heights, about `gap` apart, and never in rows. */
export function scatter(view: View, top: number, bottom: number, gap: number): Point[] {
  const points: Point[] = [];
  const rows = Math.max(1, Math.round((bottom - top) / gap));
  for (let row = 0; row < rows; row++)
    for (let x = -MARGIN - (row % 2) * gap * 0.5; x < view.width + MARGIN; x += gap)
      points.push([
        Math.round(x + view.random() * gap * 0.8),
        Math.round(top + ((row + view.random() * 0.85) * (bottom - top)) / rows),
      ]);
  return points;
}

/** Points on the ground from one height down, where nothing will stand. */
export function strewn(view: View, top: number, gap: number): Point[] {
  return scatter(view, top, view.height + MARGIN / 2, gap).filter((point) => view.isFree(point));
}

export function specks(colour: string, width: number, points: readonly Point[]): string {
  return dots(colour, width, points.map((point) => point.join(' ')).join());
}

/** The same relative path, stroked at each point. */
export function marks(colour: string, width: number, mark: string, points: readonly Point[]): string {
  return stroke(colour, width, points.map(([x, y]) => `M${x} ${y}${mark}`).join(''));
}

export type Stamp = readonly [x: number, y: number, scale?: number];

/**
 * Draws one shape, whose foot is at 0 0, in several places. A negative scale mirrors it. A browser copies the
 * shape for each, which slows a place's opening, so anything that comes by the dozen is one path instead.
 */
export function stamps(id: string, shape: string, places: readonly Stamp[]): string {
  const uses = places.map(([x, y, scale = 1]) =>
    scale === 1
      ? path`x="${x}" y="${y}"`
      : `transform="translate(${Math.round(x)} ${Math.round(y)})scale(${+scale.toFixed(2)} ${+Math.abs(scale).toFixed(2)})"`,
  );
  return `<defs><g id="${id}">${shape}</g></defs>${uses.map((use) => `<use href="#${id}" ${use}/>`).join('')}`;
}

export function clouds({ isNight }: View, places: readonly Stamp[]): string {
  const cloud = fill(
    isNight ? '#8f8fc740' : '#ffffffd9',
    'M-30 0a9 9 0 0 1 2-18 13 13 0 0 1 21-9 15 15 0 0 1 27 7A10 10 0 0 1 30 0Z',
  );
  return stamps('cloud', cloud, places);
}

function crescent(x: number, y: number, radius: number): string {
  return (
    glow('#b9b4ea', x, y, radius * 2.6) +
    moved(
      path`translate(${x} ${y}) scale(${radius / 10})`,
      fill('#fff3c4', 'M2-10A10 10 0 1 0 9.5 4 8.5 8.5 0 0 1 2-10'),
    )
  );
}

/** The sky down to a horizon, with the sun or else the moon and stars. */
export function sky(view: View, horizon: number, day: readonly string[], [x, y]: Point, radius = 19): string {
  // Drawn by day too, to use up the same random numbers.
  const starry = stars(view, horizon - 12, [x, y]);
  return view.isNight
    ? fade('sky', -60, horizon, '#1e2252', '#3a3d7c', '#8a7cb4') +
        below(view, 'url(#sky)') +
        starry +
        crescent(x, y, 17)
    : fade('sky', -60, horizon, ...day) +
        below(view, 'url(#sky)') +
        glow('#fff3b8', x, y, radius * 3) +
        disc('#ffe9a066', x, y, radius * 1.3) +
        disc('#ffd966', x, y, radius);
}

/** None shines through the moon or the sun, which is at `light`. */
export function stars(view: View, bottom: number, light: Point): string {
  const points = (gap: number): Point[] =>
    scatter(view, -MARGIN, bottom, gap).filter(([x, y]) => Math.hypot(x - light[0], y - light[1]) > 28);
  return (
    specks('#ffffff99', 1.4, points(44)) +
    specks('#fff3c4', 2.2, points(84)) +
    stamps(
      'star',
      sparkle('#fff3c4', 0, 0, 4.5),
      points(140).filter((point) => view.isFree(point)),
    )
  );
}

/** Small floating lights: fireflies, or plankton. */
export function glimmers(colour: string, points: readonly Point[]): string {
  return specks(`${colour}1f`, 13, points) + specks(`${colour}47`, 6.5, points) + specks(colour, 2.6, points);
}

export function tufts(colour: string, points: readonly Point[]): string {
  return marks(colour, 1.5, 'l-3-6m5 6v-9m2 9l3-6', points);
}

export function flowers(petals: string, points: readonly Point[]): string {
  return (
    marks(petals, 3.4, 'm0-2.4h.1m2.2 1.7h.1m-1 2.7h.1m-2.9 0h.1m-1-2.7h.1', points) +
    specks('#f7bd3c', 2.8, points)
  );
}

export const REEDS =
  stroke('#4f8f52', 1.6, 'M0 0q-1-14-5-24M2 0q1-16 3-29M-3 0q-3-8-9-13M5 0q3-9 9-14') +
  stroke('#8a5a36', 3.6, 'M-4.5-22l-1.5-6M4.8-27l.7-7');

export const STONES =
  oval('#2b223320', 2, 0, 15, 2.5) +
  fill('#a9a8ab', 'M-11 0q0-11 9-11T8 0Z') +
  fill('#c4c2c2', 'M-9-5q2-6 7-6t7 4q-7-2-14 2M5 0q1-6 6-6t5 6Z');

/** Its middle, and how far it reaches across and down from there. */
export type Pool = readonly [x: number, y: number, across: number, down: number];

export function pool([x, y, across, down]: Pool, bank: string): string {
  const outline = 'M-100 10C-104-50-56-84-14-92S62-104 88-52 104 50 62 80-20 92-52 84-98 52-100 10';
  const layer = (colour: string, grown: number, lower: number): string =>
    moved(
      `translate(${x} ${y + lower}) scale(${((across + grown) / 100).toFixed(2)} ${((down + grown * 0.6) / 100).toFixed(2)})`,
      fill(colour, outline),
    );
  return (
    layer(bank, 8, 1) +
    layer('#5fb0d4', 0, 0) +
    layer('#7fc8e4', -4, 2) +
    stroke(
      '#ffffff8c',
      1.6,
      path`M${x - across * 0.75} ${y + down * 0.2}h14m5 0h5M${x + across * 0.45} ${y - down * 0.45}h16M${x - across * 0.1} ${y + down * 0.7}h20m5 0h4`,
    )
  );
}

/** Whether a point is outside a pool and its bank. */
export function outside([x, y]: Point, [poolX, poolY, across, down]: Pool): boolean {
  return Math.hypot((x - poolX) / (across + 18), (y - poolY) / (down + 16)) > 1;
}
