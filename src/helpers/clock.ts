import { inject, Injectable, signal } from '@angular/core';
import { interval, merge, type Observable, share } from 'rxjs';
import { type Instant, SECOND } from '../models/day';
import { AppState } from './device/app-state';

@Injectable({ providedIn: 'root' })
export class Clock {
  /** Every second, and as soon as the app comes back from the background. */
  readonly ticks: Observable<unknown> = merge(interval(SECOND), inject(AppState).returned).pipe(share());
  private readonly tickCount = signal(0);

  constructor() {
    this.ticks.subscribe(() => this.tickCount.update((count) => count + 1));
  }

  /** The exact time. A signal or template that reads it is refreshed on every tick. */
  now(): Instant {
    this.tickCount();
    return Date.now();
  }
}
