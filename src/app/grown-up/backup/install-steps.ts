import { ChangeDetectionStrategy, Component } from '@angular/core';
import { t } from '../../../models/words';

@Component({
  selector: 'app-install-steps',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    {{ t('This browser may clear the stars and gardens unless the app is installed.') }}
    @if (isApple) {
      {{
        t(
          'Tap Share, then “Add to Home Screen” or “Add to Dock”. The installed app may start empty, so back up here first and restore there.'
        )
      }}
    } @else {
      {{ t('In the browser’s menu, choose “Install” or “Add to Home screen”.') }}
    }
  `,
})
export class InstallSteps {
  protected readonly t = t;
  /** Safari, and every browser on an iPhone or iPad. */
  protected readonly isApple = /iPhone|iPad|Macintosh.*Version\/.*Safari/.test(navigator.userAgent);
}
