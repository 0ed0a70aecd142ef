import type { Recording } from '../media/media';
import { appLanguage } from '../words';
import type { Phrase } from './phrase';
import { ANY_LANGUAGE, appVoiceLanguage, localeOf } from './voice';

/** What is played or spoken in one go. */
export interface Utterance {
  readonly text: string;
  readonly voice: Recording | null;
  /** To try in turn. */
  readonly languages: readonly string[];
}

/** Any voice makes something of Latin letters, which is better than silence. Other scripts need their own. */
const LATIN = /\p{Script=Latin}/u;
const ARABIC = /\p{Script=Arabic}/u;

const DIRECTION_MARKS = /[\u200e\u2066-\u2069]/g;

const scriptOf = (tag: string): string | undefined => localeOf(tag).maximize().script;

/** Arabic typed into the Arabic app would be silence from the voice of an English device. */
function needsAppScript(text: string): boolean {
  return ARABIC.test(text) && !LATIN.test(text) && scriptOf(appLanguage()) === 'Arab';
}

/** Neighbouring phrases for the same voice are joined, because an engine pauses long between two requests. */
export function utterancesOf(
  phrases: readonly Phrase[],
  voiceLanguage: string | null,
  deviceLanguage: string,
): Utterance[] {
  const language = voiceLanguage ?? deviceLanguage;
  const own = appVoiceLanguage(language, deviceLanguage);
  const utterances: Utterance[] = [];
  for (const { text: shown, voice = null, typed } of phrases) {
    const text = shown.replace(DIRECTION_MARKS, '');
    const isForApp = needsAppScript(text);
    const goesToOwn = isForApp && !voiceLanguage && scriptOf(deviceLanguage) !== scriptOf(own);
    const first = typed && !goesToOwn ? language : own;
    const languages =
      LATIN.test(text) || first === own
        ? [...new Set([first, own, deviceLanguage, ANY_LANGUAGE])]
        : [first, ...(isForApp ? [own] : [])];
    const last = utterances.at(-1);
    if (last && !last.voice && !voice && last.languages.join() === languages.join()) {
      utterances.splice(-1, 1, {
        ...last,
        text: `${last.text}${/[.!?؟]$/.test(last.text) ? '' : '.'} ${text}`,
      });
    } else {
      utterances.push({ text, voice, languages });
    }
  }
  return utterances;
}
