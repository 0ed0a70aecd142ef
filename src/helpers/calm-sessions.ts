import { inject, Injectable } from '@angular/core';
import { dayOf } from '../models/day';
import { Clock } from './clock';
import { sql } from './database/sql';
import { Database } from './database/database';
import { newId } from './database/new-id';

@Injectable({ providedIn: 'root' })
export class CalmSessions {
  private readonly database = inject(Database);
  private readonly clock = inject(Clock);

  /** Returns a function that records this visit, and updates it when the child picks another count. */
  begin(childId: string): (cycles: number) => Promise<void> {
    const [id, now] = [newId(), this.clock.now()];
    return (cycles) => {
      const record = sql(
        'INSERT INTO calm_sessions (id, child_id, day, started_at, cycles) VALUES (?, ?, ?, ?, ?) ON CONFLICT (id) DO UPDATE SET cycles = excluded.cycles;',
        id,
        childId,
        dayOf(now),
        now,
        cycles,
      );
      return this.database.commit(() => [{ statements: [record] }]);
    };
  }
}
