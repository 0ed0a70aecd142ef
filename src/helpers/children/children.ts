import { inject, Injectable, signal } from '@angular/core';
import {
  checkedChild,
  type Child,
  type ChildDetails,
  roomForChildProblem,
} from '../../models/children/child';
import { refuseAny } from '../../models/refusal';
import { Clock } from '../clock';
import { Database } from '../database/database';
import { newId } from '../database/new-id';
import { type Query, sql, type SqlValue } from '../database/sql';

type ChildRow = Omit<Child, 'readAloud'> & { readAloud: number };

@Injectable({ providedIn: 'root' })
export class Children {
  private readonly database = inject(Database);
  private readonly clock = inject(Clock);
  private readonly stored = signal<readonly Child[]>([]);

  readonly all = this.stored.asReadonly();

  async load(query: Query): Promise<void> {
    const rows = await query<ChildRow>(
      'SELECT id, name, avatar, photo, buddy, read_aloud AS readAloud, voice_language AS voiceLanguage FROM children ORDER BY position;',
    );
    this.stored.set(rows.map((row) => ({ ...row, readAloud: row.readAloud === 1 })));
  }

  find(id: string | null): Child | undefined {
    return this.stored().find((child) => child.id === id);
  }

  add(details: ChildDetails): Promise<void> {
    return this.database.commit(() => {
      refuseAny(roomForChildProblem(this.stored()));
      const child = checkedChild(newId(), details, this.stored());
      const insert = sql(
        'INSERT INTO children (name, avatar, photo, buddy, read_aloud, voice_language, id, created_at, position) SELECT ?, ?, ?, ?, ?, ?, ?, ?, COALESCE(MAX(position) + 1, 0) FROM children;',
        ...columnsOf(child),
        this.clock.now(),
      );
      return [{ statements: [insert], show: () => this.stored.update((all) => [...all, child]) }];
    });
  }

  update(id: string, details: ChildDetails): Promise<void> {
    return this.database.commit(() => {
      const child = checkedChild(id, details, this.stored());
      return [
        {
          statements: [
            sql(
              'UPDATE children SET name = ?, avatar = ?, photo = ?, buddy = ?, read_aloud = ?, voice_language = ? WHERE id = ?;',
              ...columnsOf(child),
            ),
          ],
          show: () => this.stored.update((all) => all.map((each) => (each.id === id ? child : each))),
        },
      ];
    });
  }
}

function columnsOf({ name, avatar, photo, buddy, readAloud, voiceLanguage, id }: Child): SqlValue[] {
  return [name, avatar, photo, buddy, Number(readAloud), voiceLanguage, id];
}
