import type { Injector } from '@angular/core';
import { keepFocus } from './keep-focus';
import { ReadyPictures } from './ready-pictures';

/** Starts what serves every child screen, once the first has been drawn. */
export function startChildMode(injector: Injector): void {
  keepFocus(injector);
  injector.get(ReadyPictures);
}
