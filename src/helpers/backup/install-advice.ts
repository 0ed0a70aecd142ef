import { computed, inject, Injectable, signal } from '@angular/core';
import { OfflineCopy } from '../device/offline-copy';
import { Settings } from '../settings/settings';

/** Whether to tell a grown-up to install the web app, so that the browser keeps its data. */
@Injectable({ providedIn: 'root' })
export class InstallAdvice {
  private readonly settings = inject(Settings);
  private readonly atRisk = signal(false);

  readonly applies = this.atRisk.asReadonly();
  readonly isNew = computed(() => this.applies() && !this.settings.get('installAdviceSeen'));

  constructor() {
    void inject(OfflineCopy)
      .needsInstalling()
      .then((needs) => this.atRisk.set(needs));
  }

  noteSeen(): Promise<void> {
    return this.settings.save('installAdviceSeen', true);
  }
}
