import { uniq } from 'es-toolkit/array';
import type { Instant } from '../../models/day';
import { playableRunsAt } from '../../models/media/held-files';
import { MEDIA_ENDINGS, mediaIn, TYPED_FIELDS } from '../../models/media/media';
import type { Query } from './sql';

/** Columns that are not worth a search of all history. Any other text is searched, a new column's too. */
const NEVER_MEDIA = [
  ...TYPED_FIELDS,
  'title_key',
  'outcome',
  'away',
  'kept_stars',
  'child_id',
  'day',
  'kind',
];

/** Rows that are not searched, by table. */
const ONLY: Readonly<Record<string, string>> = {
  settings: "name <> 'draft'",
  first_then: 'day >= (SELECT first_day FROM playable)',
  runs: 'day >= (SELECT first_day FROM playable) OR touched_at > (SELECT touched_after FROM playable)',
};

/** Every media file that a row names, each once. Drafts are not looked at, nor runs that are over at `now`. */
export async function readMediaNames(query: Query, now: Instant = 0): Promise<string[]> {
  const playable = playableRunsAt(now);
  const columns = await query<{ tableName: string; name: string }>(
    "SELECT t.name AS tableName, c.name FROM sqlite_master AS t, pragma_table_info(t.name) AS c WHERE t.type = 'table' AND c.type = 'TEXT' AND c.pk = 0;",
  );
  const searches = columns
    .filter(({ name }) => !NEVER_MEDIA.includes(name))
    .map(({ tableName, name }) => `SELECT ${name} AS text FROM ${tableName} WHERE ${ONLY[tableName] ?? 1}`);
  // Only text with media in it is parsed.
  const rows = await query<{ text: string }>(
    `SELECT DISTINCT text FROM (WITH playable (first_day, touched_after) AS (SELECT ?, ?) ${searches.join(' UNION ALL ')}) WHERE ${MEDIA_ENDINGS.map(() => 'instr(text, ?)').join(' OR ')};`,
    playable.firstDay,
    playable.touchedAfter,
    ...MEDIA_ENDINGS,
  );
  return uniq(rows.flatMap(({ text }) => mediaIn(/^[[{"]/.test(text) ? JSON.parse(text) : text)));
}
