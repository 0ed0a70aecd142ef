import * as v from 'valibot';
import { type Day, dayOf, type Instant, shiftDay } from '../day';
import { isMediaName, isPhoto } from '../media/media';
import { Refusal } from '../refusal';
import { countOf } from '../text';
import { instant, TABLES } from './backup-rows';

// docs/backup.md describes this format.

/** Rises with the database's format. */
export const BACKUP_FORMAT = 2;
export const MANIFEST = 'backup.json';
const APP = 'children-routine';

export const MAX_BACKUP_BYTES = 1024 ** 3;
/** Each file is held in memory in its turn. */
export const MAX_FILE_BYTES = 32 * 1024 ** 2;
/** A zip without the 64-bit extension counts its files in 16 bits. */
export const MAX_FILES = 65_000;
const REMINDER_DAYS = 30;

/** Never in a backup. */
export const PRIVATE_SETTINGS: readonly string[] = ['gate', 'pin', 'pinOffered', 'draft'];
/** A restore leaves these as the device has them. Consent to crash reports is not given by a file. */
export const DEVICE_SETTINGS: readonly string[] = [
  'gate',
  'pin',
  'pinOffered',
  'crashReports',
  'tipPendingSince',
  'installAdviceSeen',
];

const UNCHANGED = 'Nothing was changed.';

export const REFUSALS = {
  notABackup: `This file is not a Children Routine backup. Choose the zip file that “Back up” made. ${UNCHANGED}`,
  zipInZip: `This zip has another zip inside it. Unpack it, and choose the one inside. ${UNCHANGED}`,
  severalBackups: `This zip holds more than one backup. Zip just one of them. ${UNCHANGED}`,
  unreadable: `The file could not be read. Save a copy of it on this device, and choose that. ${UNCHANGED}`,
  cutShort: `This file is cut short. Download or copy it again. ${UNCHANGED}`,
  tooLarge: `This file is over the limit: a backup unpacks to at most 1 GB, with no file over 32 MB. ${UNCHANGED}`,
  unsafeName: `This zip has a file name that leads outside it, such as “../”, so it is not safe. ${UNCHANGED}`,
  locked: `This zip has a password, or was packed in a way that the app cannot read. Zip it again plainly. ${UNCHANGED}`,
  tooLargeToMake:
    'There is more than a backup can hold (1 GB). Remove some photos or voice-overs, then try again.',
} as const;

export function damaged(detail: string): Refusal {
  return new Refusal(`This backup has been altered or damaged: ${detail.replace(/\.$/, '')}. ${UNCHANGED}`);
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
  format: v.literal(BACKUP_FORMAT),
  createdAt: instant,
  pages: v.array(v.object({ table: v.picklist(TABLES), ...file })),
  media: v.array(v.object({ name: v.pipe(v.string(), v.check(isMediaName)), ...file })),
  checksum: sha256,
});

export type Manifest = v.InferOutput<typeof WHOLE>;
export type Contents = Omit<Manifest, 'checksum'>;

export function newContents(release: string, createdAt: Instant): Contents {
  return { app: APP, format: BACKUP_FORMAT, release, createdAt, pages: [], media: [] };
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
  if (!parsed.success && text.includes(APP)) throw damaged('its list of contents cannot be read');
  const value = parsed.output;
  if (!v.is(HEADING, value)) throw new Refusal(REFUSALS.notABackup);
  if (value.format > BACKUP_FORMAT || value.release.localeCompare(release, 'en', { numeric: true }) > 0)
    throw new Refusal(
      `This backup is from a newer release, Children Routine ${value.release}. Update the app to restore it. ${UNCHANGED}`,
    );
  if (!v.is(WHOLE, value)) throw damaged('its list of contents is not complete');
  const sizes = [...value.pages, ...value.media].map(({ size }) => size);
  if (isOverLimit(sizes)) throw new Refusal(REFUSALS.tooLarge);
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
  if (paths.some((path) => /^\/|^\w:|(^|\/)\.\.(\/|$)/.test(path))) throw new Refusal(REFUSALS.unsafeName);
  const [manifest, another] = paths.filter((path) => path.split('/').at(-1) === MANIFEST);
  if (manifest === undefined)
    throw new Refusal(paths.some((path) => /\.zip$/i.test(path)) ? REFUSALS.zipInZip : REFUSALS.notABackup);
  if (another !== undefined) throw new Refusal(REFUSALS.severalBackups);
  return manifest.slice(0, -MANIFEST.length);
}

/** `oldestUnsaved` is the day of the first run that no backup holds. */
export function isBackupDue(oldestUnsaved: Day | null, today: Day): boolean {
  return oldestUnsaved !== null && oldestUnsaved <= shiftDay(today, -REMINDER_DAYS);
}

export function describeMedia(names: readonly string[]): string {
  const photos = names.filter(isPhoto).length;
  return `With ${countOf(photos, 'photo')} and ${countOf(names.length - photos, 'voice-over')}.`;
}

export function describeDateAndTime(instant: Instant): string {
  return new Date(instant).toLocaleString(undefined, { dateStyle: 'long', timeStyle: 'short' });
}
