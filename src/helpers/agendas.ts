import { inject, Injectable } from '@angular/core';
import { type Agenda, agendaOf } from '../models/agenda';
import { Clock } from './clock';
import { Routines } from './routines';
import { Runs } from './runs';

/** What each child has to do right now. It follows the clock. */
@Injectable({ providedIn: 'root' })
export class Agendas {
  private readonly routines = inject(Routines);
  private readonly runs = inject(Runs);
  private readonly clock = inject(Clock);

  of(childId: string): Agenda {
    return agendaOf(this.routines.of(childId), this.runs.of(childId), this.clock.now());
  }
}
