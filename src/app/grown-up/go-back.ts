import { inject, untracked } from '@angular/core';
import { NavController } from '@ionic/angular/nav-controller';
import { GrownUpAccess } from '../../helpers/gate/grown-up-access';

/** Returns a function that does what the back arrow does: it leads to the page before, or to `otherwise` if there is none. */
export function injectGoBack(): (otherwise: string) => Promise<void> {
  const navigation = inject(NavController);
  return async (otherwise) => {
    if (!(await navigation.pop())) await navigation.navigateBack(otherwise);
  };
}

/** Returns a function that leaves a page which is done with, unless the gate has taken it away. An effect may call it. */
export function injectLeaveBackTo(): (url: string) => Promise<void> {
  const access = inject(GrownUpAccess);
  const navigation = inject(NavController);
  return (url) =>
    untracked(async () => {
      if (access.state() === 'open') await navigation.navigateBack(url, { replaceUrl: true });
    });
}
