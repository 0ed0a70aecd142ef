import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { IonItem } from '@ionic/angular/ion-item';
import { IonList } from '@ionic/angular/ion-list';
import { IonToggle } from '@ionic/angular/ion-toggle';
import { Ads } from '../../../helpers/online/ads';
import { CrashReports } from '../../../helpers/online/crash-reports';
import { Tips } from '../../../helpers/online/tips';
import { SaveAttempt } from '../../../helpers/saves/save-attempt';
import { t } from '../../../models/words';
import { injectGrownUpCheck } from '../grown-up-check';
import { TipsSection } from './tips-section';

/** The outside services that this build has keys for, and what each of them is told. */
@Component({
  selector: 'app-online-section',
  imports: [IonItem, IonList, IonToggle, TipsSection],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (tips.offered) {
      <app-tips-section />
    }
    @if (reports.offered) {
      <h2 class="section">{{ t('Crash reports') }}</h2>
      <ion-list inset lines="none">
        <ion-item>
          <ion-toggle #toggle [checked]="reports.on()" (ionChange)="switchReports(toggle)">{{
            t('Send crash reports')
          }}</ion-toggle>
        </ion-item>
      </ion-list>
      <p class="problem" role="alert">{{ saving.problem() }}</p>
      <p class="note">
        {{
          t(
            'If the app goes wrong, its makers are sent its version and the place in its code, through Sentry. A report never holds names, tasks, photos or recordings.'
          )
        }}
      </p>
    }
    @if (ads.offered) {
      <h2 class="section">{{ t('Ads') }}</h2>
      <p class="note">
        {{
          t(
            "One banner from Google shows on these grown-up pages, and never in child mode. It is rated for all ages and not personalised. Google sees this device's type and internet address, and nothing that you enter."
          )
        }}
      </p>
    }
  `,
})
export class OnlineSection {
  private readonly check = injectGrownUpCheck();
  protected readonly t = t;
  protected readonly ads = inject(Ads);
  protected readonly reports = inject(CrashReports);
  protected readonly tips = inject(Tips);
  protected readonly saving = new SaveAttempt();

  protected async switchReports(toggle: IonToggle): Promise<void> {
    const on = toggle.checked;
    if (!on || (await this.check())) await this.saving.run(this.reports.switchTo(on));
    toggle.checked = this.reports.on();
  }
}
