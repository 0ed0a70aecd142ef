import * as v from 'valibot';
import { type Day, dayOf, type Instant, shiftDay } from '../day';
import type { StoredRow } from '../formats/stored-row';
import { FORMAT } from '../formats/format';
import { Refusal } from '../refusal';
import { ownerOf } from '../settings/settings';
import { t } from '../words';
import { instant, type Table, TABLES } from './backup-rows';
import { UNREAD } from './losses';
import {
  APP,
  damaged,
  hash,
  HEADING,
  LISTED,
  listedMedia,
  MANIFESTS,
  parsedManifest,
  refuseOverLimit,
  type ZipKind,
} from './zip-kind';

// docs/backup.md describes this format.

/** The first format that had backups. */
export const OLDEST_FORMAT = 2;
const REMINDER_DAYS = 30;

export const BACKUP: ZipKind = {
  manifest: MANIFESTS.backup,
  format: FORMAT,
  maxBytes: 1024 ** 3,
  // Each file is held in memory in its turn.
  maxFileBytes: 32 * 1024 ** 2,
  // A zip without the 64-bit extension counts its files in 16 bits.
  maxFiles: 65_000,
  wrongFile: () =>
    t(
      'This file is not a Children Routine backup. Choose the zip file that “Back up” made. Nothing was changed.',
    ),
  otherKind: () =>
    t(
      'This is a routine, not a backup. To add it, open “Routines”, then “Add routine”, then “Add from file”. Nothing was changed.',
    ),
  several: () => t('This zip holds more than one backup. Zip just one of them. Nothing was changed.'),
  tooLarge: () =>
    t(
      'This file is over the limit: a backup unpacks to at most 1 GB, with no file over 32 MB. Nothing was changed.',
    ),
  tooLargeToMake: () =>
    t('There is more than a backup can hold (1 GB). Remove some photos or voice-overs, then try again.'),
  newer: (release) =>
    t(
      'This backup is from a newer release, Children Routine {release}. Update the app to restore it. Nothing was changed.',
      { release },
    ),
};

export function nothingReadable(): Refusal {
  return new Refusal(
    t('The data is too damaged for any child to be read. Restore an earlier backup, or start again.'),
  );
}

const WHOLE = v.object({
  ...HEADING.entries,
  format: v.pipe(v.number(), v.integer(), v.minValue(OLDEST_FORMAT)),
  createdAt: instant,
  pages: v.array(v.object({ table: v.picklist(TABLES), ...LISTED })),
  media: listedMedia,
  unread: v.optional(v.array(v.picklist(UNREAD))),
  checksum: hash,
});

export type Manifest = v.InferOutput<typeof WHOLE>;
export type Contents = Omit<Manifest, 'checksum'>;

export function newContents(release: string, createdAt: Instant): Contents {
  return { app: APP, format: FORMAT, release, createdAt, pages: [], media: [] };
}

/** The text that the manifest's checksum is taken of. */
export function summedText({ format, release, createdAt, pages, media }: Contents): string {
  const files = [
    ...pages.map(({ table, sha256 }) => `${table} ${sha256}`),
    ...media.map(({ name, sha256 }) => `${name} ${sha256}`),
  ];
  return [format, release, createdAt, ...files].join('\n');
}

export function pagePath(table: string, index: number): string {
  return `tables/${String(index + 1).padStart(4, '0')}-${table}.json`;
}

export function backupFileName(createdAt: Instant): string {
  return `${APP}-backup-${dayOf(createdAt)}.zip`;
}

/** `release` is the one that is running. */
export function checkedManifest(text: string, release: string): Manifest {
  const value = parsedManifest(BACKUP, text, release);
  if (!v.is(WHOLE, value)) throw damaged(t('its list of contents is not complete'));
  const sizes = [...value.pages, ...value.media].map(({ size }) => size);
  refuseOverLimit(BACKUP, sizes);
  return value;
}

/** `oldestUnsaved` is the day of the first run that no backup holds. */
export function isBackupDue(oldestUnsaved: Day | null, today: Day): boolean {
  return oldestUnsaved !== null && oldestUnsaved <= shiftDay(today, -REMINDER_DAYS);
}

/** Of the settings, only the family's leave the device or are taken from a file. */
export function travellingRows(table: Table, rows: readonly StoredRow[]): readonly StoredRow[] {
  return table === 'settings' ? rows.filter(({ name }) => ownerOf(name) === 'family') : rows;
}
