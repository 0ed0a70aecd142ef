import { version } from '../../../package.json';
import { BACKUP, type Contents, newContents, pagePath, summedText } from '../../models/backup/backup';
import type { Table } from '../../models/backup/backup-rows';
import type { Unread } from '../../models/backup/losses';
import type { Instant } from '../../models/day';
import { sha256 } from './sha256';
import { ZipWriter } from './zip-writer';

/** Writes a backup's files, and lists them for its manifest. */
export class BackupWriter {
  private readonly contents: Contents;
  private readonly zip: ZipWriter;

  constructor(
    readonly createdAt: Instant,
    append: (piece: Blob) => Promise<void>,
  ) {
    this.contents = newContents(version, createdAt);
    this.zip = new ZipWriter(BACKUP, append);
  }

  async addPage(table: Table, rows: readonly object[]): Promise<void> {
    const { pages } = this.contents;
    const bytes = new TextEncoder().encode(JSON.stringify(rows));
    if (bytes.length > BACKUP.maxFileBytes && rows.length > 1) {
      await this.addPage(table, rows.slice(0, rows.length >> 1));
      return this.addPage(table, rows.slice(rows.length >> 1));
    }
    pages.push({ table, ...(await this.zip.addText(pagePath(table, pages.length), bytes)) });
  }

  async addMedia(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    this.contents.media.push(await this.zip.addMedia(name, bytes));
  }

  async finish(unread: readonly Unread[]): Promise<void> {
    await this.zip.finish({ ...this.contents, unread, checksum: await sha256(summedText(this.contents)) });
  }
}
