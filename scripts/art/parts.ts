/** What a picture is put together from. Each part is SVG markup, in a square of 128 units. */
import { readFileSync } from 'node:fs';
import noto from '@iconify-json/noto/icons.json' with { type: 'json' };
import { colord } from 'colord';
import type { Picture } from '../../src/models/pictures/picture';

/** Child mode has no red, so strong reds become a soft orange. */
function soften(hex: string): string {
  const { h, s, l } = colord(hex).toHsl();
  const isRed = (h < 17 || h > 340) && s > 50 && l > 22 && l < 70;
  return isRed ? colord({ h: 27, s: Math.min(s, 85), l: l + 6 }).toHex() : hex;
}

export function icon(name: string): string {
  const found = (noto.icons as Record<string, { body: string } | undefined>)[name];
  if (!found) throw new Error(`Noto has no picture called ${name}`);
  return found.body.replace(/(?<=")#(?:[\da-f]{3}){1,2}(?=")/gi, soften);
}

export function drawn(picture: Picture): string {
  return readFileSync(`public/pictures/${picture}.svg`, 'utf8').replace(/<\/?svg[^>]*>|\n/g, '');
}

/** Puts a whole picture, 128 units square, at a place and size within another. */
export function at(x: number, y: number, size: number, body: string): string {
  return `<g transform="translate(${x} ${y}) scale(${(size / 128).toFixed(3)})">${body}</g>`;
}

export function stroke(colour: string, width: number, path: string): string {
  return `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function fill(colour: string, path: string): string {
  return `<path d="${path}" fill="${colour}"/>`;
}

export function mirrored(body: string): string {
  return `<g transform="matrix(-1 0 0 1 128 0)">${body}</g>`;
}

/** Clockwise, about the middle. */
export function turned(degrees: number, body: string): string {
  return `<g transform="rotate(${degrees} 64 64)">${body}</g>`;
}

/** Movement is always the same green arrow. */
export function arrow(path: string): string {
  return stroke('#43a047', 7, path);
}
