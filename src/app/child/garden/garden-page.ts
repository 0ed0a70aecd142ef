import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { Agendas } from '../../../helpers/agenda/agendas';
import { Runs } from '../../../helpers/runs/runs';
import type { ChildScreen } from '../../../models/agenda/next-screen';
import type { Child } from '../../../models/children/child';
import { t } from '../../../models/words';
import { BackArrow } from '../../back-arrow';
import { ChildNavigation } from '../child-navigation';
import type { ChildPage } from '../child-shell';
import { GardenScene } from './garden-scene';

@Component({
  selector: 'app-garden-page',
  imports: [BackArrow, GardenScene],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <main class="screen" [attr.data-tint]="tint()">
      <h1 class="unseen">
        {{
          t('{name}’s garden: {count, plural, one {# plant} other {# plants}}', {
            name: child().name,
            count: garden().plantCount,
          })
        }}
      </h1>
      <app-back-arrow (back)="navigation.toHome(child().id)" />
      <app-garden-scene [garden]="garden()" [tint]="tint()" [isOlder]="child().isOlder" />
    </main>
  `,
  styles: `
    app-back-arrow {
      z-index: 1;
      align-self: start;
    }
  `,
})
export class GardenPage implements ChildPage {
  readonly child = input.required<Child>();
  private readonly agendas = inject(Agendas);
  private readonly runs = inject(Runs);

  protected readonly t = t;
  protected readonly garden = computed(() => this.runs.gardenOf(this.child().id));
  protected readonly tint = computed(() => this.agendas.of(this.child().id).tint);
  protected readonly navigation = inject(ChildNavigation);

  screen(): ChildScreen {
    return { name: 'garden' };
  }
}
