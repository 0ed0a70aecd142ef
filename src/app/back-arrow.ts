import { ChangeDetectionStrategy, Component, input, type InputSignal } from '@angular/core';
import { onBackButton } from '../helpers/device/app-state';
import { Icon } from './icon';
import { injectLeaveFor } from './leave-for';

/** Android's back button does what this arrow does, for as long as it is on screen. */
@Component({
  selector: 'app-back-arrow',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `<button type="button" class="round raised" aria-label="Back" (click)="goBack()">
    <app-icon name="back" />
  </button>`,
})
export class BackArrow {
  readonly to: InputSignal<string> = input.required();
  private readonly leaveFor = injectLeaveFor();

  constructor() {
    onBackButton(() => this.goBack());
  }

  protected goBack(): void {
    this.leaveFor(this.to());
  }
}
