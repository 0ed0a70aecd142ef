import { inject, Injectable } from '@angular/core';
import { Capacitor } from '@capacitor/core';
import { dayOf } from '../../models/day';
import { Clock } from '../clock';
import { Files } from '../device/files';
import { noteError } from '../errors';
import { connectTo, DATABASE_NAME, disconnect, phoneUrl } from './connection';
import { Database } from './database';
import { hadFamily, markFamily } from './family-mark';
import { migrate } from './migrations';
import type { Connection } from './sql';
import { countRows } from './table-pages';
import { moveInWebStore, removeFromWebStore, removeWebStore } from './web-store';

/** Where a new database is filled before it takes the place of a damaged one. */
const SPARE_NAME = `${DATABASE_NAME}-spare`;
/** SQLite would play these back into whichever file next has the name. */
const JOURNALS = ['-journal', '-wal', '-shm'];

/** Replaces or removes the database's whole file, for when SQL cannot change what is in it. */
@Injectable({ providedIn: 'root' })
export class DatabaseFile {
  private readonly clock = inject(Clock);
  private readonly database = inject(Database);
  private readonly files = inject(Files);

  /** The old file stays as it is until `fill` has made the new one whole. */
  replace(fill: (connection: Connection) => Promise<void>): Promise<void> {
    return this.whileClosed(async (url) => {
      await this.removeSpareBeside(url);
      try {
        const spare = await connectTo(SPARE_NAME);
        await migrate(spare, dayOf(this.clock.now()));
        await fill(spare);
        await close();
      } catch (error) {
        await close();
        await this.removeSpareBeside(url).catch(noteError);
        throw error;
      }
      markFamily(true);
      await this.moveSpareTo(url);
    });
  }

  /** A phone's move is two steps, and the app can be closed between them. For a start that finds no family. */
  async finishReplacing(): Promise<void> {
    if (!Capacitor.isNativePlatform()) return;
    await this.whileClosed(async (url) => {
      // The spare is filled in one transaction, so with a child in it, it is whole.
      const children = await countRows((await connectTo(SPARE_NAME)).query, 'children').catch(() => 0);
      await close();
      await (children > 0 ? this.moveSpareTo(url) : this.removeSpareBeside(url));
    });
  }

  /** Needs no free space. `thenFree` can make some for the empty database that follows. */
  remove(thenFree: () => Promise<void>): Promise<void> {
    return this.whileClosed(async (url) => {
      const wasMarked = hadFamily();
      markFamily(false);
      try {
        if (url) await this.removeSpareBeside(url);
        await (url ? this.removeWithJournals(url) : removeWebStore());
      } catch (error) {
        markFamily(wasMarked);
        throw error;
      }
      await thenFree().catch(noteError);
    });
  }

  /** A restore that was cut short leaves one, with a family's names in it. */
  async removeSpare(): Promise<void> {
    // Not in the database's turn, so that a child's first tap does not wait for the disk.
    await this.removeSpareBeside(await this.database.read(phoneUrl));
  }

  /** `url` is the file's address on a phone, and undefined on the web. */
  private whileClosed(job: (url: string | undefined) => Promise<void>): Promise<void> {
    return this.database.reopenAfter(
      async () => {
        const url = await phoneUrl();
        await close();
        await job(url);
      },
      () => close().then(() => connectTo(DATABASE_NAME)),
    );
  }

  private async moveSpareTo(url: string | undefined): Promise<void> {
    if (!url) return moveInWebStore(SPARE_NAME, DATABASE_NAME);
    const spare = spareBeside(url);
    const aside = asideOf(url);
    await this.removeIfThere(aside);
    await this.files.moveAt(url, aside);
    try {
      for (const ending of JOURNALS) await this.removeIfThere(url + ending);
      await this.files.moveAt(spare, url);
    } catch (error) {
      await this.files.moveAt(aside, url);
      throw error;
    }
    await this.removeIfThere(aside).catch(noteError);
  }

  private async removeSpareBeside(url: string | undefined): Promise<void> {
    if (!url) return removeFromWebStore(SPARE_NAME);
    await this.removeWithJournals(spareBeside(url));
    await this.removeIfThere(asideOf(url));
  }

  /** The plugin's own `delete` opens the file first, so it fails on a damaged one. */
  private async removeWithJournals(url: string): Promise<void> {
    for (const ending of ['', ...JOURNALS]) await this.removeIfThere(url + ending);
  }

  private async removeIfThere(url: string): Promise<void> {
    await this.files.removeAt(url).catch((error: unknown) => {
      if (!/does not exist/.test(String(error))) throw error;
    });
  }
}

/** On the web a full disk fails the first try, since closing saves. The second lets go. */
async function close(): Promise<void> {
  await disconnect().catch(disconnect);
}

function spareBeside(url: string): string {
  return url.replace(/[^/]+$/, (file) => file.replace(DATABASE_NAME, SPARE_NAME));
}

function asideOf(url: string): string {
  return `${url}-replaced`;
}
