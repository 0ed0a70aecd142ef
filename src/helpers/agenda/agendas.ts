import { inject, Injectable } from '@angular/core';
import { type Agenda, agendaOf } from '../../models/agenda/agenda';
import { type Glance, glanceAt } from '../../models/agenda/glance';
import type { Offer } from '../../models/agenda/offer';
import { type Walk, walkOf } from '../../models/agenda/time-left';
import { type RunKey, sameRun } from '../../models/runs/run';
import { Clock } from '../clock';
import { Routines } from '../routines/routines';
import { Runs } from '../runs/runs';

/** What each child has to do right now. It follows the clock. */
@Injectable({ providedIn: 'root' })
export class Agendas {
  private readonly routines = inject(Routines);
  private readonly runs = inject(Runs);
  private readonly clock = inject(Clock);

  of(childId: string): Agenda {
    return agendaOf(this.routines.of(childId), this.runs.of(childId), this.clock.now());
  }

  glanceAt(childId: string): Glance {
    return glanceAt(this.of(childId), this.clock.now());
  }

  offerFor(key: RunKey): Offer | undefined {
    return this.of(key.childId).offers.find((offer) => sameRun(offer, key));
  }

  /** Null unless the routine shows the time left. */
  walkOf(key: RunKey): Walk | null {
    const offer = this.routines.get(key).schedule.showTimeLeft ? this.offerFor(key) : undefined;
    return offer ? walkOf(offer) : null;
  }

  start(offer: Offer): Promise<void> {
    return this.runs.start(this.routines.get(offer), offer.day);
  }
}
