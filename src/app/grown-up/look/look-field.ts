import { ChangeDetectionStrategy, Component, inject, input, output, signal } from '@angular/core';
import { type FormControl, ReactiveFormsModule } from '@angular/forms';
import { afterPaint } from '../../../helpers/after-paint';
import { PhotoList } from '../../../helpers/media/photo-list';
import type { Look } from '../../../models/media/media';
import type { Picture } from '../../../models/pictures/picture';
import { t } from '../../../models/words';
import { Icon } from '../../icon';
import { PictureView } from '../../picture';
import { nameFor } from '../editing/media-field';
import { PhotoButtons } from './photo-buttons';
import { PicturePicker } from './picture-picker';

/** Chooses a picture or a photo for a form. Projected content takes the place of its plain preview. */
@Component({
  selector: 'app-look-field',
  imports: [ReactiveFormsModule, Icon, PhotoButtons, PicturePicker, PictureView],
  changeDetection: ChangeDetectionStrategy.OnPush,
  styleUrls: ['./media-buttons.css', './look-field.css'],
  template: `
    <div class="card">
      <div class="preview">
        <ng-content
          ><div class="plate"><app-picture [look]="look()" /></div
        ></ng-content>
      </div>
      <app-photo-buttons [formControl]="photo()" [step]="step()">
        <button
          type="button"
          aria-haspopup="dialog"
          [attr.aria-label]="nameFor(t('Choose picture'), step())"
          (click)="picking.set(true)"
        >
          <app-icon name="star" />{{ t('Choose picture') }}
        </button>
      </app-photo-buttons>
    </div>
    @if (picking()) {
      <app-picture-picker
        [look]="look()"
        (pictureChosen)="choosePicture($event)"
        (photoChosen)="photo().setValue($event)"
        (closed)="picking.set(false)"
      />
    }
  `,
})
export class LookField {
  readonly look = input.required<Look>();
  readonly photo = input.required<FormControl<string | null>>();
  /** The number of the step that it belongs to, where a page has several of these. */
  readonly step = input<number>();
  /** A built-in picture, which takes any photo's place. */
  readonly pictureChosen = output<Picture>();
  protected readonly t = t;
  protected readonly picking = signal(false);
  protected readonly nameFor = nameFor;

  constructor() {
    const photos = inject(PhotoList);
    afterPaint(() => void photos.find());
  }

  protected choosePicture(picture: Picture): void {
    this.photo().setValue(null);
    this.pictureChosen.emit(picture);
  }
}
