import type { Place, Thing } from '../../../models/garden/place-list';

/**
 * A place is composed twice, on a stage for each way up. The stage keeps its shape inside the safe area,
 * and the backdrop, which is drawn in the same units, runs on past it to the edges of the screen.
 */
export const STAGES = { tall: { width: 360, height: 640 }, wide: { width: 640, height: 360 } } as const;
export type Way = keyof typeof STAGES;

/** How far a backdrop runs past each edge of its stage. The scene's styles repeat this and the stages' sizes. */
export const BLEED = 320;

/** A square picture: across to its middle, down to its foot, and its side. */
export type Square = readonly [x: number, y: number, size: number];

export interface Standing extends Readonly<Record<Way, Square>> {
  readonly on: 'ground' | 'water' | 'air';
}

/** In the order of `SPOTS`. The backdrops draw their branches, rocks and ponds from these, so run `npm run art` after a change. */
export const LAYOUTS: Readonly<Record<Place, readonly Standing[]>> = {
  seaside: [
    { on: 'water', tall: [105, 328, 96], wide: [196, 214, 92] }, // sailing boat
    { on: 'ground', tall: [236, 548, 100], wide: [330, 344, 92] }, // sandcastle
    { on: 'ground', tall: [295, 222, 112], wide: [490, 146, 108] }, // lighthouse
    { on: 'ground', tall: [120, 612, 56], wide: [190, 345, 52] }, // crab
    { on: 'air', tall: [52, 185, 76], wide: [150, 105, 74] }, // kite
    { on: 'water', tall: [245, 322, 76], wide: [306, 226, 72] }, // dolphin
    { on: 'ground', tall: [68, 510, 128], wide: [72, 312, 130] }, // palm tree
    { on: 'ground', tall: [312, 402, 68], wide: [575, 232, 68] }, // seal
    { on: 'water', tall: [150, 226, 64], wide: [352, 144, 62] }, // ferry
    { on: 'ground', tall: [292, 626, 46], wide: [470, 340, 44] }, // seashell
    { on: 'water', tall: [185, 408, 74], wide: [430, 248, 72] }, // surfer
    { on: 'air', tall: [180, 110, 76], wide: [270, 80, 68] }, // aeroplane
  ],
  forest: [
    { on: 'ground', tall: [72, 390, 104], wide: [160, 250, 100] }, // deer
    { on: 'ground', tall: [88, 190, 62], wide: [135, 125, 58] }, // owl
    { on: 'ground', tall: [200, 335, 104], wide: [300, 205, 100] }, // tent
    { on: 'ground', tall: [55, 600, 56], wide: [165, 342, 54] }, // hedgehog
    { on: 'water', tall: [268, 580, 80], wide: [505, 335, 76] }, // swan
    { on: 'ground', tall: [195, 420, 62], wide: [395, 235, 58] }, // campfire
    { on: 'ground', tall: [298, 440, 76], wide: [520, 232, 72] }, // fox
    { on: 'air', tall: [208, 132, 76], wide: [276, 76, 70] }, // eagle
    { on: 'ground', tall: [140, 625, 54], wide: [70, 335, 52] }, // toadstools
    { on: 'ground', tall: [145, 525, 68], wide: [365, 325, 66] }, // beaver
    { on: 'ground', tall: [288, 220, 54], wide: [500, 125, 50] }, // nest
    { on: 'ground', tall: [55, 480, 44], wide: [260, 295, 42] }, // butterfly
  ],
  farm: [
    { on: 'ground', tall: [78, 396, 100], wide: [88, 268, 92] }, // cow
    { on: 'ground', tall: [100, 255, 124], wide: [180, 162, 116] }, // barn
    { on: 'ground', tall: [55, 605, 60], wide: [60, 348, 56] }, // rooster
    { on: 'ground', tall: [270, 335, 96], wide: [345, 195, 88] }, // tractor
    { on: 'ground', tall: [186, 432, 72], wide: [220, 258, 68] }, // sheep
    { on: 'water', tall: [275, 605, 60], wide: [516, 346, 56] }, // duck
    { on: 'ground', tall: [275, 225, 112], wide: [470, 148, 108] }, // windmill
    { on: 'ground', tall: [70, 495, 74], wide: [330, 335, 70] }, // pig
    { on: 'ground', tall: [300, 480, 88], wide: [570, 262, 84] }, // scarecrow
    { on: 'ground', tall: [150, 615, 60], wide: [195, 342, 58] }, // dog
    { on: 'air', tall: [185, 110, 80], wide: [325, 88, 72] }, // hot air balloon
    { on: 'ground', tall: [185, 520, 66], wide: [430, 284, 60] }, // beehive
  ],
  reef: [
    { on: 'air', tall: [100, 300, 100], wide: [205, 190, 90] }, // sea turtle
    { on: 'ground', tall: [65, 520, 96], wide: [70, 290, 92] }, // coral
    { on: 'air', tall: [176, 376, 56], wide: [305, 235, 52] }, // clownfish
    { on: 'ground', tall: [180, 622, 76], wide: [290, 350, 72] }, // treasure chest
    { on: 'air', tall: [196, 186, 150], wide: [340, 135, 128] }, // humpback whale
    { on: 'air', tall: [292, 420, 80], wide: [425, 240, 74] }, // octopus
    { on: 'air', tall: [48, 404, 62], wide: [78, 172, 58] }, // seahorse
    { on: 'air', tall: [278, 312, 100], wide: [490, 150, 92] }, // submarine
    { on: 'ground', tall: [285, 555, 112], wide: [550, 315, 108] }, // shipwreck
    { on: 'air', tall: [176, 464, 54], wide: [185, 270, 50] }, // pufferfish
    { on: 'ground', tall: [70, 618, 58], wide: [420, 345, 56] }, // lobster
    { on: 'air', tall: [58, 176, 76], wide: [160, 88, 72] }, // shoal
  ],
  space: [
    { on: 'air', tall: [180, 275, 100], wide: [304, 190, 100] }, // rocket
    { on: 'ground', tall: [175, 580, 80], wide: [305, 322, 76] }, // astronaut
    { on: 'air', tall: [180, 130, 110], wide: [180, 116, 108] }, // saturn
    { on: 'ground', tall: [85, 485, 116], wide: [105, 292, 108] }, // moon base
    { on: 'air', tall: [298, 205, 84], wide: [476, 116, 80] }, // earth
    { on: 'ground', tall: [288, 615, 92], wide: [435, 345, 88] }, // rover
    { on: 'air', tall: [58, 195, 76], wide: [60, 172, 70] }, // satellite
    { on: 'ground', tall: [285, 490, 80], wide: [555, 295, 76] }, // telescope
    { on: 'air', tall: [58, 320, 76], wide: [350, 74, 70] }, // comet
    { on: 'ground', tall: [62, 610, 64], wide: [205, 348, 58] }, // crystals
    { on: 'air', tall: [300, 340, 80], wide: [582, 180, 74] }, // flying saucer
    { on: 'air', tall: [190, 380, 76], wide: [440, 222, 74] }, // galaxy
  ],
  savannah: [
    { on: 'ground', tall: [172, 355, 124], wide: [290, 228, 120] }, // giraffe
    { on: 'ground', tall: [302, 395, 86], wide: [400, 255, 78] }, // zebra
    { on: 'ground', tall: [297, 268, 116], wide: [495, 174, 112] }, // baobab
    { on: 'water', tall: [135, 572, 88], wide: [295, 345, 84] }, // hippo
    { on: 'ground', tall: [62, 440, 88], wide: [75, 285, 84] }, // lion
    { on: 'water', tall: [225, 575, 76], wide: [400, 340, 72] }, // flamingo
    { on: 'ground', tall: [58, 322, 78], wide: [180, 205, 72] }, // safari truck
    { on: 'ground', tall: [88, 180, 58], wide: [135, 118, 54] }, // monkey
    { on: 'ground', tall: [312, 618, 62], wide: [565, 348, 60] }, // meerkats
    { on: 'ground', tall: [195, 458, 88], wide: [535, 268, 84] }, // rhino
    { on: 'air', tall: [218, 104, 72], wide: [314, 72, 68] }, // helicopter
    { on: 'ground', tall: [44, 630, 54], wide: [160, 348, 52] }, // aloe
  ],
};

export type Rest = 'shadow' | 'raft' | 'cloud' | 'bubble' | 'starlight';

/** What the parcel rests on at a spot. */
export function restAt(place: Place, { on }: Standing): Rest {
  if (on !== 'air') return on === 'water' ? 'raft' : 'shadow';
  if (place === 'reef') return 'bubble';
  return place === 'space' ? 'starlight' : 'cloud';
}

/** These give their own light, so bedtime does not dim them. */
export const LIT: ReadonlySet<Thing> = new Set([
  'lighthouse',
  'campfire',
  'lantern',
  'jellyfish',
  'crystals',
  'galaxy',
  'constellation',
  'comet',
]);

export function styleOf({ tall, wide }: Standing): Record<string, number> {
  return {
    '--tall-x': tall[0],
    '--tall-y': tall[1],
    '--tall-size': tall[2],
    '--wide-x': wide[0],
    '--wide-y': wide[1],
    '--wide-size': wide[2],
  };
}
