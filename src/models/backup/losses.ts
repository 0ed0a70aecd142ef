import { isPhoto } from '../media/media';
import { type Message, msg, t } from '../words';
import type { Table } from './backup-rows';

/** The tables, as a parent would group them. */
const PARTS = ['children', 'routines', 'rewards', 'settings', 'history'] as const;
export type Part = (typeof PARTS)[number];

/** What damage can take from a backup: a child with all that is theirs, or some of a part. */
export const UNREAD = ['wholeChild', ...PARTS] as const;
export type Unread = (typeof UNREAD)[number];

const PART_OF: Partial<Record<Table, Part>> = {
  children: 'children',
  routines: 'routines',
  tasks: 'routines',
  days_off: 'routines',
  first_then: 'routines',
  rewards: 'rewards',
  reward_children: 'rewards',
  goals: 'rewards',
  redemptions: 'rewards',
  settings: 'settings',
};

const SENTENCES: Record<Unread, Message> = {
  wholeChild: msg('At least one child could not be read, and is left out with all their routines and stars.'),
  children: msg('Some of a child’s details could not be read, and are left out.'),
  routines: msg('Some of the routines or tasks could not be read, and are left out.'),
  rewards: msg('Some of the rewards could not be read, and are left out.'),
  settings: msg('Some settings could not be read, and are left out.'),
  history: msg('Some of the history could not be read, and is left out. Stars may be missing with it.'),
};

/** What a backup lacks. */
export interface Losses {
  /** The parts that were damaged on the device. */
  readonly unread: readonly Unread[];
  /** The photos and recordings that its rows name, and that it does not hold. */
  readonly missingMedia: readonly string[];
}

export function partOf(table: Table): Part {
  return PART_OF[table] ?? 'history';
}

/** A sentence for each loss, and none for a whole backup. */
export function describeLosses({ unread, missingMedia }: Losses): string[] {
  return [
    ...UNREAD.filter((each) => unread.includes(each)).map((each) => t(SENTENCES[each])),
    ...describeMissingMedia(missingMedia),
  ];
}

export function describeMissingMedia(names: readonly string[]): string[] {
  const photos = names.filter(isPhoto).length;
  const voices = names.length - photos;
  return [
    photos > 0 && t('{photos, plural, one {# photo is} other {# photos are}} missing.', { photos }),
    voices > 0 && t('{voices, plural, one {# voice-over is} other {# voice-overs are}} missing.', { voices }),
  ].filter((sentence) => sentence !== false);
}
