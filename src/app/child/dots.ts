import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { t } from '../../models/words';

const LABELS = {
  tasks: (number: number, total: number) => t('Task {number} of {total}', { number, total }),
  steps: (number: number, total: number) => t('Step {number} of {total}', { number, total }),
  breaths: (number: number, total: number) => t('Breath {number} of {total}', { number, total }),
};

/** Shows that the end is near without showing a list. */
@Component({
  selector: 'app-dots',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { role: 'img', '[attr.aria-label]': 'label()', '[style.--total]': 'total()' },
  template: `
    @for (state of states(); track $index) {
      <span [class]="state"></span>
    }
  `,
  styles: `
    :host {
      display: flex;
      align-items: center;
      justify-content: center;
      gap: min(0.55em, 15% / var(--total));
      min-width: 0;
      height: 1em;
      font-size: clamp(12px, 3.8vmin, 22px);
    }

    span {
      flex: 0 1 1em;
      height: 1em;
      border-radius: 0.5em;
      background: var(--faint);
    }

    .past {
      background: var(--dot, #5aa77f);
    }

    .current {
      background: var(--surface);
      box-shadow: inset 0 0 0 0.22em var(--dot, #5aa77f);
    }
  `,
})
export class Dots {
  readonly counts = input.required<keyof typeof LABELS>();
  readonly done = input.required<number>();
  readonly total = input.required<number>();

  protected readonly label = computed(() =>
    LABELS[this.counts()](Math.min(this.done() + 1, this.total()), this.total()),
  );
  protected readonly states = computed(() =>
    Array.from(
      { length: this.total() },
      (_, index) => ['past', 'current', 'ahead'][Math.sign(index - this.done()) + 1],
    ),
  );
}
