import type { Injector } from '@angular/core';
import { Media } from '../helpers/media';
import { CrashReports } from '../helpers/online/crash-reports';

/** The work that can wait until the first screen has been drawn. This file is loaded only then. */
export function afterStart(injector: Injector): void {
  injector.get(Media).start();
  injector.get(CrashReports).start();
}
