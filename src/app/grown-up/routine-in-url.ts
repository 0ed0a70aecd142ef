import { inject } from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import type { RoutineKey } from '../../models/routines/routine';

/** The routine that the URL names. The route's guard has checked that it exists. */
export function injectRoutineInUrl(): RoutineKey {
  const { childId, routineId } = inject(ActivatedRoute).snapshot.params as RoutineKey;
  return { childId, routineId };
}
