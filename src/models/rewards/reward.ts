import type { Instant } from '../day';
import type { Look } from '../media/media';
import type { Titled } from '../supplied-title';

export const MAX_REWARDS = 100;
export const MAX_REWARD_TITLE_LENGTH = 40;
export const MAX_COST = 500;

export interface RewardDetails extends Look, Titled {
  readonly cost: number;
  /** Null for every child. Empty, and so nobody's, once its children have been deleted. */
  readonly childIds: readonly string[] | null;
}

export interface Reward extends RewardDetails {
  readonly id: string;
}

/** A line of the log, with the reward as it was then. */
export interface Redemption extends Look, Titled {
  readonly id: string;
  readonly childId: string;
  readonly rewardId: string;

  readonly cost: number;
  readonly redeemedAt: Instant;
}

export function isFor({ childIds }: Pick<RewardDetails, 'childIds'>, childId: string): boolean {
  return childIds?.includes(childId) ?? true;
}
