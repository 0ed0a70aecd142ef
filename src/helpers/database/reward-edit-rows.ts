import type { Query } from './sql';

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
