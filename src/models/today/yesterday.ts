import type { Day } from '../day';
import { routineDayOf, type Stretch } from '../insights/stretch';
import { isEmpty, type Routine } from '../routines/routine';
import { closedAs, hasBegun } from '../runs/run-record';
import { t } from '../words';
import { describeProgress, type TaskRow, taskRows } from './task-rows';

/** A task "With a grown-up" that was due, and was neither done nor let go. */
export interface Miss {
  readonly routineId: string;
  readonly title: string;
}

export interface RoutineYesterday {
  readonly routine: Routine;
  readonly summary: string;
  readonly tasks: readonly TaskRow[];
  readonly misses: readonly Miss[];
}

/** One child's routines on a day gone by, as they were planned and done. */
export function routinesOn(day: Day, routines: readonly Routine[], past: Stretch): RoutineYesterday[] {
  return routines.flatMap((routine): RoutineYesterday[] => {
    const { run, due, left } = routineDayOf(routine, day, past);
    if (!due?.expected && !hasBegun(run))
      return run.shape.isOff && !isEmpty(routine)
        ? [{ routine, summary: t('Day off'), tasks: [], misses: [] }]
        : [];
    const summary = hasBegun(run)
      ? describeProgress({ ...run, queue: run.queue.filter(({ id }) => !closedAs(run, id)) })
      : left.length === 0
        ? t('Let go')
        : t('{done} of {total} done', { done: 0, total: left.length });
    const misses = left
      .filter(({ withGrownUp }) => withGrownUp)
      .map(({ title }) => ({ routineId: routine.routineId, title }));
    return [{ routine, summary, tasks: taskRows(run, left, due?.tasks ?? [], 'yesterday'), misses }];
  });
}
