import { inject, untracked } from '@angular/core';
import { Router } from '@angular/router';

/**
 * Returns a function that puts another screen in this one's place in the browser's history.
 * An effect may call it without coming to depend on the router's signals.
 */
export function injectLeaveFor(): (url: string) => void {
  const router = inject(Router);
  return (url) => untracked(() => void router.navigateByUrl(url, { replaceUrl: true }));
}
