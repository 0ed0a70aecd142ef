import { ChangeDetectionStrategy, Component } from '@angular/core';

@Component({
  selector: 'app-install-steps',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    This browser may clear the stars and gardens unless the app is installed.
    @if (isApple) {
      Tap Share, then “Add to Home Screen” or “Add to Dock”. The installed app may start empty, so back up
      here first and restore there.
    } @else {
      In the browser’s menu, choose “Install” or “Add to Home screen”.
    }
  `,
})
export class InstallSteps {
  /** Safari, and every browser on an iPhone or iPad. */
  protected readonly isApple = /iPhone|iPad|Macintosh.*Version\/.*Safari/.test(navigator.userAgent);
}
