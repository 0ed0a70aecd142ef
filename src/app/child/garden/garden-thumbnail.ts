import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { FIRST_SCREEN_DRAWN } from '../../../helpers/after-paint';
import { Runs } from '../../../helpers/runs/runs';
import { plantsOf } from '../../../models/garden/garden';
import { ART } from '../../art';

/** The whole scene would be specks at this size, so it shows the three newest plants. */
@Component({
  selector: 'app-garden-thumbnail',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @for (plant of newest(); track plant) {
      <img [src]="art.garden(plant)" alt="" />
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
      background: linear-gradient(#c3e6f3 52%, #abd48d 52%);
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
  /** At a launch they follow the task's picture, which would otherwise wait for them to be parsed. */
  protected readonly newest = computed(() =>
    this.isDrawn() ? plantsOf(this.runs.gardenOf(this.childId())).slice(-3).reverse() : [],
  );
  protected readonly art = ART;
}
