import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { Agendas } from '../../../helpers/agenda/agendas';
import { Runs } from '../../../helpers/runs/runs';
import type { Child } from '../../../models/children/child';
import { countOf } from '../../../models/text';
import { BackArrow } from '../../back-arrow';
import { ChildNavigation } from '../child-navigation';
import { giveWayWhenLeft } from '../giving-way';
import { GardenScene } from './garden-scene';

@Component({
  selector: 'app-garden-page',
  imports: [BackArrow, GardenScene],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <main class="screen" [attr.data-tint]="tint()">
      <h1 class="unseen">{{ child().name }}’s garden: {{ countOf(garden().plantCount, 'plant') }}</h1>
      <app-back-arrow (back)="navigation.toHome(child().id)" />
      <app-garden-scene [garden]="garden()" [tint]="tint()" />
    </main>
  `,
  styles: `
    /* The scene fills the screen, but its plants keep clear of a notch and the home bar. */
    app-garden-scene {
      --clear-beside: max(var(--safe-left), var(--safe-right));
      --clear-below: var(--safe-bottom);
    }

    app-back-arrow {
      z-index: 1;
      align-self: start;
    }
  `,
})
export class GardenPage {
  readonly child = input.required<Child>();
  private readonly agendas = inject(Agendas);
  private readonly runs = inject(Runs);

  protected readonly garden = computed(() => this.runs.gardenOf(this.child().id));
  protected readonly tint = computed(() => this.agendas.of(this.child().id).tint);
  protected readonly countOf = countOf;
  protected readonly navigation = inject(ChildNavigation);

  constructor() {
    giveWayWhenLeft(this.child);
  }
}
