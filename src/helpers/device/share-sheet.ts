import { inject, Injectable } from '@angular/core';
import { Capacitor } from '@capacitor/core';
import { Share } from '@capacitor/share';
import { MINUTE } from '../../models/day';
import { Files } from './files';

/** A file on its way out of the app. Wait for each piece before appending the next. */
export interface OutgoingFile {
  readonly append: (piece: Blob) => Promise<void>;
  /** False if the grown-up closed the share sheet. */
  send(): Promise<boolean>;
}

/** Hands a file to the share sheet on a phone, and to the browser's downloads on the web. */
@Injectable({ providedIn: 'root' })
export class ShareSheet {
  private readonly files = inject(Files);

  async start(name: string, type: string): Promise<OutgoingFile> {
    if (!Capacitor.isNativePlatform()) return startDownload(name, type);
    const scratch = await this.files.startScratch(name);
    return { append: (piece) => scratch.append(piece), send: () => share(scratch.uri) };
  }
}

/** The file has to stay afterwards: on Android the other app may not have read it yet. */
async function share(uri: string): Promise<boolean> {
  try {
    await Share.share({ files: [uri] });
    return true;
  } catch (error) {
    if (/cancel/i.test(String(error))) return false;
    throw error;
  }
}

/** The plugin's web version drops files. */
function startDownload(name: string, type: string): OutgoingFile {
  const pieces: Blob[] = [];
  return {
    append: (piece) => Promise.resolve(void pieces.push(piece)),
    send() {
      const href = URL.createObjectURL(new Blob(pieces, { type }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
      // Safari asks before it starts to read.
      setTimeout(() => URL.revokeObjectURL(href), 10 * MINUTE);
      return Promise.resolve(true);
    },
  };
}
