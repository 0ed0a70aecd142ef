import type { Avatar } from '../../models/children/child';
import type { Picture } from '../../models/pictures/picture';
import { noteError } from '../errors';
import type { Media } from '../media/media';

/** Where the bundled pictures are. */
export interface ChartArt {
  picture(picture: Picture): string;
  avatar(avatar: Avatar): string;
  garden(name: string): string;
}

export interface LoadedImage {
  readonly image: HTMLImageElement;
  readonly isPhoto: boolean;
}

/** A photo that is missing or damaged gives way to the bundled picture at `builtIn`. */
export async function loadPhotoOr(media: Media, photo: string | null, builtIn: string): Promise<LoadedImage> {
  const url = photo && (await media.urlOf(photo));
  const image = url ? await load(url).catch(noteError) : null;
  return image ? { image, isPhoto: true } : { image: await load(builtIn), isPhoto: false };
}

/** It waits for `load`, since a browser that is short of memory rejects `decode()` for a sound picture. */
export function load(src: string): Promise<HTMLImageElement> {
  return new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = (): void => resolve(image);
    image.onerror = (): void => reject(new Error(`Could not fetch the picture ${src}`));
    image.src = src;
  });
}
