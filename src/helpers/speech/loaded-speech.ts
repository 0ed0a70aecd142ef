import { InjectionToken, signal } from '@angular/core';
import type { Speech } from './speech';

/** How the first screen reaches speech, whose code loads only after that screen has been drawn. */
export const LOADED_SPEECH = new InjectionToken('LOADED_SPEECH', {
  factory: () => signal<Speech | null>(null),
});
