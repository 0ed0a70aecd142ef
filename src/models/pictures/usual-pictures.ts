import { t } from '../words';
import type { Picture } from './picture';
import { findPictures, type PictureGroup } from './picture-catalogue';

/** Every picture once, with the `usual` ones in a group ahead of the rest. */
export function withUsualFirst(usual: readonly Picture[]): PictureGroup[] {
  const rest = findPictures('').map(({ name, pictures }) => ({
    name,
    pictures: pictures.filter((picture) => !usual.includes(picture)),
  }));
  return [{ name: t('Often used'), pictures: usual }, ...rest].filter(({ pictures }) => pictures.length > 0);
}
