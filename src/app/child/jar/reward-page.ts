import {
  ChangeDetectionStrategy,
  Component,
  computed,
  DestroyRef,
  inject,
  input,
  type OnInit,
} from '@angular/core';
import { Agendas } from '../../../helpers/agenda/agendas';
import { onBackButton } from '../../../helpers/device/app-state';
import { Sound } from '../../../helpers/device/sound';
import { Rewards } from '../../../helpers/rewards/rewards';
import { Speech } from '../../../helpers/speech/speech';
import type { Child } from '../../../models/children/child';
import { phraseOfReward } from '../../../models/rewards/jar';
import type { Redemption } from '../../../models/rewards/reward';
import { appPhrases } from '../../../models/speech/phrase';
import { BuddyFigure } from '../../buddy-figure';
import { Icon } from '../../icon';
import { PictureView } from '../../picture';
import { ChildNavigation } from '../child-navigation';
import { StarArch } from '../complete/star-arch';
import { FittedText } from '../fitted-text';
import { giveWayWhenLeft } from '../giving-way';

const PRAISE = 'You earned it!';

/** Celebrates a reward that a grown-up has redeemed. It shows no stars leaving. */
@Component({
  selector: 'app-reward-page',
  imports: [BuddyFigure, FittedText, Icon, PictureView, StarArch],
  changeDetection: ChangeDetectionStrategy.OnPush,
  styleUrl: './reward-page.css',
  template: `
    @if (redemption) {
      <main class="screen" [attr.data-tint]="tint()">
        <div class="spread">
          <div class="stage">
            <div class="party">
              <app-star-arch [count]="7" />
              <div class="plate"><app-picture [look]="redemption" /></div>
              <app-buddy [buddy]="child().buddy" pose="cheer" />
            </div>
          </div>
          <div class="panel">
            <div>
              <h1>{{ praise }}</h1>
              <p [appFittedText]="redemption.title">{{ redemption.title }}</p>
            </div>
            <button type="button" class="big" (click)="goHome()"><app-icon name="home" />Back home</button>
          </div>
        </div>
      </main>
    }
  `,
})
export class RewardPage implements OnInit {
  readonly child = input.required<Child>();
  private readonly agendas = inject(Agendas);
  private readonly rewards = inject(Rewards);
  private readonly sound = inject(Sound);
  private readonly speech = inject(Speech);
  private readonly navigation = inject(ChildNavigation);

  protected readonly tint = computed(() => this.agendas.of(this.child().id).tint);
  protected readonly praise = PRAISE;
  protected redemption: Redemption | undefined;

  constructor() {
    giveWayWhenLeft(this.child);
    onBackButton(() => this.goHome());
    inject(DestroyRef).onDestroy(() => this.speech.stop());
  }

  ngOnInit(): void {
    [this.redemption] = this.rewards.uncheeredOf(this.child().id);
    if (!this.redemption) return this.goHome();
    this.sound.play('star', this.tint());
    this.speech.announce(this.child(), [...appPhrases(PRAISE), phraseOfReward(this.redemption)]);
    void this.rewards.markCheered(this.redemption);
  }

  protected goHome(): void {
    this.navigation.toHome(this.child().id);
  }
}
