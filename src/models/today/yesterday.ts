import { isOverdue } from '../agenda/glance';
import type { Day } from '../day';
import { routineDayOf, type Stretch } from '../insights/stretch';
import { inDayOrder } from '../routines/own-routines';
import { planThen } from '../routines/plan-history';
import type { Routine } from '../routines/routine';
import { hasBegun } from '../runs/run-record';
import { t } from '../words';
import { describeProgress, type RoutineEntry, taskRows } from './task-rows';

/** A task "With a grown-up" that was due, or skipped in a routine started by hand, and was neither done nor let go. */
export interface Miss {
  readonly routineId: string;
  readonly title: string;
}

export interface RoutineYesterday extends RoutineEntry {
  readonly misses: readonly Miss[];
}

/** One child's routines on a day gone by, as they were planned and done. */
export function routinesOn(day: Day, routines: readonly Routine[], past: Stretch): RoutineYesterday[] {
  return inDayOrder(routines).flatMap((routine): RoutineYesterday[] => {
    const { run, due, left } = routineDayOf(routine, day, past);
    const then = planThen(routine, past.plans, day);
    const { byHand, enabled } = then.schedule;
    if (!due?.expected && !hasBegun(run)) {
      const quiet = { routine, run, tasks: [], misses: [], markable: [] };
      if (byHand)
        return enabled && left.length > 0 && !routine.deleted
          ? [{ ...quiet, summary: t('Only when I start it'), markable: left }]
          : [];
      return run.shape.isOff && then.tasks.length > 0 ? [{ ...quiet, summary: t('Day off') }] : [];
    }
    const summary = hasBegun(run)
      ? describeProgress(run)
      : left.length === 0
        ? t('Let go')
        : t('{done} of {total} done', { done: 0, total: left.length });
    const misses = left
      .filter(({ id, withGrownUp }) => {
        const copy = run.queue.find((task) => task.id === id);
        const wasDue = !byHand && (!copy || !due || isOverdue(copy, day, due.window, Infinity));
        return withGrownUp && (wasDue || copy?.skipped);
      })
      .map(({ title }) => ({ routineId: routine.routineId, title }));
    return [
      {
        routine,
        run,
        summary,
        tasks: taskRows(run, left, due?.tasks ?? [], 'yesterday'),
        markable: left,
        misses,
      },
    ];
  });
}
