import { isEmpty, type Routine } from './routine';
import { withSchedule } from './routine-edits';
import type { Times } from './schedule';

export function hasTimes({ schedule }: Routine, { startTime, endTime }: Times): boolean {
  return schedule.startTime === startTime && schedule.endTime === endTime;
}

/** Weekdays and second times stay as they are. */
export function withTimes(routine: Routine, times: Times): Routine {
  return withSchedule(routine, { ...routine.schedule, ...times });
}

/** Those that follow a change of default unasked. An emptied routine is as good as new, unless it has times of its own. */
export function followingDefault(routines: readonly Routine[], before: Times, after: Times): Routine[] {
  return routines
    .filter((routine) => isEmpty(routine) && hasTimes(routine, before))
    .map((routine) => withTimes(routine, after));
}
