import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  signal,
  untracked,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { BackingUp } from '../../../helpers/backup/backing-up';
import { Backups } from '../../../helpers/backup/backups';
import { InstallAdvice } from '../../../helpers/backup/install-advice';
import { MissingMedia } from '../../../helpers/backup/missing-media';
import { Restoring } from '../../../helpers/backup/restoring';
import { noteError } from '../../../helpers/errors';
import { StorageWatch } from '../../../helpers/family/storage-watch';
import { Gate } from '../../../helpers/gate/gate';
import { Reminders } from '../../../helpers/reminders/reminders';
import { TapGuardedSave } from '../../../helpers/saves/tap-guarded-save';
import { EnglishOffer } from '../../../helpers/settings/english-offer';
import { describeMissingMedia } from '../../../models/backup/losses';
import { firstNotice } from '../../../models/settings/home-notice';
import { t } from '../../../models/words';
import { RESTORE_URL } from '../../links';
import { injectBackUp } from '../backup/back-up';
import { BackupOutcome } from '../backup/backup-outcome';
import { InstallSteps } from '../backup/install-steps';
import { JobProgress } from '../backup/job-progress';
import { PIN_URL } from '../links';
import { Opens } from '../opens';
import { RemindersNotice } from '../reminders/reminders-notice';
import { KeepEnglish } from './keep-english';

/** The one quiet card on Grown-up Home. It blocks nothing. News goes above the content, and advice below it. */
@Component({
  selector: 'app-home-notice',
  imports: [IonButton, BackupOutcome, InstallSteps, JobProgress, KeepEnglish, Opens, RemindersNotice],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './home-notice.html',
})
export class HomeNotice {
  private readonly backingUp = inject(BackingUp);
  private readonly englishOffer = inject(EnglishOffer);
  private readonly reminders = inject(Reminders);
  private readonly storage = inject(StorageWatch);
  private readonly isBackupDue = signal(false);

  protected readonly t = t;
  protected readonly gate = inject(Gate);
  protected readonly install = inject(InstallAdvice);
  protected readonly missingMedia = inject(MissingMedia);
  protected readonly restoring = inject(Restoring);
  protected readonly backUp = injectBackUp();
  protected readonly saving = new TapGuardedSave();
  protected readonly describeMissingMedia = describeMissingMedia;
  protected readonly pinUrl = PIN_URL;
  protected readonly restoreUrl = RESTORE_URL;
  protected readonly notice = computed(() =>
    firstNotice({
      english: this.englishOffer.isDue(),
      restore: this.restoring.hasNews(),
      backup: this.backingUp.hasNews(),
      space: this.storage.isFull(),
      reminders: this.reminders.areMissed(),
      missingMedia: this.missingMedia.isNew(),
      backupDue: this.isBackupDue(),
      pin: this.gate.offersPin(),
      install: this.install.isNew(),
    }),
  );

  constructor() {
    const backups = inject(Backups);
    void this.storage.storeAgain();
    effect(() => {
      // Both answers can change with a backup or a restore.
      backups.lastMade();
      backups.latest();
      untracked(() => {
        backups.isDue().then((isDue) => this.isBackupDue.set(isDue), noteError);
        this.missingMedia.look().catch(noteError);
      });
    });
  }
}
