import { computed, type Signal, signal } from '@angular/core';
import { Refusal } from '../models/refusal';
import { noteError } from './errors';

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
  run(saving: Promise<unknown>): Promise<boolean> {
    this.latest = this.watch(saving);
    return this.latest;
  }

  dismiss(): void {
    this.message.set(null);
  }

  async settled(): Promise<void> {
    await this.latest;
  }

  private async watch(saving: Promise<unknown>): Promise<boolean> {
    this.message.set(null);
    this.pending.update((count) => count + 1);
    try {
      await saving;
      return true;
    } catch (error) {
      noteError(error);
      this.message.set(error instanceof Refusal ? error.message : STORAGE_PROBLEM);
      return false;
    } finally {
      this.pending.update((count) => count - 1);
    }
  }
}
