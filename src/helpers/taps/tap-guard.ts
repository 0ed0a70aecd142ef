import { computed, effect, inject, Injectable, signal, untracked } from '@angular/core';
import { QUIET_MS } from '../../models/taps/press';

/** Makes a run of taps one tap: after a change, controls sleep until the fingers have stopped. */
@Injectable({ providedIn: 'root' })
export class TapGuard {
  private readonly restless = signal(false);
  private readonly looking = signal(false);
  private quietTimeout?: number;
  private lookTimeout?: number;
  /** Set while the last finger came down so lately that another would make a run of taps. */
  private runTimeout?: number;

  readonly asleep = computed(() => this.restless() || this.looking());
  /** Counts changes, so that a press which began before one can be told from a fresh press. */
  changes = 0;

  /** Something changed under the finger. `atLeastMs` holds however still the fingers are. */
  sleep(atLeastMs = 0): void {
    this.changes++;
    this.awaitQuiet();
    if (atLeastMs === 0) return;
    this.looking.set(true);
    clearTimeout(this.lookTimeout);
    this.lookTimeout = setTimeout(() => this.looking.set(false), atLeastMs);
  }

  noteFingerDown(): void {
    if (this.asleep() && this.runTimeout) this.awaitQuiet();
    clearTimeout(this.runTimeout);
    this.runTimeout = setTimeout(() => (this.runTimeout = undefined), QUIET_MS);
  }

  private awaitQuiet(): void {
    this.restless.set(true);
    clearTimeout(this.quietTimeout);
    this.quietTimeout = setTimeout(() => this.restless.set(false), QUIET_MS);
  }
}

/** Puts the controls to sleep whenever `shown` changes, for as long as the calling component lives. */
export function sleepOnChange(shown: () => unknown): void {
  const guard = inject(TapGuard);
  const current = computed(shown);
  let isFirst = true;
  effect(() => {
    current();
    if (!isFirst) untracked(() => guard.sleep());
    isFirst = false;
  });
}
