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
  /** What came out of the loudspeaker, as "voice: text". */
  readonly heard: string[] = [];

  constructor(private readonly phone) {}

  getSupportedVoices() {
    if (!this.started) throw new Error("Attempt to invoke 'java.util.Set.iterator()' on a null object");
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
    const speaker = this.#listed()[voice] ?? ofLanguage[0];
    if (!speaker.downloaded) throw new Error('Failed to read text.');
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
      : this.voices.toSorted((a, b) => (a.voiceURI < b.voiceURI ? -1 : 1));
  }

  #checkStarted() {
    if (this.started) return;
    throw Object.assign(new Error('Not yet initialized or not available on this device.'), {
      code: 'UNAVAILABLE',
    });
  }
}
