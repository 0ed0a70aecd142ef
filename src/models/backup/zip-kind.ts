import * as v from 'valibot';
import { isMediaName } from '../media/media';
import { Refusal } from '../refusal';
import { msg, t } from '../words';

// What the app's two kinds of zip, backups and routine files, have in common.

export const APP = 'children-routine';
export const MANIFESTS = { backup: 'backup.json', routine: 'routine.json' } as const;

/** The limits of one kind of zip, and its words for what can be wrong with one. */
export interface ZipKind {
  readonly manifest: (typeof MANIFESTS)[keyof typeof MANIFESTS];
  /** The latest that this release reads. */
  readonly format: number;
  /** Unpacked. */
  readonly maxBytes: number;
  readonly maxFileBytes: number;
  readonly maxFiles: number;
  wrongFile(): string;
  otherKind(): string;
  several(): string;
  tooLarge(): string;
  tooLargeToMake(): string;
  newer(release: string): string;
}

const REFUSALS = {
  zipInZip: msg(
    'This zip has another zip inside it. Unpack it, and choose the one inside. Nothing was changed.',
  ),
  unreadable: msg(
    'The file could not be read. Save a copy of it on this device, and choose that. Nothing was changed.',
  ),
  cutShort: msg('This file is cut short. Download or copy it again. Nothing was changed.'),
  unsafeName: msg(
    'This zip has a file name that leads outside it, such as “../”, so it is not safe. Nothing was changed.',
  ),
  locked: msg(
    'This zip has a password, or was packed in a way that the app cannot read. Zip it again plainly. Nothing was changed.',
  ),
} as const;

export function refusal(cause: keyof typeof REFUSALS, options?: ErrorOptions): Refusal {
  return new Refusal(t(REFUSALS[cause]), options);
}

export function damaged(detail: string, options?: ErrorOptions): Refusal {
  return new Refusal(
    t('This file has been altered or damaged: {detail}. Nothing was changed.', { detail }),
    options,
  );
}

export const hash = v.pipe(v.string(), v.regex(/^[\da-f]{64}$/));
/** What a manifest says of each file. */
export const LISTED = { size: v.pipe(v.number(), v.safeInteger(), v.minValue(0)), sha256: hash };
export const listedMedia = v.array(v.object({ name: v.pipe(v.string(), v.check(isMediaName)), ...LISTED }));

export interface Listed {
  readonly size: number;
  readonly sha256: string;
}

/** What every release can read of any other's manifest. */
export const HEADING = v.object({
  app: v.literal(APP),
  format: v.number(),
  release: v.pipe(v.string(), v.regex(/^\d{1,4}\.\d{1,4}\.\d{1,4}[\w.+-]{0,20}$/)),
});

/** A manifest that is this app's and not too new, and otherwise unchecked. `release` is the one that is running. */
export function parsedManifest(kind: ZipKind, text: string, release: string): unknown {
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson()), text);
  if (!parsed.success && text.includes(APP)) throw damaged(t('its list of contents cannot be read'));
  const value = parsed.output;
  if (!v.is(HEADING, value)) throw new Refusal(kind.wrongFile());
  if (value.format > kind.format || value.release.localeCompare(release, 'en', { numeric: true }) > 0)
    throw new Refusal(kind.newer(value.release));
  return value;
}

export function mediaPath(name: string): string {
  return `media/${name}`;
}

export function refuseOverLimit(kind: ZipKind, sizes: readonly number[]): void {
  if (
    sizes.length > kind.maxFiles ||
    sizes.some((size) => size > kind.maxFileBytes) ||
    sizes.reduce((sum, size) => sum + size, 0) > kind.maxBytes
  )
    throw new Refusal(kind.tooLarge());
}

/** Packed, there are headers too, and what macOS adds beside each file. */
export function maxZipBytes({ maxBytes }: ZipKind): number {
  return maxBytes + maxBytes / 16;
}

/** The folder inside a zip that holds the manifest: none as it was made, and one or more once zipped again. */
export function manifestFolder(kind: ZipKind, paths: readonly string[]): string {
  if (paths.some((path) => /^\/|^\w:|(^|\/)\.\.(\/|$)/.test(path))) throw refusal('unsafeName');
  const named = (name: string): string[] => paths.filter((path) => path.split('/').at(-1) === name);
  const [manifest, another] = named(kind.manifest);
  if (another !== undefined) throw new Refusal(kind.several());
  if (manifest !== undefined) return manifest.slice(0, -kind.manifest.length);
  if (Object.values(MANIFESTS).flatMap(named).length > 0) throw new Refusal(kind.otherKind());
  throw paths.some((path) => /\.zip$/i.test(path)) ? refusal('zipInZip') : new Refusal(kind.wrongFile());
}
