import { inject, Injectable } from '@angular/core';
import {
  addedRoutine,
  asDeleted,
  type NameAndLook,
  type NewRoutine,
  withNameAndLook,
} from '../../models/routines/own-routines';
import type { Routine, RoutineKey } from '../../models/routines/routine';
import { Children } from '../children/children';
import { newId } from '../database/new-id';
import { onlyOnce, type Undo } from '../saves/undo';
import { RoutineEdits } from './routine-edits';
import { Routines } from './routines';

/** Adds, renames and deletes a family's own routines. Their tasks and times are edited like any other's. */
@Injectable({ providedIn: 'root' })
export class OwnRoutines {
  private readonly children = inject(Children);
  private readonly edits = inject(RoutineEdits);
  private readonly routines = inject(Routines);

  async add(childId: string, details: NewRoutine): Promise<RoutineKey> {
    const key = { childId, routineId: newId() };
    await this.edits.editAll(() => [addedRoutine(key, details, this.routines.of(childId), newId)]);
    return key;
  }

  rename(key: RoutineKey, details: NameAndLook): Promise<void> {
    return this.edits.edit(key, (routine) =>
      withNameAndLook(routine, details, this.routines.of(key.childId)),
    );
  }

  /** Settles with the undo, which is refused if the routine's name or place has been taken since. */
  async delete(key: RoutineKey): Promise<Undo> {
    let before: Routine;
    await this.edits.edit(key, (routine) => asDeleted((before = routine)));
    return onlyOnce(() =>
      this.edits.editAll(() =>
        this.children.find(key.childId) && !before.deleted
          ? [withNameAndLook(before, before, this.routines.of(key.childId))]
          : [],
      ),
    );
  }
}
