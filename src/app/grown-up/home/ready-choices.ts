import { AVATARS } from '../../../models/children/child';
import { USUAL_PICTURES } from '../../../models/first-then/first-then-form';
import { findPictures } from '../../../models/pictures/picture-catalogue';
import { readyRoutines } from '../../../models/routines/ready-routines';
import { ART } from '../../art';
import type { HeldPictures } from '../../held-pictures';

const TILES_ON_A_PHONE = 20;

/** Gets ready the pictures that the editors offer first. */
export function readyChoices(held: HeldPictures): void {
  const pictures = [
    ...USUAL_PICTURES.first,
    ...readyRoutines(false).map(({ picture }) => picture),
    ...findPictures('')
      .flatMap((group) => group.pictures)
      .slice(0, TILES_ON_A_PHONE),
  ];
  for (const avatar of AVATARS) held.hold(ART.avatar(avatar));
  for (const picture of pictures) held.hold(ART.picture(picture));
}
