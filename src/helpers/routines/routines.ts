import { inject, Injectable, signal } from '@angular/core';
import type { Day } from '../../models/day';
import type { DaysOff } from '../../models/days-off/days-off';
import { todayOf } from '../../models/routines/due';
import {
  emptyRoutine,
  type Routine,
  type RoutineKey,
  sameRoutine,
  STANDARD_IDS,
  STARTER_TIMES,
  type TimesByRoutine,
} from '../../models/routines/routine';
import { Clock } from '../clock';
import type { Change } from '../database/database';
import { readDaysOff } from '../database/days-off-rows';
import { readRoutines, writeRoutine } from '../database/routine-rows';
import type { Query } from '../database/sql';
import { type Setting, Settings } from '../settings/settings';

export const USUAL_TIMES: Setting<TimesByRoutine> = { name: 'usualTimes', fallback: STARTER_TIMES };

/** Every child's routines as they stand. Grown-ups change them through `RoutineEdits`. */
@Injectable({ providedIn: 'root' })
export class Routines {
  private readonly clock = inject(Clock);
  private readonly settings = inject(Settings);
  private readonly stored = signal<readonly Routine[]>([]);
  private readonly off = signal<readonly DaysOff[]>([]);

  readonly daysOff = this.off.asReadonly();

  async load(query: Query): Promise<void> {
    this.stored.set(await readRoutines(query));
    this.off.set(await readDaysOff(query));
  }

  /** A routineKey that has never been saved reads as an empty routine at the usual times. */
  get(routineKey: RoutineKey): Routine {
    const routine =
      this.stored().find((each) => sameRoutine(each, routineKey)) ??
      emptyRoutine(routineKey, this.settings.get(USUAL_TIMES));
    return {
      ...routine,
      daysOff: this.off().filter(({ childId }) => childId === null || childId === routineKey.childId),
    };
  }

  of(childId: string): Routine[] {
    return STANDARD_IDS.map((kind) => this.get({ childId, kind }));
  }

  /** The day that the child is in. It follows the clock. */
  todayOf(childId: string): Day {
    return todayOf(this.of(childId), this.clock.now());
  }

  /** For the change that has just stored them. */
  showDaysOff(change: (all: readonly DaysOff[]) => readonly DaysOff[]): void {
    this.off.update(change);
  }

  planSave(routine: Routine): Change {
    return {
      statements: writeRoutine(routine),
      show: () =>
        this.stored.update((all) => [...all.filter((each) => !sameRoutine(each, routine)), routine]),
    };
  }
}
