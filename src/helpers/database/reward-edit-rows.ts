import type { Redemption } from '../../models/rewards/reward';
import { withCurrentTitle } from '../../models/supplied-title';
import { REDEMPTIONS, type StoredReward } from './reward-rows';
import { insert, type Query, sql, type Statement, upsert } from './sql';

// The statements that only grown-up mode needs.

export function writeReward({
  id,
  position,
  title,
  titleKey,
  picture,
  photo,
  cost,
  childIds,
}: StoredReward): Statement[] {
  return [
    upsert(
      'rewards',
      { id },
      { position, title, title_key: titleKey, picture, photo, cost, for_everyone: Number(childIds === null) },
    ),
    sql('DELETE FROM reward_children WHERE reward_id = ?;', id),
    ...(childIds ?? []).map((childId) => insert('reward_children', { reward_id: id, child_id: childId })),
  ];
}

/** Newest first. */
export async function readLog(query: Query, childId: string, count: number): Promise<Redemption[]> {
  const log = await query<Redemption>(
    `${REDEMPTIONS} WHERE child_id = ? ORDER BY redeemed_at DESC LIMIT ?;`,
    childId,
    count,
  );
  return log.map(withCurrentTitle);
}

export function insertRedemption({
  childId,
  rewardId,
  redeemedAt,
  titleKey,
  ...kept
}: Redemption): Statement {
  return insert('redemptions', {
    ...kept,
    title_key: titleKey,
    child_id: childId,
    reward_id: rewardId,
    redeemed_at: redeemedAt,
    cheer_due: 1,
  });
}
