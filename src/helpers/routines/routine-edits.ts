import { inject, Injectable } from '@angular/core';
import { firstDayOfEdit } from '../../models/routines/due';
import { type Routine, type RoutineKey, sameRoutine } from '../../models/routines/routine';
import {
  withoutTask,
  withSchedule,
  withTask,
  withTaskAt,
  withTaskMoved,
} from '../../models/routines/routine-edits';
import type { Schedule } from '../../models/routines/schedule';
import { canTakeStarters, withStarterTasks } from '../../models/routines/starter-routine';
import type { TaskDetails } from '../../models/routines/task';
import { checkedTask } from '../../models/routines/task-form';
import { isAtIt } from '../../models/runs/run';
import { afterEdit } from '../../models/runs/run-corrections';
import { Clock } from '../clock';
import { type Change, Database } from '../database/database';
import { newId } from '../database/new-id';
import { keepPlan } from '../database/plan-rows';
import type { Query } from '../database/sql';
import { Runs } from '../runs/runs';
import { Routines } from './routines';

/** A grown-up's changes to routines. Each also keeps the old plan for history, and reaches today's run. */
@Injectable({ providedIn: 'root' })
export class RoutineEdits {
  private readonly database = inject(Database);
  private readonly clock = inject(Clock);
  private readonly routines = inject(Routines);
  private readonly runs = inject(Runs);

  saveSchedule(routineKey: RoutineKey, schedule: Schedule): Promise<void> {
    return this.edit(routineKey, (routine) => withSchedule(routine, schedule));
  }

  saveTask(routineKey: RoutineKey, details: TaskDetails, taskId: string = newId()): Promise<void> {
    return this.edit(routineKey, (routine) => withTask(routine, checkedTask(taskId, details, newId)));
  }

  moveTask(routineKey: RoutineKey, taskId: string, position: number): Promise<void> {
    return this.edit(routineKey, (routine) => withTaskMoved(routine, taskId, position));
  }

  /** Settles with a function that undoes it. */
  async deleteTask(routineKey: RoutineKey, taskId: string): Promise<() => Promise<void>> {
    const { tasks } = this.routines.get(routineKey);
    const position = tasks.findIndex(({ id }) => id === taskId);
    const task = tasks[position];
    await this.edit(routineKey, (routine) => withoutTask(routine, taskId));
    return () => this.edit(routineKey, (routine) => (task ? withTaskAt(routine, task, position) : routine));
  }

  addStarters(childId: string): Promise<void> {
    return this.editAll(() =>
      this.routines
        .of(childId)
        .filter(canTakeStarters)
        .map((routine) => withStarterTasks(routine, newId)),
    );
  }

  edit(routineKey: RoutineKey, change: (routine: Routine) => Routine): Promise<void> {
    return this.editAll(() => [change(this.routines.get(routineKey))]);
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
    const before = this.routines.find(after) ?? { ...after, tasks: [] };
    const today = this.routines.todayOf(after.childId);
    const now = this.clock.now();
    return [
      this.routines.planSave(after),
      { statements: keepPlan(before, firstDayOfEdit(before, after, today, now)) },
      // Earlier runs are history, and stay as they were.
      ...(await this.runs.plan(
        query,
        (run) => sameRoutine(run, after) && (run.day >= today || isAtIt(run, now)),
        (run) => afterEdit(run, after, now),
      )),
    ];
  }
}
