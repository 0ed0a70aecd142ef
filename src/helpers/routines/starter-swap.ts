import { inject, Injectable } from '@angular/core';
import type { Routine } from '../../models/routines/routine';
import { hasYoungerStarters, withOlderStarters } from '../../models/routines/starter-routine';
import { newId } from '../database/new-id';
import { RoutineEdits } from './routine-edits';
import { Routines } from './routines';

/** Gives a child who has outgrown them the Older look's starter routines. It is an edit like any other. */
@Injectable({ providedIn: 'root' })
export class StarterSwap {
  private readonly edits = inject(RoutineEdits);
  private readonly routines = inject(Routines);

  swappableOf(childId: string): Routine[] {
    return this.routines.of(childId).filter(hasYoungerStarters);
  }

  swap(childId: string): Promise<void> {
    return this.edits.editAll(() => withOlderStarters(this.routines.of(childId), newId));
  }
}
