import type { Thing } from '../../../src/models/garden/place-list';
import { at, fill, stroke, turned } from '../../art/parts';
import { box, disc, dots, glow, moved, noto, oval, path, sparkle, standing, within } from '../shapes';

const GLOBE = 'M64 10a54 54 0 1 0 .1 0Z';
const nightSide = fill('#1b1b4a38', 'M96 14c14 50-14 92-74 92v22h106V14Z');

const suit = (limbs: string): string =>
  [
    box('#aab4c8', 40, 44, 48, 40, 8),
    stroke('#e4e9f2', 14, limbs),
    box('#fff', 46, 48, 36, 42, 11),
    box('#5a7fd0', 54, 60, 20, 13, 3),
    dots('#ffd45e', 4, '60 66, 68 66'),
    box('#f0924a', 46, 80, 36, 4),
    disc('#fff', 64, 29, 23),
    box('#33406e', 47, 17, 34, 25, 12),
    stroke('#9fc3f5', 3, 'M54 28q1-5 7-6'),
  ].join('');

const asteroid =
  fill('#9d93a8', 'M22 34L58 10l42 12 18 40-14 42-44 14-42-20-8-34Z') +
  fill('#7f758f', 'M100 22l18 40-14 42-44 14-42-20c50 8 84-22 82-76') +
  disc('#7f758f', 48, 44, 11) +
  disc('#7f758f', 74, 68, 7) +
  disc('#7f758f', 38, 74, 6);

const crystal = (turn: number, height: number, light: string, dark: string): string =>
  moved(
    `translate(64 122) rotate(${turn})`,
    fill(light, path`M-9 0l-5 ${20 - height} 14-20 14 20L9 0Z`),
    fill(dark, path`M0 0V${-height}l14 20L9 0Z`),
  );

const panel = (x: number, y: number): string =>
  moved(
    `translate(${x} ${y})`,
    box('#e8a94a', 0, 0, 15, 38, 1),
    stroke('#a86f24', 1, 'M0 9h15M0 19h15M0 29h15M7.5 0v38'),
  );

export const SPACE = {
  rocket: noto('rocket'),
  'space-shuttle': turned(
    35,
    [
      fill('#ffab3d', 'M52 102h24q0 16-12 28-12-12-12-28'),
      fill('#ffe9a8', 'M58 102h12q0 10-6 17-6-7-6-17'),
      fill('#d5dcea', 'M54 42L44 72 22 92v8h84v-8L84 72 74 42Z'),
      stroke('#47506b', 3, 'M53 46l-9 26-22 20M75 46l9 26 22 20'),
      box('#6b7590', 52, 98, 24, 8, 2),
      fill('#fff', 'M64 2c10 8 13 24 13 38v60H51V40C51 26 54 10 64 2'),
      fill('#47506b', 'M64 2q5 4 8 11H56q3-7 8-11M55 28q9-9 18 0v4q-9-6-18 0Z'),
      stroke('#c3ccdd', 1.5, 'M56 40h16v38H56ZM64 40v38'),
      stroke('#5a7fd0', 4, 'M64 84v16M32 94h10M86 94h10'),
    ].join(''),
  ),
  astronaut: standing(
    32,
    suit('M55 88l-3 26M73 88l3 26M46 56L33 68l-1 12M82 56l15-6 5-14'),
    stroke('#8d98b3', 10, 'M46 118h9M73 118h9'),
    dots('#f0924a', 13, '32 83, 103 32'),
  ),
  robot: standing(
    38,
    stroke('#8d98b3', 6, 'M42 66L26 78l4 12M86 66l16-8 3-14M64 50v10M64 20V10'),
    dots('#f0924a', 11, '30 92, 105 41, 64 8'),
    box('#47506b', 32, 102, 64, 20, 10),
    dots('#aab4c8', 10, '43 112, 57 112, 71 112, 85 112'),
    box('#e9eef7', 40, 58, 48, 44, 9),
    box('#4fc3c9', 50, 68, 28, 16, 3),
    stroke('#fff', 2, 'M53 77h5l3-5 5 9 3-4h6'),
    dots('#f0924a', 5, '55 93, 64 93, 73 93'),
    box('#fff', 38, 19, 52, 34, 13),
    box('#33406e', 44, 25, 40, 22, 9),
    stroke('#8ff0f0', 3, 'M51 37q4-6 8 0M69 37q4-6 8 0'),
  ),
  saturn: noto('ringed-planet'),
  jupiter:
    at(
      10,
      10,
      108,
      within(
        'globe',
        GLOBE,
        box('#f3dcb4', 0, 0, 128, 128),
        stroke('#d9a066', 10, 'M6 40q30 6 58 2t58 0M6 82q30 6 58 2t58 0'),
        stroke('#c08552', 5, 'M6 24q58 6 116 0M6 56q30 6 58 2t58 0M6 104q58 8 116 0'),
        stroke('#fff3dc', 4, 'M6 69q58 6 116 0'),
        oval('#fff3dc', 80, 86, 16, 10),
        oval('#e08a45', 80, 86, 12, 7),
        nightSide,
      ),
    ) +
    disc('#d5dcea', 8, 30, 4) +
    disc('#f3dcb4', 120, 104, 3),
  'moon-base': standing(
    62,
    stroke('#aab4c8', 2.5, 'M108 94V58M102 66h12'),
    disc('#ffd45e', 108, 56, 3.5),
    box('#c3ccdd', 76, 102, 20, 17),
    fill('#f4f6fb', 'M88 121v-12a18 18 0 0 1 36 0v12Z'),
    dots('#ffd45e', 7, '100 107, 112 107'),
    fill('#9fe0eecc', 'M6 108a39 44 0 0 1 78 0Z'),
    stroke('#7a5638', 3, 'M32 108V94M58 108v-8'),
    disc('#57b56a', 32, 89, 11),
    disc('#7ccb72', 58, 96, 9),
    stroke('#fff', 1.8, 'M6 108a39 44 0 0 1 78 0M45 64q-22 14-22 44M45 64q22 14 22 44M45 64v44M12 86h66'),
    box('#f4f6fb', 3, 106, 84, 15, 3),
    box('#f0924a', 3, 111, 84, 3),
    box('#47506b', 38, 104, 14, 17, 5),
  ),
  observatory: standing(
    52,
    moved('rotate(40 70 70)', box('#5a7fd0', 61, 18, 18, 50, 2), box('#c3ccdd', 58, 14, 24, 9, 2)),
    fill('#f4f6fb', 'M22 88a42 42 0 0 1 84 0Z'),
    fill('#33406e', 'M68 46q10 1 17 6 8 14 8 36H78q0-26-10-42'),
    moved('rotate(40 70 70)', box('#5a7fd0', 66, 30, 13, 36, 4)),
    box('#d5dcea', 24, 88, 80, 33),
    box('#8d98b3', 19, 85, 90, 7, 3),
    box('#47506b', 56, 100, 16, 21, 5),
    dots('#ffd45e', 9, '39 105, 89 105'),
  ),
  earth: glow('#8fd0ff', 64, 64, 64) + at(10, 10, 108, noto('globe-showing-europe-africa')),
  mars: at(
    8,
    8,
    112,
    within(
      'globe',
      GLOBE,
      box('#e8955a', 0, 0, 128, 128),
      stroke('#c9763f', 10, 'M20 58q16-10 30 0t30 2M66 90q14-8 32-4'),
      dots('#c9763f', 11, '88 42, 38 88'),
      dots('#f5b583', 7, '46 38, 56 76, 100 66'),
      oval('#fff6ea', 60, 12, 24, 10),
      nightSide,
    ),
  ),
  rover: standing(
    58,
    stroke('#aab4c8', 4, 'M36 76V44M98 76V58'),
    box('#f4f6fb', 22, 32, 28, 15, 4),
    dots('#33406e', 7, '30 39.5, 42 39.5'),
    fill('#f4f6fb', 'M86 46q2 18 24 14Z'),
    box('#f4f6fb', 20, 74, 88, 22, 5),
    box('#f2b84a', 60, 79, 36, 12, 2),
    box('#4a6fc4', 48, 68, 44, 6, 2),
    disc('#4fc3c9', 32, 85, 4),
    stroke('#8d98b3', 4, 'M22 110l18-14 24 14 22-14 20 14'),
    dots('#3d4460', 25, '22 110, 64 110, 106 110'),
    dots('#c3ccdd', 10, '22 110, 64 110, 106 110'),
  ),
  lander: standing(
    58,
    stroke('#d9a63c', 4, 'M38 80l-22 38M90 80l22 38M40 94l-16 10M88 94l16 10'),
    stroke('#aab4c8', 5, 'M8 120h16M104 120h16'),
    fill('#6b7590', 'M56 94h16l6 14H50Z'),
    box('#f2c14e', 32, 68, 64, 28, 4),
    fill('#d9a63c', 'M78 68h18v28H78ZM32 68h12v28H32Z'),
    stroke('#aab4c8', 2.5, 'M82 36l8-14M84 18l12 8'),
    fill('#e9eef7', 'M36 68V48l14-18h28l14 18v20Z'),
    fill('#33406e', 'M44 50l12-10v12ZM84 50L72 40v12Z'),
    box('#8d98b3', 57, 54, 14, 14, 2),
    stroke('#fff', 2, 'M58 70l-3 50M70 70l3 50M57 82h14M57 94h14M56 106h16'),
  ),
  satellite: noto('satellite'),
  'space-station': turned(
    -18,
    [
      stroke('#aab4c8', 4, 'M8 64h112'),
      ...[6, 24, 89, 107].flatMap((x) => [panel(x, 22), panel(x, 68)]),
      box('#d5dcea', 57, 28, 14, 74, 6),
      box('#fff', 45, 54, 38, 20, 8),
      box('#fff', 48, 86, 32, 12, 5),
      dots('#5a7fd0', 5, '55 64, 64 64, 73 64, 64 38'),
    ].join(''),
  ),
  telescope: standing(38, noto('telescope')),
  'radio-dish': standing(40, noto('satellite-antenna')),
  comet: [
    fill('#8fd0ff40', 'M18 84L112 4 88 44l36-18-80 86Z'),
    fill('#bfe6ff8c', 'M20 86l72-56-18 28 26-12-58 62Z'),
    glow('#bfe6ff', 32, 96, 30),
    disc('#e8f7ff', 32, 96, 15),
    dots('#a9d5f2', 5, '27 92, 37 101'),
    sparkle('#fff', 104, 70, 6),
    sparkle('#fff', 52, 30, 5),
  ].join(''),
  asteroids:
    at(8, 36, 72, asteroid) +
    at(76, 8, 42, turned(80, asteroid)) +
    at(86, 78, 32, turned(200, asteroid)) +
    at(36, 8, 16, asteroid),
  crystals: standing(
    50,
    glow('#c9a8ff', 64, 72, 56),
    crystal(-42, 66, '#8fe6ee', '#54bcd4'),
    crystal(40, 70, '#f7b3dc', '#dd82bd'),
    crystal(-4, 104, '#c9adf7', '#9b78dd'),
    stroke('#8a84a8', 12, 'M38 119h14M62 120h26'),
    sparkle('#fff', 94, 36, 8),
    sparkle('#fff', 30, 48, 6),
  ),
  flag: standing(
    28,
    stroke('#f4f6fb', 5, 'M42 118V8'),
    fill('#3f8fdc', 'M44 10q18-6 36 0t38 0v48q-20 6-38 0t-36 0Z'),
    sparkle('#ffe27a', 80, 34, 17),
    stroke('#8a84a8', 10, 'M32 119h8M48 120h10'),
  ),
  'flying-saucer': noto('flying-saucer'),
  spacewalker:
    stroke('#aab4c8', 2.5, 'M70 70c30-6 52 10 44 30s-30 6-18-2 26 10 28 24') +
    turned(
      -28,
      at(
        4,
        2,
        116,
        suit('M55 88l-10 12 2 12M73 88l6 24M46 56L28 50l-8-10M82 56l18 2 8-10') +
          dots('#f0924a', 13, '18 38, 110 45') +
          dots('#8d98b3', 15, '47 115, 80 116'),
      ),
    ),
  galaxy: moved(
    'translate(64 64) rotate(-24) scale(1 .66)',
    glow('#a98bf0', 0, 0, 66),
    ...[0, 180].map((turn) =>
      moved(
        `rotate(${turn})`,
        fill('#c9b3ffcc', 'M0-12C34-22 52 14 26 40 10 54-22 58-48 44-16 50 14 42 24 22S16-4 0 4Z'),
        fill('#8fd0ffb3', 'M-8-8C4-44 56-40 62 8 48-26 14-26 6-4Z'),
        dots('#fff', 3, '30 8, 20 34, -12 48, 36 -26, 54 -10'),
      ),
    ),
    glow('#fff0c9', 0, 0, 30),
    disc('#fff8e0', 0, 0, 9),
  ),
  constellation:
    stroke('#bfd4ff8c', 1.8, 'M10 36l26-6 18 16 18 16 44 8-8 30-32-8-4-30') +
    (
      [
        [10, 36],
        [36, 30],
        [54, 46],
        [72, 62],
        [116, 70],
        [108, 100],
        [76, 92],
      ] as const
    )
      .map(([x, y]) => disc('#ffe9a033', x, y, 8) + sparkle('#fff3c4', x, y, 9.5))
      .join(''),
} satisfies Partial<Record<Thing, string>>;
