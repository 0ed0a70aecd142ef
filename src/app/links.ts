import type { RunKey } from '../models/runs/run';

// The ways from one mode into the other.

export function childUrl(childId: string): string {
  return `/child/${childId}`;
}

export function gateUrl(next: string): string {
  return `/gate?next=${encodeURIComponent(next)}`;
}

/** "Try it", and the grown-up screen that it leads back to. */
export function trialUrl({ childId, kind, day }: RunKey, next: string): string {
  return `/try/${childId}/run/${kind}/${day}?next=${encodeURIComponent(next)}`;
}
