import { inject, Injectable } from '@angular/core';
import type { Instant } from '../../models/day';
import { withoutReminders } from '../../models/reminders/reminders';
import { othersThan } from '../../models/routines/own-routines';
import { plansToKeep } from '../../models/routines/plan-history';
import type { Routine, RoutineKey } from '../../models/routines/routine';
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
import { withDueTimesNoted } from '../../models/runs/due-times';
import { withTaskUndeleted } from '../../models/runs/run-corrections';
import { hasBegun } from '../../models/runs/run-record';
import { type TaskDeletion, taskDeletion } from '../../models/runs/task-deletion';
import { Children } from '../children/children';
import { Clock } from '../clock';
import { type Change, Database } from '../database/database';
import { newId } from '../database/new-id';
import { keepPlan } from '../database/plan-rows';
import { writeRoutine } from '../database/routine-writes';
import type { Query } from '../database/sql';
import { type Rule, Runs } from '../runs/runs';
import type { Undo } from '../saves/undo';
import { Routines } from './routines';

/** A grown-up's changes to routines. Each also keeps the old plan for history. */
@Injectable({ providedIn: 'root' })
export class RoutineEdits {
  private readonly database = inject(Database);
  private readonly children = inject(Children);
  private readonly clock = inject(Clock);
  private readonly routines = inject(Routines);
  private readonly runs = inject(Runs);
  private readonly editedAt = new Map<string, Instant>();

  saveSchedule(routineKey: RoutineKey, schedule: Schedule): Promise<void> {
    return this.edit(routineKey, (routine) => withSchedule(routine, schedule));
  }

  saveTask(routineKey: RoutineKey, details: TaskDetails, taskId: string = newId()): Promise<void> {
    return this.edit(routineKey, (routine) => withTask(routine, checkedTask(taskId, details, newId)));
  }

  moveTask(routineKey: RoutineKey, taskId: string, position: number): Promise<void> {
    return this.edit(routineKey, (routine) => withTaskMoved(routine, taskId, position));
  }

  async deleteTask(routineKey: RoutineKey, taskId: string): Promise<Undo> {
    const { tasks } = this.routines.get(routineKey);
    const position = tasks.findIndex(({ id }) => id === taskId);
    const task = tasks[position];
    const { reaches, applyTo } = this.deletionOf(routineKey, taskId);
    const commit = (change: (routine: Routine) => Routine, rule: Rule): Promise<void> =>
      this.database.commit(async (query) => [
        ...this.planEdit(change(this.routines.get(routineKey))),
        ...(await this.runs.plan(query, reaches, rule)),
      ]);
    await commit((routine) => withoutTask(routine, taskId), applyTo);
    return async () => {
      const isBack = this.routines.get(routineKey).tasks.some(({ id }) => id === taskId);
      if (task && !isBack && this.children.find(routineKey.childId))
        await commit(
          (routine) => withTaskAt(routine, task, position),
          (run, now) => withTaskUndeleted(run, taskId, now),
        );
    };
  }

  deletingFinishes(routineKey: RoutineKey, taskId: string): boolean {
    return this.deletionOf(routineKey, taskId).finishesRun;
  }

  addStarters(childId: string): Promise<void> {
    return this.editAll(() =>
      this.routines
        .of(childId)
        .filter(canTakeStarters)
        .map((routine) => withStarterTasks(routine, newId, this.children.find(childId)?.isOlder)),
    );
  }

  /** For every routine of the family. */
  switchRemindersOff(): Promise<void> {
    return this.editAll(() =>
      withoutReminders(this.children.all().flatMap(({ id }) => this.routines.of(id))),
    );
  }

  edit(routineKey: RoutineKey, change: (routine: Routine) => Routine): Promise<void> {
    return this.editAll(() => [change(this.routines.get(routineKey))]);
  }

  /** Stores the routines that `edited` gives when its turn comes, all or none. */
  editAll(edited: () => readonly Routine[]): Promise<void> {
    return this.database.commit(async (query) => {
      const changes: Change[] = [];
      for (const routine of edited())
        changes.push(...this.planEdit(routine), ...(await this.planDueTimes(query, routine)));
      return changes;
    });
  }

  planEdit(after: Routine): Change[] {
    const { childId, routineId } = after;
    const day = this.routines.todayOf(childId);
    const now = this.clock.now();
    const before = this.withoutEdit(after);
    const standings = [...othersThan(after, this.routines.of(childId)), before].map((routine) => {
      const run = this.runs.find({ ...routine, day });
      return {
        routine,
        hasBegun: run !== undefined && hasBegun(run),
        editedAt: this.editedAt.get(childId + routine.routineId),
      };
    });
    return [
      { statements: writeRoutine(after), show: () => this.routines.show(after) },
      {
        statements: plansToKeep(routineId, standings, day, now).flatMap((plan) =>
          keepPlan(childId, plan, day),
        ),
        show: () => void this.editedAt.set(childId + routineId, now),
      },
    ];
  }

  private planDueTimes(query: Query, after: Routine): Promise<Change[]> {
    return this.runs.planChange(query, after, this.routines.todayOf(after.childId), (run, now) =>
      withDueTimesNoted(run, this.withoutEdit(after), after, now),
    );
  }

  private withoutEdit(after: Routine): Routine {
    return this.routines.find(after) ?? { ...after, tasks: [] };
  }

  private deletionOf(routineKey: RoutineKey, taskId: string): TaskDeletion {
    const { childId } = routineKey;
    return taskDeletion(
      routineKey,
      taskId,
      this.routines.of(childId),
      this.runs.of(childId),
      this.clock.now(),
    );
  }
}
