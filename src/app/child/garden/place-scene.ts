import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { type Place, type Thing, THING_NAMES } from '../../../models/garden/place-list';
import type { Tint } from '../../../models/routines/routine';
import { t } from '../../../models/words';
import { backdropPicture, restPicture, thingPicture } from './place-art';
import { LAYOUTS, LIT, restAt, styleOf, type Way } from './place-layout';
import { Stir } from './stir';

/** Fills its positioned parent. Whatever is put inside it stands at the next free spot, while there is one. */
@Component({
  selector: 'app-place-scene',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[class.night]': 'tint() === "bedtime"', '[attr.data-place]': 'place()' },
  template: `
    <div class="stage">
      <div class="backdrop" [style]="backdrops()"></div>
      @for (each of placed(); track each.thing) {
        <button
          type="button"
          class="spot"
          data-wakeful
          [attr.data-on]="each.on"
          [style]="each.style"
          (click)="stir.start(each.thing)"
        >
          <img
            [class.lit]="each.isLit"
            [class.stirring]="stir.current() === each.thing"
            [src]="each.picture"
            [alt]="each.name"
          />
        </button>
      }
      @if (nextSpot(); as spot) {
        <div class="spot next" [style]="styleOf(spot)">
          <img class="rest" [src]="restPicture(restAt(place(), spot))" alt="" />
          <ng-content />
        </div>
      }
    </div>
  `,
  styleUrl: './place-scene.css',
})
export class PlaceScene {
  readonly place = input.required<Place>();
  /** By spot, from the first. */
  readonly things = input.required<readonly Thing[]>();
  readonly tint = input.required<Tint>();

  /** The styles use one of the two, so only that one is fetched. */
  protected readonly backdrops = computed(() => ({
    '--tall-backdrop': `url(${this.addressOf('tall')})`,
    '--wide-backdrop': `url(${this.addressOf('wide')})`,
  }));
  protected readonly placed = computed(() =>
    this.things().flatMap((thing, spot) => {
      const standing = LAYOUTS[this.place()][spot];
      if (!standing) return [];
      return {
        thing,
        on: standing.on,
        style: styleOf(standing),
        picture: thingPicture(thing),
        name: t(THING_NAMES[thing]),
        isLit: LIT.has(thing),
      };
    }),
  );
  protected readonly nextSpot = computed(() => LAYOUTS[this.place()][this.things().length]);
  protected readonly stir = new Stir<Thing>(this.tint);
  protected readonly styleOf = styleOf;
  protected readonly restAt = restAt;
  protected readonly restPicture = restPicture;

  /** Whole, because browsers disagree on what a relative address in a custom property is relative to. */
  private addressOf(way: Way): string {
    return JSON.stringify(new URL(backdropPicture(this.place(), way, this.tint()), document.baseURI).href);
  }
}
