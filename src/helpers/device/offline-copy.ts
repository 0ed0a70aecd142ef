import { Injectable, isDevMode } from '@angular/core';
import { Capacitor } from '@capacitor/core';
import { noteError } from '../errors';

/** The browser's copy of the web app and its data. A phone app holds both itself. */
@Injectable({ providedIn: 'root' })
export class OfflineCopy {
  /**
   * Angular's worker fetches every file, and keeps an open page on the build that it started with. A newer
   * build is fetched in the background and used from the next start.
   */
  start(): void {
    if (Capacitor.isNativePlatform() || isDevMode() || !('serviceWorker' in navigator)) return;
    navigator.serviceWorker.register('ngsw-worker.js').catch(noteError);
  }

  /** True where the browser has not promised to keep the data, and installing the app may get it to. */
  async needsInstalling(): Promise<boolean> {
    if (Capacitor.isNativePlatform() || matchMedia('(display-mode: standalone)').matches) return false;
    return !(await (navigator.storage as StorageManager | undefined)?.persisted().catch(noteError));
  }
}
