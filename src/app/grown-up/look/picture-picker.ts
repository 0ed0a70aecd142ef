import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  computed,
  type ElementRef,
  inject,
  input,
  output,
  signal,
  viewChild,
} from '@angular/core';
import { onBackButton } from '../../../helpers/device/app-state';
import { noteError } from '../../../helpers/errors';
import { Media } from '../../../helpers/media/media';
import type { Look } from '../../../models/media/media';
import type { Picture } from '../../../models/pictures/picture';
import { descriptionOf, findPictures, labelOf } from '../../../models/pictures/picture-catalogue';
import { t } from '../../../models/words';
import { ART } from '../../art';
import { Icon } from '../../icon';
import { PictureView } from '../../picture';
import { SrcWhenSeen } from '../src-when-seen';

/** Each photo is a file to read and decode, so the rest wait to be asked for. */
const PHOTOS_AT_A_TIME = 8;

/** A dialog of the built-in pictures and the family's photos. It opens as it is created, and a choice closes it. */
@Component({
  selector: 'app-picture-picker',
  imports: [Icon, PictureView, SrcWhenSeen],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './picture-picker.html',
  styleUrl: './picture-picker.css',
})
export class PicturePicker {
  readonly look = input.required<Look>();
  readonly pictureChosen = output<Picture>();
  readonly photoChosen = output<string>();
  readonly closed = output();
  protected readonly t = t;
  protected readonly art = ART;
  protected readonly labelOf = labelOf;
  protected readonly descriptionOf = descriptionOf;
  protected readonly search = signal('');
  protected readonly groups = computed(() => findPictures(this.search()));
  /** Null until they are known, so that their arrival moves no picture from under a finger. */
  protected readonly photos = signal<readonly string[] | null>(null);
  protected readonly photosShown = signal(PHOTOS_AT_A_TIME);
  private readonly dialog = viewChild.required<ElementRef<HTMLDialogElement>>('dialog');

  constructor() {
    afterNextRender(() => this.dialog().nativeElement.showModal());
    onBackButton(() => this.dialog().nativeElement.close());
    void inject(Media)
      .photos()
      .catch(noteError)
      .then((photos) => this.photos.set(photos ?? []));
  }

  protected showMorePhotos(): void {
    this.photosShown.update((count) => count + 3 * PHOTOS_AT_A_TIME);
  }
}
