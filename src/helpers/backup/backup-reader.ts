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
  travellingRows,
} from '../../models/backup/backup';
import { rowsOf } from '../../models/backup/backup-audit';
import type { Table } from '../../models/backup/backup-rows';
import type { StoredRow } from '../../models/formats/stored-row';
import { upgradedRow } from '../../models/formats/upgrades';
import { mediaTypeOf } from '../../models/media/media';
import { t } from '../../models/words';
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
      throw damaged(t('its list of contents has changed'));
    return new BackupReader(zip, entries, folder, manifest);
  }

  get fileCount(): number {
    return this.manifest.pages.length + this.manifest.media.length;
  }

  /** The rows that a restore takes, in the present format. */
  async *pages(): AsyncGenerator<{ table: Table; rows: readonly StoredRow[] }> {
    for (const [index, { table, ...listed }] of this.manifest.pages.entries()) {
      const stored = rowsOf(new TextDecoder().decode(await this.read(pagePath(table, index), listed)));
      yield {
        table,
        rows: travellingRows(
          table,
          stored.map((row) => upgradedRow(table, row, this.manifest.format)),
        ),
      };
    }
  }

  async *media(): AsyncGenerator<{ name: string; content: Blob; hash: string }> {
    for (const { name, ...listed } of this.manifest.media)
      yield {
        name,
        hash: listed.sha256,
        content: new Blob([await this.read(mediaPath(name), listed)], { type: mediaTypeOf(name) }),
      };
  }

  private async read(
    path: string,
    listed: { size: number; sha256: string },
  ): Promise<Uint8Array<ArrayBuffer>> {
    const entry = this.entries.get(this.folder + path);
    if (!entry) throw damaged(t('“{path}” is missing', { path }));
    const bytes = entry.size === listed.size && (await unzip(this.zip, entry));
    if (!bytes || (await sha256(bytes)) !== listed.sha256) throw damaged(t('“{path}” has changed', { path }));
    return bytes;
  }
}
