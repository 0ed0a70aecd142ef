export interface Voice {
  readonly voiceURI: string;
  readonly lang: string;
  readonly localService: boolean;
  readonly default: boolean;
}

/** Apple lists joke and robot voices beside its natural ones, and only their ids tell them apart. */
const NOVELTY = /speech\.synthesis\.voice|eloquence/;

/**
 * The best on-device voice for the device's language, or else for English, which the app's own
 * words are in. Network voices are never chosen, because they send the text away.
 */
export function chooseVoice<T extends Voice>(voices: readonly T[], deviceLanguage: string): T | undefined {
  const tagOf = (language: string): string => language.toLowerCase().replace('_', '-');
  const baseOf = (language: string): string | undefined => tagOf(language).split('-')[0];
  const rank = (voice: T): number =>
    (baseOf(voice.lang) === baseOf(deviceLanguage) ? 8 : 0) +
    (NOVELTY.test(voice.voiceURI) ? 0 : 4) +
    (tagOf(voice.lang) === tagOf(deviceLanguage) ? 2 : 0) +
    (voice.default ? 1 : 0);
  return voices
    .filter((voice) => voice.localService && [baseOf(deviceLanguage), 'en'].includes(baseOf(voice.lang)))
    .sort((a, b) => rank(b) - rank(a))[0];
}
