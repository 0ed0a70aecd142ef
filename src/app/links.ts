import type { RunKey } from '../models/runs/run-record';

// The ways from one mode into the other.

export const GROWN_UP_HOME = '/grown-up';
/** The one grown-up screen that Welcome and a problem with the data both lead to. */
export const RESTORE_URL = `${GROWN_UP_HOME}/restore`;

/** Without an id, the editor for a new child. */
export function childEditorUrl(childId?: string): string {
  return childId ? `${GROWN_UP_HOME}/child/${childId}` : `${GROWN_UP_HOME}/child`;
}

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
