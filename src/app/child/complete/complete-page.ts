import {
  ChangeDetectionStrategy,
  Component,
  computed,
  DestroyRef,
  effect,
  inject,
  input,
  type InputSignal,
  type OnInit,
} from '@angular/core';
import { onBackButton } from '../../../helpers/device/app-state';
import { Clock } from '../../../helpers/clock';
import { Runs } from '../../../helpers/runs';
import { Speech } from '../../../helpers/device/speech';
import { settledAfter } from '../../../helpers/tap-guard';
import type { Child } from '../../../models/child';
import { starsOn } from '../../../models/earnings';
import { describeChange, latestChange } from '../../../models/garden';
import { type RunKey, wasTouchedRecently } from '../../../models/run';
import { countOf } from '../../../models/text';
import { BuddyFigure } from '../../buddy-figure';
import { Icon } from '../../icon';
import { injectLeaveFor } from '../../leave-for';
import { GardenScene } from '../garden/garden-scene';
import { homeUrl } from '../links';

@Component({
  selector: 'app-complete-page',
  imports: [BuddyFigure, GardenScene, Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  styleUrl: './complete-page.css',
  template: `
    <main class="screen" [attr.data-tint]="key().kind">
      <div class="spread">
        <div class="stage">
          <app-garden-scene [garden]="garden()" [tint]="key().kind" [news]="news()" />
        </div>
        <div class="panel">
          <div class="praise">
            <app-buddy [buddy]="child().buddy" pose="cheer" />
            <div>
              <h1>All done!</h1>
              <p>{{ words() }}</p>
              <p class="stars raised"><app-icon name="star" />{{ starsToday() }} today</p>
            </div>
          </div>
          <button type="button" class="big" [attr.aria-disabled]="!settled()" (click)="settled() && goHome()">
            <app-icon name="home" />Back home
          </button>
        </div>
      </div>
    </main>
  `,
})
export class CompletePage implements OnInit {
  readonly child: InputSignal<Child> = input.required();
  readonly key: InputSignal<RunKey> = input.required();
  private readonly leaveFor = injectLeaveFor();
  private readonly runs = inject(Runs);
  private readonly speech = inject(Speech);

  protected readonly garden = computed(() => this.runs.gardenOf(this.child().id));
  protected readonly news = computed(() => latestChange(this.garden()));
  protected readonly words = computed(() => describeChange(this.news()));
  protected readonly starsToday = computed(() =>
    countOf(starsOn(this.key().day, this.runs.of(this.child().id)), 'star'),
  );
  protected readonly settled = settledAfter();

  constructor() {
    onBackButton(() => this.goHome());
    inject(DestroyRef).onDestroy(() => this.speech.stop());
    // Left open after bedtime, it must not greet the child the next morning.
    const clock = inject(Clock);
    effect(() => {
      const run = this.runs.find(this.key());
      if (!run || !wasTouchedRecently(run, clock.now())) this.goHome();
    });
  }

  ngOnInit(): void {
    this.speech.announce(this.child(), `All done! ${this.words()}`);
  }

  protected goHome(): void {
    this.leaveFor(homeUrl(this.child().id));
  }
}
