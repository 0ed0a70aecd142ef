import { inject, Injectable } from '@angular/core';
import { TextToSpeech } from '@capacitor-community/text-to-speech';
import type { Child } from '../../models/child';
import type { Line } from '../../models/line';
import { chooseVoice } from '../../models/voice';
import { AppState } from './app-state';
import { Settings, SOUND_ON } from '../settings';

const GENTLE_RATE = 0.9;

/** Never awaited and never throws: speech can be missing, fail, or on Android never settle. */
@Injectable({ providedIn: 'root' })
export class Speech {
  private readonly settings = inject(Settings);
  private turn = 0;

  constructor() {
    inject(AppState).left.subscribe(() => this.stop());
  }

  /** Speaks unasked, if the child has read-aloud on and sound is on. */
  announce(child: Child, lines: readonly Line[]): void {
    if (child.readAloud && this.settings.get(SOUND_ON)) this.say(child, lines);
    else this.stop();
  }

  /** False if the speaker button would do nothing. A template that calls it is refreshed when that changes. */
  canSay(_child: Child, lines: readonly Line[]): boolean {
    return lines.length > 0;
  }

  say(_child: Child, lines: readonly Line[]): void {
    this.speak(lines.map(({ text }) => text).join('. '), ++this.turn).catch(() => undefined);
  }

  stop(): void {
    this.turn++;
    TextToSpeech.stop().catch(() => undefined);
  }

  private async speak(text: string, turn: number): Promise<void> {
    // The plugin takes a voice by its index, which shifts when one is installed, so ask each time.
    const { voices } = await TextToSpeech.getSupportedVoices();
    const voice = chooseVoice(voices, navigator.language);
    if (!voice || turn !== this.turn) return;
    await TextToSpeech.speak({ text, lang: voice.lang, voice: voices.indexOf(voice), rate: GENTLE_RATE });
  }
}
