import type { Picture } from './picture';
import { PICTURE_LIST } from './picture-list';

export interface PictureGroup {
  readonly name: string;
  readonly pictures: readonly Picture[];
}

const ENTRIES = Object.entries(PICTURE_LIST).flatMap(([group, pictures]) =>
  Object.entries<readonly [string, string, string?]>(pictures).map(
    ([key, [label, title, otherWords = '']]) => ({
      picture: key as Picture,
      group,
      label,
      title,
      words: wordsOf(`${label} ${title} ${otherWords}`),
    }),
  ),
);

function byPicture(field: 'label' | 'title'): Readonly<Record<Picture, string>> {
  return Object.fromEntries(ENTRIES.map((entry) => [entry.picture, entry[field]])) as Record<Picture, string>;
}

const LABELS = byPicture('label');

export const PICTURES: readonly Picture[] = ENTRIES.map(({ picture }) => picture);

/** The title that each picture suggests. */
export const PICTURE_TITLES = byPicture('title');

/** A word or two under the picture in the picker. */
export function labelOf(picture: Picture): string {
  return LABELS[picture];
}

/** Words that say nothing about which picture is meant. */
const FILLERS = new Set('a an and the my your his her their to on in of for put go get have do'.split(' '));

/** Without case, accents or punctuation. */
function wordsOf(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .replace(/\p{M}/gu, '')
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** A word matches from its start, since it may be half typed, and in another form: "nappies", "brushing". */
function matches(typed: string, words: readonly string[]): boolean {
  const stem = typed.replace(/(?<=...)(ies|es|s|ing)$/, '');
  const forms = [stem, `${stem}e`, `${stem}y`];
  return words.some((word) => word.startsWith(typed) || forms.includes(word));
}

/**
 * The groups that hold a match for what was typed, each with only its matches. A blank matches all.
 * Of several words, such as a whole title, the pictures that match the most are found.
 */
export function findPictures(typed: string): PictureGroup[] {
  const all = [...new Set(wordsOf(typed))];
  const telling = all.filter((word) => !FILLERS.has(word));
  const sought = telling.length > 0 ? telling : all;
  // A group's name counts only in full, or every "wash" would bring the toilet.
  const scores = ENTRIES.map(({ words, group }) =>
    wordsOf(group).join() === all.join()
      ? sought.length
      : sought.filter((word) => matches(word, words)).length,
  );
  const best = Math.max(typed.trim() === '' ? 0 : 1, ...scores);
  const found = ENTRIES.filter((_, index) => scores[index] === best);
  return [...new Set(found.map(({ group }) => group))].map((name) => ({
    name,
    pictures: found.filter(({ group }) => group === name).map(({ picture }) => picture),
  }));
}

/** A picture's title fills an empty title, and replaces one that the previous picture filled in. */
export function titleAfterChoosing(picture: Picture, title: string, filledIn: string | null): string {
  return title.trim() === '' || title === filledIn ? PICTURE_TITLES[picture] : title;
}
