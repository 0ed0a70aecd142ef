import { inject, Injectable } from '@angular/core';
import { type Day, shiftDay } from '../../models/day';
import type { CalmVisit, Stretch } from '../../models/insights/stretch';
import { Database } from '../database/database';
import { readPlanHistory } from '../database/plan-rows';
import { readRunsWhere } from '../database/run-rows';

export interface StoredStretch extends Stretch {
  /** Whether anything was recorded before it. */
  readonly hasEarlier: boolean;
}

export interface Week extends StoredStretch {
  readonly childId: string;
  readonly monday: Day;
}

/** A child's past, read from disk a stretch at a time and by index, so that years of it cost nothing. */
@Injectable({ providedIn: 'root' })
export class History {
  private readonly database = inject(Database);

  async week(childId: string, monday: Day): Promise<Week> {
    return { childId, monday, ...(await this.between(childId, monday, shiftDay(monday, 6))) };
  }

  between(childId: string, from: Day, to: Day): Promise<StoredStretch> {
    return this.database.read(async (query) => {
      // The plus keeps SQLite on the index by day. The one by child would sort all of their runs.
      const [counts] = await query<{ hasEarlier: number }>(
        'SELECT COALESCE((SELECT 1 FROM calm_sessions WHERE child_id = ? AND day < ? LIMIT 1), (SELECT 1 FROM runs WHERE +child_id = ? AND day < ? ORDER BY day DESC LIMIT 1), 0) AS hasEarlier;',

        ...[childId, from],
        ...[childId, from],
      );
      return {
        runs: await readRunsWhere(query, 'day BETWEEN ? AND ? AND +child_id = ?', from, to, childId),
        plans: await readPlanHistory(query, childId, from),
        calmVisits: await query<CalmVisit>(
          'SELECT started_at AS startedAt, ended_at AS endedAt FROM calm_sessions WHERE child_id = ? AND day BETWEEN ? AND ?;',
          childId,
          from,
          to,
        ),
        hasEarlier: counts?.hasEarlier === 1,
      };
    });
  }
}
