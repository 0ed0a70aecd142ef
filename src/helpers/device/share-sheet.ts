import { inject, Injectable } from '@angular/core';
import { Capacitor } from '@capacitor/core';
import { Share } from '@capacitor/share';
import { type Delivery, deliveryByShare } from '../../models/backup/delivery';
import { MINUTE } from '../../models/day';
import { Files } from './files';

/** A file on its way out of the app. Wait for each piece before appending the next. */
export interface OutgoingFile {
  readonly append: (piece: Blob) => Promise<void>;
  /** It can be called again, if the file did not arrive. */
  send(): Promise<Delivery>;
  /** Removes the file, unless another app may have been given it. */
  discard(): Promise<void>;
}

/** Hands a file to the share sheet on a phone, and to the browser's downloads on the web. */
@Injectable({ providedIn: 'root' })
export class ShareSheet {
  private readonly files = inject(Files);

  /** Whether a file that was sent stays in the app's cache for a while. */
  readonly keepsSentFiles = Capacitor.isNativePlatform();

  async start(name: string, type: string): Promise<OutgoingFile> {
    if (!Capacitor.isNativePlatform()) return startDownload(name, type);
    const scratch = await this.files.startScratch(name);
    let mayBeInUse = false;
    return {
      append: (piece) => scratch.append(piece),
      async send() {
        const wasOffered = mayBeInUse;
        mayBeInUse = true;
        const delivery = deliveryByShare(Capacitor.getPlatform(), await share(scratch.uri));
        mayBeInUse = wasOffered || delivery !== 'notSent';
        return delivery;
      },
      discard: async () => (mayBeInUse ? undefined : scratch.remove()),
    };
  }
}

/** Gives what was chosen, or null for "cancelled". Another app may read the file long after either. */
async function share(uri: string): Promise<string | null> {
  try {
    return (await Share.share({ files: [uri] })).activityType ?? '';
  } catch (error) {
    if (/cancel/i.test(String(error))) return null;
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
      return Promise.resolve('offered');
    },
    discard: () => Promise.resolve(),
  };
}
