import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { Child } from '../models/children/child';
import { ART } from './art';
import { shownImage } from './shown-image';

/** A child's avatar. It is square, and as wide as it is styled to be. */
@Component({
  selector: 'app-avatar',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[class.photo]': 'source.isPhoto()' },
  styleUrl: './picture.css',
  template: `
    @if (source.url(); as url) {
      <img [src]="url" alt="" (error)="source.fallBack()" />
    }
  `,
})
export class AvatarView {
  readonly child = input.required<Pick<Child, 'avatar' | 'photo'>>();
  protected readonly source = shownImage(
    () => this.child().photo,
    () => ART.avatar(this.child().avatar),
  );
}
