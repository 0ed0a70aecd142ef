import type { Injector } from '@angular/core';
import { OfflineCopy } from '../helpers/device/offline-copy';
import { LossWatch } from '../helpers/loss-watch';
import { Media } from '../helpers/media';
import { NextPhotos } from '../helpers/next-photos';
import { CrashReports } from '../helpers/online/crash-reports';
import { Photos } from '../helpers/photos';

/** The work that can wait until the first screen has been drawn. This file is loaded only then. */
export function afterStart(injector: Injector): void {
  injector.get(LossWatch);
  injector.get(OfflineCopy).start();
  injector.get(Media).start();
  injector.get(Photos).recover();
  injector.get(NextPhotos);
  injector.get(CrashReports).start();
}
