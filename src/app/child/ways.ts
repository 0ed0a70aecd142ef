import type { RunKey } from '../../models/run';

export function homeUrl(childId: string): string {
  return `/child/${childId}`;
}

export function playerUrl({ childId, kind, day }: RunKey): string {
  return `${homeUrl(childId)}/run/${kind}/${day}`;
}
