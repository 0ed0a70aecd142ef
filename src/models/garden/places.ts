import { minBy, sortBy } from 'es-toolkit/array';
import { type Choices, NO_CHOICES } from './choices';
import { isPlaceToChoose, type Parcel, parcelAfter, PARCELS_PER_PLACE } from './parcel';
import { type Place, PLACES, SPOTS, type Thing } from './place-list';

// What is taken for a child is worked out and never stored. So these rules, and the order of the
// list that they read, are part of the stored format: a change would alter albums that exist.

/** One stay at a place. */
export interface Visit {
  /** From 0 for the one after the first garden. */
  readonly number: number;
  readonly place: Place;
  /** By spot. */
  readonly things: readonly Thing[];
}

export interface CurrentVisit extends Visit {
  /** What the parcel can hold. With no choice it is the first, which the child has had less often. */
  readonly onOffer: readonly Thing[];
  readonly chosen: Thing | null;
}

/** All that follows the first garden. */
export interface Journey {
  /** The full places, oldest first. */
  readonly album: readonly Visit[];
  /** Null while the child can still choose it. No place is shown until then, since it could yet be another. */
  readonly current: CurrentVisit | null;
  /** The places to choose from, while there is no current one. */
  readonly onOffer: readonly Place[];
  readonly parcel: Parcel;
}

/** `runs` must have filled the first garden. */
export function journeyAfter(runs: number, choices: Choices): Journey {
  const parcel = parcelAfter(runs);
  const album: Visit[] = [];
  while (album.length < Math.floor(parcel.number / PARCELS_PER_PLACE)) {
    const place = chosenPlace(album, choices) ?? longestAgo(album);
    album.push({ number: album.length, place, things: thingsAt(place, album, choices) });
  }

  const spot = parcel.number % PARCELS_PER_PLACE;
  const onOffer = placesLeft(album);
  const place = chosenPlace(album, choices) ?? (isPlaceToChoose(runs, NO_CHOICES) ? null : longestAgo(album));
  if (!place) return { album, current: null, onOffer, parcel };

  const things = thingsOnOffer(place, album)[spot] ?? [];
  const current = {
    number: album.length,
    place,
    things: thingsAt(place, album, choices).slice(0, spot),
    onOffer: things,
    chosen: things.find((thing) => thing === choices.things[parcel.number]) ?? null,
  };
  return { album, current, onOffer: [], parcel };
}

/** A place is chosen once, and before its first thing has come. */
export function canChoosePlace({ album, onOffer }: Journey, number: number, place: Place): boolean {
  return number === album.length && onOffer.includes(place);
}

/** A child can change their mind about a parcel until it opens. */
export function canChooseThing({ current, parcel }: Journey, number: number, thing: Thing): boolean {
  return number === parcel.number && !!current?.onOffer.includes(thing);
}

/** The album from front to back. The first garden is at the front, and is no visit. */
export function pagesOf(journey: Journey | null): (Visit | undefined)[] {
  return journey ? [undefined, ...journey.album] : [];
}

/** Where the newest thing stands, once there is one. */
export function latestVisitOf({ album, current }: Journey): Visit | undefined {
  return current?.things.length ? current : album.at(-1);
}

/** Each place comes once in a round. */
function placesLeft(album: readonly Visit[]): Place[] {
  const round = album.slice(album.length - (album.length % PLACES.length));
  return PLACES.filter((place) => !round.some((visit) => visit.place === place));
}

function chosenPlace(album: readonly Visit[], choices: Choices): Place | undefined {
  return placesLeft(album).find((place) => place === choices.places[album.length]);
}

function longestAgo(album: readonly Visit[]): Place {
  const places = album.map(({ place }) => place);
  return minBy(placesLeft(album), (place) => places.lastIndexOf(place)) ?? PLACES[0];
}

/** By spot, with the thing that has stood there less often first. */
function thingsOnOffer(place: Place, album: readonly Visit[]): Thing[][] {
  const earlier = album.filter((visit) => visit.place === place);
  return SPOTS[place].map((pair, spot) =>
    sortBy(
      pair.map((thing) => ({ thing, times: earlier.filter(({ things }) => things[spot] === thing).length })),
      ['times'],
    ).map(({ thing }) => thing),
  );
}

/** What would fill the place that follows `album`. */
function thingsAt(place: Place, album: readonly Visit[], choices: Choices): Thing[] {
  return thingsOnOffer(place, album).flatMap((things, spot) => {
    const chosen = choices.things[album.length * PARCELS_PER_PLACE + spot];
    return things.find((thing) => thing === chosen) ?? things.slice(0, 1);
  });
}
