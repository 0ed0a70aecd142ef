import type { Columns, Query, SqlValue } from './sql';
import { readKey } from './table-pages';

const PAGE_ROWS = 512;
const FURTHEST_LEAP = 2 ** 32;

/** False if any page, row or index of the file is damaged, or if that cannot be found out. */
export async function isSound(query: Query): Promise<boolean> {
  const rows = await query<{ integrity_check: string }>('PRAGMA integrity_check(1);').catch(() => []);
  return rows[0]?.integrity_check === 'ok';
}

/**
 * The rows of a table in a damaged file, each once and in no set order. It reads up to a damaged page,
 * leaps over it, and reads back down to it. Text keys allow no leap but to the table's end.
 */
export async function* salvagePages(
  query: Query,
  table: string,
  onGap: () => void,
): AsyncGenerator<Columns[]> {
  const key = await readKey(query, table).catch(() => []);
  const [first] = key;
  if (!first) return onGap();
  const keyOf = (row: Columns): SqlValue[] => key.map((name) => row[name] ?? null);
  const seen = new Set<string>();

  function read(down: boolean, limit: number, edge: readonly SqlValue[]): Promise<Columns[] | null> {
    const names = key.slice(0, edge.length).join(', ');
    const where = names && `WHERE (${names}) ${down ? '<' : '>'} (${edge.map(() => '?').join(', ')})`;
    const order = key.map((name) => (down ? `${name} DESC` : name)).join(', ');
    return query<Columns>(`SELECT * FROM ${table} ${where} ORDER BY ${order} LIMIT ${limit};`, ...edge).catch(
      () => null,
    );
  }

  /** Returns the key at which damage stopped it, or null at the table's end. */
  async function* walk(down: boolean, edge: SqlValue[]): AsyncGenerator<Columns[], SqlValue[] | null> {
    for (let limit = PAGE_ROWS; limit >= 1;) {
      const rows = await read(down, limit, edge);
      const fresh = rows?.filter((row) => seen.size < seen.add(JSON.stringify(keyOf(row))).size) ?? [];
      if (fresh.length > 0) yield fresh;
      if (rows && rows.length < limit) return null;
      const last = fresh.at(-1);
      if (last) edge = keyOf(last);
      else limit /= 2;
    }
    return edge;
  }

  async function landingAfter([stuckAt = 0]: SqlValue[]): Promise<number | null> {
    if (typeof stuckAt !== 'number') return null;
    for (let leap = 1; leap <= FURTHEST_LEAP; leap *= 2)
      if (await read(false, 1, [stuckAt + leap])) return stuckAt + leap;
    return null;
  }

  for (let stuck = yield* walk(false, []); stuck;) {
    onGap();
    const landing = await landingAfter(stuck);
    yield* walk(true, landing === null ? [] : [landing + 1]);
    if (landing === null) return;
    const before = seen.size;
    stuck = yield* walk(false, [landing]);
    // Keys that are out of order could lead round in a circle.
    if (stuck && seen.size === before) {
      yield* walk(true, []);
      return;
    }
  }
}
