import { effect, inject, Injectable, signal } from '@angular/core';
import type { Day } from '../../models/day';
import { GrownUpAccess } from '../gate/grown-up-access';

/** The child and week that a grown-up picked in Insights. They outlive the page, which goes when the gate closes. */
@Injectable({ providedIn: 'root' })
export class InsightsChoice {
  private readonly access = inject(GrownUpAccess);

  readonly childId = signal<string | null>(null);
  readonly monday = signal<Day | null>(null);

  constructor() {
    effect(() => {
      if (this.access.state() === 'closed') this.forget();
    });
  }

  /** The page has gone. */
  leave(): void {
    if (this.access.state() !== 'asking') this.forget();
  }

  private forget(): void {
    this.childId.set(null);
    this.monday.set(null);
  }
}
