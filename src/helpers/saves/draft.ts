import { inject, Injectable } from '@angular/core';
import { Database } from '../database/database';
import { noteError } from '../errors';
import { type Setting, Settings } from '../settings/settings';

export interface Kept {
  /** The editor that it was typed in. */
  readonly url: string;
  readonly edit: unknown;
  /** The field that waits for a photo while the camera is open, as a path such as `steps.2.photo`. */
  readonly photoField?: string;
}

export const DRAFT: Setting<Kept | null> = { name: 'draft', fallback: null };

/** The one unsaved edit, stored so that it is there after the gate even if the system closed the app. */
@Injectable({ providedIn: 'root' })
export class Draft {
  private readonly database = inject(Database);
  private readonly settings = inject(Settings);
  /** Stands in for the stored draft, so that a full disk loses it no sooner than the app closing would. */
  private latest: Kept | null | undefined;

  get kept(): Kept | null {
    return this.latest === undefined ? this.settings.get(DRAFT) : this.latest;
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

  private store(kept: Kept | null): Promise<void> {
    this.latest = kept;
    // By its turn it may have been replaced, or erased with its child.
    return this.database
      .commit(() => (this.latest === kept ? [this.settings.planSave(DRAFT, kept)] : []))
      .catch(noteError);
  }
}
