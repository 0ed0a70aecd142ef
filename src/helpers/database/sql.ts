export type SqlValue = string | number | null;

export interface Statement {
  readonly statement: string;
  readonly values: SqlValue[];
}

export type Query = <Row>(statement: string, ...values: SqlValue[]) => Promise<Row[]>;

export function sql(statement: string, ...values: SqlValue[]): Statement {
  return { statement, values };
}

export type Columns = Readonly<Record<string, SqlValue>>;

/** Names come from the code and values are bound. */
export function insert(table: string, row: Columns): Statement {
  const names = Object.keys(row);
  return sql(
    `INSERT INTO ${table} (${names.join(', ')}) VALUES (${names.map(() => '?').join(', ')});`,
    ...Object.values(row),
  );
}

/** Inserts or updates. `INSERT OR REPLACE` would delete the row first, and cascade. */
export function upsert(table: string, key: Columns, columns: Columns): Statement {
  const { statement, values } = insert(table, { ...key, ...columns });
  const updates = Object.keys(columns).map((name) => `${name} = excluded.${name}`);
  return sql(
    `${statement.slice(0, -1)} ON CONFLICT (${Object.keys(key).join(', ')}) DO UPDATE SET ${updates.join(', ')};`,
    ...values,
  );
}

export interface WriteOptions {
  /** Also leaves no trace of deleted rows in the file. */
  readonly scrub?: boolean;
  /** Statements that follow in the same transaction, for when there are too many to hold at once. */
  readonly more?: AsyncIterable<Statement[]>;
}

/** The SQLite plugin, behaving alike on phones and on the web. Only queries may overlap. */
export interface Connection {
  readonly query: Query;
  /** Stores every statement durably, or rejects and changes nothing. On the web it saves even with none. */
  write(statements: Statement[], options?: WriteOptions): Promise<void>;
}
