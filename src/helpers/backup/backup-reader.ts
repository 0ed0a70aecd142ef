import { version } from '../../../package.json';
import {
  backupFolder,
  checkedManifest,
  damaged,
  type Manifest,
  MANIFEST,
  mediaPath,
  pagePath,
  summedText,
} from '../../models/backup/backup';
import type { Table } from '../../models/backup/backup-rows';
import { mediaTypeOf } from '../../models/media/media';
import { sha256 } from './sha256';
import { listZip, unzip, type ZipEntry } from './zip-reader';

/** A backup's files, one at a time. Each is checked against the manifest whenever it is read. */
export class BackupReader {
  private constructor(
    private readonly zip: Blob,
    private readonly entries: ReadonlyMap<string, ZipEntry>,
    private readonly folder: string,
    readonly manifest: Manifest,
  ) {}

  static async open(zip: Blob): Promise<BackupReader> {
    const entries = new Map((await listZip(zip)).map((entry) => [entry.path, entry]));
    const folder = backupFolder([...entries.keys()]);
    const text = new TextDecoder().decode(await unzip(zip, entries.get(folder + MANIFEST) as ZipEntry));
    const manifest = checkedManifest(text, version);
    if ((await sha256(summedText(manifest))) !== manifest.checksum)
      throw damaged('its list of contents has changed');
    return new BackupReader(zip, entries, folder, manifest);
  }

  get fileCount(): number {
    return this.manifest.pages.length + this.manifest.media.length;
  }

  async *pages(): AsyncGenerator<{ table: Table; text: string }> {
    for (const [index, { table, ...listed }] of this.manifest.pages.entries())
      yield { table, text: new TextDecoder().decode(await this.read(pagePath(table, index), listed)) };
  }

  async *media(): AsyncGenerator<{ name: string; content: Blob }> {
    for (const { name, ...listed } of this.manifest.media)
      yield {
        name,
        content: new Blob([await this.read(mediaPath(name), listed)], { type: mediaTypeOf(name) }),
      };
  }

  private async read(
    path: string,
    listed: { size: number; sha256: string },
  ): Promise<Uint8Array<ArrayBuffer>> {
    const entry = this.entries.get(this.folder + path);
    if (!entry) throw damaged(`“${path}” is missing`);
    const bytes = entry.size === listed.size && (await unzip(this.zip, entry));
    if (!bytes || (await sha256(bytes)) !== listed.sha256) throw damaged(`“${path}” has changed`);
    return bytes;
  }
}
