import { BLEED } from '../../../src/app/child/garden/place-layout';
import { fill, stroke } from '../../art/parts';
import {
  type Backdrop,
  band,
  below,
  clouds,
  fade,
  glimmers,
  marks,
  scatter,
  sky,
  specks,
  type Stamp,
  stamps,
  STONES,
  strewn,
  type View,
  waving,
} from '../scenery';
import { moved, oval, path, type Point } from '../shapes';

const DUNE_GRASS =
  oval('#e6c88c', 0, 0, 20, 4) +
  stroke('#8fae5c', 1.6, 'M-2 0q-3-14-12-22M0 0q0-16-3-28M2 0q3-14 8-24M5 0q5-9 14-14M-5 0q-5-7-14-10');

const ROCK =
  oval('#ffffff73', 0, 17, 46, 7) +
  fill('#8d929e', 'M-40 17l7-17Q-30-9-16-9h32q12 0 16 9l8 17q-40 7-80 0') +
  fill('#b4b8c0', 'M-33 0q3-9 17-9h32q12 0 16 9-32 9-65 0') +
  fill('#767c8a', 'M18 5l14-5 8 17-18 3Z');

export function seaside(view: View): Backdrop {
  const horizon = view.byWay(204, 126);
  const shore = view.byWay(442, 266);
  const sun = view.byWay<Point>([208, 152], [396, 50]);
  const [capeX, capeY] = view.squareOf('lighthouse');
  const [rockX, rockY] = view.squareOf('seal');
  const waves = scatter(view, horizon + 22, shore - 26, 52).filter((point) => view.isFree(point));
  return {
    sky: [
      sky(view, horizon, ['#84c6ee', '#a9dbf4', '#dcf1f0'], sun),
      clouds(
        view,
        view.byWay<Stamp[]>(
          [
            [104, 92, 0.6],
            [266, 100, -0.6],
            [204, -24, 1.1],
            [116, -62, -0.8],
            [-50, 120],
            [420, 140, -0.9],
          ],
          [
            [204, 30, -0.6],
            [50, 112, 0.6],
            [590, 108, 0.8],
            [330, -20],
            [-56, 104, 0.8],
            [706, 98, -0.7],
          ],
        ),
      ),
    ],
    land: [
      fill('#a9cfd2', path`M-150 ${horizon + 1}q50-30 96-14t60-4 84 18Z`),
      fade('sea', horizon, shore, '#4aa5d6', '#5cc0dc', '#8fe0da'),
      below(view, 'url(#sea)', horizon),
      band(view, '#ffffff14', horizon + (shore - horizon) * 0.3, 2.5, 46),
      band(view, '#ffffff14', horizon + (shore - horizon) * 0.62, 3.5, 62, 30),
      marks('#ffffff80', 1.5, 'q4 3 8 0 4 3 8 0', waves),
      moved(
        `translate(${capeX} ${capeY})`,
        stroke('#ffffff8c', 4, `M-76 19q40 6 90 2t90 0H${2 * BLEED}`),
        fill('#c9ab86', `M-72 19l10-20 8-10H${2 * BLEED}V20H104q-40-3-90 1t-86-2`),
        fill('#b0906c', 'M-44 20l6-20 8 0-2 21ZM4 21L8 2h12l-5 19ZM52 19l4-18h9l2 18ZM110 20l4-18h12v18Z'),
        fill('#8cc673', `M-65 1q2-16 36-18 60-6 100-16t120-4H${2 * BLEED}V2H130q-20 6-40 1T40 4-10 4-65 1`),
        fill('#a5d586', 'M-56-8q8-8 28-9 60-6 100-16t120-4C110-24 40-8-56-8'),
      ),
      stamps('rock', ROCK, [
        [rockX, rockY - 2],
        [rockX + 52, rockY + 16, -0.4],
        [view.byWay(-24, -30), shore - 70, 0.6],
      ]),
      band(view, '#ffffffd9', shore - 7, 5, 44, 12),
      band(view, '#e6cf9c', shore + 1, 5, 88),
      band(view, '#f8e5b5', shore + 17, 6, 110, 40),
      band(view, '#f4dca6', shore + view.byWay(120, 62), 10, 190, 90),
      specks('#dfc088', 2, strewn(view, shore + 34, 34)),
      specks('#fffaf0', 3.5, strewn(view, shore + 34, 90)),
      marks('#e3c58f', 1.6, 'q8-4 16 0t16 0', strewn(view, shore + 44, 120)),
      stamps(
        'footprints',
        oval('#e0c28a', 0, 0, 4, 1.8) + oval('#e0c28a', 8, -7, 4, 1.8),
        [0, 1, 2, 3].map((step): Stamp =>
          view.byWay([128 + step * 14, 540 - step * 17], [388 + step * 22, 312 - step * 7]),
        ),
      ),
      stamps(
        'stones',
        STONES,
        view.byWay<Stamp[]>(
          [
            [330, 492],
            [58, 634, -0.8],
          ],
          [
            [560, 346],
            [134, 336, -0.7],
          ],
        ),
      ),
      stamps(
        'dune',
        DUNE_GRASS,
        view.byWay<Stamp[]>(
          [
            [22, 618, 1.1],
            [346, 560, -0.9],
            [200, 668],
            [-30, 540],
            [392, 640],
          ],
          [
            [18, 350],
            [590, 340, -1.2],
            [618, 318, 0.8],
            [-44, 320],
            [690, 350],
            [390, 392],
          ],
        ),
      ),
    ],
    lights: [
      stroke(
        '#fff3c499',
        1.8,
        [9, 14, 8, 17, 11]
          .map(
            (reach, row) =>
              path`M${sun[0] - reach / 2 + (row % 2) * 6 - 3} ${horizon + 6 + row * 7}h${reach}`,
          )
          .join(''),
      ),
      stroke('#9ff0ea66', 2.5, waving(view, shore - 7, 5, 44, 12)),
      glimmers('#aef5ee', scatter(view, shore - 30, shore - 12, 56)),
    ],
  };
}
