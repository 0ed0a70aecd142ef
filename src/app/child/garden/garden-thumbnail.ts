import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { FIRST_SCREEN_DRAWN } from '../../../helpers/after-paint';
import { StoredChoices } from '../../../helpers/garden/stored-choices';
import { Runs } from '../../../helpers/runs/runs';
import { FULL_GARDEN_RUNS, gardenAfter, plantsOf } from '../../../models/garden/garden';
import { ART } from '../../art';
import { glimpseAfter } from './lazy-glimpse';

/** The whole scene would be specks at this size, so it shows the three newest plants, or the parcel in its place. */
@Component({
  selector: 'app-garden-thumbnail',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[style.background-image]': 'backdrop()' },
  template: `
    @for (picture of pictures(); track picture) {
      <img [src]="picture" alt="" />
    }
  `,
  styles: `
    :host {
      position: relative;
      flex: none;
      width: calc(var(--control) * 0.9);
      height: calc(var(--control) * 0.72);
      overflow: hidden;
      border-radius: 14px;
      background: linear-gradient(#c3e6f3 52%, #abd48d 52%) 41% 52% / 256% 256%;
    }

    :host-context(.older) {
      filter: saturate(0.7);
    }

    img {
      position: absolute;
      bottom: 2%;
      left: 14%;
      z-index: 1;
      width: 72%;
    }

    img:not(:first-child) {
      bottom: 26%;
      left: -4%;
      z-index: 0;
      width: 48%;
    }

    img:nth-child(3) {
      left: 56%;
    }
  `,
})
export class GardenThumbnail {
  readonly childId = input.required<string>();
  private readonly runs = inject(Runs);
  private readonly isDrawn = inject(FIRST_SCREEN_DRAWN);
  private readonly choices = inject(StoredChoices);
  /** At a launch it follows the task's picture, which would otherwise wait for it to be parsed. */
  private readonly count = computed(() => (this.isDrawn() ? this.runs.shownRunsOf(this.childId()) : null));
  private readonly glimpse = computed(() => glimpseAfter(this.count() ?? 0, this.choices.of(this.childId())));

  protected readonly backdrop = computed(() => {
    const backdrop = this.glimpse()?.backdrop;
    return backdrop && `url(${backdrop})`;
  });
  protected readonly pictures = computed(() => {
    const [count, glimpse] = [this.count(), this.glimpse()];
    if (glimpse) return [glimpse.parcel, ...glimpse.things.slice(0, 2)];
    if (count === null || count >= FULL_GARDEN_RUNS) return [];
    return plantsOf(gardenAfter(count))
      .slice(-3)
      .reverse()
      .map((plant) => ART.garden(plant));
  });
}
