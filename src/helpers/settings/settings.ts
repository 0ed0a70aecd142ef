import { inject, Injectable, signal } from '@angular/core';
import { type Change, Database } from '../database/database';
import { type Query, upsert } from '../database/sql';

/** One row of the table, and what it reads as until it is saved. */
export interface Setting<Value> {
  readonly name: string;
  readonly fallback: Value;
}

export const SOUND_ON: Setting<boolean> = { name: 'soundOn', fallback: true };

/** Small values that belong to no child. The helper that a setting concerns declares it. */
@Injectable({ providedIn: 'root' })
export class Settings {
  private readonly database = inject(Database);
  private readonly stored = signal<ReadonlyMap<string, unknown>>(new Map());

  async load(query: Query): Promise<void> {
    const rows = await query<{ name: string; value: string }>('SELECT name, value FROM settings;');
    this.stored.set(new Map(rows.map(({ name, value }) => [name, JSON.parse(value) as unknown])));
  }

  get<Value>({ name, fallback }: Setting<Value>): Value {
    return (this.stored().get(name) ?? fallback) as Value;
  }

  save<Value>(setting: Setting<Value>, value: Value): Promise<void> {
    return this.database.commit(() => [this.planSave(setting, value)]);
  }

  planSave<Value>({ name }: Setting<Value>, value: Value): Change {
    return {
      statements: [upsert('settings', { name }, { value: JSON.stringify(value) })],
      show: () => this.stored.update((all) => new Map(all).set(name, value)),
    };
  }
}
