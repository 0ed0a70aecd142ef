import { describeClockTime } from '../day';
import type { PlannedTask } from '../routines/due';
import { isFinished, progressOf, type Run } from '../runs/run';
import { closedAs, hasBegun, lastDoneAt, type RunRecord } from '../runs/run-record';
import { t } from '../words';

export type TaskAction = 'doAgain' | 'letGo' | 'putBack';

/** A task as a grown-up sees it in Today or Yesterday. */
export interface TaskRow {
  readonly id: string;
  readonly title: string;
  readonly state: 'toDo' | 'done' | 'letGo';
  /** Like "Skipped at 07:31 · Done at 07:40". */
  readonly story: string;
  readonly action: TaskAction | null;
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
      const { skipped, skippedAt } = closed ?? run.tasks.find((task) => task.id === id) ?? {};
      const events = [
        skippedAt ? t('Skipped at {time}', { time: describeClockTime(skippedAt) }) : skipped && t('Skipped'),
        closed?.outcome === 'done' && t('Done at {time}', { time: describeClockTime(closed.closedAt) }),
        closed?.repeatedAt && t('Done again at {time}', { time: describeClockTime(closed.repeatedAt) }),
        closed?.outcome === 'letGo' && (when === 'today' ? t('Let go for today') : t('Let go')),
        waiting && (when === 'yesterday' ? t('Not done') : closed ? t('To do again') : t('To do')),
        waiting?.withGrownUp && t('With a grown-up'),
      ];
      const state = waiting ? 'toDo' : closed?.outcome === 'done' ? 'done' : 'letGo';
      return { id, title, state, story: events.filter(Boolean).join(' · '), action: null };
    });
}

/** How far a run that has begun has got. */
export function describeProgress(run: Run): string {
  const { done, total } = progressOf(run);
  if (isFinished(run)) return t('Finished at {time}', { time: describeClockTime(lastDoneAt(run)) });
  if (run.cutShort && done === total) return t('{done} done before the day off', { done });
  return t('{done} of {total} done', { done, total });
}
