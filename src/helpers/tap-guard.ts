import { computed, effect, linkedSignal, type Signal } from '@angular/core';
import { SETTLE_MS } from '../models/run';

/**
 * False for a moment whenever `shown` changes, and at first. Controls ignore taps until it is true,
 * so that a burst of taps cannot run on into whatever appears under the finger.
 */
export function settledAfter(shown: () => unknown = () => null): Signal<boolean> {
  const current = computed(shown);
  const settled = linkedSignal({ source: current, computation: () => false });
  effect((onCleanup) => {
    current();
    const timeout = setTimeout(() => settled.set(true), SETTLE_MS);
    onCleanup(() => clearTimeout(timeout));
  });
  return settled.asReadonly();
}
