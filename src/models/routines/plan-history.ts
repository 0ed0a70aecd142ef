import { type Day, type Instant, minutesInto, shiftDay } from '../day';
import { closingMinute, type Due, dueOn, type Plan } from './due';
import type { Routine, RoutineKey } from './routine';
import { NEW_TASK } from './task';

/** A routine as it stood on the days before `until`. */
export interface PastPlan extends Pick<Plan, 'schedule' | 'tasks'> {
  readonly routineId: string;
  readonly until: Day;
  /** The minute at which it stopped being open on the last of those days, if that day was under way. */
  readonly closes?: number;
}

export interface PlanHistory {
  /** Format 1 kept no plans, so a child from then has none for the days before this. */
  readonly knownFrom: Day | null;
  /** Oldest first. */
  readonly past: readonly PastPlan[];
}

/** A routine just before an edit. */
export interface Standing {
  readonly routine: Routine;
  readonly hasBegun: boolean;
  /** When it was last edited, if that is known. */
  readonly editedAt: Instant | undefined;
}

/** What was due on a day as the routine stood then, or null if that is not known. */
export function dueThen(routine: Routine, history: PlanHistory, day: Day): Due | null {
  if (history.knownFrom !== null && day < history.knownFrom) return null;
  return dueOn(planThen(routine, history, day), day);
}

/** As much of a routine as decided what was due on a day. */
export function planThen(routine: Routine, history: PlanHistory, day: Day): Plan {
  return { ...routine, ...pastPlanOn(routine, history, day) };
}

/** The whole routine as it stood on a day, for paying its tasks. A task that has since been deleted has only what the plan kept of it. */
export function routineThen(routine: Routine, history: PlanHistory, day: Day): Routine {
  const plan = pastPlanOn(routine, history, day);
  if (!plan) return routine;
  const tasks = plan.tasks.map((task) => ({
    ...NEW_TASK,
    ...routine.tasks.find(({ id }) => id === task.id),
    ...task,
  }));
  return { ...routine, schedule: plan.schedule, tasks };
}

export function pastPlanOn({ routineId }: RoutineKey, { past }: PlanHistory, day: Day): PastPlan | undefined {
  return past.find((plan) => plan.routineId === routineId && day < plan.until);
}

/**
 * The plans to keep before one of a child's routines is edited. Today stands as it was for each routine
 * that has begun or whose time has passed, since one routine's times also decide when another closes.
 */
export function plansToKeep(
  editedId: string,
  standings: readonly Standing[],
  today: Day,
  now: Instant,
): PastPlan[] {
  const routines = standings.map(({ routine }) => routine);
  return standings.flatMap(({ routine, hasBegun, editedAt }): PastPlan[] => {
    const { routineId, schedule } = routine;
    const tasks = routine.tasks.map(({ id, title, titleKey, weekdays, withGrownUp, stars }) => ({
      id,
      title,
      titleKey,
      weekdays,
      withGrownUp,
      stars,
    }));
    const { window } = dueOn(routine, today);
    const hasEndedBy = (instant: Instant | undefined): boolean =>
      instant !== undefined && !schedule.byHand && minutesInto(today, instant) >= window.end;
    // A time picker passes through windows that were over before they were set.
    if (hasBegun || (hasEndedBy(now) && !hasEndedBy(editedAt)))
      return [
        {
          routineId,
          schedule,
          tasks,
          until: shiftDay(today, 1),
          closes: closingMinute(window, routines, today),
        },
      ];
    return routineId === editedId ? [{ routineId, schedule, tasks, until: today }] : [];
  });
}

/** Whether today's plan was kept only because the routine had begun. */
export function isKeptForBeginning(
  routine: Routine,
  history: PlanHistory,
  today: Day,
  now: Instant,
): boolean {
  const kept = pastPlanOn(routine, history, today);
  return !!kept && minutesInto(today, now) < dueOn({ ...routine, ...kept }, today).window.end;
}
