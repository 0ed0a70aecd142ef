import { type Query, sql, type Statement } from './sql';

/** Every table of the app's, each before those that refer to it. Android adds one of its own. */
export async function readTableNames(query: Query): Promise<string[]> {
  const tables = await query<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%' AND name <> 'android_metadata' ORDER BY rowid;",
  );
  return tables.map(({ name }) => name);
}

/** Last table first, so that no row has any to cascade to. */
export async function emptyEveryTable(query: Query): Promise<Statement[]> {
  return (await readTableNames(query)).reverse().map((table) => sql(`DELETE FROM ${table};`));
}
