import { inject, Injectable, signal } from '@angular/core';
import { TextToSpeech } from '@capacitor-community/text-to-speech';
import { Capacitor } from '@capacitor/core';
import { sortBy } from 'es-toolkit/array';
import { delay, withTimeout } from 'es-toolkit/promise';
import { SECOND } from '../../models/day';
import { patienceFor, type Voice, voicesFor } from '../../models/speech/voice';
import { afterPaint } from '../after-paint';
import { AppState } from './app-state';

const GENTLE_RATE = 0.9;
const LIST_WAIT_MS = 2 * SECOND;
const WARM_UP_MS = 5 * SECOND;
const WARM_UP_POLL_MS = 100;

/** The device's speech engine. It can be missing, late, fail or hang, so nothing here throws or waits for ever. */
@Injectable({ providedIn: 'root' })
export class Voices {
  private readonly listed = signal<readonly Voice[]>([]);
  /** Voices whose last try failed. They come after the others of their language, and are never given up. */
  private readonly failed = new Set<string>();
  private readonly warm = signal(false);
  /** The engine is left alone until the first screen has been drawn. */
  readonly started = new Promise<void>(afterPaint);
  readonly warmedUp = this.warmUp();

  readonly all = this.listed.asReadonly();
  /** False while an empty list may only mean that the engine is still starting. */
  readonly known = this.warm.asReadonly();

  constructor() {
    // The grown-up may have left to install a voice.
    inject(AppState).returned.subscribe(() => {
      this.failed.clear();
      void this.list();
    });
    // Android's WebView has no speech of its own.
    if ('speechSynthesis' in globalThis)
      speechSynthesis.addEventListener('voiceschanged', () => void this.list());
  }

  get deviceLanguage(): string {
    return navigator.language;
  }

  speaks(language: string): boolean {
    return voicesFor(this.listed(), language).length > 0;
  }

  /** Tries the voices of each language in turn, until one speaks or `stopped` aborts. */
  async speak(text: string, languages: readonly string[], stopped: AbortSignal): Promise<void> {
    await this.warmedUp;
    // The plugin takes a voice by its index, which shifts when one is installed, so ask each time.
    const voices = await this.list();
    const candidates = languages.flatMap((language) =>
      sortBy(voicesFor(voices, language), [({ voiceURI }) => this.failed.has(voiceURI)]),
    );
    const stop = (): void => void TextToSpeech.stop().catch(() => undefined);
    stopped.addEventListener('abort', stop);
    for (const voice of new Set(candidates)) {
      if (stopped.aborted || (await this.attempt(text, voice, voices.indexOf(voice), stopped))) break;
    }
    // The engine has one `stop`, which by then would cut off somebody else's words.
    stopped.removeEventListener('abort', stop);
  }

  /** False if the voice is at fault, so that another is worth trying. */
  private async attempt(text: string, voice: Voice, index: number, stopped: AbortSignal): Promise<boolean> {
    const failed = await Promise.race([
      TextToSpeech.speak({ text, lang: voice.lang, voice: index, rate: GENTLE_RATE }).then(
        () => false,
        // A browser rejects when it is interrupted, and before the page's first tap.
        (event: unknown) => !stopped.aborted && (event as SpeechSynthesisErrorEvent).error !== 'not-allowed',
      ),
      // On Android an interrupted call never settles.
      delay(patienceFor(text), { signal: stopped }).then(
        () => false,
        () => false,
      ),
    ]);
    if (failed) this.failed.add(voice.voiceURI);
    else if (!stopped.aborted) this.failed.delete(voice.voiceURI);
    return !failed;
  }

  /** Browsers fill their list late, and Android rejects, with no event to wait for, until its engine has started. */
  private async warmUp(): Promise<void> {
    await this.started;
    const poll = async (): Promise<void> => {
      while (!this.warm() && !(await this.list()).some((voice) => voice.localService)) {
        await delay(WARM_UP_POLL_MS);
      }
    };
    await Promise.race([poll(), delay(WARM_UP_MS)]);
    this.warm.set(true);
  }

  /** Empty if the engine does not answer. The voices that it listed before are still offered then. */
  private async list(): Promise<readonly Voice[]> {
    const voices = await withTimeout(currentVoices, LIST_WAIT_MS).catch(() => null);
    if (!voices) return [];
    this.listed.set([...voices]);
    return this.listed();
  }
}

/** The plugin's web half keeps the first list that it saw, and looks again only once that array is empty. */
async function currentVoices(): Promise<Voice[]> {
  const { voices } = await TextToSpeech.getSupportedVoices();
  if (Capacitor.isNativePlatform() || voices.length === speechSynthesis.getVoices().length) return voices;
  voices.length = 0;
  return (await TextToSpeech.getSupportedVoices()).voices;
}
