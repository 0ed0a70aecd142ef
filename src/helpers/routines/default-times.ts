import { inject, Injectable } from '@angular/core';
import { refuseAny } from '../../models/refusal';
import { isEmpty, type Routine } from '../../models/routines/routine';
import { withSchedule } from '../../models/routines/routine-edits';
import type { Times } from '../../models/routines/schedule';
import { timesProblem } from '../../models/routines/schedule-form';
import type { StandardId, TimesByRoutine } from '../../models/routines/standard-routines';
import { Children } from '../children/children';
import { Database } from '../database/database';
import { Settings } from '../settings/settings';
import { RoutineEdits } from './routine-edits';
import { Routines } from './routines';

/** The times that new routines get. Routines in use keep their own until `apply` is called. */
@Injectable({ providedIn: 'root' })
export class DefaultTimes {
  private readonly database = inject(Database);
  private readonly children = inject(Children);
  private readonly edits = inject(RoutineEdits);
  private readonly routines = inject(Routines);
  private readonly settings = inject(Settings);

  all(): TimesByRoutine {
    return this.settings.get('defaultTimes');
  }

  save(routineId: StandardId, times: Times): Promise<void> {
    return this.database.commit(() => {
      refuseAny(timesProblem(times));
      // An emptied routine is as good as new, unless it has times of its own.
      const following = this.routinesWith(routineId)
        .filter((routine) => isEmpty(routine) && this.hasDefaultTimes(routine.schedule, routineId))
        .map((routine) => withSchedule(routine, { ...routine.schedule, ...times }));
      return [
        this.settings.planSave('defaultTimes', { ...this.all(), [routineId]: times }),
        ...following.flatMap((routine) => this.edits.planEdit(routine)),
      ];
    });
  }

  /** The routines that `apply` would change. */
  differing(routineId: StandardId): Routine[] {
    return this.routinesWith(routineId).filter(({ schedule }) => !this.hasDefaultTimes(schedule, routineId));
  }

  /** Weekdays and second times stay as they are. */
  apply(routineId: StandardId): Promise<void> {
    return this.edits.editAll(() =>
      this.differing(routineId).map((routine) =>
        withSchedule(routine, { ...routine.schedule, ...this.all()[routineId] }),
      ),
    );
  }

  private routinesWith(routineId: StandardId): Routine[] {
    return this.children.all().map(({ id }) => this.routines.get({ childId: id, routineId }));
  }

  private hasDefaultTimes(times: Times, routineId: StandardId): boolean {
    const { startTime, endTime } = this.all()[routineId];
    return times.startTime === startTime && times.endTime === endTime;
  }
}
