import type { Picture } from '../pictures/picture';
import { PICTURE_TITLES } from '../pictures/picture-catalogue';
import type { RewardDetails } from './reward';

/** The starter routines pay about 15 stars a day, so these take from a day to a week or so. */
const COSTS: readonly (readonly [Picture, number])[] = [
  ['park', 15],
  ['ice-cream', 25],
  ['game', 30],
  ['film', 50],
  ['pizza', 75],
  ['present', 100],
];

const IDEAS = COSTS.map(([picture, cost]): RewardDetails => ({
  title: PICTURE_TITLES[picture],
  picture,
  photo: null,
  cost,
  childIds: null,
}));

/** The ideas not taken yet. They stop once the family has a reward of its own. */
export function ideasBeside(rewards: readonly RewardDetails[]): RewardDetails[] {
  const hasOwn = rewards.some(({ title }) => !IDEAS.some((idea) => idea.title === title));
  return hasOwn ? [] : IDEAS.filter((idea) => !rewards.some(({ title }) => title === idea.title));
}
