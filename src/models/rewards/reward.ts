import type { Instant } from '../day';
import type { Look } from '../media/media';
import { refuseAny } from '../refusal';
import { cleanText, countOf, parseWholeNumber, textProblem } from '../text';

export const MAX_REWARDS = 100;
export const MAX_REWARD_TITLE_LENGTH = 40;
export const MAX_COST = 500;

export interface RewardDetails extends Look {
  readonly title: string;
  readonly cost: number;
  /** Null for every child. Empty, and so nobody's, once its children have been deleted. */
  readonly childIds: readonly string[] | null;
}

export interface Reward extends RewardDetails {
  readonly id: string;
}

/** A line of the log, with the reward as it was then. */
export interface Redemption extends Look {
  readonly id: string;
  readonly childId: string;
  readonly rewardId: string;
  readonly title: string;
  readonly cost: number;
  readonly redeemedAt: Instant;
}

export function rewardTitleProblem(typed: string): string | null {
  return textProblem(typed, 'title', MAX_REWARD_TITLE_LENGTH);
}

/** NaN for anything but a whole number. */
export function costOf(typed: string): number {
  return parseWholeNumber(typed) ?? NaN;
}

export function costProblem(cost: number): string | null {
  return Number.isInteger(cost) && cost >= 1 && cost <= MAX_COST
    ? null
    : `Enter a whole number of stars from 1 to ${MAX_COST}.`;
}

export function rewardChildrenProblem(childIds: RewardDetails['childIds']): string | null {
  return childIds?.length === 0 ? 'Choose at least one child.' : null;
}

export function roomForRewardProblem(rewards: readonly Reward[]): string | null {
  return rewards.length < MAX_REWARDS
    ? null
    : `The app holds up to ${MAX_REWARDS} rewards. Delete one to add another.`;
}

export function checkedReward(id: string, details: RewardDetails): Reward {
  refuseAny(
    rewardTitleProblem(details.title),
    costProblem(details.cost),
    rewardChildrenProblem(details.childIds),
  );
  return { ...details, id, title: cleanText(details.title) };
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

export function isFor({ childIds }: Pick<RewardDetails, 'childIds'>, childId: string): boolean {
  return childIds?.includes(childId) ?? true;
}

export function starsNeeded({ cost }: RewardDetails, balance: number): number {
  return Math.max(0, cost - balance);
}

export function describeBalance(balance: number): string {
  return `${countOf(balance, 'star')} to spend`;
}

export function describeNeed(needed: number): string {
  return `${countOf(needed, 'more star')} needed`;
}

export function checkedRedemption(
  { id: rewardId, ...reward }: Reward,
  balance: number,
  entry: Pick<Redemption, 'id' | 'childId' | 'redeemedAt'>,
): Redemption {
  const { title, picture, photo, cost } = reward;
  const needed = starsNeeded(reward, balance);
  refuseAny(
    isFor(reward, entry.childId) ? null : `“${title}” is not one of this child’s rewards.`,
    needed === 0 ? null : `Not redeemed: ${describeNeed(needed)} for “${title}”.`,
  );
  return { ...entry, rewardId, title, picture, photo, cost };
}
