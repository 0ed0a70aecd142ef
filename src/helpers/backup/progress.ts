/** Is told how far a long job has got, from 0 to 1. */
export type OnProgress = (share: number) => void;

/** Returns a function that counts steps as done. */
export function counting(total: number, onProgress: OnProgress): (steps?: number) => void {
  let done = 0;
  return (steps = 1) => onProgress(Math.min(1, (done += steps) / Math.max(1, total)));
}
