import type { Picture } from './picture';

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
