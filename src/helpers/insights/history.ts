import { inject, Injectable } from '@angular/core';
import { type Day, shiftDay } from '../../models/day';
import { insightsOf, isQuiet } from '../../models/insights/insights';
import type { CalmVisit, Stretch } from '../../models/insights/stretch';
import { Agendas } from '../agenda/agendas';
import { Database } from '../database/database';
import { readPlanHistory } from '../database/plan-rows';
import { readRuns } from '../database/run-rows';
import { Routines } from '../routines/routines';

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
  private readonly agendas = inject(Agendas);
  private readonly database = inject(Database);
  private readonly routines = inject(Routines);

  async week(childId: string, monday: Day): Promise<Week> {
    return { childId, monday, ...(await this.between(childId, monday, shiftDay(monday, 6))) };
  }

  /** A week with nothing in it yet opens on the one before. */
  async openingWeek(childId: string, monday: Day): Promise<Week> {
    const week = await this.week(childId, monday);
    const isEmpty = isQuiet(
      insightsOf(monday, this.routines.withDeletedOf(childId), week, this.agendas.of(childId)),
    );
    return isEmpty && week.hasEarlier ? this.week(childId, shiftDay(monday, -7)) : week;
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
        runs: (await readRuns(query, from, to)).filter((run) => run.childId === childId),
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
