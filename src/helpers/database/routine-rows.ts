import { type Routine, sameSlot, type Slot } from '../../models/routine';
import type { Schedule } from '../../models/schedule';
import type { Task } from '../../models/task';
import { type Query, sql, type Statement } from './sql';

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
    sql(
      'INSERT INTO routines (child_id, kind, enabled, start_time, end_time, weekdays) VALUES (?, ?, ?, ?, ?, ?) ON CONFLICT (child_id, kind) DO UPDATE SET enabled = excluded.enabled, start_time = excluded.start_time, end_time = excluded.end_time, weekdays = excluded.weekdays;',
      childId,
      kind,
      Number(schedule.enabled),
      schedule.startTime,
      schedule.endTime,
      schedule.weekdays,
    ),
    sql('DELETE FROM tasks WHERE child_id = ? AND kind = ?;', childId, kind),
    ...tasks.map((task, position) =>
      sql(
        'INSERT INTO tasks (id, child_id, kind, position, title, picture, steps, timer_seconds, stars) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?);',
        task.id,
        childId,
        kind,
        position,
        task.title,
        task.picture,
        JSON.stringify(task.steps),
        task.timerSeconds,
        task.stars,
      ),
    ),
  ];
}
