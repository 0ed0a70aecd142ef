import {
  ChangeDetectionStrategy,
  Component,
  input,
  type InputSignal,
  output,
  type OutputEmitterRef,
  signal,
} from '@angular/core';
import type { Look } from '../../../models/media/media';
import type { Picture } from '../../../models/pictures/picture';
import { Icon } from '../../icon';
import { PictureView } from '../../picture';
import { nameFor } from './name-for';
import { PhotoButtons } from './photo-buttons';
import { PicturePicker } from './picture-picker';

/** Chooses a picture or a photo for a form. Projected content takes the place of its plain preview. */
@Component({
  selector: 'app-look-field',
  imports: [Icon, PhotoButtons, PicturePicker, PictureView],
  changeDetection: ChangeDetectionStrategy.OnPush,
  styleUrls: ['./media-buttons.css', './look-field.css'],
  template: `
    <div class="card">
      <div class="preview">
        <ng-content
          ><div class="plate"><app-picture [look]="look()" /></div
        ></ng-content>
      </div>
      <app-photo-buttons
        #buttons
        [photo]="look().photo"
        [field]="field()"
        [owner]="owner()"
        (changed)="setPhoto($event)"
      >
        <button
          type="button"
          aria-haspopup="dialog"
          [attr.aria-label]="nameFor('Choose picture', owner())"
          (click)="picking.set(true)"
        >
          <app-icon name="star" />Choose picture
        </button>
      </app-photo-buttons>
    </div>
    @if (picking()) {
      <app-picture-picker
        [look]="look()"
        (pictureChosen)="setPicture($event); buttons.attempt.dismiss()"
        (photoChosen)="setPhoto($event); buttons.attempt.dismiss()"
        (closed)="picking.set(false)"
      />
    }
  `,
})
export class LookField {
  readonly look = input.required<Look>();
  /** The path of the form's control for the photo. */
  readonly field: InputSignal<string> = input('photo');
  /** Such as "step 2", where a page has several of these. */
  readonly owner = input<string>();
  readonly changed: OutputEmitterRef<Look> = output();
  /** Follows `changed` when the change was the choice of a built-in picture. */
  readonly pictureChosen: OutputEmitterRef<Picture> = output();
  protected readonly picking = signal(false);
  protected readonly nameFor = nameFor;

  protected setPicture(picture: Picture): void {
    this.changed.emit({ picture, photo: null });
    this.pictureChosen.emit(picture);
  }

  protected setPhoto(photo: string | null): void {
    this.changed.emit({ picture: this.look().picture, photo });
  }
}
