import type { Choices } from '../../../models/garden/choices';
import { journeyAfter } from '../../../models/garden/places';
import type { Tint } from '../../../models/routines/routine';
import { ART } from '../../art';
import { backdropPicture, thingPicture } from './place-art';

/** The pictures that a tap on Garden shows, and the coming Routine Complete. No other place's are fetched before they are shown. */
export function partsOfPlace(runs: number, choices: Choices, tint: Tint): string[] {
  const { album, current, parcel } = journeyAfter(runs, choices);
  const visit = current ?? album.at(-1);
  const way = innerWidth > innerHeight ? 'wide' : 'tall';
  return [
    ...(visit ? [backdropPicture(visit.place, way, tint), ...visit.things.map(thingPicture)] : []),
    ...(current ? [backdropPicture(current.place, 'wide', tint)] : []),
    ...(current?.chosen ? [thingPicture(current.chosen)] : []),
    ART.parcel(parcel.opened),
    ART.garden('album'),
  ];
}
