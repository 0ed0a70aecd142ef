import { SECOND } from '../day';

export interface Voice {
  readonly voiceURI: string;
  readonly lang: string;
  readonly localService: boolean;
  readonly default: boolean;
}

/** Apple lists joke and robot voices beside its natural ones, and only their ids tell them apart. */
const NOVELTY = /speech\.synthesis\.voice|eloquence/;

/** Names for one spoken language that `Intl` keeps apart. */
const SAME_LANGUAGE: Readonly<Record<string, string>> = { no: 'nb', yue: 'zh' };

/** Engines write "en-GB" as "en_GB", "EN-gb", "eng-GBR" or "en_GB_#Latn", and Hebrew as "iw". */
function localeOf(tag: string): Intl.Locale {
  const [first = '', ...rest] = tag.split(/[^a-z\d]+/i);
  const { language } = new Intl.Locale(/^[a-z]{2,3}$/i.test(first) ? first : 'zxx');
  const region = rest.map((part) => /^(?:([a-z]{2})[a-z]?|(\d{3}))$/i.exec(part)).find(Boolean);
  return new Intl.Locale(SAME_LANGUAGE[language] ?? language, { region: region?.[1] ?? region?.[2] });
}

/** The language of the app's own words: the first of these that is a kind of English, so that the accent is familiar. */
export function englishFor(...languages: readonly string[]): string {
  return languages.find((tag) => localeOf(tag).language === 'en') ?? 'en';
}

/** The voices that speak a language, best first. Never a network voice, which sends the text away. */
export function voicesFor<T extends Voice>(voices: readonly T[], language: string): T[] {
  const wanted = localeOf(language);
  // Android marks no default and lists voices that are not downloaded. The main region's usually is.
  const mainRegion = new Intl.Locale(wanted.language).maximize().region;
  const rank = (voice: T): number =>
    (NOVELTY.test(voice.voiceURI) ? 0 : 8) +
    (wanted.region && localeOf(voice.lang).region === wanted.region ? 4 : 0) +
    (voice.default ? 2 : 0) +
    (localeOf(voice.lang).region === mainRegion ? 1 : 0);
  return voices
    .filter((voice) => voice.localService && localeOf(voice.lang).language === wanted.language)
    .sort((a, b) => rank(b) - rank(a));
}

/** Such as "German (Austria)". */
export function nameOfLanguage(tag: string): string {
  const names = new Intl.DisplayNames('en', { type: 'language', languageDisplay: 'standard' });
  return names.of(localeOf(tag).baseName) ?? tag;
}

export interface LanguageChoice {
  readonly tag: string;
  readonly name: string;
}

/** The languages with an offline voice, by name. One chosen earlier stays, even if its voice has gone. */
export function languageChoices(voices: readonly Voice[], chosen: string | null): LanguageChoice[] {
  const offline = voices.filter((voice) => voice.localService).map((voice) => localeOf(voice.lang).baseName);
  return [...new Set(chosen ? [...offline, chosen] : offline)]
    .filter((tag) => !tag.startsWith('zxx'))
    .map((tag) => ({ tag, name: nameOfLanguage(tag) }))
    .sort((a, b) => a.name.localeCompare(b.name, 'en'));
}

/** Something that any language can say: its own name, and counting to three. */
export function sampleOf(tag: string): string {
  const { language } = localeOf(tag);
  return `${new Intl.DisplayNames(language, { type: 'language' }).of(language) ?? ''}. 1, 2, 3.`;
}

/** What a grown-up needs to know about missing voices, given which languages can be spoken. */
export function voiceProblem(language: string, speaks: (language: string) => boolean): string | null {
  const name = nameOfLanguage(localeOf(language).language);
  const remedy = 'Add one in this device’s text-to-speech settings, or record your own voice on each task.';
  if (speaks(language)) {
    return speaks('en')
      ? null
      : `No offline voice is installed for English, so starter tasks and the app’s own words are not read aloud. ${remedy}`;
  }
  return speaks('en')
    ? `No offline voice is installed for ${name}, so an English voice reads what it can. ${remedy}`
    : `No offline voice is installed for ${name}, so nothing is read aloud. ${remedy}`;
}

/** Longer than the slowest voice takes. An engine that has not finished by then has hung. */
export function patienceFor(text: string): number {
  return 4 * SECOND + (text.length * SECOND) / 4;
}
