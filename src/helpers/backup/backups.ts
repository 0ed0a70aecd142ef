import { computed, inject, Injectable, signal } from '@angular/core';
import { backupFileName, isBackupDue } from '../../models/backup/backup';
import { type Delivery, isFresh } from '../../models/backup/delivery';
import type { Losses } from '../../models/backup/losses';
import { type Day, dayOf, type Instant } from '../../models/day';
import { Clock } from '../clock';
import { Database } from '../database/database';
import { type OutgoingFile, ShareSheet } from '../device/share-sheet';
import { noteError } from '../errors';
import { StorageWatch } from '../family/storage-watch';
import { GrownUpAccess } from '../gate/grown-up-access';
import { sendWhileOpen } from '../gate/send-while-open';
import { Media } from '../media/media';
import { Settings } from '../settings/settings';
import { BackupContents } from './backup-contents';
import { BackupWriter } from './backup-writer';
import type { OnProgress } from './progress';

/** A backup that has been written, and all that is known of it. */
export interface MadeBackup extends Losses {
  readonly createdAt: Instant;
  readonly fileName: string;
  readonly delivery: Delivery;
  /** Whether the device's own data is damaged, so that restoring this backup would mend it. */
  readonly foundDamage: boolean;
}

/** Makes backups, and knows what became of the last one. */
@Injectable({ providedIn: 'root' })
export class Backups {
  private readonly access = inject(GrownUpAccess);
  private readonly clock = inject(Clock);
  private readonly contents = inject(BackupContents);
  private readonly database = inject(Database);
  private readonly media = inject(Media);
  private readonly settings = inject(Settings);
  private readonly shareSheet = inject(ShareSheet);
  private readonly storage = inject(StorageWatch);
  private readonly made = signal<MadeBackup | null>(null);
  private file: OutgoingFile | null = null;

  readonly keepsSentFiles = this.shareSheet.keepsSentFiles;
  /** Since the app started, until it is forgotten. */
  readonly latest = this.made.asReadonly();
  /** When the last backup that is known to have been saved was made. */
  readonly lastMade = computed(() => {
    const latest = this.latest();
    return latest?.delivery === 'saved' ? latest.createdAt : this.settings.get('lastBackup');
  });

  /** True once there is a month of history that no backup holds. */
  async isDue(): Promise<boolean> {
    const lastMade = this.lastMade() ?? 0;
    const [oldest] = await this.database.read((query) =>
      query<{ day: Day }>(
        'SELECT day FROM runs WHERE day >= ? AND started_at > ? ORDER BY day LIMIT 1;',
        dayOf(lastMade),
        lastMade,
      ),
    );
    return isBackupDue(oldest?.day ?? null, dayOf(this.clock.now()));
  }

  async make(onProgress: OnProgress): Promise<void> {
    await this.forget();
    await this.storage.storeAgain();
    const createdAt = this.clock.now();
    const fileName = backupFileName(createdAt);
    const file = await this.shareSheet.start(fileName, 'application/zip');
    try {
      const found = await this.media.withoutSweeping(() =>
        this.contents.writeTo(new BackupWriter(createdAt, file.append), onProgress),
      );
      this.file = file;
      this.made.set({ ...found, createdAt, fileName, delivery: 'notSent' });
    } catch (error) {
      await file.discard();
      throw error;
    }
    await this.send();
  }

  /** For the file that has been made, and not saved yet. */
  async sendAgain(onProgress: OnProgress): Promise<void> {
    const made = this.made();
    await (made && isFresh(made.createdAt, this.clock.now()) ? this.send() : this.make(onProgress));
  }

  /** Once the gate has closed, a child may have the device. The file then waits for `sendAgain`. */
  private async send(): Promise<void> {
    const { file } = this;
    const delivery = file && (await sendWhileOpen(this.access, file));
    if (delivery) await this.note(delivery);
  }

  /** What the share sheet said, or what a grown-up found on looking for the file. */
  async note(delivery: Delivery): Promise<void> {
    this.made.update((made) => made && { ...made, delivery });
    const made = this.made();
    if (made?.delivery !== 'saved') return;
    this.file = null;
    await this.settings.save('lastBackup', made.createdAt).catch(noteError);
  }

  async forget(): Promise<void> {
    const { file } = this;
    this.file = null;
    this.made.set(null);
    await file?.discard();
  }
}
