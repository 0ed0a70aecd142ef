import type { Day } from '../day';
import { type Due, dueOn, type Plan } from './due';
import type { Routine } from './routine';

/** A routine as it stood on the days before `until`. */
export interface PastPlan extends Pick<Plan, 'schedule' | 'tasks'> {
  readonly routineId: string;
  readonly until: Day;
}

export interface PlanHistory {
  /** Format 1 kept no plans, so a child from then has none for the days before this. */
  readonly knownFrom: Day | null;
  /** Oldest first. */
  readonly past: readonly PastPlan[];
}

/** What was due on a day as the routine stood then, or null if that is not known. */
export function dueThen(routine: Routine, { knownFrom, past }: PlanHistory, day: Day): Due | null {
  if (knownFrom !== null && day < knownFrom) return null;
  const plan: Plan = {
    ...routine,
    ...past.find(({ routineId, until }) => routineId === routine.routineId && day < until),
  };
  return dueOn(plan, day);
}
