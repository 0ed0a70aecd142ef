import { ChangeDetectionStrategy, Component, computed, input, type InputSignal } from '@angular/core';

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
  readonly noun = input.required<string>();
  readonly done: InputSignal<number> = input.required();
  readonly total: InputSignal<number> = input.required();

  protected readonly label = computed(
    () => `${this.noun()} ${Math.min(this.done() + 1, this.total())} of ${this.total()}`,
  );
  protected readonly states = computed(() =>
    Array.from(
      { length: this.total() },
      (_, index) => ['past', 'current', 'ahead'][Math.sign(index - this.done()) + 1],
    ),
  );
}
