import { inject, Injectable, signal } from '@angular/core';
import { isEqual } from 'es-toolkit/predicate';
import { noteError } from '../errors';
import { Media } from './media';

/** The photos that can be chosen again. Finding them searches the database, so it is done ahead of a tap too. */
@Injectable({ providedIn: 'root' })
export class PhotoList {
  private readonly media = inject(Media);
  private readonly found = signal<readonly string[] | null>(null, { equal: isEqual });

  /** As they were when last looked for, or null if they never were. */
  readonly all = this.found.asReadonly();

  async find(): Promise<void> {
    this.found.set((await this.media.photos().catch(noteError)) ?? []);
  }
}
