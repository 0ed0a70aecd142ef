import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { version } from '../../../package.json';
import {
  type Contents,
  MANIFEST,
  MAX_BACKUP_BYTES,
  MAX_FILE_BYTES,
  MAX_FILES,
  mediaPath,
  newContents,
  pagePath,
  refusal,
  summedText,
} from '../../models/backup/backup';
import type { Table } from '../../models/backup/backup-rows';
import type { Unread } from '../../models/backup/losses';
import type { Instant } from '../../models/day';
import { sha256 } from './sha256';

/** Each piece costs a phone a call across the bridge. */
const PIECE_BYTES = 1024 ** 2;

/** Zips a backup one file at a time, and hands it on in pieces. */
export class BackupWriter {
  private readonly contents: Contents;
  private readonly zip = new Zip((error, bytes) => {
    if (error) throw error;
    this.waiting.push(bytes);
  });
  private waiting: Uint8Array<ArrayBuffer>[] = [];
  private size = 0;

  constructor(
    readonly createdAt: Instant,
    private readonly append: (piece: Blob) => Promise<void>,
  ) {
    this.contents = newContents(version, createdAt);
  }

  async addPage(table: Table, rows: readonly object[]): Promise<void> {
    const { pages } = this.contents;
    const bytes = new TextEncoder().encode(JSON.stringify(rows));
    if (bytes.length > MAX_FILE_BYTES && rows.length > 1) {
      await this.addPage(table, rows.slice(0, rows.length >> 1));
      return this.addPage(table, rows.slice(rows.length >> 1));
    }
    await this.add(new ZipDeflate(pagePath(table, pages.length)), bytes);
    pages.push({ table, size: bytes.length, sha256: await sha256(bytes) });
  }

  /** Photos and recordings are compressed already. */
  async addMedia(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    await this.add(new ZipPassThrough(mediaPath(name)), bytes);
    this.contents.media.push({ name, size: bytes.length, sha256: await sha256(bytes) });
  }

  async finish(unread: readonly Unread[]): Promise<void> {
    const manifest = { ...this.contents, unread, checksum: await sha256(summedText(this.contents)) };
    await this.add(new ZipDeflate(MANIFEST), new TextEncoder().encode(JSON.stringify(manifest, null, 1)));
    this.zip.end();
    await this.flush();
  }

  private async add(file: ZipDeflate | ZipPassThrough, bytes: Uint8Array): Promise<void> {
    const { pages, media } = this.contents;
    this.size += bytes.length;
    if (
      this.size > MAX_BACKUP_BYTES ||
      bytes.length > MAX_FILE_BYTES ||
      pages.length + media.length > MAX_FILES
    )
      throw refusal('tooLargeToMake');
    this.zip.add(file);
    file.push(bytes, true);
    if (this.waiting.reduce((sum, { length }) => sum + length, 0) >= PIECE_BYTES) await this.flush();
  }

  private flush(): Promise<void> {
    const piece = new Blob(this.waiting);
    this.waiting = [];
    return this.append(piece);
  }
}
