import type { Picture } from '../pictures/picture';
import { findPictures } from '../pictures/picture-catalogue';
import { PICTURE_LIST } from '../pictures/picture-list';

export const DEFAULT_REWARD_PICTURE: Picture = 'present';

/** One picture of each group that holds treats, the likeliest group first. A nappy is nobody's reward. */
const TREAT_GROUPS: readonly Picture[] = ['present', 'swimming', 'story', 'backpack', 'breakfast', 'dog'];

/** Shorter words, such as "up", find pictures by accident. */
const MIN_WORD_LENGTH = 3;

/** The picture that fits a reward's title, or the default where none does. */
export function pictureForReward(title: string): Picture {
  const words = title
    .split(/\s+/)
    .filter((word) => word.length >= MIN_WORD_LENGTH || /^\p{Lu}{2}$/u.test(word));
  if (words.length === 0) return DEFAULT_REWARD_PICTURE;
  const found = findPictures(words.join(' ')).flatMap(({ pictures }) => pictures);
  const treats = TREAT_GROUPS.flatMap((sample) => {
    const group = PICTURE_LIST.find(({ pictures }) => sample in pictures)?.pictures ?? {};
    return found.filter((picture) => picture in group);
  });
  return treats[0] ?? DEFAULT_REWARD_PICTURE;
}

/** A picture that nobody chose follows the title as it is typed. */
export function pictureAfterRetitling(picture: Picture, before: string, title: string): Picture {
  const isFilledIn = picture === DEFAULT_REWARD_PICTURE || picture === pictureForReward(before);
  return isFilledIn ? pictureForReward(title) : picture;
}
