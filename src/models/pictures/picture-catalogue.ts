import { sumBy } from 'es-toolkit/math';
import { appLanguage, type Message, t } from '../words';
import { type Picture, PICTURE_TITLES } from './picture';
import { PICTURE_LIST } from './picture-list';
import { AFFIXES, FILLERS, SPELLINGS, WHOLE_WORDS } from './search-grammar';
import {
  type Grammar,
  grammarOf,
  likeness,
  looseLikeness,
  withForms,
  type Word,
  wordsOf,
} from './word-match';

export interface PictureGroup {
  readonly name: string;
  readonly pictures: readonly Picture[];
}

interface Entry {
  readonly picture: Picture;
  readonly labelWords: number;
  /** Its label and its title, as `phraseOf` gives them. */
  readonly names: readonly string[];
  readonly words: readonly (Word & { readonly weight: number })[];
}

/** The pictures' words in one language. */
interface Index {
  readonly language: string;
  readonly grammar: Grammar;
  readonly fillers: readonly string[];
  readonly entries: readonly Entry[];
  /** Every form of every word. */
  readonly known: ReadonlySet<string>;
}

/** How much a word counts, by where the picture has it. */
const WEIGHTS = { label: 3, otherWords: 2.2, title: 2 };

/** Fillers only settle a close call: "shoes off", "shoes on". */
const FILLER_SHARE = 0.1;

function indexOf(language: string): Index {
  const grammar = grammarOf({ affixes: t(AFFIXES), spellings: t(SPELLINGS), wholeWords: t(WHOLE_WORDS) });
  const wordsIn = (text?: Message): string[] => (text ? wordsOf(t(text), grammar) : []);
  const weighted = (text: Message | undefined, weight: number): Entry['words'] =>
    wordsIn(text).map((word) => ({ ...withForms(word, grammar), weight }));
  const entries = PICTURE_LIST.flatMap(({ pictures }) =>
    Object.entries(pictures).map(([key, [label, otherWords]]) => {
      const picture = key as Picture;
      const title = PICTURE_TITLES[picture];
      return {
        picture,
        labelWords: wordsIn(label).length,
        names: [wordsIn(label).join(' '), wordsIn(title).join(' ')],
        words: [
          ...weighted(label, WEIGHTS.label),
          ...weighted(title, WEIGHTS.title),
          ...weighted(otherWords, WEIGHTS.otherWords),
        ],
      };
    }),
  );
  const known = new Set(entries.flatMap(({ words }) => words.flatMap(({ forms }) => forms)));
  return { language, grammar, fillers: wordsIn(FILLERS), entries, known };
}

let lastIndex: Index | undefined;

function index(): Index {
  if (lastIndex?.language !== appLanguage()) lastIndex = indexOf(appLanguage());
  return lastIndex;
}

/** As the search reads them in the app's language. */
export function searchWordsOf(text: string): string[] {
  return wordsOf(text, index().grammar);
}

function phraseOf(text: string): string {
  return searchWordsOf(text).join(' ');
}

function listed(picture: Picture): readonly (Message | undefined)[] {
  return PICTURE_LIST.find(({ pictures }) => picture in pictures)?.pictures[picture] ?? [];
}

/** A word or two under the picture in the picker. */
export function labelOf(picture: Picture): string {
  const [label] = listed(picture);
  return label ? t(label) : '';
}

/** What tells a picture from others with the same label, for someone who cannot see it. Most need nothing. */
export function descriptionOf(picture: Picture): string {
  const [, , description] = listed(picture);
  return description ? t(description) : '';
}

/** What one typed word gives each entry. The fewer pictures it fits, the more it says. */
function pointsFor(typed: string): number[] {
  const { grammar, entries, known } = index();
  const sought = withForms(typed, grammar);
  const fitsBy = (measure: (word: Word) => number): number[] =>
    entries.map(({ words }) => Math.max(...words.map((word) => measure(word) * word.weight)));
  const close = fitsBy((word) => likeness(sought, word));
  const fits = close.some(Boolean)
    ? close
    : fitsBy((word) => looseLikeness(sought, word, (text) => known.has(text)));
  const rarity = Math.log(1 + fits.length / (fits.filter(Boolean).length || 1));
  return fits.map((fit) => fit * rarity);
}

/** The best match, then the others that fit as many of the telling words. */
function ranked(phrase: string): Picture[] {
  const all = [...new Set(phrase.split(' ').filter(Boolean))];
  const { entries, fillers } = index();
  const isFiller = (word: string): boolean =>
    fillers.includes(word) && !all.every((each) => fillers.includes(each));
  const telling = all.filter((word) => !isFiller(word)).map(pointsFor);
  const slight = all.filter(isFiller).map(pointsFor);
  const matches = entries
    .map(({ picture, labelWords, names }, place) => {
      const pointsIn = (points: readonly number[]): number => points[place] ?? 0;
      return {
        picture,
        named: Number(names.includes(phrase)),
        fitted: telling.filter(pointsIn).length,
        score: sumBy(telling, pointsIn) + FILLER_SHARE * sumBy(slight, pointsIn),
        labelWords,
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
