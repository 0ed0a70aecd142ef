import { chunk } from 'es-toolkit/array';

const AT_ONCE = 6;

/** A file's time goes mostly on waiting, so a few go at once. After a failure, none is still under way. */
export async function inBatches<T>(all: readonly T[], work: (each: T) => Promise<void>): Promise<void> {
  for (const batch of chunk(all, AT_ONCE)) {
    const working = batch.map(work);
    await Promise.allSettled(working);
    await Promise.all(working);
  }
}
