import { inject, Injectable } from '@angular/core';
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
import { sql, type SqlValue } from '../database/sql';
import { Children } from './children';

@Injectable({ providedIn: 'root' })
export class ChildEdits {
  private readonly children = inject(Children);
  private readonly clock = inject(Clock);
  private readonly database = inject(Database);

  add(details: ChildDetails): Promise<void> {
    return this.database.commit(() => {
      const all = this.children.all();
      refuseAny(roomForChildProblem(all));
      const child = checkedChild(newId(), details, all);
      const insert = sql(
        'INSERT INTO children (name, avatar, photo, buddy, read_aloud, voice_language, is_older, nudge, id, created_at, position) SELECT ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, COALESCE(MAX(position) + 1, 0) FROM children;',
        ...columnsOf(child),
        this.clock.now(),
      );
      return [{ statements: [insert], show: () => this.children.show([...all, child]) }];
    });
  }

  update(id: string, details: ChildDetails): Promise<void> {
    return this.database.commit(() => {
      const all = this.children.all();
      const child = checkedChild(id, details, all);
      const update = sql(
        'UPDATE children SET name = ?, avatar = ?, photo = ?, buddy = ?, read_aloud = ?, voice_language = ?, is_older = ?, nudge = ? WHERE id = ?;',
        ...columnsOf(child),
      );
      return [
        {
          statements: [update],
          show: () => this.children.show(all.map((each) => (each.id === id ? child : each))),
        },
      ];
    });
  }
}

function columnsOf({
  name,
  avatar,
  photo,
  buddy,
  readAloud,
  voiceLanguage,
  isOlder,
  nudge,
  id,
}: Child): SqlValue[] {
  return [name, avatar, photo, buddy, Number(readAloud), voiceLanguage, Number(isOlder), Number(nudge), id];
}
