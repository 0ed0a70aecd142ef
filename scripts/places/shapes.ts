/** Plain shapes, as SVG markup, beside those that the task pictures are made from. */
import { colord } from 'colord';
import { at, fill, icon, stroke } from '../art/parts';

export const INK = '#3a3238';

const short = (length: number): number => Math.round(length * 10) / 10;

/** For a path that is worked out, whose numbers would otherwise run to sixteen digits. */
export function path(text: TemplateStringsArray, ...lengths: number[]): string {
  return String.raw(text, ...lengths.map(short));
}

export function disc(colour: string, x: number, y: number, radius: number): string {
  return `<circle cx="${short(x)}" cy="${short(y)}" r="${short(radius)}" fill="${colour}"/>`;
}

export function oval(colour: string, x: number, y: number, across: number, down: number): string {
  return `<ellipse cx="${short(x)}" cy="${short(y)}" rx="${short(across)}" ry="${short(down)}" fill="${colour}"/>`;
}

export function box(colour: string, x: number, y: number, width: number, height: number, corner = 0): string {
  const rounded = corner ? ` rx="${corner}"` : '';
  return `<rect x="${short(x)}" y="${short(y)}" width="${short(width)}" height="${short(height)}"${rounded} fill="${colour}"/>`;
}

export type Point = readonly [x: number, y: number];

/** Round dots of one width. `places` is their coordinates, as in `10 20, 30 25`. */
export function dots(colour: string, width: number, places: string): string {
  return stroke(
    colour,
    width,
    places
      .split(',')
      .map((place) => `M${place.trim()}h.1`)
      .join(''),
  );
}

export function eye(x: number, y: number, radius = 3): string {
  return disc(INK, x, y, radius) + disc('#fff', x + radius * 0.3, y - radius * 0.35, radius * 0.33);
}

export function sparkle(colour: string, x: number, y: number, reach: number): string {
  return fill(
    colour,
    path`M${x} ${y - reach}q0 ${reach} ${reach} ${reach}q${-reach} 0 ${-reach} ${reach}q0 ${-reach} ${-reach} ${-reach}q${reach} 0 ${reach} ${-reach}`,
  );
}

/** Light that fades outwards. The colour has six digits. */
export function glow(colour: string, x: number, y: number, radius: number): string {
  const id = `glow${colour.slice(1)}`;
  return `<radialGradient id="${id}"><stop stop-color="${colour}" stop-opacity=".75"/><stop offset="1" stop-color="${colour}" stop-opacity="0"/></radialGradient>${disc(`url(#${id})`, x, y, radius)}`;
}

export function moved(transform: string, ...parts: string[]): string {
  return `<g transform="${transform}">${parts.join('')}</g>`;
}

/** Shows `parts` only inside an outline. The id must be the only one of its name in the file. */
export function within(id: string, outline: string, ...parts: string[]): string {
  return `<clipPath id="${id}"><path d="${outline}"/></clipPath><g clip-path="url(#${id})">${parts.join('')}</g>`;
}

/** Gives a thing its shadow, so far to each side of the middle. */
export function standing(reach: number, ...parts: string[]): string {
  return oval('#2b223326', 64, 121, reach, 6) + parts.join('');
}

/** Sinks a thing to its waterline, and rings it with ripples. */
export function afloat(waterline: number, reach: number, ...parts: string[]): string {
  const above = 'M0 0H128V115q-8 5-16 1t-16 1-16 0-16 0-16 0-16 0-16-1-16 0Z';
  return [
    oval('#ffffff47', 64, 117, reach, 9),
    within('water', above, at(0, 116 - waterline, 128, parts.join(''))),
    stroke(
      '#ffffffd9',
      2.6,
      path`M${70 - reach} 117q${reach * 0.25} 4 ${reach * 0.5} 1t${reach * 0.5} 0 ${reach * 0.45} 0 ${reach * 0.35} -1`,
    ),
  ].join('');
}

export function recoloured(body: string, change: (hex: string) => string): string {
  return body.replace(/(?<=(?:fill|stroke|color)=")#[\da-f]{3,8}(?=")/gi, change);
}

/** Turns every colour of a picture about the colour wheel, and may take some of its strength. */
export function hued(degrees: number, body: string, paler = 0): string {
  return recoloured(body, (hex) => colord(hex).rotate(degrees).desaturate(paler).toHex());
}

/** Leaves the palest colours, which are eyes, bellies and highlights. */
export function darker(amount: number, body: string): string {
  return recoloured(body, (hex) =>
    colord(hex).brightness() > 0.85 ? hex : colord(hex).darken(amount).toHex(),
  );
}

/** Marks what came from Noto, so that any file that holds some of it gets the credit. */
export const FROM_NOTO = '<!--Noto-->';

export function noto(name: string): string {
  return FROM_NOTO + icon(name);
}
