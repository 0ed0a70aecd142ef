import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { waitFor } from '../../../models/agenda/agenda';
import type { Offer } from '../../../models/agenda/offer';
import { ART } from '../../art';
import { PictureView } from '../../picture';

/** Shows how long "Later" is: the sun, or the moon if a sleep comes first, crosses the sky to the routine. */
@Component({
  selector: 'app-wait-sky',
  imports: [PictureView],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[style.--share]': 'wait().share' },
  template: `
    <div class="arc"></div>
    <div class="arm"><img [src]="wait().afterSleep ? art.picture('moon') : art.garden('sun')" alt="" /></div>
    <app-picture class="goal" [look]="offer().routine" />
  `,
  styles: `
    :host {
      --size: min(76cqw, 140cqh, 30rem);
      position: absolute;
      width: var(--size);
      direction: ltr;
      height: calc(var(--size) / 2);
      translate: 0 -4%;
      scale: var(--forward) 1;
    }

    .arc {
      height: 100%;
      border: calc(var(--size) * 0.018) dotted var(--faint);
      border-bottom: 0;
      border-radius: var(--size) var(--size) 0 0;
    }

    .arm {
      --angle: calc(var(--share) * 150deg);
      position: absolute;
      inset: auto 50% 0 0;
      transform-origin: right;
      rotate: var(--angle);
    }

    img,
    .goal {
      position: absolute;
      width: calc(var(--size) * 0.24);
      translate: -50% -50%;
      rotate: calc(var(--angle) * -1);
      scale: var(--forward) 1;
    }

    .goal {
      top: 100%;
      left: 100%;
      width: calc(var(--size) * 0.3);
      padding: calc(var(--size) * 0.05);
      border-radius: 50%;
      background: var(--plate);
      box-shadow: 0 3px 0 var(--shade);
    }
  `,
})
export class WaitSky {
  readonly offer = input.required<Offer>();
  protected readonly wait = computed(() => waitFor(this.offer()));
  protected readonly art = ART;
}
