import {
  damaged,
  type Listed,
  manifestFolder,
  maxZipBytes,
  type ZipKind,
} from '../../models/backup/zip-kind';
import { Refusal } from '../../models/refusal';
import { t } from '../../models/words';
import { heldCopyOf } from './picked-file';
import { sha256 } from './sha256';
import { listZip, readingAhead, unzip, type ZipEntry } from './zip-reader';

/** A backup or routine file that a grown-up chose, however it has been zipped again. */
export interface PickedZip {
  /** Unchecked. */
  readonly manifestText: string;
  /** Refuses a file that is not as the manifest lists it. */
  read(path: string, listed: Listed): Promise<Uint8Array<ArrayBuffer>>;
}

export async function openZip(kind: ZipKind, file: Blob): Promise<PickedZip> {
  const isTooLarge = file.size > maxZipBytes(kind);
  const zip = isTooLarge ? file : await heldCopyOf(file);
  const entries = new Map((await listZip(kind, zip)).map((entry) => [entry.path, entry]));
  const folder = manifestFolder(kind, [...entries.keys()]);
  if (isTooLarge) throw new Refusal(kind.tooLarge());
  const parts = readingAhead(zip);
  const manifest = await unzip(kind, parts, entries.get(folder + kind.manifest) as ZipEntry);
  return {
    manifestText: new TextDecoder().decode(manifest),
    async read(path, listed) {
      const entry = entries.get(folder + path);
      if (!entry) throw damaged(t('“{path}” is missing', { path }));
      const bytes = entry.size === listed.size && (await unzip(kind, parts, entry));
      if (!bytes || (await sha256(bytes)) !== listed.sha256)
        throw damaged(t('“{path}” has changed', { path }));
      return bytes;
    },
  };
}
