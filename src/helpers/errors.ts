import { Subject } from 'rxjs';

/** Crash reports listen here, so that the first screen need not know of them. */
export const notedErrors: Subject<unknown> = new Subject();

/** Every error that the app catches and carries on from comes here. */
export function noteError(error: unknown): void {
  // eslint-disable-next-line no-console
  console.warn(error);
  notedErrors.next(error);
}
