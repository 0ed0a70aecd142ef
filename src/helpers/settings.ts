import { inject, Injectable, type Signal, signal } from '@angular/core';
import { CLEAN_RECORD, type GateRecord } from '../models/gate';
import { type Query, sql } from './database/sql';
import { type Change, Database } from './database/database';

interface Values {
  readonly soundOn: boolean;
  readonly gate: GateRecord;
}

const DEFAULTS: Values = { soundOn: true, gate: CLEAN_RECORD };

@Injectable({ providedIn: 'root' })
export class Settings {
  private readonly database = inject(Database);
  private readonly stored = signal(DEFAULTS);

  readonly values: Signal<Values> = this.stored.asReadonly();

  async load(query: Query): Promise<void> {
    const rows = await query<{ name: string; value: string }>('SELECT name, value FROM settings;');
    const saved = Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value) as unknown]));
    this.stored.set({ ...DEFAULTS, ...saved });
  }

  save<Name extends keyof Values>(name: Name, value: Values[Name]): Promise<void> {
    const upsert = sql(
      'INSERT INTO settings (name, value) VALUES (?, ?) ON CONFLICT (name) DO UPDATE SET value = excluded.value;',
      name,
      JSON.stringify(value),
    );
    return this.database.commit(() => [
      { statements: [upsert], show: () => this.stored.update((values) => ({ ...values, [name]: value })) },
    ]);
  }

  planReset(): Change {
    return { statements: [sql('DELETE FROM settings;')], show: () => this.stored.set(DEFAULTS) };
  }
}
