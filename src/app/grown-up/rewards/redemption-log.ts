import {
  ChangeDetectionStrategy,
  Component,
  inject,
  input,
  linkedSignal,
  output,
  resource,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { RewardEdits } from '../../../helpers/rewards/reward-edits';
import { Rewards } from '../../../helpers/rewards/rewards';
import { dayOf, describeDate } from '../../../models/day';
import type { Redemption } from '../../../models/rewards/reward';
import { describeStars } from '../../../models/stars';
import { dot, t } from '../../../models/words';
import { PictureView } from '../../picture';
import { lastLoaded } from '../last-loaded';

const PAGE = 10;

/** What a child has redeemed, newest first and a page at a time. */
@Component({
  selector: 'app-redemption-log',
  imports: [IonButton, PictureView],
  changeDetection: ChangeDetectionStrategy.OnPush,
  styleUrl: './reward-rows.css',
  template: `
    @let entries = log() ?? [];
    @if (reading.error()) {
      <p class="problem" role="alert">
        {{ t('The log could not be read. Go back and open Rewards again.') }}
      </p>
    } @else if (entries.length > 0) {
      <h2 class="section">{{ t('Redeemed') }}</h2>
      <ul class="card entries" [attr.aria-label]="t('Redeemed')">
        @for (entry of entries.slice(0, count()); track entry.id) {
          <li #row>
            <div class="about">
              <app-picture class="thumb" [look]="entry" />
              <span>
                <bdi>{{ entry.title }}</bdi>&ngsp;
                <small
                  >{{ describeStars(entry.cost) }} {{ dot() }}
                  {{ describeDate(dayOf(entry.redeemedAt)) }}</small
                >
              </span>
            </div>
            <button
              type="button"
              class="action"
              [attr.aria-label]="t('Undo {title}', { title: entry.title })"
              (click)="undone.emit({ entry, row })"
            >
              {{ t('Undo') }}
            </button>
          </li>
        }
      </ul>
      @if (entries.length > count()) {
        <ion-button expand="block" fill="clear" (click)="showEarlier()">{{ t('Show earlier') }}</ion-button>
      }
    }
  `,
})
export class RedemptionLog {
  readonly childId = input.required<string>();
  readonly undone = output<{ entry: Redemption; row: HTMLElement }>();
  private readonly edits = inject(RewardEdits);
  private readonly rewards = inject(Rewards);

  protected readonly t = t;
  protected readonly dot = dot;
  protected readonly count = linkedSignal({ source: this.childId, computation: () => PAGE });
  protected readonly reading = resource({
    // Every change to the log changes the balance.
    params: () => ({
      childId: this.childId(),
      count: this.count(),
      balance: this.rewards.balanceOf(this.childId()),
    }),
    loader: ({ params }) => this.edits.logOf(params.childId, params.count + 1),
  });
  protected readonly log = lastLoaded(this.reading);
  protected readonly describeDate = describeDate;
  protected readonly dayOf = dayOf;
  protected readonly describeStars = describeStars;

  protected showEarlier(): void {
    this.count.update((count) => count + PAGE);
  }
}
