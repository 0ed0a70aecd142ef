import { sumBy } from 'es-toolkit/math';
import { MINUTE } from '../day';
import { MAX_TIMER_MINUTES } from '../routines/task';
import { ATTENTION_SPAN, type Run } from '../runs/run';
import { closedAs, doneIn } from '../runs/run-record';
import type { CalmVisit } from './stretch';

/** A longer wait between two taps than the longest timer can explain was a break. */
const LONGEST_GAP = MAX_TIMER_MINUTES * MINUTE + ATTENTION_SPAN;

/**
 * The milliseconds that each finished task was in front of the child, both goes at a skipped one together.
 * Calm Corner's minutes belong to no task. One that was done away from the device has no time, nor has one
 * that spans a break, a visit of unknown length or a clock set back.
 */
export function taskTimesOf(run: Run, calmVisits: readonly CalmVisit[]): Map<string, number> {
  const skips = [...run.closed, ...run.tasks.filter(({ id }) => !closedAs(run, id))].flatMap(
    ({ id, skippedAt }) => (skippedAt === null || skippedAt < run.startedAt ? [] : { id, at: skippedAt }),
  );
  const closings = run.closed.filter(
    ({ outcome, away, closedAt }) => (outcome === 'done' && !away) || closedAt >= run.startedAt,
  );
  const repeats = run.closed.flatMap(({ repeatedAt }) =>
    repeatedAt === null ? [] : { id: '', at: repeatedAt },
  );
  const taps = [...skips, ...repeats, ...closings.map(({ id, closedAt }) => ({ id, at: closedAt }))].sort(
    (a, b) => a.at - b.at,
  );
  const times = new Map<string, number>();
  taps.forEach(({ id, at }, index) => {
    const from = taps[index - 1]?.at ?? run.startedAt;
    const calm = calmVisits.filter(({ startedAt }) => startedAt >= from && startedAt < at);
    const gap = at - from - sumBy(calm, ({ startedAt, endedAt }) => Math.min(at, endedAt ?? NaN) - startedAt);
    times.set(id, (times.get(id) ?? 0) + (gap >= 0 && gap <= LONGEST_GAP ? gap : NaN));
  });
  const timed = doneIn(run).filter(({ away }) => !away);
  return new Map([...times].filter(([id, time]) => timed.some((task) => task.id === id) && time > 0));
}
