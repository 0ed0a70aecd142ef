import { isEqual } from 'es-toolkit/predicate';
import { t } from '../words';
import { type Choices, NO_CHOICES } from './choices';
import { type Parcel, RUNS_PER_PARCEL } from './parcel';
import { PLACE_NAMES } from './place-list';
import type { Journey, Visit } from './places';

/** No visit stands for the first garden. */
export function nameOf(visit: Visit | undefined): string {
  return visit ? t(PLACE_NAMES[visit.place]) : t('First garden');
}

export function describeWait({ opened }: Parcel): string {
  return t('Opens in {count, plural, one {# routine} other {# routines}}', {
    count: RUNS_PER_PARCEL - opened,
  });
}

/** What a child is told on reaching their place. One who has never chosen anything may not know where their garden went. */
export function greetingsOf({ album, current }: Journey, choices: Choices, isOlder: boolean): string[] {
  if (current)
    return [
      nameOf(current),
      ...(isEqual(choices, NO_CHOICES)
        ? [t('Your first garden is in your album. Tap the book to see it.')]
        : []),
      ...(current.chosen ? [] : [t('Tap the parcel to choose what’s inside.')]),
    ];
  const invitation = t('Tap the parcel to choose a new place.');
  if (album.length === 0)
    return [isOlder ? t('Your garden is complete.') : t('Your garden is full!'), invitation];
  return [isOlder ? t('This place is complete.') : t('This place is full!'), invitation];
}
