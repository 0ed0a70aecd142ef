import { ChangeDetectionStrategy, Component, computed, inject, type OnInit } from '@angular/core';
import { StoredChoices } from '../../../helpers/garden/stored-choices';
import { describeWait, greetingsOf, nameOf } from '../../../models/garden/place-words';
import { BackArrow } from '../../back-arrow';
import { ChildNavigation } from '../child-navigation';
import { AlbumButton } from './album-button';
import { ParcelFigure } from './parcel-figure';
import { thingPicture } from './place-art';
import { PlaceScreen } from './place-screen';
import { VisitScene } from './visit-scene';

/** The child's place. Until they choose the next, it is the one that they have just filled. */
@Component({
  selector: 'app-place-page',
  imports: [AlbumButton, BackArrow, ParcelFigure, VisitScene],
  changeDetection: ChangeDetectionStrategy.OnPush,
  styleUrls: ['./over-scene.css', './place-page.css'],
  template: `
    @if (journey(); as journey) {
      <main class="screen" [attr.data-tint]="tint()">
        <h1 class="unseen">
          {{ t('{name}’s garden: {place}', { name: child().name, place: nameOf(visit()) }) }}
        </h1>
        <div class="bar">
          <app-back-arrow (back)="navigation.toHome(child().id)" />
          @if (journey.current) {
            <app-album-button (open)="go('/album')" />
          } @else {
            <button
              type="button"
              class="round raised new"
              [attr.aria-label]="t('New place')"
              (click)="go('/new')"
            >
              <app-parcel [opened]="journey.parcel.opened" />
            </button>
          }
        </div>
        <app-visit-scene [child]="child()" [visit]="visit()" [tint]="tint()">
          <button
            type="button"
            class="parcel"
            [class.unchosen]="!tag()"
            [attr.aria-label]="t('Parcel')"
            aria-describedby="wait"
            (click)="go('/parcel')"
          >
            <app-parcel [opened]="journey.parcel.opened" [tag]="tag()" />
            <span id="wait" hidden>{{ describeWait(journey.parcel) }}</span>
          </button>
        </app-visit-scene>
      </main>
    }
  `,
})
export class PlacePage extends PlaceScreen implements OnInit {
  private readonly choices = inject(StoredChoices);
  protected readonly navigation = inject(ChildNavigation);
  protected readonly visit = computed(() => this.journey()?.current ?? this.journey()?.album.at(-1));
  protected readonly tag = computed(() => {
    const chosen = this.journey()?.current?.chosen;
    return chosen ? thingPicture(chosen) : null;
  });
  protected readonly describeWait = describeWait;
  protected readonly nameOf = nameOf;

  ngOnInit(): void {
    const journey = this.journey();
    if (journey)
      this.announce(...greetingsOf(journey, this.choices.of(this.child().id), this.child().isOlder));
  }
}
