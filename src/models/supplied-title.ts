import { PICTURE_TITLES } from './pictures/picture';
import { OLDER_TITLES } from './routines/older-titles';
import { msg, t } from './words';

// A title that the app supplied is stored with its key, and follows the app's language until it is edited.

const TITLES = {
  ...PICTURE_TITLES,
  ...OLDER_TITLES,
  'step-top': msg('Your top'),
  'routine-morning': msg('Morning'),
  'routine-after-school': msg('After school'),
  'routine-bedtime': msg('Bedtime'),
  'routine-homework': msg('Homework'),
  'routine-chores': msg('Weekend chores'),
  'routine-going-out': msg('Getting ready to go out'),
  'routine-toilet': msg('Using the toilet'),
  'routine-dentist': msg('Dentist’s visit'),
  'homework-things': msg('Get your things out'),
  'dentist-chair': msg('Sit in the chair'),
  'open-wide': msg('Open wide'),
};

/** Keys are stored, so none is ever renamed or removed. */
export type TitleKey = keyof typeof TITLES;

export const TITLE_KEYS = Object.keys(TITLES) as readonly TitleKey[];

export interface Titled {
  readonly title: string;
  /** Null for a title that a grown-up typed. */
  readonly titleKey: TitleKey | null;
}

export function suppliedTitle(titleKey: TitleKey): Titled {
  return { title: t(TITLES[titleKey]), titleKey };
}

/** What stored words read as in the app's language. */
export function currentWords(stored: string, key: TitleKey | null): string {
  return key ? t(TITLES[key]) : stored;
}

export function withCurrentTitle<T extends Titled>(titled: T): T {
  return { ...titled, title: currentWords(titled.title, titled.titleKey) };
}
