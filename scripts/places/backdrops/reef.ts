import { BLEED } from '../../../src/app/child/garden/place-layout';
import { fill, stroke } from '../../art/parts';
import {
  type Backdrop,
  band,
  below,
  fade,
  glimmers,
  marks,
  scatter,
  specks,
  type Stamp,
  stamps,
  strewn,
  type View,
  waving,
} from '../scenery';
import { dots, moved, path } from '../shapes';

const kelp = (colour: string): string =>
  fill(
    colour,
    'M-3 0C-14-24 6-40-5-66S4-104 0-128C16-102 2-88 8-66S0-24 4 0ZM6 0C8-20 24-30 18-52s8-26 8-36c8 16-2 24 2 38S14-18 12 0Z',
  );
const staghorn = (colour: string): string =>
  stroke(colour, 5, 'M0 0v-34M0-10q-14-2-15-20M0-16q13-2 14-22M-13-21l-10-3M12-26l10-2M0-26l-6-14');
const SPONGES =
  stroke('#a98bdc', 9, 'M-9-2l-3-20M0-2v-32M9-2l4-14') + dots('#7a5cb4', 5, '-12 -23, 0 -35, 13 -17');
const BRAIN =
  fill('#f5b95e', 'M-19 0a19 18 0 0 1 38 0Z') +
  stroke('#dc9438', 1.5, 'M-13-3q0-8 5-5t4-5M-2-3q5 0 3-6t5-3M8-3q-1-7 5-4');
const FAN =
  stroke(
    '#ee8fb8',
    2.2,
    'M0 0v-44M0-6q-18-6-24-24M0-6q18-6 24-24M0-14q-10-8-12-28M0-14q10-8 12-28M-14-14l-12-2M14-14l12-2M-15-15l-3-22M15-15l3-22M0-28l-5-16M0-28l5-16',
  ) + dots('#fbd0e2', 4, '0 -46, -12 -42, 12 -42, -18 -37, 18 -37, -24 -30, 24 -30, -26 -16, 26 -16');
const FAR_SHOAL = ['m-6 0', 'm14 7', 'm3-13'].map((step) => `${step}q6-5 11-1l4-3v8l-4-3q-5 4-11-1`).join('');
const BUBBLES =
  '<g fill="#ffffff24" stroke="#ffffff73" stroke-width=".8"><circle r="2"/><circle cx="5" cy="-10" r="3"/><circle cy="-23" r="4"/></g>';

export function reef(view: View): Backdrop {
  const floor = view.byWay(528, 290);
  const [coralX, coralY] = view.squareOf('coral');
  const water = view.isNight ? ['#2f5a9a', '#27498a', '#20386f'] : ['#9fe6ea', '#52bcdc', '#3a94c6'];
  const light = view.isNight ? '#cfd8ff' : '#ffffff';
  const rays = [-60, 40, 150, 250, 380, 500, 620].map(
    (x, ray) =>
      path`M${x} -40h${22 + (ray % 3) * 12}l${view.byWay(-10, 10)} ${floor}h${-60 - (ray % 2) * 30}Z`,
  );
  const far = view.isNight ? '#1b3063' : '#3587ba';
  const right = view.width;
  return {
    sky: [
      fade('water', -20, floor, ...water),
      below(view, 'url(#water)'),
      fade('ray', -40, floor - 60, `${light}${view.isNight ? '24' : '4d'}`, `${light}00`),
      fill('url(#ray)', rays.join('')),
      fill(`${light}${view.isNight ? '14' : '33'}`, `${waving(view, 12, 3, 34)}V${-BLEED}H${-BLEED}Z`),
      fill(view.isNight ? '#1e2252' : '#d3f3f5', `${waving(view, -4, 4, 48, 20)}V${-BLEED}H${-BLEED}Z`),
      view.isNight ? specks('#fff3c4', 1.6, scatter(view, -130, -14, 50)) : '',
      band(view, far, floor - 44, 14, 74, 30),
      stamps(
        'far-kelp',
        kelp(far),
        scatter(view, floor - 30, floor - 20, 84).map(([x, y]) => [x, y, 0.5 + view.random() * 0.4]),
      ),
      fill(
        '#ffffff2e',
        scatter(view, 40, floor - 110, 120)
          .filter((point) => view.isFree(point))
          .map(([x, y]) => `M${x} ${y}${FAR_SHOAL}`)
          .join(''),
      ),
      stamps(
        'bubbles',
        BUBBLES,
        scatter(view, 30, floor - 40, 135).filter((point) => view.isFree(point)),
      ),
    ],
    land: [
      band(view, '#a9cdbf', floor - 8, 6, 120, 60),
      band(view, '#e3d3a4', floor + 8, 6, 160, 20),
      band(view, '#efdcab', floor + view.byWay(62, 42), 7, 190, 130),
      marks('#d6c08a', 1.5, 'q7-4 14 0t14 0', strewn(view, floor + 30, 70)),
      specks('#fff8e2', 3, strewn(view, floor + 26, 56)),
      stamps('kelp', kelp('#3fa583'), [
        [-4, floor - 6, view.byWay(1, 0.9)],
        [right - 2, floor + 6, -1.1],
        [-62, floor + 10, -1.3],
        [right + 60, floor + 20, 1.3],
      ]),
      moved(
        `translate(${coralX} ${coralY})`,
        fill('#7384b4', 'M-190 44q-6-40 30-44 20-20 70-8 30-6 60-2h52q26 0 32 20 22 6 24 28-130 18-268 6'),
        fill('#93a2cb', 'M-160 0q20-20 70-8 30-6 60-2h52q22 0 30 14-50 10-110 2t-102-6'),
        dots('#6273a3', 6, '-40 24, -26 30, 36 26, -110 22'),
      ),
      stamps(
        'fan',
        FAN,
        view.byWay<Stamp[]>(
          [
            [338, 616],
            [-34, 520, 1.1],
          ],
          [
            [622, 356],
            [-24, 288, 1.1],
          ],
        ),
      ),
      stamps(
        'sponges',
        SPONGES,
        view.byWay<Stamp[]>(
          [
            [16, 566],
            [268, 634, 0.9],
            [390, 590],
          ],
          [
            [26, 340],
            [486, 358, 0.8],
            [684, 330, 1.1],
          ],
        ),
      ),
      stamps(
        'staghorn',
        staghorn('#f79c8a'),
        view.byWay<Stamp[]>(
          [
            [206, 540, 0.7],
            [12, 654],
            [130, 686, 1.1],
          ],
          [
            [372, 302, 0.7],
            [160, 350, 0.9],
            [-46, 360],
            [380, 400],
          ],
        ),
      ),
      stamps(
        'sea-whip',
        staghorn('#62c9b4'),
        view.byWay<Stamp[]>(
          [
            [132, 560, 0.7],
            [300, 682],
          ],
          [
            [214, 312, 0.6],
            [560, 396],
          ],
        ),
      ),
      stamps(
        'brain',
        BRAIN,
        view.byWay<Stamp[]>(
          [
            [306, 636],
            [62, 564, 0.8],
          ],
          [
            [72, 338, 0.9],
            [596, 358, 0.9],
          ],
        ),
      ),
    ],
    lights: [
      glimmers(
        '#9ff5ea',
        scatter(view, 30, view.height, 84).filter((point) => view.isFree(point)),
      ),
    ],
  };
}
