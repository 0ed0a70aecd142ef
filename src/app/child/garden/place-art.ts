import type { Place, Thing } from '../../../models/garden/place-list';
import type { Tint } from '../../../models/routines/routine';
import type { Rest, Way } from './place-layout';

const lightOf = (tint?: Tint): string => (tint === 'bedtime' ? 'night' : 'day');

export function thingPicture(thing: Thing): string {
  return `places/things/${thing}.svg`;
}

/** A small picture that stands for a place. It is 4 by 3, and its middle can be cropped to a square. */
export function placePicture(place: Place, tint?: Tint): string {
  return `places/${place}/small-${lightOf(tint)}.svg`;
}

export function backdropPicture(place: Place, way: Way, tint: Tint): string {
  return `places/${place}/${way}-${lightOf(tint)}.svg`;
}

export function restPicture(rest: Rest): string {
  return `places/rests/${rest}.svg`;
}
