import type { Day } from '../../models/day';
import { withCurrentWords } from '../../models/routines/task';
import type { Earnings } from '../../models/runs/earnings';
import { closedAs, type ClosedTask, type Run, starsOf } from '../../models/runs/run';
import { withCurrentTitle } from '../../models/supplied-title';
import { type Query, sql, type Statement, upsert } from './sql';

/** The tasks still to do. */
type Place = Pick<Run, 'queue'>;

type RunRow = Omit<Run, 'queue' | 'closed' | 'cheerDue' | 'repeated'> & {
  id: number;
  place: string | null;
  cheerDue: number;
  repeated: number;
};
type ClosedRow = Omit<ClosedTask, 'skipped'> & { runId: number; skipped: number };

const RUN_ID = 'SELECT id FROM runs WHERE day = ? AND child_id = ? AND kind = ?';

export async function readRuns(query: Query, from: Day, to: Day): Promise<Run[]> {
  const runs = await query<RunRow>(
    'SELECT id, child_id AS childId, day, kind AS routineId, started_at AS startedAt, touched_at AS touchedAt, completed_at AS completedAt, place, cheer_due AS cheerDue, repeated FROM runs WHERE day BETWEEN ? AND ?;',
    from,
    to,
  );
  const closed = await query<ClosedRow>(
    'SELECT run_id AS runId, task_id AS id, title, title_key AS titleKey, stars, skipped, skipped_at AS skippedAt, outcome, closed_at AS closedAt FROM closed_tasks WHERE run_id IN (SELECT id FROM runs WHERE day BETWEEN ? AND ?) ORDER BY position;',
    from,
    to,
  );
  return runs.map(({ id, place, ...run }) => ({
    ...run,
    cheerDue: run.cheerDue === 1,
    repeated: run.repeated === 1,
    queue: place === null ? [] : (JSON.parse(place) as Place).queue.map(withCurrentWords),
    closed: closed.flatMap(({ runId, ...task }) =>
      runId === id ? { ...withCurrentTitle(task), skipped: task.skipped === 1 } : [],
    ),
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
export function writeRun(before: Run | undefined, after: Run): Statement[] {
  const key = { day: after.day, child_id: after.childId, kind: after.routineId };
  const reopened = before?.closed.filter(({ id }) => !closedAs(after, id)) ?? [];
  const closed = after.closed.filter(({ id }) => !(before && closedAs(before, id)));
  return [
    upsert('runs', key, {
      // Format 1 requires this column, which nothing reads.
      window_end: 0,
      started_at: after.startedAt,
      touched_at: after.touchedAt,
      completed_at: after.completedAt,
      stars: starsOf(after),
      place: after.queue.length === 0 ? null : JSON.stringify({ queue: after.queue } satisfies Place),
      cheer_due: Number(after.cheerDue),
      repeated: Number(after.repeated),
    }),
    ...reopened.map(({ id }) =>
      sql(`DELETE FROM closed_tasks WHERE task_id = ? AND run_id = (${RUN_ID});`, id, ...Object.values(key)),
    ),
    ...closed.map((task) =>
      sql(
        `INSERT INTO closed_tasks (run_id, position, task_id, title, title_key, stars, skipped, skipped_at, outcome, closed_at) SELECT id, (SELECT COALESCE(MAX(position) + 1, 0) FROM closed_tasks WHERE run_id = run.id), ?, ?, ?, ?, ?, ?, ?, ? FROM (${RUN_ID}) AS run;`,
        task.id,
        task.title,
        task.titleKey,
        task.stars,
        Number(task.skipped),
        task.skippedAt,
        task.outcome,
        task.closedAt,
        ...Object.values(key),
      ),
    ),
  ];
}
