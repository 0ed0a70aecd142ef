import type { Size } from '../media/photo';

export const PAPERS = ['a4', 'letter'] as const;
export type Paper = (typeof PAPERS)[number];

/** Upright, in points: 72 to the inch. */
export const PAPER_SIZES: Readonly<Record<Paper, Size>> = {
  a4: { width: 595.28, height: 841.89 },
  letter: { width: 612, height: 792 },
};

const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** The paper that is sold in the region of a language tag such as `es-MX`. A tag with no region gets A4. */
export function paperFor(languageTag: string): Paper {
  const region = /^[a-z]{2,3}(?:[-_][a-z]{4})?[-_]([a-z]{2})(?![a-z\d])/i.exec(languageTag)?.[1];
  return LETTER_REGIONS.includes(region?.toUpperCase() ?? '') ? 'letter' : 'a4';
}
