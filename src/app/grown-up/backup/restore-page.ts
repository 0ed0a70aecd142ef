import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { NavController } from '@ionic/angular/nav-controller';
import { BackingUp } from '../../../helpers/backup/backing-up';
import type { CheckedBackup } from '../../../helpers/backup/restores';
import { Restoring } from '../../../helpers/backup/restoring';
import { Children } from '../../../helpers/children/children';
import { Family } from '../../../helpers/family/family';
import { FreshStart } from '../../../helpers/family/fresh-start';
import { SaveAttempt } from '../../../helpers/saves/save-attempt';
import { TapGuard } from '../../../helpers/taps/tap-guard';
import { describeMedia } from '../../../models/media/media-words';
import { describeLosses } from '../../../models/backup/losses';
import { describeDateAndTime } from '../../../models/day';
import { describeStars } from '../../../models/stars';
import { t } from '../../../models/words';
import { GROWN_UP_HOME } from '../../links';
import { DeleteSection } from '../delete-section';
import { SETTINGS_URL } from '../links';
import { PageHeader } from '../page-header';
import { UndoToast } from '../undo-toast';
import { injectBackUp } from './back-up';
import { BackupOutcome } from './backup-outcome';
import { JobProgress } from './job-progress';
import { RestoreComparison } from './restore-comparison';

@Component({
  selector: 'app-restore-page',
  imports: [IonButton, IonContent, BackupOutcome, DeleteSection, JobProgress, PageHeader, RestoreComparison],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './restore-page.html',
})
export class RestorePage {
  private readonly children = inject(Children).all;
  private readonly guard = inject(TapGuard);
  private readonly navigation = inject(NavController);
  private readonly freshStart = inject(FreshStart);
  private readonly restoring = inject(Restoring);
  private readonly undoToast = inject(UndoToast);

  protected readonly t = t;
  protected readonly openProblem = inject(Family).problem;
  protected readonly hasFamily = computed(() => !this.openProblem && this.children().length > 0);
  protected readonly holdsOldData = this.openProblem !== null && this.openProblem !== 'lost';
  protected readonly checking = this.restoring.checking;
  protected readonly replacing = this.restoring.replacing;
  protected readonly backup = this.restoring.file;
  protected readonly isRestored = this.restoring.isRestored;
  protected readonly erasing = new SaveAttempt();
  protected readonly backingUp = inject(BackingUp);
  protected readonly backUp = injectBackUp();
  protected readonly describeLosses = describeLosses;
  protected readonly describeStars = describeStars;
  protected readonly describeMedia = describeMedia;
  protected readonly describeDateAndTime = describeDateAndTime;
  protected readonly settingsUrl = SETTINGS_URL;

  mayLeave(): boolean {
    return this.restoring.leave();
  }

  protected choose(): Promise<void> {
    return this.restoring.choose();
  }

  protected async restore(backup: CheckedBackup): Promise<void> {
    this.undoToast.endAll();
    await this.restoring.restore(backup);
    this.guard.sleep();
  }

  protected async startAgain(): Promise<void> {
    if (!this.erasing.busy() && (await this.erasing.run(this.freshStart.eraseEverything())))
      location.reload();
  }

  protected finish(): void {
    // An app whose data did not load has skipped the rest of its start.
    if (this.openProblem) location.reload();
    else void this.navigation.navigateRoot(GROWN_UP_HOME);
  }
}
