import { inject, Injectable } from '@angular/core';
import type { Day } from '../../models/day';
import type { DaysOff } from '../../models/days-off/days-off';
import { checkedDaysOff, type DaysOffDetails, endedEarly } from '../../models/days-off/days-off-form';
import { afterDaysOff } from '../../models/runs/run-corrections';
import { Children } from '../children/children';
import { Database } from '../database/database';
import { insertDaysOff } from '../database/days-off-rows';
import { newId } from '../database/new-id';
import { sql } from '../database/sql';
import { Routines } from '../routines/routines';
import { Runs } from '../runs/runs';

/** Adds holidays and rest days, and calls them off. */
@Injectable({ providedIn: 'root' })
export class DaysOffEdits {
  private readonly database = inject(Database);
  private readonly children = inject(Children);
  private readonly routines = inject(Routines);
  private readonly runs = inject(Runs);

  /** For the whole family, the first child's day stands for everybody's. */
  todayOf(childId: string | null = null): Day {
    return this.routines.todayOf(childId ?? this.children.all()[0]?.id ?? '');
  }

  /** Those that are not over yet, soonest first. */
  current(): DaysOff[] {
    return this.routines
      .daysOff()
      .filter(({ childId, lastDay }) => lastDay >= this.todayOf(childId))
      .sort((a, b) => a.firstDay.localeCompare(b.firstDay));
  }

  add(details: DaysOffDetails): Promise<void> {
    return this.database.commit(async (query) => {
      const added = checkedDaysOff(newId(), details, this.todayOf(details.childId));
      return [
        {
          statements: [insertDaysOff(added)],
          show: () => this.routines.showDaysOff((all) => [...all, added]),
        },
        ...(await this.runs.plan(
          query,
          ({ childId, day }) => (added.childId ?? childId) === childId && day === this.todayOf(childId),
          (run, now) => afterDaysOff(run, this.routines.get(run), added, now),
        )),
      ];
    });
  }

  end(daysOff: DaysOff): Promise<void> {
    return this.database.commit(() => {
      const { id, childId } = daysOff;
      const rest = endedEarly(daysOff, this.todayOf(childId));
      const statement = rest
        ? sql('UPDATE days_off SET last_day = ? WHERE id = ?;', rest.lastDay, id)
        : sql('DELETE FROM days_off WHERE id = ?;', id);
      const show = (): void =>
        this.routines.showDaysOff((all) => all.flatMap((each) => (each.id === id ? (rest ?? []) : each)));
      return [{ statements: [statement], show }];
    });
  }
}
