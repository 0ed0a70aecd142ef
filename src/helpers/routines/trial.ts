import { inject, Injectable, type Provider } from '@angular/core';
import { forTrial } from '../../models/routines/trial';
import type { RunKey } from '../../models/runs/run-record';
import { Agendas } from '../agenda/agendas';
import { CalmSessions } from '../calm-corner/calm-sessions';
import { Database } from '../database/database';
import { PretendDatabase } from '../database/pretend-database';
import { FirstThens } from '../first-then/first-thens';
import { Runs } from '../runs/runs';
import { Routines } from './routines';

/** "Try it": a second set of the helpers that child screens write through, over a database that stores nothing. */
@Injectable()
export class Trial {
  private readonly real = {
    routines: inject(Routines, { skipSelf: true }),
    runs: inject(Runs, { skipSelf: true }),
  };

  private readonly routines = inject(Routines);
  private readonly runs = inject(Runs);

  async begin(key: RunKey): Promise<void> {
    const routine = forTrial(this.real.routines.get(key));
    this.runs.countFrom(key.childId, this.real.runs.shownOf(key.childId));
    this.routines.show(routine);
    await this.runs.start(routine, key.day);
  }
}

export const TRIAL_HELPERS: Provider[] = [
  { provide: Database, useClass: PretendDatabase },
  [Agendas, CalmSessions, FirstThens, Routines, Runs, Trial],
];
