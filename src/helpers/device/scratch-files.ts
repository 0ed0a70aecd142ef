import { Directory, type FilesystemPlugin } from '@capacitor/filesystem';
import { HOUR, type Instant } from '../../models/day';
import { toBase64 } from './base64';

/** The share sheet may read only from the cache. */
const SCRATCH = { directory: Directory.Cache, path: 'scratch' };

/** A file to hand to the share sheet. Wait for each piece before appending the next. */
export interface ScratchFile {
  readonly uri: string;
  append(piece: Blob): Promise<void>;
  /** Never rejects. */
  remove(): Promise<void>;
}

let begun = 0;

/** Each file has a folder of its own, named for the time, so that none is written over while it is read. */
export async function startScratch(
  plugin: FilesystemPlugin,
  name: string,
  now: Instant,
): Promise<ScratchFile> {
  const folder = { ...SCRATCH, path: `${SCRATCH.path}/${now}-${begun++}` };
  const place = { ...SCRATCH, path: `${folder.path}/${name}` };
  const { uri } = await plugin.writeFile({ ...place, data: '', recursive: true });
  return {
    uri,
    append: async (piece) => plugin.appendFile({ ...place, data: await toBase64(piece) }),
    remove: () => plugin.rmdir({ ...folder, recursive: true }).catch(() => undefined),
  };
}

/**
 * Another app may read a shared file at any time, and Android may restart this one meanwhile. So the files
 * of this start stay, and those of the hour before it.
 */
export async function removeOldScratch(plugin: FilesystemPlugin, appStartedAt: Instant): Promise<void> {
  for (const { name, type, uri } of (await plugin.readdir(SCRATCH)).files) {
    if (parseInt(name) > appStartedAt - HOUR) continue;
    await (type === 'file' ? plugin.deleteFile({ path: uri }) : plugin.rmdir({ path: uri, recursive: true }));
  }
}
