import type { Agenda } from '../agenda/agenda';
import { isPast } from '../agenda/offer';
import { type Day, dayOf, type Instant, shiftDay } from '../day';
import { shapeFor } from '../routines/due';
import { type Routine, sameRoutine } from '../routines/routine';
import type { Task, TaskDetails } from '../routines/task';
import { type Run, runFrom } from '../runs/run';
import { closedAs, type RunRecord, wasAway } from '../runs/run-record';

// When a child has mastered a task, so that Insights can suggest "Knows this".

const TIMES_RUNNING = 10;
/** Long enough for ten goes at a weekly task, with holidays between them. */
const DAYS_REMEMBERED = 365;

/** By task id. Only what was done after that instant counts. */
export type CountedFrom = Readonly<Record<string, Instant>>;

export interface Suggestion {
  readonly routine: Routine;
  readonly task: Task;
}

type Moment = Pick<Agenda, 'routines' | 'today' | 'now'>;

/** One day's go at a task: when the child did it, or that they skipped it or stopped there. */
type Go = Instant | 'stuck';

export function firstDayRemembered(today: Day): Day {
  return shiftDay(today, -DAYS_REMEMBERED);
}

/** The steps of a task with a grown-up may be a dose to check, and its Done says nothing of the child. */
function masterableTasks({ schedule, tasks }: Routine): Task[] {
  return schedule.enabled ? tasks.filter(({ steps, withGrownUp }) => steps.length > 0 && !withGrownUp) : [];
}

/** The first of the child's tasks that was done ten times running. `runs` are theirs, in any order. */
export function suggestionOf(
  runs: readonly RunRecord[],
  countedFrom: CountedFrom,
  moment: Moment,
): Suggestion | undefined {
  return moment.routines
    .flatMap((routine) => masterableTasks(routine).map((task) => ({ routine, task })))
    .find(({ routine, task: { id, known } }) => {
      if (known) return false;
      const goes = latestGoes(routine, id, runs, moment);
      return (
        goes.length === TIMES_RUNNING && goes.every((go) => go !== 'stuck' && go > (countedFrom[id] ?? 0))
      );
    });
}

/** The tasks for which runs earlier than these could still change the answer. */
export function undecidedTasks(routine: Routine, runs: readonly RunRecord[], moment: Moment): Task[] {
  return masterableTasks(routine).filter(({ id }) => {
    const goes = latestGoes(routine, id, runs, moment);
    return goes.length < TIMES_RUNNING && !goes.includes('stuck');
  });
}

/** A grown-up who adds steps or takes "Knows this" off has just said that the child needs them. */
export function asksForMoreHelp(before: TaskDetails, after: TaskDetails): boolean {
  return after.steps.length > before.steps.length || (before.known && !after.known);
}

/** Also drops the entries that are too old to matter. */
export function countingAfresh(countedFrom: CountedFrom, taskId: string, now: Instant): CountedFrom {
  const oldest = firstDayRemembered(dayOf(now));
  const kept = Object.entries(countedFrom).filter(([, instant]) => dayOf(instant) >= oldest);
  return { ...Object.fromEntries(kept), [taskId]: now };
}

/** Up to ten, newest first. */
function latestGoes(routine: Routine, taskId: string, runs: readonly RunRecord[], moment: Moment): Go[] {
  const oldest = firstDayRemembered(moment.today);
  return runs
    .filter((run) => sameRoutine(run, routine) && run.day >= oldest && run.day <= moment.today)
    .sort((a, b) => (a.day < b.day ? 1 : -1))
    .flatMap((record) => goAt(taskId, runFrom(record, shapeFor(routine, record.day)), moment) ?? [])
    .slice(0, TIMES_RUNNING);
}

/**
 * Null where the run says nothing of how the child managed: the task was not due, not reached, let go or done away
 * from the device. A day off is never held against them, and "Do again" leaves the first outcome as it was.
 */
function goAt(taskId: string, run: Run, { routines, now }: Moment): Go | null {
  const closed = closedAs(run, taskId);
  if (closed && closed.outcome !== 'done') return null;
  if (closed && !closed.skipped) return closed.away === null ? closed.closedAt : null;
  if (run.shape.isOff) return null;
  if ((closed ?? run.queue.find(({ id }) => id === taskId))?.skipped) return 'stuck';
  const stoppedThere = run.queue[0]?.id === taskId && run.touchedAt > 0 && !wasAway(run);
  return stoppedThere && isPast(run, routines, now) ? 'stuck' : null;
}
