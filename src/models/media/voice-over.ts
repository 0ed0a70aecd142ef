import { SECOND } from '../day';

export const MAX_RECORDING_SECONDS = 30;

/** The countdown. A clock that is changed meanwhile cannot take it out of range. */
export function secondsLeftAfter(elapsedMs: number): number {
  return Math.min(MAX_RECORDING_SECONDS, Math.max(0, MAX_RECORDING_SECONDS - Math.round(elapsedMs / SECOND)));
}
