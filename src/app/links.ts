import type { RunKey } from '../models/runs/run-record';

// The ways from one mode into the other.

export function childUrl(childId: string): string {
  return `/child/${childId}`;
}

/** The player's place under a child's URL. */
export function runPath({ routineId, day }: RunKey): string {
  return `/run/${routineId}/${day}`;
}

export function gateUrl(next: string): string {
  return `/gate?next=${encodeURIComponent(next)}`;
}

/** "Try it", and the grown-up screen that it leads back to. */
export function trialUrl(key: RunKey, next: string): string {
  return `/try/${key.childId}${runPath(key)}?next=${encodeURIComponent(next)}`;
}
