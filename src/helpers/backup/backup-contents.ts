import { inject, Injectable } from '@angular/core';
import { nothingReadable } from '../../models/backup/backup';
import { TABLES } from '../../models/backup/backup-rows';
import { BackupSieve } from '../../models/backup/backup-sieve';
import type { Losses } from '../../models/backup/losses';
import { Database } from '../database/database';
import { isDamage } from '../database/open-failure';
import { isSound, salvagePages } from '../database/salvage';
import type { Query } from '../database/sql';
import { countRows, readPages } from '../database/table-pages';
import { Files } from '../device/files';
import { noteError } from '../errors';
import { readWhole } from '../media/read-whole';
import type { BackupWriter } from './backup-writer';
import { counting, type OnProgress } from './progress';

/** A photo takes about as long as this many rows. */
const ROWS_PER_FILE = 500;

/** Finds all of the family that can be read and will restore. */
@Injectable({ providedIn: 'root' })
export class BackupContents {
  private readonly database = inject(Database);
  private readonly files = inject(Files);

  async writeTo(writer: BackupWriter, onProgress: OnProgress): Promise<Losses & { foundDamage: boolean }> {
    const stored = (await this.files.list().catch(noteError)) ?? [];
    // All tables are read in one turn, so that they agree.
    const { sieve, sound, count } = await this.database
      .asStored(async ({ query }) => {
        const count = counting((await countAllRows(query)) + stored.length * ROWS_PER_FILE, onProgress);
        return { ...(await writeRows(query, writer, count)), count };
      })
      .catch((error: unknown) => {
        throw isDamage(error) ? nothingReadable() : error;
      });
    const missingMedia = [];
    for (const name of sieve.mediaNames) {
      const content = await readWhole(this.files, name);
      if (content) await writer.addMedia(name, content);
      else missingMedia.push(name);
      count(ROWS_PER_FILE);
    }
    const { unread } = sieve;
    await writer.finish(unread);
    onProgress(1);
    return { unread, missingMedia, foundDamage: !sound || unread.length > 0 };
  }
}

async function writeRows(
  query: Query,
  writer: BackupWriter,
  count: (rows: number) => void,
): Promise<{ sieve: BackupSieve; sound: boolean }> {
  const [header] = await query<{ user_version: number }>('PRAGMA user_version;');
  if (!header || header.user_version < 1) throw nothingReadable();
  const sieve = new BackupSieve(header.user_version, writer.createdAt);
  const sound = await isSound(query);
  for (const table of sieve.tables) {
    const pages = sound
      ? readPages(query, table)
      : salvagePages(query, table, () => sieve.noteLostRows(table));
    for await (const rows of pages) {
      await writer.addPage(table, sieve.sift(table, rows));
      count(rows.length);
    }
    // The children are the first table.
    if (!sieve.hasChildren) throw nothingReadable();
  }
  return { sieve, sound };
}

/** Only for showing progress, so a table that cannot be counted counts as empty. */
async function countAllRows(query: Query): Promise<number> {
  let rows = 0;
  for (const table of TABLES) rows += await countRows(query, table).catch(() => 0);
  return rows;
}
