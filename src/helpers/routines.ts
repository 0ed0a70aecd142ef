import { inject, Injectable, signal } from '@angular/core';
import {
  emptyRoutine,
  type Routine,
  ROUTINE_KINDS,
  sameSlot,
  type Slot,
  withoutTask,
  withSchedule,
  withTask,
  withTaskMoved,
} from '../models/routine';
import type { Schedule } from '../models/schedule';
import { withStarterTasks } from '../models/starter-routine';
import { checkedTask, type TaskDetails } from '../models/task';
import type { Query } from './database/sql';
import { type Change, Database } from './database/database';
import { newId } from './database/new-id';
import { readRoutines, writeRoutine } from './database/routine-rows';
import { Runs } from './runs';

@Injectable({ providedIn: 'root' })
export class Routines {
  private readonly database = inject(Database);
  private readonly runs = inject(Runs);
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

  saveSchedule(slot: Slot, schedule: Schedule): Promise<void> {
    return this.database.commit(() => [this.planSave(withSchedule(this.in(slot), schedule))]);
  }

  saveTask(slot: Slot, details: TaskDetails, taskId: string = newId()): Promise<void> {
    return this.database.commit(() => [this.planSave(withTask(this.in(slot), checkedTask(taskId, details)))]);
  }

  moveTask(slot: Slot, taskId: string, position: number): Promise<void> {
    return this.database.commit(() => [this.planSave(withTaskMoved(this.in(slot), taskId, position))]);
  }

  deleteTask(slot: Slot, taskId: string): Promise<void> {
    return this.database.commit(async (query) => [
      this.planSave(withoutTask(this.in(slot), taskId)),
      ...(await this.runs.planDrop(query, taskId)),
    ]);
  }

  addStarters(childId: string): Promise<void> {
    return this.database.commit(() =>
      this.of(childId).map((routine) => this.planSave(withStarterTasks(routine, newId))),
    );
  }

  private planSave(routine: Routine): Change {
    return {
      statements: writeRoutine(routine),
      show: () => this.stored.update((all) => [...all.filter((each) => !sameSlot(each, routine)), routine]),
    };
  }
}
