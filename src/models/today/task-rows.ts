import { describeClockTime } from '../day';
import type { PlannedTask } from '../routines/due';
import type { Routine } from '../routines/routine';
import { type Progress, progressOf, type Run } from '../runs/run';
import { closedAs, hasBegun, keptFor, lastDoneAt, type RunRecord } from '../runs/run-record';
import { canUnmark } from '../runs/we-did-this';
import { dot, t } from '../words';

export type TaskAction = 'doAgain' | 'letGo' | 'putBack';

/** One routine on one day, as Today and Yesterday list it. */
export interface RoutineEntry {
  readonly routine: Routine;
  readonly run: Run;
  readonly summary: string;
  readonly tasks: readonly TaskRow[];
  /** What "We did this" marks for the whole routine. */
  readonly markable: readonly PlannedTask[];
}

/** A task as a grown-up sees it in Today or Yesterday. */
export interface TaskRow {
  readonly id: string;
  readonly title: string;
  readonly state: 'toDo' | 'done' | 'letGo';
  /** Like "Skipped at 07:31 · Done at 07:40". */
  readonly story: string;
  readonly action: TaskAction | null;
  /** What a tap on its circle does. */
  readonly tick: 'mark' | 'unmark' | null;
}

/**
 * What a run has closed and what it has `left`, in the order of the `planned` tasks, so that no row moves
 * under a finger when its state changes.
 */
export function taskRows(
  run: RunRecord,
  left: readonly PlannedTask[],
  planned: readonly Pick<PlannedTask, 'id'>[],
  when: 'today' | 'yesterday',
): TaskRow[] {
  const position = (id: string): number => planned.findIndex((task) => task.id === id);
  const isDeleted = (id: string): boolean =>
    hasBegun(run) ? run.tasks.some((task) => task.id === id && task.deleted) : position(id) < 0;
  const kept = run.closed.filter(
    ({ id, outcome }) => outcome === 'done' || (outcome === 'letGo' && !isDeleted(id)),
  );
  return [...new Map([...kept, ...left].map(({ id, title }) => [id, title]))]
    .sort(([a], [b]) => Number(position(a) < 0) - Number(position(b) < 0) || position(a) - position(b))
    .map(([id, title]) => {
      const closed = closedAs(run, id);
      const waiting = left.find((task) => task.id === id);
      const copy = run.tasks.find((task) => task.id === id);
      const { skipped, skippedAt } = closed ?? copy ?? {};
      const events = [
        skippedAt ? t('Skipped at {time}', { time: describeClockTime(skippedAt) }) : skipped && t('Skipped'),
        closed?.outcome === 'done' &&
          (closed.away
            ? t('Done away from the app')
            : t('Done at {time}', { time: describeClockTime(closed.closedAt) })),
        closed?.away &&
          copy?.withGrownUp &&
          when === 'today' &&
          t('Marked at {time}', { time: describeClockTime(closed.closedAt) }),
        closed?.repeatedAt && t('Done again at {time}', { time: describeClockTime(closed.repeatedAt) }),
        closed?.outcome === 'letGo' && (when === 'today' ? t('Let go for today') : t('Let go')),
        waiting &&
          (when === 'yesterday' || copy?.deletedLate
            ? t('Not done')
            : closed
              ? t('To do again')
              : t('To do')),
        waiting && copy?.deletedLate && t('Deleted since'),
        !closed && keptFor(run, id) && t('Its stars are kept'),
        waiting?.withGrownUp && t('With a grown-up'),
      ];
      const state = waiting ? 'toDo' : closed?.outcome === 'done' ? 'done' : 'letGo';
      const tick = !closed ? 'mark' : state === 'done' && canUnmark(run, id) ? 'unmark' : null;
      return { id, title, state, story: events.filter(Boolean).join(` ${dot()} `), action: null, tick };
    });
}

/** How far a run that has begun has got. What is to be done again stays done. */
export function firstProgressOf(run: Run): Progress {
  return progressOf({ ...run, queue: run.queue.filter(({ id }) => !closedAs(run, id)) });
}

export function describeProgress(run: Run): string {
  const { done, total } = firstProgressOf(run);
  if (run.complete) {
    const at = lastDoneAt(run);
    // A mark's time is not when the task was done.
    const isMark = run.closed.some(({ away, closedAt }) => away && closedAt === at);
    return isMark ? t('Finished|a routine') : t('Finished at {time}', { time: describeClockTime(at) });
  }
  if (run.cutShort && done === total) return t('{done} done before the day off', { done });
  return t('{done} of {total} done', { done, total });
}
