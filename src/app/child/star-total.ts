import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { FIRST_SCREEN_DRAWN } from '../../helpers/after-paint';
import { Runs } from '../../helpers/runs/runs';
import { describeStars } from '../../models/stars';
import { digits } from '../../models/words';
import { Icon } from '../icon';

@Component({
  selector: 'app-star-total',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { role: 'status', '[attr.aria-label]': 'label()', '[class.many]': 'stars() > 999' },
  template: `<app-icon name="star" /><span aria-hidden="true">{{ digits(stars()) }}</span
    ><span class="unseen">{{ label() }}</span>`,
  styles: `
    :host {
      display: flex;
      flex: none;
      align-items: center;
      gap: 0.12em;
      font-size: calc(var(--control) * 0.38);
      white-space: nowrap;
    }

    :host(.many) {
      font-size: calc(var(--control) * 0.27);
    }

    app-icon {
      color: var(--star);
      font-size: 1.3em;
      filter: drop-shadow(0 1.5px 0 #b9811380);
    }
  `,
})
export class StarTotal {
  readonly childId = input.required<string>();
  private readonly runs = inject(Runs);
  private readonly isDrawn = inject(FIRST_SCREEN_DRAWN);
  protected readonly digits = digits;
  protected readonly stars = computed(() => this.runs.shownStarsOf(this.childId()));
  protected readonly label = computed(() => (this.isDrawn() ? describeStars(this.stars()) : null));
}
