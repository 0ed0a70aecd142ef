import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { Look } from '../models/media/media';
import { ART } from './art';
import { shownImage } from './shown-image';

/** A task's, step's or reward's picture. It is square, and as wide as it is styled to be. */
@Component({
  selector: 'app-picture',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[class.photo]': 'source.isPhoto()' },
  styleUrl: './picture.css',
  template: `
    @if (source.url(); as url) {
      <img [src]="url" alt="" (error)="source.fallBack()" />
    }
  `,
})
export class PictureView {
  readonly look = input.required<Look>();
  protected readonly source = shownImage(
    () => this.look().photo,
    () => ART.picture(this.look().picture),
  );
}
