// The plugin is called directly: its `SQLiteConnection` wrapper would add 13 kB to the first screen.
import { CapacitorSQLite as sqlite } from '@capacitor-community/sqlite';
import { Capacitor } from '@capacitor/core';
import { noteError } from '../errors';
import type { Connection, SqlValue, Statement } from './sql';
import { hasEngineRunBefore, letFramePass, startWebEngine } from './web-engine';

export const DATABASE_NAME = 'children-routine';

export async function connect(): Promise<Connection> {
  // A reload of the page leaves a phone's connection open.
  if (Capacitor.isNativePlatform()) return (await Promise.all([disconnect(), connectTo(DATABASE_NAME)]))[1];
  await startWebEngine(DATABASE_NAME);
  await sqlite.initWebStore();
  return connectTo(DATABASE_NAME);
}

/** True only if that is certain without connecting. */
export async function isNeverOpened(): Promise<boolean> {
  return !Capacitor.isNativePlatform() && !(await hasEngineRunBefore().catch(() => true));
}

/** On the web, closing also saves. */
export function disconnect(): Promise<unknown> {
  return sqlite.checkConnectionsConsistency({ dbNames: [], openModes: [] });
}

/** The file's address on a phone. The plugin knows it once there is a connection, even one that did not open. */
export async function phoneUrl(): Promise<string | undefined> {
  if (!Capacitor.isNativePlatform()) return undefined;
  return (await sqlite.getUrl({ database: DATABASE_NAME, readonly: false })).url;
}

/** Call it only after `connect`, with no connection open. */
export async function connectTo(name: string): Promise<Connection> {
  const onWeb = !Capacitor.isNativePlatform();
  const target = { database: name, readonly: false };
  // The plugin is given no upgrade statements, so it ignores this version: see migrations.ts.
  const creating = sqlite.createConnection({
    ...target,
    encrypted: false,
    mode: 'no-encryption',
    version: 1,
  });
  // A phone's bridge finishes each call before it begins the next, so none need wait for an answer.
  if (onWeb) await creating;
  await Promise.all([creating, sqlite.open(target)]);

  async function select<Row>(statement: string, values: SqlValue[]): Promise<Row[]> {
    const rows = ((await sqlite.query({ ...target, statement, values })).values ?? []) as object[];
    // iOS puts a row of column names first.
    return (rows[0] && 'ios_columns' in rows[0] ? rows.slice(1) : rows) as Row[];
  }

  function executeSet(set: Statement[], transaction: boolean): Promise<unknown> {
    return sqlite.executeSet({ ...target, set, transaction, returnMode: 'no' });
  }

  // On the web a write lands in memory first. If storing it fails, memory is ahead of the stored
  // copy and has foreign keys off. Opening again goes back to the last saved file; closing would save.
  let aheadOfStore = false;
  let reverting: Promise<void> | undefined;
  async function revertUnsaved(): Promise<void> {
    if (!aheadOfStore) return;
    await (reverting ??= sqlite.open(target).finally(() => (reverting = undefined)));
    aheadOfStore = false;
  }

  async function writeInParts(first: Statement[], more: AsyncIterable<Statement[]>): Promise<void> {
    await sqlite.beginTransaction(target);
    try {
      await executeSet(first, false);
      for await (const part of more) await executeSet(part, false);
      await sqlite.commitTransaction(target);
    } catch (error) {
      await sqlite.rollbackTransaction(target).catch(noteError);
      throw error;
    }
  }

  return {
    async query<Row>(statement: string, ...values: SqlValue[]): Promise<Row[]> {
      await revertUnsaved();
      if (Capacitor.getPlatform() !== 'ios' || statement.startsWith('PRAGMA'))
        return select<Row>(statement, values);
      // On iOS a damaged page ends the rows with no error. Taken as whole, they would have photos swept away.
      const [rows, [all]] = await Promise.all([
        select<Row>(statement, values),
        select<{ n: number }>(`SELECT COUNT(*) AS n FROM (${statement.replace(/;\s*$/, '')});`, values),
      ]);
      if (all?.n !== rows.length) throw new Error('The database is corrupt.');
      return rows;
    },

    async write(statements, { scrub = false, more } = {}) {
      if (onWeb) await letFramePass();
      await revertUnsaved();
      if (scrub) await select('PRAGMA secure_delete = ON;', []);
      if (more) await writeInParts(statements, more);
      else if (statements.length > 0) await executeSet(statements, true);
      // VACUUM also clears what earlier edits left behind. It needs spare room, and by now the
      // deletion has happened, so a full disk must not report it as failed.
      if (scrub)
        await sqlite.execute({ ...target, statements: 'VACUUM;', transaction: false }).catch(noteError);
      if (onWeb) {
        aheadOfStore = true;
        await sqlite.saveToStore(target);
        aheadOfStore = false;
      }
    },
  };
}
