import type { Picture } from '../pictures/picture';
import { suppliedTitle } from '../supplied-title';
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

/** The ideas not taken yet. They stop once the family has a reward of its own. */
export function ideasBeside(rewards: readonly RewardDetails[]): RewardDetails[] {
  const hasOwn = rewards.some(({ titleKey }) => !COSTS.some(([picture]) => picture === titleKey));
  const left = hasOwn
    ? []
    : COSTS.filter(([picture]) => !rewards.some(({ titleKey }) => titleKey === picture));
  return left.map(([picture, cost]) => ({
    ...suppliedTitle(picture),
    picture,
    photo: null,
    cost,
    childIds: null,
  }));
}
