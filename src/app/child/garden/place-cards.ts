import { ChangeDetectionStrategy, Component, input, output } from '@angular/core';
import { Icon } from '../../icon';

export interface Card<Key> {
  readonly key: Key;
  readonly name: string;
  /** Null for the first garden's lawn. */
  readonly backdrop: string | null;
  /** Up to three, the middle one first. */
  readonly pictures: readonly string[];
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
            <span class="view" [class.lawn]="!card.backdrop">
              @if (card.backdrop) {
                <img class="backdrop" [src]="card.backdrop" alt="" />
              }
              @for (picture of card.pictures; track picture) {
                <img class="thing" [attr.data-order]="$index" [src]="picture" alt="" />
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
}
