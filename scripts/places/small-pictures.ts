/** What stands for each place where it is shown small: a few colours and two of its things, in 160 by 120 units. */
import type { Place, Thing } from '../../src/models/garden/place-list';
import { fill, stroke } from '../art/parts';
import { dots } from './shapes';

export interface SmallPicture {
  readonly sky: readonly [top: string, bottom: string];
  /** What lies behind the ground. */
  readonly distance: string;
  /** From the farthest, each with the height of its top. */
  readonly grounds: readonly (readonly [colour: string, y: number])[];
  readonly things: readonly (readonly [thing: Thing, left: number, top: number, size: number])[];
}

export const SMALL_PICTURES: Readonly<Record<Place, SmallPicture>> = {
  seaside: {
    distance: fill('#a9cfd2', 'M84 56q26-20 46-10t30-4v20H84Z'),
    sky: ['#9fd5f2', '#eef6ea'],
    grounds: [
      ['#56b6dc', 54],
      ['#ffffff', 90],
      ['#f8e5b5', 94],
    ],
    things: [
      ['sailing-boat', 18, 14, 68],
      ['sandcastle', 80, 52, 62],
    ],
  },
  forest: {
    distance: fill('#6fab8b', 'M-6 74L8 36l11 26 13-38 13 36 11-24 14 42ZM128 80l18-48 20 48Z'),
    sky: ['#aedaec', '#f3f4d8'],
    grounds: [
      ['#b4d88e', 70],
      ['#8cc074', 96],
    ],
    things: [
      ['log-cabin', 72, 18, 70],
      ['fox', 22, 50, 64],
    ],
  },
  farm: {
    distance: dots('#7fb874', 15, '108 63, 119 60, 146 60, 6 59'),
    sky: ['#9fd5f2', '#fdf6d8'],
    grounds: [
      ['#f0d377', 62],
      ['#a6d283', 78],
    ],
    things: [
      ['barn', 18, 10, 76],
      ['tractor', 80, 54, 62],
    ],
  },
  reef: {
    distance: stroke('#3fa583', 5, 'M10 104q-8-14 0-26t0-26M24 104q8-12 2-24M150 104q8-16 0-30t0-28'),
    sky: ['#8fe0e8', '#3a94c6'],
    grounds: [['#efdcab', 102]],
    things: [
      ['sea-turtle', 18, 6, 76],
      ['sea-anemone', 84, 56, 58],
    ],
  },
  space: {
    distance: fill('#8781b3', 'M0 100l24-16 30 12 40-6 26-12 40 20v8H0Z'),
    sky: ['#232a6b', '#7460b6'],
    grounds: [['#c9c5e1', 98]],
    things: [
      ['saturn', 80, 4, 62],
      ['astronaut', 20, 36, 76],
    ],
  },
  savannah: {
    distance:
      fill('#c4b0c6', 'M-10 74Q20 66 36 46h20q16 22 50 32H-10Z') +
      fill('#fff8f0', 'M36 46h20l6 8-9-2-6 5-6-5-11 2Z'),
    sky: ['#fbe9c4', '#fbc688'],
    grounds: [
      ['#f0d68f', 72],
      ['#dfba68', 98],
    ],
    things: [
      ['meerkats', 20, 60, 52],
      ['giraffe', 60, 14, 98],
    ],
  },
};
