import type { Slot } from '../../models/routine';

export const GROWN_UP_HOME = '/grown-up';

export function routineUrl({ childId, kind }: Slot): string {
  return `${GROWN_UP_HOME}/child/${childId}/${kind}`;
}
