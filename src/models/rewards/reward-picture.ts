import type { Picture } from '../pictures/picture';
import { findPictures, searchWordsOf } from '../pictures/picture-catalogue';
import { PICTURE_LIST } from '../pictures/picture-list';
import { pictureAfterTyping } from '../pictures/suggested-picture';
import { msg, t } from '../words';

export const DEFAULT_REWARD_PICTURE: Picture = 'present';

/** A nappy is nobody's reward. Each of these rules out its whole group. */
const NO_TREATS: readonly Picture[] = ['toilet', 'shirt', 'medicine'];

/**
 * For translators: do not translate. List the little words of a reward's title that would find a picture by
 * accident: articles, prepositions, and your words for "day", "time", "choose", "extra", "new" and "big".
 */
const FILLERS = msg('a an the to with up out day time choose pick extra more new big');

/** The picture that fits a reward's title, or the default where none does. */
export function pictureForReward(title: string): Picture {
  const fillers = searchWordsOf(t(FILLERS));
  const words = title
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter((word) => searchWordsOf(word).some((plain) => plain.length > 1 && !fillers.includes(plain)));
  const best = words.length > 0 ? findPictures(words.join(' '))[0]?.pictures[0] : undefined;
  return best && mayBeTreat(best) ? best : DEFAULT_REWARD_PICTURE;
}

export function pictureAfterRetitling(picture: Picture, before: string, title: string): Picture {
  return pictureAfterTyping(picture, before, title, pictureForReward);
}

function mayBeTreat(picture: Picture): boolean {
  return !PICTURE_LIST.some(
    ({ pictures }) => picture in pictures && NO_TREATS.some((each) => each in pictures),
  );
}
