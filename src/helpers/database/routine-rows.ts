import { type Routine, sameSlot, type Slot } from '../../models/routine';
import type { Schedule } from '../../models/schedule';
import type { Task } from '../../models/task';
import { insert, type Query, sql, type Statement, upsert } from './sql';

type RoutineRow = Slot & Omit<Schedule, 'enabled'> & { enabled: number };
type TaskRow = Slot & Omit<Task, 'steps'> & { steps: string };

export async function readRoutines(query: Query): Promise<Routine[]> {
  const routines = await query<RoutineRow>(
    'SELECT child_id AS childId, kind, enabled, start_time AS startTime, end_time AS endTime, weekdays FROM routines;',
  );
  const tasks = await query<TaskRow>(
    'SELECT id, child_id AS childId, kind, title, picture, steps, timer_seconds AS timerSeconds, stars FROM tasks ORDER BY position;',
  );
  return routines.map(({ childId, kind, enabled, ...schedule }) => ({
    childId,
    kind,
    schedule: { ...schedule, enabled: enabled === 1 },
    tasks: tasks
      .filter((row) => sameSlot(row, { childId, kind }))
      .map(({ id, title, picture, steps, timerSeconds, stars }) => ({
        id,
        title,
        picture,
        steps: JSON.parse(steps) as string[],
        timerSeconds,
        stars,
      })),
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
        steps: JSON.stringify(task.steps),
        timer_seconds: task.timerSeconds,
        stars: task.stars,
      }),
    ),
  ];
}
