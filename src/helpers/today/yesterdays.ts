import { computed, effect, inject, Injectable, Injector, untracked } from '@angular/core';
import { isEqual } from 'es-toolkit/predicate';
import { type Day, shiftDay } from '../../models/day';
import { routinesOn, type RoutineYesterday } from '../../models/today/yesterday';
import { Children } from '../children/children';
import { Database } from '../database/database';
import { sql } from '../database/sql';
import { noteError } from '../errors';
import { History } from '../insights/history';
import { Routines } from '../routines/routines';
import { Runs } from '../runs/runs';
import { UnseenMisses } from './unseen-misses';

/** Each child's day before, read from history. */
@Injectable({ providedIn: 'root' })
export class Yesterdays {
  private readonly children = inject(Children);
  private readonly database = inject(Database);
  private readonly history = inject(History);
  private readonly injector = inject(Injector);
  private readonly routines = inject(Routines);
  private readonly runs = inject(Runs);
  private readonly unseen = inject(UnseenMisses);

  dayOf(childId: string): Day {
    return shiftDay(this.routines.todayOf(childId), -1);
  }

  async of(childId: string): Promise<RoutineYesterday[]> {
    const day = this.dayOf(childId);
    const past = await this.history.between(childId, day, day);
    return routinesOn(day, this.routines.withDeletedOf(childId), past);
  }

  /** Looks for misses now, and again whenever a child's yesterday can have changed. */
  watch(): void {
    const yesterdays = computed(
      () =>
        this.children.all().map(({ id }) => {
          const day = this.dayOf(id);
          return {
            id,
            day,
            daysOff: this.routines.daysOff(),
            closed: this.runs
              .of(id)
              .filter((run) => run.day === day)
              .map(({ closed }) => closed),
          };
        }),
      { equal: isEqual },
    );
    effect(
      () => {
        for (const { id } of yesterdays()) untracked(() => void this.findMisses(id).catch(noteError));
      },
      { injector: this.injector },
    );
  }

  async findMisses(childId: string): Promise<void> {
    const misses = (await this.of(childId)).flatMap((each) => each.misses);
    this.unseen.show(childId, misses.length > 0 && !(await this.hasSeen(childId)) ? misses : []);
  }

  markSeen(childId: string): Promise<void> {
    const seen = sql('UPDATE children SET misses_seen = ? WHERE id = ?;', this.dayOf(childId), childId);
    return this.database.commit(() =>
      this.unseen.of(childId).length > 0
        ? [{ statements: [seen], show: () => this.unseen.show(childId, []) }]
        : [],
    );
  }

  private async hasSeen(childId: string): Promise<boolean> {
    const rows = await this.database.read((query) =>
      query('SELECT 1 FROM children WHERE id = ? AND misses_seen = ?;', childId, this.dayOf(childId)),
    );
    return rows.length > 0;
  }
}
