import type { Signal } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { BehaviorSubject, switchMap, timer } from 'rxjs';
import { SECOND } from '../models/day';

export interface Stopwatch {
  readonly seconds: Signal<number>;
  restart(): void;
}

/** Counts whole seconds while the calling component lives, whatever happens to the wall clock. */
export function stopwatch(): Stopwatch {
  const starts = new BehaviorSubject(null);
  return {
    seconds: toSignal(starts.pipe(switchMap(() => timer(0, SECOND))), { initialValue: 0 }),
    restart: () => starts.next(null),
  };
}
