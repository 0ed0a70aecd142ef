import {
  ChangeDetectionStrategy,
  Component,
  computed,
  DestroyRef,
  inject,
  input,
  type InputSignal,
  type OnInit,
} from '@angular/core';
import { onBackButton } from '../../../helpers/device/app-state';
import { Runs } from '../../../helpers/runs';
import { Speech } from '../../../helpers/device/speech';
import type { Child } from '../../../models/child';
import { gardenRunsAt, starsOn } from '../../../models/earnings';
import { AGAIN, describeChange, gardenAfter, latestChange } from '../../../models/garden';
import { own } from '../../../models/line';
import type { RunKey } from '../../../models/run';
import { countOf } from '../../../models/text';
import { BuddyFigure } from '../../buddy-figure';
import { Icon } from '../../icon';
import { GardenScene } from '../garden/garden-scene';
import { giveWay } from '../giving-way';
import { Ways } from '../ways';

@Component({
  selector: 'app-complete-page',
  imports: [BuddyFigure, GardenScene, Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  styleUrl: './complete-page.css',
  template: `
    @if (way() === 'stay') {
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
            <button type="button" class="big" (click)="goHome()"><app-icon name="home" />Back home</button>
          </div>
        </div>
      </main>
    }
  `,
})
export class CompletePage implements OnInit {
  readonly child: InputSignal<Child> = input.required();
  readonly key: InputSignal<RunKey> = input.required();
  private readonly runs = inject(Runs);
  private readonly speech = inject(Speech);
  private readonly ways = inject(Ways);

  private readonly run = computed(() => this.runs.find(this.key()));
  private readonly recentRuns = computed(() => this.runs.of(this.child().id));
  protected readonly way = giveWay(this.child, () => ({ screen: 'complete', run: this.run() }));
  protected readonly garden = computed(() =>
    gardenAfter(gardenRunsAt(this.run(), this.runs.earningsOf(this.child().id), this.recentRuns())),
  );
  protected readonly news = computed(() => (this.run()?.repeated ? AGAIN : latestChange(this.garden())));
  protected readonly words = computed(() => describeChange(this.news()));
  protected readonly starsToday = computed(() => countOf(starsOn(this.key().day, this.recentRuns()), 'star'));

  constructor() {
    onBackButton(() => this.goHome());
    inject(DestroyRef).onDestroy(() => this.speech.stop());
  }

  ngOnInit(): void {
    if (this.way() !== 'stay') return;
    this.speech.announce(this.child(), own(`All done! ${this.words()}`));
    void this.runs.markCheered(this.key());
  }

  protected goHome(): void {
    this.ways.toHome(this.child().id);
  }
}
