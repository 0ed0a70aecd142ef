import { inject, Injectable } from '@angular/core';
import { uniq } from 'es-toolkit/array';
import { version } from '../../../package.json';
import type { Delivery } from '../../models/backup/delivery';
import { mediaIn } from '../../models/media/media';
import { holdsWhatItSays } from '../../models/media/media-bytes';
import {
  newContents,
  ROUTINE_FILE,
  routineFileName,
  summedText,
} from '../../models/routine-file/routine-file';
import { renamedMedia, type SentRoutine, withMedia } from '../../models/routine-file/sent-routine';
import { counting, type OnProgress } from '../backup/progress';
import { sha256 } from '../backup/sha256';
import { ZipWriter } from '../backup/zip-writer';
import { Files } from '../device/files';
import { ShareSheet } from '../device/share-sheet';
import { GrownUpAccess } from '../gate/grown-up-access';
import { sendWhileOpen } from '../gate/send-while-open';
import { Media } from '../media/media';
import { readWhole } from '../media/read-whole';

export interface SentFile {
  readonly fileName: string;
  readonly delivery: Delivery;
  /** The photos and recordings that were asked for, and that the device has lost or damaged. */
  readonly missingMedia: readonly string[];
}

export interface SendOptions {
  readonly includesMedia: boolean;
  /** False once the page has gone, when no share sheet may open. */
  readonly isWanted: () => boolean;
}

/** Writes a routine's file and hands it to the share sheet. */
@Injectable({ providedIn: 'root' })
export class RoutineSending {
  private readonly access = inject(GrownUpAccess);
  private readonly files = inject(Files);
  private readonly media = inject(Media);
  private readonly shareSheet = inject(ShareSheet);

  async send(
    routine: SentRoutine,
    { includesMedia, isWanted }: SendOptions,
    onProgress: OnProgress,
  ): Promise<SentFile> {
    const fileName = routineFileName(routine);
    const names = includesMedia ? uniq(mediaIn(routine)) : [];
    const file = await this.shareSheet.start(fileName, 'application/zip');
    try {
      const missingMedia = await this.media.withoutSweeping(() =>
        this.write(new ZipWriter(ROUTINE_FILE, file.append), routine, names, onProgress),
      );
      const delivery = isWanted() ? await sendWhileOpen(this.access, file) : null;
      return { fileName, delivery: delivery ?? 'notSent', missingMedia };
    } finally {
      await file.discard();
    }
  }

  /** Gives the names that it had to leave out. */
  private async write(
    zip: ZipWriter,
    routine: SentRoutine,
    names: readonly string[],
    onProgress: OnProgress,
  ): Promise<string[]> {
    const count = counting(names.length, onProgress);
    const inFile = new Map<string, string>();
    const listed = [];
    for (const name of names) {
      const bytes = await readWhole(this.files, name);
      if (bytes && holdsWhatItSays(name, bytes)) {
        const numbered = renamedMedia(name, String(inFile.size + 1));
        inFile.set(name, numbered);
        listed.push(await zip.addMedia(numbered, bytes));
      }
      count();
    }
    const contents = newContents(version, withMedia(routine, inFile), listed);
    await zip.finish({ ...contents, checksum: await sha256(summedText(contents)) });
    return names.filter((name) => !inFile.has(name));
  }
}
