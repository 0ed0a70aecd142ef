import { ChangeDetectionStrategy, Component, computed, effect, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { Agendas } from '../../../helpers/agenda/agendas';
import { Rewards } from '../../../helpers/rewards/rewards';
import { missedCheer } from '../../../models/agenda/next-screen';
import type { Child } from '../../../models/children/child';
import { labelOfJar } from '../../../models/rewards/jar';
import { injectLeaveFor } from '../../leave-for';
import { childUrl } from '../../links';
import { JarFigure } from './jar-figure';

/** The jar on Routine Home. It also leads to a redeemed reward's celebration, after any missed Routine Complete. */
@Component({
  selector: 'app-jar-button',
  imports: [RouterLink, JarFigure],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (jar(); as jar) {
      <button type="button" [attr.aria-label]="labelOfJar(jar)" [routerLink]="url() + '/jar'">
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
      right: max(0px, 50% - 24rem);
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

  constructor() {
    const [agendas, leaveFor] = [inject(Agendas), injectLeaveFor()];
    const isRewardDue = computed(
      () => this.rewards.uncheeredOf(this.child().id).length > 0 && !missedCheer(agendas.of(this.child().id)),
    );
    effect(() => {
      if (isRewardDue()) leaveFor(`${this.url()}/reward`);
    });
  }
}
