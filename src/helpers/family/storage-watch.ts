import { inject, Injectable } from '@angular/core';
import { Capacitor } from '@capacitor/core';
import { Children } from '../children/children';
import { Database } from '../database/database';
import { markFamily } from '../database/family-mark';
import { isOutOfSpace } from '../database/open-failure';
import { hasRoom } from '../database/web-store';
import { noteError } from '../errors';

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

  /** Costs no save of the whole database while there is room. */
  async checkIfShort(): Promise<void> {
    if (!Capacitor.isNativePlatform() && !(await hasRoom())) await this.storeAgain();
  }
}
