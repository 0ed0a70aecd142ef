import { ChangeDetectionStrategy, Component, output } from '@angular/core';
import { onBackButton } from '../helpers/device/app-state';
import { Icon } from './icon';

/** Android's back button does what this arrow does, for as long as it is on screen. */
@Component({
  selector: 'app-back-arrow',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `<button type="button" class="round raised" aria-label="Back" (click)="back.emit()">
    <app-icon name="back" />
  </button>`,
})
export class BackArrow {
  readonly back = output();

  constructor() {
    onBackButton(() => this.back.emit());
  }
}
