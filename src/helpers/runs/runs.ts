import { computed, inject, Injectable, signal } from '@angular/core';
import { uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { sumBy } from 'es-toolkit/math';
import { type Day, dayOf, type Instant, shiftDay } from '../../models/day';
import { type Garden, gardenAfter } from '../../models/garden/garden';
import type { Routine } from '../../models/routines/routine';
import { type Earnings, earningsAfter, NO_EARNINGS } from '../../models/runs/earnings';
import {
  afterCheer,
  afterShowing,
  changed,
  changeTimer,
  type Finisher,
  finishTask,
  nextStep,
  noteOnTimer,
  pauseForBreak,
  restartStalledTimer,
  resumeRun,
  type Run,
  showSteps,
  skipTask,
  type TimerChange,
} from '../../models/runs/run';
import {
  isGrowthHidden,
  newRecord,
  type RunKey,
  type RunRecord,
  sameRun,
  unseenStarsOf,
} from '../../models/runs/run-record';
import { runOf } from '../../models/runs/run-tasks';
import { Clock } from '../clock';
import { type Change, Database } from '../database/database';
import { readCurrentRuns, readEarnings, writeRun } from '../database/run-rows';
import type { Query } from '../database/sql';
import { noteError } from '../errors';
import { Routines } from '../routines/routines';

/** Covers a run that crosses midnight and a change of time zone. Older history stays on disk. */
const DAYS_AROUND = 2;

export type Rule = (run: Run, now: Instant) => Run;

@Injectable({ providedIn: 'root' })
export class Runs {
  private readonly database = inject(Database);
  private readonly clock = inject(Clock);
  private readonly recent = signal<readonly RunRecord[]>([]);
  private readonly routines = inject(Routines);
  private readonly byChild = memoize((childId: string) =>
    computed(() =>
      this.recent()
        .filter((record) => record.childId === childId)
        .flatMap((record) => {
          const routine = this.routines.find(record);
          return routine ? runOf(routine, record.day, [record], record.startedAt) : [];
        }),
    ),
  );
  private readonly earnings = signal<ReadonlyMap<string, Earnings>>(new Map());
  private recentAround: Day | null = null;

  async load(query: Query): Promise<void> {
    this.recentAround = null;
    const [earnings] = await Promise.all([readEarnings(query), this.followToday(query)]);
    this.earnings.set(earnings);
  }

  /** Reads the runs around the date again once it has changed. */
  async followToday(query: Query): Promise<void> {
    const today = dayOf(this.clock.now());
    if (today === this.recentAround) return;
    this.recent.set(
      await readCurrentRuns(query, shiftDay(today, -DAYS_AROUND), shiftDay(today, DAYS_AROUND)),
    );
    this.recentAround = today;
  }

  /** The child's stored runs around today, as they stand. */
  of(childId: string): readonly Run[] {
    return this.byChild(childId)();
  }

  find(key: RunKey): Run | undefined {
    return this.of(key.childId).find((run) => sameRun(run, key));
  }

  earningsOf(childId: string): Earnings {
    return this.earnings().get(childId) ?? NO_EARNINGS;
  }

  /** Sets a child's totals in memory. "Try it" starts from the real ones. */
  countFrom(childId: string, earnings: Earnings): void {
    this.earnings.update((all) => new Map(all).set(childId, earnings));
  }

  shownOf(childId: string): Earnings {
    return { stars: this.shownStarsOf(childId), gardenRuns: this.shownRunsOf(childId) };
  }

  /** The total that the child sees. */
  shownStarsOf(childId: string): number {
    return this.earningsOf(childId).stars - sumBy(this.withUnseenStars(childId), unseenStarsOf);
  }

  /** The runs with stars from "We did this" that the child has yet to be shown. */
  withUnseenStars(childId: string): Run[] {
    return this.of(childId).filter((run) => unseenStarsOf(run) > 0);
  }

  gardenOf(childId: string): Garden {
    return gardenAfter(this.shownRunsOf(childId));
  }

  /** The runs whose growth the child sees. What an undo could still take back is first shown in a cheer. */
  shownRunsOf(childId: string): number {
    const unseen = this.recent().filter((run) => run.childId === childId && this.hidesGrowth(run));
    return this.earningsOf(childId).gardenRuns - unseen.length;
  }

  /**
   * Puts the day's run in front of the child, new or where they left it. That earns nothing, so `open` is
   * called before it is saved. Should the save fail, the run's next one writes its whole row.
   */
  start(routine: Routine, day: Day, open?: () => void): Promise<void> {
    return this.database.commit(async (query) => {
      const changes = await this.planChange(query, this.routines.get(routine), day, resumeRun);
      for (const { show } of changes) await show?.(query);
      open?.();
      return changes.map(({ statements }) => ({ statements }));
    });
  }

  /** Applies a rule to the routine's run for the day, which need not have been started. */
  change(routine: Routine, day: Day, rule: Rule): Promise<void> {
    return this.database.commit((query) => this.planChange(query, this.routines.get(routine), day, rule));
  }

  /** The same for a change that is under way, with the routine as it stood on that day. */
  async planChange(query: Query, routine: Routine, day: Day, rule: Rule): Promise<Change[]> {
    await this.followToday(query);
    const now = this.clock.now();
    const before = runOf(routine, day, this.recent(), now);
    const after = rule(before, now);
    return after === before ? [] : [this.planSave(after)];
  }

  nextStep(key: RunKey, taskId: string, step: number): Promise<void> {
    return this.apply(key, (run, now) => nextStep(run, taskId, step, now));
  }

  showSteps(key: RunKey, taskId: string): Promise<void> {
    return this.apply(key, (run, now) => showSteps(run, taskId, now));
  }

  finishTask(key: RunKey, taskId: string, by?: Finisher): Promise<void> {
    return this.apply(key, (run, now) => finishTask(run, taskId, now, by));
  }

  skipTask(key: RunKey, taskId: string): Promise<void> {
    return this.apply(key, (run, now) => skipTask(run, taskId, now));
  }

  changeTimer(key: RunKey, taskId: string, change: TimerChange): Promise<void> {
    return this.apply(key, (run, now) => changeTimer(run, taskId, change, now));
  }

  noteOnTimer(key: RunKey, taskId: string, change: TimerChange): Promise<void> {
    return this.apply(key, (run, now) => noteOnTimer(run, taskId, change, now));
  }

  restartStalledTimer(key: RunKey): Promise<void> {
    return this.apply(key, restartStalledTimer);
  }

  pauseTimersOf(childId: string): Promise<void> {
    return this.database.commit((query) => this.plan(query, (run) => run.childId === childId, pauseForBreak));
  }

  markCheered(key: RunKey): Promise<void> {
    return this.noteShown([key], afterCheer);
  }

  markStarsShown(keys: readonly RunKey[]): Promise<void> {
    return this.noteShown(keys, afterShowing);
  }

  /** One change for each chosen run that the rule does not hand back as it was. */
  async plan(query: Query, isChosen: (run: Run) => boolean, rule: Rule): Promise<Change[]> {
    await this.followToday(query);
    const now = this.clock.now();
    return uniq(this.recent().map(({ childId }) => childId))
      .flatMap((childId) => this.of(childId))
      .filter(isChosen)
      .flatMap((before) => {
        const after = rule(before, now);
        return after === before ? [] : this.planSave(after);
      });
  }

  /** Holds in memory even if it cannot be saved, or a full disk would show the same cheer for ever. */
  private async noteShown(keys: readonly RunKey[], rule: Rule): Promise<void> {
    const isChosen = (run: Run): boolean => keys.some((key) => sameRun(run, key));
    await this.database
      .commit((query) => this.plan(query, isChosen, rule))
      .catch((error: unknown) => {
        noteError(error);
        for (const run of keys.flatMap((key) => this.find(key) ?? [])) this.show(rule(run, this.clock.now()));
      });
  }

  private hidesGrowth(record: RunRecord): boolean {
    return isGrowthHidden(record, this.routines.todayOf(record.childId));
  }

  private apply(key: RunKey, rule: Rule): Promise<void> {
    return this.database.commit((query) => this.plan(query, (run) => sameRun(run, key), rule));
  }

  private planSave(after: Run): Change {
    const before = this.recordOf(after);
    const isSeen = before?.growthUnseen && !this.hidesGrowth(before);
    const run = isSeen ? changed(after, { grownAt: before.grownAt, growthUnseen: false }) : after;
    return { statements: writeRun(before, run), show: () => this.show(run) };
  }

  private recordOf(key: RunKey): RunRecord | undefined {
    return this.recent().find((record) => sameRun(record, key));
  }

  private show(run: Run): void {
    const before = this.recordOf(run);
    this.countFrom(
      run.childId,
      earningsAfter(this.earningsOf(run.childId), before ?? newRecord(run, 0), run),
    );
    this.recent.update((all) => [...all.filter((each) => each !== before), run]);
  }
}
