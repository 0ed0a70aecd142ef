import { inject } from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import type { Slot } from '../../models/routine';

/** The routine that the URL names. The route's guard has checked that it exists. */
export function injectSlot(): Slot {
  const { childId, kind } = inject(ActivatedRoute).snapshot.params as Slot;
  return { childId, kind };
}
