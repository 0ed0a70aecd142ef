import { CapacitorSQLite, SQLiteConnection } from '@capacitor-community/sqlite';
import { Capacitor } from '@capacitor/core';
import { noteError } from '../errors';
import type { Connection, SqlValue } from './sql';
import { claimTab, letFramePass, loadWebEngine } from './web-engine';

const DATABASE_NAME = 'children-routine';

export async function connect(): Promise<Connection> {
  const sqlite = new SQLiteConnection(CapacitorSQLite);
  const onWeb = !Capacitor.isNativePlatform();
  if (onWeb) {
    await Promise.all([claimTab(DATABASE_NAME), loadWebEngine()]);
    await sqlite.initWebStore();
  } else {
    // Closes a native connection that a reload of the page has left open.
    await sqlite.checkConnectionsConsistency();
  }
  // The plugin is given no upgrade statements, so it ignores this version: see migrations.ts.
  const database = await sqlite.createConnection(DATABASE_NAME, false, 'no-encryption', 1, false);
  await database.open();

  // On the web a write lands in memory first. If storing it fails, memory is ahead of the stored
  // copy and has foreign keys off. Opening again reads the stored copy back; closing would save.
  let aheadOfStore = false;
  async function revertUnsaved(): Promise<void> {
    if (aheadOfStore) await database.open();
    aheadOfStore = false;
  }

  return {
    async query<Row>(statement: string, ...values: SqlValue[]): Promise<Row[]> {
      await revertUnsaved();
      return ((await database.query(statement, values)).values ?? []) as Row[];
    },

    async write(statements, { scrub = false } = {}) {
      if (onWeb) await letFramePass();
      await revertUnsaved();
      if (scrub) await database.query('PRAGMA secure_delete = ON;');
      await database.executeSet(statements);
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
