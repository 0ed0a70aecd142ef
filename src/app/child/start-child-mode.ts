import type { Injector } from '@angular/core';
import { Speech } from '../../helpers/speech/speech';
import { describeStars } from '../../models/stars';
import { keepFocus } from './keep-focus';
import { ReadyPictures } from './ready-pictures';

/** Starts what serves every child screen, once the first has been drawn. */
export function startChildMode(injector: Injector): void {
  // A page's first plural starts `Intl`, which would otherwise slow the first tap on the Profile Picker.
  describeStars(0);
  keepFocus(injector);
  injector.get(Speech);
  injector.get(ReadyPictures);
}
