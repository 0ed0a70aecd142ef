import { computed, Directive, input } from '@angular/core';

const COMFORTABLE_LENGTH = 18;

/** Sets a grown-up's text in its own direction, with `--fit` falling from 1 as it grows longer. */
@Directive({
  selector: '[appFittedText]',
  host: { dir: 'auto', '[style.--fit]': 'fit()', '[class.long]': 'fit() < 0.75' },
})
export class FittedText {
  readonly appFittedText = input.required<string>();
  protected readonly fit = computed(() =>
    Math.min(1, Math.sqrt(COMFORTABLE_LENGTH / this.appFittedText().length)),
  );
}
