import { ApplicationRef, createComponent, ElementRef, type Injector } from '@angular/core';
import { OfflineCopy } from '../helpers/device/offline-copy';
import { Family } from '../helpers/family/family';
import { LossWatch } from '../helpers/family/loss-watch';
import { NextPhotos } from '../helpers/media/next-photos';
import { Photos } from '../helpers/media/photos';
import { Sweeps } from '../helpers/media/sweeps';
import { CrashReports } from '../helpers/online/crash-reports';
import { LeftOverBanner } from '../helpers/online/left-over-banner';
import { keepFocus } from './child/keep-focus';
import { TimerNotice } from './child/timer-notice';

/** The work that can wait until the first screen has been drawn. This file is loaded only then. */
export function afterStart(injector: Injector): void {
  injector.get(LeftOverBanner);
  addTimerNotice(injector);
  keepFocus(injector);
  injector.get(LossWatch);
  injector.get(OfflineCopy).start();
  void injector.get(Family).sweepMedia();
  injector.get(Photos).recover();
  injector.get(NextPhotos);
  injector.get(Sweeps);
  injector.get(CrashReports).start();
}

/** It belongs at the top of the app's own template, where its code would hold up the first screen. */
function addTimerNotice(injector: Injector): void {
  const app = injector.get(ApplicationRef);
  const notice = createComponent(TimerNotice, { environmentInjector: app.injector });
  injector
    .get<ElementRef<Element>>(ElementRef)
    .nativeElement.prepend(notice.location.nativeElement as Element);
  app.attachView(notice.hostView);
}
