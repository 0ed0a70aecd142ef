import { fill, stroke } from '../../art/parts';
import {
  type Backdrop,
  band,
  clouds,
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
  strewn,
  tufts,
  type View,
} from '../scenery';
import { dots, moved, oval, path, type Point } from '../shapes';

const acacia = (wood: string, leaves: string): string =>
  stroke(wood, 2.2, 'M0 0v-12l-10-12M0-12l9-13M0-14v-11') +
  fill(leaves, 'M-26-23q4-9 16-9 10-6 22-1 12 0 15 9-26 4-53 1');

const TALL_GRASS =
  stroke('#bf9a44', 1.6, 'M0 0q-2-14-9-22M2 0q0-16 1-28M4 0q3-12 10-20M-3 0q-4-8-12-11M7 0q4-6 11-8') +
  stroke('#f7e6b0', 3, 'M-9-22l-3-4M3-28v-5M14-20l3-4');

const SHRUB =
  oval('#2b223320', 0, 0, 22, 3) +
  dots('#8fa552', 16, '-12 -7, 0 -12, 12 -7, 0 -7') +
  dots('#aabd68', 9, '-12 -10, -1 -15, 9 -10');

export function savannah(view: View): Backdrop {
  const horizon = view.byWay(226, 146);
  const hole = view.byWay<Pool>([168, 562, 112, 44], [340, 330, 118, 32]);
  const [rockX, rockY] = view.squareOf('lion');
  const [perchX, perchY] = view.squareOf('monkey');
  const trunkX = view.byWay(8, 44);
  const foot = horizon + view.byWay(36, 40);
  const ground = (gap: number): Point[] =>
    strewn(view, horizon + 34, gap).filter((point) => outside(point, hole));
  return {
    sky: [
      sky(
        view,
        horizon,
        ['#a5d3e6', '#fbe9c4', '#fbcf94'],
        view.byWay<Point>([222, view.isNight ? 140 : 166], [410, view.isNight ? 62 : 94]),
        24,
      ),
      clouds(
        view,
        view.byWay<Stamp[]>(
          [
            [290, 122, 0.6],
            [204, -16, -1],
            [116, -62, 0.8],
            [410, 130],
          ],
          [
            [234, 50, -0.6],
            [600, 112, 0.6],
            [440, -10],
            [706, 98, -0.7],
          ],
        ),
      ),
    ],
    land: [
      moved(
        `translate(${view.byWay(186, 350)} ${horizon})`,
        fill('#c4b0c6', 'M-190 2Q-80-14-34-58q30-8 58 0Q76-12 200 2Z'),
        fill('#fff8f0', 'M-34-58q30-8 58 0l17 14-14-3-7 8-11-9-10 10-10-10-12 8-6-7-18 3Z'),
      ),
      band(view, '#d9c08f', horizon - 2, 3, 110),
      band(view, '#f0d68f', horizon + 6, 2, 190, 80),
      stamps(
        'far',
        acacia('#a08a62', '#a9b06e'),
        scatter(view, horizon + 6, horizon + 14, 92).map(([x, y]) => [x, y, 0.5 + view.random() * 0.3]),
      ),
      band(view, '#e9c878', horizon + view.byWay(100, 56), 7, 180, 20),
      band(view, '#dfba68', horizon + view.byWay(250, 130), 10, 220, 140),
      oval('#c4c470', hole[0], hole[1], hole[2] + 36, hole[3] + 20),
      pool(hole, '#bf9a62'),
      tufts('#c9a450', ground(46)),
      oval('#2b223320', trunkX + 20, foot, 70, 6),
      fill(
        '#8a6244',
        path`M${trunkX - 14} ${foot}q8-20 6-${foot - perchY + 10}l-34-56h9l32 42 22-46h9l-24 62q-2 40 8 ${foot - perchY + 8}Z`,
      ),
      fill(
        '#8a6244',
        path`M${trunkX} ${perchY + 10}q30-12 ${perchX - trunkX - 16} -12h34q10-1 18-7-4 11-18 13h-32Q${trunkX + 30} ${perchY + 6} ${trunkX} ${perchY + 24}Z`,
      ),
      moved(
        `translate(${trunkX} ${perchY - 70})`,
        stroke('#64893f', 20, 'M-108-2h60M-24-4h60M58-2h46'),
        stroke('#7ba04c', 22, 'M-88-16h50M-16-20h44M44-15h40'),
        stroke('#95b95e', 16, 'M-62-31h40M2-35h46M92-12h14'),
        marks('#b5d07a', 2.4, 'h7m4 3h5', [
          [-70, -18],
          [-40, -34],
          [-8, -20],
          [20, -37],
          [54, -17],
        ]),
      ),
      moved(
        `translate(${rockX} ${rockY})`,
        oval('#2b223320', -10, 26, 84, 7),
        fill('#968780', 'M-130 26q0-34 40-36l46-2h74q22 0 26 12l-14 8q12 6 12 18Z'),
        fill('#cdc2ba', 'M-112-3q8-7 22-7l46-2h74q22 0 26 12-70 10-168-3'),
        stroke('#7d6f69', 1.6, 'M-24 8l-5 10 4 7M42 8H18'),
      ),
      stamps(
        'shrub',
        SHRUB,
        view.byWay<Stamp[]>(
          [
            [356, 292, 0.9],
            [282, 452, 0.9],
            [-22, 340],
            [386, 430, -1.1],
            [76, 692, 1.4],
          ],
          [
            [600, 196],
            [96, 184, 0.7],
            [424, 166, 0.6],
            [-36, 224],
            [680, 250, -1.1],
            [520, 398, 1.4],
          ],
        ),
      ),
      stamps('reeds', REEDS, [
        [hole[0] - hole[2] + 10, hole[1] + 4],
        [hole[0] + hole[2] - 6, hole[1] - 6, -0.9],
      ]),
      stamps(
        'grass',
        TALL_GRASS,
        view.byWay<Stamp[]>(
          [
            [322, 492, 1.1],
            [120, 650],
            [226, 654, -1.1],
            [14, 540, 0.9],
            [-30, 620, 1.2],
            [390, 600, -1.2],
            [330, 690, 1.3],
          ],
          [
            [24, 354, 1.1],
            [84, 350, -0.8],
            [618, 290],
            [494, 356, -0.9],
            [-44, 350, 1.2],
            [690, 340, -1.2],
            [250, 400, 1.3],
          ],
        ),
      ),
    ],
    lights: [
      glimmers(
        '#f7e39a',
        scatter(view, hole[1] - 90, view.height + 40, 100).filter((point) => view.isFree(point)),
      ),
    ],
  };
}
