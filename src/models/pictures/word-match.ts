import { withoutAccents } from '../text';

/** A language's lists from `search-grammar.ts`, as its catalogue has them. */
export interface GrammarLists {
  readonly affixes: string;
  readonly spellings: string;
  readonly wholeWords: string;
}

type Swap = readonly [from: string, to: string];

export interface Grammar {
  readonly beginnings: readonly string[];
  readonly endings: readonly Swap[];
  readonly spellings: readonly Swap[];
  readonly wholeWords: readonly string[];
}

export interface Word {
  readonly text: string;
  /** The word, and whatever it might be without an article or the like that is joined to its front. */
  readonly bare: readonly string[];
  /** Those, and whatever they might be without an ending: "nappy" for "nappies", "zip" for "zipping". */
  readonly forms: readonly string[];
}

/** Two letters are a word in a script that writes no vowels. */
const LONG_ENOUGH = /^(.{3,}|[^a-z]{2})$/;
/** A shorter run of letters turns up inside other words by chance. */
const TELLING_LENGTH = 5;
const SHORTEST_PART = 3;
const LONGEST_ENDING = 3;

/** Without case, accents, vowel marks or tatweel. By way of upper case, "ß" becomes "ss". */
function plain(text: string): string {
  return withoutAccents(text).toLowerCase().toUpperCase().toLowerCase();
}

function respelt(text: string, spellings: readonly Swap[]): string {
  return spellings.reduce((result, [from, to]) => result.replaceAll(from, to), plain(text));
}

function swapsIn(list: string, pattern: RegExp): Swap[] {
  return Array.from(list.matchAll(pattern), ([, from = '', to = '']) => [from, to]);
}

export function grammarOf(lists: GrammarLists): Grammar {
  const spellings = swapsIn(plain(lists.spellings), /(\p{L}+)=(\p{L}*)/gu);
  const affixes = respelt(lists.affixes, spellings);
  return {
    beginnings: affixes.match(/\p{L}+(?=-)/gu) ?? [],
    endings: swapsIn(affixes, /-(\p{L}+)(?:=(\p{L}*))?/gu),
    spellings,
    wholeWords: wordsOf(lists.wholeWords, { spellings }),
  };
}

/** Each in one plain spelling, without punctuation. */
export function wordsOf(text: string, { spellings }: Pick<Grammar, 'spellings'>): string[] {
  return respelt(text, spellings).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Those that have an accent or a mark, with it. */
export function accentedWordsOf(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .match(/\p{L}+\p{M}[\p{L}\p{M}]*/gu) ?? []
  );
}

function withoutEnding(text: string, { endings, wholeWords }: Grammar): string[] {
  if (wholeWords.includes(text)) return [];
  return endings.flatMap(([ending, instead]) => {
    const stem = text.slice(0, -ending.length);
    if (!text.endsWith(ending) || !LONG_ENOUGH.test(stem)) return [];
    return ending.length > 1 && !instead ? [stem, stem.replace(/(?<=..)(.)\1$/, '$1')] : [stem + instead];
  });
}

export function withForms(text: string, grammar: Grammar): Word {
  const rests = grammar.beginnings
    .filter((beginning) => text.startsWith(beginning) && !grammar.wholeWords.includes(text))
    .map((beginning) => text.slice(beginning.length));
  const bare = [text, ...rests.filter((rest) => LONG_ENOUGH.test(rest))];
  const stems = bare.flatMap((each) => withoutEnding(each, grammar));
  return { text, bare, forms: [...new Set([...bare, ...stems])] };
}

function overlap(some: readonly string[], others: readonly string[]): boolean {
  return some.some((each) => others.includes(each));
}

export function isSameWord(one: Word, other: Word): boolean {
  return overlap(one.forms, other.forms);
}

/** From 1 for the same word to 0 for another. A word's start counts a little, since it may be half typed. */
export function likeness(typed: Word, word: Word): number {
  if (overlap(typed.bare, word.bare)) return 1;
  if (isSameWord(typed, word)) return 0.9;
  return typed.bare.some((start) => word.bare.some((each) => each.startsWith(start))) ? 0.4 : 0;
}

/** For a word that no picture has: one of the two is a compound with the other in it, or only their ends differ. */
export function looseLikeness(typed: Word, word: Word, isKnown: (text: string) => boolean): number {
  const isPart = (part: string): boolean => {
    const { text } = typed;
    if (part.length < SHORTEST_PART || !(text.startsWith(part) || text.endsWith(part))) return false;
    const rest = text.startsWith(part) ? text.slice(part.length) : text.slice(0, -part.length);
    return part.length > TELLING_LENGTH || (rest.length > SHORTEST_PART && isKnown(rest));
  };
  const stem = typed.text.slice(0, Math.max(TELLING_LENGTH, typed.text.length - LONGEST_ENDING));
  const isKin =
    stem.length >= TELLING_LENGTH &&
    (word.text.endsWith(typed.text) ||
      (word.text.startsWith(stem) && word.text.length <= stem.length + LONGEST_ENDING));
  return isKin || word.forms.some(isPart) ? 0.35 : 0;
}
