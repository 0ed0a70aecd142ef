import type { Thing } from '../../../src/models/garden/place-list';
import { at, fill, mirrored, stroke } from '../../art/parts';
import {
  afloat,
  box,
  darker,
  disc,
  dots,
  eye,
  glow,
  hued,
  moved,
  noto,
  oval,
  path,
  standing,
} from '../shapes';

const tower = (x: number, top: number, width: number): string =>
  box('#e0a552', x, top, width, 121 - top, 2) +
  box('#cc8f41', x + width * 0.7, top, width * 0.3, 121 - top) +
  fill(
    '#efbc6b',
    path`M${x - 3} ${top + 6}v-16h${width / 4}v6h${width / 8 + 3}v-6h${width / 4}v6h${width / 8 + 3}v-6h${width / 4}v16Z`,
  ) +
  stroke('#9a6630', 5, path`M${x + width / 2} ${top + 18}v5`);

export const SEASIDE = {
  'sailing-boat': afloat(119, 56, mirrored(noto('sailboat'))),
  'motor-boat': afloat(117, 62, mirrored(noto('motor-boat'))),
  sandcastle: standing(
    60,
    stroke('#8a6a4c', 2.5, 'M64 38V8'),
    fill('#4aa3df', 'M65 7q12 1 22 8-10 6-22 7Z'),
    tower(47, 44, 34),
    box('#d69a48', 30, 84, 68, 37),
    tower(12, 72, 26),
    tower(90, 72, 26),
    fill('#8d5c2b', 'M54 121v-14a10 10 0 0 1 20 0v14Z'),
    fill('#efbc6b', 'M4 123q8-10 22-6t26 6ZM76 123q14-8 26-6t22 6Z'),
    dots('#fff6e6', 5, '44 94, 54 90, 64 89, 74 90, 84 94'),
    dots('#f49ac1', 6, '24 108, 103 108'),
  ),
  'beach-umbrella': standing(
    52,
    fill('#3fa9c9', 'M44 104h62l18 19H56Z'),
    fill('#fff', 'M56 104h9l14 19H69ZM76 104h9l15 19H90ZM95 104h6l17 19h-8Z'),
    moved(
      'rotate(10 40 120)',
      stroke('#9a7a5a', 4, 'M40 119V12'),
      fill(
        '#fffaf0',
        'M-8 56C-4 26 18 15 40 15s44 11 48 41q-10-7-19 0-10-7-19 0-10-7-20 0-9-7-19 0-9-7-19 0',
      ),
      fill(
        '#f28fb1',
        'M-8 56C-4 26 18 15 40 15 22 21 13 36 11 56q-9-7-19 0M30 56q0-28 10-41 10 13 10 41-10-7-20 0M69 56C67 36 58 21 40 15c22 0 44 11 48 41q-10-7-19 0',
      ),
    ),
  ),
  lighthouse: standing(
    28,
    glow('#ffe9a0', 64, 28, 28),
    fill('#fffaf0', 'M52 42h24l9 80H43Z'),
    fill('#f0924a', 'M50.4 56h27.200l1.8 16H48.600ZM46.8 88h34.400l1.8 16H45Z'),
    fill('#3a32381c', 'M69 42h7l9 80H74Z'),
    fill('#4d6577', 'M58 122v-9a6 6 0 0 1 12 0v9Z'),
    stroke('#4d6577', 5, 'M64 78v4'),
    box('#ffdf6b', 54, 20, 20, 19),
    stroke('#4d6577', 2, 'M54 20v19M64 20v12M74 20v19M47 40v-8h34v8'),
    box('#4d6577', 45, 38, 38, 5, 2),
    fill('#f0924a', 'M50 21q4-12 14-13 10 1 14 13Z'),
    disc('#4d6577', 64, 6, 2.5),
    box('#fffaf0', 84, 103, 24, 19),
    fill('#4d6577', 'M82 104V92h19l11 12Z'),
    box('#ffdf6b', 92, 108, 8, 8, 1),
  ),
  castle: standing(56, at(6, 10, 116, noto('castle'))),
  crab: standing(50, noto('crab')),
  'bucket-and-spade': standing(
    52,
    at(4, 38, 88, noto('bucket')),
    moved(
      'rotate(12 100 120)',
      stroke('#f2b01e', 7, 'M98 90V42M88 24h20q0 16-10 18-10-2-10-18'),
      fill('#ffc83d', 'M82 86h32v20q-4 14-16 17-12-3-16-17Z'),
    ),
  ),
  kite: noto('kite'),
  seagull: [
    fill('#a9b8c6', 'M62 66C60 46 70 28 94 14c-2 20-8 40-18 56Z'),
    fill('#47525e', 'M82 22l12-8-2 15Z'),
    fill('#fff', 'M8 80l24-4C48 62 72 66 86 62c6-12 24-10 25 3-1 10-12 12-17 18-16 16-46 14-62 6l-20 5Z'),
    fill('#dfe7ee', 'M32 89c20 4 44 2 62-6-16 16-46 14-62 6'),
    fill('#c3d0dc', 'M76 74C74 52 62 38 44 36L8 26c8 14 18 22 30 26 2 12 6 20 14 27Z'),
    fill('#47525e', 'M8 26l20 5.5-6 12Q13 36 8 26'),
    fill('#ffb72b', 'M109 61l16 5-16 5Z'),
    eye(101, 62, 2.6),
    stroke('#ffb72b', 3, 'M48 93l-10 8M56 94l-10 9'),
  ].join(''),
  dolphin:
    afloat(116, 44, hued(12, noto('dolphin'), 0.1)) + dots('#fff', 4, '28 104, 20 96, 102 106, 110 98'),
  whale:
    afloat(108, 62, darker(0.1, hued(28, noto('whale'), -0.1))) +
    stroke('#fff', 4, 'M44 58V40M44 46q-4-14-16-10M44 46q4-14 16-10') +
    dots('#fff', 4, '44 28, 22 42, 66 42'),
  'palm-tree': standing(36, mirrored(noto('palm-tree'))),
  'beach-hut': standing(
    50,
    stroke('#a9825a', 5, 'M30 110v11M98 110v11'),
    fill('#fffaf0', 'M26 60l38-26 38 26v52H26Z'),
    fill(
      '#5bb8d4',
      'M26 60l11-7.500V112H26ZM48 45l10.5-7v74H48ZM69.5 38L80 45v67H69.500ZM91 52.500l11 7.500v52H91Z',
    ),
    stroke('#35708f', 7, 'M19 63l45-31 45 31'),
    box('#fffaf0', 48, 66, 32, 46, 2),
    box('#ffcb52', 51, 69, 26, 43, 2),
    disc('#fffaf0', 64, 82, 7),
    disc('#35708f', 64, 82, 5),
    disc('#35708f', 72, 96, 1.8),
    box('#c79c6b', 20, 110, 88, 6, 2),
    box('#dcb587', 46, 116, 36, 7, 2),
    stroke('#8a6a4c', 2, 'M64 30V12'),
    fill('#f28fb1', 'M65 11l17 6-17 6Z'),
  ),
  seal: standing(44, noto('seal')),
  puffin: at(
    11,
    21,
    106,
    standing(
      30,
      fill('#ff9a3c', 'M56 108h5v10l3 5H44l12-6ZM70 108h5v10l4 5H59l11-6Z'),
      fill('#39404d', 'M40 42c0-26 40-30 44 0 2 14 14 28 14 48l10 18-22-2c-20 12-46 2-46-28q0-12 4-20Z'),
      fill('#fff', 'M45 62c20-4 24 10 24 22 0 10 6 16 13 24-20 9-43-2-43-29q0-10 6-17'),
      oval('#f3f5f7', 57, 41, 16, 14),
      fill('#ff9a3c', 'M43 30c-12 2-20 10-21 18 6 6 14 7 22 6Z'),
      fill('#ffd45e', 'M43 30l-6 2q-3 11 1 22h6Z'),
      eye(56, 38),
      stroke('#566072', 3, 'M79 68q-2 18 12 28'),
    ),
  ),
  ferry: afloat(116, 62, noto('passenger-ship')),
  steamship: afloat(116, 62, noto('ship')),
  seashell: standing(44, noto('spiral-shell')),
  starfish: moved(
    'translate(0 22) scale(1 .82)',
    moved(
      'translate(2 7)',
      stroke('#2b223326', 20, 'M64 22l10 32 36 2-28 22 10 32-28-18-30 18 12-32-28-22 36-2Z'),
    ),
    stroke('#f08fa9', 18, 'M64 18l8 38 40-2-35 22 15 34-28-25-30 25 17-34-35-22 40 2Z'),
    disc('#f08fa9', 64, 70, 16),
    dots('#ffe3ea', 5, '64 68, 64 50, 64 34, 80 63, 97 58, 48 63, 31 58, 74 84, 84 99, 54 84, 43 99'),
  ),
  surfer: afloat(120, 56, noto('person-surfing-medium-skin-tone')),
  'sea-otter': afloat(102, 54, at(10, 8, 108, noto('otter'))),
  aeroplane: hued(-160, noto('small-airplane')),
  paraglider: noto('parachute'),
} satisfies Partial<Record<Thing, string>>;
