import { i18n } from '@lingui/core';
import { mapValues } from 'es-toolkit/object';

/** English that `msg` has marked, and that `t` has yet to put into the app's language. */
export type Message = string & { readonly isMessage: true };

type Name<Text> = Text extends `${string}${' ' | '#' | '{'}${string}` ? never : Text;
type NameOpening<Text> = Text extends `${infer Inside}}${string}`
  ? Name<Inside extends `${infer Counted}, plural,${string}` ? Counted : Inside>
  : never;
type Placeholder<Text> = Text extends `${string}{${infer Rest}`
  ? NameOpening<Rest> | Placeholder<Rest>
  : never;
type Values<Text> = [Placeholder<Text>] extends [never]
  ? []
  : [{ readonly [Key in Placeholder<Text>]: string | number }];

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/**
 * The app's words for a whole sentence of English, which is written out in the call so that it can be
 * extracted. No language is loaded yet when constants are made, so those hold a `msg` instead.
 */
export function t<Text extends string>(
  english: string extends Text ? never : Text,
  ...[values]: Values<Text>
): string {
  if (!values && !(english in i18n.messages)) return english;
  const given: Readonly<Record<string, string | number>> = values ?? {};
  // Lingui reads `\x41` in a value as an escape, so text goes in only once Lingui has finished.
  const markers = mapValues(given, (value, name) =>
    typeof value === 'string' ? `\uE000${name}\uE000` : value,
  );
  return i18n
    ._(english, markers)
    .replace(/\uE000(\w+)\uE000/g, (_, name: string) => isolated(String(given[name])));
}

/** Marks English that has no placeholders, for `t` to be given later. */
export function msg(english: string): Message {
  return english as Message;
}

export function appLanguage(): string {
  return i18n.locale;
}

/** Does what `<bdi>` does, so that a name keeps its own direction inside a sentence. */
function isolated(text: string): string {
  return RIGHT_TO_LEFT.test(text) ? `\u2068${text}\u2069` : text;
}
