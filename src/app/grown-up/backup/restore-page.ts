import { ChangeDetectionStrategy, Component, computed, DestroyRef, inject, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { NavController } from '@ionic/angular/nav-controller';
import { type CheckedBackup, Restores } from '../../../helpers/backup/restores';
import { Children } from '../../../helpers/children/children';
import { Family } from '../../../helpers/family/family';
import { GrownUpAccess } from '../../../helpers/gate/grown-up-access';
import { TapGuard } from '../../../helpers/taps/tap-guard';
import { describeMedia } from '../../../models/backup/backup';
import { describeDateAndTime } from '../../../models/day';
import { describeStars } from '../../../models/stars';
import { t } from '../../../models/words';
import { DeleteSection } from '../delete-section';
import { GROWN_UP_HOME, SETTINGS_URL } from '../links';
import { PageHeader } from '../page-header';
import { Job } from './job';
import { JobProgress } from './job-progress';

@Component({
  selector: 'app-restore-page',
  imports: [IonButton, IonContent, DeleteSection, JobProgress, PageHeader],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './restore-page.html',
})
export class RestorePage {
  private readonly access = inject(GrownUpAccess);
  private readonly children = inject(Children).all;
  private readonly guard = inject(TapGuard);
  private readonly navigation = inject(NavController);
  private readonly restores = inject(Restores);
  private endTrip = (): void => undefined;

  protected readonly t = t;
  protected readonly openProblem = inject(Family).problem;
  protected readonly hasFamily = computed(() => !this.openProblem && this.children().length > 0);
  protected readonly checking = new Job();
  protected readonly restoring = new Job();
  protected readonly backup = signal<CheckedBackup | null>(null);
  protected readonly isRestored = signal(false);
  protected readonly describeStars = describeStars;
  protected readonly describeMedia = describeMedia;
  protected readonly describeDateAndTime = describeDateAndTime;
  protected readonly settingsUrl = SETTINGS_URL;

  constructor() {
    inject(DestroyRef).onDestroy(() => this.endTrip());
  }

  /** The gate may always take the page away. The restore then carries on. */
  mayLeave(): boolean {
    return !this.restoring.busy() || this.access.state() !== 'open';
  }

  protected choose(picker: HTMLInputElement): void {
    this.endTrip();
    void this.access.during(() => new Promise<void>((resolve) => (this.endTrip = resolve)));
    picker.value = '';
    picker.click();
  }

  /** Older WebViews send no `cancel`, so the next touch also ends the trip. */
  protected noteReturn(): void {
    this.endTrip();
  }

  protected async check(file: File | undefined): Promise<void> {
    this.endTrip();
    if (!file) return;
    this.backup.set(null);
    this.restoring.dismiss();
    this.backup.set(await this.checking.start((onProgress) => this.restores.check(file, onProgress)));
  }

  protected async restore(backup: CheckedBackup): Promise<void> {
    if (await this.change((onProgress) => this.restores.restore(backup, onProgress)))
      this.isRestored.set(true);
  }

  protected startAgain(): void {
    void this.change(() => this.restores.startAgain());
  }

  protected finish(): void {
    void this.navigation.navigateRoot(GROWN_UP_HOME);
  }

  private async change(work: Parameters<Job['start']>[0]): Promise<boolean> {
    this.checking.dismiss();
    const changed = (await this.restoring.start(work)) !== null;
    this.guard.sleep();
    // An app whose data did not load has skipped the rest of its start.
    if (changed && this.openProblem) location.reload();
    return changed;
  }
}
