import { inject, Injectable, Injector, signal } from '@angular/core';
import type { Child } from '../../models/children/child';
import type { Phrase } from '../../models/speech/phrase';
import { afterPaint } from '../after-paint';
import { AppState } from '../device/app-state';
import { noteError } from '../errors';
import { Settings, SOUND_ON } from '../settings/settings';
import type { Narrator } from './narrator';

/**
 * Never awaited and never throws. The first screen imports this file, so all the work is the
 * narrator's, which is loaded once that screen has been drawn.
 */
@Injectable({ providedIn: 'root' })
export class Speech {
  private readonly settings = inject(Settings);
  private readonly narrator = signal<Narrator | null>(null);
  private turn = new AbortController();
  private away = false;
  /** What was asked for before the narrator came, or in the background. */
  private waiting: Parameters<Speech['say']> | null = null;

  constructor() {
    const injector = inject(Injector);
    const { left, returned } = inject(AppState);
    left.subscribe(() => {
      this.away = true;
      this.stop();
    });
    returned.subscribe(() => {
      this.away = false;
      this.catchUp();
    });
    const load = async (): Promise<void> => {
      this.narrator.set(injector.get((await import('./narrator')).Narrator));
      this.catchUp();
    };
    afterPaint(() => void load().catch(noteError));
  }

  /** Speaks unasked, if the child has read-aloud on and sound is on. */
  announce(child: Child, lines: readonly Phrase[]): void {
    if (child.readAloud && this.settings.get(SOUND_ON)) this.say(child, lines);
    else this.stop();
  }

  /** False if the speaker button would do nothing. A template that calls it is refreshed when that changes. */
  canSay(child: Child, lines: readonly Phrase[]): boolean {
    return this.narrator()?.canSay(child, lines) ?? false;
  }

  say(child: Child, lines: readonly Phrase[]): void {
    this.stop();
    const narrator = this.narrator();
    if (narrator && !this.away) narrator.say(child, lines, this.turn.signal).catch(noteError);
    else this.waiting = [child, lines];
  }

  stop(): void {
    this.waiting = null;
    this.turn.abort();
    this.turn = new AbortController();
  }

  private catchUp(): void {
    if (this.waiting) this.say(...this.waiting);
  }
}
