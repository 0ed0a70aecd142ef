import { inject, Injectable } from '@angular/core';
import { refuseAny } from '../../models/refusal';
import { followingDefault, hasTimes, withTimes } from '../../models/routines/default-times';
import type { Routine } from '../../models/routines/routine';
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
      const following = followingDefault(this.routinesWith(routineId), this.all()[routineId], times);
      return [
        this.settings.planSave('defaultTimes', { ...this.all(), [routineId]: times }),
        ...following.flatMap((routine) => this.edits.planEdit(routine)),
      ];
    });
  }

  /** The routines that `apply` would change. */
  differing(routineId: StandardId): Routine[] {
    return this.routinesWith(routineId).filter((routine) => !hasTimes(routine, this.all()[routineId]));
  }

  apply(routineId: StandardId): Promise<void> {
    return this.edits.editAll(() =>
      this.differing(routineId).map((routine) => withTimes(routine, this.all()[routineId])),
    );
  }

  private routinesWith(routineId: StandardId): Routine[] {
    return this.children.all().map(({ id }) => this.routines.get({ childId: id, routineId }));
  }
}
