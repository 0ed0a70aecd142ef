import { type Day, type Instant, minutesInto } from '../day';
import type { Look } from '../media/media';
import { dueOn, type Plan, todayOf } from '../routines/due';
import { ATTENTION_SPAN } from '../runs/run';

/** Two pictures in a child's hands. It pays no stars, since the second is the reward. */
export interface FirstThen {
  readonly childId: string;
  /** It ends with this day. */
  readonly day: Day;
  readonly first: Look;
  readonly second: Look;
  readonly firstDoneAt: Instant | null;
}

/** It lasts the day, unless its second picture has been left standing through a routine's time. `plans` are the child's. */
export function isShowing({ day, firstDoneAt }: FirstThen, plans: readonly Plan[], now: Instant): boolean {
  if (day !== todayOf(plans, now)) return false;
  if (firstDoneAt === null || now < firstDoneAt + ATTENTION_SPAN) return true;
  return !plans
    .map((plan) => dueOn(plan, day))
    .some(
      ({ expected, window: { start, end } }) =>
        expected && end > minutesInto(day, firstDoneAt + ATTENTION_SPAN) && start <= minutesInto(day, now),
    );
}
