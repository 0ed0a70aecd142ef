import { Injectable, signal } from '@angular/core';
import type { Miss } from '../../models/today/yesterday';

/** Yesterday's tasks "With a grown-up" that were never done, until a grown-up has looked. `Yesterdays` finds them. */
@Injectable({ providedIn: 'root' })
export class UnseenMisses {
  private readonly byChild = signal<Readonly<Record<string, readonly Miss[]>>>({});

  of(childId: string): readonly Miss[] {
    return this.byChild()[childId] ?? [];
  }

  show(childId: string, misses: readonly Miss[]): void {
    this.byChild.update((all) => ({ ...all, [childId]: misses }));
  }
}
