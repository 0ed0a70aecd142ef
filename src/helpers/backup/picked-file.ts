import { refusal } from '../../models/backup/zip-kind';

const PIECE_BYTES = 4 * 1024 ** 2;

/**
 * A picked file that can be read more than once. Chromium stops reading one whose date has changed, as a
 * cloud drive's does once it has been fetched. Its own Blobs spill to disk, so the copy need not fit in memory.
 */
export async function heldCopyOf(file: Blob): Promise<Blob> {
  // Apple's picker hands over a copy already, and WebKit would keep a second one wholly in memory.
  if ((globalThis.navigator as Navigator | undefined)?.userAgent.match(/^(?!.*Chrome).*AppleWebKit/))
    return file;

  const pieces: Blob[] = [];
  let waiting: Uint8Array<ArrayBuffer>[] = [];
  let waitingBytes = 0;
  try {
    const reader = file.stream().getReader();
    for (let next = await reader.read(); !next.done; next = await reader.read()) {
      waiting.push(next.value);
      waitingBytes += next.value.length;
      if (waitingBytes < PIECE_BYTES) continue;
      pieces.push(new Blob(waiting));
      waiting = [];
      waitingBytes = 0;
    }
  } catch (cause) {
    throw refusal('unreadable', { cause });
  }
  return new Blob([...pieces, ...waiting]);
}
