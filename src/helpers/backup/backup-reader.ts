import { version } from '../../../package.json';
import {
  BACKUP,
  checkedManifest,
  type Manifest,
  pagePath,
  summedText,
  travellingRows,
} from '../../models/backup/backup';
import { rowsOf } from '../../models/backup/backup-audit';
import type { Table } from '../../models/backup/backup-rows';
import { damaged, mediaPath } from '../../models/backup/zip-kind';
import type { StoredRow } from '../../models/formats/stored-row';
import { upgradedRow } from '../../models/formats/upgrades';
import { mediaTypeOf } from '../../models/media/media';
import { t } from '../../models/words';
import { openZip, type PickedZip } from './picked-zip';
import { sha256 } from './sha256';

/** A backup's files, one at a time. Each is checked against the manifest whenever it is read. */
export class BackupReader {
  private constructor(
    private readonly zip: PickedZip,
    readonly manifest: Manifest,
  ) {}

  static async open(file: Blob): Promise<BackupReader> {
    const zip = await openZip(BACKUP, file);
    const manifest = checkedManifest(zip.manifestText, version);
    if ((await sha256(summedText(manifest))) !== manifest.checksum)
      throw damaged(t('its list of contents has changed'));
    return new BackupReader(zip, manifest);
  }

  get fileCount(): number {
    return this.manifest.pages.length + this.manifest.media.length;
  }

  /** The rows that a restore takes, in the present format. */
  async *pages(): AsyncGenerator<{ table: Table; rows: readonly StoredRow[] }> {
    for (const [index, { table, ...listed }] of this.manifest.pages.entries()) {
      const stored = rowsOf(new TextDecoder().decode(await this.zip.read(pagePath(table, index), listed)));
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
        content: new Blob([await this.zip.read(mediaPath(name), listed)], { type: mediaTypeOf(name) }),
      };
  }
}
