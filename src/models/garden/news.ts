import { maxBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { type Message, msg, t } from '../words';
import type { Choices } from './choices';
import { FULL_GARDEN_RUNS, gardenAfter } from './garden';
import { isPlaceToChoose, parcelAfter, PARCELS_PER_PLACE, RUNS_PER_PARCEL } from './parcel';

/** Smallest first. */
const NEWS_TYPES = ['none', 'watered', 'opening', 'nearlyOpen', 'grew', 'opened', 'filled'] as const;
export type NewsType = (typeof NEWS_TYPES)[number];

export interface News {
  readonly type: NewsType;
  /** How many runs there were once it had happened. */
  readonly runs: number;
}

/** The biggest thing that the runs from `before` up to `after` did, and the latest of its kind. */
export function newsBetween(before: number, after: number): News {
  const each = range(before + 1, after + 1).map((runs) => ({ type: typeOfRun(runs), runs }));
  return maxBy(each.reverse(), ({ type }) => NEWS_TYPES.indexOf(type)) ?? { type: 'none', runs: after };
}

function typeOfRun(runs: number): NewsType {
  if (runs <= FULL_GARDEN_RUNS) return gardenAfter(runs).waterings > 0 ? 'watered' : 'grew';
  const { number, opened } = parcelAfter(runs);
  if (opened > 0) return opened === RUNS_PER_PARCEL - 1 ? 'nearlyOpen' : 'opening';
  return number % PARCELS_PER_PLACE === 0 ? 'filled' : 'opened';
}

const WORDS: Record<NewsType, readonly [younger: Message, older: Message]> = {
  none: [msg('You did it!'), msg('That’s everything.')],
  watered: [msg('You watered your garden!'), msg('You watered your garden.')],
  grew: [msg('Your garden grew!'), msg('Your garden grew.')],
  opening: [msg('Your parcel opened a little!'), msg('Your parcel opened a bit more.')],
  nearlyOpen: [msg('Your parcel is nearly open!'), msg('Your parcel is nearly open.')],
  opened: [msg('Look what was in your parcel!'), msg('Your parcel is open.')],
  filled: [
    msg('You filled this place! It’s in your album.'),
    msg('This place is complete. It’s in your album.'),
  ],
};

/** The news, and any choice of place, of which a child who follows only the big button would never learn. */
export function describeGrowth(before: number, after: number, choices: Choices, isOlder: boolean): string {
  const news = t(WORDS[newsBetween(before, after).type][isOlder ? 1 : 0]);
  return isPlaceToChoose(after, choices) ? `${news} ${t('You can choose a new place in Garden.')}` : news;
}

/** For a run that was done again, which grows nothing. */
export function describeRepeat(isOlder: boolean): string {
  return isOlder ? t('You went through it again.') : t('You did it again!');
}
