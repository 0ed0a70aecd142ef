import { type Garden, nextPlantOf, type Plant } from '../../../models/garden/garden';

/** Where something stands: percentages across and down to its foot, in a tall scene and in a wide one. */
export interface Spot {
  readonly tall: readonly [number, number];
  readonly wide: readonly [number, number];
  /** Its width, where an ordinary plant is 1. */
  readonly size: number;
}

export const PLANT_SPOTS: Readonly<Record<Plant, Spot>> = {
  daisies: { tall: [50, 79], wide: [50, 95], size: 1 },
  tulips: { tall: [19, 76], wide: [32, 93], size: 1 },
  sunflower: { tall: [52, 62], wide: [37, 68], size: 1.1 },
  bluebells: { tall: [82, 78], wide: [68, 94], size: 1 },
  pumpkin: { tall: [18, 93], wide: [13, 95], size: 1 },
  lavender: { tall: [83, 62], wide: [62, 69], size: 1 },
  'apple-tree': { tall: [22, 45], wide: [21, 56], size: 1.55 },
  blueberries: { tall: [84, 94], wide: [92, 70], size: 1 },
  roses: { tall: [17, 60], wide: [8, 69], size: 1 },
  'water-lily': { tall: [51, 96], wide: [87, 96], size: 1.05 },
  'blossom-tree': { tall: [78, 46], wide: [78, 56], size: 1.55 },
};

/** Once every plant has grown, runs fill the bird bath, which brings the visitors. */
export const BIRD_BATH_SPOT: Spot = { tall: [51, 46], wide: [50, 60], size: 0.75 };

interface Scenery extends Spot {
  readonly name: string;
  /** The first stage that shows it. */
  readonly stage: number;
  readonly behindHills?: boolean;
}

const SCENERY: readonly Scenery[] = [
  { name: 'rainbow', stage: 10, tall: [50, 35], wide: [50, 42], size: 2.9, behindHills: true },
  { name: 'hedge', stage: 0, tall: [14, 34], wide: [7, 40], size: 1, behindHills: true },
  { name: 'hedge', stage: 0, tall: [82, 35], wide: [85, 40], size: 1.2, behindHills: true },
  { name: 'cloud', stage: 0, tall: [22, 21], wide: [30, 17], size: 0.85 },
  { name: 'cloud', stage: 1, tall: [86, 24], wide: [91, 32], size: 0.65 },
  { name: 'balloon', stage: 8, tall: [42, 15], wide: [65, 18], size: 0.6 },
  { name: 'cottage', stage: 5, tall: [50, 36], wide: [50, 42], size: 0.7 },
  { name: 'stones', stage: 2, tall: [38, 68], wide: [50, 76], size: 1.3 },
  { name: 'mushrooms', stage: 4, tall: [68, 85], wide: [22, 76], size: 0.36 },
  { name: 'mushrooms', stage: 7, tall: [34, 51], wide: [79, 74], size: 0.3 },
];

export function sceneryOf(garden: Garden): Scenery[] {
  return SCENERY.filter(({ stage }) => stage <= garden.stage);
}

export const FENCE_STAGE = 3;

/** More perches than visitors, so that a newcomer lands where nobody was. */
export const PERCHES: readonly Spot[] = [
  { tall: [35, 57], wide: [41, 44], size: 0.4 },
  { tall: [63, 25], wide: [62, 33], size: 0.46 },
  { tall: [35, 86], wide: [41, 97], size: 0.32 },
  { tall: [68, 69], wide: [77, 82], size: 0.38 },
  { tall: [14, 25], wide: [9, 42], size: 0.44 },
  { tall: [68, 53], wide: [27, 70], size: 0.32 },
];

/** What the next runs will water. */
export function thirstyIn(garden: Garden): { name: string; spot: Spot; isSprout: boolean } {
  const next = nextPlantOf(garden);
  return next
    ? { name: `sprout-${garden.waterings}`, spot: { ...PLANT_SPOTS[next], size: 1 }, isSprout: true }
    : { name: `bird-bath-${garden.waterings}`, spot: BIRD_BATH_SPOT, isSprout: false };
}

export function styleOf({ tall, wide, size }: Spot): Record<string, number> {
  return {
    '--tall-x': tall[0],
    '--tall-y': tall[1],
    '--wide-x': wide[0],
    '--wide-y': wide[1],
    '--size': size,
  };
}
