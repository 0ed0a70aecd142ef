import { inject, Injectable, type Signal, signal } from '@angular/core';
import type { Day } from '../models/day';
import type { DaysOff } from '../models/days-off';
import { todayOf } from '../models/due';
import {
  emptyRoutine,
  type Routine,
  ROUTINE_KINDS,
  sameSlot,
  type Slot,
  STARTER_TIMES,
  type UsualTimes,
} from '../models/routine';
import { Clock } from './clock';
import type { Change } from './database/database';
import { readDaysOff } from './database/days-off-rows';
import { readRoutines, writeRoutine } from './database/routine-rows';
import type { Query } from './database/sql';
import { type Setting, Settings } from './settings';

export const USUAL_TIMES: Setting<UsualTimes> = { name: 'usualTimes', fallback: STARTER_TIMES };

/** Every child's routines as they stand. Grown-ups change them through `RoutineEdits`. */
@Injectable({ providedIn: 'root' })
export class Routines {
  private readonly clock = inject(Clock);
  private readonly settings = inject(Settings);
  private readonly stored = signal<readonly Routine[]>([]);
  private readonly off = signal<readonly DaysOff[]>([]);

  readonly daysOff: Signal<readonly DaysOff[]> = this.off.asReadonly();

  async load(query: Query): Promise<void> {
    this.stored.set(await readRoutines(query));
    this.off.set(await readDaysOff(query));
  }

  /** A slot that has never been saved reads as an empty routine at the usual times. */
  in(slot: Slot): Routine {
    const routine =
      this.stored().find((each) => sameSlot(each, slot)) ??
      emptyRoutine(slot, this.settings.get(USUAL_TIMES));
    return {
      ...routine,
      daysOff: this.off().filter(({ childId }) => childId === null || childId === slot.childId),
    };
  }

  of(childId: string): Routine[] {
    return ROUTINE_KINDS.map((kind) => this.in({ childId, kind }));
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
      show: () => this.stored.update((all) => [...all.filter((each) => !sameSlot(each, routine)), routine]),
    };
  }
}
