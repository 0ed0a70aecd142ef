import { computed, type Signal, signal } from '@angular/core';
import { Refusal } from '../models/refusal';

const STORAGE_PROBLEM =
  'This could not be saved, and nothing was lost. The device may be out of storage space: free some and try again.';

/** How a screen's latest save went. */
export class SaveAttempt {
  private readonly pending = signal(0);
  private readonly message = signal<string | null>(null);
  private latest = Promise.resolve(true);

  readonly busy: Signal<boolean> = computed(() => this.pending() > 0);
  readonly problem: Signal<string | null> = this.message.asReadonly();

  /** True if it was saved. */
  run(saving: Promise<void>): Promise<boolean> {
    this.latest = this.watch(saving);
    return this.latest;
  }

  async settled(): Promise<void> {
    await this.latest;
  }

  private async watch(saving: Promise<void>): Promise<boolean> {
    this.message.set(null);
    this.pending.update((count) => count + 1);
    try {
      await saving;
      return true;
    } catch (error) {
      console.warn(error);
      this.message.set(error instanceof Refusal ? error.message : STORAGE_PROBLEM);
      return false;
    } finally {
      this.pending.update((count) => count - 1);
    }
  }
}
