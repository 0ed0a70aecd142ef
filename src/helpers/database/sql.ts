export type SqlValue = string | number | null;

export interface Statement {
  readonly statement: string;
  readonly values: SqlValue[];
}

export type Query = <Row>(statement: string, ...values: SqlValue[]) => Promise<Row[]>;

export function sql(statement: string, ...values: SqlValue[]): Statement {
  return { statement, values };
}

export interface WriteOptions {
  /** Also leaves no trace of deleted rows in the file. */
  readonly scrub?: boolean;
}

/** The SQLite plugin, behaving alike on phones and on the web. It takes one call at a time. */
export interface Connection {
  readonly query: Query;
  /** Stores every statement durably, or rejects and changes nothing. */
  write(statements: Statement[], options?: WriteOptions): Promise<void>;
}
