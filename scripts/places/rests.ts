/** What carries the parcel at a spot. The parcel fills the middle 80 of these 128 units, so its foot is at 104. */
import type { Rest } from '../../src/app/child/garden/place-layout';
import { fill, stroke } from '../art/parts';
import { disc, glow, oval, sparkle } from './shapes';

export const RESTS: Record<Rest, string> = {
  shadow: oval('#2b223330', 64, 99, 34, 6),
  raft:
    oval('#ffffff59', 64, 108, 54, 8) +
    stroke('#a8744a', 8, 'M24 105h80') +
    stroke('#c9955f', 8, 'M28 99h72') +
    stroke('#f3e6c4', 2, 'M36 95l-2 14M92 95l2 14'),
  cloud: fill(
    '#e9f3fc',
    'M24 114a11 11 0 0 1 0-22q8-10 20-4h40q14-6 21 4a11 11 0 0 1 0 22q-12 6-24 1-16 8-34 0-12 5-23-1',
  ),
  bubble:
    disc('#ffffff38', 64, 68, 50) +
    '<circle cx="64" cy="68" r="50" fill="none" stroke="#ffffffa6" stroke-width="1.5"/>' +
    stroke('#fff', 3, 'M24 52q5-14 18-21'),
  starlight: glow('#bfd4ff', 64, 68, 60) + sparkle('#fff3c4', 18, 44, 6) + sparkle('#fff3c4', 110, 92, 5),
};
