import type { Redemption, Reward } from '../../models/rewards/reward';
import { withCurrentTitle } from '../../models/supplied-title';
import { type Query, sql, type Statement, upsert } from './sql';

export const REDEMPTIONS =
  'SELECT id, child_id AS childId, reward_id AS rewardId, title, title_key AS titleKey, picture, photo, cost, redeemed_at AS redeemedAt FROM redemptions';

export interface StoredReward extends Reward {
  readonly position: number;
}

/** Cheapest first. */
export async function readRewards(query: Query): Promise<StoredReward[]> {
  const rows = await query<Omit<StoredReward, 'childIds'> & { forEveryone: number; childIds: string | null }>(
    'SELECT id, position, title, title_key AS titleKey, picture, photo, cost, for_everyone AS forEveryone, (SELECT GROUP_CONCAT(child_id) FROM (SELECT child_id FROM reward_children JOIN children ON children.id = child_id WHERE reward_id = rewards.id ORDER BY children.position)) AS childIds FROM rewards ORDER BY cost, position;',
  );
  return rows.map(({ forEveryone, childIds, ...reward }) => ({
    ...withCurrentTitle(reward),
    childIds: forEveryone === 1 ? null : (childIds?.split(',') ?? []),
  }));
}

/** What a child's jar is worked out from. */
export interface Savings {
  readonly childId: string;
  readonly goalId: string | null;
  readonly spent: number;
  /** How many of their redemptions they have not seen celebrated. */
  readonly uncheered: number;
}

/**
 * A goal has been reached, and makes way for the next, once a redemption of it has been celebrated since it
 * was picked. `without` names a redemption, to learn how things would stand had it never been made.
 */
export function readSavings(query: Query, without = ''): Promise<Savings[]> {
  return query<Savings>(
    'SELECT children.id AS childId, CASE WHEN TOTAL(ends_goal AND r.reward_id = goals.reward_id) = 0 THEN goals.reward_id END AS goalId, TOTAL(cost) AS spent, TOTAL(cheer_due) AS uncheered FROM children LEFT JOIN goals ON goals.child_id = children.id LEFT JOIN redemptions AS r ON r.child_id = children.id AND r.id <> ? GROUP BY children.id;',
    without,
  );
}

export function writeGoal(childId: string, rewardId: string): Statement {
  return upsert('goals', { child_id: childId }, { reward_id: rewardId });
}

/** A goal that is picked anew has not been reached, however often it was before. */
export function writeNewGoal(childId: string, rewardId: string): Statement[] {
  return [
    writeGoal(childId, rewardId),
    sql('UPDATE redemptions SET ends_goal = 0 WHERE child_id = ? AND reward_id = ?;', childId, rewardId),
  ];
}

/** The redemptions that their child has not seen celebrated, oldest first. */
export async function readUncheered(query: Query): Promise<Redemption[]> {
  return (await query<Redemption>(`${REDEMPTIONS} WHERE cheer_due = 1 ORDER BY redeemed_at;`)).map(
    withCurrentTitle,
  );
}
