import initSqlJs from 'sql.js';

const SQL = await initSqlJs();

const urlOf = (name = 'children-routine') => `file:///databases/${name}SQLite.db`;
const MAIN = urlOf();

/** sql.js binds a whole number as an integer, so the statement itself turns it into a double. */
function withDoubles(statement: string, values): string {
  let at = 0;
  return statement.replace(/'[^']*'|\?/g, (token) =>
    token === '?' && typeof values[at++] === 'number' ? '(? + 0.0)' : token,
  );
}

/**
 * Stands in for the native half of the SQLite plugin, on real SQLite with foreign keys on. It refuses what
 * the plugin's Android or iOS source refuses, takes calls in order, and fails when one overlaps a write.
 */
export class PhoneSqlite {
  /** Every file in the plugin's folder, by its address. */
  readonly files = new Map();
  /** The file that the connection is to. */
  private url = MAIN;
  private connected = false;
  private opened = false;
  private inTransaction = false;
  private readonly underWay = [];
  /** Makes the last statement of each write fail, as when the disk fills mid-transaction. */
  diskFull = false;

  constructor(
    file?: Uint8Array,
    private readonly platform: 'android' | 'ios' = 'ios',
  ) {
    this.files.set(MAIN, new SQL.Database(file && Uint8Array.from(file)));
  }

  /** Opening a file that is not there makes an empty one. */
  private get database() {
    if (!this.files.has(this.url)) this.files.set(this.url, new SQL.Database());
    return this.files.get(this.url);
  }

  /** A call over the bridge. Tests that plant or inspect data use the methods directly. */
  async call(method, options) {
    if (
      this.underWay.length > 0 &&
      [...this.underWay, method].some((each) => /execute|Transaction/.test(each))
    )
      throw new Error(`${method} overlapped another call`);
    this.underWay.push(method);
    try {
      await Promise.resolve();
      if (!this.connected && !/Connection/.test(method)) throw new Error('No available connection');
      if (!/Connection/.test(method) && urlOf(options?.database) !== this.url)
        throw new Error('No available connection');
      if (!this.opened && /query|execute|Transaction/.test(method)) throw new Error('Database not opened');
      const answer = this[method](options) ?? {};
      this.opened ||= method === 'open';
      return answer;
    } finally {
      this.underWay.pop();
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

  /** As when the file is removed from under the plugin. False if there was none. */
  removeFile(url = MAIN) {
    return this.files.delete(url);
  }

  moveFile(from: string, to: string) {
    if (this.opened && [from, to].includes(this.url)) throw new Error('An open database was moved');
    if (this.files.has(to)) throw new Error('The destination exists');
    return this.files.has(from) && this.files.set(to, this.files.get(from)).delete(from);
  }

  checkConnectionsConsistency() {
    if (this.inTransaction) this.rollbackTransaction();
    this.connected = this.opened = false;
    this.url = MAIN;
    return { result: false };
  }

  createConnection({ database = undefined } = {}) {
    if (this.connected) throw new Error('Connection already exists');
    this.connected = true;
    this.url = urlOf(database);
  }

  getUrl() {
    return { url: this.url };
  }

  open() {
    this.database.run('PRAGMA foreign_keys = ON;');
  }

  query({ statement, values }) {
    const rows = this.step(statement, values, this.platform === 'ios');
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
  private step(statement: string, values, endsQuietly = false) {
    const prepared = this.database.prepare(
      this.platform === 'ios' ? withDoubles(statement, values) : statement,
    );
    try {
      prepared.bind(values);
      const rows = [];
      try {
        while (prepared.step()) rows.push(prepared.getAsObject());
      } catch (error) {
        // iOS takes a failed step of a query for the end of its rows.
        if (!endsQuietly) throw error;
      }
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
