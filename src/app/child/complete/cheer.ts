import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { onBackButton } from '../../../helpers/device/app-state';
import type { Child } from '../../../models/children/child';
import { type Jar, labelOfJar } from '../../../models/rewards/jar';
import type { Tint } from '../../../models/routines/routine';
import { t } from '../../../models/words';
import { Icon } from '../../icon';
import { ChildNavigation } from '../child-navigation';
import { JarFigure } from '../jar/jar-figure';

/** A screen that celebrates stars. Its scene is projected, and so is anything that goes above the button. */
@Component({
  selector: 'app-cheer',
  imports: [Icon, JarFigure],
  changeDetection: ChangeDetectionStrategy.OnPush,
  styleUrl: './cheer.css',
  template: `
    <main class="screen" [attr.data-tint]="tint()">
      <div class="spread">
        <div class="stage"><ng-content /></div>
        <div class="panel">
          <div class="praise">
            <!-- Without a goal there is nothing to fill, and picking one is for Routine Home. -->
            @let jar = this.jar();
            @if (jar && jar.goal) {
              <app-jar
                role="img"
                [attr.aria-label]="labelOfJar(jar, child().isOlder)"
                [jar]="jar"
                [gained]="gained()"
              />
            }
            <div>
              <h1>{{ heading() }}</h1>
              <p>{{ words() }}</p>
              <p class="stars raised"><app-icon name="star" />{{ stars() }}</p>
            </div>
          </div>
          <ng-content select="app-time-path" />
          <button type="button" class="big" (click)="goHome()">
            <app-icon name="home" />{{ t('Back home') }}
          </button>
        </div>
      </div>
    </main>
  `,
})
export class Cheer {
  readonly child = input.required<Child>();
  readonly tint = input.required<Tint>();
  readonly heading = input.required<string>();
  readonly words = input.required<string>();
  /** In words. */
  readonly stars = input.required<string>();
  readonly jar = input.required<Jar | null>();
  /** How many of the jar's stars are new. */
  readonly gained = input.required<number>();
  private readonly navigation = inject(ChildNavigation);
  protected readonly t = t;
  protected readonly labelOfJar = labelOfJar;

  constructor() {
    onBackButton(() => this.goHome());
  }

  protected goHome(): void {
    this.navigation.toHome(this.child().id);
  }
}
