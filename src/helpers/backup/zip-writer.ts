import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { type Listed, mediaPath, type ZipKind } from '../../models/backup/zip-kind';
import { Refusal } from '../../models/refusal';
import { sha256 } from './sha256';

/** Each piece costs a phone a call across the bridge. */
const PIECE_BYTES = 1024 ** 2;

/** Zips one file at a time, within the limits that reading has, and hands the zip on in pieces. */
export class ZipWriter {
  private readonly zip = new Zip((error, bytes) => {
    if (error) throw error;
    this.waiting.push(bytes);
  });
  private waiting: Uint8Array<ArrayBuffer>[] = [];
  private size = 0;
  private count = 0;

  constructor(
    private readonly kind: ZipKind,
    private readonly append: (piece: Blob) => Promise<void>,
  ) {}

  addText(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<Listed> {
    return this.add(new ZipDeflate(path), bytes);
  }

  /** Photos and recordings are compressed already. */
  async addMedia(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<Listed & { name: string }> {
    return { name, ...(await this.add(new ZipPassThrough(mediaPath(name)), bytes)) };
  }

  async finish(manifest: object): Promise<void> {
    await this.addText(this.kind.manifest, new TextEncoder().encode(JSON.stringify(manifest, null, 1)));
    this.zip.end();
    await this.flush();
  }

  private async add(file: ZipDeflate | ZipPassThrough, bytes: Uint8Array<ArrayBuffer>): Promise<Listed> {
    const { maxBytes, maxFileBytes, maxFiles } = this.kind;
    this.size += bytes.length;
    if (this.size > maxBytes || bytes.length > maxFileBytes || this.count++ > maxFiles)
      throw new Refusal(this.kind.tooLargeToMake());
    this.zip.add(file);
    file.push(bytes, true);
    if (this.waiting.reduce((sum, { length }) => sum + length, 0) >= PIECE_BYTES) await this.flush();
    return { size: bytes.length, sha256: await sha256(bytes) };
  }

  private flush(): Promise<void> {
    const piece = new Blob(this.waiting);
    this.waiting = [];
    return this.append(piece);
  }
}
