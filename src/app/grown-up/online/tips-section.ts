import { ChangeDetectionStrategy, Component, DestroyRef, inject, signal } from '@angular/core';
import { IonItem } from '@ionic/angular/ion-item';
import { IonLabel } from '@ionic/angular/ion-label';
import { IonList } from '@ionic/angular/ion-list';
import { IonSpinner } from '@ionic/angular/ion-spinner';
import { type StoreTip, Tips } from '../../../helpers/online/tips';
import { TapGuard } from '../../../helpers/taps/tap-guard';
import { TIP_MESSAGES } from '../../../models/online/tip';
import { t } from '../../../models/words';
import { injectGrownUpCheck } from '../grown-up-check';

/** The prices show only after the check, and each check is good for one payment. */
@Component({
  selector: 'app-tips-section',
  imports: [IonItem, IonLabel, IonList, IonSpinner],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <h2 class="section">{{ t('Tips') }}</h2>
    <ion-list inset lines="full">
      @if (tips.busy()) {
        <ion-item>
          <ion-label>{{ t('Waiting for the store') }}</ion-label>
          <ion-spinner slot="end" aria-hidden="true" />
        </ion-item>
      } @else {
        @for (tip of choices(); track tip.name) {
          <ion-item button [detail]="false" (click)="buy(tip)">
            <ion-label>{{ tip.name }}</ion-label>
            <b slot="end">{{ tip.product.priceString }}</b>
          </ion-item>
        } @empty {
          <ion-item button detail (click)="showPrices()">
            <ion-label
              >{{ t('Leave a tip') }}
              @if (tips.made() > 0) {
                <p>{{ t('{count} so far', { count: tips.made() }) }}</p>
              }
            </ion-label>
          </ion-item>
        }
      }
    </ion-list>
    <div role="status">
      @if (tips.outcome(); as outcome) {
        <p class="card" [class.paid]="outcome === 'paid'">{{ t(messages[outcome]) }}</p>
      }
    </div>
    <p class="note">
      {{
        t(
          'The app is free, and a tip unlocks nothing. The store and RevenueCat handle it, and learn nothing about your children.'
        )
      }}
    </p>
  `,
  styles: `
    b,
    .paid {
      color: var(--accent);
      font-weight: 600;
    }

    p.card {
      margin-top: 8px;
      font-size: 0.9375rem;
    }
  `,
})
export class TipsSection {
  private readonly check = injectGrownUpCheck();
  private readonly guard = inject(TapGuard);
  protected readonly t = t;
  protected readonly tips = inject(Tips);
  protected readonly choices = signal<StoreTip[]>([]);
  protected readonly messages = TIP_MESSAGES;

  constructor() {
    inject(DestroyRef).onDestroy(() => this.tips.dismissOutcome());
  }

  protected async showPrices(): Promise<void> {
    if (!(await this.check())) return;
    this.choices.set(await this.tips.list());
    this.guard.sleep();
  }

  protected buy(tip: StoreTip): void {
    // The rows fold away, and the rest of a double tap would land on whatever moves up.
    this.guard.sleep();
    this.choices.set([]);
    void this.tips.buy(tip);
  }
}
