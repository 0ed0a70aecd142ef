import type { Picture } from '../pictures/picture';

/** The steps of the starter "Get dressed". Format 1 stored them as bare text, so their words find their pictures. */
export const STARTER_STEPS: ReadonlyMap<string, Picture> = new Map([
  ['Underwear and socks', 'underwear-and-socks'],
  ['Your top', 'shirt'],
  ['Trousers or skirt', 'trousers-or-skirt'],
]);
