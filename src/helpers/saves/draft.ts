import { inject, Injectable } from '@angular/core';
import type { StoredDraft } from '../../models/settings/settings';
import { Database } from '../database/database';
import { noteError } from '../errors';
import { Settings } from '../settings/settings';

/** The one unsaved edit, stored so that it is there after the gate even if the system closed the app. */
@Injectable({ providedIn: 'root' })
export class Draft {
  private readonly database = inject(Database);
  private readonly settings = inject(Settings);
  /** Stands in for the stored draft, so that a full disk loses it no sooner than the app closing would. */
  private latest: StoredDraft | null | undefined;

  get kept(): StoredDraft | null {
    return this.latest === undefined ? this.settings.get('draft') : this.latest;
  }

  /** Forgets what only memory held. */
  load(): void {
    this.latest = undefined;
  }

  keep(url: string, edit: unknown, photoField?: string): Promise<void> {
    return this.store({ url, edit, ...(photoField && { photoField }) });
  }

  async discard(): Promise<void> {
    if (this.kept) await this.store(null);
  }

  private store(kept: StoredDraft | null): Promise<void> {
    this.latest = kept;
    // By its turn it may have been replaced, or erased with its child.
    return this.database
      .commit(() => (this.latest === kept ? [this.settings.planSave('draft', kept)] : []))
      .catch(noteError);
  }
}
