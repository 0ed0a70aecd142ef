import { ChangeDetectionStrategy, Component, computed, ElementRef, inject, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { NavController } from '@ionic/angular/nav-controller';
import { RewardEdits } from '../../../helpers/rewards/reward-edits';
import { Rewards } from '../../../helpers/rewards/rewards';
import { Runs } from '../../../helpers/runs/runs';
import { TapGuardedSave } from '../../../helpers/saves/tap-guarded-save';
import type { Child } from '../../../models/children/child';
import { isFor, type Redemption, type Reward, type RewardDetails } from '../../../models/rewards/reward';
import {
  describeBalance,
  describeNeed,
  jarWarning,
  roomForRewardProblem,
  starsNeeded,
} from '../../../models/rewards/reward-edits';
import { ideasBeside } from '../../../models/rewards/reward-ideas';
import { describeStars } from '../../../models/stars';
import { dot, t } from '../../../models/words';
import { Icon } from '../../icon';
import { GROWN_UP_HOME } from '../../links';
import { PictureView } from '../../picture';
import { ChildTabs, injectChosenChild } from '../child-tabs';
import { injectConfirmation, type Question } from '../confirmation';
import { injectFocusMover } from '../focus-mover';
import { rewardUrl } from '../links';
import { Opens } from '../opens';
import { PageHeader } from '../page-header';
import { RedemptionLog } from './redemption-log';

@Component({
  selector: 'app-rewards-page',
  imports: [IonButton, IonContent, ChildTabs, Icon, Opens, PageHeader, PictureView, RedemptionLog],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './rewards-page.html',
  styleUrls: ['./reward-rows.css', './rewards-page.css'],
})
export class RewardsPage {
  private readonly edits = inject(RewardEdits);
  private readonly navigation = inject(NavController);
  private readonly confirm = injectConfirmation();
  private readonly moveFocus = injectFocusMover();
  private readonly page = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;

  protected readonly t = t;
  protected readonly dot = dot;
  protected readonly rewards = inject(Rewards);
  protected readonly runs = inject(Runs);

  protected readonly chosen = injectChosenChild();
  protected readonly others = computed(() =>
    this.rewards.all().filter((reward) => !isFor(reward, this.chosen()?.id ?? '')),
  );
  protected readonly ideas = computed(() => ideasBeside(this.rewards.all()));
  protected readonly saving = new TapGuardedSave();
  protected readonly limitProblem = signal<string | null>(null);
  protected readonly homeUrl = GROWN_UP_HOME;
  protected readonly describeStars = describeStars;
  protected readonly describeBalance = describeBalance;
  protected readonly describeNeed = describeNeed;
  protected readonly rewardUrl = rewardUrl;
  protected readonly starsNeeded = starsNeeded;

  ionViewWillEnter(): void {
    this.limitProblem.set(null);
  }

  protected addReward(): void {
    this.limitProblem.set(roomForRewardProblem(this.rewards.all()));
    if (!this.limitProblem()) void this.navigation.navigateForward(rewardUrl());
  }

  protected async addIdea(idea: RewardDetails): Promise<void> {
    if (this.saving.busy() || !(await this.saving.run(this.edits.save(idea)))) return;
    const added = this.rewards.all().find(({ titleKey }) => titleKey === idea.titleKey);
    if (added) await this.moveFocus(() => this.controlOf(added.id));
  }

  protected redeem(child: Child, { id, title, cost }: Reward): void {
    const left = this.rewards.balanceOf(child.id) - cost;
    const message = t(
      'This uses {cost, plural, one {# star} other {# stars}}, and leaves {name} {left, plural, one {# star} other {# stars}} to spend.',
      { cost, name: child.name, left },
    );
    const warning = jarWarning(this.rewards.jarOf(child.id), { id, cost });
    void this.askThen(
      {
        header: t('Redeem “{title}”?', { title }),
        message: warning ? `${message} ${warning}` : message,
        no: t('Cancel'),
        yes: t('Redeem'),
      },
      () => this.edits.redeem(child.id, id),
      () => this.controlOf(id),
    );
  }

  protected undo(child: Child, { id, rewardId, title, cost }: Redemption, row: HTMLElement): void {
    const neighbour = (row.nextElementSibling ?? row.previousElementSibling)?.querySelector('button');
    const message = t('{name} gets {cost, plural, one {# star} other {# stars}} back to spend.', {
      name: child.name,
      cost,
    });
    void this.askThen(
      { header: t('Undo “{title}”?', { title }), message, no: t('Keep it'), yes: t('Undo') },
      () => this.edits.undoRedemption(id),
      () => neighbour ?? this.controlOf(rewardId),
    );
  }

  /** The reward's "Redeem", or its row if that is disabled, or "Add reward" if it is gone. */
  private controlOf(rewardId: string): Element | null {
    const row = this.page.querySelector(`[data-reward="${CSS.escape(rewardId)}"]`);
    return row
      ? (row.querySelector('.action:enabled') ?? row.querySelector('button'))
      : this.page.querySelector('ion-content > ion-button');
  }

  private async askThen(
    question: Question,
    save: () => Promise<void>,
    nextControl: () => Element | null,
  ): Promise<void> {
    if ((await this.confirm(question)) && (await this.saving.run(save()))) await this.moveFocus(nextControl);
  }
}
