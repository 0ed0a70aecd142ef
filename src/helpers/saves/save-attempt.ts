import { computed, signal } from '@angular/core';
import { Refusal } from '../../models/refusal';
import { t } from '../../models/words';
import { isDamage, isMissingFile, isOutOfSpace } from '../database/open-failure';
import { noteError } from '../errors';

function causeOf(error: unknown): string {
  if (isOutOfSpace(error)) return t('The device is out of storage space: free some and try again.');
  if (isDamage(error))
    return t('The stored data is damaged. In Settings, back up what can be read, then restore that backup.');
  return isMissingFile(error)
    ? t('A file of the app is missing: close the app and open it again.')
    : t('The device’s storage did not answer: try again.');
}

/** Saves are numbered as they begin. These count for the whole app, since a page can have several attempts. */
let lastBegun = 0;
const lastSaved = signal(0);

/** How a screen's latest save went. A failure goes as soon as a later save has worked, here or anywhere. */
export class SaveAttempt {
  protected readonly provesSaving: boolean = true;
  protected readonly outlastsSaves: boolean = false;
  private readonly pending = signal(0);
  private readonly failed = signal<{ error: unknown; after: number } | null>(null);
  private readonly failure = computed(() => {
    const failed = this.failed();
    return failed && (this.outlastsSaves || failed.after >= lastSaved()) ? failed : null;
  });
  private latest = Promise.resolve(true);

  readonly busy = computed(() => this.pending() > 0);
  /** Why it failed, with what to do about it. */
  readonly cause = computed(() => {
    const failure = this.failure();
    return failure && (failure.error instanceof Refusal ? failure.error.message : causeOf(failure.error));
  });
  /** The whole message for a grown-up. */
  readonly problem = computed(() => {
    const cause = this.cause();
    return cause && !(this.failure()?.error instanceof Refusal)
      ? `${t('This could not be saved, and nothing was lost.')} ${cause}`
      : cause;
  });

  /** True if it was saved. */
  run(saving: Promise<unknown>): Promise<boolean> {
    this.latest = this.watch(saving);
    return this.latest;
  }

  dismiss(): void {
    this.failed.set(null);
  }

  async settled(): Promise<void> {
    await this.latest;
  }

  private async watch(saving: Promise<unknown>): Promise<boolean> {
    this.failed.set(null);
    this.pending.update((count) => count + 1);
    const number = ++lastBegun;
    try {
      await saving;
      if (this.provesSaving) lastSaved.update((last) => Math.max(last, number));
      return true;
    } catch (error) {
      noteError(error);
      this.failed.set({ error, after: lastBegun });
      return false;
    } finally {
      this.pending.update((count) => count - 1);
    }
  }
}
