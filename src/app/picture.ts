import { ChangeDetectionStrategy, Component, input, type InputSignal } from '@angular/core';
import type { Look } from '../models/media';
import { ART } from './art';

/** A task's, step's or reward's picture. It is square, and as wide as it is styled to be. */
@Component({
  selector: 'app-picture',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `<img [src]="art.picture(look().picture)" alt="" />`,
  styles: `
    :host,
    img {
      display: block;
      aspect-ratio: 1;
    }

    img {
      width: 100%;
    }
  `,
})
export class PictureView {
  readonly look: InputSignal<Look> = input.required();
  protected readonly art = ART;
}
