import type { Day } from '../../models/day';
import type { Plan } from '../../models/routines/due';
import type { PastPlan, PlanHistory } from '../../models/routines/plan-history';
import type { Routine } from '../../models/routines/routine';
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
  const past = rows.map(({ plan, ...row }) => ({
    ...row,
    ...(JSON.parse(plan) as Pick<Plan, 'schedule' | 'tasks'>),
  }));
  return { knownFrom: child?.knownFrom ?? null, past };
}

/**
 * Keeps `before` as the plan of the days up to `until`. If an earlier edit has already kept a plan
 * for the last of those days, that one stands.
 */
export function keepPlan(before: Routine, until: Day): Statement[] {
  const plan: Pick<Plan, 'schedule' | 'tasks'> = {
    schedule: before.schedule,
    tasks: before.tasks.map(({ id, title, weekdays, withGrownUp }) => ({ id, title, weekdays, withGrownUp })),
  };
  const key = [before.childId, before.routineId, until];
  const later = 'FROM past_plans WHERE child_id = ? AND kind = ? AND until_day > ?';
  return [
    sql(
      `INSERT INTO past_plans (child_id, kind, until_day, plan) VALUES (?, ?, ?, COALESCE((SELECT plan ${later} ORDER BY until_day LIMIT 1), ?)) ON CONFLICT (child_id, kind, until_day) DO NOTHING;`,
      ...key,
      ...key,
      JSON.stringify(plan),
    ),
    sql(`DELETE ${later};`, ...key),
  ];
}
