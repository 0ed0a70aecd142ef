import { Injectable } from '@angular/core';
import { Capacitor } from '@capacitor/core';
import { Directory, Filesystem } from '@capacitor/filesystem';
import { isMediaName, mediaTypeOf } from '../../models/media/media';
import { fromBase64, toBase64 } from './base64';

/** `Documents` is public on Android and goes into the cloud backup on iOS. */
const MEDIA = { directory: Directory.LibraryNoCloud, path: 'media' };
/** The share sheet may read only from the cache. */
const SCRATCH = { directory: Directory.Cache, path: 'scratch' };

export interface StoredFile {
  readonly name: string;
  /** In bytes, or a third more where a browser holds it as text. */
  readonly size: number;
}

/** A file to hand to the share sheet. Wait for each piece before appending the next. */
export interface ScratchFile {
  readonly uri: string;
  append(piece: Blob): Promise<void>;
}

/** The files that the app keeps outside its database. */
@Injectable({ providedIn: 'root' })
export class Files {
  /** Settles once the file is stored. If it rejects, a part of the file may be left. */
  async write(name: string, content: Blob): Promise<void> {
    const place = placeOf(name);
    const put = (data: string | Blob): Promise<unknown> =>
      Filesystem.writeFile({ ...place, data, recursive: true });
    const putAsText = async (): Promise<unknown> => put(await toBase64(content));
    // Listing text reads all of it, so a browser gets a Blob, unless it is WebKit in a private window and refuses.
    await (Capacitor.isNativePlatform() ? putAsText() : put(content).catch(putAsText));
    // On the web the plugin answers before its transaction commits, which is when a full disk shows.
    await Filesystem.stat(place).catch((cause: unknown) => {
      throw new Error('There was no space for the file.', { cause });
    });
  }

  /** Rejects if the file is missing. */
  async read(name: string): Promise<Blob> {
    const { data } = await Filesystem.readFile(placeOf(name));
    const type = mediaTypeOf(name);
    return typeof data === 'string' ? fromBase64(data, type) : data.slice(0, data.size, type);
  }

  async list(): Promise<StoredFile[]> {
    // Each platform reports a missing folder in its own way, and one that exists already as an error.
    await Filesystem.mkdir({ ...MEDIA, recursive: true }).catch(() => undefined);
    const { files } = await Filesystem.readdir(MEDIA);
    return files.filter(({ name }) => isMediaName(name)).map(({ name, size }) => ({ name, size }));
  }

  async remove(name: string): Promise<void> {
    await Filesystem.deleteFile(placeOf(name));
  }

  /** Removes a file of the app's by its `file://` address. */
  async removeAt(uri: string): Promise<void> {
    await Filesystem.deleteFile({ path: uri });
  }

  /** Removes the files whose names start with `prefix` from iOS's temporary folder. */
  async removeTemporary(prefix: string): Promise<void> {
    const { files } = await Filesystem.readdir({ directory: Directory.Temporary, path: '' });
    for (const { name, uri } of files) if (name.startsWith(prefix)) await this.removeAt(uri);
  }

  /** Starts an empty scratch file in place of any earlier one. Only phones need one. */
  async startScratch(name: string): Promise<ScratchFile> {
    await this.removeScratch();
    const place = { ...SCRATCH, path: `${SCRATCH.path}/${name}` };
    const { uri } = await Filesystem.writeFile({ ...place, data: '', recursive: true });
    return { uri, append: async (piece) => Filesystem.appendFile({ ...place, data: await toBase64(piece) }) };
  }

  /** Never rejects: there may be none, and the system clears the cache in the end. */
  async removeScratch(): Promise<void> {
    await Filesystem.rmdir({ ...SCRATCH, recursive: true }).catch(() => undefined);
  }
}

function placeOf(name: string): typeof MEDIA {
  if (!isMediaName(name)) throw new Error('Not the name of a media file.');
  return { ...MEDIA, path: `${MEDIA.path}/${name}` };
}
