import { readFileSync } from 'node:fs';

const JAVA =
  'node_modules/@capacitor-community/text-to-speech/android/src/main/java/com/getcapacitor/community/tts/TextToSpeech.java';

/** As published, the plugin lists voices that are not downloaded. It leaves them out only with its patch. */
const LISTS_ABSENT_VOICES = !readFileSync(JAVA, 'utf8').includes('KEY_FEATURE_NOT_INSTALLED');

export const voice = (voiceURI: string, lang: string, more = {}) => ({
  voiceURI,
  lang,
  localService: true,
  downloaded: true,
  ...more,
});

/**
 * Follows the plugin's Java and Swift. Every method of this class is one of the plugin's, so tests
 * steer it through its fields.
 */
export default class TextToSpeech {
  voices = [voice('network', 'en-GB', { localService: false }), voice('on-device', 'en-GB')];
  /** Android binds its engine some time after launch. */
  started = true;
  /** While true, an utterance lasts until `finish()` or an interruption. */
  slow = false;
  finish: (() => void) | null = null;
  /** While true, the engine has died: it lists nothing and says nothing. */
  broken = false;
  /** How many of the next utterances fail. */
  failures = 0;
  /** What came out of the loudspeaker, as "voice: text". */
  readonly heard: string[] = [];

  constructor(private readonly phone) {}

  getSupportedVoices() {
    if (!this.started || this.broken)
      throw new Error("Attempt to invoke 'java.util.Set.iterator()' on a null object");
    return {
      voices: this.#listed().map(({ voiceURI, lang, localService }) => ({
        voiceURI,
        name: voiceURI,
        lang,
        localService,
        default: false,
      })),
    };
  }

  async speak({ text = '', lang = 'en-US', voice = -1 }) {
    this.#checkStarted();
    // The language is checked even when a voice is named, and only in the engine's own spelling.
    const ofLanguage = this.voices.filter((each) => each.lang.split('-')[0] === lang.split('-')[0]);
    if (ofLanguage.length === 0) throw new Error('This language is not supported.');
    this.stop();
    // Without a good index the engine picks a voice itself, which on Android may be a network one.
    const asked = this.#listed()[voice] ?? ofLanguage[0];
    if (this.broken || this.failures-- > 0) throw new Error('Failed to read text.');
    // Android does not fail on a voice that is not downloaded. It makes do with another, which may be online.
    const speaker = asked.downloaded ? asked : { voiceURI: 'network' };
    this.heard.push(`${speaker.voiceURI}: ${text}`);
    if (this.slow) await new Promise<void>((resolve) => (this.finish = resolve));
    this.finish = null;
  }

  stop() {
    this.#checkStarted();
    // iOS resolves the interrupted call as if it had finished. Android forgets it.
    if (this.phone.platform === 'ios') this.finish?.();
    this.finish = null;
  }

  #listed() {
    return this.phone.platform === 'ios'
      ? this.voices.filter(({ localService, downloaded }) => localService && downloaded)
      : this.voices
          .filter(({ downloaded }) => downloaded || LISTS_ABSENT_VOICES)
          .toSorted((a, b) => (a.voiceURI < b.voiceURI ? -1 : 1));
  }

  #checkStarted() {
    if (this.started) return;
    throw Object.assign(new Error('Not yet initialized or not available on this device.'), {
      code: 'UNAVAILABLE',
    });
  }
}
