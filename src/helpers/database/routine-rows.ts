import { type Routine, type RoutineKey, sameRoutine } from '../../models/routines/routine';
import type { OtherTimes, Schedule } from '../../models/routines/schedule';
import { type Task, type TaskDetails, wholeTask } from '../../models/routines/task';
import { insert, type Query, sql, type Statement, upsert } from './sql';

type RoutineRow = RoutineKey &
  Pick<Schedule, 'startTime' | 'endTime' | 'weekdays'> & {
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
    'SELECT child_id AS childId, kind, enabled, start_time AS startTime, end_time AS endTime, weekdays, other_times AS otherTimes, show_time_left AS showTimeLeft FROM routines;',
  );
  const tasks = await query<TaskRow>(
    'SELECT id, child_id AS childId, kind, title, picture, photo, voice, steps, timer_seconds AS timerSeconds, stars, weekdays, with_grown_up AS withGrownUp FROM tasks ORDER BY position;',
  );
  return routines.map(({ childId, kind, ...row }) => ({
    childId,
    kind,
    schedule: {
      ...row,
      enabled: row.enabled === 1,
      showTimeLeft: row.showTimeLeft === 1,
      otherTimes: JSON.parse(row.otherTimes ?? 'null') as OtherTimes | null,
    },
    tasks: tasks.filter((task) => sameRoutine(task, { childId, kind })).map(taskOf),
    daysOff: [],
  }));
}

/** Writes the routine whole. Its tasks can be replaced freely, because history holds copies of them. */
export function writeRoutine({ childId, kind, schedule, tasks }: Routine): Statement[] {
  return [
    upsert(
      'routines',
      { child_id: childId, kind },
      {
        enabled: Number(schedule.enabled),
        start_time: schedule.startTime,
        end_time: schedule.endTime,
        weekdays: schedule.weekdays,
        other_times: schedule.otherTimes && JSON.stringify(schedule.otherTimes),
        show_time_left: Number(schedule.showTimeLeft),
      },
    ),
    sql('DELETE FROM tasks WHERE child_id = ? AND kind = ?;', childId, kind),
    ...tasks.map((task, position) =>
      insert('tasks', {
        id: task.id,
        child_id: childId,
        kind,
        position,
        title: task.title,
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

function taskOf({ childId: _childId, kind: _kind, ...row }: TaskRow): Task {
  return wholeTask({
    ...row,
    voice: JSON.parse(row.voice ?? 'null') as TaskDetails['voice'],
    steps: JSON.parse(row.steps) as TaskDetails['steps'],
    withGrownUp: row.withGrownUp === 1,
  });
}
