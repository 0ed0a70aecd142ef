import { inject, Injectable } from '@angular/core';
import { damaged } from '../../models/backup/backup';
import { BackupAudit, type ChildSummary } from '../../models/backup/backup-audit';
import type { Instant } from '../../models/day';
import { t } from '../../models/words';
import { Database } from '../database/database';
import { markFamily } from '../database/family-mark';
import type { Statement } from '../database/sql';
import { insertRows } from '../database/table-pages';
import { emptyEveryTable } from '../database/tables';
import { removeWebStore } from '../database/web-store';
import { Files } from '../device/files';
import { Family } from '../family/family';
import { Media } from '../media/media';
import { Settings } from '../settings/settings';
import { BackupReader } from './backup-reader';
import { counting, type OnProgress } from './progress';

/** A backup whose every file and row has passed its checks. */
export interface CheckedBackup {
  readonly createdAt: Instant;
  readonly children: readonly ChildSummary[];
  readonly mediaNames: readonly string[];
  readonly reader: BackupReader;
}

/** Replaces the family with a backup's. */
@Injectable({ providedIn: 'root' })
export class Restores {
  private readonly database = inject(Database);
  private readonly family = inject(Family);
  private readonly files = inject(Files);
  private readonly media = inject(Media);
  private readonly settings = inject(Settings);

  /** Reads all of the file and changes nothing. */
  async check(file: Blob, onProgress: OnProgress): Promise<CheckedBackup> {
    const reader = await BackupReader.open(file);
    const audit = new BackupAudit();
    const count = counting(reader.fileCount, onProgress);
    for await (const { table, rows } of reader.pages()) {
      audit.check(table, rows);
      count();
    }
    const children = audit.summary();
    const mediaNames = [];
    for await (const { name } of reader.media()) {
      mediaNames.push(name);
      count();
    }
    return { createdAt: reader.manifest.createdAt, children, mediaNames, reader };
  }

  /**
   * The files go in beside the old family's, then one transaction swaps the rows. Wherever it stops, the
   * stored rows have all of their files, and the sweep removes the others.
   */
  async restore({ reader, createdAt }: CheckedBackup, onProgress: OnProgress): Promise<void> {
    const count = counting(reader.fileCount, onProgress);
    try {
      await this.media.withoutSweeping(async () => {
        await this.addFiles(reader, count);
        await this.dropUnreadable();
        await this.database.commit(
          async (query) => [
            { statements: [...(await emptyEveryTable(query)), ...this.settings.rewriteOfDevice()] },
            this.settings.planSave('lastBackup', createdAt),
            { statements: [], show: () => this.family.reload(query) },
          ],
          { scrub: true, more: statementsOf(reader, count) },
        );
      });
    } catch (error) {
      throw /constraint/i.test(String(error)) ? damaged(t('something is in it twice')) : error;
    } finally {
      await this.family.sweepMedia();
    }
  }

  /** For a family whose data is lost or unreadable, and who have no backup. */
  async startAgain(): Promise<void> {
    await this.dropUnreadable();
    await this.family.deleteEverything();
    markFamily(false);
  }

  private async addFiles(reader: BackupReader, count: () => void): Promise<void> {
    const sizes = new Map((await this.files.list()).map(({ name, size }) => [name, size]));
    for await (const { name, content } of reader.media()) {
      // A name never gets other content, and writing over a file that is in use could leave it cut short.
      if (sizes.get(name) !== content.size) await this.files.write(name, content);
      count();
    }
  }

  private async dropUnreadable(): Promise<void> {
    if (this.family.problem === 'unreadable')
      await this.database.startAfresh((url) => (url ? this.files.removeAt(url) : removeWebStore()));
  }
}

async function* statementsOf(reader: BackupReader, count: () => void): AsyncGenerator<Statement[]> {
  for await (const { table, rows } of reader.pages()) {
    if (rows.length > 0) yield insertRows(table, rows);
    count();
  }
}
