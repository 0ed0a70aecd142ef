import { computed, inject, Injectable } from '@angular/core';
import { memoize } from 'es-toolkit/function';
import { FULL_GARDEN_RUNS } from '../../models/garden/garden';
import type { Place, Thing } from '../../models/garden/place-list';
import { canChoosePlace, canChooseThing, type Journey, journeyAfter } from '../../models/garden/places';
import { Database } from '../database/database';
import { type Statement, upsert } from '../database/sql';
import { Runs } from '../runs/runs';
import { StoredChoices } from './stored-choices';

/** Each child's places as they see them, and their choices. */
@Injectable({ providedIn: 'root' })
export class Places {
  private readonly database = inject(Database);
  private readonly runs = inject(Runs);
  private readonly choices = inject(StoredChoices);
  private readonly byChild = memoize((childId: string) => {
    const runs = computed(() => this.runs.shownRunsOf(childId));
    return computed(() =>
      runs() < FULL_GARDEN_RUNS ? null : journeyAfter(runs(), this.choices.of(childId)),
    );
  });

  /** Null until the first garden is full. */
  journeyOf(childId: string): Journey | null {
    return this.byChild(childId)();
  }

  // Each choice names the place or parcel that was on screen, so that a late one changes nothing.

  choosePlace(childId: string, number: number, place: Place): Promise<void> {
    const row = upsert('chosen_places', { child_id: childId, number }, { place });
    return this.storeIf(childId, (journey) => canChoosePlace(journey, number, place), row);
  }

  chooseThing(childId: string, parcel: number, thing: Thing): Promise<void> {
    const row = upsert('chosen_things', { child_id: childId, parcel }, { thing });
    return this.storeIf(childId, (journey) => canChooseThing(journey, parcel, thing), row);
  }

  private storeIf(childId: string, isAllowed: (journey: Journey) => boolean, row: Statement): Promise<void> {
    return this.database.commit(() => {
      const journey = this.journeyOf(childId);
      return journey && isAllowed(journey)
        ? [{ statements: [row], show: (query) => this.choices.load(query) }]
        : [];
    });
  }
}
