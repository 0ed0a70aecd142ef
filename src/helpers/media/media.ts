import { inject, Injectable } from '@angular/core';
import { intersection, uniq } from 'es-toolkit/array';
import { isPhoto, mediaIn, mediaNameFor } from '../../models/media/media';
import { Clock } from '../clock';
import { Database } from '../database/database';
import { newId } from '../database/new-id';
import type { OpenProblem } from '../database/open-failure';
import type { Query } from '../database/sql';
import { Files } from '../device/files';
import { noteError } from '../errors';
import { Draft } from '../saves/draft';

/**
 * The family's photos and recordings. A file is written before any row names it and never changes, so
 * rows may share it. Files that nothing names are swept after a start, a deletion and a restore,
 * and whenever `Sweeps` sees cause.
 */
@Injectable({ providedIn: 'root' })
export class Media {
  private readonly database = inject(Database);
  private readonly clock = inject(Clock);
  private readonly draft = inject(Draft);
  private readonly files = inject(Files);
  private readonly urls = new Map<string, string>();
  /** Files that an open editor may be alone in naming, each with whether it is still being written. */
  private readonly added = new Map<string, boolean>();
  private holds = 0;
  private sweepDue = false;
  private sweeping = Promise.resolve();

  private openProblem?: Promise<OpenProblem | null>;

  /**
   * A database that did not open names nothing, and its files may be all that is left, so nothing is
   * then swept until the data has been erased or replaced.
   */
  sweepOnlyOnceLoaded(problem: Promise<OpenProblem | null>): void {
    this.openProblem = problem;
  }

  /** Call it in the database's turn. No editor outlives the data that it was editing. */
  async sweepAfterErasing(query: Query): Promise<void> {
    delete this.openProblem;
    this.added.clear();
    this.sweeping = this.sweeping.then(() => this.files.removePluginLeftovers());
    await this.beginSweep(query);
  }

  /** Call it only while no editor is open. What is still arriving goes into the draft. */
  sweepAfterEditing(): Promise<void> {
    for (const [name, writing] of this.added) if (!writing) this.added.delete(name);
    return this.sweep();
  }

  /** Stores a new file, and gives its name, which has `mark` before its ending. */
  async add(content: Blob, mark = ''): Promise<string> {
    const name = mediaNameFor(newId() + mark, content.type);
    this.added.set(name, true);
    await this.files.write(name, content).finally(() => this.added.set(name, false));
    if (isPhoto(name)) this.urls.set(name, URL.createObjectURL(content));
    return name;
  }

  /** Of a photo that has been read before. A recording is read again for each play. */
  readyUrlOf(name: string): string | undefined {
    return isPhoto(name) ? this.urls.get(name) : undefined;
  }

  /** An address to show or play the file from, or null if it is missing. Never rejects. */
  async urlOf(name: string): Promise<string | null> {
    try {
      const content = this.readyUrlOf(name) ? null : await this.files.read(name);
      if (content && !this.readyUrlOf(name)) {
        this.forget(name);
        this.urls.set(name, URL.createObjectURL(content));
      }
      return this.urls.get(name) ?? null;
    } catch (error) {
      noteError(error);
      return null;
    }
  }

  /** The files that the database names. Some may be missing. */
  named(): Promise<string[]> {
    return this.database.read((query) => this.namedIn(query));
  }

  /** The same, in the database's turn. */
  async namedIn(query: Query): Promise<string[]> {
    // The first screen does without the search.
    const { readMediaNames } = await import('../database/media-rows');
    return readMediaNames(query, this.clock.now());
  }

  /** The photos that can be used again, those of the unsaved edit first. */
  async photos(): Promise<string[]> {
    const stored = (await this.files.list()).map(({ name }) => name).filter(isPhoto);
    if (stored.length === 0) return [];
    return intersection(uniq([...mediaIn(this.draft.kept), ...(await this.named())]), stored);
  }

  /** No file is removed while `job` runs. A sweep that falls due meanwhile follows it. */
  async withoutSweeping<T>(job: () => Promise<T>): Promise<T> {
    this.holds++;
    try {
      await this.sweeping;
      return await job();
    } finally {
      this.holds--;
      if (this.sweepDue) await this.sweep();
    }
  }

  /** Removes the files that nothing names. Never rejects. Do not wait for it in the database's turn. */
  async sweep(): Promise<void> {
    if (await this.openProblem) return;
    await this.database.read((query) => this.beginSweep(query)).catch(noteError);
    await this.sweeping;
  }

  /** Only the names are read in the database's turn, so that a child's tap never waits for the disk. */
  private async beginSweep(query: Query): Promise<void> {
    const named = await this.namedIn(query).catch(noteError);
    this.sweepDue = this.holds > 0;
    if (!named || this.sweepDue) return;
    const kept = new Set([...named, ...mediaIn(this.draft.kept)]);
    this.sweeping = this.sweeping.then(() => this.removeAllBut(kept)).catch(noteError);
  }

  private async removeAllBut(kept: ReadonlySet<string>): Promise<void> {
    for (const { name } of await this.files.list()) {
      if (kept.has(name) || this.added.has(name)) continue;
      this.forget(name);
      await this.files.remove(name).catch(noteError);
    }
    await this.files.removeScratch();
  }

  /** Lets go of what memory holds of a file, so that it is read again. */
  forget(name: string): void {
    const url = this.urls.get(name);
    if (url) URL.revokeObjectURL(url);
    this.urls.delete(name);
  }
}
