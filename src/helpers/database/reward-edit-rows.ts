import type { Redemption } from '../../models/rewards/reward';
import { withCurrentTitle } from '../../models/supplied-title';
import { REDEMPTIONS, type StoredReward } from './reward-rows';
import { insert, type Query, sql, type Statement, upsert } from './sql';

// What only a grown-up's changes to rewards read, kept apart from the rows that the first screen loads.

/** The stars that the child can spend, by what is stored. */
export async function readBalance(query: Query, childId: string): Promise<number> {
  const [row] = await query<{ balance: number }>(
    'SELECT (SELECT TOTAL(stars) FROM runs WHERE child_id = ?) - (SELECT TOTAL(cost) FROM redemptions WHERE child_id = ?) AS balance;',
    childId,
    childId,
  );
  return row?.balance ?? 0;
}

/** The children who last picked this reward, whether or not they have reached it. */
export async function readPickers(query: Query, rewardId: string): Promise<string[]> {
  const rows = await query<{ childId: string }>(
    'SELECT child_id AS childId FROM goals WHERE reward_id = ?;',
    rewardId,
  );
  return rows.map(({ childId }) => childId);
}

/** Undefined once the redemption has been undone. */
export async function readRedeemer(query: Query, redemptionId: string): Promise<string | undefined> {
  const [row] = await query<{ childId: string }>(
    'SELECT child_id AS childId FROM redemptions WHERE id = ?;',
    redemptionId,
  );
  return row?.childId;
}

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
