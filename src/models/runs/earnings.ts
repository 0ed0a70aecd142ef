import { sumBy } from 'es-toolkit/math';
import type { Run } from './run';
import { type RunKey, type RunRecord, sameRun, starsOf, unseenStarsOf } from './run-record';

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

/** The stars of its day that the cheer for a run shows. Other runs' that the child has not seen wait for their own. */
export function starsOn(key: RunKey, runs: readonly Run[]): number {
  return sumBy(
    runs.filter(({ day }) => day === key.day),
    (run) => starsOf(run) - (sameRun(run, key) ? 0 : unseenStarsOf(run)),
  );
}

/** What showing a child the `unseen` runs adds to what they have been `shown`. */
export function earningsOnceShown(shown: Earnings, unseen: readonly Run[]): Earnings {
  return {
    stars: shown.stars + sumBy(unseen, unseenStarsOf),
    gardenRuns: shown.gardenRuns + unseen.filter(({ growthUnseen }) => growthUnseen).length,
  };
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
