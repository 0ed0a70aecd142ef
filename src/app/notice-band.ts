import { ChangeDetectionStrategy, Component } from '@angular/core';
import { Icon } from '../icon';

@Component({
  selector: 'app-save-notice',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { role: 'alert', class: 'raised' },
  template: `
    <app-icon name="again" />
    <p>That didn't save, but your stars are safe. Try again, or ask a grown-up: the device may be full.</p>
  `,
  styles: `
    :host {
      position: absolute;
      inset: calc(max(var(--edge), var(--safe-top)) + var(--control) + var(--gap)) var(--edge) auto;
      z-index: 3;
      display: flex;
      align-items: center;
      gap: 0.7em;
      max-width: 30rem;
      margin-inline: auto;
      padding: 0.7em 1em;
      border: 2px solid var(--faint);
      border-radius: 20px;
      text-align: start;
      pointer-events: none;
    }

    app-icon {
      font-size: 2em;
    }
  `,
})
export class SaveNotice {}
