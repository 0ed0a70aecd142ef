import type { Thing } from '../../../src/models/garden/place-list';
import { at, fill, mirrored, stroke, turned } from '../../art/parts';
import { afloat, box, disc, dots, eye, glow, INK, moved, noto, oval, standing } from '../shapes';

const goose = [
  fill('#7d6a58', 'M56 62C58 44 68 30 86 20c0 18-4 34-12 46Z'),
  oval('#a08a73', 72, 70, 32, 13),
  fill('#f5f0e6', 'M84 80q14-2 20-14l14 4-14 8Z'),
  stroke('#3d3a3c', 9, 'M46 68Q32 64 18 62'),
  oval('#3d3a3c', 16, 61, 10, 7),
  fill('#3d3a3c', 'M8 58l-8 6 10 2Z'),
  oval('#fff', 20, 64, 4, 3.5),
  fill('#8d7863', 'M54 68c4 18 16 32 36 40 0-16-2-30-8-40Z'),
].join('');

export const FOREST = {
  deer: standing(36, mirrored(noto('deer'))),
  bear: standing(
    52,
    stroke('#6f4c35', 15, 'M40 92l2 23M76 92l-2 23'),
    disc('#6f4c35', 11, 68, 6),
    fill('#8d6244', 'M10 78c0-24 20-32 40-30 12-8 30-6 42 6l6 36q-4 10-20 12H34Q10 100 10 78'),
    stroke('#8d6244', 17, 'M24 88l-3 26h3M88 86l3 28h3'),
    disc('#8d6244', 83, 42, 8),
    disc('#8d6244', 112, 42, 8),
    disc('#c9a07a', 83, 42, 4),
    disc('#c9a07a', 112, 42, 4),
    oval('#9c6f4e', 98, 60, 22, 20),
    oval('#e2c29e', 101, 68, 11, 9),
    oval(INK, 102, 64, 4.5, 3.2),
    stroke(INK, 1.6, 'M97 71q5 4 10 0'),
    eye(90, 56, 2.5),
    eye(109, 56, 2.5),
  ),
  owl: at(0, 3, 128, noto('owl')),
  squirrel: at(0, 3, 128, mirrored(noto('chipmunk'))),
  tent: standing(62, noto('tent')),
  'log-cabin': standing(
    60,
    box('#8c8f96', 88, 28, 13, 30, 1),
    stroke('#ffffffa6', 5, 'M95 21q-4-6 2-9t5-7'),
    fill('#8a5a36', 'M18 70l46-36 46 36v51H18Z'),
    stroke('#b67c4b', 8, 'M54 50h20M42 60h44M28 70h72M15 80h98M15 89h98M15 98h98M15 107h98M15 117h98'),
    dots('#e5bd8a', 6, '15 80, 15 89, 15 98, 15 107, 15 117, 113 80, 113 89, 113 98, 113 107, 113 117'),
    stroke('#3f6f57', 10, 'M9 73l55-42 55 42'),
    box('#5e3d27', 32, 84, 22, 37, 3),
    disc('#ffd45e', 49, 104, 1.8),
    box('#5e3d27', 70, 83, 28, 24, 2),
    box('#ffdf80', 73, 86, 22, 18),
    stroke('#5e3d27', 2, 'M84 86v18M73 95h22'),
  ),
  hedgehog: standing(52, mirrored(noto('hedgehog'))),
  rabbit: standing(42, mirrored(noto('rabbit'))),
  swan: afloat(116, 58, at(6, 12, 116, noto('swan').replace(/#d[\da-f]{5}/gi, '#ffffff'))),
  canoe: afloat(
    112,
    62,
    stroke('#c79c6b', 3.5, 'M44 48l22 52'),
    oval('#7a4a2a', 64, 93, 52, 8),
    stroke('#dcb587', 4, 'M38 88l-2 9M90 88l2 9'),
    fill('#f0924a', 'M3 80q8-2 14 9 47 12 94 0 6-11 14-9 1 24-16 36H19Q2 104 3 80'),
    stroke('#ffe2b0', 3, 'M5 81q6 0 12 9 47 12 94 0 6-9 12-9'),
    stroke('#ffe2b0', 2, 'M38 106l6-4 6 5 7-4 7 4 7-4 7 4 6-5 6 4'),
    stroke('#c79c6b', 10, 'M44 48l6 15'),
  ),
  campfire: standing(
    54,
    glow('#ffc65c', 64, 68, 60),
    stroke('#7a4e2d', 14, 'M28 112l70-16'),
    stroke('#99643a', 14, 'M100 112L30 96'),
    at(21, 16, 86, noto('fire')),
    stroke('#8f959c', 14, 'M16 114h4M50 119h6M96 118h4'),
    stroke('#adb3b9', 14, 'M32 118h5M72 119h7M110 113h2'),
  ),
  lantern: standing(
    38,
    glow('#ffc65c', 64, 58, 56),
    fill('#8a5a36', 'M36 94h56v18l8 10H28l8-10Z'),
    oval('#e5bd8a', 64, 94, 28, 7),
    stroke('#3f6f57', 3, 'M48 34c-4-30 36-30 32 0'),
    fill('#ffe9a8', 'M51 40h26q12 22 0 44H51q-12-22 0-44'),
    fill('#ffab3d', 'M64 52q13 18 0 27-13-9 0-27'),
    stroke('#3f6f57', 3, 'M46 40q-12 22 0 44M82 40q12 22 0 44'),
    fill('#3f6f57', 'M43 42q4-14 21-16 17 2 21 16Z'),
    box('#3f6f57', 43, 82, 42, 13, 4),
  ),
  fox: standing(
    46,
    fill('#e8792b', 'M70 120c30 6 54-10 50-44-2-12-8-20-14-24-2 22-14 34-34 42Z'),
    fill('#fff6ea', 'M106 52c10 8 16 22 14 36l-8-8-5 4-9-9q7-10 8-23'),
    fill('#f58a35', 'M34 60h34c10 14 22 28 20 46q-2 15-16 16H40c-10-20-10-44-6-62'),
    fill('#fff6ea', 'M35 62h28q0 24-13 36-15-12-15-36'),
    stroke('#5a3a2c', 8, 'M42 104v15M58 104v15'),
    at(12, 4, 74, noto('fox')),
  ),
  badger: standing(56, noto('badger')),
  eagle: noto('eagle'),
  'wild-geese': at(62, 0, 60, goose) + at(0, 28, 76, goose) + at(66, 70, 62, goose),
  toadstools: standing(54, at(2, 34, 92, noto('mushroom')), at(72, 72, 54, noto('mushroom'))),
  snail: standing(42, at(18, 34, 92, mirrored(noto('snail')))),
  beaver: standing(48, mirrored(noto('beaver'))),
  raccoon: standing(54, mirrored(noto('raccoon'))),
  nest: at(0, 14, 128, noto('nest-with-eggs')),
  blackbird: at(4, 10, 120, noto('black-bird')),
  butterfly: turned(20, at(8, 8, 112, noto('butterfly'))),
  dragonfly: turned(
    35,
    [-1, 1]
      .map((side) =>
        moved(
          `translate(64 44) scale(${side} 1)`,
          fill('#e8f8ffe6', 'M2 0C20-22 60-22 58-8S20 4 2 0M2 6c20-4 52 4 48 16S14 20 2 6'),
          stroke('#8fcbe6', 1.5, 'M4-1l44-10M4 7l38 12'),
        ),
      )
      .join('') +
      stroke('#2a86c9', 7, 'M64 50v68') +
      stroke('#8fe0f0', 2, 'M62 74h4M62 86h4M62 98h4M62 110h4') +
      oval('#1f6fb0', 64, 46, 8, 15) +
      dots('#174f80', 11, '59 28, 69 28'),
  ),
} satisfies Partial<Record<Thing, string>>;
