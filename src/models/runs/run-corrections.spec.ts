import { describe, expect, it } from 'vitest';
import { agendaOf } from '../agenda/agenda';
import { at, finishedRun, routine, startRun, task } from '../examples.fixture';
import { WEEKEND } from '../routines/schedule';
import { NEW_STEP } from '../routines/task';
import { afterCheer, changeTimer, finishTask, isFinished, nextStep, progressOf, skipTask } from './run';
import {
  doAgain,
  letGo,
  pendingChanges,
  putBack,
  startNow,
  useChanges,
  withTaskDeleted,
  withTaskUndeleted,
} from './run-corrections';
import { closedAs, endedWithRepeat, starsOf } from './run-record';
import { runOf } from './run-tasks';
import { startTimer } from './timer';

const [DAY, now] = ['2027-01-11', at('2027-01-11 07:30')];
const [A, B, C] = [task('A', { stars: 3 }), task('B'), task('C')];
const morning = (...tasks) => routine('morning', {}, tasks);
const start = (...tasks) => startRun(morning(...tasks), DAY, now);
const afterEdit = (run, edited) => runOf(edited, DAY, [run], now);
const titles = (run) => run.queue.map(({ title }) => title).join('');
const finishAll = (run) => run.queue.reduce((each, { id }) => finishTask(each, id, now), run);

describe('an edit', () => {
  it('reaches a run until its first Done, even one that replaces every task', () => {
    const emptied = afterEdit(start(A, B), morning());
    expect([isFinished(emptied), emptied.grownAt, emptied.cheerDue]).toEqual([false, null, false]);
    expect(titles(afterEdit(emptied, morning(C)))).toBe('C');
  });

  it("keeps the child's skips and step", () => {
    const stepped = task('B', { steps: ['1', '2'] });
    const run = nextStep(skipTask(start(A, stepped), 'A', now), 'B', 0, now);
    expect(afterEdit(run, morning(A, stepped, C)).queue).toMatchObject([
      { id: 'B', step: 1 },
      { id: 'C' },
      { id: 'A', skipped: true },
    ]);
  });

  it.each([
    ['the first is removed', 'bcd', 'b'],
    ['one is added', 'xabcd', 'b'],
    ['it is moved', 'acdb', 'b'],
    ['it is removed', 'acd', 'c'],
    ['all after the first are removed', 'a', 'a'],
  ])('leaves the child on their step when %s', (_, after, step) => {
    const dress = (ids) => task('Dress', { steps: [...ids].map((id) => ({ ...NEW_STEP, id, text: id })) });
    const unbegun = nextStep(start(dress('abcd')), 'Dress', 0, now);
    const begun = nextStep(finishTask(start(A, dress('abcd')), 'A', now), 'Dress', 0, now);
    const shown = [afterEdit(unbegun, morning(dress(after))), useChanges(begun, morning(A, dress(after)))];
    expect(shown.map(({ queue: [{ steps, step }] }) => steps[step].id)).toEqual([step, step]);
  });

  it('leaves a child on the first step that they are looking at, and starts a later task from its first', () => {
    const stepped = (id, ids) => task(id, { steps: [...ids].map((id) => ({ ...NEW_STEP, id, text: id })) });
    const run = afterEdit(
      start(stepped('X', 'ab'), stepped('Y', 'ab')),
      morning(stepped('X', 'ba'), stepped('Y', 'ba')),
    );
    expect(run.queue.map(({ steps, step }) => steps[step].id)).toEqual(['a', 'b']);
  });

  it('of the times leaves a begun run in the lead', () => {
    const later = routine('morning', { startTime: '10:00', endTime: '11:00', weekdays: WEEKEND }, [A, B]);
    const { lead } = agendaOf([later], [finishTask(start(A, B), 'A', now)], at(`${DAY} 08:30`));
    expect([lead.state, titles(lead.offer.run)]).toEqual(['start', 'B']);
  });

  it('waits after the first Done, unless the changes are used today', () => {
    const edited = morning(A, { ...B, title: 'b' }, C);
    const run = afterEdit(finishTask(start(A, B), 'A', now), edited);
    expect([titles(run), pendingChanges(run, edited).hasChanges]).toEqual(['B', true]);
    const used = useChanges(run, edited);
    expect([titles(used), pendingChanges(used, edited).hasChanges, starsOf(used)]).toEqual(['bC', false, 3]);
  });

  it('can bring a new task to a run that is finished', () => {
    const run = afterCheer(finishAll(start(A)), now);
    expect([
      pendingChanges(run, morning(A)).hasChanges,
      pendingChanges(run, morning(A, B)).hasChanges,
    ]).toEqual([false, true]);
    expect(useChanges(run, morning(A, B))).toMatchObject({ queue: [{ id: 'B' }], grownAt: now });
  });
});

describe('deleting a task', () => {
  const deleted = withTaskDeleted(finishTask(start(A, B), 'A', now), 'B', false);

  it('finishes the run if it was the last, and keeps the stars of a finished one', () => {
    expect([starsOf(withTaskDeleted(deleted, 'A', false)), deleted.grownAt, deleted.cheerDue]).toEqual([
      3,
      now,
      true,
    ]);
  });

  it('can be undone after "Use changes today"', () => {
    const run = withTaskDeleted(finishTask(start(A, B, C), 'A', now), 'B', false);
    expect(titles(withTaskUndeleted(useChanges(run, morning(A, { ...C, title: 'c' })), 'B', now))).toBe('Bc');
  });

  it('once the time is over changes nothing, until the run is started again', () => {
    const run = withTaskDeleted(finishTask(start(A, B, C), 'A', now), 'B', true);
    expect([run, startNow(run, now), withTaskUndeleted(startNow(run, now), 'B', now)].map(titles)).toEqual([
      'BC',
      'C',
      'BC',
    ]);
  });

  it('can be undone: the task then pays, and the garden keeps only growth that was shown', () => {
    const undone = withTaskUndeleted(deleted, 'B', now);
    expect([titles(undone), undone.grownAt, starsOf(finishAll(undone))]).toEqual(['B', null, 4]);
    expect(withTaskUndeleted(afterCheer(deleted, now), 'B', now)).toMatchObject({
      complete: false,
      grownAt: now,
    });
  });
});

describe('Not today', () => {
  it('lets the routine finish without the task or its stars', () => {
    const run = finishAll(letGo(start(A, B), 'A', now));
    expect([isFinished(run), starsOf(run), progressOf(run)]).toEqual([true, 1, { done: 1, total: 1 }]);
  });

  it('for every task is no finished routine', () => {
    const run = letGo(start(A), 'A', now);
    expect([isFinished(run), run.grownAt]).toEqual([false, null]);
  });

  it('outlives an edit, and can be taken back', () => {
    const run = afterEdit(letGo(start(A, B), 'A', now), morning(A, B, C));
    expect(titles(run)).toBe('BC');
    expect(starsOf(finishAll(putBack(run, morning(A, B, C), 'A', now)))).toBe(5);
  });

  it('and Put back pause the timer that the child had gone on to', () => {
    const tasks = [A, task('B', { timerSeconds: 60 })];
    const run = changeTimer(letGo(start(...tasks), 'A', now), 'B', startTimer, now);
    expect(putBack(run, morning(...tasks), 'A', now + 20_000).queue[1].timer).toEqual({
      state: 'paused',
      leftMs: 40_000,
    });
  });

  it('and Put back leave the task next, on its step', () => {
    const tasks = [A, task('B', { steps: ['1', '2'] }), C];
    const run = nextStep(finishTask(start(...tasks), 'A', now), 'B', 0, now);
    expect(putBack(letGo(run, 'B', now), morning(...tasks), 'B', now)).toEqual(run);
  });
});

describe('Do again', () => {
  const all = morning(A, B, C);
  const first = afterCheer(finishedRun(all, DAY, now), now);

  it('pays and grows nothing twice, takes nothing back, and is recorded', () => {
    const again = doAgain(first, all, [A, B], now + 1);
    expect([titles(again), starsOf(again), again.grownAt]).toEqual(['AB', 5, now]);
    expect(finishAll(again)).toMatchObject({ grownAt: now, cheerDue: true, repeated: true });
    expect(closedAs(finishTask(again, 'A', now + 2), 'A')).toEqual({
      ...closedAs(first, 'A'),
      repeatedAt: now + 2,
    });
  });

  it("plays in the routine's order, however the tasks were picked", () => {
    for (const picks of [
      [A, B, C],
      [C, A, B],
    ])
      expect(titles(picks.reduce((run, task) => doAgain(run, all, [task], now), first))).toBe('ABC');
  });

  it('and then Not today is no reason to cheer', () => {
    expect(letGo(doAgain(first, all, [A], now), 'A', now)).toEqual(first);
  });

  it('goes in front of the task in hand, whose timer waits', () => {
    const run = changeTimer(
      finishTask(start(A, task('B', { timerSeconds: 60 })), 'A', now),
      'B',
      startTimer,
      now,
    );
    expect(doAgain(run, all, [A], now + 20_000).queue).toMatchObject([
      { id: 'A' },
      { timer: { leftMs: 40_000 } },
    ]);
  });

  it('does not hold back the garden, even if the repeat is never done', () => {
    const run = skipTask(doAgain(finishTask(start(A, B), 'A', now), all, [A], now), 'A', now);
    expect(finishTask(run, 'B', now).grownAt).toBe(now);
  });
});

it('says that a run was done again only when its latest Done was a repeat', () => {
  const cheered = afterCheer(finishAll(letGo(start(A, B), 'B', now)), now);
  const repeated = afterCheer(finishTask(doAgain(cheered, morning(A, B), [A], now), 'A', now + 1), now);
  const putBackAndDone = finishTask(putBack(repeated, morning(A, B), 'B', now), 'B', now + 2);
  expect([cheered, repeated, putBackAndDone].map(endedWithRepeat)).toEqual([false, true, false]);
  expect(starsOf(putBackAndDone)).toBe(4);
});
