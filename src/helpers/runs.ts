import { inject, Injectable, signal } from '@angular/core';
import { type Day, dayOf, type Instant, shiftDay } from '../models/day';
import { type Earnings, earningsAfter, NO_EARNINGS } from '../models/earnings';
import { type Garden, gardenAfter } from '../models/garden';
import { isEmpty, type Routine } from '../models/routine';
import {
  changeTimer,
  dropTask,
  finishTask,
  nextStep,
  pauseForBreak,
  restartStalledTimer,
  resumeRun,
  type Run,
  type RunKey,
  sameRun,
  skipTask,
  startRun,
  type TimerChange,
} from '../models/run';
import { Clock } from './clock';
import type { Query } from './database/sql';
import { type Change, Database } from './database/database';
import { insertRun, readEarnings, readRuns, updateRun } from './database/run-rows';

/** Covers a run that crosses midnight and a change of time zone. Older history stays on disk. */
const DAYS_AROUND = 2;

type Rule = (run: Run, now: Instant) => Run;

function onlyFor(key: RunKey, rule: Rule): Rule {
  return (run, now) => (sameRun(run, key) ? rule(run, now) : run);
}

@Injectable({ providedIn: 'root' })
export class Runs {
  private readonly database = inject(Database);
  private readonly clock = inject(Clock);
  private readonly recent = signal<readonly Run[]>([]);
  private readonly earnings = signal<ReadonlyMap<string, Earnings>>(new Map());
  private recentAround: Day | null = null;

  async load(query: Query): Promise<void> {
    this.earnings.set(await readEarnings(query));
    await this.followToday(query);
    // A read that fails is tried again on the next tick, and before any write.
    this.clock.ticks.subscribe(
      () => void this.database.read((each) => this.followToday(each)).catch(console.warn),
    );
  }

  of(childId: string): Run[] {
    return this.recent().filter((run) => run.childId === childId);
  }

  find(key: RunKey): Run | undefined {
    return this.recent().find((run) => sameRun(run, key));
  }

  earningsOf(childId: string): Earnings {
    return this.earnings().get(childId) ?? NO_EARNINGS;
  }

  gardenOf(childId: string): Garden {
    return gardenAfter(this.earningsOf(childId).gardenRuns);
  }

  /** Begins the day's run, or picks it up where the child left it. */
  start(routine: Routine, day: Day): Promise<void> {
    return this.database.commit(async (query) => {
      await this.followToday(query);
      const begun = this.find({ ...routine, day });
      if (begun) return this.plan(query, onlyFor(begun, resumeRun));
      if (isEmpty(routine)) return [];
      const run = startRun(routine, day, this.clock.now());
      return [{ statements: [insertRun(run)], show: () => this.recent.update((all) => [...all, run]) }];
    });
  }

  nextStep(key: RunKey, taskId: string, step: number): Promise<void> {
    return this.apply(key, (run, now) => nextStep(run, taskId, step, now));
  }

  finishTask(key: RunKey, taskId: string): Promise<void> {
    return this.apply(key, (run, now) => finishTask(run, taskId, now));
  }

  skipTask(key: RunKey, taskId: string): Promise<void> {
    return this.apply(key, (run, now) => skipTask(run, taskId, now));
  }

  changeTimer(key: RunKey, taskId: string, change: TimerChange): Promise<void> {
    return this.apply(key, (run, now) => changeTimer(run, taskId, change, now));
  }

  restartStalledTimer(key: RunKey): Promise<void> {
    return this.apply(key, restartStalledTimer);
  }

  pauseTimersOf(childId: string): Promise<void> {
    return this.database.commit((query) =>
      this.plan(query, (run, now) => (run.childId === childId ? pauseForBreak(run, now) : run)),
    );
  }

  /** For the transaction that deletes the task. */
  planDrop(query: Query, taskId: string): Promise<Change[]> {
    return this.plan(query, (run, now) => dropTask(run, taskId, now));
  }

  private apply(key: RunKey, rule: Rule): Promise<void> {
    return this.database.commit((query) => this.plan(query, onlyFor(key, rule)));
  }

  /** One change for each recent run that the rule does not hand back as it was. */
  private async plan(query: Query, rule: Rule): Promise<Change[]> {
    await this.followToday(query);
    const now = this.clock.now();
    return this.recent().flatMap((before) => {
      const after = rule(before, now);
      return after === before
        ? []
        : { statements: updateRun(before, after), show: () => this.show(before, after) };
    });
  }

  private show(before: Run, after: Run): void {
    const earned = earningsAfter(this.earningsOf(after.childId), before, after);
    this.earnings.update((all) => new Map(all).set(after.childId, earned));
    this.recent.update((all) => all.map((run) => (run === before ? after : run)));
  }

  private async followToday(query: Query): Promise<void> {
    const today = dayOf(this.clock.now());
    if (today === this.recentAround) return;
    this.recent.set(await readRuns(query, shiftDay(today, -DAYS_AROUND), shiftDay(today, DAYS_AROUND)));
    this.recentAround = today;
  }
}
