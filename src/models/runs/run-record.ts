import { sumBy } from 'es-toolkit/math';
import type { Day, Instant } from '../day';
import { type RoutineKey, sameRoutine } from '../routines/routine';
import type { TimeWindow } from '../routines/schedule';
import type { Task } from '../routines/task';
import { READY_TIMER, type Timer } from './timer';

// What is stored of a run: only what the child and grown-ups did. `run.ts` works out the rest.

/** There is one run per child, routine and day. */
export interface RunKey extends RoutineKey {
  readonly day: Day;
}

/** A run's own copy of a task, and how far the child has got with it. */
export interface QueuedTask extends Task {
  readonly step: number;
  readonly timer: Timer;
  /** It waits behind the others, and cannot be skipped again. */
  readonly skipped: boolean;
  /** Null too for a skip stored by format 1, which kept no time. */
  readonly skippedAt: Instant | null;
  /** A grown-up deleted it, or used changes that leave it out. The copy stays, in case that is undone. */
  readonly deleted: boolean;
  /** It was deleted once the run's time was over, so it leaves the run only if that is started again. */
  readonly deletedLate?: boolean;
  /** When an edit made it a task with a grown-up for this day. 0 if it had been missed by then. */
  readonly dueSince?: Instant;
  /** The child has asked for the steps of a task that they know. */
  readonly stepsShown?: boolean;
  readonly nudged?: boolean;
  /** A grown-up marked it "We did this". The copy stays, in case that is undone. */
  readonly setAside?: boolean;
}

/** `letGo` is a grown-up's "Not today". Only `done` has stars. Earlier formats also closed a task as `deleted`. */
export type Outcome = 'done' | 'letGo' | 'deleted';

/** A grown-up's "We did this". */
export interface Away {
  /** The child has been shown its stars. */
  readonly seen: boolean;
  /** The ids of the tasks that a day off had excused by then. */
  readonly excused: readonly string[];
}

export interface ClosedTask extends Pick<
  QueuedTask,
  'id' | 'title' | 'titleKey' | 'stars' | 'skipped' | 'skippedAt'
> {
  readonly outcome: Outcome;
  readonly closedAt: Instant;
  /** When it was last done again. */
  readonly repeatedAt: Instant | null;
  /** Null unless it was done away from the device. `closedAt` is then when it was marked. */
  readonly away: Away | null;
}

export interface RunRecord extends RunKey {
  readonly startedAt: Instant;
  /** The child's last tap. 0 until the run has been put in front of them. */
  readonly touchedAt: Instant;
  /** Its own tasks that are not done, in order. One that is closed as done is to be done again, and pays nothing. */
  readonly tasks: readonly QueuedTask[];
  /** Its window at its first Done, kept while it has tasks left. */
  readonly window?: TimeWindow;
  readonly closed: readonly ClosedTask[];
  /** What a "We did this" paid before it was undone, if the child had seen or spent it. It is not paid again. */
  readonly keptStars: readonly Pick<Task, 'id' | 'stars'>[];
  /** The ids of the tasks that a day off had already excused at the child's latest Done. */
  readonly excused: readonly string[];
  /** There has been a Done since the last Routine Complete. */
  readonly uncheered: boolean;
  /** There has been a Done after a Routine Complete, so the next one has no news of the garden. */
  readonly repeated: boolean;
  /** When it fed the garden. It is stored so that years of runs can be summed. */
  readonly grownAt: Instant | null;
  /** A grown-up's change finished it and the child has not been shown, so an undo still takes the growth back. */
  readonly growthUnseen: boolean;
}

export function sameRun(a: RunKey, b: RunKey): boolean {
  return sameRoutine(a, b) && a.day === b.day;
}

export function newRecord({ childId, routineId, day }: RunKey, now: Instant): RunRecord {
  return {
    childId,
    routineId,
    day,
    startedAt: now,
    touchedAt: 0,
    tasks: [],
    closed: [],
    keptStars: [],
    excused: [],
    uncheered: false,
    repeated: false,
    grownAt: null,
    growthUnseen: false,
  };
}

/** A copy that nothing has been done with yet. */
export function queued(task: Task): QueuedTask {
  const {
    deletedLate: _late,
    dueSince: _since,
    stepsShown: _shown,
    nudged: _nudged,
    setAside: _aside,
    ...plain
  } = task as QueuedTask;
  return { ...plain, step: 0, timer: READY_TIMER, skipped: false, skippedAt: null, deleted: false };
}

export function closing(
  { id, title, titleKey, stars, skipped, skippedAt }: QueuedTask,
  outcome: 'done' | 'letGo',
  closedAt: Instant,
): ClosedTask {
  return {
    id,
    title,
    titleKey,
    stars: outcome === 'done' ? stars : 0,
    skipped: skipped || skippedAt !== null,
    skippedAt,
    outcome,
    closedAt,
    repeatedAt: null,
    away: null,
  };
}

export function closedAs({ closed }: RunRecord, taskId: string): ClosedTask | undefined {
  return closed.find(({ id }) => id === taskId);
}

export function doneIn({ closed }: RunRecord): ClosedTask[] {
  return closed.filter(({ outcome }) => outcome === 'done');
}

/** True from the first Done. */
export function hasBegun(record: RunRecord): boolean {
  return doneIn(record).length > 0;
}

/** Whether any of it was done away from the device. */
export function wasAway({ closed }: RunRecord): boolean {
  return closed.some(({ away }) => away);
}

export function keptFor({ keptStars }: RunRecord, taskId: string): number | undefined {
  return keptStars.find(({ id }) => id === taskId)?.stars;
}

export function starsOf(record: RunRecord): number {
  const paid = record.closed.filter(({ id }) => !keptFor(record, id));
  return sumBy([...paid, ...record.keptStars], ({ stars }) => stars);
}

/** The stars from "We did this" that the child has yet to be shown. */
export function unseenStarsOf({ closed }: RunRecord): number {
  return sumBy(closed, ({ away, stars }) => (away?.seen === false ? stars : 0));
}

/** Growth that an undo can still take back waits for its cheer. Without one it shows once its day is over. */
export function isGrowthHidden(record: RunRecord, today: Day): boolean {
  return record.growthUnseen && (record.day >= today || unseenStarsOf(record) > 0);
}

/** The latest Done that paid. */
export function lastDoneAt(record: RunRecord): Instant {
  return Math.max(...doneIn(record).map(({ closedAt }) => closedAt));
}

/** Whether the latest Done was of a task that had been done before. */
export function endedWithRepeat(record: RunRecord): boolean {
  const done = doneIn(record);
  return done.some(
    ({ repeatedAt }) => repeatedAt !== null && done.every(({ closedAt }) => closedAt <= repeatedAt),
  );
}
