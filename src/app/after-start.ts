import type { Injector } from '@angular/core';
import { OfflineCopy } from '../helpers/device/offline-copy';
import { LossWatch } from '../helpers/family/loss-watch';
import { Media } from '../helpers/media/media';
import { NextPhotos } from '../helpers/media/next-photos';
import { Photos } from '../helpers/media/photos';
import { Sweeps } from '../helpers/media/sweeps';
import { CrashReports } from '../helpers/online/crash-reports';
import { LeftOverBanner } from '../helpers/online/left-over-banner';
import { Nudges } from '../helpers/reminders/nudges';
import { DeviceLanguage } from '../helpers/settings/device-language';
import { Yesterdays } from '../helpers/today/yesterdays';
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
  injector.get(DeviceLanguage);
  followReminderTaps(injector);
}
