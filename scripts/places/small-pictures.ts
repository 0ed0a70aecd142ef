/** What stands for each place where it is shown small: three colours and two of its things, in 160 by 120 units. */
import type { Place, Thing } from '../../src/models/garden/place-list';

export interface SmallPicture {
  readonly sky: readonly [top: string, bottom: string];
  /** From the farthest, each with the height of its top. */
  readonly grounds: readonly (readonly [colour: string, y: number])[];
  readonly things: readonly (readonly [thing: Thing, left: number, top: number, size: number])[];
}

export const SMALL_PICTURES: Readonly<Record<Place, SmallPicture>> = {
  seaside: {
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
    sky: ['#8fe0e8', '#3a94c6'],
    grounds: [['#efdcab', 102]],
    things: [
      ['sea-turtle', 18, 6, 76],
      ['sea-anemone', 84, 56, 58],
    ],
  },
  space: {
    sky: ['#232a6b', '#7460b6'],
    grounds: [['#c9c5e1', 98]],
    things: [
      ['saturn', 80, 4, 62],
      ['astronaut', 20, 36, 76],
    ],
  },
  savannah: {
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
