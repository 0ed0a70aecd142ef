import type { Look } from '../media/media';
import type { Picture } from '../pictures/picture';
import { refuseAny } from '../refusal';
import { t } from '../words';

export type Slot = 'first' | 'second';

/** What a grown-up has chosen for one side so far. */
export interface Chosen {
  readonly picture: Picture | null;
  readonly photo: string | null;
}

/** The pictures that are offered ahead of the rest. */
export const USUAL_PICTURES: Readonly<Record<Slot, readonly Picture[]>> = {
  first: [
    'shoes',
    'coat',
    'shirt',
    'toilet',
    'toothbrush',
    'dinner',
    'bath',
    'toy-box',
    'pencil',
    'car',
    'doctor',
    'dentist',
  ],
  second: [
    'slide',
    'park',
    'ball',
    'blocks',
    'paints',
    'story',
    'television',
    'game',
    'snack',
    'ice-cream',
    'music',
    'scooter',
  ],
};

/** Null until something has been chosen. A star stands in for a photo that goes missing. */
export function chosenLook({ picture, photo }: Chosen): Look | null {
  return (picture ?? photo) ? { picture: picture ?? 'star', photo } : null;
}

export function firstThenProblem({ first, second }: Readonly<Record<Slot, Chosen>>): string | null {
  if (!chosenLook(first)) return t('Choose a picture or photo for First.');
  return chosenLook(second) ? null : t('Choose a picture or photo for Then.');
}

export function checkedLooks(first: Chosen, second: Chosen): [Look, Look] {
  refuseAny(firstThenProblem({ first, second }));
  return [chosenLook(first), chosenLook(second)] as [Look, Look];
}
