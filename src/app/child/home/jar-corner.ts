import {
  type ComponentRef,
  DestroyRef,
  Directive,
  effect,
  inject,
  input,
  signal,
  ViewContainerRef,
} from '@angular/core';
import { afterPaint } from '../../../helpers/after-paint';
import { noteError } from '../../../helpers/errors';
import type { Child } from '../../../models/children/child';

/** Adds the jar once Routine Home is drawn, since its code is no part of the first screen. `@defer` would add more. */
@Directive({ selector: '[appJarCorner]' })
export class JarCorner {
  readonly appJarCorner = input.required<Child>();

  constructor() {
    const [place, page] = [inject(ViewContainerRef), inject(DestroyRef)];
    const jar = signal<ComponentRef<unknown> | null>(null);
    effect(() => jar()?.setInput('child', this.appJarCorner()));
    afterPaint(() => {
      import('../jar/jar-button')
        .then(({ JarButton }) => {
          if (page.destroyed) return;
          const created = place.createComponent(JarButton);
          created.setInput('child', this.appJarCorner());
          jar.set(created);
        })
        .catch(noteError);
    });
  }
}
