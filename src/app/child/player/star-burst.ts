import { ChangeDetectionStrategy, Component, DestroyRef, inject, input, output } from '@angular/core';
import type { Look } from '../../../models/media/media';
import { LOOK_MS } from '../../../models/taps/press';
import { digits } from '../../../models/words';
import { Icon } from '../../icon';
import { PictureView } from '../../picture';

/** What a Done paid, beside the picture of the task that it was for. */
@Component({
  selector: 'app-star-burst',
  imports: [Icon, PictureView],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { 'aria-hidden': 'true', '[style.--length.ms]': 'lengthMs' },
  styleUrl: './star-burst.css',
  template: `
    @for (angle of angles; track angle) {
      <app-icon class="spark" name="star" [style.--angle.deg]="angle" />
    }
    <span class="prize">
      <span class="plate"><app-picture [look]="look()" /></span>
      <app-icon [name]="stars() > 0 ? 'star' : 'done'" />
      @if (stars() > 0) {
        <b>+{{ digits(stars()) }}</b>
      }
    </span>
  `,
})
export class StarBurst {
  readonly stars = input.required<number>();
  readonly look = input.required<Look>();
  readonly faded = output();
  protected readonly digits = digits;
  protected readonly angles = [-35, -10, 15, 38, 142, 165, 190, 215];
  /** Over just as the next task starts taking taps. */
  protected readonly lengthMs = LOOK_MS;

  constructor() {
    // Not `animationend`, which never comes with reduced motion.
    const timeout = setTimeout(() => this.faded.emit(), this.lengthMs);
    inject(DestroyRef).onDestroy(() => clearTimeout(timeout));
  }
}
