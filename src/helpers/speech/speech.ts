import { inject, Injectable, signal } from '@angular/core';
import { withTimeout } from 'es-toolkit/promise';
import type { Child } from '../../models/children/child';
import { SECOND } from '../../models/day';
import type { Recording } from '../../models/media/media';
import type { Phrase } from '../../models/speech/phrase';
import { type Utterance, utterancesOf } from '../../models/speech/utterance';
import { AppState } from '../device/app-state';
import { Voices } from '../device/voices';
import { noteError } from '../errors';
import { Media } from '../media/media';
import { Settings } from '../settings/settings';
import { LOADED_SPEECH } from './loaded-speech';

const START_WAIT_MS = 3 * SECOND;

/** Says phrases one after another, each as its voice-over or else with a voice. Never awaited, and never throws. */
@Injectable({ providedIn: 'root' })
export class Speech {
  private readonly media = inject(Media);
  private readonly settings = inject(Settings);
  private readonly voices = inject(Voices);
  /** One element for every recording, since Safari lets only one that a tap has started play unasked. */
  private readonly audio = new Audio();
  private readonly unplayable = signal<ReadonlySet<string>>(new Set());
  private speaking = new AbortController();
  /** Settles once the screen's own words have been said or stopped. */
  private said = Promise.resolve();
  private interjecting = new AbortController();
  private interjected = Promise.resolve();
  private away = false;
  /** What was asked for in the background. */
  private waiting: Parameters<Speech['say']> | null = null;

  constructor() {
    inject(LOADED_SPEECH).set(this);
    const { left, returned } = inject(AppState);
    left.subscribe(() => {
      this.away = true;
      this.interjecting.abort();
      this.interjecting = new AbortController();
      this.stop();
    });
    returned.subscribe(() => {
      this.away = false;
      if (this.waiting) this.say(...this.waiting);
    });
  }

  /** Speaks unasked, if the child has read-aloud on and sound is on. */
  announce(child: Child, phrases: readonly Phrase[]): void {
    if (this.readsTo(child)) this.say(child, phrases);
    else this.stop();
  }

  /**
   * Announces something that belongs to no screen. It waits for what is being said, and then asks for its words.
   * Only the background cuts it short: a new screen's words wait for it.
   */
  interject(child: Child, words: () => readonly Phrase[]): void {
    this.interjected = Promise.all([this.said, this.interjected, this.voices.warmedUp])
      .then(() => {
        const phrases = words();
        return this.sayEach(child, this.readsTo(child) ? phrases : [], this.interjecting.signal);
      })
      .catch(noteError);
  }

  /** False if the speaker button would do nothing. A template that calls it is refreshed when that changes. */
  canSay(child: Child, phrases: readonly Phrase[]): boolean {
    return this.utterancesOf(child, phrases).some(
      ({ voice, languages }) =>
        (voice && !this.unplayable().has(voice.file)) ||
        languages.some((language) => this.voices.speaks(language)),
    );
  }

  say(child: Child, phrases: readonly Phrase[]): void {
    this.stop();
    if (this.away) this.waiting = [child, phrases];
    else {
      const { signal } = this.speaking;
      this.said = this.interjected.then(() => this.sayEach(child, phrases, signal)).catch(noteError);
    }
  }

  stop(): void {
    this.waiting = null;
    this.speaking.abort();
    this.audio.pause();
    this.said = Promise.resolve();
    this.speaking = new AbortController();
  }

  private readsTo(child: Child): boolean {
    return child.readAloud && this.settings.get('soundOn');
  }

  private async sayEach(child: Child, phrases: readonly Phrase[], stopped: AbortSignal): Promise<void> {
    // Choosing a voice is no part of drawing the screen that speaks.
    await this.voices.started;
    for (const { text, voice, languages } of this.utterancesOf(child, phrases)) {
      if (stopped.aborted) return;
      if (!voice || !(await this.play(voice, stopped))) await this.voices.speak(text, languages, stopped);
    }
  }

  private utterancesOf({ voiceLanguage }: Child, phrases: readonly Phrase[]): Utterance[] {
    return utterancesOf(phrases, voiceLanguage, this.voices.deviceLanguage);
  }

  /** False if the words still need saying. */
  private async play({ file }: Recording, stopped: AbortSignal): Promise<boolean> {
    try {
      const url = await withTimeout(() => this.media.urlOf(file), START_WAIT_MS);
      if (stopped.aborted) return true;
      if (!url) throw new DOMException('The recording is missing.', 'NotSupportedError');
      this.audio.src = url;
      await withTimeout(() => this.audio.play(), START_WAIT_MS);
      return await new Promise((resolve) => {
        this.audio.onpause = () => resolve(true);
        this.audio.onerror = () => resolve(false);
      });
    } catch (error) {
      if (stopped.aborted) return true;
      this.audio.pause();
      // Unlike a slow start, or a browser's refusal before the first tap, this will happen again.
      if ((error as Error).name === 'NotSupportedError') {
        this.unplayable.update((files) => new Set([...files, file]));
      }
      return false;
    }
  }
}
