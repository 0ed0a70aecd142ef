import { inject, Injectable } from '@angular/core';
import { refuseAny } from '../models/refusal';
import { isEmpty, type Routine, type RoutineKind, type UsualTimes, withSchedule } from '../models/routine';
import { type Times, timesProblem } from '../models/schedule';
import { Children } from './children';
import { Database } from './database/database';
import { RoutineEdits } from './routine-edits';
import { Routines, USUAL_TIMES } from './routines';
import { Settings } from './settings';

/** The times that new routines get. Routines in use keep their own until `apply` is called. */
@Injectable({ providedIn: 'root' })
export class UsualWindows {
  private readonly database = inject(Database);
  private readonly children = inject(Children);
  private readonly edits = inject(RoutineEdits);
  private readonly routines = inject(Routines);
  private readonly settings = inject(Settings);

  all(): UsualTimes {
    return this.settings.get(USUAL_TIMES);
  }

  save(kind: RoutineKind, times: Times): Promise<void> {
    return this.database.commit(() => {
      refuseAny(timesProblem(times));
      return [this.settings.planSave(USUAL_TIMES, { ...this.all(), [kind]: times })];
    });
  }

  /** The routines in use that `apply` would change. */
  differing(kind: RoutineKind): Routine[] {
    const { startTime, endTime } = this.all()[kind];
    return this.children
      .all()
      .map(({ id }) => this.routines.in({ childId: id, kind }))
      .filter((routine) => !isEmpty(routine))
      .filter(({ schedule }) => schedule.startTime !== startTime || schedule.endTime !== endTime);
  }

  /** Weekdays and second times stay as they are. */
  apply(kind: RoutineKind): Promise<void> {
    return this.edits.editAll(() =>
      this.differing(kind).map((routine) =>
        withSchedule(routine, { ...routine.schedule, ...this.all()[kind] }),
      ),
    );
  }
}
