import { once } from 'es-toolkit/function';
import { sumBy } from 'es-toolkit/math';
import { type Message, t } from '../words';
import { type Picture, PICTURE_TITLES } from './picture';
import { PICTURE_LIST } from './picture-list';
import { FILLERS } from './search-grammar';
import { likeness, withForms, type Word, wordsOf } from './word-match';

export interface PictureGroup {
  readonly name: string;
  readonly pictures: readonly Picture[];
}

interface Entry {
  readonly picture: Picture;
  readonly label: string;
  readonly description: string;
  /** Its label and its title, as `phraseOf` gives them. */
  readonly names: readonly string[];
  readonly words: readonly (Word & { readonly weight: number })[];
}

/** How much a word counts, by where the picture has it. */
const WEIGHTS = { label: 3, otherWords: 2.2, title: 2 };

/** Fillers only settle a close call: "shoes off", "shoes on". */
const FILLER_SHARE = 0.1;

function phraseOf(text: string): string {
  return wordsOf(text).join(' ');
}

function weighted(text: Message | undefined, weight: number): Entry['words'] {
  return text ? wordsOf(t(text)).map((word) => ({ ...withForms(word), weight })) : [];
}

const entries = once((): Entry[] =>
  PICTURE_LIST.flatMap(({ pictures }) =>
    Object.entries(pictures).map(([key, [label, otherWords, description]]) => {
      const picture = key as Picture;
      const title = PICTURE_TITLES[picture];
      return {
        picture,
        label: t(label),
        description: description ? t(description) : '',
        names: [phraseOf(t(label)), phraseOf(t(title))],
        words: [
          ...weighted(label, WEIGHTS.label),
          ...weighted(title, WEIGHTS.title),
          ...weighted(otherWords, WEIGHTS.otherWords),
        ],
      };
    }),
  ),
);

/** A word or two under the picture in the picker. */
export function labelOf(picture: Picture): string {
  return entries().find((entry) => entry.picture === picture)?.label ?? '';
}

/** What tells a picture from others with the same label, for someone who cannot see it. Most need nothing. */
export function descriptionOf(picture: Picture): string {
  return entries().find((entry) => entry.picture === picture)?.description ?? '';
}

/** What one typed word gives each entry. The fewer pictures it fits, the more it says. */
function pointsFor(typed: string): number[] {
  const sought = withForms(typed);
  const fits = entries().map(({ words }) =>
    Math.max(...words.map((word) => likeness(sought, word) * word.weight)),
  );
  const rarity = Math.log(1 + fits.length / (fits.filter(Boolean).length || 1));
  return fits.map((fit) => fit * rarity);
}

/** The best match, then the others that fit as many of the telling words. */
function ranked(phrase: string): Picture[] {
  const all = [...new Set(wordsOf(phrase))];
  const fillers = wordsOf(t(FILLERS));
  const isFiller = (word: string): boolean =>
    fillers.includes(word) && !all.every((each) => fillers.includes(each));
  const telling = all.filter((word) => !isFiller(word)).map(pointsFor);
  const slight = all.filter(isFiller).map(pointsFor);
  const matches = entries()
    .map(({ picture, label, names }, index) => {
      const pointsIn = (points: readonly number[]): number => points[index] ?? 0;
      return {
        picture,
        named: Number(names.includes(phrase)),
        fitted: telling.filter(pointsIn).length,
        score: sumBy(telling, pointsIn) + FILLER_SHARE * sumBy(slight, pointsIn),
        labelWords: wordsOf(label).length,
      };
    })
    .filter(({ fitted }) => fitted > 0)
    .sort((a, b) => b.named - a.named || b.score - a.score || a.labelWords - b.labelWords);
  return matches.filter(({ fitted }) => fitted >= (matches[0]?.fitted ?? 0)).map(({ picture }) => picture);
}

/** A blank gives every group, and a group's whole name that group. Other text gives one group, best match first, or none. */
export function findPictures(typed: string): PictureGroup[] {
  const groups = PICTURE_LIST.map(({ name, pictures }) => ({
    name: t(name),
    pictures: Object.keys(pictures) as Picture[],
  }));
  if (typed.trim() === '') return groups;
  const phrase = phraseOf(typed);
  const group = groups.find(({ name }) => phraseOf(name) === phrase);
  if (group) return [group];
  const pictures = ranked(phrase);
  return pictures.length > 0 ? [{ name: t('Best matches'), pictures }] : [];
}
