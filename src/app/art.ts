import type { Avatar } from '../models/children/child';
import type { Picture } from '../models/pictures/picture';

interface Art {
  readonly timesUp: string;
  picture(picture: Picture): string;
  avatar(avatar: Avatar): string;

  garden(name: string): string;
  parcel(opened: number | 'open'): string;
}

/** Where the bundled pictures are. */
export const ART: Art = {
  timesUp: 'signs/hourglass.svg',
  picture: (picture) => `pictures/${picture}.svg`,
  avatar: (avatar) => `avatars/${avatar}.svg`,

  garden: (name) => `garden/${name}.svg`,
  parcel: (opened) => `garden/parcel-${opened}.svg`,
};
