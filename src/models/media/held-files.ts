import { type Day, dayOf, type Instant, MINUTE, minuteOfDay, shiftDay } from '../day';
import { NIGHT_END } from '../routines/schedule';

/** Longer than a child stays at a run after a tap, even with the longest timer. */
const AT_IT_AT_MOST = 120 * MINUTE;

/** The runs that can still be played: those of `firstDay` and later, and those tapped after `touchedAfter`. */
export interface PlayableRuns {
  readonly firstDay: Day;
  readonly touchedAfter: Instant;
}

/** Other runs keep their copies of tasks as history, and hold no file. */
export function playableRunsAt(now: Instant): PlayableRuns {
  const date = dayOf(now);
  return {
    firstDay: minuteOfDay(now) < NIGHT_END ? shiftDay(date, -1) : date,
    touchedAfter: now - AT_IT_AT_MOST,
  };
}

export function isPlayable(run: { readonly day: Day; readonly touchedAt: Instant }, now: Instant): boolean {
  const { firstDay, touchedAfter } = playableRunsAt(now);
  return run.day >= firstDay || run.touchedAt > touchedAfter;
}
