import { afterNextRender, DestroyRef, inject, Injector } from '@angular/core';

type FindControl = () => Element | null | undefined;

/** Returns a function that hands the focus on, for when the control that had it has moved, gone or been disabled. */
export function injectFocusMover(): (find: FindControl) => Promise<void> {
  const injector = inject(Injector);
  const page = inject(DestroyRef);
  return async (find) => {
    // A question holds on to the focus until it has gone.
    await document.querySelector<HTMLIonAlertElement>('ion-alert:not(.overlay-hidden)')?.onDidDismiss();
    if (!page.destroyed) afterNextRender(() => focusOn(find()), { injector });
  };
}

/** The page scrolls to it only for somebody who can see the focus, and not under a finger. */
export function focusOn(control: Element | null | undefined): void {
  // Ionic's buttons take the focus on the one inside.
  const target = control?.shadowRoot?.querySelector('button') ?? control;
  if (!(target instanceof HTMLElement)) return;
  target.focus({ preventScroll: true });
  if (target.matches(':focus-visible')) target.scrollIntoView({ block: 'nearest' });
}
