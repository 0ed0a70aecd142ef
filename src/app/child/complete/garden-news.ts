import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { Buddy } from '../../../models/children/child';
import { type Garden, type GardenChange, plantsOf } from '../../../models/garden/garden';
import type { Tint } from '../../../models/routines/routine';
import { ART } from '../../art';
import { BuddyFigure } from '../../buddy-figure';
import { thirstyIn } from '../garden/garden-layout';
import { StarArch } from './star-arch';

const PLANTS_BEHIND = 5;

/** The buddy cheering beside what the run changed, under its stars, with the garden behind them. */
@Component({
  selector: 'app-garden-news',
  imports: [BuddyFigure, StarArch],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[class.night]': 'tint() === "bedtime"' },
  styleUrl: './garden-news.css',
  template: `
    <div class="hills" [style.background-image]="'url(' + art.garden('hills') + ')'"></div>
    <div class="behind">
      @for (plant of behind(); track plant) {
        <img [src]="art.garden(plant)" alt="" />
      }
    </div>
    <div class="front">
      <app-star-arch [count]="stars()" />
      <div class="changed" [attr.data-change]="news().type">
        <img [class.new]="news().type !== 'none'" [src]="art.garden(subject())" alt="" />
        @if (news().type === 'watered') {
          <img class="can" [src]="art.garden('watering-can')" alt="" />
        }
      </div>
      <app-buddy [buddy]="buddy()" pose="cheer" />
    </div>
  `,
})
export class GardenNews {
  readonly garden = input.required<Garden>();
  readonly news = input.required<GardenChange>();
  readonly buddy = input.required<Buddy>();
  readonly stars = input.required<number>();
  readonly tint = input.required<Tint>();
  protected readonly art = ART;

  protected readonly subject = computed(() => {
    const change = this.news();
    if (change.type === 'grew') return change.plant;
    return change.type === 'visited' ? change.visitor.kind : thirstyIn(this.garden()).name;
  });

  protected readonly behind = computed(() =>
    plantsOf(this.garden())
      .filter((plant) => plant !== this.subject())
      .slice(-PLANTS_BEHIND),
  );
}
