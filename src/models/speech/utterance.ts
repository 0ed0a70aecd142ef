import type { Recording } from '../media/media';
import type { Phrase } from './phrase';
import { englishFor } from './voice';

/** What is played or spoken in one go. */
export interface Utterance {
  readonly text: string;
  readonly voice: Recording | null;
  /** To try in turn. */
  readonly languages: readonly string[];
}

/** An English voice makes something of any Latin letters, and nothing of other scripts. */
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
    const languages = first !== english && LATIN.test(text) ? [first, english] : [first];
    const last = utterances.at(-1);
    if (last && !last.voice && !voice && last.languages.join() === languages.join()) {
      utterances.splice(-1, 1, { ...last, text: `${last.text}. ${text}` });
    } else {
      utterances.push({ text, voice, languages });
    }
  }
  return utterances;
}
