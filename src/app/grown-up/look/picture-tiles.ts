import { ChangeDetectionStrategy, Component, computed, inject, input, output, signal } from '@angular/core';
import { afterPaint } from '../../../helpers/after-paint';
import { PhotoList } from '../../../helpers/media/photo-list';
import type { Picture } from '../../../models/pictures/picture';
import { descriptionOf, findPictures, labelOf } from '../../../models/pictures/picture-catalogue';
import { withUsualFirst } from '../../../models/pictures/usual-pictures';
import { t } from '../../../models/words';
import { ART } from '../../art';
import { PictureView } from '../../picture';
import { SrcWhenSeen } from '../src-when-seen';

/** Each photo is a file to read and decode, so the rest wait to be asked for. */
const PHOTOS_AT_A_TIME = 8;
const FIRST_GROUPS = 1;

/** The family's photos and the built-in pictures, or those that fit a search. */
@Component({
  selector: 'app-picture-tiles',
  imports: [PictureView, SrcWhenSeen],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './picture-tiles.html',
  styleUrl: './picture-tiles.css',
})
export class PictureTiles {
  /** What is chosen now. */
  readonly look = input.required<{ readonly picture: Picture | null; readonly photo: string | null }>();
  readonly search = input.required<string>();
  /** The pictures to put ahead of the rest. */
  readonly usual = input<readonly Picture[]>([]);
  readonly pictureChosen = output<Picture>();
  readonly photoChosen = output<string>();
  protected readonly t = t;
  protected readonly art = ART;
  protected readonly labelOf = labelOf;
  protected readonly descriptionOf = descriptionOf;
  /** Those below the fold follow the first frame. */
  private readonly groupsShown = signal(FIRST_GROUPS);
  protected readonly groups = computed(() =>
    this.search().trim()
      ? findPictures(this.search())
      : withUsualFirst(this.usual()).slice(0, this.groupsShown()),
  );
  /** Nothing shows until they are known, so that their arrival moves no picture from under a finger. */
  protected readonly photos = inject(PhotoList).all;
  protected readonly photosShown = signal(PHOTOS_AT_A_TIME);

  constructor() {
    const list = inject(PhotoList);
    afterPaint(() => void list.find().then(() => this.groupsShown.set(Infinity)));
  }

  protected showMorePhotos(): void {
    this.photosShown.update((count) => count + 3 * PHOTOS_AT_A_TIME);
  }
}
