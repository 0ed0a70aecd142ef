import type { Size } from '../media/photo';
import { graphemesOf, segmentsOf } from '../text';
import { RIGHT_TO_LEFT } from '../words';

/** How wide a line of text is in type of size 1. */
export type Measure = (text: string) => number;

export type Direction = 'ltr' | 'rtl';

export interface FittedWords extends Size {
  readonly lines: readonly string[];
  readonly size: number;
}

/** In sizes of type. It leaves room for Arabic's and Hindi's marks. */
export const LINE_HEIGHT = 1.3;

/** Type shrinks this far to keep a word whole. One that would not fit even then is split, in larger type. */
const SMALLEST_FOR_WHOLE_WORDS = 11;
const SHRINK = 0.94;

/** A line can end after a space, a hyphen or a slash. A space that must not break is not among them. */
const AFTER_WORD = /(?<=[ \u3000\u200b/-])(?![ \u3000])/;
/** Scripts that are written without spaces, and emoji. */
const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{ExtPict}\p{RI}、。，！？]/u;
/** Also written without spaces, but a line ends only between words. */
const KNOWN_BY_DICTIONARY = /[\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u;
const NEVER_STARTS_LINE = /^[\s\p{Pe}\p{Pf}\p{Po}ー]/u;
const NEVER_ENDS_LINE = /[\p{Ps}\p{Pi}]$/u;

/** All of `text`, in the largest type up to `largest` that fits `room`. Nothing is ever cut off. */
export function fitWords(text: string, room: Size, largest: number, measure: Measure): FittedWords {
  const words = text
    .split(AFTER_WORD)
    .flatMap(unspacedParts)
    .flatMap((word) =>
      measure(word.trim()) * SMALLEST_FOR_WHOLE_WORDS > room.width ? graphemesOf(word) : [word],
    );
  for (let size = largest; ; size *= SHRINK) {
    const fits = (line: string): boolean => measure(line.trim()) * size <= room.width;
    const lines = linesOf(words, fits);
    const height = lines.length * size * LINE_HEIGHT;
    if (height <= room.height && lines.every(fits))
      return { lines, size, height, width: Math.max(0, ...lines.map(measure)) * size };
  }
}

/** Typed words run the way that their first letter does. Those with no letter follow the page. */
export function directionOf(text: string, page: Direction): Direction {
  const letter = /\p{L}/u.exec(text)?.[0];
  if (!letter) return page;
  return RIGHT_TO_LEFT.test(letter) ? 'rtl' : 'ltr';
}

function unspacedParts(word: string): string[] {
  const byDictionary = KNOWN_BY_DICTIONARY.test(word);
  if (!byDictionary && !UNSPACED.test(word)) return [word];
  return joined(segmentsOf(word, byDictionary ? 'word' : 'grapheme'), (before, next) => {
    const isBreak = byDictionary || UNSPACED.test(before) || UNSPACED.test(next);
    return !isBreak || NEVER_STARTS_LINE.test(next) || NEVER_ENDS_LINE.test(before);
  });
}

function linesOf(parts: readonly string[], fits: (line: string) => boolean): string[] {
  return joined(parts, (line, next) => fits(line + next))
    .map((line) => line.trim())
    .filter((line) => line !== '');
}

/** Adds each part to the one before, for as long as they `belong` together. */
function joined(parts: readonly string[], belong: (before: string, next: string) => boolean): string[] {
  const groups: string[] = [];
  for (const part of parts) {
    const before = groups.at(-1);
    if (before !== undefined && belong(before, part)) groups[groups.length - 1] = before + part;
    else groups.push(part);
  }
  return groups;
}
