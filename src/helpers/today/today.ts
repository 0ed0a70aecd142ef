import { inject, Injectable } from '@angular/core';
import { type RoutineKey, sameRoutine } from '../../models/routines/routine';
import type { Task } from '../../models/routines/task';
import type { Run } from '../../models/runs/run';
import {
  doAgain,
  letGo,
  pauseUnasked,
  putBack,
  startAgain,
  startNow,
  useChangesNow,
} from '../../models/runs/run-corrections';
import { hasBegun, sameRun } from '../../models/runs/run-record';
import { routinesToday, type RoutineToday } from '../../models/today/today';
import { Agendas } from '../agenda/agendas';
import { type Change, Database } from '../database/database';
import type { Query } from '../database/sql';
import { FirstThenEdits } from '../first-then/first-then-edits';
import { Routines } from '../routines/routines';
import { type Rule, Runs } from '../runs/runs';
import { UnseenMisses } from './unseen-misses';

/** How each child's day is going, and a grown-up's ways of putting it right. */
@Injectable({ providedIn: 'root' })
export class Today {
  private readonly agendas = inject(Agendas);
  private readonly database = inject(Database);
  private readonly firstThens = inject(FirstThenEdits);
  private readonly misses = inject(UnseenMisses);
  private readonly routines = inject(Routines);
  private readonly runs = inject(Runs);

  of(childId: string): RoutineToday[] {
    return routinesToday(
      this.routines.withDeletedOf(childId),
      this.runs.of(childId),
      this.agendas.of(childId),
      this.misses.of(childId),
    );
  }

  /** Today's go at a routine, if the child has begun it. */
  begun(key: RoutineKey): RoutineToday | undefined {
    return this.of(key.childId).find(({ run }) => sameRoutine(run, key) && hasBegun(run));
  }

  /** Whether an edit would have to wait for next time, or for "Use changes today". */
  isUnderWay(key: RoutineKey): boolean {
    return this.begun(key)?.isOver === false;
  }

  startNow(entry: RoutineToday): Promise<void> {
    return this.handOver(entry, startNow);
  }

  /** The grown-up stays in Today, so a "First, then" that has been promised is left to run its course. */
  doAgain(entry: RoutineToday, tasks: readonly Task[] = entry.routine.tasks): Promise<void> {
    const rule: Rule = (run, now) => startNow(doAgain(run, entry.routine, tasks, now), now);
    return this.database.commit((query) => this.planLeading(query, entry, rule));
  }

  startAgain(entry: RoutineToday): Promise<void> {
    return this.handOver(entry, (run, now) => startAgain(run, this.routines.get(run), now));
  }

  letGo(entry: RoutineToday, taskId: string): Promise<void> {
    return this.correct(entry, (run, now) => letGo(run, taskId, now));
  }

  putBack(entry: RoutineToday, taskId: string): Promise<void> {
    return this.correct(entry, (run, now) => putBack(run, entry.routine, taskId, now));
  }

  useChanges(entry: RoutineToday): Promise<void> {
    return this.correct(entry, (run, now) => useChangesNow(run, this.routines.get(run), now));
  }

  /** Nothing stands between the child and the routine. */
  private handOver(entry: RoutineToday, rule: Rule): Promise<void> {
    return this.database.commit(async (query) => [
      ...this.firstThens.planEnd(entry.run.childId),
      ...(await this.planLeading(query, entry, rule)),
    ]);
  }

  /** For a rule that puts the run ahead of the child's others, whose timers must not run out behind it. */
  private async planLeading(query: Query, { routine, run }: RoutineToday, rule: Rule): Promise<Change[]> {
    const isOther = (each: Run): boolean => each.childId === run.childId && !sameRun(each, run);
    return [
      ...(await this.runs.plan(query, isOther, pauseUnasked)),
      ...(await this.runs.planChange(query, this.routines.get(routine), run.day, rule)),
    ];
  }

  private correct({ routine, run }: RoutineToday, rule: Rule): Promise<void> {
    return this.runs.change(routine, run.day, rule);
  }
}
