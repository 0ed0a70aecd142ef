/** The titles in the Older look's starter routines that no picture suggests. Keys are stored. */
export const OLDER_TITLES = {};
