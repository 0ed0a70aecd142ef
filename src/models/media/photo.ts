import { t } from '../words';

export const MAX_PHOTO_SIDE = 1280;
export const MAX_PHOTO_MEGABYTES = 50;
export const PHOTO_QUALITY = 0.85;
/** What clear areas turn into, since a JPEG has none. */
export const PLATE_COLOUR = '#fffdf7';

export type PhotoSource = 'camera' | 'library';

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** A photo keeps its shape and is never enlarged. */
export function storedSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

export function photoSizeProblem(bytes: number): string | null {
  if (bytes === 0) return t('This file is empty. Choose another photo.');
  return bytes <= MAX_PHOTO_MEGABYTES * 1024 * 1024
    ? null
    : t('This file is too large. Choose a photo of up to {megabytes} MB.', {
        megabytes: MAX_PHOTO_MEGABYTES,
      });
}

/** Why a file could not be decoded, told from its first bytes, since its name may lie. */
export function undecodableProblem(start: string): string {
  return /ftyp(hei[cxms]|hev[cx]|m[is]f1)/.test(start)
    ? t('This device cannot open HEIC photos here. Choose a JPEG or PNG, or take a screenshot of the photo.')
    : t('This file is not a picture, or it is damaged. Choose a JPEG, PNG or WebP photo.');
}
