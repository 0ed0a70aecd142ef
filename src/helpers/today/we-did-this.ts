import { inject, Injectable } from '@angular/core';
import { isKeptForBeginning, routineThen } from '../../models/routines/plan-history';
import { hasBegun, type RunKey } from '../../models/runs/run-record';
import { withMarks, withoutMarks } from '../../models/runs/we-did-this';
import { Children } from '../children/children';
import { type Change, Database } from '../database/database';
import { readPlanHistory, releaseToday } from '../database/plan-rows';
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
      const history = await readPlanHistory(query, childId, day);
      const release: Change[] = [];
      const changes = await this.runs.planChange(
        query,
        isPast ? routineThen(routine, history, day) : routine,
        day,
        (run, now) => {
          const after = rule(run, now);
          // An edit since the mark kept today's plan, which without the mark it would not have.
          if (!isPast && hasBegun(run) && !hasBegun(after) && isKeptForBeginning(routine, history, day, now))
            release.push({ statements: releaseToday(key, day) });
          return after;
        },
      );
      return [...changes, ...release];
    });
  }
}
