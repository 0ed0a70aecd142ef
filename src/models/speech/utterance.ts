import type { Recording } from '../media/media';
import { PICTURE_TITLES } from '../pictures/picture-catalogue';
import { STARTER_WORDS } from '../routines/starter-routine';
import type { Phrase } from './phrase';
import { englishFor } from './voice';

/** What is played or spoken in one go. */
export interface Utterance {
  readonly text: string;
  readonly voice: Recording | null;
  /** To try in turn. */
  readonly languages: readonly string[];
}

/** Titles and steps that the app filled in. They are English until a grown-up changes them. */
const FILLED_IN: ReadonlySet<string> = new Set([...Object.values(PICTURE_TITLES), ...STARTER_WORDS]);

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
    const first = typed && !FILLED_IN.has(text) ? language : english;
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
