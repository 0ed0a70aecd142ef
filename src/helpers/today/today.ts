import { inject, Injectable } from '@angular/core';
import { dueOn } from '../../models/routines/due';
import type { Task } from '../../models/routines/task';
import { resumeRun } from '../../models/runs/run';
import { doAgain, dropTask, restoreTask } from '../../models/runs/run-corrections';
import { withTasks } from '../../models/runs/run-tasks';
import { routinesToday, type RoutineToday } from '../../models/today/today';
import { Agendas } from '../agenda/agendas';
import { Clock } from '../clock';
import { Routines } from '../routines/routines';
import { type Rule, Runs } from '../runs/runs';

/** How each child's day is going, and a grown-up's ways of putting it right. */
@Injectable({ providedIn: 'root' })
export class Today {
  private readonly agendas = inject(Agendas);
  private readonly clock = inject(Clock);
  private readonly routines = inject(Routines);
  private readonly runs = inject(Runs);

  of(childId: string): RoutineToday[] {
    return routinesToday(
      this.routines.of(childId),
      this.runs.of(childId),
      this.agendas.of(childId),
      this.clock.now(),
    );
  }

  startNow(entry: RoutineToday): Promise<void> {
    return this.correct(entry, resumeRun);
  }

  doAgain(entry: RoutineToday, tasks: readonly Task[] = entry.routine.tasks): Promise<void> {
    return this.correct(entry, (run, now) => resumeRun(doAgain(run, tasks, now), now));
  }

  letGo(entry: RoutineToday, task: Task): Promise<void> {
    return this.correct(entry, (run, now) => dropTask(run, task.id, 'letGo', now));
  }

  putBack(entry: RoutineToday, task: Task): Promise<void> {
    return this.correct(entry, (run, now) => restoreTask(run, task, 'letGo', now));
  }

  useChanges(entry: RoutineToday): Promise<void> {
    return this.correct(entry, (run, now) =>
      withTasks(run, dueOn(this.routines.get(run), run.day).tasks, now),
    );
  }

  private correct({ routine, run }: RoutineToday, rule: Rule): Promise<void> {
    return this.runs.change(routine, run.day, rule);
  }
}
