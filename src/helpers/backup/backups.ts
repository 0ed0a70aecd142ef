import { computed, inject, Injectable } from '@angular/core';
import { backupFileName, isBackupDue, travellingRows } from '../../models/backup/backup';
import { TABLES } from '../../models/backup/backup-rows';
import { type Day, dayOf } from '../../models/day';
import { Clock } from '../clock';
import { Database } from '../database/database';
import { readMediaNames } from '../database/media-rows';
import type { Query } from '../database/sql';
import { countRows, readPages } from '../database/table-pages';
import { Files } from '../device/files';
import { ShareSheet } from '../device/share-sheet';
import { noteError } from '../errors';
import { GrownUpAccess } from '../gate/grown-up-access';
import { Media } from '../media/media';
import { Settings } from '../settings/settings';
import { BackupWriter } from './backup-writer';
import { counting, type OnProgress } from './progress';

/** A photo takes about as long as this many rows. */
const ROWS_PER_FILE = 500;

/** Makes backups, and knows when the last one was made. */
@Injectable({ providedIn: 'root' })
export class Backups {
  private readonly access = inject(GrownUpAccess);
  private readonly clock = inject(Clock);
  private readonly database = inject(Database);
  private readonly files = inject(Files);
  private readonly media = inject(Media);
  private readonly settings = inject(Settings);
  private readonly shareSheet = inject(ShareSheet);

  readonly lastMade = computed(() => this.settings.get('lastBackup'));

  /** True once there is a month of history that no backup holds. */
  async isDue(): Promise<boolean> {
    const lastMade = this.lastMade() ?? 0;
    const [oldest] = await this.database.read((query) =>
      query<{ day: Day }>(
        'SELECT day FROM runs WHERE day >= ? AND started_at > ? ORDER BY day LIMIT 1;',
        dayOf(lastMade),
        lastMade,
      ),
    );
    return isBackupDue(oldest?.day ?? null, dayOf(this.clock.now()));
  }

  /** False if it was not sent anywhere. */
  make(onProgress: OnProgress): Promise<boolean> {
    return this.media.withoutSweeping(async () => {
      const createdAt = this.clock.now();
      const file = await this.shareSheet.start(backupFileName(createdAt), 'application/zip');
      try {
        await this.write(new BackupWriter(createdAt, file.append), onProgress);
        // Once the gate has closed, a child may have the device.
        if (this.access.state() === 'open' && (await this.access.during(() => file.send()))) {
          await this.settings.save('lastBackup', createdAt).catch(noteError);
          return true;
        }
      } catch (error) {
        await this.files.removeScratch();
        throw error;
      }
      await this.files.removeScratch();
      return false;
    });
  }

  private async write(writer: BackupWriter, onProgress: OnProgress): Promise<void> {
    // A missing file is left out: its task falls back to the built-in picture or speech, as it does here.
    const stored = new Set((await this.files.list()).map(({ name }) => name));
    // All tables are read in one turn, so that they agree.
    const { names, count } = await this.database.read(async (query) => {
      const names = [...new Set(await readMediaNames(query))].filter((name) => stored.has(name));
      const count = counting((await countAllRows(query)) + names.length * ROWS_PER_FILE, onProgress);
      for (const table of TABLES) {
        for await (const rows of readPages(query, table)) {
          await writer.addPage(table, travellingRows(table, rows));
          count(rows.length);
        }
      }
      return { names, count };
    });
    for (const name of names) {
      await writer.addMedia(name, await this.files.read(name));
      count(ROWS_PER_FILE);
    }
    await writer.finish();
  }
}

async function countAllRows(query: Query): Promise<number> {
  let rows = 0;
  for (const table of TABLES) rows += await countRows(query, table);
  return rows;
}
