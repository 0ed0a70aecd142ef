/** Makes a picture's file smaller. Most of it is numbers, which are shortest when they are whole. */
import { chunk } from 'es-toolkit/array';
import { type CustomPlugin, optimize, type PluginConfig, type XastElement } from 'svgo';

const NUMBER = /-?(?:\d*\.\d+|\d+)(?:e-?\d+)?/g;
const LENGTHS = /^(viewBox|[cfr]?[xy][12]?|r|width|height|stroke-width|stroke-dasharray)$/;
/** Which of each transform's numbers are lengths. */
const SHIFTS: Record<string, number[]> = { translate: [0, 1], rotate: [1, 2], matrix: [4, 5] };
/** In steps of the grid. */
const SMALL_RADIUS = 6;
const PLAIN_ENDS = { 'stroke-linecap': 'butt', 'stroke-linejoin': 'miter' };

function times(factor: number, numbers: string, isLength: (index: number) => boolean = () => true): string {
  return (numbers.match(NUMBER) ?? [])
    .map((number, index) => (isLength(index) ? +(+number * factor).toFixed(4) : number))
    .join(' ');
}

function scaledPath(factor: number, path: string): string {
  return path.replace(/([a-df-z])([^a-df-z]*)/gi, (_, command: string, numbers: string) => {
    // The third to fifth of an arc's seven numbers are an angle and two flags.
    const isLength = (index: number): boolean => !/a/i.test(command) || ![2, 3, 4].includes(index % 7);
    const scaled = times(factor, numbers, isLength);
    // A dot is a very short line, and a line of no length is not drawn everywhere.
    return command === 'h' && +scaled > 0 && +scaled < 1 ? 'h1' : command + scaled;
  });
}

function scaledTransform(factor: number, transform: string): string {
  return transform.replace(
    /(\w+)\((.*?)\)/g,
    (_, kind: string, numbers: string) =>
      `${kind}(${times(factor, numbers, (index) => SHIFTS[kind]?.includes(index) ?? false)})`,
  );
}

function forEachElement(name: string, change: (element: XastElement) => void): CustomPlugin {
  return { name, fn: () => ({ element: { enter: change } }) };
}

function inSmallerUnits(factor: number): CustomPlugin {
  return forEachElement('inSmallerUnits', ({ name: tag, attributes }) => {
    if (tag.endsWith('Gradient') && attributes['gradientUnits'] !== 'userSpaceOnUse') return;
    if (tag === 'svg') attributes['stroke-width'] = '1';
    for (const [name, value] of Object.entries(attributes)) {
      if (name === 'd') attributes[name] = scaledPath(factor, value);
      else if (/transform$/i.test(name)) attributes[name] = scaledTransform(factor, value);
      else if (LENGTHS.test(name)) attributes[name] = times(factor, value);
      if (/^(circle|ellipse|rect)$/.test(tag) && /^(c?[xy]|r[xy]?|width|height)$/.test(name))
        attributes[name] = String(Math.round(+value * factor) || +value * factor);
    }
  });
}

/** Nearly every line has round ends, so the file says that once, and the other lines say that they have not. */
const roundByDefault = forEachElement('roundByDefault', ({ name: tag, attributes }) => {
  for (const [name, plain] of Object.entries(PLAIN_ENDS)) {
    if (tag === 'svg') attributes[name] = 'round';
    else if (attributes[name] === 'round') delete attributes[name];
    else if ('stroke' in attributes) attributes[name] ??= plain;
  }
});

function tidying(decimals: number): PluginConfig {
  return {
    name: 'preset-default',
    params: {
      overrides: {
        removeComments: false,
        cleanupNumericValues: { floatPrecision: decimals },
        // The tests for red read colours as hex.
        convertColors: { shortname: false },
        convertPathData: { floatPrecision: decimals, convertToZ: false },
        mergePaths: { floatPrecision: decimals },
      },
    },
  };
}

/** Keeps the picture's units, and every point where it is. */
export function tidied(svg: string): string {
  const rounded = optimize(svg, { plugins: [roundByDefault] }).data;
  return `${optimize(rounded, { multipass: true, plugins: [tidying(3)] }).data}\n`;
}

/** An arc of about half a turn or more swings far when its ends move a little. */
function hasWideArc(path: string): boolean {
  return [...path.matchAll(/a([^a-df-z]*)/gi)].some(([command, numbers = '']) =>
    chunk(numbers.split(' ').map(Number), 7).some(
      ([radius = 0, , , isLarge, , x = 0, y = 0]) =>
        radius > SMALL_RADIUS &&
        (isLarge === 1 || command.startsWith('A') || Math.hypot(x, y) > 1.7 * radius),
    ),
  );
}

const setWideArcsAside = forEachElement('setWideArcsAside', ({ attributes }) => {
  if (!attributes['d'] || !hasWideArc(attributes['d'])) return;
  attributes['aside'] = attributes['d'];
  delete attributes['d'];
});

const takeWideArcsBack = forEachElement('takeWideArcsBack', ({ attributes }) => {
  if (attributes['aside']) attributes['d'] = attributes['aside'];
  delete attributes['aside'];
});

/** Moves each point of an outline to the nearest line of a grid that has `steps` lines to a unit. */
export function compacted(svg: string, steps: number): string {
  const plugins: PluginConfig[] = [
    inSmallerUnits(steps),
    setWideArcsAside,
    {
      name: 'convertPathData',
      params: { floatPrecision: 0, convertToZ: false, makeArcs: { threshold: 0, tolerance: 0 } },
    },
    takeWideArcsBack,
    tidying(2),
  ];
  return `${optimize(tidied(svg), { plugins }).data}\n`;
}
