import { signal } from '@angular/core';
import { noteError } from '../../../helpers/errors';
import { withWords } from '../../../helpers/words';
import type { Choices } from '../../../models/garden/choices';
import { FULL_GARDEN_RUNS } from '../../../models/garden/garden';
import type { Tint } from '../../../models/routines/routine';
import type { Glimpse, glimpseOf } from './place-glimpse';

const loaded = signal<typeof glimpseOf | null>(null);

/** Null until the first garden is full and the places' code has come. A `computed` that asks is told when it has. */
export function glimpseAfter(runs: number, choices: Choices, tint?: Tint): Glimpse | null {
  if (runs < FULL_GARDEN_RUNS) return null;
  if (!loaded())
    withWords(import('./place-glimpse')).then((module) => loaded.set(module.glimpseOf), noteError);
  return loaded()?.(runs, choices, tint) ?? null;
}
