import { inject, Injectable } from '@angular/core';
import { chunk } from 'es-toolkit/array';
import { mediaIn } from '../../models/media/media';
import { type Placing, plannedArrival } from '../../models/routine-file/arrival';
import { renamedMedia, withMedia } from '../../models/routine-file/sent-routine';
import type { Copy } from '../../models/routines/copy';
import type { Routine } from '../../models/routines/routine';
import { counting, type OnProgress } from '../backup/progress';
import { newId } from '../database/new-id';
import { Files } from '../device/files';
import { Media } from '../media/media';
import { Copies } from '../routines/copies';
import { Routines } from '../routines/routines';
import type { Undo } from '../saves/undo';

import type { CheckedFile } from './routine-file-reader';

/** A file's time goes mostly on waiting, so a few go at once. */
const FILES_AT_ONCE = 6;

/** Adds a checked file's routine to a child. */
@Injectable({ providedIn: 'root' })
export class Arrivals {
  private readonly copies = inject(Copies);
  private readonly files = inject(Files);
  private readonly media = inject(Media);
  private readonly routines = inject(Routines);

  /**
   * The files go in under new names, then one step stores the routine. Wherever it stops, the sweep removes
   * what nothing names. `offerUndo` is called before that can take the files of the tasks that were replaced.
   */
  async add(
    file: CheckedFile,
    placing: Placing,
    onProgress: OnProgress,
    offerUndo: (undo: Undo) => void,
  ): Promise<void> {
    const media = [...file.media].map(([was, content]) => ({
      was,
      content,
      name: renamedMedia(was, newId()),
    }));
    const routine = withMedia(file.routine, new Map(media.map(({ was, name }) => [was, name])));
    const plan = (theirs: readonly Routine[]): Copy => plannedArrival(routine, placing, theirs, newId);
    // What a limit refuses is refused here, before a byte is written.
    const used = new Set(mediaIn(plan(this.routines.of(placing.childId)).after));
    const needed = media.filter(({ name }) => used.has(name));
    const count = counting(needed.length + 1, onProgress);
    try {
      await this.media.withoutSweeping(async () => {
        for (const batch of chunk(needed, FILES_AT_ONCE)) {
          const writing = batch.map(({ name, content }) => this.files.write(name, content));
          // After a failure, the sweep must find none of them still under way.
          await Promise.allSettled(writing);
          await Promise.all(writing);
          count(batch.length);
        }
        offerUndo(await this.copies.store(placing.childId, plan));
      });
    } catch (error) {
      await this.media.sweep();
      throw error;
    }
  }
}
