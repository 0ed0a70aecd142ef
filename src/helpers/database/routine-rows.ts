import {
  type Routine,
  type RoutineDetails,
  type RoutineKey,
  sameRoutine,
} from '../../models/routines/routine';
import type { OtherTimes, Schedule } from '../../models/routines/schedule';
import { type Task, type TaskDetails, withCurrentWords } from '../../models/routines/task';
import { currentWords } from '../../models/supplied-title';
import { insert, type Query, sql, type Statement, upsert } from './sql';

type RoutineRow = RoutineKey &
  Omit<RoutineDetails, 'startsDay'> &
  Pick<Schedule, 'startTime' | 'endTime' | 'weekdays'> & {
    startsDay: number;
    enabled: number;
    showTimeLeft: number;
    otherTimes: string | null;
  };
type TaskRow = RoutineKey &
  Omit<Task, 'steps' | 'voice' | 'withGrownUp'> & {
    steps: string;
    voice: string | null;
    withGrownUp: number;
  };

/** Without their days off, which have a table of their own. */
export async function readRoutines(query: Query): Promise<Routine[]> {
  const routines = await query<RoutineRow>(
    'SELECT child_id AS childId, kind AS routineId, name, name_key AS nameKey, picture, tint, position, starts_day AS startsDay, enabled, start_time AS startTime, end_time AS endTime, weekdays, other_times AS otherTimes, show_time_left AS showTimeLeft FROM routines;',
  );
  const tasks = await query<TaskRow>(
    'SELECT id, child_id AS childId, kind AS routineId, title, title_key AS titleKey, picture, photo, voice, steps, timer_seconds AS timerSeconds, stars, weekdays, with_grown_up AS withGrownUp FROM tasks ORDER BY position;',
  );
  return routines.map(({ startTime, endTime, weekdays, enabled, showTimeLeft, otherTimes, ...row }) => ({
    ...row,
    name: currentWords(row.name, row.nameKey),
    startsDay: row.startsDay === 1,
    schedule: {
      startTime,
      endTime,
      weekdays,
      enabled: enabled === 1,
      showTimeLeft: showTimeLeft === 1,
      otherTimes: JSON.parse(otherTimes ?? 'null') as OtherTimes | null,
    },
    tasks: tasks.filter((task) => sameRoutine(task, row)).map(taskOf),
    daysOff: [],
  }));
}

/** Writes the routine whole. Its tasks can be replaced freely, because history holds copies of them. */
export function writeRoutine(routine: Routine): Statement[] {
  const { childId, routineId, schedule, tasks } = routine;
  return [
    upsert(
      'routines',
      { child_id: childId, kind: routineId },
      {
        name: routine.name,
        name_key: routine.nameKey,
        picture: routine.picture,
        tint: routine.tint,
        position: routine.position,
        starts_day: Number(routine.startsDay),
        enabled: Number(schedule.enabled),
        start_time: schedule.startTime,
        end_time: schedule.endTime,
        weekdays: schedule.weekdays,
        other_times: schedule.otherTimes && JSON.stringify(schedule.otherTimes),
        show_time_left: Number(schedule.showTimeLeft),
      },
    ),
    sql('DELETE FROM tasks WHERE child_id = ? AND kind = ?;', childId, routineId),
    ...tasks.map((task, position) =>
      insert('tasks', {
        id: task.id,
        child_id: childId,
        kind: routineId,
        position,
        title: task.title,
        title_key: task.titleKey,
        picture: task.picture,
        photo: task.photo,
        voice: task.voice && JSON.stringify(task.voice),
        steps: JSON.stringify(task.steps),
        timer_seconds: task.timerSeconds,
        stars: task.stars,
        weekdays: task.weekdays,
        with_grown_up: Number(task.withGrownUp),
      }),
    ),
  ];
}

function taskOf({ childId: _childId, routineId: _routineId, ...row }: TaskRow): Task {
  return withCurrentWords({
    ...row,
    voice: JSON.parse(row.voice ?? 'null') as TaskDetails['voice'],
    steps: JSON.parse(row.steps) as TaskDetails['steps'],
    withGrownUp: row.withGrownUp === 1,
  });
}
