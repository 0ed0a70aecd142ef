import type { Picture } from '../pictures/picture';

/** What something is shown as. The built-in picture stands in for a photo that is missing. */
export interface Look {
  readonly picture: Picture;
  /** The name of a media file. */
  readonly photo: string | null;
}

export interface Recording {
  /** The name of a media file. */
  readonly file: string;
  readonly mimeType: string;
}

/** A file's ending says what it holds. The recorder's format differs from one device to the next. */
const MEDIA_TYPES: Readonly<Record<string, string>> = {
  jpg: 'image/jpeg',
  aac: 'audio/aac',
  m4a: 'audio/mp4',
  webm: 'audio/webm',
  ogg: 'audio/ogg',
  mp3: 'audio/mpeg',
  wav: 'audio/wav',
};

export const MEDIA_ENDINGS: readonly string[] = Object.keys(MEDIA_TYPES).map((ending) => `.${ending}`);

/** Fields and columns that hold what a grown-up typed, which may look like a file's name and is not. */
export const TYPED_FIELDS: readonly string[] = ['name', 'title', 'text'];

/** The type of a media file, or undefined if this is no media file's name. No name holds a path. */
export function mediaTypeOf(name: string): string | undefined {
  const ending = /^[\w-]{1,64}\.([a-z\d]{3,4})$/.exec(name)?.[1];
  return ending && MEDIA_TYPES[ending];
}

export function isMediaName(name: string): boolean {
  return mediaTypeOf(name) !== undefined;
}

export function isPhoto(name: string): boolean {
  return mediaTypeOf(name) === MEDIA_TYPES['jpg'];
}

/** `mimeType` may carry a codec, as in "audio/webm;codecs=opus". */
export function mediaNameFor(id: string, mimeType: string): string {
  const ending = Object.entries(MEDIA_TYPES).find(([, type]) => mimeType.startsWith(type))?.[0];
  return `${id}.${ending ?? 'aac'}`;
}

/**
 * The media files named anywhere in `value`: a task, a run's queue, or a draft of any editor. They are
 * known by their names, whatever field holds them, so that a new field cannot cost a family its photos.
 */
export function mediaIn(value: unknown): string[] {
  if (typeof value === 'string') return isMediaName(value) ? [value] : [];
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, field]: [string, unknown]) =>
    TYPED_FIELDS.includes(key) ? [] : mediaIn(field),
  );
}
