import type { PICTURE_LIST } from './picture-list';

type KeysOfEach<T> = T extends unknown ? keyof T : never;

/** The key of a bundled picture. Keys are stored, so none is ever renamed or removed. */
export type Picture = KeysOfEach<(typeof PICTURE_LIST)[keyof typeof PICTURE_LIST]>;
