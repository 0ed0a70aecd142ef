import { Injectable, signal } from '@angular/core';
import type { Child } from '../../models/children/child';
import type { Query } from '../database/sql';

type Flag = 'readAloud' | 'isOlder' | 'nudge';
type ChildRow = Omit<Child, Flag> & Record<Flag, number>;

/** The children as they stand. Grown-ups change them through `ChildEdits`. */
@Injectable({ providedIn: 'root' })
export class Children {
  private readonly stored = signal<readonly Child[]>([]);

  readonly all = this.stored.asReadonly();

  async load(query: Query): Promise<void> {
    const rows = await query<ChildRow>(
      'SELECT id, name, avatar, photo, buddy, read_aloud AS readAloud, voice_language AS voiceLanguage, is_older AS isOlder, nudge FROM children ORDER BY position;',
    );
    this.stored.set(
      rows.map((row) => ({
        ...row,
        readAloud: row.readAloud === 1,
        isOlder: row.isOlder === 1,
        nudge: row.nudge === 1,
      })),
    );
  }

  find(id: string | null): Child | undefined {
    return this.stored().find((child) => child.id === id);
  }

  /** For the change that has just stored them. */
  show(children: readonly Child[]): void {
    this.stored.set(children);
  }
}
