export interface Language {
  /** Its catalogue is `words/<tag>.po`. */
  readonly tag: string;
  /** In the language itself, so that its readers find it from any other. */
  readonly name: string;
  readonly isRightToLeft?: true;
}

/* eslint-disable words/translated */
export const ENGLISH: Language = { tag: 'en', name: 'English' };

export const LANGUAGES: readonly Language[] = [
  ENGLISH,
  { tag: 'es', name: 'Español' },
  { tag: 'pt-BR', name: 'Português' },
  { tag: 'fr', name: 'Français' },
  { tag: 'de', name: 'Deutsch' },
  { tag: 'ar', name: 'العربية', isRightToLeft: true },
];
/* eslint-enable words/translated */

/** The language that the app is in, and the device that it is on. */
export interface Speaking extends Language {
  /** Nobody chose it and it is not the device's, so the grown-up may read little of it. */
  readonly isStandIn: boolean;
  /** The device's own language and region. */
  readonly device: string;
}

/** "pt" for "pt-PT". */
export function baseOf(tag: string): string {
  return tag.toLowerCase().replace(/[^a-z].*/, '');
}

export function languageOf(tag: string): Language | undefined {
  return LANGUAGES.find((language) => baseOf(language.tag) === baseOf(tag));
}

/** A phone's own settings can give the app a language, `ofApp`, that is not the device's. */
export function speakingFor(chosen: string | null, device: string, ofApp = device): Speaking {
  const wanted = languageOf(chosen ?? '');
  const language = wanted ?? languageOf(ofApp) ?? ENGLISH;
  return {
    ...language,
    isStandIn: !wanted && language === ENGLISH && languageOf(device) === undefined,
    device,
  };
}

/** What to keep of a choice. The language that the app would be in anyway goes back to following the device. */
export function choiceToKeep(tag: string, device: string, ofApp: string): string | null {
  return speakingFor(null, device, ofApp).tag === tag ? null : tag;
}
