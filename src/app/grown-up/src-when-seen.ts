import { DestroyRef, Directive, ElementRef, inject, input, signal } from '@angular/core';

/**
 * Loads a picture once it has come into sight. Each SVG is a document to parse, and `loading="lazy"`
 * fetches screenfuls ahead, before the page has been drawn.
 */
@Directive({
  selector: 'img[appSrcWhenSeen]',
  host: { '[attr.src]': 'seen() ? appSrcWhenSeen() : null', '[style.opacity]': 'seen() ? null : 0' },
})
export class SrcWhenSeen {
  readonly appSrcWhenSeen = input.required<string>();
  protected readonly seen = signal(false);

  constructor() {
    const observer = new IntersectionObserver((entries) => {
      if (entries.some(({ isIntersecting }) => isIntersecting)) this.seen.set(true);
    });
    observer.observe(inject<ElementRef<HTMLElement>>(ElementRef).nativeElement);
    inject(DestroyRef).onDestroy(() => observer.disconnect());
  }
}
