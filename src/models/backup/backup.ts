import * as v from 'valibot';
import { type Day, dayOf, type Instant, shiftDay } from '../day';
import type { StoredRow } from '../formats/stored-row';
import { FORMAT } from '../formats/format';
import { isMediaName, isPhoto } from '../media/media';
import { Refusal } from '../refusal';
import { ownerOf } from '../settings/settings';
import { msg, t } from '../words';
import { instant, type Table, TABLES } from './backup-rows';
import { UNREAD } from './losses';

// docs/backup.md describes this format.

/** The first format that had backups. */
export const OLDEST_FORMAT = 2;
export const MANIFEST = 'backup.json';
const APP = 'children-routine';

export const MAX_BACKUP_BYTES = 1024 ** 3;
/** Each file is held in memory in its turn. */
export const MAX_FILE_BYTES = 32 * 1024 ** 2;
/** A zip without the 64-bit extension counts its files in 16 bits. */
export const MAX_FILES = 65_000;
const REMINDER_DAYS = 30;

export const REFUSALS = {
  notABackup: msg(
    'This file is not a Children Routine backup. Choose the zip file that “Back up” made. Nothing was changed.',
  ),
  zipInZip: msg(
    'This zip has another zip inside it. Unpack it, and choose the one inside. Nothing was changed.',
  ),
  severalBackups: msg('This zip holds more than one backup. Zip just one of them. Nothing was changed.'),
  unreadable: msg(
    'The file could not be read. Save a copy of it on this device, and choose that. Nothing was changed.',
  ),
  cutShort: msg('This file is cut short. Download or copy it again. Nothing was changed.'),
  tooLarge: msg(
    'This file is over the limit: a backup unpacks to at most 1 GB, with no file over 32 MB. Nothing was changed.',
  ),
  unsafeName: msg(
    'This zip has a file name that leads outside it, such as “../”, so it is not safe. Nothing was changed.',
  ),
  locked: msg(
    'This zip has a password, or was packed in a way that the app cannot read. Zip it again plainly. Nothing was changed.',
  ),
  nothingReadable: msg(
    'The data is too damaged for any child to be read. Restore an earlier backup, or start again.',
  ),
  tooLargeToMake: msg(
    'There is more than a backup can hold (1 GB). Remove some photos or voice-overs, then try again.',
  ),
} as const;

export function refusal(cause: keyof typeof REFUSALS, options?: ErrorOptions): Refusal {
  return new Refusal(t(REFUSALS[cause]), options);
}

export function damaged(detail: string, options?: ErrorOptions): Refusal {
  return new Refusal(
    t('This backup has been altered or damaged: {detail}. Nothing was changed.', { detail }),
    options,
  );
}

const sha256 = v.pipe(v.string(), v.regex(/^[\da-f]{64}$/));
const file = { size: v.pipe(v.number(), v.safeInteger(), v.minValue(0)), sha256 };

/** What every release can read of any other's manifest. */
const HEADING = v.object({
  app: v.literal(APP),
  format: v.number(),
  release: v.pipe(v.string(), v.regex(/^\d{1,4}\.\d{1,4}\.\d{1,4}[\w.+-]{0,20}$/)),
});

const WHOLE = v.object({
  ...HEADING.entries,
  format: v.pipe(v.number(), v.integer(), v.minValue(OLDEST_FORMAT)),
  createdAt: instant,
  pages: v.array(v.object({ table: v.picklist(TABLES), ...file })),
  media: v.array(v.object({ name: v.pipe(v.string(), v.check(isMediaName)), ...file })),
  unread: v.optional(v.array(v.picklist(UNREAD))),
  checksum: sha256,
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

export function mediaPath(name: string): string {
  return `media/${name}`;
}

export function backupFileName(createdAt: Instant): string {
  return `${APP}-backup-${dayOf(createdAt)}.zip`;
}

/** `release` is the one that is running. */
export function checkedManifest(text: string, release: string): Manifest {
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson()), text);
  if (!parsed.success && text.includes(APP)) throw damaged(t('its list of contents cannot be read'));
  const value = parsed.output;
  if (!v.is(HEADING, value)) throw refusal('notABackup');
  if (value.format > FORMAT || value.release.localeCompare(release, 'en', { numeric: true }) > 0)
    throw new Refusal(
      t(
        'This backup is from a newer release, Children Routine {release}. Update the app to restore it. Nothing was changed.',
        { release: value.release },
      ),
    );
  if (!v.is(WHOLE, value)) throw damaged(t('its list of contents is not complete'));
  const sizes = [...value.pages, ...value.media].map(({ size }) => size);
  if (isOverLimit(sizes)) throw refusal('tooLarge');
  return value;
}

export function isOverLimit(sizes: readonly number[]): boolean {
  return (
    sizes.length > MAX_FILES ||
    sizes.some((size) => size > MAX_FILE_BYTES) ||
    sizes.reduce((sum, size) => sum + size, 0) > MAX_BACKUP_BYTES
  );
}

/** The folder inside a zip that holds the backup: none as it was made, and one or more once zipped again. */
export function backupFolder(paths: readonly string[]): string {
  if (paths.some((path) => /^\/|^\w:|(^|\/)\.\.(\/|$)/.test(path))) throw refusal('unsafeName');
  const [manifest, another] = paths.filter((path) => path.split('/').at(-1) === MANIFEST);
  if (manifest === undefined)
    throw refusal(paths.some((path) => /\.zip$/i.test(path)) ? 'zipInZip' : 'notABackup');
  if (another !== undefined) throw refusal('severalBackups');
  return manifest.slice(0, -MANIFEST.length);
}

/** `oldestUnsaved` is the day of the first run that no backup holds. */
export function isBackupDue(oldestUnsaved: Day | null, today: Day): boolean {
  return oldestUnsaved !== null && oldestUnsaved <= shiftDay(today, -REMINDER_DAYS);
}

export function describeMedia(names: readonly string[]): string | null {
  const photos = names.filter(isPhoto).length;
  const voices = names.length - photos;
  if (names.length === 0) return null;
  if (voices === 0) return t('With {photos, plural, one {# photo} other {# photos}}.', { photos });
  if (photos === 0) return t('With {voices, plural, one {# voice-over} other {# voice-overs}}.', { voices });
  return t(
    'With {photos, plural, one {# photo} other {# photos}} and {voices, plural, one {# voice-over} other {# voice-overs}}.',
    { photos, voices },
  );
}

/** Of the settings, only the family's leave the device or are taken from a file. */
export function travellingRows(table: Table, rows: readonly StoredRow[]): readonly StoredRow[] {
  return table === 'settings' ? rows.filter(({ name }) => ownerOf(name) === 'family') : rows;
}
