import type { Picture } from './picture';

/** A picture that nobody chose follows the words as they are typed. For no words, `pictureFor` gives the default. */
export function pictureAfterTyping(
  picture: Picture,
  before: string,
  typed: string,
  pictureFor: (words: string) => Picture,
): Picture {
  return picture === pictureFor('') || picture === pictureFor(before) ? pictureFor(typed) : picture;
}
