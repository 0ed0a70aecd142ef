import { t } from './words';

/** Slow to make, so each is made once, and not at start-up. */
const segmenters: { grapheme?: Intl.Segmenter; word?: Intl.Segmenter } = {};

/** The longest emoji take 15 UTF-16 units. Piles of combining marks past this count as too long. */
const MAX_UNITS_PER_GRAPHEME = 32;

/** For Firefox before 125, which has no segmenter: a flag, or a character with its marks and joined parts. */
const ROUGH_GRAPHEME = /\p{RI}{2}|.(?:\u200d\p{ExtPict}|\p{M}|\p{EMod}|\p{Gr_Ext}|\u200d)*/gu;

const VISIBLE = /[^\p{White_Space}\p{Default_Ignorable_Code_Point}\p{Cf}\p{M}\u2800]/u;

/** Text as it is stored. Control characters become spaces, because a NUL cuts bound SQL text short. */
export function cleanText(typed: string): string {
  return typed
    .replace(/\p{Cc}/gu, ' ')
    .replace(/\p{Cs}/gu, '\uFFFD')
    .trim();
}

/** Alike but for letter case, width and spacing. Going by way of upper case makes "ß" and "SS" alike. */
export function sameWords(a: string, b: string): boolean {
  const fold = (text: string): string =>
    cleanText(text).normalize('NFKC').replace(/\s+/g, ' ').toUpperCase().toLowerCase();
  return fold(a) === fold(b);
}

/** Without accents, vowel marks or Arabic's stretching stroke, and in plain letters of one width. */
export function withoutAccents(text: string): string {
  return text.normalize('NFKD').replace(/[\p{M}\u0640]/gu, '');
}

export function segmentsOf(text: string, granularity: 'grapheme' | 'word'): string[] {
  if (!(Intl as Partial<typeof Intl>).Segmenter) return text.match(ROUGH_GRAPHEME) ?? [];
  const segmenter = (segmenters[granularity] ??= new Intl.Segmenter(undefined, { granularity }));
  return Array.from(segmenter.segment(text), ({ segment }) => segment);
}

export function graphemesOf(text: string): string[] {
  return segmentsOf(text, 'grapheme');
}

export function graphemeCount(text: string): number {
  return graphemesOf(text).length;
}

/** Which of the two problems keeps `typed` from being stored, or null if it can be. */
export function textProblem(
  typed: string,
  maxLength: number,
  problems: { blank: string; tooLong: string },
): string | null {
  const text = cleanText(typed);
  if (text.length > maxLength * MAX_UNITS_PER_GRAPHEME || graphemeCount(text) > maxLength)
    return problems.tooLong;
  return VISIBLE.test(text) ? null : problems.blank;
}

export function titleTextProblem(typed: string, max: number): string | null {
  return textProblem(typed, max, {
    blank: t('Enter a title.'),
    tooLong: t('This title is too long. Use at most {max} characters.', { max }),
  });
}

export function nameTextProblem(typed: string, max: number): string | null {
  return textProblem(typed, max, {
    blank: t('Enter a name.'),
    tooLong: t('This name is too long. Use at most {max} characters.', { max }),
  });
}

export function deleteWordProblem(typed: string): string | null {
  const word = t('DELETE');
  const plain = (text: string): string =>
    withoutAccents(cleanText(text))
      .replace(/\p{Cf}/gu, '')
      .toUpperCase();
  // A keyboard with no umlauts writes “Ö” as “OE”.
  const spellings = [word, word.normalize('NFD').replaceAll('\u0308', 'E')];
  return spellings.map(plain).includes(plain(typed)) ? null : t('Type {word} to confirm.', { word });
}

/** Reads digits of any script, since number keypads follow the device's language. */
export function parseWholeNumber(typed: string): number | null {
  const text = cleanText(typed);
  if (!/^\p{Nd}{1,9}$/u.test(text)) return null;
  return Array.from(text).reduce((number, digit) => number * 10 + digitValue(digit), 0);
}

/** Unicode lays every set of digits out as a run from zero to nine. */
function digitValue(digit: string): number {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (/\p{Nd}/u.test(String.fromCodePoint(zero - 1))) zero--;
  return (code - zero) % 10;
}
