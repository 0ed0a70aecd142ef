import { baseOf } from '../languages';
import { appLanguage, t } from '../words';
import { ANY_LANGUAGE, localeOf, type Voice } from './voice';

// What the Child Editor says of the device's voices.

/** Such as "German (Austria)". */
export function nameOfLanguage(tag: string): string {
  const names = new Intl.DisplayNames(appLanguage(), { type: 'language', languageDisplay: 'standard' });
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
    .sort((a, b) => a.name.localeCompare(b.name, appLanguage()));
}

/** Something that any language can say: its own name, and counting to three. */
export function sampleOf(tag: string): string {
  const { language } = localeOf(tag);
  return `${new Intl.DisplayNames(language, { type: 'language' }).of(language) ?? ''}. 1, 2, 3.`;
}

/** What a grown-up needs to know about missing voices, given which languages can be spoken. */
export function voiceProblem(language: string, speaks: (language: string) => boolean): string | null {
  if (speaks(language) && speaks(appLanguage())) return null;
  const name = nameOfLanguage(localeOf(language).language);
  const remedy = t(
    'Add one in this device’s text-to-speech settings, or record your own voice on each task.',
  );
  if (speaks(language))
    return `${t('No offline voice is installed for {name}, so another voice reads starter tasks and the app’s own words.', { name: nameOfLanguage(baseOf(appLanguage())) })} ${remedy}`;
  return speaks(ANY_LANGUAGE)
    ? `${t('No offline voice is installed for {name}, so another voice reads what it can.', { name })} ${remedy}`
    : `${t('No offline voice is installed for {name}, so nothing is read aloud.', { name })} ${remedy}`;
}
