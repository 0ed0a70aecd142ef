import type { Day } from '../../models/day';
import { withCurrentWords } from '../../models/routines/task';
import type { Earnings } from '../../models/runs/earnings';
import { type ClosedTask, type RunRecord, starsOf, unseenStarsOf } from '../../models/runs/run-record';
import { withCurrentTitle } from '../../models/supplied-title';
import { type Query, sql, type SqlValue, type Statement, upsert } from './sql';

type Place = Pick<RunRecord, 'tasks' | 'excused' | 'window'>;

type RunRow = Omit<
  RunRecord,
  keyof Place | 'closed' | 'uncheered' | 'repeated' | 'growthUnseen' | 'keptStars'
> & {
  keptStars: string | null;
  id: number;
  place: string | null;
  uncheered: number;
  repeated: number;
  growthUnseen: number;
};
type ClosedRow = Omit<ClosedTask, 'skipped' | 'away'> & {
  runId: number;
  skipped: number;
  away: string | null;
};

const RUN_ID = 'SELECT id FROM runs WHERE day = ? AND child_id = ? AND kind = ?';

/** The runs of some days, and those of any other whose stars a child has yet to be shown. */
export function readCurrentRuns(query: Query, from: Day, to: Day): Promise<RunRecord[]> {
  const ids =
    'SELECT id FROM runs WHERE day BETWEEN ? AND ? UNION SELECT id FROM runs WHERE stars_unseen > 0';
  return readRunsWhere(query, `id IN (${ids})`, from, to);
}

export async function readRunsWhere(
  query: Query,
  where: string,
  ...values: SqlValue[]
): Promise<RunRecord[]> {
  const [runs, closed] = await Promise.all([
    query<RunRow>(
      `SELECT id, child_id AS childId, day, kind AS routineId, started_at AS startedAt, touched_at AS touchedAt, completed_at AS grownAt, growth_unseen AS growthUnseen, place, cheer_due AS uncheered, repeated, kept_stars AS keptStars FROM runs WHERE ${where};`,
      ...values,
    ),
    query<ClosedRow>(
      `SELECT run_id AS runId, task_id AS id, title, title_key AS titleKey, stars, skipped, skipped_at AS skippedAt, outcome, closed_at AS closedAt, repeated_at AS repeatedAt, away FROM closed_tasks WHERE run_id IN (SELECT id FROM runs WHERE ${where}) ORDER BY position;`,
      ...values,
    ),
  ]);
  return runs.map(({ id, place, ...run }) => ({
    ...run,
    uncheered: run.uncheered === 1,
    growthUnseen: run.growthUnseen === 1,
    repeated: run.repeated === 1,
    keptStars: JSON.parse(run.keptStars ?? '[]') as RunRecord['keptStars'],
    ...placeOf(place),
    closed: closed.filter(({ runId }) => runId === id).map(closedOf),
  }));
}

/** The sums that `earningsAfter` keeps up to date, over all of history. */
export async function readEarnings(query: Query): Promise<Map<string, Earnings>> {
  const rows = await query<Earnings & { childId: string }>(
    'SELECT child_id AS childId, SUM(stars) AS stars, COUNT(completed_at) AS gardenRuns FROM runs GROUP BY child_id;',
  );
  return new Map(rows.map(({ childId, ...earnings }) => [childId, earnings]));
}

/** `before` is the run as stored, if it is. */
export function writeRun(before: RunRecord | undefined, after: RunRecord): Statement[] {
  const key = { day: after.day, child_id: after.childId, kind: after.routineId };
  const reopened = before?.closed.filter((task) => !after.closed.includes(task)) ?? [];
  const closed = after.closed.filter((task) => !before?.closed.includes(task));
  return [
    upsert('runs', key, {
      // Format 1 requires this column, which nothing reads.
      window_end: 0,
      started_at: after.startedAt,
      touched_at: after.touchedAt,
      completed_at: after.grownAt,
      growth_unseen: Number(after.growthUnseen),
      stars: starsOf(after),
      stars_unseen: unseenStarsOf(after),
      kept_stars: after.keptStars.length > 0 ? JSON.stringify(after.keptStars) : null,
      place:
        after.tasks.length === 0
          ? null
          : JSON.stringify({
              tasks: after.tasks,
              excused: after.excused,
              window: after.window,
            } satisfies Place),
      cheer_due: Number(after.uncheered),
      repeated: Number(after.repeated),
    }),
    // That a mark was seen is held in memory even when it cannot be saved, so it may be ahead of its row.
    ...after.closed
      .filter((task) => task.away?.seen && !closed.includes(task))
      .map(({ id, away }) =>
        sql(
          `UPDATE closed_tasks SET away = ? WHERE task_id = ? AND run_id = (${RUN_ID});`,
          JSON.stringify(away),
          id,
          ...Object.values(key),
        ),
      ),
    ...reopened.map(({ id }) =>
      sql(`DELETE FROM closed_tasks WHERE task_id = ? AND run_id = (${RUN_ID});`, id, ...Object.values(key)),
    ),
    ...closed.map((task) =>
      sql(
        `INSERT INTO closed_tasks (run_id, position, task_id, title, title_key, stars, skipped, skipped_at, outcome, closed_at, repeated_at, away) SELECT id, (SELECT COALESCE(MAX(position) + 1, 0) FROM closed_tasks WHERE run_id = run.id), ?, ?, ?, ?, ?, ?, ?, ?, ?, ? FROM (${RUN_ID}) AS run;`,
        task.id,
        task.title,
        task.titleKey,
        task.stars,
        Number(task.skipped),
        task.skippedAt,
        task.outcome,
        task.closedAt,
        task.repeatedAt,
        task.away && JSON.stringify(task.away),
        ...Object.values(key),
      ),
    ),
  ];
}

function closedOf({ runId: _, ...task }: ClosedRow): ClosedTask {
  return {
    ...withCurrentTitle(task),
    skipped: task.skipped === 1,
    away: JSON.parse(task.away ?? 'null') as ClosedTask['away'],
  };
}

function placeOf(json: string | null): Place {
  const place: Place = json === null ? { tasks: [], excused: [] } : (JSON.parse(json) as Place);
  return { ...place, tasks: place.tasks.map(withCurrentWords) };
}
