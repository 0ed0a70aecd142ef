import type { Thing } from '../../../src/models/garden/place-list';
import { at, fill, mirrored, stroke, turned } from '../../art/parts';
import { afloat, box, disc, dots, eye, hued, INK, moved, noto, oval, path, standing } from '../shapes';

const sail =
  stroke('#7a5638', 3, 'M64 50V4') +
  box('#fffaf0', 65, 5, 14, 34, 1) +
  stroke('#c9a57c', 1.3, 'M65 13h14M65 22h14M65 31h14M72 5v34');

const swallow = [
  fill('#35569c', 'M56 58C60 36 78 18 106 8 94 28 84 46 76 64Z'),
  fill('#4570c4', 'M18 62c6-14 22-12 32-6l38 12 36-2-26 10 22 18-38-14c-24 4-48 0-64-18'),
  fill('#fff6ea', 'M28 68q26 0 54 12c-20 4-42 2-54-12'),
  oval('#f0924a', 25, 66, 7, 5),
  fill(INK, 'M19 58l-10 4 10 3Z'),
  disc('#fff', 28, 58, 2),
  fill('#5b88dc', 'M48 66c2 22 14 42 36 54-4-20-8-38-12-52Z'),
].join('');

const bale = (x: number, y: number): string =>
  moved(
    `translate(${x} ${y})`,
    box('#dca63c', 0, 0, 56, 36, 6),
    box('#f2c75c', 0, 0, 56, 12, 6),
    stroke('#f7dc8c', 2, 'M5 19h7M22 24h12M44 19h7M5 29h6M45 29h6'),
    stroke('#96672a', 2.5, 'M16 1v34M40 1v34'),
  );

const flower = (x: number, y: number, size: number): string =>
  stroke('#4f9a44', 4, path`M${x} ${y}V120`) +
  fill('#62b04f', path`M${x} ${y + 52}q-2-18-20-18 2 18 20 18m0 10q2-18 20-18-2 18-20 18`) +
  moved(
    `translate(${x} ${y}) scale(${size})`,
    ...[0, 30, 60, 90, 120, 150].map((turn) =>
      moved(`rotate(${turn})`, oval(turn % 60 ? '#ffb91f' : '#ffd23f', 0, 0, 5.5, 22)),
    ),
    disc('#7a4a26', 0, 0, 10),
    dots('#a8713f', 2.5, '-4 -3, 3 -4, 0 1, -3 5, 5 3'),
  );

export const FARM = {
  cow: standing(50, mirrored(noto('cow'))),
  horse: standing(48, mirrored(noto('horse'))),
  barn: standing(
    62,
    box('#c3ccd3', 98, 48, 24, 73),
    box('#a8b3bc', 114, 48, 8, 73),
    fill('#6b8494', 'M97 49a13 14 0 0 1 26 0Z'),
    stroke('#94a1ab', 1.5, 'M99 66h22M99 84h22M99 102h22'),
    fill('#d9884a', 'M10 70l12-28 32-16 32 16 12 28v51H10Z'),
    stroke('#c4763b', 1.5, 'M20 56v64M32 42v78M76 42v78M88 56v64'),
    stroke('#566b7a', 7, 'M6 73l14-32 34-17 34 17 14 32'),
    box('#b0652f', 32, 80, 44, 41),
    stroke('#fffaf0', 3, 'M32 120V80h44v40ZM54 80v40M32 80l22 40 22-40M32 120l22-40 22 40'),
    box('#fffaf0', 44, 46, 20, 21, 2),
    box('#ffd66b', 47, 49, 14, 15),
  ),
  farmhouse: standing(60, noto('house-with-garden')),
  rooster: standing(36, mirrored(noto('rooster'))),
  turkey: standing(42, mirrored(noto('turkey'))),
  tractor: standing(60, noto('tractor')),
  'pickup-truck': standing(60, hued(175, noto('pickup-truck'))),
  sheep: standing(46, noto('ewe')),
  goat: standing(42, noto('goat')),
  duck: afloat(96, 58, noto('duck')),
  goose: afloat(94, 54, noto('goose')),
  windmill: standing(
    32,
    fill('#f6ead2', 'M50 52h28l10 70H40Z'),
    fill('#e0cfae', 'M70 52h8l10 70H76Z'),
    fill('#7d6b9e', 'M46 56q2-22 18-24 16 2 18 24Z'),
    fill('#7a5638', 'M56 122v-13a7 7 0 0 1 14 0v13Z'),
    box('#ffd66b', 59, 80, 9, 11, 3),
    ...[40, 130, 220, 310].map((turn) => moved(`rotate(${turn} 64 50)`, sail)),
    disc('#5e3d27', 64, 50, 5),
  ),
  'orange-tree': standing(
    36,
    noto('deciduous-tree'),
    dots('#ff9f2e', 10, '36 44, 56 24, 80 30, 96 54, 66 48, 28 66, 84 68, 48 62, 88 118, 38 119'),
  ),
  pig:
    oval('#9a7150', 64, 118, 62, 9) + oval('#b08660', 58, 117, 46, 5) + at(4, 4, 120, mirrored(noto('pig'))),
  llama: standing(38, mirrored(noto('llama'))),
  scarecrow: standing(
    26,
    stroke('#8a5a36', 6, 'M64 120V50M14 58h100'),
    stroke(
      '#f2c75c',
      3,
      'M24 58l-14-7M24 58l-15 7M104 58l14-7M104 58l15 7M54 92l-5 14M60 92l-2 15M70 92l2 15M75 92l5 13',
    ),
    fill('#4f8fd0', 'M22 50h84v17l-26 2 3 27H45l3-27-26-2Z'),
    box('#ffd45e', 68, 78, 10, 10, 1),
    stroke('#35689f', 2, 'M34 51v15M94 51v15'),
    dots('#fff', 3.5, '62 66, 62 76, 62 86'),
    disc('#f3d9a6', 64, 35, 16),
    fill('#f0924a', 'M50 47q14 8 28 0l-14 14Z'),
    eye(58, 35, 2.2),
    eye(70, 35, 2.2),
    stroke('#8a5a36', 1.8, 'M57 41q7 6 14 0'),
    fill('#c8963f', 'M50 24q2-18 14-18t14 18Z'),
    oval('#dcae52', 64, 24, 27, 5),
  ),
  sunflowers: standing(46, flower(30, 52, 0.95), flower(98, 46, 1), flower(63, 28, 1.15)),
  dog: standing(40, noto('dog')),
  cat: standing(36, at(8, 15, 112, noto('cat'))),
  'hot-air-balloon': [
    stroke('#8a6a4c', 1.8, 'M52 92l5 18M76 92l-5 18'),
    fill('#3fa9c9', 'M64 3c52 0 54 54 14 90H50C10 57 12 3 64 3'),
    fill('#fffaf0', 'M64 3c34 4 34 52 9 90H55C30 55 30 7 64 3'),
    fill('#ffc23d', 'M64 3c14 8 14 54 4 90h-8C50 57 50 11 64 3'),
    box('#2f7f9a', 49, 90, 30, 6, 2),
    box('#b67c4b', 54, 109, 20, 15, 3),
    box('#8a5a36', 52, 107, 24, 4, 2),
  ].join(''),
  swallows: at(0, 6, 78, swallow) + at(62, 58, 66, turned(12, swallow)),
  beehive: standing(
    42,
    stroke('#8a5a36', 6, 'M40 104v16M88 104v16'),
    box('#a8744a', 24, 100, 80, 8, 3),
    stroke('#e2a93b', 15, 'M36 92h56M39 66h50M56 42h16'),
    stroke('#f2c75c', 15, 'M36 79h56M46 53h36'),
    fill('#5e3d27', 'M55 100v-6a9 9 0 0 1 18 0v6Z'),
    at(92, 12, 32, noto('honeybee')),
    at(4, 24, 26, mirrored(noto('honeybee'))),
  ),
  'hay-bales': standing(62, bale(7, 86), bale(65, 86), bale(34, 50)),
} satisfies Partial<Record<Thing, string>>;
