import { computed, DestroyRef, Directive, ElementRef, inject, input, signal } from '@angular/core';
import { HeldPictures } from '../held-pictures';

/**
 * Loads a picture once it has come into sight, unless it is ready. Each SVG is a document to parse, and
 * `loading="lazy"` fetches screenfuls ahead, before the page has been drawn.
 */
@Directive({
  selector: 'img[appSrcWhenSeen]',
  host: { '[attr.src]': 'isShown() ? appSrcWhenSeen() : null', '[style.opacity]': 'isShown() ? null : 0' },
})
export class SrcWhenSeen {
  readonly appSrcWhenSeen = input.required<string>();
  private readonly held = inject(HeldPictures);
  private readonly seen = signal(false);
  protected readonly isShown = computed(() => this.held.isReady(this.appSrcWhenSeen()) || this.seen());

  constructor() {
    const observer = new IntersectionObserver((entries) => {
      if (!entries.some(({ isIntersecting }) => isIntersecting)) return;
      this.seen.set(true);
      observer.disconnect();
    });
    observer.observe(inject<ElementRef<HTMLElement>>(ElementRef).nativeElement);
    inject(DestroyRef).onDestroy(() => observer.disconnect());
  }
}
