import { inject, Injectable, signal } from '@angular/core';
import { ownerOf, type SettingName, SETTINGS, type SettingValues } from '../../models/settings/settings';
import { type Change, Database } from '../database/database';
import { type Query, type Statement, upsert } from '../database/sql';

/** The stored settings. `models/settings/settings.ts` declares them. */
@Injectable({ providedIn: 'root' })
export class Settings {
  private readonly database = inject(Database);
  private readonly stored = signal<Partial<SettingValues>>({});

  async load(query: Query): Promise<void> {
    const rows = await query<{ name: string; value: string }>('SELECT name, value FROM settings;');
    const values: Record<string, unknown> = {};
    for (const { name, value } of rows)
      try {
        values[name] = JSON.parse(value);
      } catch {
        // A damaged setting falls back to its initial value, and must not take the PIN with it.
      }
    this.stored.set(values);
  }

  get<Name extends SettingName>(name: Name): SettingValues[Name] {
    return (this.stored()[name] ?? SETTINGS[name].initial) as SettingValues[Name];
  }

  save<Name extends SettingName>(name: Name, value: SettingValues[Name]): Promise<void> {
    return this.database.commit(() => [this.planSave(name, value)]);
  }

  planSave<Name extends SettingName>(name: Name, value: SettingValues[Name]): Change {
    return {
      statements: [write(name, value)],
      show: () => this.stored.update((all) => ({ ...all, [name]: value })),
    };
  }

  /** Stores the device's own settings again, from memory, which outlasts a database that had to be dropped. */
  rewriteOfDevice(): Statement[] {
    return Object.entries(this.stored()).flatMap(([name, value]) =>
      ownerOf(name) === 'device' && value !== null ? write(name, value) : [],
    );
  }
}

function write(name: string, value: unknown): Statement {
  return upsert('settings', { name }, { value: JSON.stringify(value) });
}
