import { Injectable } from '@angular/core';

/**
 * A browser parses each SVG as a document of its own, which takes a slow phone half a frame. This has them
 * parsed one by one while nothing else is happening, and holds on to them, so that a tap need not wait.
 */
@Injectable({ providedIn: 'root' })
export class HeldPictures {
  private readonly held = new Map<string, HTMLImageElement>();
  private last: Promise<unknown> = Promise.resolve();

  hold(url: string): void {
    if (this.held.has(url)) return;
    const image = new Image();
    this.held.set(url, image);
    // One that does not load is asked for again where it is shown.
    this.last = this.last.then(() => Object.assign(image, { src: url }).decode()).catch(() => undefined);
  }

  isReady(url: string): boolean {
    return !!this.held.get(url)?.naturalWidth;
  }
}
