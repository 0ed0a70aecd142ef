import { InjectionToken, signal } from '@angular/core';
import type { Child } from '../../models/children/child';
import type { Phrase } from '../../models/speech/phrase';

interface LoadedSpeech {
  announce(child: Child, phrases: readonly Phrase[]): void;
  stop(): void;
}

/** How the first screen reaches `Speech`, whose code loads only after that screen has been drawn. */
export const LOADED_SPEECH = new InjectionToken('LOADED_SPEECH', {
  factory: () => signal<LoadedSpeech | null>(null),
});
