/** What a child chose, as it was stored. A choice that does not fit is passed over. */
export interface Choices {
  /** By the place's number, from 0 for the one after the first garden. */
  readonly places: Readonly<Partial<Record<number, string>>>;
  /** By the parcel's number, from 0 and counting on through every place. */
  readonly things: Readonly<Partial<Record<number, string>>>;
}

export const NO_CHOICES: Choices = { places: {}, things: {} };
