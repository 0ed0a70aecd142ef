import { SECOND } from '../day';
import { baseOf } from '../languages';
import { appLanguage } from '../words';

export interface Voice {
  readonly voiceURI: string;
  readonly lang: string;
  readonly localService: boolean;
  readonly default: boolean;
}

/** Stands for whichever language the device has a voice for. */
export const ANY_LANGUAGE = '*';

/** Apple lists joke and robot voices beside its natural ones, and only their ids tell them apart. */
const NOVELTY = /speech\.synthesis\.voice|eloquence/;

/** Names for one spoken language that `Intl` keeps apart. */
const SAME_LANGUAGE: Readonly<Record<string, string>> = { no: 'nb', yue: 'zh' };

/** Engines write "en-GB" as "en_GB", "EN-gb", "eng-GBR" or "en_GB_#Latn", and Hebrew as "iw". */
export function localeOf(tag: string): Intl.Locale {
  const [first = '', ...rest] = tag.split(/[^a-z\d]+/i);
  const { language } = new Intl.Locale(/^[a-z]{2,3}$/i.test(first) ? first : 'zxx');
  const region = rest.map((part) => /^(?:([a-z]{2})[a-z]?|(\d{3}))$/i.exec(part)).find(Boolean);
  return new Intl.Locale(SAME_LANGUAGE[language] ?? language, { region: region?.[1] ?? region?.[2] });
}

/** For the app's own words: the first of these that is a kind of its language, so that the accent is familiar. */
export function appVoiceLanguage(...languages: readonly string[]): string {
  return languages.find((tag) => localeOf(tag).language === baseOf(appLanguage())) ?? appLanguage();
}

/** The voices that speak a language, best first. Never a network voice, which sends the text away. */
export function voicesFor<T extends Voice>(voices: readonly T[], language: string): T[] {
  const wanted = localeOf(language);
  // Android marks no default.
  const mainRegion = new Intl.Locale(wanted.language).maximize().region;
  const rank = (voice: T): number =>
    (NOVELTY.test(voice.voiceURI) ? 0 : 8) +
    (wanted.region && localeOf(voice.lang).region === wanted.region ? 4 : 0) +
    (voice.default ? 2 : 0) +
    (localeOf(voice.lang).region === mainRegion ? 1 : 0);
  return voices
    .filter(
      (voice) =>
        voice.localService &&
        (language === ANY_LANGUAGE || localeOf(voice.lang).language === wanted.language),
    )
    .sort((a, b) => rank(b) - rank(a));
}

/** Longer than the slowest voice takes. An engine that has not finished by then has hung. */
export function patienceFor(text: string): number {
  return 4 * SECOND + (text.length * SECOND) / 4;
}
