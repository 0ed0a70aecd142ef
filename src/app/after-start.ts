import type { Injector } from '@angular/core';
import { fromEvent, merge } from 'rxjs';
import { AppState } from '../helpers/device/app-state';
import { OfflineCopy } from '../helpers/device/offline-copy';
import { LossWatch } from '../helpers/family/loss-watch';
import { Media } from '../helpers/media/media';
import { NextPhotos } from '../helpers/media/next-photos';
import { Photos } from '../helpers/media/photos';
import { Sweeps } from '../helpers/media/sweeps';
import { CrashReports } from '../helpers/online/crash-reports';
import { LeftOverBanner } from '../helpers/online/left-over-banner';
import { Nudges } from '../helpers/reminders/nudges';
import { Yesterdays } from '../helpers/today/yesterdays';
import { followDevice, languageChanges } from '../helpers/words';
import { t } from '../models/words';
import { followReminderTaps } from './reminder-taps';

/** The work that can wait until the first screen has been drawn. This file is loaded only then. */
export function afterStart(injector: Injector): void {
  injector.get(LeftOverBanner);
  injector.get(LossWatch);
  injector.get(OfflineCopy).start();
  void injector.get(Media).sweep();
  injector.get(Photos).recover();
  injector.get(NextPhotos);
  injector.get(Sweeps);
  injector.get(Yesterdays).watch();
  injector.get(CrashReports).start();
  injector.get(Nudges);
  followReminderTaps(injector);
  // Android leaves the page running when its language is changed.
  merge(injector.get(AppState).returned, fromEvent(window, 'languagechange')).subscribe(followDevice);
  // The router names the page again only when it next moves.
  languageChanges.subscribe(() => (document.title = t('Children Routine')));
}
