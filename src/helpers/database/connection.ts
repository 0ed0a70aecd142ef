// The plugin is called directly: its `SQLiteConnection` wrapper would add 13 kB to the first screen.
import { CapacitorSQLite as sqlite } from '@capacitor-community/sqlite';
import { Capacitor } from '@capacitor/core';
import { noteError } from '../errors';
import type { Connection, SqlValue, Statement } from './sql';
import { letFramePass, startWebEngine } from './web-engine';

const DATABASE = { database: 'children-routine', readonly: false };

/** Removes the database's file, given its address on a phone. */
export type RemoveFile = (url: string | undefined) => Promise<void>;

/** With `removeFile`, it replaces an earlier connection, and its database with an empty one. */
export async function connect(removeFile?: RemoveFile): Promise<Connection> {
  const onWeb = !Capacitor.isNativePlatform();
  if (onWeb && !removeFile) {
    await startWebEngine(DATABASE.database);
    await sqlite.initWebStore();
  } else {
    // Closes an earlier connection, such as one that a reload of the page has left open.
    await sqlite.checkConnectionsConsistency({ dbNames: [], openModes: [] });
  }
  // The plugin is given no upgrade statements, so it ignores this version: see migrations.ts.
  await sqlite.createConnection({ ...DATABASE, encrypted: false, mode: 'no-encryption', version: 1 });
  // The plugin's own `delete` opens the file first, so it fails on a damaged one.
  await removeFile?.(onWeb ? undefined : (await sqlite.getUrl(DATABASE)).url);
  await sqlite.open(DATABASE);

  // On the web a write lands in memory first. If storing it fails, memory is ahead of the stored
  // copy and has foreign keys off. Opening again goes back to the last saved file; closing would save.
  let aheadOfStore = false;
  async function revertUnsaved(): Promise<void> {
    if (aheadOfStore) await sqlite.open(DATABASE);
    aheadOfStore = false;
  }

  async function writeInParts(first: Statement[], more: AsyncIterable<Statement[]>): Promise<void> {
    await sqlite.beginTransaction(DATABASE);
    try {
      await executeSet(first, false);
      for await (const part of more) await executeSet(part, false);
      await sqlite.commitTransaction(DATABASE);
    } catch (error) {
      await sqlite.rollbackTransaction(DATABASE).catch(noteError);
      throw error;
    }
  }

  return {
    async query<Row>(statement: string, ...values: SqlValue[]): Promise<Row[]> {
      await revertUnsaved();
      return select<Row>(statement, values);
    },

    async write(statements, { scrub = false, more } = {}) {
      if (onWeb) await letFramePass();
      await revertUnsaved();
      if (scrub) await select('PRAGMA secure_delete = ON;', []);
      await (more ? writeInParts(statements, more) : executeSet(statements, true));
      // VACUUM also clears what earlier edits left behind. It needs spare room, and by now the
      // deletion has happened, so a full disk must not report it as failed.
      if (scrub)
        await sqlite.execute({ ...DATABASE, statements: 'VACUUM;', transaction: false }).catch(noteError);
      if (onWeb) {
        aheadOfStore = true;
        await sqlite.saveToStore(DATABASE);
        aheadOfStore = false;
      }
    },
  };
}

async function select<Row>(statement: string, values: SqlValue[]): Promise<Row[]> {
  const rows = ((await sqlite.query({ ...DATABASE, statement, values })).values ?? []) as object[];
  // iOS puts a row of column names first.
  return (rows[0] && 'ios_columns' in rows[0] ? rows.slice(1) : rows) as Row[];
}

function executeSet(set: Statement[], transaction: boolean): Promise<unknown> {
  return sqlite.executeSet({ ...DATABASE, set, transaction, returnMode: 'no' });
}
