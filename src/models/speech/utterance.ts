import type { Recording } from '../media/media';
import type { Phrase } from './phrase';
import { ANY_LANGUAGE, englishFor } from './voice';

/** What is played or spoken in one go. */
export interface Utterance {
  readonly text: string;
  readonly voice: Recording | null;
  /** To try in turn. */
  readonly languages: readonly string[];
}

/** Any voice makes something of Latin letters, which is better than silence. Other scripts need their own. */
const LATIN = /\p{Script=Latin}/u;

/** Neighbouring phrases for the same voice are joined, because an engine pauses long between two requests. */
export function utterancesOf(
  phrases: readonly Phrase[],
  voiceLanguage: string | null,
  deviceLanguage: string,
): Utterance[] {
  const language = voiceLanguage ?? deviceLanguage;
  const english = englishFor(language, deviceLanguage);
  const utterances: Utterance[] = [];
  for (const { text, voice = null, typed } of phrases) {
    const first = typed ? language : english;
    const languages =
      LATIN.test(text) || !typed || first === english
        ? [...new Set([first, english, deviceLanguage, ANY_LANGUAGE])]
        : [first];
    const last = utterances.at(-1);
    if (last && !last.voice && !voice && last.languages.join() === languages.join()) {
      utterances.splice(-1, 1, {
        ...last,
        text: `${last.text}${/[.!?]$/.test(last.text) ? '' : '.'} ${text}`,
      });
    } else {
      utterances.push({ text, voice, languages });
    }
  }
  return utterances;
}
