import { inject, Injectable } from '@angular/core';
import { Capacitor } from '@capacitor/core';
import { Children } from '../children/children';
import { Database } from '../database/database';
import { markFamily } from '../database/family-mark';
import { isOutOfSpace } from '../database/open-failure';
import { noteError } from '../errors';

/** More than the database of a large family, which a browser stores whole at each save. */
const AMPLE_BYTES = 20 * 1024 ** 2;

/** A browser can clear or fill its storage under the open app, and tells nobody. */
@Injectable({ providedIn: 'root' })
export class StorageWatch {
  private readonly children = inject(Children).all;
  private readonly database = inject(Database);

  readonly isFull = this.database.isFull.asReadonly();

  /** Stores the family in memory again, which also finds out whether there is room. Never rejects. */
  async storeAgain(): Promise<void> {
    if (Capacitor.isNativePlatform() || this.children().length === 0) return;
    try {
      await this.database.asStored((connection) => connection.write([]));
      this.database.isFull.set(false);
      if (this.children().length > 0) markFamily(true);
    } catch (error) {
      noteError(error);
      this.database.isFull.set(isOutOfSpace(error));
    }
  }

  /** Costs no save while the browser says that there is plenty of room. */
  async checkIfShort(): Promise<void> {
    const estimate = await (navigator.storage as Partial<StorageManager> | undefined)
      ?.estimate?.()
      .catch(noteError);
    if (estimate && (estimate.quota ?? Infinity) - (estimate.usage ?? 0) < AMPLE_BYTES)
      await this.storeAgain();
  }
}
