import { computed, inject, Injectable, signal } from '@angular/core';
import { Files } from '../device/files';
import { Media } from '../media/media';
import { Settings } from '../settings/settings';

/** The photos and recordings that the family uses and the device has lost. */
@Injectable({ providedIn: 'root' })
export class MissingMedia {
  private readonly files = inject(Files);
  private readonly media = inject(Media);
  private readonly settings = inject(Settings);
  private readonly found = signal<readonly string[]>([]);

  readonly names = this.found.asReadonly();
  readonly isNew = computed(() => this.names().length > this.settings.get('missingMediaSeen'));

  async look(): Promise<void> {
    // Names first: a file is written before its row, so one that is being added is never taken for lost.
    const named = await this.media.named();
    const stored = new Set((await this.files.list()).filter(({ size }) => size > 0).map(({ name }) => name));
    this.found.set(named.filter((name) => !stored.has(name)));
    // Once some are back, the next loss is news again.
    if (this.names().length < this.settings.get('missingMediaSeen')) await this.noteSeen();
  }

  noteSeen(): Promise<void> {
    return this.settings.save('missingMediaSeen', this.names().length);
  }
}
