import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  type OnInit,
  signal,
} from '@angular/core';
import { Agendas } from '../../../helpers/agenda/agendas';
import { onBackButton } from '../../../helpers/device/app-state';
import { Rewards } from '../../../helpers/rewards/rewards';
import { ChildSaves } from '../../../helpers/saves/child-saves';
import { Speech } from '../../../helpers/speech/speech';
import { sleepOnChange } from '../../../helpers/taps/tap-guard';
import type { ChildScreen } from '../../../models/agenda/next-screen';
import type { Child } from '../../../models/children/child';
import { describeLevel, pagesOf, phrasesOfJar } from '../../../models/rewards/jar';
import { lookAlikeColour } from '../../../models/rewards/look-alikes';
import type { Reward } from '../../../models/rewards/reward';
import { t } from '../../../models/words';
import { Icon } from '../../icon';
import { PictureView } from '../../picture';
import { ChildNavigation } from '../child-navigation';
import type { ChildPage } from '../child-shell';
import { FittedText } from '../fitted-text';
import { JarFigure } from './jar-figure';

/** The jar close up, and the pictures that a child picks its goal from. */
@Component({
  selector: 'app-jar-page',
  imports: [FittedText, Icon, JarFigure, PictureView],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './jar-page.html',
  styleUrl: './jar-page.css',
})
export class JarPage implements ChildPage, OnInit {
  readonly child = input.required<Child>();
  private readonly agendas = inject(Agendas);
  private readonly rewards = inject(Rewards);
  private readonly saves = inject(ChildSaves);
  private readonly speech = inject(Speech);
  private readonly navigation = inject(ChildNavigation);
  /** Shows a pick at once, while it is being saved. */
  private readonly picking = signal<Reward | null>(null);
  private readonly page = signal(0);

  protected readonly t = t;
  protected readonly tint = computed(() => this.agendas.of(this.child().id).tint);
  protected readonly jar = computed(() => {
    const jar = this.rewards.jarOf(this.child().id);
    return jar && { ...jar, goal: this.picking() ?? jar.goal };
  });
  protected readonly pages = computed(() => pagesOf(this.jar()?.choices ?? []));
  protected readonly shown = computed(() => this.pages()[this.page()] ?? []);
  protected readonly describeLevel = describeLevel;
  protected readonly lookAlikeColour = lookAlikeColour;

  constructor() {
    sleepOnChange(this.page);
    onBackButton(() => this.goHome());
  }

  screen(): ChildScreen {
    return { name: 'jar', isEmpty: this.jar() === null };
  }

  ngOnInit(): void {
    const jar = this.jar();
    if (!jar) return;
    this.page.set(
      Math.max(
        0,
        this.pages().findIndex((page) => page.some(({ id }) => id === jar.goal?.id)),
      ),
    );
    this.announce();
  }

  protected async pick(reward: Reward): Promise<void> {
    this.picking.set(reward);
    this.announce();
    await this.saves.run(this.rewards.pickGoal(this.child().id, reward.id));
    if (this.picking() === reward) this.picking.set(null);
  }

  protected showMore(): void {
    this.page.update((page) => (page + 1) % this.pages().length);
  }

  protected goHome(): void {
    this.navigation.toHome(this.child().id);
  }

  private announce(): void {
    const jar = this.jar();
    if (jar) this.speech.announce(this.child(), phrasesOfJar(jar, this.child().isOlder));
  }
}
