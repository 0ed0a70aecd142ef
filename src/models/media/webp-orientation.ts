import type { Orientation } from './photo';

const ORIENTATION_TAG = 0x0112;
const RIFF_HEADER = 12;
const CHUNK_HEADER = 8;
const TAG_SIZE = 12;

/**
 * Some browsers turn a WebP as its EXIF says, and some do not. This gives the orientation, and a copy
 * of the file that claims to be upright, so that it is turned exactly once.
 */
export function takeWebpOrientation(file: Uint8Array<ArrayBuffer>): {
  orientation: Orientation;
  bytes: Uint8Array<ArrayBuffer>;
} {
  const bytes = file.slice();
  const view = new DataView(bytes.buffer);
  try {
    const tiff = exifStart(view);
    const little = view.getUint8(tiff) === 'I'.charCodeAt(0);
    const tags = tiff + view.getUint32(tiff + 4, little);
    for (let tag = 0; tag < view.getUint16(tags, little); tag++) {
      const at = tags + 2 + tag * TAG_SIZE;
      const orientation = view.getUint16(at + 8, little);
      if (view.getUint16(at, little) !== ORIENTATION_TAG || orientation < 1 || orientation > 8) continue;
      view.setUint16(at + 8, 1, little);
      return { orientation: orientation as Orientation, bytes };
    }
  } catch {
    // Reading ran past the end: there is no EXIF, or it is cut short.
  }
  return { orientation: 1, bytes };
}

function exifStart(view: DataView<ArrayBuffer>): number {
  const nameAt = (at: number): string => String.fromCharCode(...new Uint8Array(view.buffer, at, 4));
  let chunk = RIFF_HEADER;
  // Chunks are padded to an even length.
  while (nameAt(chunk) !== 'EXIF') chunk += CHUNK_HEADER + 2 * Math.ceil(view.getUint32(chunk + 4, true) / 2);
  const start = chunk + CHUNK_HEADER;
  // Some writers keep the six bytes that introduce EXIF in a JPEG.
  return nameAt(start) === 'Exif' ? start + 6 : start;
}
