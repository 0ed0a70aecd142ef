import type { Picture } from '../pictures/picture';
import { findPictures } from '../pictures/picture-catalogue';
import { BLANK_ROUTINE } from './own-routines';

function pictureForName(name: string): Picture {
  return (name.trim().length > 2 && findPictures(name)[0]?.pictures[0]) || BLANK_ROUTINE.picture;
}

/** A picture that nobody chose follows a routine's name as it is typed. */
export function pictureAfterRenaming(picture: Picture, before: string, name: string): Picture {
  return picture === BLANK_ROUTINE.picture || picture === pictureForName(before)
    ? pictureForName(name)
    : picture;
}
