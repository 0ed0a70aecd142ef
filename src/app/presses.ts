import { Directive } from '@angular/core';

const CONTROLS = 'button, ion-button, ion-back-button, ion-item[button], .choices label';

/**
 * Gives a control `data-pressed` the moment a finger lands on it. On a touch screen both `:active`
 * and Ionic's own feedback wait to see whether the finger is going to scroll.
 */
@Directive({
  selector: '[appPressMark]',
  host: {
    '(pointerdown)': 'press($event)',
    '(document:pointerup)': 'release()',
    '(document:pointercancel)': 'release()',
  },
})
export class PressMark {
  private pressed?: Element | null;

  protected press({ target }: PointerEvent): void {
    this.release();
    this.pressed = (target as Element).closest(CONTROLS);
    this.pressed?.setAttribute('data-pressed', '');
  }

  protected release(): void {
    this.pressed?.removeAttribute('data-pressed');
  }
}
