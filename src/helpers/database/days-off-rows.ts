import type { DaysOff } from '../../models/days-off/days-off';
import { type Query, sql, type Statement } from './sql';

export function readDaysOff(query: Query): Promise<DaysOff[]> {
  return query<DaysOff>(
    'SELECT id, child_id AS childId, first_day AS firstDay, last_day AS lastDay, runs_like AS runsLike FROM days_off ORDER BY position;',
  );
}

export function insertDaysOff({ id, childId, firstDay, lastDay, runsLike }: DaysOff): Statement {
  return sql(
    'INSERT INTO days_off (id, child_id, first_day, last_day, runs_like, position) SELECT ?, ?, ?, ?, ?, COALESCE(MAX(position) + 1, 0) FROM days_off;',
    id,
    childId,
    firstDay,
    lastDay,
    runsLike,
  );
}
