import type { Redemption, Reward } from '../../models/rewards/reward';
import { insert, type Query, sql, type Statement, upsert } from './sql';

const REDEMPTIONS =
  'SELECT id, child_id AS childId, reward_id AS rewardId, title, picture, photo, cost, redeemed_at AS redeemedAt FROM redemptions';

export interface StoredReward extends Reward {
  readonly position: number;
}

/** Cheapest first. */
export async function readRewards(query: Query): Promise<StoredReward[]> {
  const rows = await query<Omit<StoredReward, 'childIds'> & { forEveryone: number }>(
    'SELECT id, position, title, picture, photo, cost, for_everyone AS forEveryone FROM rewards ORDER BY cost, position;',
  );
  const links = await query<{ rewardId: string; childId: string }>(
    'SELECT reward_id AS rewardId, child_id AS childId FROM reward_children JOIN children ON id = child_id ORDER BY position;',
  );
  return rows.map(({ forEveryone, ...reward }) => ({
    ...reward,
    childIds:
      forEveryone === 1
        ? null
        : links.flatMap(({ rewardId, childId }) => (rewardId === reward.id ? childId : [])),
  }));
}

export function writeReward({
  id,
  position,
  title,
  picture,
  photo,
  cost,
  childIds,
}: StoredReward): Statement[] {
  return [
    upsert(
      'rewards',
      { id },
      { position, title, picture, photo, cost, for_everyone: Number(childIds === null) },
    ),
    sql('DELETE FROM reward_children WHERE reward_id = ?;', id),
    ...(childIds ?? []).map((childId) => insert('reward_children', { reward_id: id, child_id: childId })),
  ];
}

/** The id of each child's goal. */
export async function readGoals(query: Query): Promise<Map<string, string>> {
  const rows = await query<{ childId: string; rewardId: string }>(
    'SELECT child_id AS childId, reward_id AS rewardId FROM goals;',
  );
  return new Map(rows.map(({ childId, rewardId }) => [childId, rewardId]));
}

export function writeGoal(childId: string, rewardId: string): Statement {
  return upsert('goals', { child_id: childId }, { reward_id: rewardId });
}

/** The stars that each child has spent. */
export async function readSpent(query: Query): Promise<Map<string, number>> {
  const rows = await query<{ childId: string; spent: number }>(
    'SELECT child_id AS childId, SUM(cost) AS spent FROM redemptions GROUP BY child_id;',
  );
  return new Map(rows.map(({ childId, spent }) => [childId, spent]));
}

/** The redemptions that their child has not seen celebrated, oldest first. */
export function readUncheered(query: Query): Promise<Redemption[]> {
  return query<Redemption>(`${REDEMPTIONS} WHERE cheer_due = 1 ORDER BY redeemed_at;`);
}

/** Newest first. */
export function readLog(query: Query, childId: string, count: number): Promise<Redemption[]> {
  return query<Redemption>(
    `${REDEMPTIONS} WHERE child_id = ? ORDER BY redeemed_at DESC LIMIT ?;`,
    childId,
    count,
  );
}

export function insertRedemption({ childId, rewardId, redeemedAt, ...kept }: Redemption): Statement {
  return insert('redemptions', {
    ...kept,
    child_id: childId,
    reward_id: rewardId,
    redeemed_at: redeemedAt,
    cheer_due: 1,
  });
}
