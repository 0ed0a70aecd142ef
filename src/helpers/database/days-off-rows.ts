import type { DaysOff } from '../../models/days-off/days-off';
import { type Query, sql, type Statement } from './sql';

export async function readDaysOff(query: Query): Promise<DaysOff[]> {
  const rows = await query<Omit<DaysOff, 'lastDayOnly'> & { lastDayOnly: string | null }>(
    'SELECT id, child_id AS childId, first_day AS firstDay, last_day AS lastDay, runs_like AS runsLike, last_day_only AS lastDayOnly FROM days_off ORDER BY position;',
  );
  return rows.map((row) => ({
    ...row,
    lastDayOnly: JSON.parse(row.lastDayOnly ?? 'null') as DaysOff['lastDayOnly'],
  }));
}

export function writeDaysOff({ id, childId, firstDay, lastDay, runsLike, lastDayOnly }: DaysOff): Statement {
  return sql(
    'INSERT INTO days_off (id, child_id, first_day, last_day, runs_like, last_day_only, position) VALUES (?, ?, ?, ?, ?, ?, (SELECT COALESCE(MAX(position) + 1, 0) FROM days_off)) ON CONFLICT (id) DO UPDATE SET last_day = excluded.last_day, last_day_only = excluded.last_day_only;',
    id,
    childId,
    firstDay,
    lastDay,
    runsLike,
    lastDayOnly && JSON.stringify(lastDayOnly),
  );
}
