import type { Routine } from './routine';
import { EVERY_DAY } from './schedule';

/** The routine as "Try it" plays it: with every task, on any day, switched on or not. */
export function forTrial(routine: Routine): Routine {
  const tasks = routine.tasks.map((task) => ({ ...task, weekdays: EVERY_DAY }));
  return {
    ...routine,
    schedule: { ...routine.schedule, enabled: true, weekdays: EVERY_DAY },
    tasks,
    daysOff: [],
  };
}
