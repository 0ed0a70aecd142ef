import { inject, Injectable } from '@angular/core';
import { Ads } from './ads';

/**
 * When iOS reloads a page that it has ended, the banner is still there, over child mode. This is all of
 * the ads that the app's start may reach: it neither starts AdMob nor asks it for anything.
 */
@Injectable({ providedIn: 'root' })
export class LeftOverBanner {
  constructor() {
    inject(Ads).removeLeftOver();
  }
}
