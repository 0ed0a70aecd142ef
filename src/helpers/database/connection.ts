import { CapacitorSQLite, SQLiteConnection } from '@capacitor-community/sqlite';
import { Capacitor } from '@capacitor/core';
import { noteError } from '../errors';
import type { Connection, SqlValue, Statement, WriteOptions } from './sql';
import { letFramePass, startWebEngine } from './web-engine';

const DATABASE_NAME = 'children-routine';

export interface LongWriteOptions extends WriteOptions {
  /** Statements that follow in the same transaction, for when there are too many to hold at once. */
  readonly more?: AsyncIterable<Statement[]>;
}

export interface OpenConnection extends Connection {
  write(statements: Statement[], options?: LongWriteOptions): Promise<void>;
}

/** Removes the database's file, given its address on a phone. */
export type RemoveFile = (url: string | undefined) => Promise<void>;

/** With `removeFile`, it replaces an earlier connection, and its database with an empty one. */
export async function connect(removeFile?: RemoveFile): Promise<OpenConnection> {
  const sqlite = new SQLiteConnection(CapacitorSQLite);
  const onWeb = !Capacitor.isNativePlatform();
  if (onWeb && !removeFile) {
    await startWebEngine(DATABASE_NAME);
    await sqlite.initWebStore();
  } else {
    // Closes an earlier connection, such as one that a reload of the page has left open.
    await sqlite.checkConnectionsConsistency();
  }
  // The plugin is given no upgrade statements, so it ignores this version: see migrations.ts.
  const database = await sqlite.createConnection(DATABASE_NAME, false, 'no-encryption', 1, false);
  // The plugin's own `delete` opens the file first, so it fails on a damaged one.
  await removeFile?.(onWeb ? undefined : (await database.getUrl()).url);
  await database.open();

  // On the web a write lands in memory first. If storing it fails, memory is ahead of the stored
  // copy and has foreign keys off. Opening again goes back to the last saved file; closing would save.
  let aheadOfStore = false;
  async function revertUnsaved(): Promise<void> {
    if (aheadOfStore) await database.open();
    aheadOfStore = false;
  }

  async function writeInParts(first: Statement[], more: AsyncIterable<Statement[]>): Promise<void> {
    await database.beginTransaction();
    try {
      await database.executeSet(first, false);
      for await (const part of more) await database.executeSet(part, false);
      await database.commitTransaction();
    } catch (error) {
      await database.rollbackTransaction().catch(noteError);
      throw error;
    }
  }

  return {
    async query<Row>(statement: string, ...values: SqlValue[]): Promise<Row[]> {
      await revertUnsaved();
      return ((await database.query(statement, values)).values ?? []) as Row[];
    },

    async write(statements, { scrub = false, more } = {}) {
      if (onWeb) await letFramePass();
      await revertUnsaved();
      if (scrub) await database.query('PRAGMA secure_delete = ON;');
      await (more ? writeInParts(statements, more) : database.executeSet(statements));
      // VACUUM also clears what earlier edits left behind. It needs spare room, and by now the
      // deletion has happened, so a full disk must not report it as failed.
      if (scrub) await database.execute('VACUUM;', false).catch(noteError);
      if (onWeb) {
        aheadOfStore = true;
        await sqlite.saveToStore(DATABASE_NAME);
        aheadOfStore = false;
      }
    },
  };
}
