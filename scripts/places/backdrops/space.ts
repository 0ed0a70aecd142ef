import { BLEED } from '../../../src/app/child/garden/place-layout';
import { fill, stroke } from '../../art/parts';
import {
  type Backdrop,
  band,
  below,
  fade,
  glimmers,
  scatter,
  specks,
  type Stamp,
  stamps,
  stars,
  strewn,
  type View,
} from '../scenery';
import { disc, glow, moved, oval, path, type Point, sparkle } from '../shapes';

const CRATER = oval('#e4e0f2', 0, 1, 22, 7) + oval('#9a94bc', 0, 0, 19, 5.5) + oval('#b0aacd', 2, 1.5, 16, 4);
const BOULDER = fill('#8f89b3', 'M-9 0l3-8 8-3 6 5 2 6Z') + fill('#b9b4d6', 'M-6-8l8-3 6 5-8 1Z');

export function space(view: View): Backdrop {
  const horizon = view.byWay(432, 250);
  const middle = view.width / 2;
  const [sunX, sunY] = view.byWay<Point>([246, 20], [184, 184]);
  const tones = view.isNight ? ['#10122f', '#1c1d4a', '#37306b'] : ['#232a6b', '#3d3f96', '#8468bd'];
  const haze = moved(
    `translate(${middle} ${horizon * 0.55}) rotate(${view.byWay(-48, -16)}) scale(1 .36)`,
    glow('#7a6fd6', -150, 0, 230),
    glow('#c476c4', 40, 20, 170),
    glow('#4f9fdc', 210, -20, 200),
  );
  const surface = (colour: string, y: number): string =>
    fill(
      colour,
      path`M${middle - 700} ${y + 130}Q${middle} ${y - 130} ${middle + 700} ${y + 130}V${view.height + BLEED}H${middle - 700}Z`,
    );
  return {
    sky: [
      fade('sky', -40, horizon, ...tones),
      below(view, 'url(#sky)'),
      `<g opacity="${view.isNight ? 0.35 : 0.6}">${haze}</g>`,
      stars(view, horizon + 20, [sunX, sunY]),
      specks('#bfd4ff80', 1, scatter(view, -100, horizon, 32)),
      view.isNight
        ? ''
        : glow('#ffe9a0', sunX, sunY, 34) +
          disc('#ffe9a059', sunX, sunY, 14) +
          disc('#fff3c4', sunX, sunY, 10),
    ],
    land: [
      moved(
        `translate(${middle} ${horizon})`,
        fill(
          '#8781b3',
          'M-420 60l70-52 40 10 60-30 44 22 50-26 46 14 30-12 60 20 50-8 44-20 40 18 36-10 60 30 50-16 60 30 50-6 50 40Z',
        ),
        fill(
          '#a39dc7',
          'M-250-12l-6 34-54-4ZM-156-16l-8 30-42-4ZM74-22l-8 26-36-6ZM150-14l-6 22-30-12ZM260 0l-6 24-44-8Z',
        ),
      ),
      surface('#bdb8d9', horizon + 4),
      band(view, '#c9c5e1', horizon + view.byWay(84, 56), 7, 170, 50),
      band(view, '#d3cfe7', horizon + view.byWay(160, 100), 8, 210, 180),
      stamps(
        'crater',
        CRATER,
        view.byWay<Stamp[]>(
          [
            [192, 466, 0.8],
            [92, 528, 1.1],
            [290, 520, 0.7],
            [168, 626, 1.3],
            [-20, 580],
            [384, 560],
            [60, 672],
            [310, 676, 1.4],
          ],
          [
            [230, 276, 0.7],
            [400, 270, 0.6],
            [84, 336, 1.3],
            [572, 340, 1.2],
            [-40, 320],
            [690, 330, 0.9],
            [350, 390, 1.4],
          ],
        ),
      ),
      specks('#a9a3c9', 2.5, strewn(view, horizon + 44, 38)),
      stamps(
        'boulder',
        BOULDER,
        view.byWay<Stamp[]>(
          [
            [14, 520],
            [344, 526, -0.8],
            [226, 500, 0.6],
            [116, 632, 0.8],
          ],
          [
            [18, 312],
            [500, 322, -0.8],
            [152, 350, 0.7],
            [626, 312, 0.8],
          ],
        ),
      ),
    ],
    lights: [
      glimmers(
        '#cfe0ff',
        scatter(view, -80, horizon - 40, 120).filter((point) => view.isFree(point)),
      ),
      stroke('#fff3c473', 1.4, path`M${sunX - 18} ${sunY + 8}l38-16`) +
        sparkle('#fff3c4', sunX - 18, sunY + 8, 6),
    ],
  };
}
