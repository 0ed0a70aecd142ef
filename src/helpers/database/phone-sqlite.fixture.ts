import initSqlJs from 'sql.js';

const SQL = await initSqlJs();

/** sql.js binds a whole number as an integer, so the statement itself turns it into a double. */
function withDoubles(statement: string, values): string {
  let at = 0;
  return statement.replace(/'[^']*'|\?/g, (token) =>
    token === '?' && typeof values[at++] === 'number' ? '(? + 0.0)' : token,
  );
}

/**
 * Stands in for the native half of the SQLite plugin, on real SQLite with foreign keys on. It refuses what
 * the plugin's Android or iOS source refuses, and fails when two calls overlap.
 */
export class PhoneSqlite {
  private database;
  private connected = false;
  private opened = false;
  private inTransaction = false;
  private busy = false;
  /** Makes the last statement of each write fail, as when the disk fills mid-transaction. */
  diskFull = false;

  constructor(
    file?: Uint8Array,
    private readonly platform: 'android' | 'ios' = 'ios',
  ) {
    this.database = new SQL.Database(file && Uint8Array.from(file));
  }

  /** A call over the bridge. Tests that plant or inspect data use the methods directly. */
  async call(method, options) {
    if (this.busy) throw new Error(`${method} overlapped another call`);
    this.busy = true;
    try {
      await Promise.resolve();
      if (!this.connected && !/Connection/.test(method)) throw new Error('No available connection');
      if (!this.opened && /query|execute|Transaction/.test(method)) throw new Error('Database not opened');
      const answer = this[method](options) ?? {};
      this.opened ||= method === 'open';
      return answer;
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

  /** As when the file is removed from under the plugin. */
  removeFile() {
    this.database = new SQL.Database();
  }

  checkConnectionsConsistency() {
    if (this.inTransaction) this.rollbackTransaction();
    this.connected = this.opened = false;
    return { result: false };
  }

  createConnection() {
    if (this.connected) throw new Error('Connection already exists');
    this.connected = true;
  }

  getUrl() {
    return { url: 'file:///databases/children-routineSQLite.db' };
  }

  open() {
    this.database.run('PRAGMA foreign_keys = ON;');
  }

  query({ statement, values }) {
    const rows = this.step(statement, values);
    const header = this.platform === 'ios' && rows.length > 0 ? [{ ios_columns: Object.keys(rows[0]) }] : [];
    return { values: [...header, ...rows] };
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
    this.inTransaction = false;
    this.database.run('ROLLBACK;');
  }

  execute({ statements, transaction = true }) {
    return this.write(transaction, () => {
      if (this.platform === 'ios') this.database.run(statements);
      // Android finds the end of a statement only at the end of a line.
      else for (const each of statements.split(';\n')) if (each.trim()) this.change(each, []);
    });
  }

  executeSet({ set, transaction = true }) {
    if (set.length === 0) throw new Error('Must provide a non-empty set of SQL statements');
    return this.write(transaction, () => {
      for (const entry of set) {
        if (this.diskFull && entry === set.at(-1)) throw new Error('database or disk is full');
        if (!Array.isArray(entry.values)) throw new Error('No values given');
        this.change(entry.statement, entry.values);
      }
    });
  }

  private write(transaction: boolean, work: () => void) {
    if (transaction) this.beginTransaction();
    try {
      work();
      if (transaction) this.commitTransaction();
    } catch (error) {
      if (transaction) this.rollbackTransaction();
      throw error;
    }
    return { changes: { changes: 0 } };
  }

  private change(statement: string, values) {
    if (this.step(statement, values).length > 0)
      throw new Error('step failed rc: 100: another row available');
  }

  /** Runs only the first statement in the text, as both phones do. iOS binds every number as a double. */
  private step(statement: string, values) {
    const prepared = this.database.prepare(
      this.platform === 'ios' ? withDoubles(statement, values) : statement,
    );
    try {
      prepared.bind(values);
      const rows = [];
      while (prepared.step()) rows.push(prepared.getAsObject());
      return rows;
    } finally {
      prepared.free();
    }
  }
}

export const SQLITE_METHODS = [
  'checkConnectionsConsistency',
  'createConnection',
  'getUrl',
  'open',
  'query',
  'beginTransaction',
  'commitTransaction',
  'rollbackTransaction',
  'execute',
  'executeSet',
];
