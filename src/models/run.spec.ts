import { describe, expect, it } from 'vitest';
import { at, inEveryZone, routine, task } from './examples.fixture';
import {
  canSkip,
  changeTimer,
  dropTask,
  feedsGarden,
  finishTask,
  isFinished,
  isOnLastStep,
  isResumable,
  nextStep,
  skipTask,
  starsOf,
  startRun,
} from './run';
import { startTimer } from './timer';

const now = at('2027-01-11 07:30');
const start = (...tasks) => startRun(routine('morning', {}, tasks), '2027-01-11', now);

describe('a run', () => {
  it('moves a skipped task to the end, once', () => {
    const atC = finishTask(skipTask(start(task('A'), task('B'), task('C')), 'A', now), 'B', now);
    expect(atC.queue.map(({ id }) => id)).toEqual(['C', 'A']);
    const atA = skipTask(atC, 'C', now);
    expect(canSkip(atA)).toBe(false);
    expect(skipTask(atA, 'A', now)).toBe(atA);
  });

  it('does not skip the last task left', () => {
    expect(canSkip(finishTask(start(task('A'), task('B')), 'A', now))).toBe(false);
  });

  it('pays once for five taps, and leaves the next task alone', () => {
    let run = start(task('A', { stars: 2 }), task('B'));
    for (let tap = 0; tap < 5; tap++) run = finishTask(run, 'A', now);
    expect([starsOf(run), run.queue[0].id]).toEqual([2, 'B']);
  });

  it('resets the timer and step of a skipped task', () => {
    const timed = changeTimer(
      start(task('A', { timerSeconds: 60, steps: ['1', '2'] }), task('B')),
      'A',
      startTimer,
      now,
    );
    expect(timed.timer.state).toBe('running');
    const back = finishTask(skipTask(nextStep(timed, 'A', 0, now), 'A', now), 'B', now);
    expect(back).toMatchObject({ step: 0, timer: { state: 'ready' } });
  });

  it('pays for three steps once, after the last', () => {
    const first = start(task('A', { stars: 2, steps: ['1', '2', '3'] }));
    expect(finishTask(first, 'A', now)).toBe(first);
    const second = nextStep(first, 'A', 0, now);
    expect(nextStep(second, 'A', 0, now)).toBe(second);
    const third = nextStep(second, 'A', 1, now);
    expect([first, second, third].map(isOnLastStep)).toEqual([false, false, true]);
    expect(starsOf(third)).toBe(0);
    expect(starsOf(finishTask(third, 'A', now))).toBe(2);
  });

  it('completes when its last open task is deleted, keeping the stars of a finished one', () => {
    const run = dropTask(
      dropTask(finishTask(start(task('A', { stars: 3 }), task('B')), 'A', now), 'A', now),
      'B',
      now,
    );
    expect(run.closed.map(({ stars }) => stars)).toEqual([3, 0]);
    expect(feedsGarden(run)).toBe(true);
  });

  it('earns no garden credit without a real Done', () => {
    const run = dropTask(start(task('A')), 'A', now);
    expect([isFinished(run), feedsGarden(run)]).toEqual([true, false]);
  });

  it('keeps its place when a later task is deleted', () => {
    const run = nextStep(start(task('A', { steps: ['1', '2'] }), task('B')), 'A', 0, now);
    expect(dropTask(run, 'B', now).step).toBe(1);
  });

  it('is not completed by a deletion after it has lapsed', () => {
    const run = finishTask(start(task('A'), task('B')), 'A', now);
    expect(dropTask(run, 'B', at('2027-01-12 12:00'))).toBe(run);
  });
});

inEveryZone(() => {
  it.each([
    ['its day', '21:00', '2027-01-11 19:00', '2027-01-11 23:59', '2027-01-12 00:00'],
    ['its window', '02:30', '2027-01-11 19:00', '2027-01-12 02:29', '2027-01-12 02:30'],
    ['two hours after its last tap', '21:00', '2027-01-11 23:58', '2027-01-12 01:57', '2027-01-12 01:58'],
  ])('a run can be resumed until the end of %s', (_, endTime, tap, last, lapsed) => {
    const run = finishTask(
      startRun(routine('bedtime', { endTime }), '2027-01-11', at('2027-01-11 19:00')),
      'A',
      at(tap),
    );
    expect([isResumable(run, at(last)), isResumable(run, at(lapsed))]).toEqual([true, false]);
  });
});
