import type { Day } from '../day';
import type { Look } from '../media/media';

/** Two pictures in a child's hands. It pays no stars, since the second is the reward. */
export interface FirstThen {
  readonly childId: string;
  /** It ends with this day. */
  readonly day: Day;
  readonly first: Look;
  readonly second: Look;
  readonly firstDone: boolean;
}
