import { ChangeDetectionStrategy, Component, input, output } from '@angular/core';
import type { Plant } from '../../../models/garden/garden';
import { ART } from '../../art';
import { Icon } from '../../icon';

export interface Card<Key> {
  readonly key: Key;
  readonly name: string;
  /** Null for the first garden. */
  readonly picture: string | null;
  /** One of the child's own things, which tells two visits to a place apart. */
  readonly thing?: string;
}

/** Up to six places as pictures, filling a `.stage`. */
@Component({
  selector: 'app-place-cards',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  styleUrl: './place-cards.css',
  template: `
    <ul>
      @for (card of cards(); track card.key) {
        <li>
          <button
            type="button"
            class="raised"
            [attr.aria-pressed]="picked() === undefined ? null : card.key === picked()"
            (click)="pick.emit(card)"
          >
            <span class="view" [class.lawn]="!card.picture">
              @if (card.picture) {
                <img class="place" [src]="card.picture" alt="" />
                @if (card.thing; as thing) {
                  <img class="own" [src]="thing" alt="" />
                }
              } @else {
                @for (plant of plants; track plant) {
                  <img class="plant" [src]="art.garden(plant)" alt="" />
                }
              }
            </span>
            <span class="name">{{ card.name }}</span>
            @if (card.key === picked()) {
              <app-icon name="done" />
            }
          </button>
        </li>
      }
    </ul>
  `,
})
export class PlaceCards<Key> {
  readonly cards = input.required<readonly Card<Key>[]>();
  /** Null before a pick. Left out where a tap is no pick. */
  readonly picked = input<Key | null>();
  readonly pick = output<Card<Key>>();
  protected readonly plants: readonly Plant[] = ['blossom-tree', 'sunflower', 'tulips'];
  protected readonly art = ART;
}
