import { afterNextRender, booleanAttribute, Directive, ElementRef, inject, input } from '@angular/core';
import { componentOnReady } from '@ionic/core/components';

/** Focuses a field that a tap has just added. Browsers honour `autofocus` only once a page. */
@Directive({ selector: 'ion-input[appAutofocus]' })
export class Autofocus {
  readonly appAutofocus = input(true, {
    transform: booleanAttribute,
  });

  constructor() {
    const field = inject<ElementRef<HTMLIonInputElement>>(ElementRef).nativeElement;
    afterNextRender(() => {
      if (this.appAutofocus())
        componentOnReady(field, () => {
          field.scrollIntoView({ block: 'center' });
          void field.setFocus();
        });
    });
  }
}
