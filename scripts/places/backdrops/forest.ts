import { fill, stroke } from '../../art/parts';
import {
  type Backdrop,
  band,
  below,
  clouds,
  flowers,
  glimmers,
  marks,
  outside,
  pool,
  type Pool,
  REEDS,
  scatter,
  sky,
  type Stamp,
  stamps,
  STONES,
  strewn,
  tufts,
  type View,
} from '../scenery';
import { dots, moved, oval, path, type Point } from '../shapes';

const PINE = [
  [0, -62],
  [11, 20],
  [-5, 0],
  [11, 20],
  [-6, 0],
  [12, 24],
  [-46, 0],
  [12, -24],
  [-6, 0],
  [11, -20],
  [-5, 0],
] as const;

function pines(colour: string, places: readonly Stamp[]): string {
  const outlines = places.map(
    ([x, y, scale = 1]) =>
      `M${x} ${y}m${PINE.map((step) => step.map((length) => Math.round(length * scale)).join(' ')).join(' ')}Z`,
  );
  return fill(colour, outlines.join('').replaceAll(' -', '-'));
}

const FERN =
  stroke('#3f8552', 1.4, 'M0 0Q-6-16-22-20M0 0q0-18 3-28M0 0q8-14 24-16') +
  stroke(
    '#4f9a5c',
    3,
    'M-5-8l-7 1m4-6l-8 1m2-5l-6 2M-5-9v-7m-4 2l-1-6M0-12l-4-4m5-2l-3-5M1-12l5-4m-4-3l5-4M7-7l7 2m-2-6l7 2M7-9l2-6m4 3l3-6',
  );

const BUSH =
  dots('#478a58', 26, '-16 -9, 0 -17, 17 -9') +
  dots('#5da366', 15, '-17 -14, -2 -22') +
  dots('#8f9be6', 3.5, '-10 -6, 4 -12, 18 -12, 10 -3, -22 -5');

const TRUNK =
  oval('#2b223324', 0, 0, 34, 5) +
  fill('#8a6244', 'M-14-640h28V-40q0 30 14 40-14 3-20-3-8 7-16 0-6 6-20 3 14-10 14-40Z') +
  fill('#74503a', 'M5-640h9V-40q0 30 14 40-14 3-20-3Z') +
  stroke('#74503a', 1.6, 'M-6-30v-34m3-22v-30m-4-26v-40');

/** Boughs of leaves, from the darkest at the back, hanging to the right of a trunk. */
const CROWN = [
  dots('#3b7d50', 150, '-50 -30, -30 -130, -40 -240'),
  dots(
    '#3b7d50',
    44,
    '-104 34, -72 46, -38 50, -6 46, 24 36, 48 16, 62 -12, 44 -10, 16 14, 76 -42, 50 -50, 60 -76, 86 -72, 92 -104, 56 -110, 80 -136, 50 -150, 58 -184, 40 -214',
  ),
  dots(
    '#4c965b',
    38,
    '-84 14, -56 24, -28 20, 0 16, 24 2, 40 -22, 14 -22, -14 -10, -44 -4, -72 -10, 54 -50, 28 -52, 66 -82, 40 -84, 68 -114, 42 -116, 44 -146',
  ),
  dots('#66ae68', 26, '-50 -8, -30 -2, -10 -10, -30 -20, 22 -50, 40 -60, 22 -70, 46 -110, 30 -120'),
  marks('#8cc878', 3, 'l4-4m3 7l5-2', [
    [-62, 26],
    [6, 22],
    [36, -14],
    [-32, -12],
    [56, -78],
    [22, -62],
    [-4, -44],
    [70, -118],
  ]),
].join('');

/** Grows from a trunk to a little past a perch, where it is level. */
function branch(trunkX: number, [x, y]: readonly [number, number, number]): string {
  const side = Math.sign(x - trunkX);
  const reach = Math.abs(x - trunkX);
  return moved(
    `translate(${x} ${y}) scale(${side} 1)`,
    fill(
      '#8a6244',
      path`M${-reach} 10Q${-reach / 2} -2 -16 -2H20q14-1 24-8-6 12-24 15H-14Q${-reach / 2} 8 ${-reach} 26Z`,
    ),
    fill('#5da366', 'M40-7q0-14 14-16 1 13-14 16M36-2q12-6 22 2-12 7-22-2M20 4q10 4 10 15-12-3-10-15'),
  );
}

export function forest(view: View): Backdrop {
  const edge = view.byWay(268, 160);
  const [left, right] = view.byWay([4, 358], [28, 612]);
  const lake = view.byWay<Pool>([300, 570, 118, 52], [520, 322, 118, 38]);
  const [campX, campY] = view.squareOf('tent');
  const [fireX, fireY] = view.squareOf('campfire');
  const ground = (gap: number): Point[] =>
    strewn(view, edge + 36, gap).filter((point) => outside(point, lake));
  const row = (y: number, gap: number, scale: number): Stamp[] =>
    scatter(view, y, y + 10, gap).map(([x, foot]) => [x, foot, scale * (0.8 + view.random() * 0.45)]);
  return {
    sky: [
      sky(view, edge, ['#93cdea', '#bfe3ef', '#e6f2e2'], view.byWay<Point>([138, 32], [412, 40]), 16),
      clouds(
        view,
        view.byWay<Stamp[]>(
          [
            [140, 104, 0.5],
            [206, -30, -0.7],
          ],
          [
            [204, 40, 0.6],
            [350, -20, -0.8],
          ],
        ),
      ),
    ],
    land: [
      moved(
        `translate(${view.width / 2} ${edge}) scale(1 ${view.byWay(1, 0.8)})`,
        fill('#a3bbd6', 'M-520 0l130-90 90 50 90-44 90 40L10-104l70 58 60-36 100 56 110-66L520 0Z'),
        fill('#ffffff', 'M10-104l26 21.5-12-2-8 9-9-9-16 6-32-4ZM140-82l24 13.4-14 0-9 7-6-8-16 0Z'),
      ),
      below(view, '#7fb19d', edge - 10),
      pines('#93bfae', row(edge - 8, 24, 0.7)),
      pines('#5f9f7e', row(edge + 4, 34, 0.85)),
      band(view, '#b4d88e', edge + 8, 4, 130),
      band(view, '#a0cd80', edge + view.byWay(100, 62), 9, 170, 70),
      band(view, '#8cc074', edge + view.byWay(230, 130), 11, 210, 10),
      stroke(
        '#dcca98',
        view.byWay(26, 20),
        view.byWay(
          path`M${campX} ${campY}Q${fireX + 10} ${fireY + 30} 120 462T-60 520-320 540`,
          path`M${campX} ${campY}Q330 250 250 262T-40 285-320 300`,
        ),
      ),
      oval('#dcca98', campX, campY - 3, 64, 13),
      oval('#dcca98', fireX, fireY - 6, 42, 14),
      pool(lake, '#c9cf94'),
      tufts('#6fa862', ground(52)),
      flowers('#fffaf0', ground(105)),
      flowers('#b7a5ee', ground(135)),
      branch(left, view.squareOf('owl')),
      branch(right, view.squareOf('nest')),
      stamps('trunk', TRUNK, [
        [left - 86, edge + 28, 0.8],
        [right + 84, edge + 34, -0.9],
        [left, edge + 48],
        [right, edge + 54, -1],
      ]),
      stamps('crown', CROWN, [
        [left - 130, 10],
        [right + 130, 14, -1],
        [left + 10, view.byWay(36, 4)],
        [right - 10, view.byWay(46, 8), -1],
      ]),
      stamps(
        'bush',
        BUSH,
        view.byWay<Stamp[]>(
          [
            [326, 342, 0.9],
            [-22, 420],
            [388, 470, -1.1],
            [60, 694, 1.3],
          ],
          [
            [62, 216, 0.8],
            [604, 244, -1],
            [-36, 250, 1.2],
            [690, 260],
            [270, 400, 1.2],
          ],
        ),
      ),
      stamps(
        'fern',
        FERN,
        view.byWay<Stamp[]>(
          [
            [10, 545],
            [212, 646, 1.1],
            [14, 648, -1.2],
            [350, 480, -0.9],
            [320, 680, 1.3],
          ],
          [
            [12, 352, 1.2],
            [262, 358],
            [-40, 330],
            [120, 396, 1.3],
            [680, 340, -1.2],
          ],
        ),
      ),
      stamps('reeds', REEDS, [
        [lake[0] + view.byWay(38, 76), lake[1] - lake[3] + 12],
        [lake[0] + view.byWay(52, 92), lake[1] - lake[3] + 18, -0.8],
      ]),
      stamps('stones', STONES, [[lake[0] - view.byWay(66, 90), lake[1] - lake[3] + 10, 0.9]]),
    ],
    lights: [
      glimmers(
        '#f4f79a',
        scatter(view, edge - 30, view.height + 40, 88).filter((point) => view.isFree(point)),
      ),
    ],
  };
}
