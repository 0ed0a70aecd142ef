import { ChangeDetectionStrategy, Component, inject, input, type InputSignal } from '@angular/core';
import { Router } from '@angular/router';
import { onBackButton } from '../helpers/app-state';
import { Icon } from './icon';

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
  private readonly router = inject(Router);

  constructor() {
    onBackButton(() => this.goBack());
  }

  protected goBack(): void {
    void this.router.navigateByUrl(this.to(), { replaceUrl: true });
  }
}
