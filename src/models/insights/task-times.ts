import { HOUR, MINUTE, SECOND } from '../day';
import { MAX_TIMER_MINUTES } from '../routines/task';
import { ATTENTION_SPAN, closedAs, type Run } from '../runs/run';
import { countOf } from '../text';

/** A longer wait between two taps than the longest timer can explain was a break. */
const LONGEST_GAP = MAX_TIMER_MINUTES * MINUTE + ATTENTION_SPAN;

/**
 * The milliseconds that each finished task was in front of the child, both turns of a skipped one together.
 * A task that spans a break, or a clock set back, has no time.
 */
export function taskTimesOf(run: Run): Map<string, number> {
  const skips = [...run.closed, ...run.queue.filter(({ id }) => !closedAs(run, id))].flatMap(
    ({ id, skippedAt }) => (skippedAt === null || skippedAt < run.startedAt ? [] : { id, at: skippedAt }),
  );
  const closings = run.closed.filter(
    ({ outcome, closedAt }) => outcome === 'done' || closedAt >= run.startedAt,
  );
  const taps = [...skips, ...closings.map(({ id, closedAt }) => ({ id, at: closedAt }))].sort(
    (a, b) => a.at - b.at,
  );
  const times = new Map<string, number>();
  taps.forEach(({ id, at }, index) => {
    const turn = at - (taps[index - 1]?.at ?? run.startedAt);
    times.set(id, (times.get(id) ?? 0) + (turn >= 0 && turn <= LONGEST_GAP ? turn : NaN));
  });
  return new Map([...times].filter(([id, time]) => closedAs(run, id)?.outcome === 'done' && time > 0));
}

/** Like "40 seconds", "12 minutes" or "1 hour 5 minutes". */
export function describeDuration(duration: number): string {
  const seconds = Math.max(1, Math.round(duration / SECOND));
  if (seconds < MINUTE / SECOND) return countOf(seconds, 'second');
  const rounded = Math.round(duration / MINUTE) * MINUTE;
  const hours = Math.floor(rounded / HOUR);
  const minutes = (rounded % HOUR) / MINUTE;
  return [hours && countOf(hours, 'hour'), minutes && countOf(minutes, 'minute')].filter(Boolean).join(' ');
}
