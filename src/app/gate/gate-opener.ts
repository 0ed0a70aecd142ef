import { inject, Injectable } from '@angular/core';
import { Router } from '@angular/router';
import { GrownUpAccess } from '../../helpers/gate/grown-up-access';
import { gateUrl } from '../links';

/** The screen that the gate was last opened from. */
@Injectable({ providedIn: 'root' })
export class GateOrigin {
  url = '';
}

/** Returns a function that shows the gate, with the grown-up screen that a right answer leads to. */
export function injectGateOpener(): (next: string) => void {
  const access = inject(GrownUpAccess);
  const router = inject(Router);
  const origin = inject(GateOrigin);
  return (next) => {
    origin.url = router.url;
    access.ask();
    void router.navigateByUrl(gateUrl(next));
  };
}
