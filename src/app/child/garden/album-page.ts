import {
  ChangeDetectionStrategy,
  Component,
  computed,
  input,
  linkedSignal,
  type OnInit,
  untracked,
} from '@angular/core';
import { chunk } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { sleepOnChange } from '../../../helpers/taps/tap-guard';
import { nameOf } from '../../../models/garden/place-words';
import { pagesOf } from '../../../models/garden/places';
import { t } from '../../../models/words';
import { BackArrow } from '../../back-arrow';
import { Icon } from '../../icon';
import { placePicture, thingPicture } from './place-art';
import { type Card, PlaceCards } from './place-cards';
import { PlaceScreen } from './place-screen';

const CARDS_ON_SHEET = 6;

/** The full places, six to a sheet. Only the sheet that is open has its pictures fetched. */
@Component({
  selector: 'app-album-page',
  imports: [BackArrow, Icon, PlaceCards],
  changeDetection: ChangeDetectionStrategy.OnPush,
  styleUrl: './cards-page.css',
  template: `
    <main class="screen" [attr.data-tint]="tint()">
      <div class="bar">
        <app-back-arrow (back)="go()" />
        <h1>{{ t('Album') }}</h1>
      </div>
      <div class="spread">
        <div class="stage">
          <app-place-cards [cards]="sheets()[sheet()] ?? []" (pick)="go('/album/' + $event.key)" />
        </div>
        @if (sheets().length > 1) {
          <div class="panel arrows">
            <button
              type="button"
              class="round"
              [attr.aria-label]="t('Earlier places')"
              [disabled]="sheet() === 0"
              (click)="turn(-1)"
            >
              <app-icon name="onward" />
            </button>
            <button
              type="button"
              class="round"
              [attr.aria-label]="t('Later places')"
              [disabled]="sheet() === sheets().length - 1"
              (click)="turn(1)"
            >
              <app-icon name="onward" />
            </button>
          </div>
        }
      </div>
    </main>
  `,
})
export class AlbumPage extends PlaceScreen implements OnInit {
  /** The page that the child has come back from. */
  readonly from = input<string>();

  protected readonly sheets = computed(() => {
    const cards = pagesOf(this.journey()).map((visit, key): Card<number> => ({
      key,
      name: nameOf(visit),
      picture: visit ? placePicture(visit.place, this.tint()) : null,
      thing: visit?.things.map(thingPicture)[0],
    }));
    return chunk(cards, CARDS_ON_SHEET);
  });
  protected readonly sheet = linkedSignal(() =>
    Math.max(
      0,
      untracked(this.sheets).findIndex((cards) => cards.some(({ key }) => String(key) === this.from())),
    ),
  );

  constructor() {
    super();
    sleepOnChange(this.sheet);
  }

  ngOnInit(): void {
    if (this.from() === undefined) this.announce(t('Your album. Tap a place to visit it.'));
  }

  protected turn(by: 1 | -1): void {
    this.sheet.update((sheet) => clamp(sheet + by, 0, this.sheets().length - 1));
  }
}
