import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TapGuardedSave } from '../../../helpers/saves/tap-guarded-save';
import { EnglishOffer } from '../../../helpers/settings/english-offer';
import { t } from '../../../models/words';

@Component({
  selector: 'app-keep-english',
  imports: [IonButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <aside class="card" [attr.aria-label]="t('Language')">
      <p>{{ t('The app now speaks this device’s language. You can change that in Settings.') }}</p>
      <div class="actions">
        <ion-button fill="clear" lang="en" (click)="saving.run(offer.accept())">{{ keepEnglish }}</ion-button>
        <ion-button fill="clear" (click)="saving.run(offer.end())">{{ t('OK') }}</ion-button>
      </div>
    </aside>
    @if (saving.problem(); as problem) {
      <p class="problem" role="alert">{{ problem }}</p>
    }
  `,
})
export class KeepEnglish {
  protected readonly t = t;
  protected readonly offer = inject(EnglishOffer);
  protected readonly saving = new TapGuardedSave();
  // eslint-disable-next-line words/translated -- It is for those who would rather read English.
  protected readonly keepEnglish = 'Keep English';
}
