import '@angular/compiler';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { LOOK_MS } from '../../models/taps/press';
import { TapGuard } from './tap-guard';

let guard: TapGuard;
beforeEach(() => {
  vi.useFakeTimers();
  guard = new TapGuard();
});
afterEach(() => void vi.useRealTimers());

function msUntilAwake() {
  let ms = 0;
  for (; guard.asleep() && ms < 5000; ms++) vi.advanceTimersByTime(1);
  return ms;
}

it('sleeps for 500 ms after a change, and for 700 ms after a new task or step', () => {
  guard.sleep();
  expect(msUntilAwake()).toBe(500);
  guard.sleep(LOOK_MS);
  expect(msUntilAwake()).toBe(700);
});

it.each([
  [499, 500],
  [500, 100],
])('a finger %i ms after the one that made a change leaves %i ms of sleep', (apart, left) => {
  guard.noteFingerDown();
  // The change comes as that finger lifts.
  vi.advanceTimersByTime(100);
  guard.sleep();
  vi.advanceTimersByTime(apart - 100);
  guard.noteFingerDown();
  expect(msUntilAwake()).toBe(left);
});
