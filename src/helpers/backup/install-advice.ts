import { computed, inject, Injectable, signal, type Signal } from '@angular/core';
import { OfflineCopy } from '../device/offline-copy';
import { type Setting, Settings } from '../settings/settings';

const SEEN: Setting<boolean> = { name: 'installAdviceSeen', fallback: false };

/** Whether to tell a grown-up to install the web app, so that the browser keeps its data. */
@Injectable({ providedIn: 'root' })
export class InstallAdvice {
  private readonly settings = inject(Settings);
  private readonly atRisk = signal(false);

  readonly applies = this.atRisk.asReadonly();
  readonly isNew: Signal<boolean> = computed(() => this.applies() && !this.settings.get(SEEN));

  constructor() {
    void inject(OfflineCopy)
      .needsInstalling()
      .then((needs) => this.atRisk.set(needs));
  }

  noteSeen(): Promise<void> {
    return this.settings.save(SEEN, true);
  }
}
