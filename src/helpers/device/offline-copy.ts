import { Injectable, isDevMode } from '@angular/core';
import { Capacitor } from '@capacitor/core';
import { noteError } from '../errors';

/** The browser's copy of the web app and its data. A phone app holds both itself. */
@Injectable({ providedIn: 'root' })
export class OfflineCopy {
  /**
   * Registers `service-worker.ts`, and tells it that a page has started. It then replaces any file that the
   * browser has evicted, and drops the builds that no page uses.
   */
  start(): void {
    if (Capacitor.isNativePlatform() || isDevMode() || !('serviceWorker' in navigator)) return;
    navigator.serviceWorker.register('ngsw-worker.js').catch(noteError);
    const script = document.querySelector<HTMLScriptElement>('script[type=module]');
    void navigator.serviceWorker.ready.then(({ active }) => active?.postMessage(script?.src));
  }

  /** True where the browser has not promised to keep the data, and installing the app may get it to. */
  async needsInstalling(): Promise<boolean> {
    if (Capacitor.isNativePlatform() || matchMedia('(display-mode: standalone)').matches) return false;
    return !(await (navigator.storage as StorageManager | undefined)?.persisted().catch(noteError));
  }
}
