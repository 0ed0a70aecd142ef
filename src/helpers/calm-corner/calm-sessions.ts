import { inject, Injectable } from '@angular/core';
import { Clock } from '../clock';
import { Database } from '../database/database';
import { newId } from '../database/new-id';
import { sql, upsert } from '../database/sql';
import { Routines } from '../routines/routines';

@Injectable({ providedIn: 'root' })
export class CalmSessions {
  private readonly database = inject(Database);
  private readonly clock = inject(Clock);
  private readonly routines = inject(Routines);

  private latestId: string | undefined;

  /** Returns a function that records this visit, and updates it when the child picks another count. */
  begin(childId: string): (cycles: number) => Promise<void> {
    const id = (this.latestId = newId());
    const now = this.clock.now();
    const day = this.routines.todayOf(childId);
    return (cycles) => {
      const record = upsert('calm_sessions', { id }, { child_id: childId, day, started_at: now, cycles });
      return this.database.commit(() => [{ statements: [record] }]);
    };
  }

  /** The child has left. Insights then knows which minutes belong to no task. */
  end(): Promise<void> {
    const ending = sql(
      'UPDATE calm_sessions SET ended_at = ? WHERE id = ?;',
      this.clock.now(),
      this.latestId ?? '',
    );
    return this.database.commit(() => [{ statements: [ending] }]);
  }
}
