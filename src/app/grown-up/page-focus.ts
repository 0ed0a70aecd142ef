import { ElementRef, inject } from '@angular/core';
import { focusOn } from './focus-mover';

/**
 * A page that goes takes the focus with it. This hands it to the page that comes: to the button that was last
 * used there, or else to its heading. A page or dialog that has taken the focus itself keeps it.
 */
export function keepFocusInPages(): void {
  const shell = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  const lastUsed = new WeakMap<Element, Element>();
  const pageOf = (element: Element | null): Element | null | undefined =>
    element?.closest('ion-router-outlet > *');

  shell.addEventListener('focusin', (event) => {
    const page = pageOf(event.target as Element);
    const [control] = event.composedPath();
    // Never a field, which would bring up the on-screen keyboard.
    if (page && control instanceof Element && control.matches('button, a')) lastUsed.set(page, control);
  });
  // Choosing a language makes its page anew. A tap does not count, since the focus would open a phone's list again.
  let keyedListOn: string | undefined;
  shell.addEventListener('keydown', ({ target }) => {
    keyedListOn = target instanceof HTMLSelectElement ? pageOf(target)?.tagName : undefined;
  });
  // Ionic's page events do not bubble.
  shell.addEventListener(
    'ionViewDidEnter',
    ({ target }) => {
      const page = target as Element;
      const isLost = (): boolean =>
        document.activeElement === document.body || (pageOf(document.activeElement) ?? page) !== page;
      if (isLost() && page.tagName === keyedListOn) focusOn(page.querySelector('select'));
      if (isLost()) focusOn(lastUsed.get(page));
      if (isLost()) focusOn(page.querySelector('ion-title'));
    },
    true,
  );
}
