import { inject, Injectable } from '@angular/core';
import { firstDayOfEdit } from '../models/due';
import { afterEdit } from '../models/mending';
import {
  isEmpty,
  type Routine,
  sameSlot,
  type Slot,
  withoutTask,
  withSchedule,
  withTask,
  withTaskAt,
  withTaskMoved,
} from '../models/routine';
import { isAtIt } from '../models/run';
import type { Schedule } from '../models/schedule';
import { withStarterTasks } from '../models/starter-routine';
import { checkedTask, type TaskDetails } from '../models/task';
import { Clock } from './clock';
import { type Change, Database } from './database/database';
import { newId } from './database/new-id';
import { keepPlan } from './database/plan-rows';
import type { Query } from './database/sql';
import { Routines } from './routines';
import { Runs } from './runs';

/** A grown-up's changes to routines. Each also keeps the old plan for history, and reaches today's run. */
@Injectable({ providedIn: 'root' })
export class RoutineEdits {
  private readonly database = inject(Database);
  private readonly clock = inject(Clock);
  private readonly routines = inject(Routines);
  private readonly runs = inject(Runs);

  saveSchedule(slot: Slot, schedule: Schedule): Promise<void> {
    return this.edit(slot, (routine) => withSchedule(routine, schedule));
  }

  saveTask(slot: Slot, details: TaskDetails, taskId: string = newId()): Promise<void> {
    return this.edit(slot, (routine) => withTask(routine, checkedTask(taskId, details)));
  }

  moveTask(slot: Slot, taskId: string, position: number): Promise<void> {
    return this.edit(slot, (routine) => withTaskMoved(routine, taskId, position));
  }

  /** Settles with a function that undoes it. */
  async deleteTask(slot: Slot, taskId: string): Promise<() => Promise<void>> {
    const { tasks } = this.routines.in(slot);
    const position = tasks.findIndex(({ id }) => id === taskId);
    const task = tasks[position];
    await this.edit(slot, (routine) => withoutTask(routine, taskId));
    return () => this.edit(slot, (routine) => (task ? withTaskAt(routine, task, position) : routine));
  }

  addStarters(childId: string): Promise<void> {
    return this.editAll(() =>
      this.routines
        .of(childId)
        .filter(isEmpty)
        .map((routine) => withStarterTasks(routine, newId)),
    );
  }

  edit(slot: Slot, change: (routine: Routine) => Routine): Promise<void> {
    return this.editAll(() => [change(this.routines.in(slot))]);
  }

  /** Stores the routines that `edited` gives when its turn comes, all or none. */
  editAll(edited: () => readonly Routine[]): Promise<void> {
    return this.database.commit(async (query) => {
      const changes: Change[] = [];
      for (const routine of edited()) changes.push(...(await this.planEdit(query, routine)));
      return changes;
    });
  }

  private async planEdit(query: Query, after: Routine): Promise<Change[]> {
    const [before, today, now] = [
      this.routines.in(after),
      this.routines.todayOf(after.childId),
      this.clock.now(),
    ];
    return [
      this.routines.planSave(after),
      { statements: keepPlan(before, firstDayOfEdit(before, after, today, now)) },
      // Earlier runs are history, and stay as they were.
      ...(await this.runs.plan(
        query,
        (run) => sameSlot(run, after) && (run.day >= today || isAtIt(run, now)),
        (run) => afterEdit(run, after, now),
      )),
    ];
  }
}
