import { linkedSignal, type Resource, type Signal } from '@angular/core';

/** A resource drops its value while it loads the next, which would collapse the page and lose its scroll. */
export function lastLoaded<Value>(reading: Resource<Value | undefined>): Signal<Value | undefined> {
  return linkedSignal<Value | undefined, Value | undefined>({
    source: () => (reading.hasValue() ? reading.value() : undefined),
    computation: (value, previous) => value ?? previous?.value,
  });
}
