import type { Avatar } from '../models/child';
import type { Picture } from '../models/picture';
import type { RoutineKind } from '../models/routine';

const ROUTINE_PICTURES: Record<RoutineKind, Picture> = {
  morning: 'wake-up',
  afterSchool: 'home',
  bedtime: 'moon',
};

export interface Art {
  readonly timesUp: string;
  picture(picture: Picture): string;
  avatar(avatar: Avatar): string;
  routine(kind: RoutineKind): string;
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
