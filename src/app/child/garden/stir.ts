import { inject, type Signal, signal } from '@angular/core';
import { Sound } from '../../../helpers/device/sound';
import type { Tint } from '../../../models/routines/routine';

/** As long as the animation. With reduced motion there is none to end, and the thing glows this long. */
const STIR_MS = 1200;

/** How a thing in a scene answers a tap: it moves for a moment, with a soft sound. */
export class Stir<Name> {
  private readonly sound = inject(Sound);
  private readonly stirred = signal<Name | null>(null);
  private timeout?: number;

  readonly current = this.stirred.asReadonly();

  constructor(private readonly tint: Signal<Tint>) {}

  start(name: Name): void {
    this.stirred.set(name);
    clearTimeout(this.timeout);
    this.timeout = setTimeout(() => this.stirred.set(null), STIR_MS);
    this.sound.play('plant', this.tint());
  }
}
