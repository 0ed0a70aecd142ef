import { refuseAny } from '../refusal';
import { savedTitle } from '../saved-title';
import { parseWholeNumber, titleTextProblem } from '../text';
import { t } from '../words';
import type { Jar } from './jar';
import {
  isFor,
  MAX_COST,
  MAX_REWARD_TITLE_LENGTH,
  MAX_REWARDS,
  type Redemption,
  type Reward,
  type RewardDetails,
} from './reward';

// What a grown-up does with rewards.

export function rewardTitleProblem(typed: string): string | null {
  return titleTextProblem(typed, MAX_REWARD_TITLE_LENGTH);
}

/** NaN for anything but a whole number. */
export function costOf(typed: string): number {
  return parseWholeNumber(typed) ?? NaN;
}

export function costProblem(cost: number): string | null {
  return Number.isInteger(cost) && cost >= 1 && cost <= MAX_COST
    ? null
    : t('Enter a whole number of stars from 1 to {max}.', { max: MAX_COST });
}

export function rewardChildrenProblem(childIds: RewardDetails['childIds']): string | null {
  return childIds?.length === 0 ? t('Choose at least one child.') : null;
}

export function roomForRewardProblem(rewards: readonly Reward[]): string | null {
  return rewards.length < MAX_REWARDS
    ? null
    : t('The app holds up to {max} rewards. Delete one to add another.', { max: MAX_REWARDS });
}

export function checkedReward(id: string, details: RewardDetails): Reward {
  refuseAny(
    rewardTitleProblem(details.title),
    costProblem(details.cost),
    rewardChildrenProblem(details.childIds),
  );
  return { ...details, id, ...savedTitle(details) };
}

/** Drops the children who have been deleted. That never makes a reward everyone's. */
export function forChildrenAmong<T extends RewardDetails>(reward: T, childIds: readonly string[]): T {
  return { ...reward, childIds: reward.childIds && childIds.filter((id) => isFor(reward, id)) };
}

/** Ticking every child makes it everyone's, a later sibling's too. */
export function toggleChild(
  childIds: RewardDetails['childIds'],
  toggled: string,
  family: readonly string[],
): string[] | null {
  const after = family.filter((id) => isFor({ childIds }, id) !== (id === toggled));
  return after.length === family.length ? null : after;
}

/** A child's only reward is their goal without a pick. It stays so when the reward `joiningId` joins it. */
export function goalToKeep(choices: readonly Reward[], joiningId: string): Reward | undefined {
  const [only, second] = choices;
  return second || only?.id === joiningId ? undefined : only;
}

export function starsNeeded({ cost }: RewardDetails, balance: number): number {
  return Math.max(0, cost - balance);
}

export function describeBalance(balance: number): string {
  return t('{balance, plural, one {# star} other {# stars}} to spend', { balance });
}

/** What to say before stars are spent on something other than what the child is saving for, if they would see it. */
export function jarWarning(jar: Jar | null, { id, cost }: Pick<Reward, 'id' | 'cost'>): string | null {
  const { goal, stars = 0 } = jar ?? {};
  return goal && goal.id !== id && stars - cost < goal.cost
    ? t('Their jar for “{title}” will be less full.', goal)
    : null;
}

/** The same for a reward's new cost. `jars` are the children's. */
export function costWarning(
  jars: readonly (Jar | null)[],
  { id, cost }: Pick<Reward, 'id' | 'cost'>,
): string | null {
  return jars.some(
    (jar) => jar?.goal?.id === id && jar.stars > 0 && cost > Math.max(jar.goal.cost, jar.stars),
  )
    ? t('A child is saving for this, and will find their jar less full.')
    : null;
}

export function describeNeed(needed: number): string {
  return t('{needed, plural, one {# more star} other {# more stars}} needed', { needed });
}

export function checkedRedemption(
  { id: rewardId, ...reward }: Reward,
  balance: number,
  entry: Pick<Redemption, 'id' | 'childId' | 'redeemedAt'>,
): Redemption {
  const { title, titleKey, picture, photo, cost } = reward;
  const needed = starsNeeded(reward, balance);
  refuseAny(
    isFor(reward, entry.childId) ? null : t('“{title}” is not one of this child’s rewards.', { title }),
    needed === 0
      ? null
      : t('Not redeemed: {needed, plural, one {# more star} other {# more stars}} needed for “{title}”.', {
          needed,
          title,
        }),
  );
  return { ...entry, rewardId, title, titleKey, picture, photo, cost };
}
