import { describe, expect, it } from 'vitest';
import { at, finishedRun, routine, startRun, task } from '../examples.fixture';
import {
  afterCheer,
  changeTimer,
  feedsGarden,
  finishTask,
  isFinished,
  nextStep,
  progressOf,
  skipTask,
  starsOf,
} from './run';
import { afterEdit, differsFrom, doAgain, dropTask, restoreTask } from './run-corrections';
import { withTasks } from './run-tasks';
import { startTimer } from './timer';

const [DAY, now] = ['2027-01-11', at('2027-01-11 07:30')];
const [A, B, C] = [task('A', { stars: 3 }), task('B'), task('C')];
const morning = (...tasks) => routine('morning', {}, tasks);
const start = (...tasks) => startRun(morning(...tasks), DAY, now);
const titles = (run) => run.queue.map(({ title }) => title).join('');
const finishAll = (run) => run.queue.reduce((each, { id }) => finishTask(each, id, now), run);

describe('an edit', () => {
  it('reaches a run until its first Done, even one that replaces every task', () => {
    const emptied = afterEdit(start(A, B), morning(), now);
    expect([isFinished(emptied), feedsGarden(emptied), emptied.cheerDue]).toEqual([false, false, false]);
    expect(titles(afterEdit(emptied, morning(C), now))).toBe('C');
  });

  it("keeps the child's skips and step", () => {
    const stepped = task('B', { steps: ['1', '2'] });
    const run = nextStep(skipTask(start(A, stepped), 'A', now), 'B', 0, now);
    expect(afterEdit(run, morning(A, stepped, C), now).queue).toMatchObject([
      { id: 'B', step: 1 },
      { id: 'C' },
      { id: 'A', skipped: true },
    ]);
  });

  it('waits after the first Done, unless the changes are used today', () => {
    const edited = morning(A, { ...B, title: 'b' }, C);
    const run = afterEdit(finishTask(start(A, B), 'A', now), edited, now);
    expect([titles(run), differsFrom(run, edited.tasks)]).toEqual(['B', true]);
    const used = withTasks(run, edited.tasks, now);
    expect([titles(used), differsFrom(used, edited.tasks), starsOf(used)]).toEqual(['bC', false, 3]);
  });
});

describe('deleting a task', () => {
  it('completes the run if it was the last, and keeps the stars of a finished one', () => {
    const run = afterEdit(finishTask(start(A, B), 'A', now), morning(), now);
    expect(run.closed.map(({ stars }) => stars)).toEqual([3, 0]);
    expect([feedsGarden(run), run.cheerDue]).toEqual([true, true]);
  });

  it('can be undone: the task then pays, and the garden keeps its one credit', () => {
    const deleted = afterEdit(finishTask(start(A, B), 'A', now), morning(A), now);
    const undone = afterEdit(deleted, morning(A, B), now + 1);
    expect([titles(undone), undone.completedAt]).toEqual(['B', now]);
    expect(starsOf(finishAll(undone))).toBe(4);
  });
});

describe('Not today', () => {
  it('lets the routine finish without the task or its stars', () => {
    const run = finishAll(dropTask(start(A, B), 'A', 'letGo', now));
    expect([isFinished(run), starsOf(run), progressOf(run)]).toEqual([true, 1, { done: 1, total: 1 }]);
  });

  it('for every task is no finished routine', () => {
    const run = dropTask(start(A), 'A', 'letGo', now);
    expect([isFinished(run), feedsGarden(run)]).toEqual([false, false]);
  });

  it('outlives an edit, and can be taken back', () => {
    const run = afterEdit(dropTask(start(A, B), 'A', 'letGo', now), morning(A, B, C), now);
    expect(titles(run)).toBe('BC');
    expect(starsOf(finishAll(restoreTask(run, A, 'letGo', now)))).toBe(5);
  });
});

describe('Do again', () => {
  it('pays and grows nothing twice, and takes nothing back', () => {
    const first = afterCheer(finishedRun(morning(A, B), DAY, now), now);
    const again = doAgain(first, [A, B], now + 1);
    expect([titles(again), starsOf(again), feedsGarden(again)]).toEqual(['AB', 4, true]);
    expect(finishAll(again)).toMatchObject({
      closed: first.closed,
      completedAt: now,
      cheerDue: true,
      repeated: true,
    });
  });

  it('goes in front of the task in hand, whose timer waits', () => {
    const run = changeTimer(
      finishTask(start(A, task('B', { timerSeconds: 60 })), 'A', now),
      'B',
      startTimer,
      now,
    );
    expect(doAgain(run, [A], now + 20_000).queue).toMatchObject([{ id: 'A' }, { timer: { leftMs: 40_000 } }]);
  });

  it('does not hold back the garden, even if the repeat is never done', () => {
    const run = skipTask(doAgain(finishTask(start(A, B), 'A', now), [A], now), 'A', now);
    expect(feedsGarden(finishTask(run, 'B', now))).toBe(true);
  });
});
