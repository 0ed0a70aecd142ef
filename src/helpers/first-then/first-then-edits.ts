import { inject, Injectable } from '@angular/core';
import type { FirstThen } from '../../models/first-then/first-then';
import { checkedLooks, type Chosen } from '../../models/first-then/first-then-form';
import { pauseForBreak } from '../../models/runs/run';
import { Clock } from '../clock';
import { type Change, Database } from '../database/database';
import { sql, type Statement, upsert } from '../database/sql';
import { Routines } from '../routines/routines';
import { Runs } from '../runs/runs';
import { FirstThens } from './first-thens';

@Injectable({ providedIn: 'root' })
export class FirstThenEdits {
  private readonly clock = inject(Clock);
  private readonly database = inject(Database);
  private readonly firstThens = inject(FirstThens);
  private readonly routines = inject(Routines);
  private readonly runs = inject(Runs);

  /** Takes the place of any that the child has. Their timer waits, as it does for Calm Corner. */
  async begin(childId: string, ...chosen: [Chosen, Chosen]): Promise<void> {
    const [first, second] = checkedLooks(...chosen);
    await this.database.commit(async (query) => [
      this.change(
        upsert(
          'first_then',
          { child_id: childId },
          {
            day: this.routines.todayOf(childId),
            first_picture: first.picture,
            first_photo: first.photo,
            then_picture: second.picture,
            then_photo: second.photo,
            first_done_at: null,
          },
        ),
      ),
      ...(await this.runs.plan(query, (run) => run.childId === childId, pauseForBreak)),
    ]);
  }

  finishFirst(childId: string): Promise<void> {
    const now = this.clock.now();
    const done = sql('UPDATE first_then SET first_done_at = ? WHERE child_id = ?;', now, childId);
    return this.evenIfUnsaved(
      this.database.commit(() => [this.change(done)]),
      childId,
      (shown) => [{ ...shown, firstDoneAt: now }],
    );
  }

  /** The child's own way out. */
  leave(childId: string): Promise<void> {
    return this.evenIfUnsaved(this.end(childId), childId, () => []);
  }

  end(childId: string): Promise<void> {
    return this.database.commit(() => this.planEnd(childId));
  }

  planEnd(childId: string): Change[] {
    return this.firstThens.all().some((each) => each.childId === childId)
      ? [this.change(sql('DELETE FROM first_then WHERE child_id = ?;', childId))]
      : [];
  }

  /** A "First, then" has no other way out, so on a full disk the child's taps hold in memory. It still rejects. */
  private async evenIfUnsaved(
    saving: Promise<void>,
    childId: string,
    after: (shown: FirstThen) => FirstThen[],
  ): Promise<void> {
    try {
      await saving;
    } catch (error) {
      this.firstThens.show(
        this.firstThens.all().flatMap((each) => (each.childId === childId ? after(each) : each)),
      );
      throw error;
    }
  }

  private change(statement: Statement): Change {
    return { statements: [statement], show: (query) => this.firstThens.load(query) };
  }
}
