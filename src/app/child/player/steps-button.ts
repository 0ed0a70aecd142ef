import { ChangeDetectionStrategy, Component, output } from '@angular/core';
import { t } from '../../../models/words';
import { Icon } from '../../icon';

/** Makes the picture a button that brings a known task's steps back. A tab above it shows that it is one. */
@Component({
  selector: 'app-steps-button',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <button type="button" [attr.aria-label]="t('Show the steps')" (click)="pressed.emit()">
      <app-icon name="list" />
    </button>
  `,
  styles: `
    button {
      position: absolute;
      inset: 0;
      width: var(--size);
      aspect-ratio: 1;
      margin: auto;
      border-radius: 50%;
    }

    /* The ring round it still works the timer. */
    :host(.in-ring) button {
      width: calc(var(--size) * 0.7);
    }

    :host(.in-ring) app-icon {
      top: calc(var(--size) * -0.15);
    }

    app-icon {
      position: absolute;
      top: 0;
      left: 50%;
      /* Over a timer's ring. */
      z-index: 1;
      padding: 0.15em 0.5em;
      border: 2px solid var(--plate);
      border-radius: 0.7em;
      background: var(--on);
      color: #fff;
      font-size: clamp(18px, var(--size) * 0.1, 44px);
      translate: -50% -8%;
    }

    button[data-pressed] {
      background: #3a6ea524;
    }
  `,
})
export class StepsButton {
  readonly pressed = output();
  protected readonly t = t;
}
