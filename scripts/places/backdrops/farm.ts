import { fill, stroke } from '../../art/parts';
import {
  type Backdrop,
  band,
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
  specks,
  type Stamp,
  stamps,
  strewn,
  tufts,
  type View,
} from '../scenery';
import { box, moved, oval, path, type Point, within } from '../shapes';

const COTTAGE = box('#fff6e2', -8, -10, 16, 10) + fill('#9a86ad', 'M-10-9l4-7H6l4 7Z');

function trees(points: readonly Point[]): string {
  return (
    marks('#8a6a4c', 2, 'v-7', points) +
    marks('#6fae6c', 11, 'm-3-9h6m-3-5h.1', points) +
    marks('#8cc47c', 6, 'm-2-14h.1', points)
  );
}

function cabbages(points: readonly Point[]): string {
  return marks('#4f9a5c', 9, 'm-3.5 2h7', points) + specks('#9fd583', 9, points);
}

function fence(from: number, to: number, y: number): string {
  const posts = Array.from({ length: Math.floor((to - from) / 22) + 1 }, (_, post): Point => [
    from + post * 22,
    y,
  ]);
  return (
    stroke('#eadfc8', 2.6, `M${from} ${y - 6}H${to}M${from} ${y - 13}H${to}`) +
    marks('#fffaf0', 3.6, 'v-18', posts)
  );
}

export function farm(view: View): Backdrop {
  const horizon = view.byWay(178, 108);
  const pond = view.byWay<Pool>([292, 594, 84, 38], [530, 338, 84, 27]);
  const [barnX, barnY] = view.squareOf('barn');
  const [millX, millY] = view.squareOf('windmill');
  const [tractorX, tractorY] = view.squareOf('tractor');
  const [plotX, plotY] = view.squareOf('scarecrow');
  const meadow = tractorY + view.byWay(22, 16);
  const ground = (gap: number): Point[] =>
    strewn(view, meadow + 8, gap).filter(
      (point) => outside(point, pond) && outside(point, [plotX + 20, plotY, 74, 22]),
    );
  const [fieldX, fieldEnd] = view.byWay([barnX + 96, tractorY - 26], [tractorX + 76, tractorY - 16]);
  const wheat = path`M${fieldX} ${millY + 14}Q${millX} ${millY + 2} 1000 ${millY - 10}V${fieldEnd}H${fieldX + 70}Q${fieldX + 16} ${fieldEnd} ${fieldX} ${millY + 14}`;
  const cottages = view.byWay<Point[]>(
    [
      [196, 186],
      [14, 188],
    ],
    [
      [300, 116],
      [590, 118],
      [50, 120],
    ],
  );
  return {
    sky: [
      sky(view, horizon, ['#97d1f0', '#c6e8f5', '#fdf6d8'], view.byWay<Point>([108, 108], [402, 40]), 17),
      clouds(
        view,
        view.byWay<Stamp[]>(
          [
            [268, 100, -0.7],
            [24, 128, 0.6],
            [204, -20, 1.1],
            [116, -62, -0.8],
            [410, 110],
          ],
          [
            [246, 44, 0.7],
            [580, 96, -0.6],
            [70, 96, 0.6],
            [470, -14],
            [-56, 96, 0.7],
            [706, 98, -0.7],
          ],
        ),
      ),
    ],
    land: [
      band(view, '#c3e0b4', horizon, 8, 150, 40),
      band(view, '#dfe6a0', horizon + 14, 7, 190, 170),
      stamps('cottage', COTTAGE, cottages),
      trees(scatter(view, horizon + 16, horizon + 24, 46)),
      band(view, '#b7db90', millY - 14, 5, 220, view.byWay(160, 200)),
      oval('#b7db90', millX, millY + 14, 120, 32),
      fill('#f0d377', wheat),
      within(
        'wheat',
        wheat,
        marks(
          '#dcb653',
          1.3,
          'v-5m3 7v-5',
          scatter(view, millY, fieldEnd + 4, 13).filter(([x]) => x > fieldX),
        ),
      ),
      band(view, '#a6d283', meadow, 4, 200, 30),
      band(view, '#94c777', meadow + view.byWay(170, 84), 9, 220, 120),
      oval('#e8d5a6', barnX, barnY - 3, 72, 12),
      stroke(
        '#e8d5a6',
        20,
        path`M${barnX} ${barnY}C${barnX + 30} ${tractorY - 30} ${tractorX - 90} ${tractorY - 6} ${tractorX} ${tractorY - 6}S${tractorX + 200} ${tractorY - 12} 1000 ${tractorY - 2}`,
      ),
      fence(-320, view.byWay(76, 98), view.byWay(282, 166)),
      fence(view.byWay(240, 416), view.byWay(680, 960), tractorY + view.byWay(32, 22)),
      moved(
        `translate(${plotX} ${plotY})`,
        fill('#a67c56', 'M-44-16H96q8 0 10 8l8 26q2 8-8 8H-54q-10 0-8-8l8-26q2-8 10-8'),
        stroke('#8c6544', 2.5, 'M-48-6H100M-52 7H104M-56 20H108'),
        cabbages(
          [-42, -20, 2, 24, 46, 68, 90].flatMap((x): Point[] =>
            Math.abs(x) > 30
              ? [
                  [x, 14],
                  [x, 0],
                ]
              : [[x, 14]],
          ),
        ),
      ),
      pool(pond, '#c9cf94'),
      stamps('reeds', REEDS, [
        [pond[0] + 46, pond[1] - pond[3] + 14],
        [pond[0] + 60, pond[1] - pond[3] + 22, -0.8],
      ]),
      tufts('#78b066', ground(48)),
      flowers('#fffaf0', ground(84)),
      flowers('#f7b3d0', ground(130)),
    ],
    lights: [
      specks(
        '#ffd96647',
        10,
        cottages.map(([x, y]) => [x, y - 5]),
      ),
      marks('#ffd966', 3, 'm-3-5h.1m6 0h.1', cottages),
      glimmers(
        '#f4f79a',
        scatter(view, meadow - 20, view.height + 40, 110).filter((point) => view.isFree(point)),
      ),
    ],
  };
}
