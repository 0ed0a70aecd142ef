import type { Choices } from './choices';
import { FULL_GARDEN_RUNS } from './garden';

export const RUNS_PER_PARCEL = 6;
export const PARCELS_PER_PLACE = 12;

const PLACES_IN_ROUND = 6;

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

/** A place can be chosen until its first thing comes, unless it is the last that its round has left. */
export function isPlaceToChoose(runs: number, choices: Choices): boolean {
  const place = parcelAfter(runs).number / PARCELS_PER_PLACE;
  return place >= 0 && Number.isInteger(place) && (place + 1) % PLACES_IN_ROUND > 0 && !choices.places[place];
}
