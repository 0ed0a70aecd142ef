import { difference, intersection, partition } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { appLanguage, type Message, t } from '../words';
import { type Picture, PICTURE_TITLES } from './picture';
import { PICTURE_LIST } from './picture-list';
import { AFFIXES, FILLERS, SPELLINGS, WHOLE_WORDS } from './search-grammar';
import {
  accentedWordsOf,
  type Grammar,
  grammarOf,
  isSameWord,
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
  /** The same two without their fillers. */
  readonly gists: readonly (readonly Word[])[];
  readonly accented: readonly string[];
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
  const fillers = wordsIn(FILLERS);
  const gistOf = (text: Message): Word[] =>
    difference(wordsIn(text), fillers).map((word) => withForms(word, grammar));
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
        gists: [gistOf(label), gistOf(title)],
        accented: [label, title, otherWords].flatMap((text) => (text ? accentedWordsOf(t(text)) : [])),
        words: [
          ...weighted(label, WEIGHTS.label),
          ...weighted(title, WEIGHTS.title),
          ...weighted(otherWords, WEIGHTS.otherWords),
        ],
      };
    }),
  );
  const known = new Set(entries.flatMap(({ words }) => words.flatMap(({ forms }) => forms)));
  return { language, grammar, fillers, entries, known };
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
function pointsFor(sought: Word): number[] {
  const { entries, known } = index();
  const fitsBy = (measure: (word: Word) => number): number[] =>
    entries.map(({ words }) => Math.max(...words.map((word) => measure(word) * word.weight)));
  const close = fitsBy((word) => likeness(sought, word));
  const fits = close.some(Boolean)
    ? close
    : fitsBy((word) => looseLikeness(sought, word, (text) => known.has(text)));
  const rarity = Math.log(1 + fits.length / (fits.filter(Boolean).length || 1));
  return fits.map((fit) => fit * rarity);
}

/** Whether two phrases say the same, their endings aside. */
function areAlike(some: readonly Word[], others: readonly Word[]): boolean {
  return (
    some.length === others.length && some.every((word) => others.some((other) => isSameWord(word, other)))
  );
}

/** The best match, then the others that fit as many of the telling words. */
function ranked(typed: string): Picture[] {
  const { grammar, entries, fillers } = index();
  const phrase = phraseOf(typed);
  const all = [...new Set(wordsOf(typed, grammar))].map((word) => withForms(word, grammar));
  const [little, others] = partition(all, ({ text }) => fillers.includes(text));
  const sought = others.length > 0 ? others : little;
  const telling = sought.map(pointsFor);
  const slight = difference(all, sought).map(pointsFor);
  const accented = accentedWordsOf(typed);
  const matches = entries
    .map((entry, place) => {
      const pointsIn = (points: readonly number[]): number => points[place] ?? 0;
      const isReworded = slight.length > 0 && entry.gists.some((gist) => areAlike(sought, gist));
      return {
        ...entry,
        named: entry.names.includes(phrase) ? 2 : Number(isReworded),
        fitted: telling.filter(pointsIn).length,
        score: sumBy(telling, pointsIn) + FILLER_SHARE * sumBy(slight, pointsIn),
        // Accents only settle a tie: "vovó" is Grandma, and "vovô" Grandpa.
        accents: intersection(accented, entry.accented).length,
      };
    })
    .filter(({ fitted }) => fitted > 0)
    .sort(
      (a, b) =>
        b.named - a.named || b.score - a.score || b.accents - a.accents || a.labelWords - b.labelWords,
    );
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
  const pictures = ranked(typed);
  return pictures.length > 0 ? [{ name: t('Best matches'), pictures }] : [];
}
