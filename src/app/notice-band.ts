import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { Icon, type IconName } from './icon';

/** A few words above a child screen. The screen makes room, so that nothing is covered. */
@Component({
  selector: 'app-notice-band',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `<app-icon [name]="icon()" />
    <p><ng-content /></p>`,
  styles: `
    :host {
      display: flex;
      flex: none;
      align-items: center;
      align-items: safe center;
      justify-content: center;
      gap: 0.6em;
      /* Enlarged text must leave room for the screen's big button. */
      max-height: calc(25% + var(--safe-top));
      overflow: auto;
      padding: max(0.3em, var(--safe-top)) max(0.8em, var(--safe-right)) 0.3em max(0.8em, var(--safe-left));
      background: #3d3450;
      color: #fffdf7;
      font:
        700 clamp(0.75rem, 3.6vmin, 1.2rem) / 1.15 Andika,
        system-ui,
        sans-serif;
    }

    app-icon {
      font-size: 1.5em;
    }

    p {
      margin: 0;
    }
  `,
})
export class NoticeBand {
  readonly icon = input.required<IconName>();
}
