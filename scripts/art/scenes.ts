import type { Picture } from '../../src/models/pictures/picture';
import { at, drawn, fill, icon, stroke, arrow } from './parts';

function hoop([x, y]: readonly number[]): string {
  return `<ellipse cx="${x}" cy="${y}" rx="5" ry="3.4" fill="none" stroke="#e9a23b" stroke-width="3.8"/>`;
}

/** Pictures put together from several, back to front, where one object alone does not say what to do. */
export const SCENES: Partial<Record<Picture, string[]>> = {
  breakfast: [
    icon('bowl-with-spoon'),
    ...[
      [26, 53],
      [36, 46],
      [39, 56],
      [49, 41],
      [51, 49],
      [54, 58],
      [64, 44],
      [66, 53],
      [97, 54],
    ].map(hoop),
  ],
  'underwear-and-socks': [at(-2, -18, 86, icon('briefs')), at(48, 48, 80, icon('socks'))],
  'trousers-or-skirt': [at(-25, 10, 108, icon('jeans')), at(56, 20, 74, drawn('skirt'))],
  'wash-hands': [
    stroke('#90a4ae', 14, 'M116 20H80Q64 20 64 34'),
    stroke('#cfd8dc', 3, 'M112 17H80q-11 0-16 7'),
    stroke('#607d8b', 6, 'M96 11V5M86 4h20M122 10v20M56 38h16'),
    fill('#81d4fa', 'M57 42h14l5 52H52z'),
    stroke('#e1f5fe', 2.5, 'M61 47l-1 14m7-8 1 14'),
    at(17, 43, 94, icon('palms-up-together')),
    at(2, 46, 34, icon('bubbles')),
    at(92, 48, 32, icon('bubbles')),
    stroke('#fff', 15, 'M54 100h.1M64 92h.1M74 100h.1M64 103h.1'),
    stroke('#e1f5fe', 8, 'M43 90h.1M86 88h.1M79 113h.1'),
  ],
  'unpack-bag': [
    at(-4, 41, 85, icon('backpack')),
    arrow('M34 34C38 8 78 2 94 32m-15-3 16 5 4-16'),
    at(77, 39, 46, drawn('water-bottle')),
    at(78, 84, 44, icon('books')),
  ],
  'toy-box': [
    fill('#2f7fb8', 'M18 62h92l8 12H10z'),
    at(6, 16, 72, icon('teddy-bear')),
    at(70, 48, 42, icon('soccer-ball')),
    arrow('M91 6v32M79 27l12 12 12-12'),
    fill('#4fa8e0', 'M12 80h104l-5 38q-1 6-7 6H24q-6 0-7-6z'),
    stroke('#7cc4f0', 11, 'M12 78h104'),
    at(48, 88, 32, icon('star')),
  ],
  'swimming-kit': [
    at(-18, 2, 92, icon('one-piece-swimsuit')),
    at(58, 10, 66, icon('shorts')),
    at(40, 62, 76, icon('goggles')),
  ],
  'sports-kit': [
    at(-6, 0, 84, icon('running-shirt')),
    at(72, 14, 52, icon('basketball')),
    at(44, 50, 78, icon('running-shoe')),
  ],
};
