import { type Day, shiftDay } from '../../models/day';
import type { PastPlan, PlanHistory } from '../../models/routines/plan-history';
import type { RoutineKey } from '../../models/routines/routine';
import { withCurrentTitle } from '../../models/supplied-title';
import { type Query, sql, type Statement } from './sql';

/** The plans that any of a child's days from `from` on were under. */
export async function readPlanHistory(query: Query, childId: string, from: Day): Promise<PlanHistory> {
  const [child] = await query<{ knownFrom: Day | null }>(
    'SELECT plans_known_from AS knownFrom FROM children WHERE id = ?;',
    childId,
  );
  const rows = await query<Pick<PastPlan, 'routineId' | 'until'> & { plan: string }>(
    'SELECT kind AS routineId, until_day AS until, plan FROM past_plans WHERE child_id = ? AND until_day > ? ORDER BY until_day;',
    childId,
    from,
  );
  const past = rows
    .map(({ plan, ...row }) => ({
      ...row,
      ...(JSON.parse(plan) as Omit<PastPlan, 'routineId' | 'until'>),
    }))
    .map((plan) => ({ ...plan, tasks: plan.tasks.map(withCurrentTitle) }));
  return { knownFrom: child?.knownFrom ?? null, past };
}

/**
 * Keeps a plan, unless an earlier edit has kept one for the last of its days. Plans that reach past
 * `today` were kept under a clock set forward, and go.
 */
export function keepPlan(childId: string, { routineId, until, ...plan }: PastPlan, today: Day): Statement[] {
  const key = [childId, routineId, until];
  const later = 'FROM past_plans WHERE child_id = ? AND kind = ? AND until_day > ?';
  return [
    sql(
      `INSERT INTO past_plans (child_id, kind, until_day, plan) VALUES (?, ?, ?, COALESCE((SELECT plan ${later} ORDER BY until_day LIMIT 1), ?)) ON CONFLICT (child_id, kind, until_day) DO NOTHING;`,
      ...key,
      ...key,
      JSON.stringify(plan),
    ),
    sql(`DELETE ${later};`, childId, routineId, shiftDay(today, 1)),
  ];
}

/** Lets the edits that were made today reach today after all. */
export function releaseToday({ childId, routineId }: RoutineKey, today: Day): Statement[] {
  const kept = [childId, routineId, shiftDay(today, 1)];
  const where = 'WHERE child_id = ? AND kind = ? AND until_day = ?';
  return [
    sql(`UPDATE OR IGNORE past_plans SET until_day = ? ${where};`, today, ...kept),
    sql(`DELETE FROM past_plans ${where};`, ...kept),
  ];
}
