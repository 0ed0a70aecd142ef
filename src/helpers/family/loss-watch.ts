import { effect, inject, Injectable } from '@angular/core';
import { Children } from '../children/children';
import { markFamily } from '../database/family-mark';

/** Keeps the mark that tells lost data from a first launch. Make it only once the family has loaded. */
@Injectable({ providedIn: 'root' })
export class LossWatch {
  constructor() {
    const children = inject(Children).all;
    effect(() => markFamily(children().length > 0));
  }
}
