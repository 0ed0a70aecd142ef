import { computed, inject, Injectable } from '@angular/core';
import { memoize } from 'es-toolkit/function';
import { type Agenda, agendaOf } from '../../models/agenda/agenda';
import { type Glance, glanceAt } from '../../models/agenda/glance';
import type { Offer } from '../../models/agenda/offer';
import { type Walk, walkOf } from '../../models/agenda/time-left';
import { type RunKey, sameRun } from '../../models/runs/run-record';
import { Clock } from '../clock';
import { Routines } from '../routines/routines';
import { Runs } from '../runs/runs';
import { UnseenMisses } from '../today/unseen-misses';

/** What each child has to do right now. It follows the clock. */
@Injectable({ providedIn: 'root' })
export class Agendas {
  private readonly routines = inject(Routines);
  private readonly runs = inject(Runs);
  private readonly clock = inject(Clock);
  private readonly misses = inject(UnseenMisses);

  private readonly byChild = memoize((childId: string) => computed(() => this.exactlyNow(childId)));

  /** Worked out once for each tick and change, so it can be up to a second behind the clock. */
  of(childId: string): Agenda {
    return this.byChild(childId)();
  }

  /** For deciding what a tap does. */
  exactlyNow(childId: string): Agenda {
    return agendaOf(this.routines.of(childId), this.runs.of(childId), this.clock.now());
  }

  glanceAt(childId: string): Glance {
    const glance = glanceAt(this.of(childId), this.clock.now());
    return this.misses.of(childId).length > 0 ? { ...glance, waitsForGrownUp: true } : glance;
  }

  offerFor(key: RunKey): Offer | undefined {
    return this.of(key.childId).offers.find((offer) => sameRun(offer, key));
  }

  /** Null unless the routine shows the time left. */
  walkOf(key: RunKey): Walk | null {
    const offer = this.offerFor(key);
    return offer?.routine.schedule.showTimeLeft ? walkOf(offer) : null;
  }

  start(offer: Offer, open?: () => void): Promise<void> {
    return this.runs.start(offer.routine, offer.day, open);
  }
}
