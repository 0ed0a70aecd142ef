import { t } from '../words';

export const MAX_PHOTO_SIDE = 1280;
export const MAX_PHOTO_MEGABYTES = 50;
export const PHOTO_QUALITY = 0.85;
/** What clear areas turn into, since a JPEG has none. */
export const PLATE_COLOUR = '#fffdf7';
/** How much of the plate's width a whole picture's diagonal takes, so that its corners clear the rim. */
const WHOLE_SHARE = 0.97;

export type PhotoSource = 'camera' | 'library';

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** EXIF's numbers for the eight ways that a picture can lie. */
export type Orientation = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8;

/** How a picture is drawn into a new photo: about the middle, mirrored first and then turned clockwise. */
export interface Drawing {
  readonly canvas: Size;
  /** The size that the picture is drawn at, before it is turned. */
  readonly picture: Size;
  readonly mirrored: boolean;
  readonly quarterTurns: number;
  /** Goes into the new file's name. */
  readonly mark: string;
}

const QUARTER_TURNS: Record<Orientation, number> = { 1: 0, 2: 0, 3: 2, 4: 2, 5: 3, 6: 1, 7: 1, 8: 3 };
const MIRRORED: readonly Orientation[] = [2, 4, 5, 7];
const AS_IT_LIES = { mirrored: false, quarterTurns: 0, mark: '' };

/** A photo keeps its shape and is never enlarged. */
export function storedSize(size: Size): Size {
  return scaled(size, Math.min(1, MAX_PHOTO_SIDE / Math.max(size.width, size.height)));
}

/** A drawing has no pixels to lose, so it is stored as large as a photo can be. */
export function largestSize(size: Size): Size {
  return scaled(size, MAX_PHOTO_SIDE / Math.max(size.width, size.height));
}

export function upright(size: Size, orientation: Orientation = 1): Drawing {
  const picture = storedSize(size);
  const quarterTurns = QUARTER_TURNS[orientation];
  const canvas = quarterTurns % 2 ? onItsSide(picture) : picture;
  return { canvas, picture, quarterTurns, mirrored: MIRRORED.includes(orientation), mark: '' };
}

/** A quarter turn clockwise of the stored photo `name`. */
export function turned(size: Size, name: string): Drawing {
  const inner = wholePictureIn(name);
  return { ...upright(size, 6), mark: inner ? markOf(onItsSide(inner)) : '' };
}

/** A square whose circle holds all of the picture. */
export function shownWhole(size: Size): Drawing {
  const needed = Math.ceil(Math.hypot(size.width, size.height) / WHOLE_SHARE);
  const side = Math.min(MAX_PHOTO_SIDE, needed);
  const picture = scaled(size, side / needed);
  return { ...AS_IT_LIES, canvas: { width: side, height: side }, picture, mark: markOf(picture) };
}

/** Cuts off the margin that `shownWhole` gave the stored photo `name`. */
export function fillingPlate(size: Size, name: string): Drawing {
  return { ...AS_IT_LIES, canvas: storedSize(wholePictureIn(name) ?? size), picture: size };
}

/** The size of the picture inside a photo that shows it whole. The name holds it, so that it travels with the file. */
export function wholePictureIn(name: string): Size | null {
  const [, width, height] = /-whole-([1-9]\d*)x([1-9]\d*)\./.exec(name) ?? [];
  return width && height ? { width: Number(width), height: Number(height) } : null;
}

/** What a copy of the stored photo `name` keeps in its own name. */
export function markIn(name: string): string {
  const inner = wholePictureIn(name);
  return inner ? markOf(storedSize(inner)) : '';
}

export function photoSizeProblem(bytes: number): string | null {
  if (bytes === 0) return t('This file is empty. Choose another photo.');
  return bytes <= MAX_PHOTO_MEGABYTES * 1024 * 1024
    ? null
    : t('This file is too large. Choose a photo of up to {megabytes} MB.', {
        megabytes: MAX_PHOTO_MEGABYTES,
      });
}

function markOf({ width, height }: Size): string {
  return `-whole-${width}x${height}`;
}

function onItsSide({ width, height }: Size): Size {
  return { width: height, height: width };
}

function scaled({ width, height }: Size, scale: number): Size {
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
