import { inject, Injectable } from '@angular/core';
import { Database } from '../database/database';
import { DatabaseFile } from '../database/database-file';
import { markFamily } from '../database/family-mark';
import { isSound } from '../database/salvage';
import { Files } from '../device/files';
import { noteError } from '../errors';
import { Family } from './family';

/** "Delete all data", however damaged the data is and however full the disk. */
@Injectable({ providedIn: 'root' })
export class FreshStart {
  private readonly database = inject(Database);
  private readonly databaseFile = inject(DatabaseFile);
  private readonly family = inject(Family);
  private readonly files = inject(Files);

  /** Rejects only if nothing was erased. False if the app has to start again before it can go on. */
  async eraseEverything(): Promise<boolean> {
    const isReady = (await this.emptyTables()) || (await this.removeFile());
    markFamily(false);
    this.family.isRepaired = true;
    return isReady && !this.family.problem;
  }

  private async emptyTables(): Promise<boolean> {
    try {
      // In a damaged file, names could stay behind on pages that no table leads to.
      if (this.family.problem || !(await this.database.read(isSound))) return false;
      await this.family.deleteEverything();
      return true;
    } catch (error) {
      noteError(error);
      return false;
    }
  }

  private async removeFile(): Promise<boolean> {
    await this.databaseFile.remove(async () => {
      for (const { name } of await this.files.list()) await this.files.remove(name);
    });
    return this.database
      .read((query) => this.family.reload(query))
      .then(
        () => true,
        () => false,
      );
  }
}
