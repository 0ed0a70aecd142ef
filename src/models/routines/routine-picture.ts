import type { Picture } from '../pictures/picture';
import { findPictures } from '../pictures/picture-catalogue';
import { pictureAfterTyping } from '../pictures/suggested-picture';
import { BLANK_ROUTINE } from './own-routines';

function pictureForName(name: string): Picture {
  return (name.trim().length > 2 && findPictures(name)[0]?.pictures[0]) || BLANK_ROUTINE.picture;
}

export function pictureAfterRenaming(picture: Picture, before: string, name: string): Picture {
  return pictureAfterTyping(picture, before, name, pictureForName);
}
