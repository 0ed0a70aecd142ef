import { inject, Injectable } from '@angular/core';
import type { Tint } from '../../models/routines/routine';
import { Settings } from '../settings/settings';
import { AppState } from './app-state';

interface Tune {
  readonly hertz: readonly number[];
  readonly secondsApart: number;
  readonly secondsEach: number;
}

const TUNES = {
  star: { hertz: [659, 784, 1047], secondsApart: 0.09, secondsEach: 0.5 },
  chime: { hertz: [587], secondsApart: 0, secondsEach: 2 },
  plant: { hertz: [784], secondsApart: 0, secondsEach: 0.4 },
  in: { hertz: [262, 330, 392], secondsApart: 1, secondsEach: 2 },
  out: { hertz: [392, 330, 262], secondsApart: 1.5, secondsEach: 2.5 },
} satisfies Record<string, Tune>;

declare global {
  interface Navigator {
    /** Only Safari has it. */
    readonly audioSession?: { type: 'auto' | 'playback' };
  }
}

const VOLUME = 0.14;
const BEDTIME_VOLUME = 0.05;
const SILENCE = 0.0001;

/** Soft sine tones, made on the spot so that no audio files ship. */
@Injectable({ providedIn: 'root' })
export class Sound {
  private readonly settings = inject(Settings);
  private context: AudioContext | undefined;
  private readonly playing = new Set<OscillatorNode>();
  /** Android keeps timers running in the background, so sounds are still asked for there. */
  private away = false;

  constructor() {
    const { left, returned } = inject(AppState);
    left.subscribe(() => {
      this.away = true;
      // iOS may never resume a context that went to the background, so the next sound opens a new one.
      void this.context?.close();
      this.context = undefined;
      for (const tone of this.playing) tone.onended = null;
      this.playing.clear();
      setSession('auto');
    });
    returned.subscribe(() => (this.away = false));
  }

  /** Opening the audio device takes several frames, so it is best done before a tap needs it. */
  prepare(): void {
    if (this.context || !this.audible()) return;
    this.sound({ hertz: [], secondsApart: 0, secondsEach: 0 }, 0).catch(() => undefined);
  }

  play(name: keyof typeof TUNES, tint: Tint): void {
    if (!this.audible()) return;
    this.sound(TUNES[name], tint === 'bedtime' ? BEDTIME_VOLUME : VOLUME).catch(() => undefined);
  }

  stop(): void {
    for (const tone of this.playing) tone.stop();
  }

  private audible(): boolean {
    return !this.away && this.settings.get('soundOn');
  }

  private async sound({ hertz, secondsApart, secondsEach }: Tune, volume: number): Promise<void> {
    const context = (this.context ??= new AudioContext());
    if (hertz.length > 0) setSession('playback');
    hertz.forEach((frequency, index) => {
      const start = context.currentTime + index * secondsApart;
      const tone = new OscillatorNode(context, { frequency });
      const envelope = new GainNode(context, { gain: 0 });
      envelope.gain
        .setValueAtTime(0, start)
        .linearRampToValueAtTime(volume, start + secondsEach / 20)
        .exponentialRampToValueAtTime(SILENCE, start + secondsEach);
      tone.connect(envelope).connect(context.destination);
      tone.onended = () => {
        this.playing.delete(tone);
        if (this.playing.size > 0) return;
        setSession('auto');
        // An idle context would keep the audio hardware awake.
        context.suspend().catch(() => undefined);
      };
      tone.start(start);
      tone.stop(start + secondsEach);
      this.playing.add(tone);
    });
    await (this.playing.size > 0 ? context.resume() : context.suspend());
  }
}

/**
 * An iPhone's silent switch mutes tones, but not speech or recordings, unless they count as playback.
 * That shuts out the microphone, so it lasts only as long as they do.
 */
function setSession(type: 'auto' | 'playback'): void {
  if (navigator.audioSession) navigator.audioSession.type = type;
}
