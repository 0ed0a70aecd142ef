import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  type ElementRef,
  input,
  output,
  signal,
  viewChild,
} from '@angular/core';
import { onBackButton } from '../../../helpers/device/app-state';
import type { Look } from '../../../models/media/media';
import type { Picture } from '../../../models/pictures/picture';
import { t } from '../../../models/words';
import { Icon } from '../../icon';
import { PictureTiles } from './picture-tiles';

/** A dialog of the built-in pictures and the family's photos. It opens as it is created, and a choice closes it. */
@Component({
  selector: 'app-picture-picker',
  imports: [Icon, PictureTiles],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './picture-picker.html',
  styleUrls: ['./picture-search.css', './picture-picker.css'],
})
export class PicturePicker {
  readonly look = input.required<Look>();
  readonly pictureChosen = output<Picture>();
  readonly photoChosen = output<string>();
  readonly closed = output();
  protected readonly t = t;

  protected readonly search = signal('');

  private readonly dialog = viewChild.required<ElementRef<HTMLDialogElement>>('dialog');

  constructor() {
    afterNextRender(() => this.dialog().nativeElement.showModal());
    onBackButton(() => this.dialog().nativeElement.close());
  }
}
