import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { IonContent } from '@ionic/angular/ion-content';
import { IonItem } from '@ionic/angular/ion-item';
import { IonList } from '@ionic/angular/ion-list';
import { IonToggle } from '@ionic/angular/ion-toggle';
import { version } from '../../../../package.json';
import { BackingUp } from '../../../helpers/backup/backing-up';
import { Backups } from '../../../helpers/backup/backups';
import { Restoring } from '../../../helpers/backup/restoring';
import { FreshStart } from '../../../helpers/family/fresh-start';
import { Gate } from '../../../helpers/gate/gate';
import { SaveAttempt } from '../../../helpers/saves/save-attempt';
import { EnglishOffer } from '../../../helpers/settings/english-offer';
import { Settings } from '../../../helpers/settings/settings';
import { describeDateAndTime } from '../../../models/day';
import { digits, t } from '../../../models/words';
import { Icon } from '../../icon';
import { LanguageSelect } from '../../language-select';
import { injectLeaveFor } from '../../leave-for';
import { GROWN_UP_HOME } from '../../links';
import { BackupSection } from '../backup/backup-section';
import { DeleteSection } from '../delete-section';
import { DEFAULT_TIMES_URL, PIN_URL } from '../links';
import { OnlineSection } from '../online/online-section';
import { Opens } from '../opens';
import { PageHeader } from '../page-header';
import { UndoToast } from '../undo-toast';

@Component({
  selector: 'app-settings-page',
  imports: [
    IonContent,
    IonItem,
    IonList,
    IonToggle,
    BackupSection,
    DeleteSection,
    Icon,
    LanguageSelect,
    OnlineSection,
    Opens,
    PageHeader,
  ],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './settings-page.html',
})
export class SettingsPage {
  private readonly backingUp = inject(BackingUp);
  private readonly freshStart = inject(FreshStart);
  private readonly restoring = inject(Restoring);
  private readonly undoToast = inject(UndoToast);
  private readonly leaveFor = injectLeaveFor();
  protected readonly t = t;
  // eslint-disable-next-line words/translated -- a name, whose digit must not follow the region
  protected readonly balooAuthors = 'Baloo 2 Project Authors';
  protected readonly showsCredits = signal(false);
  protected readonly backups = inject(Backups);
  protected readonly englishOffer = inject(EnglishOffer);
  protected readonly gate = inject(Gate);
  protected readonly settings = inject(Settings);

  protected readonly saving = new SaveAttempt();
  protected readonly homeUrl = GROWN_UP_HOME;
  protected readonly pinUrl = PIN_URL;
  protected readonly defaultTimesUrl = DEFAULT_TIMES_URL;

  protected readonly version = digits(version);
  /** A backup or restore that is under way would outlive the deletion. */
  protected readonly isDataInUse = computed(() => this.backingUp.busy() || this.restoring.replacing.busy());
  protected readonly lastBackup = computed(() => {
    const instant = this.backups.lastMade();
    return instant
      ? t('The last saved backup is from {when}.', { when: describeDateAndTime(instant) })
      : t('No backup has been saved.');
  });

  protected async setSound(toggle: IonToggle): Promise<void> {
    const saved = await this.saving.run(this.settings.save('soundOn', toggle.checked));
    if (!saved) toggle.checked = this.settings.get('soundOn');
  }

  protected async deleteEverything(): Promise<void> {
    this.undoToast.endAll();
    const erasing = this.freshStart.eraseEverything();
    if (!(await this.saving.run(erasing))) return;
    this.backingUp.forget();
    this.restoring.forget();
    if (await erasing) this.leaveFor('/');
    else location.reload();
  }
}
