import { computed, inject, type Signal } from '@angular/core';
import { Children } from '../../../helpers/children/children';
import { Routines } from '../../../helpers/routines/routines';
import { shiftDay } from '../../../models/day';
import { describeRange } from '../../../models/days-off/days-off-form';
import { t } from '../../../models/words';

/** Like "Kit · Mon 11 Jan". After midnight, a child's day is not the calendar's. */
export function injectAboutDay(childId: string, daysBack: number): Signal<string> {
  const routines = inject(Routines);
  const name = inject(Children).find(childId)?.name ?? '';
  const day = computed(() => shiftDay(routines.todayOf(childId), -daysBack));
  return computed(() =>
    t('{name} · {day}', { name, day: describeRange({ firstDay: day(), lastDay: day() }, day()) }),
  );
}
