import { computed, inject, Injectable } from '@angular/core';
import { compact } from 'es-toolkit/array';
import { dayOf } from '../../models/day';
import type { DaysOff } from '../../models/days-off/days-off';
import {
  checkedDaysOff,
  type DaysOffDetails,
  endedNow,
  isOver,
  pastDaysToExcuse,
} from '../../models/days-off/days-off-form';
import { underDaysOff } from '../../models/runs/run-corrections';
import { hasBegun } from '../../models/runs/run-record';
import { Children } from '../children/children';
import { Clock } from '../clock';
import { type Change, Database } from '../database/database';
import { newId } from '../database/new-id';
import { writeDaysOff } from '../database/routine-writes';
import { type Query, sql, type Statement } from '../database/sql';
import { Routines } from '../routines/routines';
import { Runs } from '../runs/runs';
import { onlyOnce, type Undo } from '../saves/undo';

/** Adds holidays and rest days, ends them and takes them back. Runs follow by themselves. */
@Injectable({ providedIn: 'root' })
export class DaysOffEdits {
  private readonly database = inject(Database);
  private readonly children = inject(Children);
  private readonly clock = inject(Clock);
  private readonly routines = inject(Routines);
  private readonly runs = inject(Runs);

  /** From midnight this is the day that is coming, although the night is still the child's yesterday. */
  readonly today = computed(() => dayOf(this.clock.now()));

  /** Those that are not over yet, soonest first. */
  readonly current = computed(() => this.byFirstDay().filter((each) => !isOver(each, this.today())));
  /** Latest first. */
  readonly past = computed(() =>
    this.byFirstDay()
      .filter((each) => isOver(each, this.today()))
      .reverse(),
  );

  /** Settles with its id. */
  async add(details: DaysOffDetails): Promise<string> {
    const id = newId();
    await this.change(id, () => checkedDaysOff(id, details, this.routines.daysOff()));
    return id;
  }

  pastDaysToExcuse(details: DaysOffDetails): number {
    return pastDaysToExcuse(details, this.routines.daysOff(), this.today());
  }

  canEnd(daysOff: DaysOff): boolean {
    return this.ended(daysOff) !== null;
  }

  end(id: string): Promise<void> {
    return this.change(id, (daysOff) => daysOff && (this.ended(daysOff) ?? daysOff));
  }

  /** As if they had never been added. */
  remove(id: string): Promise<void> {
    return this.change(id, () => undefined);
  }

  /** Returns what puts all days off back as they are now. */
  noteForUndo(): Undo {
    const all = this.routines.daysOff();
    const statements = [sql('DELETE FROM days_off;'), ...all.map(writeDaysOff)];
    return onlyOnce(() => this.database.commit((query) => this.plan(query, all, statements)));
  }

  private byFirstDay(): DaysOff[] {
    return this.routines.daysOff().toSorted((a, b) => a.firstDay.localeCompare(b.firstDay));
  }

  private ended(daysOff: DaysOff): DaysOff | null {
    return endedNow(
      daysOff,
      this.children.all().flatMap(({ id }) => this.routines.of(id)),
      this.clock.now(),
    );
  }

  private change(id: string, change: (before: DaysOff | undefined) => DaysOff | undefined): Promise<void> {
    return this.database.commit((query) => {
      const stored = this.routines.daysOff();
      const before = stored.find((each) => each.id === id);
      const after = change(before);
      const all = compact(
        before ? stored.map((each) => (each === before ? after : each)) : [...stored, after],
      );
      return this.plan(query, all, [
        after ? writeDaysOff(after) : sql('DELETE FROM days_off WHERE id = ?;', id),
      ]);
    });
  }

  private async plan(query: Query, all: readonly DaysOff[], statements: Statement[]): Promise<Change[]> {
    return [
      { statements, show: () => this.routines.showDaysOff(all) },
      // The garden is summed from what runs have stored.
      ...(await this.runs.plan(query, hasBegun, (run) => underDaysOff(run, this.routines.get(run), all))),
    ];
  }
}
