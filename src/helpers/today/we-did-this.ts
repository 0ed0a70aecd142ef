import { inject, Injectable } from '@angular/core';
import { routineThen } from '../../models/routines/plan-history';
import type { RunKey } from '../../models/runs/run-record';
import { withMarks, withoutMarks } from '../../models/runs/we-did-this';
import { Children } from '../children/children';
import { Database } from '../database/database';
import { readPlanHistory } from '../database/plan-rows';
import { Rewards } from '../rewards/rewards';
import { Routines } from '../routines/routines';
import { type Rule, Runs } from '../runs/runs';

/** Marks tasks of today or yesterday as done away from the device, and takes that back. */
@Injectable({ providedIn: 'root' })
export class WeDidThis {
  private readonly children = inject(Children);
  private readonly database = inject(Database);
  private readonly rewards = inject(Rewards);
  private readonly routines = inject(Routines);
  private readonly runs = inject(Runs);

  mark(key: RunKey, taskIds: readonly string[]): Promise<void> {
    return this.change(key, (run, now) => withMarks(run, taskIds, now));
  }

  unmark(key: RunKey, taskIds: readonly string[]): Promise<void> {
    return this.change(key, (run, now) =>
      withoutMarks(run, taskIds, this.rewards.balanceOf(key.childId), now),
    );
  }

  private change(key: RunKey, rule: Rule): Promise<void> {
    const { childId, day } = key;
    return this.database.commit(async (query) => {
      if (!this.children.find(childId)) return [];
      const routine = this.routines.get(key);
      const isPast = day < this.routines.todayOf(childId);
      const then = isPast ? routineThen(routine, await readPlanHistory(query, childId, day), day) : routine;
      return this.runs.planChange(query, then, day, rule);
    });
  }
}
