import type { Day } from '../day';
import type { Run } from './run';
import { type RunRecord, starsOf } from './run-record';

/** What a child's whole history adds up to. */
export interface Earnings {
  readonly stars: number;
  readonly gardenRuns: number;
}

export const NO_EARNINGS: Earnings = { stars: 0, gardenRuns: 0 };

export function earningsAfter(earnings: Earnings, before: RunRecord, after: RunRecord): Earnings {
  return {
    stars: earnings.stars + starsOf(after) - starsOf(before),
    gardenRuns: earnings.gardenRuns + Number(after.grownAt !== null) - Number(before.grownAt !== null),
  };
}

export function starsOn(day: Day, runs: readonly Run[]): number {
  return runs.filter((run) => run.day === day).reduce((sum, run) => sum + starsOf(run), 0);
}

/**
 * How many runs the cheer for `run` shows: those that had fed the garden once it had. `runs` are the child's
 * recent ones. Other runs' growth that an undo could still take back is not among `shownRuns`, and stays out.
 */
export function gardenRunsAt(
  run: Run | undefined,
  { gardenRuns }: Earnings,
  runs: readonly Run[],
  shownRuns = gardenRuns,
): number {
  if (run?.growthUnseen && shownRuns < gardenRuns) return shownRuns + 1;
  const fedAt = run?.grownAt ?? Infinity;
  const later = runs.filter(({ day, grownAt }) => day === run?.day && (grownAt ?? 0) > fedAt);
  return shownRuns - later.filter(({ growthUnseen }) => !growthUnseen).length;
}
