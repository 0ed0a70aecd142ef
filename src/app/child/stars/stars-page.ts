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
import { Agendas } from '../../../helpers/agenda/agendas';
import { Sound } from '../../../helpers/device/sound';
import { StoredChoices } from '../../../helpers/garden/stored-choices';
import { Rewards } from '../../../helpers/rewards/rewards';
import { Routines } from '../../../helpers/routines/routines';
import { Runs } from '../../../helpers/runs/runs';
import { Speech } from '../../../helpers/speech/speech';
import type { ChildScreen } from '../../../models/agenda/next-screen';
import type { Child } from '../../../models/children/child';
import { describeGrowth } from '../../../models/garden/news';
import { earningsOnceShown } from '../../../models/runs/earnings';
import { appPhrases } from '../../../models/speech/phrase';
import { describeStars } from '../../../models/stars';
import { t } from '../../../models/words';
import { PictureView } from '../../picture';
import { type ChildPage, ChildShell } from '../child-shell';
import { Cheer } from '../complete/cheer';
import { GardenNews } from '../complete/garden-news';

const MAX_PICTURES = 3;

/** Shows a child all the stars from "We did this" at once, with what they were for and what grew. */
@Component({
  selector: 'app-stars-page',
  imports: [Cheer, GardenNews, PictureView],
  changeDetection: ChangeDetectionStrategy.OnPush,

  styles: `
    .for {
      position: absolute;
      top: 0;
      inset-inline-start: 0;
      display: flex;
      flex-direction: column;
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
      <app-cheer
        [child]="child()"
        [tint]="tint()"
        [heading]="heading()"
        [words]="words()"
        [stars]="describeStars(news().stars)"
        [jar]="jar()"
        [gained]="news().stars"
      >
        <app-garden-news
          [child]="child()"
          [stars]="news().stars"
          [tint]="tint()"
          [before]="news().before"
          [after]="news().after" />
        <div class="for">
          @for (routine of news().routines; track routine) {
            <app-picture role="img" [attr.aria-label]="routine.name" [look]="routine" />
          }</div
      ></app-cheer>
    }
  `,
})
export class StarsPage implements ChildPage, OnInit {
  readonly child = input.required<Child>();
  private readonly agendas = inject(Agendas);
  private readonly choices = inject(StoredChoices);

  private readonly rewards = inject(Rewards);
  private readonly routines = inject(Routines);
  private readonly runs = inject(Runs);
  private readonly shell = inject(ChildShell);
  private readonly sound = inject(Sound);
  private readonly speech = inject(Speech);

  protected readonly describeStars = describeStars;

  protected readonly stays = computed(() => this.shell.staysOnPage());
  protected readonly tint = computed(() => this.agendas.of(this.child().id).tint);
  /** What was unseen when the page opened. It stays on show once it has been marked as seen. */
  protected readonly news = computed(() => {
    const { id } = this.child();
    return untracked(() => {
      const runs = this.runs.withUnseenStars(id);
      const before = this.runs.shownOf(id);
      const after = earningsOnceShown(before, runs);
      return {
        runs,
        stars: after.stars - before.stars,
        total: after.stars,
        routines: uniq(runs.map((run) => this.routines.get(run))).slice(-MAX_PICTURES),
        before: before.gardenRuns,
        after: after.gardenRuns,
      };
    });
  });
  protected readonly heading = computed(() =>
    this.child().isOlder ? t('Stars added') : t('Stars for you!'),
  );
  protected readonly words = computed(() => {
    const [{ before, after }, { id, isOlder }] = [this.news(), this.child()];
    return describeGrowth(before, after, this.choices.of(id), isOlder);
  });
  protected readonly jar = computed(() => this.rewards.jarOf(this.child().id, this.news().total));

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
}
