import type { Day } from '../../models/day';
import type { Earnings } from '../../models/earnings';
import { type ClosedTask, isFinished, type Run, starsOf } from '../../models/run';
import { READY_TIMER } from '../../models/timer';
import { type Query, sql, type Statement } from './sql';

/** Where the child is in an unfinished run. A finished one stores none, to keep history lean. */
type Place = Pick<Run, 'queue' | 'step' | 'timer'>;
const NO_PLACE: Place = { queue: [], step: 0, timer: READY_TIMER };

type RunRow = Omit<Run, keyof Place | 'closed'> & { id: number; place: string | null };
type ClosedRow = Omit<ClosedTask, 'skipped'> & { runId: number; skipped: number };

export async function readRuns(query: Query, from: Day, to: Day): Promise<Run[]> {
  const runs = await query<RunRow>(
    'SELECT id, child_id AS childId, day, kind, window_end AS windowEnd, started_at AS startedAt, touched_at AS touchedAt, completed_at AS completedAt, place FROM runs WHERE day BETWEEN ? AND ?;',
    from,
    to,
  );
  const closed = await query<ClosedRow>(
    'SELECT run_id AS runId, task_id AS id, title, stars, skipped, closed_at AS closedAt FROM closed_tasks WHERE run_id IN (SELECT id FROM runs WHERE day BETWEEN ? AND ?) ORDER BY position;',
    from,
    to,
  );
  return runs.map(({ id: runId, place, ...run }) => ({
    ...run,
    ...(place === null ? NO_PLACE : (JSON.parse(place) as Place)),
    closed: closed
      .filter((row) => row.runId === runId)
      .map(({ id, title, stars, skipped, closedAt }) => ({
        id,
        title,
        stars,
        skipped: skipped === 1,
        closedAt,
      })),
  }));
}

/** The sums that `earningsAfter` keeps up to date, over all of history. */
export async function readEarnings(query: Query): Promise<Map<string, Earnings>> {
  const rows = await query<Earnings & { childId: string }>(
    'SELECT child_id AS childId, SUM(stars) AS stars, SUM(completed_at IS NOT NULL AND stars > 0) AS gardenRuns FROM runs GROUP BY child_id;',
  );
  return new Map(rows.map(({ childId, ...earnings }) => [childId, earnings]));
}

/** A plain INSERT, so that the table itself refuses a second run for the day. */
export function insertRun(run: Run): Statement {
  return sql(
    'INSERT INTO runs (window_end, started_at, touched_at, completed_at, stars, place, day, child_id, kind) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?);',
    run.windowEnd,
    run.startedAt,
    ...progressOf(run),
    ...keyOf(run),
  );
}

export function updateRun(before: Run, after: Run): Statement[] {
  return [
    sql(
      'UPDATE runs SET touched_at = ?, completed_at = ?, stars = ?, place = ? WHERE day = ? AND child_id = ? AND kind = ?;',
      ...progressOf(after),
      ...keyOf(after),
    ),
    ...after.closed
      .slice(before.closed.length)
      .map((task, index) =>
        sql(
          'INSERT INTO closed_tasks (run_id, task_id, position, title, stars, skipped, closed_at) SELECT id, ?, ?, ?, ?, ?, ? FROM runs WHERE day = ? AND child_id = ? AND kind = ?;',
          task.id,
          before.closed.length + index,
          task.title,
          task.stars,
          Number(task.skipped),
          task.closedAt,
          ...keyOf(after),
        ),
      ),
  ];
}

function progressOf(run: Run): Statement['values'] {
  const place: Place = { queue: run.queue, step: run.step, timer: run.timer };
  return [run.touchedAt, run.completedAt, starsOf(run), isFinished(run) ? null : JSON.stringify(place)];
}

function keyOf({ day, childId, kind }: Run): Statement['values'] {
  return [day, childId, kind];
}
