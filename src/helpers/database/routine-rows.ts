import type { DaysOff } from '../../models/days-off/days-off';
import {
  type Routine,
  type RoutineDetails,
  type RoutineKey,
  sameRoutine,
} from '../../models/routines/routine';
import type { OtherTimes, Schedule } from '../../models/routines/schedule';
import { type Task, type TaskDetails, withCurrentWords } from '../../models/routines/task';
import { currentWords } from '../../models/supplied-title';
import type { Query } from './sql';

type RoutineRow = RoutineKey &
  Omit<RoutineDetails, 'startsDay' | 'deleted'> &
  Pick<Schedule, 'startTime' | 'endTime' | 'weekdays'> & {
    startsDay: number;
    enabled: number;
    showTimeLeft: number;
    byHand: number;
    remind: number;
    deleted: number;
    otherTimes: string | null;
  };
type TaskRow = RoutineKey &
  Omit<Task, 'steps' | 'voice' | 'withGrownUp' | 'known'> & {
    steps: string;
    voice: string | null;
    withGrownUp: number;
    known: number;
  };

/** Without their days off, which have a table of their own. */
export async function readRoutines(query: Query): Promise<Routine[]> {
  const [routines, tasks] = await Promise.all([
    query<RoutineRow>(
      'SELECT child_id AS childId, kind AS routineId, name, name_key AS nameKey, picture, photo, tint, position, deleted, by_hand AS byHand, remind, starts_day AS startsDay, enabled, start_time AS startTime, end_time AS endTime, weekdays, other_times AS otherTimes, show_time_left AS showTimeLeft FROM routines;',
    ),
    query<TaskRow>(
      'SELECT id, child_id AS childId, kind AS routineId, title, title_key AS titleKey, picture, photo, voice, steps, timer_seconds AS timerSeconds, stars, weekdays, with_grown_up AS withGrownUp, known FROM tasks ORDER BY position;',
    ),
  ]);
  return routines.map(
    ({ startTime, endTime, weekdays, enabled, showTimeLeft, byHand, remind, otherTimes, ...row }) => ({
      ...row,
      name: currentWords(row.name, row.nameKey),
      startsDay: row.startsDay === 1,
      deleted: row.deleted === 1,
      schedule: {
        startTime,
        endTime,
        weekdays,
        enabled: enabled === 1,
        showTimeLeft: showTimeLeft === 1,
        byHand: byHand === 1,
        remind: remind === 1,
        otherTimes: JSON.parse(otherTimes ?? 'null') as OtherTimes | null,
      },
      tasks: tasks.filter((task) => sameRoutine(task, row)).map(taskOf),
      daysOff: [],
    }),
  );
}

function taskOf({ childId: _childId, routineId: _routineId, ...row }: TaskRow): Task {
  return withCurrentWords({
    ...row,
    voice: JSON.parse(row.voice ?? 'null') as TaskDetails['voice'],
    steps: JSON.parse(row.steps) as TaskDetails['steps'],
    withGrownUp: row.withGrownUp === 1,
    known: row.known === 1,
  });
}

export async function readDaysOff(query: Query): Promise<DaysOff[]> {
  const rows = await query<Omit<DaysOff, 'lastDayOnly'> & { lastDayOnly: string | null }>(
    'SELECT id, child_id AS childId, first_day AS firstDay, last_day AS lastDay, runs_like AS runsLike, last_day_only AS lastDayOnly FROM days_off ORDER BY position;',
  );
  return rows.map((row) => ({
    ...row,
    lastDayOnly: JSON.parse(row.lastDayOnly ?? 'null') as DaysOff['lastDayOnly'],
  }));
}
