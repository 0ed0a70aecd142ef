import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { FIRST_SCREEN_DRAWN } from '../../../helpers/after-paint';
import { Rewards } from '../../../helpers/rewards/rewards';
import type { Child } from '../../../models/children/child';
import { labelOfJar } from '../../../models/rewards/jar';
import { childUrl } from '../../links';
import { JarFigure } from './jar-figure';
import { LeadsTo } from '../leads-to';

/** The jar on Routine Home. */
@Component({
  selector: 'app-jar-button',
  imports: [LeadsTo, JarFigure],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (jar(); as jar) {
      <button
        type="button"
        [attr.aria-label]="isDrawn() ? labelOfJar(jar, child().isOlder) : null"
        [appLeadsTo]="url() + '/jar'"
      >
        <app-jar [jar]="jar" />
      </button>
    }
  `,
  styles: `
    :host {
      display: contents;
    }

    button {
      position: absolute;
      inset-inline-end: max(0px, 50% - 24rem);
      top: 0;
      width: clamp(64px, 19vmin, 140px);
    }

    button[data-pressed] {
      scale: 1.06;
    }
  `,
})
export class JarButton {
  readonly child = input.required<Child>();
  private readonly rewards = inject(Rewards);

  protected readonly jar = computed(() => this.rewards.jarOf(this.child().id));
  protected readonly url = computed(() => childUrl(this.child().id));
  protected readonly labelOfJar = labelOfJar;
  protected readonly isDrawn = inject(FIRST_SCREEN_DRAWN);
}
