import { imageMeta } from 'image-meta';
import { t } from '../words';
import { MAX_PHOTO_SIDE } from './photo';

export const MAX_PHOTO_MEGAPIXELS = 210;

/** What a file is, told from its bytes, since its name may lie. */
export interface PictureFile {
  /** Such as "jpg" or "svg". Undefined if it is not known as a picture. */
  readonly format: string | undefined;
  /** What decoding it would take, or 0 if its header does not say. */
  readonly pixels: number;
}

/** By format, whether a file has all of its bytes. A JPEG may have a film after its end. */
const IS_COMPLETE: Readonly<Record<string, (bytes: Uint8Array) => boolean>> = {
  jpg: (bytes) => lastMarker(bytes, 0xd9) > lastMarker(bytes, 0xda),
  png: (bytes) => textOf(bytes.subarray(-64)).includes('IEND'),
  gif: (bytes) => bytes.at(-1) === 0x3b,
  webp: (bytes) => numberAt(bytes, 4) + 8 <= bytes.length,
  bmp: (bytes) => numberAt(bytes, 2) <= bytes.length,
};

export function pictureFileOf(bytes: Uint8Array): PictureFile {
  // An editor may put a long comment first, and a drawing need not state a size.
  const start = textOf(bytes.subarray(0, 65_536));
  if (/^\s*</.test(start)) return { format: /<(\w+:)?svg[\s>]/.test(start) ? 'svg' : undefined, pixels: 0 };
  const isHeic = /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s.test(start);
  try {
    const { type, width, height } = imageMeta(bytes);
    return { format: isHeic ? 'heic' : type, pixels: width * height };
  } catch {
    return { format: isHeic ? 'heic' : undefined, pixels: 0 };
  }
}

/** Whether the bytes are a whole JPEG of a size that the app stores. */
export function isStoredPhoto(bytes: Uint8Array): boolean {
  const { format, pixels } = pictureFileOf(bytes);
  return format === 'jpg' && pixels > 0 && pixels <= MAX_PHOTO_SIDE ** 2 && !!IS_COMPLETE[format]?.(bytes);
}

/** A small file can hold a picture that takes gigabytes to decode. */
export function pixelsProblem({ pixels }: PictureFile): string | null {
  return pixels > MAX_PHOTO_MEGAPIXELS * 1e6
    ? t(
        'This picture has {megapixels} megapixels. Choose one of up to {limit}, or take a screenshot of it.',
        {
          megapixels: Math.ceil(pixels / 1e6),
          limit: MAX_PHOTO_MEGAPIXELS,
        },
      )
    : null;
}

export function memoryProblem(): string {
  return t(
    'This device has too little memory for this photo. Choose a smaller one, or take a screenshot of it.',
  );
}

/** Why a file could not be decoded. A browser gives the same error whatever the cause. */
export function undecodableProblem(bytes: Uint8Array): string {
  const { format, pixels } = pictureFileOf(bytes);
  const isComplete = IS_COMPLETE[format ?? ''];
  if (format && format !== 'svg' && !isComplete)
    return t(
      'This device cannot open {format} photos here. Choose a JPEG or PNG, or take a screenshot of the photo.',
      { format: format.toUpperCase() },
    );
  return isComplete?.(bytes) && pixels > MAX_PHOTO_SIDE ** 2
    ? memoryProblem()
    : t('This file is not a picture, or it is damaged. Choose a JPEG, PNG, WebP or SVG picture.');
}

function textOf(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes);
}

function numberAt(bytes: Uint8Array, at: number): number {
  return new DataView(bytes.buffer, bytes.byteOffset).getUint32(at, true);
}

function lastMarker(bytes: Uint8Array, marker: number): number {
  let at = bytes.lastIndexOf(marker);
  while (at > 0 && bytes[at - 1] !== 0xff) at = bytes.lastIndexOf(marker, at - 1);
  return at;
}
