import { ChangeDetectionStrategy, Component, input, model } from '@angular/core';
import { Icon } from '../icon';

export interface SelectOption {
  readonly value: string;
  readonly name: string;
}

/** One choice from a list, with the device's own picker. It goes on a card. */
@Component({
  selector: 'app-select-field',
  imports: [Icon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <label>
      <span>{{ label() }}</span>
      <select #list [disabled]="disabled()" (change)="value.set(list.value)">
        @for (option of options(); track option.value) {
          <option [value]="option.value" [selected]="option.value === value()">{{ option.name }}</option>
        }
      </select>
      <app-icon name="down" />
    </label>
  `,
  styles: `
    label {
      display: block;
      position: relative;
    }

    span {
      display: block;
      font-size: 0.75rem;
    }

    select {
      width: 100%;
      min-height: 44px;
      padding-block: 0;
      padding-inline: 0 24px;
      border: 0;
      background: var(--row);
      color: inherit;
      font: inherit;
      text-overflow: ellipsis;
      appearance: none;
    }

    app-icon {
      position: absolute;
      inset-block: auto calc(22px - 0.5em);
      inset-inline: auto 0;
      color: var(--soft);
      pointer-events: none;
    }
  `,
})
export class SelectField {
  readonly label = input.required<string>();
  readonly options = input.required<readonly SelectOption[]>();
  readonly value = model.required<string>();
  readonly disabled = input(false);
}
