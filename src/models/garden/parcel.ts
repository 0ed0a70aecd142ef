import { FULL_GARDEN_RUNS } from './garden';

export const RUNS_PER_PARCEL = 6;
export const PARCELS_PER_PLACE = 12;

export interface Parcel {
  /** From 0, counting on through every place. It is also how many things have come. */
  readonly number: number;
  /** How many runs have opened it a little: 0 to 5. */
  readonly opened: number;
}

/** The parcel that is opening. `runs` must have filled the first garden. */
export function parcelAfter(runs: number): Parcel {
  const since = runs - FULL_GARDEN_RUNS;
  return { number: Math.floor(since / RUNS_PER_PARCEL), opened: since % RUNS_PER_PARCEL };
}
