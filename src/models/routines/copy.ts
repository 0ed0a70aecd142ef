import { refuseAny } from '../refusal';
import { t } from '../words';
import { isEmpty, MAX_TASKS, type Routine } from './routine';

export type CopyMode = 'add' | 'replace';

/**
 * `target` with copies of all of `source`'s tasks, or of the one named. A whole routine brings its days
 * and times, unless it is added to tasks that have their own. Copies share media files, which never change.
 */
export function withCopies(
  target: Routine,
  source: Routine,
  taskId: string | undefined,
  mode: CopyMode,
  newId: () => string,
): Routine {
  const kept = mode === 'add' ? target.tasks : [];
  const copies = source.tasks
    .filter(({ id }) => (taskId ?? id) === id)
    .map((task) => ({ ...task, id: newId() }));
  refuseAny(
    copies.length > 0 ? null : t('There is nothing to copy.'),
    kept.length + copies.length <= MAX_TASKS
      ? null
      : t(
          'Nothing was copied. A routine holds up to {max} tasks, and adding {count, plural, one {# task} other {# tasks}} would make {total}.',
          { max: MAX_TASKS, count: copies.length, total: kept.length + copies.length },
        ),
  );
  const bringsSchedule = taskId === undefined && (mode === 'replace' || isEmpty(target));
  return { ...target, schedule: (bringsSchedule ? source : target).schedule, tasks: [...kept, ...copies] };
}
