import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { Children } from '../../../helpers/children';
import { Clock } from '../../../helpers/clock';
import { timeOfDay } from '../../../models/agenda';
import { AvatarView } from '../../avatar';
import { childUrl } from '../../links';
import { GrownUpLock } from '../grown-up-lock';

@Component({
  selector: 'app-picker-page',
  imports: [RouterLink, AvatarView, GrownUpLock],
  changeDetection: ChangeDetectionStrategy.OnPush,
  styleUrl: './picker-page.css',
  template: `
    <main class="screen" [attr.data-tint]="tint()">
      <div class="bar">
        <h1>Whose turn is it?</h1>
        <app-grown-up-lock />
      </div>
      <div class="stage">
        <ul [style]="grid()">
          @for (child of children(); track child.id) {
            <li>
              <button type="button" class="raised" [routerLink]="childUrl(child.id)">
                <app-avatar [child]="child" />
                <span dir="auto">{{ child.name }}</span>
              </button>
            </li>
          }
        </ul>
      </div>
    </main>
  `,
})
export class PickerPage {
  private readonly clock = inject(Clock);
  protected readonly children = inject(Children).all;
  protected readonly tint = computed(() => timeOfDay(this.clock.now()));
  protected readonly childUrl = childUrl;

  /** How many tiles go along the screen's short side and its long side, so that all fit. */
  protected readonly grid = computed(() => {
    const count = this.children().length;
    const across = Math.round(Math.sqrt(count / 1.5));
    return { '--short': across, '--long': Math.ceil(count / across) };
  });
}
