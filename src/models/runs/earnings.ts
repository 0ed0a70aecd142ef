import type { Day } from '../day';
import { feedsGarden, type Run, starsOf } from './run';

/** What a child's whole history adds up to. */
export interface Earnings {
  readonly stars: number;
  readonly gardenRuns: number;
}

export const NO_EARNINGS: Earnings = { stars: 0, gardenRuns: 0 };

export function earningsAfter(earnings: Earnings, before: Run, after: Run): Earnings {
  return {
    stars: earnings.stars + starsOf(after) - starsOf(before),
    gardenRuns: earnings.gardenRuns + Number(feedsGarden(after)) - Number(feedsGarden(before)),
  };
}

export function starsOn(day: Day, runs: readonly Run[]): number {
  return runs.filter((run) => run.day === day).reduce((sum, run) => sum + starsOf(run), 0);
}

/** How many runs had fed the garden once `run` had. `runs` are the child's recent ones. */
export function gardenRunsAt(run: Run | undefined, { gardenRuns }: Earnings, runs: readonly Run[]): number {
  const fedAt = run?.completedAt ?? Infinity;
  return (
    gardenRuns - runs.filter(({ day, completedAt }) => day === run?.day && (completedAt ?? 0) > fedAt).length
  );
}
