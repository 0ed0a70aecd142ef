import { inject, Injectable } from '@angular/core';
import {
  asksForMoreHelp,
  countingAfresh,
  type CountedFrom,
  type Suggestion,
} from '../../models/insights/mastery';
import { withTask } from '../../models/routines/routine-edits';
import type { Task, TaskDetails } from '../../models/routines/task';
import { keepsOwnCopy } from '../../models/runs/run-corrections';
import { Children } from '../children/children';
import { Clock } from '../clock';
import { Database } from '../database/database';
import { noteError } from '../errors';
import { RoutineEdits } from '../routines/routine-edits';
import { Routines } from '../routines/routines';
import { Runs } from '../runs/runs';
import { onlyOnce, type Undo } from '../saves/undo';
import { Settings } from '../settings/settings';

/** A grown-up's answers to the suggestion of "Knows this". */
@Injectable({ providedIn: 'root' })
export class Mastery {
  private readonly children = inject(Children);
  private readonly clock = inject(Clock);
  private readonly database = inject(Database);
  private readonly edits = inject(RoutineEdits);
  private readonly routines = inject(Routines);
  private readonly runs = inject(Runs);
  private readonly settings = inject(Settings);

  countedFrom(): CountedFrom {
    return this.settings.get('knowsCountedFrom');
  }

  async accept(suggestion: Suggestion): Promise<Undo> {
    await this.setKnown(suggestion, true);
    return onlyOnce(() => this.setKnown(suggestion, false));
  }

  waitsForNextRun({ routine, task }: Suggestion): boolean {
    const run = this.runs.find({ ...routine, day: this.routines.todayOf(routine.childId) });
    return run !== undefined && keepsOwnCopy(run, task.id);
  }

  /** "Not yet": the task is suggested again after ten more times. */
  putOff(taskId: string): Promise<void> {
    return this.database.commit(() => [
      this.settings.planSave(
        'knowsCountedFrom',
        countingAfresh(this.countedFrom(), taskId, this.clock.now()),
      ),
    ]);
  }

  /** For an edit that has been saved, so it never rejects. */
  async noteEdit(before: Task, after: TaskDetails): Promise<void> {
    if (asksForMoreHelp(before, after)) await this.putOff(before.id).catch(noteError);
  }

  /** By its turn the task, its routine or its child may have gone. */
  private setKnown({ routine: key, task: { id } }: Suggestion, known: boolean): Promise<void> {
    return this.edits.editAll(() => {
      const routine = this.children.find(key.childId) && this.routines.find(key);
      if (!routine) return [];
      const task = routine.tasks.find((each) => each.id === id);
      return task && task.known !== known ? [withTask(routine, { ...task, known })] : [];
    });
  }
}
