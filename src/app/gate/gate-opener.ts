import { inject } from '@angular/core';
import { Router } from '@angular/router';
import { GrownUpAccess } from '../../helpers/gate/grown-up-access';
import { gateUrl } from '../links';

/** The one grown-up screen that Welcome and a problem with the data both lead to. */
export const RESTORE_URL = '/grown-up/restore';

/** Returns a function that shows the gate, with the grown-up screen that a right answer leads to. */
export function injectGateOpener(): (next: string) => void {
  const access = inject(GrownUpAccess);
  const router = inject(Router);
  return (next) => {
    access.ask();
    void router.navigateByUrl(gateUrl(next));
  };
}
