import { effect, inject, Injectable } from '@angular/core';
import { Children } from '../children/children';
import { DatabaseFile } from '../database/database-file';
import { markFamily } from '../database/family-mark';
import { noteError } from '../errors';
import { StorageWatch } from './storage-watch';

/**
 * Keeps the mark that tells lost data from a first launch, and looks over the storage after a start. Never make
 * it while a stored family has yet to load.
 */
@Injectable({ providedIn: 'root' })
export class LossWatch {
  constructor() {
    const children = inject(Children).all;
    effect(() => markFamily(children().length > 0));
    inject(DatabaseFile).removeSpare().catch(noteError);
    void inject(StorageWatch).checkIfShort();
  }
}
