import initSqlJs from 'sql.js';

const SQL = await initSqlJs();

/**
 * Stands in for the native half of the SQLite plugin, on real SQLite with foreign keys on.
 * It answers queries in iOS's shape and, like the plugin, fails when two calls overlap.
 */
export class PhoneSqlite {
  private database;
  private connected = false;
  private inTransaction = false;
  private busy = false;
  /** Makes the last statement of each write fail, as when the disk fills mid-transaction. */
  diskFull = false;

  constructor(file?: Uint8Array) {
    this.database = new SQL.Database(file && Uint8Array.from(file));
  }

  async call(method, options) {
    if (this.busy) throw new Error(`${method} overlapped another call`);
    this.busy = true;
    try {
      await Promise.resolve();
      return this[method](options) ?? {};
    } finally {
      this.busy = false;
    }
  }

  rows(statement: string, values = []) {
    const [result] = this.database.exec(statement, values);
    return (result?.values ?? []).map((row) =>
      Object.fromEntries(result.columns.map((name, at) => [name, row[at]])),
    );
  }

  file(): Buffer {
    const bytes = Buffer.from(this.database.export());
    this.open();
    return bytes;
  }

  checkConnectionsConsistency() {
    if (this.inTransaction) this.rollbackTransaction();
    this.connected = false;
    return { result: false };
  }

  createConnection() {
    if (this.connected) throw new Error('Connection already exists');
    this.connected = true;
  }

  open() {
    this.database.run('PRAGMA foreign_keys = ON;');
  }

  query({ statement, values }) {
    const rows = this.rows(statement, values);
    return { values: rows.length > 0 ? [{ ios_columns: Object.keys(rows[0]) }, ...rows] : [] };
  }

  execute({ statements }) {
    this.database.run(statements);
  }

  beginTransaction() {
    this.database.run('BEGIN;');
    this.inTransaction = true;
  }

  commitTransaction() {
    this.database.run('COMMIT;');
    this.inTransaction = false;
  }

  rollbackTransaction() {
    this.database.run('ROLLBACK;');
    this.inTransaction = false;
  }

  getUrl() {
    return { url: 'file:///databases/children-routineSQLite.db' };
  }

  /** As when the file is removed from under the plugin. */
  removeFile() {
    this.database = new SQL.Database();
  }

  executeSet({ set, transaction = true }) {
    if (transaction) this.beginTransaction();
    try {
      for (const entry of set) {
        if (this.diskFull && entry === set.at(-1)) throw new Error('database or disk is full');
        this.database.run(entry.statement, entry.values);
      }
      if (transaction) this.commitTransaction();
    } catch (error) {
      if (transaction) this.rollbackTransaction();
      throw error;
    }
    return { changes: { changes: 0 } };
  }
}

export const SQLITE_METHODS = [
  'checkConnectionsConsistency',
  'createConnection',
  'open',
  'query',
  'execute',
  'executeSet',
  'beginTransaction',
  'commitTransaction',
  'rollbackTransaction',
  'getUrl',
];
