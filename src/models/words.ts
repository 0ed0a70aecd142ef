import { i18n } from '@lingui/core';
import { mapValues } from 'es-toolkit/object';
import { type Speaking, speakingFor } from './languages';

/** English that `msg` has marked, and that `t` has yet to put into the app's language. */
export type Message = string & { readonly isMessage: true };

/** Placeholders that always hold a number, so a language may give them plural forms where English has none. */
export const NUMBER_NAMES = [
  'count',
  'done',
  'finished',
  'besides',
  'hours',
  'left',
  'limit',
  'max',
  'megapixels',
  'minutes',
  'total',
] as const;

type Name<Text> = Text extends `${string}${' ' | '#' | '{'}${string}` ? never : Text;
type NameOpening<Text> = Text extends `${infer Inside}}${string}`
  ? Name<Inside extends `${infer Counted}, plural,${string}` ? Counted : Inside>
  : never;
type Placeholder<Text> = Text extends `${string}{${infer Rest}`
  ? NameOpening<Rest> | Placeholder<Rest>
  : never;
type Value<Key> = Key extends (typeof NUMBER_NAMES)[number] ? number : string | number;
type Values<Text> = [Placeholder<Text>] extends [never]
  ? []
  : [{ readonly [Key in Placeholder<Text>]: Value<Key> }];

export const RIGHT_TO_LEFT = /[\p{sc=Arab}\p{sc=Hebr}\p{sc=Syrc}\p{sc=Thaa}\p{sc=Nkoo}\p{sc=Adlm}]/u;
/** Devices that are known to write 0 to 9 without asking `Intl`, which is slow to start. */
const LATIN_DIGITS = /^(en|es|pt|fr|de)(-\w+)?$/;

const AT_FIRST = speakingFor(null, 'en');
let current = (): Speaking => AT_FIRST;
let numbers: Intl.NumberFormat | undefined;

/** Given a signal, everything that shows a word follows it. The words must have been loaded. */
export function speakAs(speaking: () => Speaking): void {
  const { tag, device } = speaking();
  current = speaking;
  numbers = LATIN_DIGITS.test(device) ? undefined : new Intl.NumberFormat();
  i18n.activate(tag, [`${tag}-u-nu-${numberingSystem()}`]);
}

export function speaking(): Speaking {
  return current();
}

export function appLanguage(): string {
  return current().tag;
}

/** The digits of the device's region, whichever language the app is in. */
export function numberingSystem(): string {
  return numbers?.resolvedOptions().numberingSystem ?? 'latn';
}

/** A bare number or a time such as "2:05", in the device's digits. A name such as "A4" stays. */
export function digits(figure: number | string): string {
  // A screen that shows only a number follows a change of region too.
  current();
  return String(figure).replace(/(?<![A-Z])\d/g, (digit) => numbers?.format(Number(digit)) ?? digit);
}

/**
 * The app's words for a whole sentence of English, which is written out in the call so that it can be
 * extracted. No language is loaded yet when constants are made, so those hold a `msg` instead.
 * Where one English word has two meanings, a note after a bar tells them apart: `Sun|the weekday`.
 */
export function t<Text extends string>(
  english: string extends Text ? never : Text,
  ...[values]: Values<Text>
): string {
  const message = withoutNote(english);
  const isPlainEnglish = appLanguage() === 'en' && !values;
  if (isPlainEnglish && !numbers) return message;
  const given: Readonly<Record<string, string | number>> = values ?? {};
  // Lingui reads `\x41` in a value as an escape, so text goes in only once Lingui has finished.
  const markers = mapValues(given, (value, name) =>
    typeof value === 'string' ? `\uE000${name}\uE000` : value,
  );
  return keptInOrder(digits(isPlainEnglish ? message : i18n._(keyOf(english), markers, { message }))).replace(
    /\uE000(\w+)\uE000/g,
    (_, name: string) => isolated(String(given[name])),
  );
}

/** Marks English that has no placeholders, for `t` to be given later. */
export function msg(english: string): Message {
  return english as Message;
}

export function withoutNote(english: string): string {
  return english.replace(/\|.*/, '');
}

/** What a compiled catalogue files a message under, in place of a second copy of its English. */
export function keyOf(english: string): string {
  let hash = 0;
  for (let index = 0; index < english.length; index++)
    hash = (hash * 131 + english.charCodeAt(index)) % 2_176_782_317;
  return hash.toString(36);
}

/** Arabic's digits run right to left across the punctuation between two numbers, unless a mark stops them. */
export function keptInOrder(text: string): string {
  return current().isRightToLeft ? text : text.replace(/[\u0660-\u0669](?![\u0660-\u066c])/g, '$&\u200e');
}

/** Does what `<bdi>` does, so that a name keeps its own direction inside a sentence. */
export function isolated(text: string): string {
  const { isRightToLeft } = current();
  if (!isRightToLeft && !RIGHT_TO_LEFT.test(text)) return text;
  // A list of names may have no letter outside them to go by, and runs the app's way.
  const ofApp = isRightToLeft ? '\u2067' : '\u2066';
  return `${text.startsWith('\u2068') ? ofApp : '\u2068'}${text}\u2069`;
}

export function listOf(items: readonly string[], mark = t(',|between the items of a list')): string {
  return items.map(isolated).join(`${mark} `);
}

/** What stands between short facts. Beside Arabic's digits, a middle dot would read as a zero. */
export function dot(): string {
  return t('·|between short facts');
}
