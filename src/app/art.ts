import type { Avatar } from '../models/children/child';
import type { Picture } from '../models/pictures/picture';
import type { Tint } from '../models/routines/routine';

const ROUTINE_PICTURES: Record<Tint, Picture> = {
  morning: 'wake-up',
  afterSchool: 'home',
  bedtime: 'moon',
};

export interface Art {
  readonly timesUp: string;
  picture(picture: Picture): string;
  avatar(avatar: Avatar): string;
  routine(kind: Tint): string;
  garden(name: string): string;
}

/** Where the bundled pictures are. */
export const ART: Art = {
  timesUp: 'signs/hourglass.svg',
  picture: (picture) => `pictures/${picture}.svg`,
  avatar: (avatar) => `avatars/${avatar}.svg`,
  routine: (kind) => ART.picture(ROUTINE_PICTURES[kind]),
  garden: (name) => `garden/${name}.svg`,
};
