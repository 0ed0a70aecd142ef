import { InjectionToken, signal } from '@angular/core';

/** Runs `action` once the coming frame has been drawn. */
export function afterPaint(action: () => void): void {
  requestAnimationFrame(() => setTimeout(action));
}

/**
 * Whether the first screen has been drawn. A page's first plural starts `Intl`, which takes a slow phone
 * four frames, so the labels that only a screen reader gets wait for this. So do speech and decoration.
 */
export const FIRST_SCREEN_DRAWN = new InjectionToken('FIRST_SCREEN_DRAWN', { factory: () => signal(false) });
