import {
  ChangeDetectionStrategy,
  Component,
  computed,
  DestroyRef,
  inject,
  type OnInit,
  signal,
} from '@angular/core';
import { ChildSaves } from '../../../helpers/saves/child-saves';
import { type Place, PLACE_NAMES } from '../../../models/garden/place-list';
import { t } from '../../../models/words';
import { BackArrow } from '../../back-arrow';
import { Icon } from '../../icon';
import { AlbumButton } from './album-button';
import { placePicture } from './place-art';
import { type Card, PlaceCards } from './place-cards';
import { PlaceScreen } from './place-screen';

/** A place lasts for weeks, so a tap on one only names it, and the big button goes there. */
@Component({
  selector: 'app-new-place-page',
  imports: [AlbumButton, BackArrow, Icon, PlaceCards],
  changeDetection: ChangeDetectionStrategy.OnPush,
  styleUrl: './cards-page.css',
  template: `
    <main class="screen" [attr.data-tint]="tint()">
      <div class="bar">
        <app-back-arrow (back)="go()" />
        <h1>{{ t('Choose a new place') }}</h1>
        <app-album-button (open)="go('/album')" />
      </div>
      <div class="spread">
        <div class="stage">
          <app-place-cards [cards]="cards()" [picked]="picked()" (pick)="pick($event)" />
        </div>
        <div class="panel">
          <button type="button" class="big" [disabled]="!picked()" (click)="goThere()">
            <app-icon name="next" />{{ t('Go there') }}
          </button>
        </div>
      </div>
    </main>
  `,
})
export class NewPlacePage extends PlaceScreen implements OnInit {
  private readonly saves = inject(ChildSaves);
  private readonly destroyRef = inject(DestroyRef);
  /** Holds the cards on screen from the save until the place is reached. */
  private readonly leaving = signal<readonly Place[] | null>(null);
  private readonly onOffer = computed(() => this.leaving() ?? this.journey()?.onOffer ?? []);

  protected readonly picked = signal<Place | null>(null);
  protected readonly cards = computed(() =>
    this.onOffer().map((place): Card<Place> => ({
      key: place,
      name: t(PLACE_NAMES[place]),
      picture: placePicture(place, this.tint()),
    })),
  );

  ngOnInit(): void {
    if (!this.isEmpty()) this.announce(t('Choose a new place'));
  }

  protected override isEmpty(): boolean {
    return this.onOffer().length === 0;
  }

  protected pick({ key, name }: Card<Place>): void {
    this.picked.set(key);
    this.announce(name);
  }

  protected async goThere(): Promise<void> {
    const [journey, place] = [this.journey(), this.picked()];
    if (!journey || !place || this.leaving()) return;
    this.leaving.set(journey.onOffer);
    const saved = await this.saves.run(this.places.choosePlace(this.child().id, journey.album.length, place));
    if (!saved) this.leaving.set(null);
    else if (!this.destroyRef.destroyed) this.go();
  }
}
