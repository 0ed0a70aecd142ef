import { inject, Injectable } from '@angular/core';
import type { Day } from '../../models/day';
import type { Stretch } from '../../models/insights/insights';
import { Database } from '../database/database';
import { readPlanHistory } from '../database/plan-rows';
import { readRuns } from '../database/run-rows';

export interface StoredStretch extends Stretch {
  /** Whether anything was recorded before it. */
  readonly hasEarlier: boolean;
}

/** A child's past, read from disk a stretch at a time and by index, so that years of it cost nothing. */
@Injectable({ providedIn: 'root' })
export class History {
  private readonly database = inject(Database);

  between(childId: string, from: Day, to: Day): Promise<StoredStretch> {
    return this.database.read(async (query) => {
      // The plus keeps SQLite on the index by day. The one by child would sort all of their runs.
      const [counts] = await query<{ calmVisits: number; hasEarlier: number }>(
        'SELECT (SELECT COUNT(*) FROM calm_sessions WHERE child_id = ? AND day BETWEEN ? AND ?) AS calmVisits, COALESCE((SELECT 1 FROM calm_sessions WHERE child_id = ? AND day < ? LIMIT 1), (SELECT 1 FROM runs WHERE +child_id = ? AND day < ? ORDER BY day DESC LIMIT 1), 0) AS hasEarlier;',
        ...[childId, from, to],
        ...[childId, from],
        ...[childId, from],
      );
      return {
        runs: (await readRuns(query, from, to)).filter((run) => run.childId === childId),
        plans: await readPlanHistory(query, childId, from),
        calmVisits: counts?.calmVisits ?? 0,
        hasEarlier: counts?.hasEarlier === 1,
      };
    });
  }
}
