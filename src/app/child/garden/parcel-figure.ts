import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { ART } from '../../art';

/** The parcel as far as it has opened, with a tag that shows what the child chose for it. */
@Component({
  selector: 'app-parcel',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <img [src]="art.parcel(opened())" alt="" />
    @if (tag(); as tag) {
      <img class="tag" [src]="tag" alt="" />
    }
  `,
  styles: `
    :host {
      position: relative;
      display: block;
      aspect-ratio: 1;
    }

    img {
      width: 100%;
    }

    .tag {
      position: absolute;
      top: 44%;
      right: -2%;
      box-sizing: border-box;
      width: 40%;
      padding: 4%;
      border-radius: 28%;
      background: #b5d9ec;
      outline: 2px solid #fffdf7;
      box-shadow: 0 2px 0 #0000002e;
      rotate: 8deg;
    }
  `,
})
export class ParcelFigure {
  readonly opened = input.required<number>();
  readonly tag = input<string | null>(null);
  protected readonly art = ART;
}
