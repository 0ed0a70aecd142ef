import { ChangeDetectionStrategy, Component, input, type InputSignal } from '@angular/core';
import type { Child } from '../models/child';
import { ART } from './art';

/** A child's avatar. It is square, and as wide as it is styled to be. */
@Component({
  selector: 'app-avatar',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `<img [src]="art.avatar(child().avatar)" alt="" />`,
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
export class AvatarView {
  readonly child: InputSignal<Child> = input.required();
  protected readonly art = ART;
}
