import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { StoredChoices } from '../../../helpers/garden/stored-choices';
import type { Child } from '../../../models/children/child';
import { FULL_GARDEN_RUNS, gardenAfter, plantsOf } from '../../../models/garden/garden';
import { newsBetween } from '../../../models/garden/news';
import { parcelAfter } from '../../../models/garden/parcel';
import type { Tint } from '../../../models/routines/routine';
import { digits } from '../../../models/words';
import { ART } from '../../art';
import { BuddyFigure } from '../../buddy-figure';
import { Icon } from '../../icon';
import { thirstyIn } from '../garden/garden-layout';
import { glimpseAfter } from '../garden/lazy-glimpse';
import { ParcelFigure } from '../garden/parcel-figure';
import { StarArch } from './star-arch';

const PLANTS_BEHIND = 5;

/** The buddy cheering beside the biggest change that some runs made, under their stars. It fills its `.stage`. */
@Component({
  selector: 'app-garden-news',
  imports: [BuddyFigure, Icon, ParcelFigure, StarArch],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[class.night]': 'tint() === "bedtime"', '[class.plain]': 'child().isOlder' },
  styleUrl: './garden-news.css',
  template: `
    @if (backdrop(); as backdrop) {
      <img class="backdrop" [src]="backdrop" alt="" />
    } @else {
      <div class="hills" [style.background-image]="'url(' + art.garden('hills') + ')'"></div>
      <div class="behind">
        @for (plant of behind(); track plant) {
          <img [src]="art.garden(plant)" alt="" />
        }
      </div>
    }
    <div class="front">
      @if (!child().isOlder) {
        <app-star-arch [count]="stars()" />
      } @else if (stars() > 0) {
        <div class="count" aria-hidden="true"><app-icon name="star" />+{{ digits(stars()) }}</div>
      }
      <div class="changed">
        @if (plant(); as plant) {
          <img [class.new]="news().type !== 'none'" [src]="art.garden(plant)" alt="" />
          @if (news().type === 'watered') {
            <img class="can" [src]="art.garden('watering-can')" alt="" />
          }
        } @else if (hasOpened()) {
          <img class="box" [src]="art.parcel('open')" alt="" />
          @if (glimpse()?.latest; as thing) {
            <img class="thing new" [src]="thing.picture" [alt]="thing.name" />
          }
        } @else {
          <app-parcel
            [class.new]="news().type !== 'none'"
            [opened]="opened()"
            [tag]="glimpse()?.chosen ?? null"
          />
        }
      </div>
      @if (!child().isOlder) {
        <app-buddy [buddy]="child().buddy" pose="cheer" />
      }
    </div>
  `,
})
export class GardenNews {
  readonly child = input.required<Child>();
  readonly stars = input.required<number>();
  readonly tint = input.required<Tint>();
  /** The child's number of runs without those that are cheered, and with them. Equal if nothing grew. */
  readonly before = input.required<number>();
  readonly after = input.required<number>();
  private readonly choices = inject(StoredChoices);

  protected readonly art = ART;
  protected readonly digits = digits;
  protected readonly news = computed(() => newsBetween(this.before(), this.after()));
  private readonly garden = computed(() => gardenAfter(this.news().runs));
  protected readonly hasOpened = computed(() => ['opened', 'filled'].includes(this.news().type));
  protected readonly opened = computed(() => parcelAfter(this.news().runs).opened);
  protected readonly glimpse = computed(() =>
    glimpseAfter(this.news().runs, this.choices.of(this.child().id), this.tint()),
  );

  /** Undefined once the news is of places. */
  protected readonly plant = computed(() => {
    const { type, runs } = this.news();
    if (type === 'grew') return plantsOf(this.garden()).at(-1);
    return runs < FULL_GARDEN_RUNS ? thirstyIn(this.garden()).name : undefined;
  });

  protected readonly backdrop = computed(() => {
    if (this.plant()) return null;
    return this.hasOpened() ? this.glimpse()?.latest?.backdrop : this.glimpse()?.backdrop;
  });

  protected readonly behind = computed(() =>
    plantsOf(this.garden())
      .filter((plant) => plant !== this.plant())
      .slice(-PLANTS_BEHIND),
  );
}
