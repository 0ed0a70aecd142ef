import { computed, inject, Injectable, signal } from '@angular/core';
import { memoize } from 'es-toolkit/function';
import type { Day } from '../../models/day';
import type { DaysOff } from '../../models/days-off/days-off';
import { todayOf } from '../../models/routines/due';
import { type Routine, type RoutineKey, sameRoutine, type Tint, tintOf } from '../../models/routines/routine';
import { routinesOf } from '../../models/routines/standard-routines';
import { Clock } from '../clock';
import { readDaysOff, readRoutines } from '../database/routine-rows';
import type { Query } from '../database/sql';
import { Settings } from '../settings/settings';

/** Every child's routines as they stand. Grown-ups change them through `RoutineEdits`. */
@Injectable({ providedIn: 'root' })
export class Routines {
  private readonly clock = inject(Clock);
  private readonly settings = inject(Settings);
  private readonly stored = signal<readonly Routine[]>([]);
  private readonly off = signal<readonly DaysOff[]>([]);

  private readonly byChild = memoize((childId: string) =>
    computed(() => routinesOf(childId, this.stored(), this.off(), this.settings.get('defaultTimes'))),
  );

  private readonly liveByChild = memoize((childId: string) =>
    computed(() => this.withDeletedOf(childId).filter(({ deleted }) => !deleted)),
  );

  readonly daysOff = this.off.asReadonly();

  async load(query: Query): Promise<void> {
    const [routines, daysOff] = await Promise.all([readRoutines(query), readDaysOff(query)]);
    this.stored.set(routines);
    this.off.set(daysOff);
  }

  of(childId: string): readonly Routine[] {
    return this.liveByChild(childId)();
  }

  /** For history, which outlives a routine. */
  withDeletedOf(childId: string): readonly Routine[] {
    return this.byChild(childId)();
  }

  /** It may have been deleted. */
  find(key: RoutineKey): Routine | undefined {
    return this.withDeletedOf(key.childId).find((routine) => sameRoutine(routine, key));
  }

  /** For a key that is known to name a routine. */
  get(key: RoutineKey): Routine {
    const routine = this.find(key);
    if (!routine) throw new Error('There is no such routine.');
    return routine;
  }

  /** It follows the clock. */
  tintOf(key: RoutineKey): Tint {
    return tintOf(this.get(key), this.clock.now());
  }

  /** The day that the child is in. It follows the clock. */
  todayOf(childId: string): Day {
    return todayOf(this.of(childId), this.clock.now());
  }

  /** For the change that has just stored them. */
  showDaysOff(all: readonly DaysOff[]): void {
    this.off.set(all);
  }

  /** For the change that has just stored it. */
  show(routine: Routine): void {
    this.stored.update((all) => [...all.filter((each) => !sameRoutine(each, routine)), routine]);
  }
}
