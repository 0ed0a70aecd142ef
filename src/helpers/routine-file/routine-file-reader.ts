import { version } from '../../../package.json';
import { damaged, mediaPath } from '../../models/backup/zip-kind';
import { mediaTypeOf } from '../../models/media/media';
import {
  checkedManifest,
  checkMedia,
  ROUTINE_FILE,
  routineIn,
  summedText,
} from '../../models/routine-file/routine-file';
import type { SentRoutine } from '../../models/routine-file/sent-routine';
import { t } from '../../models/words';
import { openZip } from '../backup/picked-zip';
import { counting, type OnProgress } from '../backup/progress';
import { sha256 } from '../backup/sha256';

/** A file whose every value and byte has passed its checks. */
export interface CheckedFile {
  readonly routine: SentRoutine;
  /** By their names in `routine`. */
  readonly media: ReadonlyMap<string, Blob>;
}

/** Reads all of the file and changes nothing. */
export async function readRoutineFile(file: Blob, onProgress: OnProgress): Promise<CheckedFile> {
  const zip = await openZip(ROUTINE_FILE, file);
  const manifest = checkedManifest(zip.manifestText, version);
  if ((await sha256(summedText(manifest))) !== manifest.checksum)
    throw damaged(t('its list of contents has changed'));
  const routine = routineIn(manifest);
  const count = counting(manifest.media.length, onProgress);
  const media = new Map<string, Blob>();
  for (const { name, ...listed } of manifest.media) {
    const bytes = await zip.read(mediaPath(name), listed);
    checkMedia(name, bytes);
    media.set(name, new Blob([bytes], { type: mediaTypeOf(name) }));
    count();
  }
  return { routine, media };
}
