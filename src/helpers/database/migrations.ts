import type { Day } from '../../models/day';
import type { Rewrite, StoredRow } from '../../models/formats/stored-row';
import { OpenFailure, upgradeProblemOf } from './open-failure';
import { type Connection, type Query, sql, type Statement } from './sql';

/**
 * Entry n takes the format from version n to n + 1. Never edit a released entry, and only add:
 * foreign keys stay on, so rebuilding a table would cascade away the history below it.
 * Its rows are then rewritten as `models/formats/` says.
 * A statement's one `?` is bound to the date of the upgrade.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    'CREATE TABLE children (id TEXT PRIMARY KEY NOT NULL, position INTEGER NOT NULL, name TEXT NOT NULL, avatar TEXT NOT NULL, buddy TEXT NOT NULL, read_aloud INTEGER NOT NULL, created_at INTEGER NOT NULL) WITHOUT ROWID;',
    'CREATE TABLE routines (child_id TEXT NOT NULL REFERENCES children (id) ON DELETE CASCADE, kind TEXT NOT NULL, enabled INTEGER NOT NULL, start_time TEXT NOT NULL, end_time TEXT NOT NULL, weekdays INTEGER NOT NULL, PRIMARY KEY (child_id, kind)) WITHOUT ROWID;',
    'CREATE TABLE tasks (id TEXT PRIMARY KEY NOT NULL, child_id TEXT NOT NULL, kind TEXT NOT NULL, position INTEGER NOT NULL, title TEXT NOT NULL, picture TEXT NOT NULL, steps TEXT NOT NULL, timer_seconds INTEGER NOT NULL, stars INTEGER NOT NULL, FOREIGN KEY (child_id, kind) REFERENCES routines (child_id, kind) ON DELETE CASCADE) WITHOUT ROWID;',
    'CREATE TABLE runs (id INTEGER PRIMARY KEY, child_id TEXT NOT NULL REFERENCES children (id) ON DELETE CASCADE, day TEXT NOT NULL, kind TEXT NOT NULL, window_end INTEGER NOT NULL, started_at INTEGER NOT NULL, touched_at INTEGER NOT NULL, completed_at INTEGER, stars INTEGER NOT NULL, place TEXT, UNIQUE (day, child_id, kind));',
    'CREATE TABLE closed_tasks (run_id INTEGER NOT NULL REFERENCES runs (id) ON DELETE CASCADE, task_id TEXT NOT NULL, position INTEGER NOT NULL, title TEXT NOT NULL, stars INTEGER NOT NULL, skipped INTEGER NOT NULL, closed_at INTEGER NOT NULL, PRIMARY KEY (run_id, task_id)) WITHOUT ROWID;',
    'CREATE TABLE calm_sessions (id TEXT PRIMARY KEY NOT NULL, child_id TEXT NOT NULL REFERENCES children (id) ON DELETE CASCADE, day TEXT NOT NULL, started_at INTEGER NOT NULL, cycles INTEGER NOT NULL) WITHOUT ROWID;',
    'CREATE TABLE settings (name TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL) WITHOUT ROWID;',
  ],
  [
    'ALTER TABLE children ADD plans_known_from TEXT;',
    'UPDATE children SET plans_known_from = ?;',
    'CREATE TABLE past_plans (child_id TEXT NOT NULL REFERENCES children (id) ON DELETE CASCADE, kind TEXT NOT NULL, until_day TEXT NOT NULL, plan TEXT NOT NULL, PRIMARY KEY (child_id, kind, until_day)) WITHOUT ROWID;',
    'ALTER TABLE runs ADD cheer_due INTEGER NOT NULL DEFAULT 0;',
    'ALTER TABLE runs ADD repeated INTEGER NOT NULL DEFAULT 0;',
    'UPDATE runs SET completed_at = NULL WHERE stars = 0;',
    'ALTER TABLE closed_tasks ADD skipped_at INTEGER;',
    "ALTER TABLE closed_tasks ADD outcome TEXT NOT NULL DEFAULT 'done';",
    "UPDATE closed_tasks SET outcome = 'deleted' WHERE stars = 0;",

    'ALTER TABLE children ADD photo TEXT;',
    'ALTER TABLE children ADD voice_language TEXT;',
    'ALTER TABLE tasks ADD photo TEXT;',
    'ALTER TABLE tasks ADD voice TEXT;',

    'ALTER TABLE tasks ADD weekdays INTEGER NOT NULL DEFAULT 127;',
    'ALTER TABLE tasks ADD with_grown_up INTEGER NOT NULL DEFAULT 0;',
    'ALTER TABLE routines ADD other_times TEXT;',
    'ALTER TABLE routines ADD show_time_left INTEGER NOT NULL DEFAULT 0;',
    'CREATE TABLE days_off (id TEXT PRIMARY KEY NOT NULL, position INTEGER NOT NULL, child_id TEXT REFERENCES children (id) ON DELETE CASCADE, first_day TEXT NOT NULL, last_day TEXT NOT NULL, runs_like INTEGER) WITHOUT ROWID;',

    'CREATE TABLE rewards (id TEXT PRIMARY KEY NOT NULL, position INTEGER NOT NULL, title TEXT NOT NULL, picture TEXT NOT NULL, photo TEXT, cost INTEGER NOT NULL, for_everyone INTEGER NOT NULL) WITHOUT ROWID;',
    'CREATE TABLE reward_children (reward_id TEXT NOT NULL REFERENCES rewards (id) ON DELETE CASCADE, child_id TEXT NOT NULL REFERENCES children (id) ON DELETE CASCADE, PRIMARY KEY (reward_id, child_id)) WITHOUT ROWID;',
    'CREATE TABLE goals (child_id TEXT PRIMARY KEY NOT NULL REFERENCES children (id) ON DELETE CASCADE, reward_id TEXT NOT NULL REFERENCES rewards (id) ON DELETE CASCADE) WITHOUT ROWID;',
    'CREATE TABLE redemptions (id TEXT PRIMARY KEY NOT NULL, child_id TEXT NOT NULL REFERENCES children (id) ON DELETE CASCADE, reward_id TEXT NOT NULL, title TEXT NOT NULL, picture TEXT NOT NULL, photo TEXT, cost INTEGER NOT NULL, redeemed_at INTEGER NOT NULL, cheer_due INTEGER NOT NULL) WITHOUT ROWID;',
    'CREATE INDEX redemptions_by_time ON redemptions (child_id, redeemed_at);',
    'CREATE INDEX runs_by_child ON runs (child_id, stars, completed_at);',
    'CREATE INDEX calm_sessions_by_day ON calm_sessions (child_id, day);',
  ],
  [
    "ALTER TABLE routines ADD name TEXT NOT NULL DEFAULT '';",
    'ALTER TABLE routines ADD name_key TEXT;',
    "ALTER TABLE routines ADD picture TEXT NOT NULL DEFAULT 'star';",
    'ALTER TABLE routines ADD tint TEXT;',
    'ALTER TABLE routines ADD position INTEGER NOT NULL DEFAULT 0;',
    'ALTER TABLE routines ADD starts_day INTEGER NOT NULL DEFAULT 0;',
    'ALTER TABLE tasks ADD title_key TEXT;',
    'ALTER TABLE closed_tasks ADD title_key TEXT;',
    'ALTER TABLE rewards ADD title_key TEXT;',
    'ALTER TABLE redemptions ADD title_key TEXT;',
    'ALTER TABLE children ADD misses_seen TEXT;',
    'ALTER TABLE runs ADD growth_unseen INTEGER NOT NULL DEFAULT 0;',
    'ALTER TABLE closed_tasks ADD repeated_at INTEGER;',
    'ALTER TABLE calm_sessions ADD ended_at INTEGER;',
    'ALTER TABLE days_off ADD last_day_only TEXT;',
    'ALTER TABLE redemptions ADD ends_goal INTEGER NOT NULL DEFAULT 0;',

    'ALTER TABLE routines ADD photo TEXT;',
    'ALTER TABLE routines ADD by_hand INTEGER NOT NULL DEFAULT 0;',
    'ALTER TABLE routines ADD remind INTEGER NOT NULL DEFAULT 0;',
    'ALTER TABLE routines ADD deleted INTEGER NOT NULL DEFAULT 0;',
    'ALTER TABLE closed_tasks ADD away TEXT;',
    'ALTER TABLE runs ADD kept_stars TEXT;',
    'ALTER TABLE runs ADD stars_unseen INTEGER NOT NULL DEFAULT 0;',
    'CREATE INDEX runs_unseen ON runs (stars_unseen) WHERE stars_unseen > 0;',
    'CREATE TABLE first_then (child_id TEXT PRIMARY KEY NOT NULL REFERENCES children (id) ON DELETE CASCADE, day TEXT NOT NULL, first_picture TEXT NOT NULL, first_photo TEXT, then_picture TEXT NOT NULL, then_photo TEXT, first_done_at INTEGER) WITHOUT ROWID;',

    'ALTER TABLE children ADD nudge INTEGER NOT NULL DEFAULT 0;',
    'ALTER TABLE children ADD is_older INTEGER NOT NULL DEFAULT 0;',
    'ALTER TABLE tasks ADD known INTEGER NOT NULL DEFAULT 0;',
    'CREATE TABLE chosen_places (child_id TEXT NOT NULL REFERENCES children (id) ON DELETE CASCADE, number INTEGER NOT NULL, place TEXT NOT NULL, PRIMARY KEY (child_id, number)) WITHOUT ROWID;',
    'CREATE TABLE chosen_things (child_id TEXT NOT NULL REFERENCES children (id) ON DELETE CASCADE, parcel INTEGER NOT NULL, thing TEXT NOT NULL, PRIMARY KEY (child_id, parcel)) WITHOUT ROWID;',

    "INSERT INTO settings (name, value) SELECT 'hadOnlyEnglish', 'true' FROM children LIMIT 1;",
  ],
];

/**
 * Runs every pending migration, and sets the version, in one ordinary transaction. The plugin's own
 * upgrade is not used: on the web it swallows failures and turns foreign keys off, unlike on phones.
 */
export async function migrate(
  connection: Connection,
  today: Day,
  migrations: readonly (readonly string[])[] = MIGRATIONS,
): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version;');
  if (!row) throw new OpenFailure('unreadable');
  if (row.user_version > migrations.length) throw new OpenFailure('newerVersion');
  if (row.user_version === migrations.length) return;
  const from = row.user_version;
  async function* pending(): AsyncGenerator<Statement[]> {
    for (let format = from + 1; format <= migrations.length; format++) {
      yield (migrations[format - 1] ?? []).map((statement) =>
        statement.includes('?') ? sql(statement, today) : sql(statement),
      );
      // A new database has no rows.
      if (from === 0) continue;
      const { REWRITES } = await import('../../models/formats/upgrades');
      for (const rewrite of REWRITES[format] ?? []) yield* updatesFor(connection.query, rewrite);
    }
  }
  await connection
    .write([sql(`PRAGMA user_version = ${migrations.length};`)], { more: pending() })
    .catch((cause: unknown) => {
      throw new OpenFailure(upgradeProblemOf(cause), cause);
    });
}

/** One update for each distinct value that changes, since years of history repeat a few titles. */
async function* updatesFor(query: Query, rewrite: Rewrite): AsyncGenerator<Statement[]> {
  const { table, reads } = rewrite;
  if (reads.length === 0) return;
  const rows = await query<StoredRow>(`SELECT DISTINCT ${reads.join(', ')} FROM ${table};`);
  const updates = rows.flatMap((row) => {
    const changes = Object.entries(rewrite.changes(row)).filter(
      ([name, value]) => value !== (row[name] ?? null),
    );
    if (changes.length === 0) return [];
    return sql(
      `UPDATE ${table} SET ${changes.map(([name]) => `${name} = ?`).join(', ')} WHERE ${reads.map((name) => `${name} IS ?`).join(' AND ')};`,
      ...changes.map(([, value]) => value),
      ...reads.map((name) => row[name] ?? null),
    );
  });
  if (updates.length > 0) yield updates;
}
