import { ChangeDetectionStrategy, Component, computed, effect, input, untracked } from '@angular/core';
import { nameOf } from '../../../models/garden/place-words';
import { pagesOf } from '../../../models/garden/places';
import { BackArrow } from '../../back-arrow';
import { Icon } from '../../icon';
import { PlaceScreen } from './place-screen';
import { VisitScene } from './visit-scene';

/** One of the album's places, whole, with the way on to the next. */
@Component({
  selector: 'app-album-visit-page',
  imports: [BackArrow, Icon, VisitScene],
  changeDetection: ChangeDetectionStrategy.OnPush,
  styleUrl: './over-scene.css',
  template: `
    <main class="screen" [attr.data-tint]="tint()">
      <h1 class="unseen" aria-live="polite">{{ name() }}</h1>
      <div class="bar">
        <app-back-arrow (back)="go('/album?from=' + number())" />
        @if (number() < pages().length - 1) {
          <button
            type="button"
            class="round onward"
            [attr.aria-label]="t('Next place')"
            (click)="go('/album/' + (number() + 1))"
          >
            <app-icon name="onward" />
          </button>
        }
      </div>
      <app-visit-scene [child]="child()" [visit]="visit()" [tint]="tint()" />
    </main>
  `,
})
export class AlbumVisitPage extends PlaceScreen {
  readonly page = input.required<string>();

  protected readonly number = computed(() => Number(this.page()));
  protected readonly pages = computed(() => pagesOf(this.journey()));
  protected readonly visit = computed(() => this.pages()[this.number()]);
  protected readonly name = computed(() => nameOf(this.visit()));

  constructor() {
    super();
    effect(() => {
      this.page();
      untracked(() => this.announce(this.name()));
    });
  }

  protected override isEmpty(): boolean {
    return !(this.number() in this.pages());
  }
}
