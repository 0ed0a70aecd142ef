import { describe, expect, it } from 'vitest';
import { MINUTE } from '../day';
import { at, finishedRun, routine, startRun, task } from '../examples.fixture';
import { gardenRunsAt, starsOn } from './earnings';
import { canSkip, changeTimer, finishTask, isAtIt, isOnLastStep, nextStep, resumeRun, skipTask } from './run';
import { starsOf } from './run-record';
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

  it('resets the timer of a skipped task, and keeps its step and the time', () => {
    const timed = changeTimer(
      start(task('A', { timerSeconds: 60, steps: ['1', '2'] }), task('B')),
      'A',
      startTimer,
      now,
    );
    expect(timed.queue[0].timer.state).toBe('running');
    const back = finishTask(skipTask(nextStep(timed, 'A', 0, now), 'A', now), 'B', now);
    expect(back.queue[0]).toMatchObject({ step: 1, timer: { state: 'ready' }, skippedAt: now });
  });

  it('pays for three steps once, after the last', () => {
    const first = start(task('A', { stars: 2, steps: ['1', '2', '3'] }));
    expect(finishTask(first, 'A', now)).toBe(first);
    const second = nextStep(first, 'A', 0, now);
    expect(nextStep(second, 'A', 0, now)).toBe(second);
    const third = nextStep(second, 'A', 1, now);
    expect([first, second, third].map(({ queue }) => isOnLastStep(queue[0]))).toEqual([false, false, true]);
    expect(starsOf(third)).toBe(0);
    expect(starsOf(finishTask(third, 'A', now))).toBe(2);
  });

  it('has the child at it for 30 minutes from a tap, and from being resumed', () => {
    const run = finishTask(start(task('A'), task('B')), 'A', now);
    expect([29, 30].map((minutes) => isAtIt(run, now + minutes * MINUTE))).toEqual([true, false]);
    expect(isAtIt(resumeRun(run, now + 60 * MINUTE), now + 89 * MINUTE)).toBe(true);
  });

  it.each([
    ['Done', (run, time) => finishTask(nextStep(run, 'A', 0, now), 'A', time)],
    ['Next', (run, time) => nextStep(run, 'A', 0, time)],
    ['Skip', (run, time) => skipTask(run, 'A', time)],
  ])('counts those 30 minutes afresh from a %s', (_, tap) => {
    const later = now + 20 * MINUTE;
    const run = tap(start(task('A', { steps: ['1', '2'] }), task('B')), later);
    expect([29, 30].map((minutes) => isAtIt(run, later + minutes * MINUTE))).toEqual([true, false]);
  });

  it('has the child at it while a timer runs, and when it chimes', () => {
    const run = changeTimer(start(task('A', { timerSeconds: 3600 })), 'A', startTimer, now);
    expect([59, 61, 90].map((minutes) => isAtIt(run, now + minutes * MINUTE))).toEqual([true, true, false]);
  });
});

describe('earnings', () => {
  const [sunday, first, second] = [
    finishedRun(routine('morning'), '2027-01-10', now - 1440 * MINUTE),
    finishedRun(routine('morning'), '2027-01-11', now),
    finishedRun(routine('bedtime', {}, [task('A', { stars: 3 })]), '2027-01-11', now + MINUTE),
  ];

  it("count only the day's own stars", () => {
    expect([sunday, first].map((run) => starsOn(run, [sunday, first, second]))).toEqual([2, 5]);
  });

  it('give each run the garden that it made, even if its cheer comes late', () => {
    const at = (run) => gardenRunsAt(run, { stars: 7, gardenRuns: 3 }, [sunday, first, second]);
    expect([first, second].map(at)).toEqual([2, 3]);
  });
});
