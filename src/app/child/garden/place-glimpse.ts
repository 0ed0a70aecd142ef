import type { Choices } from '../../../models/garden/choices';
import { THING_NAMES } from '../../../models/garden/place-list';
import { journeyAfter, latestVisitOf } from '../../../models/garden/places';
import type { Tint } from '../../../models/routines/routine';
import { t } from '../../../models/words';
import { ART } from '../../art';
import { backdropPicture, thingPicture } from './place-art';

/** The pictures with which other screens hint at a child's place. */
export interface Glimpse {
  /** The empty place as it is drawn for a wide screen. Null while it is yet to be chosen. */
  readonly backdrop: string | null;
  readonly parcel: string;
  /** Newest first. */
  readonly things: readonly string[];
  /** What the child chose for the parcel. */
  readonly chosen: string | null;
  /** The thing that came last, which can be in the place before. */
  readonly latest: { readonly picture: string; readonly name: string; readonly backdrop: string } | null;
}

export function glimpseOf(runs: number, choices: Choices, tint: Tint = 'morning'): Glimpse {
  const journey = journeyAfter(runs, choices);
  const { current, parcel } = journey;
  const visit = latestVisitOf(journey);
  const thing = visit?.things.at(-1);
  return {
    backdrop: current && backdropPicture(current.place, 'wide', tint),
    parcel: ART.parcel(parcel.opened),
    things: current?.things.map(thingPicture).reverse() ?? [],
    chosen: current?.chosen ? thingPicture(current.chosen) : null,
    latest:
      visit && thing
        ? {
            picture: thingPicture(thing),
            name: t(THING_NAMES[thing]),
            backdrop: backdropPicture(visit.place, 'wide', tint),
          }
        : null,
  };
}
