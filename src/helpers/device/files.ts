import { inject, Injectable } from '@angular/core';
import { Capacitor } from '@capacitor/core';
import { Directory, Filesystem } from '@capacitor/filesystem';

import { Clock } from '../clock';
import { isMediaName, mediaTypeOf } from '../../models/media/media';
import { fromBase64, toBase64 } from './base64';
import type { ScratchFile } from './scratch-files';

/** `Documents` is public on Android and goes into the cloud backup on iOS. */
const MEDIA = { directory: Directory.LibraryNoCloud, path: 'media' };

const LEFTOVERS: Record<string, { directory: Directory; path: string; prefix: string }[]> = {
  android: [
    // eslint-disable-next-line words/translated -- a folder's name
    { directory: Directory.External, path: 'Pictures', prefix: 'JPEG_' },
    { directory: Directory.Cache, path: '', prefix: 'recording-' },
  ],
  ios: [{ directory: Directory.Temporary, path: '', prefix: 'recording-' }],
};

export interface StoredFile {
  readonly name: string;
  /** In bytes, or a third more where a browser holds it as text. */
  readonly size: number;
}

/** The files that the app keeps outside its database. */
@Injectable({ providedIn: 'root' })
export class Files {
  private readonly clock = inject(Clock);
  private readonly startedAt = this.clock.now();

  private plugin = Filesystem;
  /** Settles once the file is stored. If it rejects, a part of the file may be left. */
  async write(name: string, content: Blob): Promise<void> {
    await this.makeFolder();
    const place = placeOf(name);
    const put = (data: string | Blob): Promise<unknown> =>
      this.plugin.writeFile({ ...place, data, recursive: true });
    const putAsText = async (): Promise<unknown> => put(await toBase64(content));
    // Listing text reads all of it, so a browser gets a Blob, unless it is WebKit in a private window and refuses.
    await (Capacitor.isNativePlatform() ? putAsText() : put(content).catch(putAsText));
    // On the web the plugin answers before its transaction commits, which is when a full disk shows.
    await this.plugin.stat(place).catch((cause: unknown) => {
      throw new Error('There was no space for the file.', { cause });
    });
  }

  /** Rejects if the file is missing. */
  async read(name: string): Promise<Blob> {
    const { data } = await this.plugin.readFile(placeOf(name)).catch(async (error: unknown) => {
      if (!(await this.renewAfter(error))) throw error;
      return this.plugin.readFile(placeOf(name));
    });
    const type = mediaTypeOf(name);
    return typeof data === 'string' ? fromBase64(data, type) : data.slice(0, data.size, type);
  }

  async list(): Promise<StoredFile[]> {
    await this.makeFolder();
    const { files } = await this.plugin.readdir(MEDIA);
    return files.filter(({ name }) => isMediaName(name)).map(({ name, size }) => ({ name, size }));
  }

  async remove(name: string): Promise<void> {
    await this.plugin.deleteFile(placeOf(name));
  }

  /** Removes a file of the app's by its `file://` address. */
  async removeAt(uri: string): Promise<void> {
    await this.plugin.deleteFile({ path: uri });
  }

  /** Both are `file://` addresses, and nothing may be at `to`. */
  async moveAt(from: string, to: string): Promise<void> {
    await this.plugin.rename({ from, to });
  }

  /** Removes what the camera and the recorder leave behind when they are cut off. Never rejects. */
  async removePluginLeftovers(): Promise<void> {
    for (const { prefix, ...folder } of LEFTOVERS[Capacitor.getPlatform()] ?? []) {
      const { files } = await this.plugin.readdir(folder).catch(() => ({ files: [] }));
      for (const { name, uri } of files)
        if (name.startsWith(prefix)) await this.removeAt(uri).catch(() => undefined);
    }
  }

  /** Starts an empty file for the share sheet. Only phones need one. */
  async startScratch(name: string): Promise<ScratchFile> {
    return (await import('./scratch-files')).startScratch(this.plugin, name, this.clock.now());
  }

  /** Removes those that no other app can still be reading. Never rejects: there may be none. */
  async removeScratch(): Promise<void> {
    if (Capacitor.isNativePlatform())
      await import('./scratch-files')
        .then(({ removeOldScratch }) => removeOldScratch(this.plugin, this.startedAt))
        .catch(() => undefined);
  }

  /** Each platform reports a missing folder in its own way, and one that exists already as an error. */
  private async makeFolder(): Promise<void> {
    await this.plugin.mkdir({ ...MEDIA, recursive: true }).catch(async (error: unknown) => {
      if (await this.renewAfter(error)) await this.plugin.mkdir({ ...MEDIA, recursive: true });
    });
  }

  /** The plugin's web version keeps its connection after the browser has cleared the store and closed it. */
  private async renewAfter(error: unknown): Promise<boolean> {
    if ((error as Error).name !== 'InvalidStateError') return false;
    this.plugin = new (await import('@capacitor/filesystem/dist/esm/web')).FilesystemWeb();
    return true;
  }
}

function placeOf(name: string): typeof MEDIA {
  if (!isMediaName(name)) throw new Error('Not the name of a media file.');
  return { ...MEDIA, path: `${MEDIA.path}/${name}` };
}
