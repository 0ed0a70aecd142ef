import { inject, Injectable } from '@angular/core';
import { refuseAny } from '../../models/refusal';
import {
  isEmpty,
  type Routine,
  type TimesByRoutine,
  type Tint,
  withSchedule,
} from '../../models/routines/routine';
import { type Times, timesProblem } from '../../models/routines/schedule';
import { Children } from '../children/children';
import { Database } from '../database/database';
import { Settings } from '../settings/settings';
import { RoutineEdits } from './routine-edits';
import { Routines, USUAL_TIMES } from './routines';

/** The times that new routines get. Routines in use keep their own until `apply` is called. */
@Injectable({ providedIn: 'root' })
export class DefaultTimes {
  private readonly database = inject(Database);
  private readonly children = inject(Children);
  private readonly edits = inject(RoutineEdits);
  private readonly routines = inject(Routines);
  private readonly settings = inject(Settings);

  all(): TimesByRoutine {
    return this.settings.get(USUAL_TIMES);
  }

  save(kind: Tint, times: Times): Promise<void> {
    return this.database.commit(() => {
      refuseAny(timesProblem(times));
      return [this.settings.planSave(USUAL_TIMES, { ...this.all(), [kind]: times })];
    });
  }

  /** The routines in use that `apply` would change. */
  differing(kind: Tint): Routine[] {
    const { startTime, endTime } = this.all()[kind];
    return this.children
      .all()
      .map(({ id }) => this.routines.get({ childId: id, kind }))
      .filter((routine) => !isEmpty(routine))
      .filter(({ schedule }) => schedule.startTime !== startTime || schedule.endTime !== endTime);
  }

  /** Weekdays and second times stay as they are. */
  apply(kind: Tint): Promise<void> {
    return this.edits.editAll(() =>
      this.differing(kind).map((routine) =>
        withSchedule(routine, { ...routine.schedule, ...this.all()[kind] }),
      ),
    );
  }
}
