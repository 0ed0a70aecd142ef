import { readdirSync } from 'node:fs';

export const SCREEN_SIZES = {
  'small-phone': { width: 320, height: 568 },
  'small-phone-sideways': { width: 568, height: 320 },
  phone: { width: 390, height: 844 },
  'phone-sideways': { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  'tablet-sideways': { width: 1180, height: 820 },
};

export type Look = (name: string) => Promise<void>;

/** A tour stops at every screen and state on its way, for a check or a picture. Each file in `e2e/tours/` has some. */
const files = await Promise.all(
  readdirSync(`${import.meta.dirname}/../tours`).map((file) => import(`../tours/${file}`)),
);

export const CHILD_TOURS = Object.assign({}, ...files.map(({ childTours }) => childTours));
export const GROWN_UP_TOURS = Object.assign({}, ...files.map(({ grownUpTours }) => grownUpTours));
