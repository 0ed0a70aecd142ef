import { inject, Injectable } from '@angular/core';
import { OLDEST_FORMAT } from '../../models/backup/backup';
import { BackupAudit, type ChildSummary } from '../../models/backup/backup-audit';
import type { Losses } from '../../models/backup/losses';
import { damaged } from '../../models/backup/zip-kind';
import type { Instant } from '../../models/day';
import { t } from '../../models/words';
import { Children } from '../children/children';
import { Database } from '../database/database';
import { DatabaseFile } from '../database/database-file';
import { isSound } from '../database/salvage';
import type { Statement } from '../database/sql';
import { insertRows } from '../database/table-pages';
import { emptyEveryTable } from '../database/tables';
import { Files } from '../device/files';
import { noteError } from '../errors';
import { Family } from '../family/family';
import { Media } from '../media/media';
import { Runs } from '../runs/runs';
import { Settings } from '../settings/settings';
import { BackupReader } from './backup-reader';
import { Backups } from './backups';
import { counting, type OnProgress } from './progress';
import { sha256 } from './sha256';

/** A backup whose every file and row has passed its checks. */
export interface CheckedBackup extends Losses {
  readonly createdAt: Instant;
  readonly children: readonly ChildSummary[];
  readonly mediaNames: readonly string[];
  readonly reader: BackupReader;
}

/** Replaces the family with a backup's. */
@Injectable({ providedIn: 'root' })
export class Restores {
  private readonly backups = inject(Backups);
  private readonly children = inject(Children).all;
  private readonly database = inject(Database);
  private readonly databaseFile = inject(DatabaseFile);
  private readonly family = inject(Family);
  private readonly files = inject(Files);
  private readonly media = inject(Media);
  private readonly runs = inject(Runs);
  private readonly settings = inject(Settings);

  /** The children that a restore would replace. */
  onDevice(): ChildSummary[] {
    if (this.family.problem) return [];
    return this.children().map(({ id, name }) => ({ id, name, stars: this.runs.earningsOf(id).stars }));
  }

  /** When a routine was last touched on this device. Null if none was, or if that cannot be read. */
  async lastUsed(): Promise<Instant | null> {
    const rows = await this.database
      .read((query) => query<{ at: Instant | null }>('SELECT MAX(touched_at) AS at FROM runs;'))
      .catch(noteError);
    return rows?.[0]?.at ?? null;
  }

  /** Reads all of the file and changes nothing. */
  async check(file: Blob, onProgress: OnProgress): Promise<CheckedBackup> {
    const reader = await BackupReader.open(file);
    const { createdAt, format, unread = [] } = reader.manifest;
    const audit = new BackupAudit(createdAt, format === OLDEST_FORMAT);
    const count = counting(reader.fileCount, onProgress);
    for await (const { table, rows } of reader.pages()) {
      audit.check(table, rows);
      count();
    }
    const children = audit.summary();
    const held = new Set<string>();
    for await (const { name } of reader.media()) {
      held.add(name);
      count();
    }
    const missingMedia = audit.mediaNames.filter((name) => !held.has(name));
    return { createdAt, children, mediaNames: [...held], unread, missingMedia, reader };
  }

  /**
   * The files go in beside the old family's, then one step swaps the rows. Wherever it stops, the
   * stored rows have all of their files, and the sweep removes the others.
   */
  async restore({ reader, createdAt }: CheckedBackup, onProgress: OnProgress): Promise<void> {
    const count = counting(reader.fileCount, onProgress);
    try {
      await this.media.withoutSweeping(async () => {
        await this.addFiles(reader, count);
        const sound = await this.database.read(isSound).catch(() => false);
        const rows = statementsOf(reader, count);
        await (sound ? this.swapRows(createdAt, rows) : this.swapFile(createdAt, rows));
        this.family.isRepaired = true;
        await this.backups.forget();
      });
    } catch (error) {
      throw /constraint/i.test(String(error)) ? damaged(t('something is in it twice')) : error;
    } finally {
      await this.media.sweep();
    }
  }

  private swapRows(createdAt: Instant, more: AsyncIterable<Statement[]>): Promise<void> {
    return this.database.commit(
      async (query) => [
        {
          statements: [...(await emptyEveryTable(query)), ...this.ownSettings(createdAt)],
          show: () => this.family.reload(query),
        },
      ],
      { scrub: true, more },
    );
  }

  /** SQLite cannot delete the rows of a damaged page. */
  private async swapFile(createdAt: Instant, more: AsyncIterable<Statement[]>): Promise<void> {
    await this.databaseFile.replace((spare) => spare.write(this.ownSettings(createdAt), { more }));
    await this.database.read((query) => this.family.reload(query)).catch(noteError);
  }

  private ownSettings(createdAt: Instant): Statement[] {
    return [
      ...this.settings.rewriteOfDevice(),
      ...this.settings.planSave('lastBackup', createdAt).statements,
    ];
  }

  private async addFiles(reader: BackupReader, count: () => void): Promise<void> {
    const stored = new Set((await this.files.list()).map(({ name }) => name));
    for await (const { name, content, hash } of reader.media()) {
      // Writing over a sound file that is in use could leave it cut short.
      if (!stored.has(name) || (await this.hashOf(name).catch(noteError)) !== hash) {
        await this.files.write(name, content);
        this.media.forget(name);
      }
      count();
    }
  }

  private async hashOf(name: string): Promise<string> {
    return sha256(new Uint8Array(await (await this.files.read(name)).arrayBuffer()));
  }
}

async function* statementsOf(reader: BackupReader, count: () => void): AsyncGenerator<Statement[]> {
  for await (const { table, rows } of reader.pages()) {
    if (rows.length > 0) yield insertRows(table, rows);
    count();
  }
}
