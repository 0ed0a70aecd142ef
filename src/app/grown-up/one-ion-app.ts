import { DestroyRef, ElementRef, inject } from '@angular/core';
import { defineCustomElement } from '@ionic/core/components/ion-app.js';

let ionApp: HTMLElement | undefined;

/**
 * Gives a function that wraps the calling component's view in `ion-app`. Each new `ion-app` adds a dozen
 * listeners to the document and never removes them, so every visit is lent the same one.
 */
export function injectWrapInIonApp(): () => void {
  const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  defineCustomElement();
  const app = (ionApp ??= document.createElement('ion-app'));
  inject(DestroyRef).onDestroy(() => {
    app.remove();
    app.replaceChildren();
  });
  return () => {
    app.append(...Array.from(host.childNodes));
    host.append(app);
  };
}
