import { inject } from '@angular/core';
import { NavController } from '@ionic/angular/nav-controller';

/** Returns a function that does what the back arrow does: it leads to the page before, or to `otherwise` if there is none. */
export function injectGoBack(): (otherwise: string) => Promise<void> {
  const navigation = inject(NavController);
  return async (otherwise) => {
    if (!(await navigation.pop())) await navigation.navigateBack(otherwise);
  };
}
