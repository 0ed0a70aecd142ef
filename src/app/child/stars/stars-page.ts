import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  type OnInit,
  untracked,
} from '@angular/core';
import { uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { Agendas } from '../../../helpers/agenda/agendas';
import { onBackButton } from '../../../helpers/device/app-state';
import { Sound } from '../../../helpers/device/sound';
import { StoredChoices } from '../../../helpers/garden/stored-choices';
import { Rewards } from '../../../helpers/rewards/rewards';
import { Routines } from '../../../helpers/routines/routines';
import { Runs } from '../../../helpers/runs/runs';
import { Speech } from '../../../helpers/speech/speech';
import type { ChildScreen } from '../../../models/agenda/next-screen';
import type { Child } from '../../../models/children/child';
import { describeNews, invitationAfter, newsBetween } from '../../../models/garden/news';
import { labelOfJar } from '../../../models/rewards/jar';
import { unseenStarsOf } from '../../../models/runs/run-record';
import { appPhrases } from '../../../models/speech/phrase';
import { describeStars } from '../../../models/stars';
import { t } from '../../../models/words';
import { Icon } from '../../icon';
import { PictureView } from '../../picture';
import { ChildNavigation } from '../child-navigation';
import { type ChildPage, ChildShell } from '../child-shell';
import { GardenNews } from '../complete/garden-news';
import { JarFigure } from '../jar/jar-figure';

const MAX_PICTURES = 3;

/** Shows a child all the stars from "We did this" at once, with what they were for and what grew. */
@Component({
  selector: 'app-stars-page',
  imports: [GardenNews, Icon, JarFigure, PictureView],
  changeDetection: ChangeDetectionStrategy.OnPush,
  styleUrl: '../complete/complete-page.css',
  styles: `
    .for {
      position: absolute;
      bottom: -2px;
      display: flex;
      gap: 6px;
    }

    app-picture {
      width: clamp(36px, 15cqmin, 96px);
      padding: clamp(5px, 2.4cqmin, 16px);
      border-radius: 50%;
      background: var(--plate);
      box-shadow: 0 2px 0 var(--shade);
    }
  `,
  template: `
    @if (stays()) {
      <main class="screen" [attr.data-tint]="tint()">
        <div class="spread">
          <div class="stage">
            <app-garden-news
              [child]="child()"
              [stars]="news().stars"
              [tint]="tint()"
              [before]="news().before"
              [after]="news().after"
            />
            <div class="for">
              @for (routine of news().routines; track routine) {
                <app-picture role="img" [attr.aria-label]="routine.name" [look]="routine" />
              }
            </div>
          </div>
          <div class="panel">
            <div class="praise">
              @if (jar(); as jar) {
                <app-jar
                  role="img"
                  [attr.aria-label]="labelOfJar(jar, child().isOlder)"
                  [jar]="jar"
                  [gained]="news().stars"
                />
              }
              <div>
                <h1>{{ heading() }}</h1>
                <p>{{ words() }}</p>
                <p class="stars raised"><app-icon name="star" />{{ describeStars(news().stars) }}</p>
              </div>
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
export class StarsPage implements ChildPage, OnInit {
  readonly child = input.required<Child>();
  private readonly agendas = inject(Agendas);
  private readonly choices = inject(StoredChoices);
  private readonly navigation = inject(ChildNavigation);
  private readonly rewards = inject(Rewards);
  private readonly routines = inject(Routines);
  private readonly runs = inject(Runs);
  private readonly shell = inject(ChildShell);
  private readonly sound = inject(Sound);
  private readonly speech = inject(Speech);

  protected readonly t = t;
  protected readonly describeStars = describeStars;
  protected readonly labelOfJar = labelOfJar;
  protected readonly stays = computed(() => this.shell.staysOnPage());
  protected readonly tint = computed(() => this.agendas.of(this.child().id).tint);
  /** What was unseen when the page opened. It stays on show once it has been marked as seen. */
  protected readonly news = computed(() => {
    const { id } = this.child();
    return untracked(() => {
      const runs = this.runs.withUnseenStars(id);
      const [before, stars] = [this.runs.shownRunsOf(id), sumBy(runs, unseenStarsOf)];
      return {
        runs,
        stars,
        total: this.runs.shownStarsOf(id) + stars,
        routines: uniq(runs.map((run) => this.routines.get(run))).slice(-MAX_PICTURES),
        before,
        after: before + runs.filter(({ growthUnseen }) => growthUnseen).length,
      };
    });
  });
  protected readonly heading = computed(() =>
    this.child().isOlder ? t('Stars added') : t('Stars for you!'),
  );
  protected readonly words = computed(() => {
    const [{ before, after }, { id, isOlder }] = [this.news(), this.child()];
    return [
      describeNews(newsBetween(before, after), isOlder),
      ...invitationAfter(after, this.choices.of(id)),
    ].join(' ');
  });
  protected readonly jar = computed(() => {
    const jar = this.rewards.jarOf(this.child().id, this.news().total);
    return jar?.goal ? jar : null;
  });

  constructor() {
    onBackButton(() => this.goHome());
  }

  screen(): ChildScreen {
    return { name: 'stars', isEmpty: this.news().stars === 0 };
  }

  ngOnInit(): void {
    if (!this.stays()) return;
    this.sound.play('star', this.tint());
    this.speech.announce(
      this.child(),
      appPhrases(this.heading(), describeStars(this.news().stars), this.words()),
    );
    void this.runs.markStarsShown(this.news().runs);
  }

  protected goHome(): void {
    this.navigation.toHome(this.child().id);
  }
}
