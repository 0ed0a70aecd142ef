import { inject, Injectable, signal } from '@angular/core';
import { withTimeout } from 'es-toolkit';
import type { Child } from '../../models/children/child';
import { SECOND } from '../../models/day';
import type { Recording } from '../../models/media/media';
import type { Phrase } from '../../models/speech/phrase';
import { type Utterance, utterancesOf } from '../../models/speech/utterance';
import { Voices } from '../device/voices';
import { Media } from '../media/media';

const START_WAIT_MS = 3 * SECOND;

/** Says lines one after another, each as its voice-over or else as speech. Screens reach it through `Speech`. */
@Injectable({ providedIn: 'root' })
export class Narrator {
  private readonly media = inject(Media);
  private readonly voices = inject(Voices);
  /** One element for every recording, since Safari lets only one that a tap has started play unasked. */
  private readonly audio = new Audio();
  private readonly unplayable = signal<ReadonlySet<string>>(new Set());

  canSay(child: Child, lines: readonly Phrase[]): boolean {
    return this.utterancesOf(child, lines).some(
      ({ voice, languages }) =>
        (voice && !this.unplayable().has(voice.file)) ||
        languages.some((language) => this.voices.speaks(language)),
    );
  }

  async say(child: Child, lines: readonly Phrase[], stopped: AbortSignal): Promise<void> {
    stopped.addEventListener('abort', () => this.audio.pause());
    for (const { text, voice, languages } of this.utterancesOf(child, lines)) {
      if (stopped.aborted) return;
      if (!voice || !(await this.play(voice, stopped))) await this.voices.speak(text, languages, stopped);
    }
  }

  private utterancesOf({ voiceLanguage }: Child, lines: readonly Phrase[]): Utterance[] {
    return utterancesOf(lines, voiceLanguage, this.voices.deviceLanguage);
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
