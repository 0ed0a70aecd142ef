import type { Thing } from '../../../src/models/garden/place-list';
import { at, fill, mirrored, stroke, turned } from '../../art/parts';
import {
  box,
  darker,
  disc,
  dots,
  eye,
  hued,
  INK,
  moved,
  noto,
  oval,
  sparkle,
  standing,
  within,
} from '../shapes';

const minnow =
  fill('#f2a81d', 'M90 64l34-24v48Z') +
  oval('#ffd84a', 54, 64, 48, 26) +
  stroke('#fff6d0', 6, 'M44 64h44') +
  disc(INK, 26, 59, 6);
const CLOWNFISH = 'M8 66c10-30 60-38 90-6v14C70 102 18 96 8 66';
const bubbles = (x: number, y: number): string =>
  disc('#ffffff8c', x, y, 3) + disc('#ffffff8c', x + 6, y - 10, 4) + disc('#ffffff8c', x - 1, y - 20, 2.5);

export const REEF = {
  'sea-turtle': [
    fill('#5e9c62', 'M94 72c8 12 6 26-2 34-6-8-10-20-10-30Z'),
    fill('#7dbd78', 'M32 74C20 78 10 86 8 96c14 0 26-6 36-16Z'),
    fill('#8fce86', 'M88 60c8-14 34-16 36 0 0 14-18 16-34 16Z'),
    fill('#f3e6ae', 'M18 70h80c-10 20-62 22-80 0'),
    fill('#8a6a3a', 'M16 70c8-36 70-42 82-2-22 10-58 10-82 2'),
    stroke(
      '#c9a55e',
      2.5,
      'M22 66q36 8 72-2M38 68l4-14 16-5 16 4 4 15M42 54l-6-4M58 49v-7M74 53l7-5M58 50v19',
    ),
    fill('#8fce86', 'M88 76C88 98 70 112 48 114c6-14 12-28 22-38Z'),
    dots('#5e9c62', 4, '76 88, 69 98, 61 106, 98 64'),
    eye(112, 57),
    stroke('#47794c', 1.8, 'M112 67q6 1 10-3'),
  ].join(''),
  'manta-ray': turned(
    65,
    stroke('#7a74c4', 3, 'M64 90q-3 18 4 34') +
      fill(
        '#7a74c4',
        'M52 30q12-4 24 0c16 8 36 18 50 42-20-6-40 2-52 20q-10 8-20 0C42 74 22 66 2 72c14-24 34-34 50-42',
      ) +
      stroke('#7a74c4', 6, 'M53 32q-4-9 1-15M75 32q4-9-1-15') +
      fill('#dcebf7', 'M58 44C46 42 36 48 30 54q16-2 26 8ZM70 44c12-2 22 4 28 10q-16-2-26 8Z') +
      dots('#cfcaf0', 3, '64 60, 64 70, 57 76, 71 76, 64 82') +
      eye(52, 35, 2.6) +
      eye(76, 35, 2.6),
  ),
  coral: at(0, 4, 128, noto('coral')),
  'sea-anemone': standing(
    36,
    fill('#a565b8', 'M42 84h44q-4 22 6 38H36q10-16 6-38'),
    stroke('#bf85cf', 3, 'M52 100l-2 18M64 100v19M76 100l2 18'),
    stroke(
      '#ea7fb4',
      9,
      'M46 88Q18 92 12 72M50 84Q28 68 32 44M60 82Q48 56 58 32M72 82q14-24 10-44M80 86q24-8 28-34',
    ),
    stroke(
      '#f9a8cf',
      9,
      'M48 88Q24 80 20 56M56 86Q40 62 44 38M66 86q6-30 4-50M76 86q20-18 20-42M82 90q26 2 34-20M58 90q-4-18 0-32M70 90q8-12 8-26',
    ),
    dots(
      '#fff0c9',
      8,
      '12 72, 32 44, 58 32, 82 38, 108 52, 20 56, 44 38, 70 36, 96 44, 116 70, 58 58, 78 64',
    ),
  ),
  clownfish: mirrored(
    fill('#e8701a', 'M36 46q10-22 30-14l6 8q14-6 18 16ZM48 88q10 18 20 0 12 10 18-10Z') +
      fill('#ff8f2b', 'M94 60c10-16 28-18 28 7s-18 23-28 7Z') +
      stroke(INK, 2.5, 'M116 50q11 17 0 34') +
      fill('#ff8f2b', CLOWNFISH) +
      within(
        'body',
        CLOWNFISH,
        stroke(INK, 14, 'M34 36q12 30 0 60M68 36q-10 30 0 60M94 50v34'),
        stroke('#fff', 10, 'M34 36q12 30 0 60M68 36q-10 30 0 60M94 50v34'),
      ) +
      fill('#e8701a', 'M46 70q14-4 14 6t-14 0Z') +
      eye(22, 61, 4),
  ),
  angelfish: mirrored(noto('tropical-fish')),
  'treasure-chest': standing(54, at(0, 2, 128, noto('treasure-chest'))),
  'ancient-vase': standing(46, turned(14, at(8, 14, 112, noto('amphora')))),
  'humpback-whale': [
    fill(
      '#35608f',
      'M96 62c8-4 10-12 10-18-8-2-14-8-14-16 8 2 14 4 18 10 4-4 10-6 17-5-2 8-6 12-12 14 2 18-8 32-24 40Z',
    ),
    fill('#4477ab', 'M2 70c4-18 30-24 54-20 18 2 32 12 44 10l4 18C84 100 18 108 2 70'),
    fill('#e3eef5', 'M3 73c16 6 32 4 44 8s26 8 42 6C62 102 16 102 3 73'),
    stroke('#b3cadb', 1.4, 'M10 81q16 8 36 6M20 90q14 4 30 2'),
    fill('#35608f', 'M46 80c4 16 16 28 32 32-2-14-8-26-18-33ZM68 53l12-6 1 11Z'),
    dots('#6f9cc7', 2.6, '14 62, 21 58, 29 56'),
    eye(36, 72, 2.2),
    bubbles(34, 42),
  ].join(''),
  orca: at(12, 14, 104, noto('orca')),
  octopus: noto('octopus'),
  squid: noto('squid'),
  seahorse: mirrored(
    [
      fill('#ffe08a', 'M76 58l22-8q6 16-2 28l-20-4Z'),
      stroke('#e89a1c', 5, 'M60 14l2-8M70 17l6-6M76 26l8-3'),
      stroke('#f9b934', 11, 'M68 82c6 14 6 36-10 36-12 0-12-16-2-16'),
      fill('#f9b934', 'M46 24c8-16 32-12 32 8 0 14 8 26 2 44l-6 18-12-2C40 82 38 60 56 46l-8-4-18 6-4-10Z'),
      fill('#ffe08a', 'M58 48c-16 14-16 32 4 42-6-14-4-28 2-38Z'),
      stroke('#e89a1c', 2, 'M50 60l9 2M48 70l10 0M52 80l8-2'),
      eye(56, 27, 3.5),
    ].join(''),
  ),
  jellyfish: hued(105, noto('jellyfish'), 0.35),
  submarine: [
    stroke('#c98f1a', 5, 'M58 38V22h-9'),
    box('#f2b01e', 44, 36, 32, 22, 6),
    fill('#f0924a', 'M92 60l18-14v54L92 86Z'),
    stroke('#6b8494', 4, 'M108 73h10'),
    oval('#a8b3bc', 119, 73, 3.5, 15),
    fill('#ffcf3d', 'M36 50h34c20 0 36 12 40 23-4 11-20 25-40 25H36C-6 98-6 50 36 50'),
    fill('#f2b01e', 'M8 84q50 10 99-4c-8 10-22 18-37 18H36q-21 0-28-14'),
    dots('#fffaf0', 19, '28 71, 54 71, 80 71'),
    dots('#3d8fbf', 13, '28 71, 54 71, 80 71'),
    dots('#bfe6f7', 4, '26 69, 52 69, 78 69'),
    bubbles(117, 44),
  ].join(''),
  diver: [
    stroke('#22314f', 11, 'M72 70l20-12 12 4'),
    fill('#f2b01e', 'M102 56l22-8 2 18-24 1Z'),
    stroke('#2f4470', 12, 'M72 74l16 10 14-2'),
    fill('#ffcf3d', 'M100 76l24 0-2 19-23-7Z'),
    stroke('#ffcf3d', 13, 'M44 52l26 6'),
    stroke('#2f4470', 20, 'M42 66l28 6'),
    stroke('#f0924a', 3, 'M56 49l-4 29'),
    stroke('#2f4470', 8, 'M42 70L30 86l-14 2'),
    disc('#b9825a', 12, 88, 4.5),
    disc('#2f4470', 25, 57, 13),
    oval('#b9825a', 20, 60, 8, 9),
    box('#f0924a', 9, 51, 17, 11, 4),
    box('#d3f0fb', 11, 53, 12, 7, 3),
    disc(INK, 17, 56.5, 1.6),
    stroke('#a8b3bc', 2.5, 'M17 68q16 8 21-17'),
    bubbles(12, 38),
  ].join(''),
  shipwreck: standing(
    58,
    moved(
      'rotate(-9 64 116)',
      stroke('#6e4a30', 5, 'M62 84V14M40 30h44M96 76l2-22'),
      fill('#e8e2cf', 'M42 32h40q4 18-2 32l-8-7-6 9-8-10-12 6q-6-14-4-30'),
      fill('#8d6244', 'M6 74q16 10 36 10h46V70h32c2 24-4 40-14 50H32Q12 106 6 74'),
      stroke('#6e4a30', 2, 'M16 96h100M26 108h86'),
      stroke('#b58a60', 4, 'M6 74q16 10 36 10h46V70h32'),
      dots('#3d4a5c', 8, '46 96, 66 96, 86 96, 105 82'),
    ),
    stroke('#4fae7f', 4, 'M20 120q-8-10-2-18t-2-16M114 116q8-10 2-18'),
  ),
  anchor: standing(
    44,
    turned(-14, at(14, 24, 100, darker(0.08, hued(-160, noto('anchor'), -0.25)))),
    stroke('#4fae7f', 4, 'M28 120q-8-10-2-18t-2-16M104 120q8-10 2-18'),
  ),
  pufferfish: noto('blowfish'),
  parrotfish: hued(-45, noto('fish'), 0.1),
  lobster: turned(70, at(6, 6, 116, noto('lobster'))),
  'pearl-oyster': standing(
    48,
    fill('#b58fd0', 'M64 100L14 70C4 50 20 34 32 36 38 20 56 18 64 26c8-8 26-6 32 10 12-2 28 14 18 34Z'),
    fill('#ecd9f5', 'M64 98L24 70c-4-30 84-50 80 0Z'),
    stroke('#d3b5e6', 2.5, 'M64 96L36 56M64 96V44M64 96l28-40'),
    fill('#a279c2', 'M12 98h104c-6 32-98 32-104 0'),
    oval('#f7e3f0', 64, 98, 50, 10),
    disc('#d9c8e3', 64, 86, 16),
    disc('#fff', 63, 84, 14),
    sparkle('#fff', 86, 66, 8),
  ),
  shoal: mirrored(
    (
      [
        [0, 44],
        [30, 16],
        [40, 50],
        [28, 80],
        [74, 2],
        [84, 34],
        [78, 66],
        [70, 92],
      ] as const
    )
      .map(([x, y]) => at(x, y, 38, minnow))
      .join(''),
  ),
  shrimps: at(4, 10, 66, mirrored(noto('shrimp'))) + at(66, 64, 54, mirrored(noto('shrimp'))),
} satisfies Partial<Record<Thing, string>>;
