import { chunk } from 'es-toolkit/array';
import { type Columns, type Query, sql, type Statement } from './sql';

const PAGE_ROWS = 2000;
/** The lowest limit that any build of SQLite has. */
const MAX_BOUND_VALUES = 999;

export async function countRows(query: Query, table: string): Promise<number> {
  const [row] = await query<{ count: number }>(`SELECT COUNT(*) AS count FROM ${table};`);
  return row?.count ?? 0;
}

/** The columns of the primary key, in its order. */
export async function readKey(query: Query, table: string): Promise<string[]> {
  const columns = await query<{ name: string; pk: number }>(`PRAGMA table_info(${table});`);
  return columns
    .filter(({ pk }) => pk > 0)
    .sort((a, b) => a.pk - b.pk)
    .map(({ name }) => name);
}

/** Each page starts after the last one's key. OFFSET would walk all the earlier rows again. */
export async function* readPages(query: Query, table: string): AsyncGenerator<Columns[]> {
  const key = await readKey(query, table);
  for (let last: Columns | undefined; ;) {
    const after = last ? `WHERE (${key.join(', ')}) > (${marks(key.length)})` : '';
    const rows = await query<Columns>(
      `SELECT * FROM ${table} ${after} ORDER BY ${key.join(', ')} LIMIT ${PAGE_ROWS};`,
      ...(last ? key.map((name) => last?.[name] ?? null) : []),
    );
    if (rows.length > 0) yield rows;
    if (rows.length < PAGE_ROWS) return;
    last = rows.at(-1);
  }
}

/** The rows must have been checked to share the table's columns, since their names go into the statement. */
export function insertRows(table: string, rows: readonly Columns[]): Statement[] {
  if (!rows[0]) return [];
  const names = Object.keys(rows[0]);
  return chunk(rows, Math.floor(MAX_BOUND_VALUES / names.length)).map((some) =>
    sql(
      `INSERT INTO ${table} (${names.join(', ')}) VALUES ${some.map(() => `(${marks(names.length)})`).join(', ')};`,
      ...some.flatMap((row) => names.map((name) => row[name] ?? null)),
    ),
  );
}

function marks(count: number): string {
  return Array<string>(count).fill('?').join(', ');
}
