import { computed, effect, inject, Injectable, signal } from '@angular/core';
import { KeepAwake } from '@capacitor-community/keep-awake';

@Injectable({ providedIn: 'root' })
class ScreenAwake {
  /** Counted, so that going from the player to Calm Corner never lets go in between. */
  readonly holders = signal(0);
  private readonly held = computed(() => this.holders() > 0);
  private last = Promise.resolve();

  constructor() {
    effect(() => {
      const held = this.held();
      // In order, or a quick release could overtake its request. Without a wake lock both reject.
      this.last = this.last
        .then(() => (held ? KeepAwake.keepAwake() : KeepAwake.allowSleep()))
        .catch(() => undefined);
    });
  }
}

/** Keeps the screen on while the calling component lives and `wanted` is true. */
export function keepScreenAwake(wanted: () => boolean): void {
  const { holders } = inject(ScreenAwake);
  const isWanted = computed(wanted);
  effect((onCleanup) => {
    if (!isWanted()) return;
    holders.update((count) => count + 1);
    onCleanup(() => holders.update((count) => count - 1));
  });
}
