import { afterEveryRender, type Injector } from '@angular/core';
import { GrownUpAccess } from '../../helpers/gate/grown-up-access';

/** A screen's most useful control: its big button, a child or a place to go to, or else the way back. */
const IN_ORDER = ['.big:enabled', '.stage li button', 'button.tile', 'button'];

/**
 * A child screen takes its controls with it when it goes, and a keyboard, switch or screen reader would have
 * to start again from the top. This hands the focus on. A finger needs none, and would only see its ring.
 */
export function keepFocus(injector: Injector): void {
  const access = injector.get(GrownUpAccess);
  let isWanted = false;
  addEventListener('keydown', () => (isWanted = true), true);
  addEventListener('touchstart', () => (isWanted = false), { capture: true, passive: true });
  // A finger's click on a child control is the app's own, so a trusted one came from something else.
  addEventListener(
    'click',
    ({ isTrusted, target }) => (isWanted ||= isTrusted && !!(target as Element).closest('.screen button')),
    true,
  );
  afterEveryRender(
    () => {
      if (!isWanted || access.state() === 'open' || !document.hasFocus()) return;
      if (document.activeElement?.matches(':not(body, :disabled)')) return;
      IN_ORDER.map((control) => document.querySelector<HTMLElement>(`main.screen ${control}`))
        .find(Boolean)
        ?.focus({ preventScroll: true });
    },
    { injector },
  );
}
