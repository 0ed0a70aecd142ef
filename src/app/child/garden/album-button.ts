import { ChangeDetectionStrategy, Component, output } from '@angular/core';
import { t } from '../../../models/words';
import { ART } from '../../art';

@Component({
  selector: 'app-album-button',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `<button type="button" class="round raised" [attr.aria-label]="t('Album')" (click)="open.emit()">
    <img [src]="picture" alt="" />
  </button>`,
  styles: `
    img {
      width: calc(var(--control) * 0.68);
    }
  `,
})
export class AlbumButton {
  readonly open = output();
  protected readonly t = t;
  protected readonly picture = ART.garden('album');
}
