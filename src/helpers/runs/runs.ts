import { computed, inject, Injectable, signal } from '@angular/core';
import { uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { type Day, dayOf, type Instant, shiftDay } from '../../models/day';
import { type Garden, gardenAfter } from '../../models/garden/garden';
import type { Routine } from '../../models/routines/routine';
import { type Earnings, earningsAfter, NO_EARNINGS } from '../../models/runs/earnings';
import {
  afterCheer,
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
import { newRecord, type RunKey, type RunRecord, sameRun } from '../../models/runs/run-record';
import { runOf } from '../../models/runs/run-tasks';
import { Clock } from '../clock';
import { type Change, Database } from '../database/database';
import { readEarnings, readRuns, writeRun } from '../database/run-rows';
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
    this.recent.set(await readRuns(query, shiftDay(today, -DAYS_AROUND), shiftDay(today, DAYS_AROUND)));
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

  /** The total that the child sees. */
  shownStarsOf(childId: string): number {
    return this.earningsOf(childId).stars;
  }

  gardenOf(childId: string): Garden {
    return gardenAfter(this.shownRunsOf(childId));
  }

  /** The runs whose growth the child sees. What an undo could still take back is first shown in a cheer. */
  shownRunsOf(childId: string): number {
    const unseen = this.recent().filter(
      (run) => run.childId === childId && run.growthUnseen && run.day >= this.routines.todayOf(childId),
    );
    return this.earningsOf(childId).gardenRuns - unseen.length;
  }

  /** Puts the day's run in front of the child, new or where they left it. */
  start(routine: Routine, day: Day): Promise<void> {
    return this.change(routine, day, resumeRun);
  }

  /** Applies a rule to the routine's run for the day, which need not have been started. */
  change(routine: Routine, day: Day, rule: Rule): Promise<void> {
    return this.database.commit(async (query) => {
      await this.followToday(query);
      const now = this.clock.now();
      const before = runOf(this.routines.get(routine), day, this.recent(), now);
      const after = rule(before, now);
      return after === before ? [] : [this.planSave(after)];
    });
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

  /** Holds in memory even if it cannot be saved, or a full disk would show Routine Complete for ever. */
  async markCheered(key: RunKey): Promise<void> {
    await this.apply(key, afterCheer).catch((error: unknown) => {
      noteError(error);
      const run = this.find(key);
      if (run) this.show(afterCheer(run, this.clock.now()));
    });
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

  private apply(key: RunKey, rule: Rule): Promise<void> {
    return this.database.commit((query) => this.plan(query, (run) => sameRun(run, key), rule));
  }

  private planSave(after: Run): Change {
    const before = this.recordOf(after);
    // Once its day is over, the child has seen the garden that a run grew.
    const isSeen = before?.growthUnseen && after.day < this.routines.todayOf(after.childId);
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
