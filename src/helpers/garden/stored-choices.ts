import { Injectable, signal } from '@angular/core';
import { type Choices, NO_CHOICES } from '../../models/garden/choices';
import type { Query } from '../database/sql';
import { readChoices } from './choice-rows';

/** Loads with the family, so that no screen shows a place that was taken for a child who chose another. */
@Injectable({ providedIn: 'root' })
export class StoredChoices {
  private readonly all = signal<ReadonlyMap<string, Choices>>(new Map());

  async load(query: Query): Promise<void> {
    this.all.set(await readChoices(query));
  }

  of(childId: string): Choices {
    return this.all().get(childId) ?? NO_CHOICES;
  }
}
