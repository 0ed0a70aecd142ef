import { groupBy, maxBy } from 'es-toolkit/array';
import { median, sum, sumBy } from 'es-toolkit/math';
import type { Agenda } from '../agenda/agenda';
import { type Day, minutesInto, shiftDay, weekdayOf, WEEKDAYS } from '../day';
import { shapeOf } from '../days-off/days-off';
import { closingMinute, dueOn } from '../routines/due';
import { inDayOrder } from '../routines/own-routines';
import { pastPlanOn, type PlanHistory } from '../routines/plan-history';
import { type Routine, sameRoutine } from '../routines/routine';
import { isAtIt, type Run } from '../runs/run';
import { doneIn, wasAway } from '../runs/run-record';
import { type CalmVisit, type RoutineDay, routineDayOf, type Stretch } from './stretch';
import { taskTimesOf } from './task-times';

/** `finished` of `due`. What was finished without being due, or on a day with no known plan, is `besides`. */
export interface Tally {
  readonly finished: number;
  readonly due: number;
  readonly besides: number;
}

export interface DayFigures extends Tally {
  readonly day: Day;
  readonly off: boolean;
}

export interface RoutineFigures extends Tally {
  readonly routine: Routine;
  /** The median of the runs that were finished on the device, in milliseconds. */
  readonly usualTime: number | null;
  /** How many runs that is the median of. */
  readonly timedRuns: number;
}

export interface TaskFigure {
  readonly routineId: string;
  readonly id: string;
  /** As it was last seen that week. */
  readonly title: string;
  readonly amount: number;
}

export interface Insights {
  readonly days: readonly DayFigures[];
  readonly routines: readonly RoutineFigures[];
  readonly tasks: Tally;
  /** How many of `tasks.finished` were done on the device, and without a skip. */
  readonly firstGo: number;
  /** With how many times. */
  readonly mostSkipped: TaskFigure | undefined;
  /** With its median time, in milliseconds. */
  readonly slowest: TaskFigure | undefined;
  readonly calmVisits: number;
}

const NOTHING: Tally = { finished: 0, due: 0, besides: 0 };

export function mondayOf(day: Day): Day {
  return shiftDay(day, -weekdayOf(day));
}

function daysOfWeek(monday: Day): Day[] {
  return WEEKDAYS.map((weekday) => shiftDay(monday, weekday));
}

/** `routines` are one child's as they stand now, and `past` is that child's week. */
export function insightsOf(
  monday: Day,
  routines: readonly Routine[],
  past: Stretch,
  agenda: Agenda,
): Insights {
  const week = daysOfWeek(monday);
  // A share of the known days alone would mislead.
  const knowsWeek = (past.plans.knownFrom ?? monday) <= monday;
  const cells = week
    .filter((day) => day <= agenda.today)
    .flatMap((day) =>
      routines.map((routine) => {
        const routineDay = routineDayOf(routine, day, past);
        const isPending = isStillToCome(routine, routineDay.run, past.plans, agenda);
        return { ...routineDay, ...talliesOf(routineDay, isPending, knowsWeek) };
      }),
    );
  const usual = cells.filter(({ run }) => !run.shape.isOff);
  const runs = usual.map(({ run }) => run);
  return {
    days: week.map((day) => ({
      day,
      off: routines.some(({ daysOff }) => shapeOf(day, daysOff).isOff),
      ...total(cells.filter(({ run }) => run.day === day).map((cell) => cell.routine)),
    })),
    routines: inDayOrder(routines)
      .sort((a, b) => Number(a.deleted) - Number(b.deleted))
      .map((routine) => ({
        routine,
        ...usualTimeOf(
          runs.filter((run) => sameRoutine(run, routine)),
          past.calmVisits,
        ),
        ...total(cells.filter(({ run }) => sameRoutine(run, routine)).map((cell) => cell.routine)),
      }))
      .filter(({ due, besides }) => due + besides > 0),
    tasks: total(cells.map((cell) => cell.tasks)),
    firstGo: cells
      .filter((cell) => cell.tasks.finished > 0)
      .flatMap(({ run }) => doneIn(run))
      .filter(({ skipped, away }) => !skipped && away === null).length,
    mostSkipped: topTask(usual.flatMap(skipsOf), sum),
    slowest: topTask(
      runs.flatMap((run) => timesOf(run, past.calmVisits)),
      median,
    ),
    calmVisits: past.calmVisits.length,
  };
}

export function allFinished({ finished, besides }: Tally): number {
  return finished + besides;
}

export function isQuiet({ tasks, mostSkipped, calmVisits }: Insights): boolean {
  return allFinished(tasks) === 0 && !mostSkipped && calmVisits === 0;
}

/** Once an edit has kept today's plan, that says when the routine closes. */
function isStillToCome(
  routine: Routine,
  run: Run,
  plans: PlanHistory,
  { routines, today, now }: Agenda,
): boolean {
  const { day } = run;
  if (day < shiftDay(today, -1)) return false;
  const kept = pastPlanOn(routine, plans, day);
  // One that is started by hand has no time to wait for.
  if ((kept ?? routine).schedule.byHand) return isAtIt(run, now);
  const closes =
    (kept?.until === shiftDay(day, 1) ? kept.closes : undefined) ??
    closingMinute(dueOn({ ...routine, ...kept }, day).window, routines, day);
  return isAtIt(run, now) || minutesInto(day, now) < closes;
}

function talliesOf(
  { run, due, left }: RoutineDay,
  isPending: boolean,
  knowsWeek: boolean,
): { routine: Tally; tasks: Tally } {
  const finished = Number(run.complete);
  if (isPending && !finished) return { routine: NOTHING, tasks: NOTHING };
  const done = doneIn(run).length;
  if (!due?.expected || run.shape.isOff || !knowsWeek)
    return { routine: { ...NOTHING, besides: finished }, tasks: { ...NOTHING, besides: done } };
  const asked = done + left.length;
  return {
    routine: { finished, due: Number(asked > 0), besides: 0 },
    tasks: { finished: done, due: asked, besides: 0 },
  };
}

function total(tallies: readonly Tally[]): Tally {
  const of = (part: keyof Tally): number => sumBy(tallies, (tally) => tally[part]);
  return { finished: of('finished'), due: of('due'), besides: of('besides') };
}

/** A task that a grown-up let go or deleted leaves no mark. */
function skipsOf({ run, left }: RoutineDay): TaskFigure[] {
  return [...doneIn(run), ...run.tasks.filter(({ id }) => left.some((task) => task.id === id))]
    .filter(({ skipped, skippedAt }) => skipped || skippedAt !== null)
    .map(({ id, title }) => ({ routineId: run.routineId, id, title, amount: 1 }));
}

function timesOf(run: Run, calmVisits: readonly CalmVisit[]): TaskFigure[] {
  const times = taskTimesOf(run, calmVisits);
  return run.closed.flatMap(({ id, title }) => {
    const amount = times.get(id);
    return amount ? { routineId: run.routineId, id, title, amount } : [];
  });
}

function usualTimeOf(
  runs: readonly Run[],
  calmVisits: readonly CalmVisit[],
): Pick<RoutineFigures, 'usualTime' | 'timedRuns'> {
  const times = runs
    .filter((run) => run.complete && !wasAway(run))
    .map((run) => sum([...taskTimesOf(run, calmVisits).values()]))
    .filter((time) => time > 0);
  return { usualTime: times.length > 0 ? median(times) : null, timedRuns: times.length };
}

function topTask(
  figures: readonly TaskFigure[],
  combine: (amounts: number[]) => number,
): TaskFigure | undefined {
  const byTask = Object.values(groupBy(figures, ({ id }) => `task ${id}`)).flatMap((each) =>
    each.slice(-1).map((latest) => ({ ...latest, amount: combine(each.map(({ amount }) => amount)) })),
  );
  return maxBy(byTask, ({ amount }) => amount);
}
