import { inject, Injectable } from '@angular/core';
import { type Day, shiftDay } from '../../models/day';
import { insightsOf, isQuiet } from '../../models/insights/insights';
import { firstDayRemembered, undecidedTasks } from '../../models/insights/mastery';
import { RECENT_WEEKS } from '../../models/insights/recent-weeks';
import type { RunRecord } from '../../models/runs/run-record';
import { Agendas } from '../agenda/agendas';
import { Database } from '../database/database';
import { readRunsWhere } from '../database/run-rows';
import { Routines } from '../routines/routines';
import { History, type Week } from './history';

/** Enough for ten goes at a daily task, with some days that say nothing between them. */
const RUNS_A_PAGE = 16;

/**
 * Reads back from today for as far as Insights needs. It is apart from `History`, which child mode reaches,
 * so that Insights' words stay out of the first screen's catalogue.
 */
@Injectable({ providedIn: 'root' })
export class RecentHistory {
  private readonly agendas = inject(Agendas);
  private readonly database = inject(Database);
  private readonly history = inject(History);
  private readonly routines = inject(Routines);

  /** A week with nothing in it yet opens on the one before. */
  async openingWeek(childId: string, monday: Day): Promise<Week> {
    const week = await this.history.week(childId, monday);
    const isEmpty = isQuiet(
      insightsOf(monday, this.routines.withDeletedOf(childId), week, this.agendas.of(childId)),
    );
    return isEmpty && week.hasEarlier ? this.history.week(childId, shiftDay(monday, -7)) : week;
  }

  /** Oldest first, up to the opening week, and none from before the child began. */
  async recentWeeks(childId: string, monday: Day): Promise<Week[]> {
    let week = await this.openingWeek(childId, monday);
    const weeks = [week];
    while (week.hasEarlier && weeks.length < RECENT_WEEKS) {
      week = await this.history.week(childId, shiftDay(week.monday, -7));
      weeks.unshift(week);
    }
    return weeks;
  }

  /** As many of the child's latest runs as it takes to tell which tasks they have mastered. */
  runsForMastery(childId: string): Promise<RunRecord[]> {
    return this.database.read(async (query) => {
      const agenda = this.agendas.exactlyNow(childId);
      const runs: RunRecord[] = [];
      for (const routine of agenda.routines) {
        for (let to = agenda.today; ;) {
          const ids = undecidedTasks(routine, runs, agenda).map(({ id }) => id);
          if (ids.length === 0) break;
          // A run with no place left has closed every task that it had.
          const page = await readRunsWhere(
            query,
            `id IN (SELECT id FROM runs WHERE day BETWEEN ? AND ? AND +child_id = ? AND kind = ? AND (place IS NOT NULL OR EXISTS (SELECT 1 FROM closed_tasks WHERE run_id = runs.id AND task_id IN (${ids.map(() => '?').join(', ')}))) ORDER BY day DESC LIMIT ${RUNS_A_PAGE})`,
            ...[firstDayRemembered(agenda.today), to, childId, routine.routineId, ...ids],
          );
          runs.push(...page);
          if (page.length < RUNS_A_PAGE) break;
          to = shiftDay(
            page.reduce((first, { day }) => (day < first ? day : first), to),
            -1,
          );
        }
      }
      return runs;
    });
  }
}
