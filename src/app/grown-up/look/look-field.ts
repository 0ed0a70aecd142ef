import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  input,
  type InputSignal,
  output,
  type OutputEmitterRef,
  viewChild,
} from '@angular/core';
import type { Look } from '../../../models/media';
import { PicturePicker } from './picture-picker';

/** Chooses a picture or a photo for a form. */
@Component({
  selector: 'app-look-field',
  imports: [PicturePicker],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `<app-picture-picker
    [picture]="look().picture"
    (chosen)="changed.emit({ picture: $event, photo: null })"
  />`,
})
export class LookField {
  readonly look: InputSignal<Look> = input.required();
  readonly changed: OutputEmitterRef<Look> = output();
  private readonly picker = viewChild.required(PicturePicker);

  constructor() {
    afterNextRender(() => this.picker().reveal());
  }
}
