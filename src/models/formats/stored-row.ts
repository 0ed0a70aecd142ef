/** A row as SQLite and a backup hold it. */
export type StoredRow = Readonly<Record<string, string | number | null>>;

/** How a format changes the rows of the one before it. It serves both the database and a restore. */
export interface Rewrite {
  readonly table: string;
  /** The columns that `changes` looks at. With none it only gives a backup's rows a new column's default. */
  readonly reads: readonly string[];
  /** The columns to set, new ones among them. */
  changes(row: StoredRow): StoredRow;
}
