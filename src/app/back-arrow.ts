import { ChangeDetectionStrategy, Component, output } from '@angular/core';
import { onBackButton } from '../helpers/device/app-state';
import { t } from '../models/words';
import { Icon } from './icon';

/** Android's back button does what this arrow does, for as long as it is on screen. */
@Component({
  selector: 'app-back-arrow',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `<button type="button" class="round raised" [attr.aria-label]="t('Back')" (click)="back.emit()">
    <app-icon name="back" />
  </button>`,
})
export class BackArrow {
  readonly back = output();

  protected readonly t = t;

  constructor() {
    onBackButton(() => this.back.emit());
  }
}
