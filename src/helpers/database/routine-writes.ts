import type { DaysOff } from '../../models/days-off/days-off';
import type { Routine } from '../../models/routines/routine';
import { insert, sql, type Statement, upsert } from './sql';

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
        photo: routine.photo,
        deleted: Number(routine.deleted),
        tint: routine.tint,
        position: routine.position,
        starts_day: Number(routine.startsDay),
        enabled: Number(schedule.enabled),
        start_time: schedule.startTime,
        end_time: schedule.endTime,
        weekdays: schedule.weekdays,
        other_times: schedule.otherTimes && JSON.stringify(schedule.otherTimes),
        show_time_left: Number(schedule.showTimeLeft),
        by_hand: Number(schedule.byHand),
        remind: Number(schedule.remind),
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
        known: Number(task.known),
      }),
    ),
  ];
}

export function writeDaysOff({ id, childId, firstDay, lastDay, runsLike, lastDayOnly }: DaysOff): Statement {
  return sql(
    'INSERT INTO days_off (id, child_id, first_day, last_day, runs_like, last_day_only, position) VALUES (?, ?, ?, ?, ?, ?, (SELECT COALESCE(MAX(position) + 1, 0) FROM days_off)) ON CONFLICT (id) DO UPDATE SET last_day = excluded.last_day, last_day_only = excluded.last_day_only;',
    id,
    childId,
    firstDay,
    lastDay,
    runsLike,
    lastDayOnly && JSON.stringify(lastDayOnly),
  );
}
