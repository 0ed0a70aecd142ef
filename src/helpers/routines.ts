import { inject, Injectable, signal } from '@angular/core';
import type { Day } from '../models/day';
import { todayOf } from '../models/due';
import { emptyRoutine, type Routine, ROUTINE_KINDS, sameSlot, type Slot } from '../models/routine';
import { Clock } from './clock';
import type { Change } from './database/database';
import { readRoutines, writeRoutine } from './database/routine-rows';
import type { Query } from './database/sql';

/** Every child's routines as they stand. Grown-ups change them through `RoutineEdits`. */
@Injectable({ providedIn: 'root' })
export class Routines {
  private readonly clock = inject(Clock);
  private readonly stored = signal<readonly Routine[]>([]);

  async load(query: Query): Promise<void> {
    this.stored.set(await readRoutines(query));
  }

  /** A slot that has never been saved reads as an empty routine at the usual times. */
  in(slot: Slot): Routine {
    return this.stored().find((routine) => sameSlot(routine, slot)) ?? emptyRoutine(slot);
  }

  of(childId: string): Routine[] {
    return ROUTINE_KINDS.map((kind) => this.in({ childId, kind }));
  }

  /** The day that the child is in. It follows the clock. */
  todayOf(childId: string): Day {
    return todayOf(this.of(childId), this.clock.now());
  }

  planSave(routine: Routine): Change {
    return {
      statements: writeRoutine(routine),
      show: () => this.stored.update((all) => [...all.filter((each) => !sameSlot(each, routine)), routine]),
    };
  }
}
