import { difference, once } from 'es-toolkit';
import { msg, t } from '../words';
import { type Picture, PICTURE_TITLES } from './picture';
import { PICTURE_LIST } from './picture-list';

export interface PictureGroup {
  readonly name: string;
  readonly pictures: readonly Picture[];
}

const entries = once(() =>
  PICTURE_LIST.flatMap(({ name, pictures }) =>
    Object.entries(pictures).map(([key, [label, otherWords]]) => {
      const picture = key as Picture;
      const words = wordsOf(
        [label, PICTURE_TITLES[picture], otherWords].map((each) => each && t(each)).join(' '),
      );
      return { picture, group: t(name), label: t(label), words };
    }),
  ),
);

/** A word or two under the picture in the picker. */
export function labelOf(picture: Picture): string {
  return entries().find((entry) => entry.picture === picture)?.label ?? '';
}

/** Words that say nothing about which picture is meant. */
const FILLERS = msg('a an and the my your his her their to on in of for put go get have do');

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
  const telling = difference(all, wordsOf(t(FILLERS)));
  const sought = telling.length > 0 ? telling : all;
  // A group's name counts only in full, or every "wash" would bring the toilet.
  const scores = entries().map(({ words, group }) =>
    wordsOf(group).join() === all.join()
      ? sought.length
      : sought.filter((word) => matches(word, words)).length,
  );
  const best = Math.max(typed.trim() === '' ? 0 : 1, ...scores);
  const found = entries().filter((_, index) => scores[index] === best);
  return [...new Set(found.map(({ group }) => group))].map((name) => ({
    name,
    pictures: found.filter(({ group }) => group === name).map(({ picture }) => picture),
  }));
}
