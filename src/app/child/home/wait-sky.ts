import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { waitFor } from '../../../models/agenda/agenda';
import type { Offer } from '../../../models/agenda/offer';
import { ART } from '../../art';
import { PictureView } from '../../picture';

/** Shows how long "Later" is: the sun, or the moon if a sleep comes first, crosses the sky to the routine. See journeys.css. */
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
})
export class WaitSky {
  readonly offer = input.required<Offer>();
  protected readonly wait = computed(() => waitFor(this.offer()));
  protected readonly art = ART;
}
