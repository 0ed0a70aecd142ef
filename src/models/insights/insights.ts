import { groupBy, maxBy, median, sum, sumBy } from 'es-toolkit';
import type { Offer } from '../agenda/offer';
import { type Day, shiftDay, weekdayOf, WEEKDAYS } from '../day';
import { dayOffOn } from '../days-off/days-off';
import { dueThen, type PlanHistory } from '../routines/plan-history';
import { type Routine, sameRoutine } from '../routines/routine';
import { closedAs, feedsGarden, hasBegun, type Run, sameRun } from '../runs/run';
import { taskTimesOf } from './task-times';

/** A stretch of one child's past. */
export interface Stretch {
  readonly runs: readonly Run[];
  readonly plans: PlanHistory;
  readonly calmVisits: number;
}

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
  readonly routine: Routine; /** The median of its finished runs, in milliseconds. */
  readonly usualTime: number | null;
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
  /** With how many times. */
  readonly mostSkipped: TaskFigure | undefined;
  /** With its median time, in milliseconds. */
  readonly slowest: TaskFigure | undefined;
  readonly calmVisits: number;
}

/** Where the child is now, which decides what is still to come. */
export interface Present {
  readonly today: Day;
  readonly offers: readonly Offer[];
}

const NOTHING: Tally = { finished: 0, due: 0, besides: 0 };

export function mondayOf(day: Day): Day {
  return shiftDay(day, -weekdayOf(day));
}

export function daysOfWeek(monday: Day): Day[] {
  return WEEKDAYS.map((weekday) => shiftDay(monday, weekday));
}

/** `routines` are one child's as they stand now, and `past` is that child's week. */
export function insightsOf(
  monday: Day,
  routines: readonly Routine[],
  past: Stretch,
  present: Present,
): Insights {
  const isOff = (day: Day): boolean => routines.some(({ daysOff }) => dayOffOn(daysOff, day));
  const week = daysOfWeek(monday);
  const cells = week
    .filter((day) => day <= present.today)
    .flatMap((day) =>
      routines.map((routine) => {
        const run = past.runs.find((each) => sameRun(each, { ...routine, day }));
        return {
          day,
          routineId: routine.routineId,
          run,
          ...talliesOf(routine, day, run, past.plans, present),
        };
      }),
    );
  const runs = cells.flatMap(({ day, run }) => (run && !isOff(day) ? run : []));
  return {
    days: week.map((day) => ({
      day,
      off: isOff(day),
      ...total(cells.filter((cell) => cell.day === day).map((cell) => cell.routine)),
    })),
    routines: routines
      .map((routine) => ({
        routine,
        usualTime: usualTimeOf(runs.filter((run) => sameRoutine(run, routine))),
        ...total(cells.filter((cell) => cell.routineId === routine.routineId).map((cell) => cell.routine)),
      }))
      .filter(({ due, besides }) => due + besides > 0),
    tasks: total(cells.map((cell) => cell.tasks)),
    mostSkipped: topTask(runs.flatMap(skipsOf), sum),
    slowest: topTask(runs.flatMap(timesOf), median),
    calmVisits: past.calmVisits,
  };
}

export function allFinished({ finished, besides }: Tally): number {
  return finished + besides;
}

export function isQuiet({ tasks, mostSkipped, calmVisits }: Insights): boolean {
  return allFinished(tasks) === 0 && !mostSkipped && calmVisits === 0;
}

function talliesOf(
  routine: Routine,
  day: Day,
  run: Run | undefined,
  plans: PlanHistory,
  { offers }: Present,
): { routine: Tally; tasks: Tally } {
  const finished = Number(run !== undefined && feedsGarden(run));
  const isPending = offers.some(
    (offer) => sameRun(offer, { ...routine, day }) && (offer.state === 'early' || offer.state === 'open'),
  );
  if (isPending && !finished) return { routine: NOTHING, tasks: NOTHING };

  const done = run?.closed.filter(({ outcome }) => outcome === 'done').length ?? 0;
  const plan = dueThen(routine, plans, day);
  if (!plan?.expected || dayOffOn(routine.daysOff, day))
    return { routine: { ...NOTHING, besides: finished }, tasks: { ...NOTHING, besides: done } };

  // From its first Done a run has its own tasks, whatever the plan says.
  const asked: readonly { id: string }[] = run && hasBegun(run) ? run.queue : plan.tasks;
  const due = done + asked.filter(({ id }) => !(run && closedAs(run, id))).length;
  return {
    routine: { finished, due: Number(due > 0), besides: 0 },
    tasks: { finished: done, due, besides: 0 },
  };
}

function total(tallies: readonly Tally[]): Tally {
  const of = (part: keyof Tally): number => sumBy(tallies, (tally) => tally[part]);
  return { finished: of('finished'), due: of('due'), besides: of('besides') };
}

/** A task that a grown-up let go or deleted leaves no mark. */
function skipsOf(run: Run): TaskFigure[] {
  return [
    ...run.closed.filter(({ outcome }) => outcome === 'done'),
    ...run.queue.filter(({ id }) => !closedAs(run, id)),
  ]
    .filter(({ skipped }) => skipped)
    .map(({ id, title }) => ({ routineId: run.routineId, id, title, amount: 1 }));
}

function timesOf(run: Run): TaskFigure[] {
  const times = taskTimesOf(run);
  return run.closed.flatMap(({ id, title }) => {
    const amount = times.get(id);
    return amount ? { routineId: run.routineId, id, title, amount } : [];
  });
}

function usualTimeOf(runs: readonly Run[]): number | null {
  const times = runs
    .filter(feedsGarden)
    .map((run) => sum([...taskTimesOf(run).values()]))
    .filter((time) => time > 0);
  return times.length > 0 ? median(times) : null;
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
