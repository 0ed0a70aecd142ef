import { ElementRef, inject, type Signal, signal } from '@angular/core';
import { afterPaint } from '../../helpers/after-paint';

/**
 * For a page: true once it has begun to slide in. The end of a long form waits for that, and is made during
 * the slide, when Ionic takes no taps anyway.
 */
export function injectHasEntered(): Signal<boolean> {
  const hasEntered = signal(false);
  const page = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  page.addEventListener('ionViewWillEnter', () => afterPaint(() => hasEntered.set(true)), { once: true });
  return hasEntered;
}
