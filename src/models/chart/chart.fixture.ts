import fc from 'fast-check';

import type { Measure } from './fitted-words';

export const KIT = { name: 'Kit', avatar: 'lion', photo: null, isOlder: false } as const;

/** Letters are half as wide as they are tall, ideographs and emoji square, and one ligature very wide. */
export const measure: Measure = (text) =>
  Array.from(text).reduce(
    (sum, letter) => sum + (letter === '﷽' ? 10 : /\p{M}|\u200d/u.test(letter) ? 0 : letter > '⺀' ? 1 : 0.5),
    0,
  );

const segmenter = new Intl.Segmenter();
export const graphemesOf = (text: string) => Array.from(segmenter.segment(text), ({ segment }) => segment);

const PIECES = [
  'a',
  'W',
  'teeth',
  ' ',
  ' ',
  '  ',
  '-',
  'أسنانك',
  'दाँत',
  '书包',
  '。',
  '（',
  '👩‍👧',
  '🇧🇷',
  '﷽',
  'é',
];

/** Text of up to `max` graphemes, in several scripts. */
export const typedText = (max: number) =>
  fc.array(fc.constantFrom(...PIECES), { maxLength: max, size: 'max' }).map((pieces) =>
    graphemesOf(`x${pieces.join('')}`)
      .slice(0, max)
      .join(''),
  );

export const unspaced = (text: string) => text.replace(/\s/g, '');
