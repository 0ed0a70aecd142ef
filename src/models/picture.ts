import type { PICTURE_TITLES } from './picture-catalogue';

/** The key of a bundled picture. Keys are stored, so none is ever renamed or removed. */
export type Picture = keyof typeof PICTURE_TITLES;
