/** What keeps a catalogue from being shipped. Lingui itself passes a wrong placeholder and a missing plural form. */
import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';
import { difference, range, uniq } from 'es-toolkit';
import { NUMBER_NAMES } from '../src/models/words';

type Placeholder = [name: string, type?: string, forms?: Record<string, Token[] | undefined>];
type Token = string | Placeholder;

function placeholdersIn(tokens: readonly Token[]): Placeholder[] {
  return tokens.flatMap((token) =>
    typeof token === 'string'
      ? []
      : [token, ...Object.values(token[2] ?? {}).flatMap((form) => placeholdersIn(form ?? []))],
  );
}

const placeholdersOf = (message: string): Placeholder[] =>
  placeholdersIn(compileMessageOrThrow(message) as Token[]);

const namesOf = (placeholders: readonly Placeholder[]): string[] => uniq(placeholders.map(([name]) => name));

/** A form such as `=0` stands in for a category that holds no other number. Millions take `other`. */
function formProblems([name, , forms = {}]: Placeholder, rules: Intl.PluralRules): string[] {
  const given = Object.keys(forms).filter((form) => forms[form] && !/^\d+$/.test(form));
  const needed = range(200).flatMap((count) => (count in forms ? [] : rules.select(count)));
  return [
    ...difference(uniq([...needed, 'other']), given).map((form) => `{${name}} lacks the form "${form}"`),
    ...difference(given, rules.resolvedOptions().pluralCategories as string[]).map(
      (form) => `{${name}} has no use for the form "${form}"`,
    ),
  ];
}

function messageProblems(english: string, translation: string, rules: Intl.PluralRules): string[] {
  const [wanted, used] = [placeholdersOf(english), placeholdersOf(translation)];
  const counts = [...NUMBER_NAMES, ...namesOf(wanted.filter(([, type]) => type))];
  const plurals = used.filter(([, type]) => type);
  return [
    ...difference(namesOf(wanted), namesOf(used)).map((name) => `{${name}} is left out`),
    ...difference(namesOf(used), namesOf(wanted)).map((name) => `{${name}} is not in the English`),
    ...difference(namesOf(plurals), counts).map((name) => `{${name}} may not be a number`),
    ...difference(namesOf(wanted.filter(([, type]) => type)), namesOf(plurals)).map(
      (name) => `{${name}} has no plural forms`,
    ),
    ...plurals.flatMap((plural) => formProblems(plural, rules)),
  ];
}

export function catalogueProblems(
  tag: string,
  messages: readonly string[],
  translations: Readonly<Record<string, string>>,
): string[] {
  const rules = new Intl.PluralRules(tag);
  const problemsOf = (english: string): string[] => {
    const translation = translations[english];
    if (translation === undefined) return ['it is not translated'];
    try {
      return messageProblems(english, translation, rules);
    } catch {
      return ['it is not valid ICU'];
    }
  };
  return [
    ...messages.flatMap((english) => problemsOf(english).map((problem) => `${english}: ${problem}`)),
    ...difference(Object.keys(translations), messages).map((english) => `${english}: it is not used`),
  ];
}
