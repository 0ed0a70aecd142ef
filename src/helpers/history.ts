import { inject, Injectable } from '@angular/core';
import type { Day } from '../models/day';
import type { PlanHistory } from '../models/plan-history';
import type { Run } from '../models/run';
import { Database } from './database/database';
import { readPlanHistory } from './database/plan-rows';
import { readRuns } from './database/run-rows';

export interface Stretch {
  readonly runs: readonly Run[];
  readonly plans: PlanHistory;
}

/** A child's past, read from disk a stretch at a time. */
@Injectable({ providedIn: 'root' })
export class History {
  private readonly database = inject(Database);

  between(childId: string, from: Day, to: Day): Promise<Stretch> {
    return this.database.read(async (query) => ({
      runs: (await readRuns(query, from, to)).filter((run) => run.childId === childId),
      plans: await readPlanHistory(query, childId, from),
    }));
  }
}
