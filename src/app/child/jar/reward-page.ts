import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  type OnInit,
  untracked,
} from '@angular/core';
import { Agendas } from '../../../helpers/agenda/agendas';
import { onBackButton } from '../../../helpers/device/app-state';
import { Sound } from '../../../helpers/device/sound';
import { Rewards } from '../../../helpers/rewards/rewards';
import { Speech } from '../../../helpers/speech/speech';
import type { ChildScreen } from '../../../models/agenda/next-screen';
import type { Child } from '../../../models/children/child';
import { phraseOfReward } from '../../../models/rewards/jar';
import { appPhrases } from '../../../models/speech/phrase';
import { t } from '../../../models/words';
import { BuddyFigure } from '../../buddy-figure';
import { Icon } from '../../icon';
import { PictureView } from '../../picture';
import { ChildNavigation } from '../child-navigation';
import type { ChildPage } from '../child-shell';
import { StarArch } from '../complete/star-arch';
import { FittedText } from '../fitted-text';

/** Celebrates a reward that a grown-up has redeemed. It shows no stars leaving. */
@Component({
  selector: 'app-reward-page',
  imports: [BuddyFigure, FittedText, Icon, PictureView, StarArch],
  changeDetection: ChangeDetectionStrategy.OnPush,
  styleUrl: './reward-page.css',
  template: `
    @if (redemption(); as redemption) {
      <main class="screen" [attr.data-tint]="tint()">
        <div class="spread">
          <div class="stage">
            <div class="party">
              <div class="plate"><app-picture [look]="redemption" /></div>
              @if (!child().isOlder) {
                <app-star-arch [count]="7" />
                <app-buddy [buddy]="child().buddy" pose="cheer" />
              }
            </div>
          </div>
          <div class="panel">
            <div>
              <h1>{{ praise() }}</h1>
              <p [appFittedText]="redemption.title">{{ redemption.title }}</p>
            </div>
            <button type="button" class="big" (click)="goHome()">
              <app-icon name="home" />{{ t('Back home') }}
            </button>
          </div>
        </div>
      </main>
    }
  `,
})
export class RewardPage implements ChildPage, OnInit {
  readonly child = input.required<Child>();
  private readonly agendas = inject(Agendas);
  private readonly rewards = inject(Rewards);
  private readonly sound = inject(Sound);
  private readonly speech = inject(Speech);
  private readonly navigation = inject(ChildNavigation);

  protected readonly t = t;
  protected readonly tint = computed(() => this.agendas.of(this.child().id).tint);
  protected readonly praise = computed(() =>
    this.child().isOlder ? t('You earned it') : t('You earned it!'),
  );
  /** The one that was due when the page opened. It stays on show once it has been marked as celebrated. */
  protected readonly redemption = computed(() => {
    const { id } = this.child();
    return untracked(() => this.rewards.uncheeredOf(id)[0]);
  });

  constructor() {
    onBackButton(() => this.goHome());
  }

  screen(): ChildScreen {
    return { name: 'reward', isEmpty: !this.redemption() };
  }

  ngOnInit(): void {
    const redemption = this.redemption();
    if (!redemption) return;
    this.sound.play('star', this.tint());
    this.speech.announce(this.child(), [...appPhrases(this.praise()), phraseOfReward(redemption)]);
    void this.rewards.markCheered(redemption);
  }

  protected goHome(): void {
    this.navigation.toHome(this.child().id);
  }
}
