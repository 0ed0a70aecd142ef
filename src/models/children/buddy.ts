import type { Buddy, ChildDetails } from './child';

/**
 * The Older look has none. The one chosen is kept, for a change back. This is apart from `child.ts`, whose
 * words would otherwise load with the first screen.
 */
export function buddyOf({ buddy, isOlder }: ChildDetails): Buddy | null {
  return isOlder ? null : buddy;
}
