import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  computed,
  ElementRef,
  inject,
  viewChild,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { BackingUp } from '../../../helpers/backup/backing-up';
import { Backups } from '../../../helpers/backup/backups';
import { TapGuard } from '../../../helpers/taps/tap-guard';
import type { Delivery } from '../../../models/backup/delivery';
import { describeLosses } from '../../../models/backup/losses';
import { t } from '../../../models/words';
import { injectBackUp } from './back-up';
import { JobProgress } from './job-progress';

/** How the latest backup is going, and no more than is known of where it went. */
@Component({
  selector: 'app-backup-outcome',
  imports: [IonButton, JobProgress],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './backup-outcome.html',
  styles: `
    :host {
      display: block;
      scroll-margin-block: 16px;
    }

    p + p {
      padding-top: 8px;
    }

    p {
      overflow-wrap: anywhere;
    }
  `,
})
export class BackupOutcome {
  private readonly backups = inject(Backups);
  private readonly guard = inject(TapGuard);
  private readonly card = viewChild<ElementRef<HTMLElement>>('card');
  protected readonly t = t;
  protected readonly job = inject(BackingUp);
  protected readonly backUp = injectBackUp();
  protected readonly made = computed(() => (this.job.busy() ? null : this.backups.latest()));
  protected readonly describeLosses = describeLosses;

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    // A page that opens after the backup was saved has no cause to jump to it.
    const settled = this.made()?.delivery === 'saved' ? this.made() : undefined;
    afterRenderEffect(() => {
      if (!this.job.hasNews() || this.made() === settled) return;
      this.job.problem();
      this.card()?.nativeElement.focus({ preventScroll: true });
      host.scrollIntoView({ block: 'nearest' });
    });
  }

  protected note(delivery: Delivery): void {
    this.guard.sleep();
    void this.backups.note(delivery);
  }

  protected dismiss(): void {
    this.guard.sleep();
    this.job.forget();
  }
}
