import fc from 'fast-check';
import { expect, it } from 'vitest';
import { HOUR, MINUTE, SECOND } from '../day';
import { at, inZone } from '../examples.fixture';
import { isStalled, pauseTimer, READY_TIMER, startTimer, timeLeft, timerPhase } from './timer';

const LENGTH = 2 * MINUTE;
const running = startTimer(READY_TIMER, LENGTH, 0);

it('waits for a tap', () => {
  expect(timeLeft(READY_TIMER, LENGTH, HOUR)).toBe(LENGTH);
});

it('has 30 s of two minutes left at 90 s, and is up at two', () => {
  expect(timeLeft(running, LENGTH, 90 * SECOND)).toBe(30 * SECOND);
  expect([LENGTH - 1, LENGTH].map((now) => timerPhase(running, LENGTH, now))).toEqual(['running', 'up']);
});

it('starts again from the top once it is up', () => {
  expect(timeLeft(startTimer(running, LENGTH, HOUR), LENGTH, HOUR)).toBe(LENGTH);
});

it('ends as usual when the tap to pause it comes just too late', () => {
  expect(pauseTimer(running, LENGTH, LENGTH + 100)).toBe(running);
});

it('keeps its remainder while paused', () => {
  const resumed = startTimer(pauseTimer(running, LENGTH, 30 * SECOND), LENGTH, HOUR);
  expect(timeLeft(resumed, LENGTH, HOUR + 10 * SECOND)).toBe(80 * SECOND);
});

it('never shows more than its length when the clock is set back, and can run on', () => {
  expect(timeLeft(running, LENGTH, -HOUR)).toBe(LENGTH);
  expect([-HOUR, 0].map((now) => isStalled(running, LENGTH, now))).toEqual([true, false]);
  expect(timerPhase(startTimer(running, LENGTH, -HOUR), LENGTH, LENGTH - HOUR)).toBe('up');
});

it('stays between zero and its length through any taps and clock changes', () => {
  const taps = fc.array(
    fc.tuple(fc.constantFrom(startTimer, pauseTimer), fc.integer({ min: -HOUR, max: HOUR })),
  );
  fc.assert(
    fc.property(taps, (steps) => {
      let timer = READY_TIMER;
      for (const [change, now] of steps) {
        expect(timeLeft(timer, LENGTH, now)).toBeGreaterThanOrEqual(0);
        expect(timeLeft(timer, LENGTH, now)).toBeLessThanOrEqual(LENGTH);
        timer = change(timer, LENGTH, now);
      }
    }),
    { seed: 15 },
  );
});

inZone('America/New_York', () => {
  it('ten minutes from 01:55 end at 03:05 when the clocks go forward', () => {
    expect(startTimer(READY_TIMER, 10 * MINUTE, at('2027-03-14 01:55'))).toEqual({
      state: 'running',
      endsAt: at('2027-03-14 03:05'),
    });
  });
});
