import { inject, Injectable, signal } from '@angular/core';
import type { FirstThen } from '../../models/first-then/first-then';
import type { Look } from '../../models/media/media';
import type { Query } from '../database/sql';
import { Routines } from '../routines/routines';

type Row = Pick<FirstThen, 'childId' | 'day'> &
  Look & { thenPicture: Look['picture']; thenPhoto: Look['photo']; firstDone: number };

/** Each child's "First, then" as it stands. It is changed through `FirstThenEdits`. */
@Injectable({ providedIn: 'root' })
export class FirstThens {
  private readonly routines = inject(Routines);
  private readonly stored = signal<readonly FirstThen[]>([]);

  /** Those whose day is over included. */
  readonly all = this.stored.asReadonly();

  async load(query: Query): Promise<void> {
    const rows = await query<Row>(
      'SELECT child_id AS childId, day, first_picture AS picture, first_photo AS photo, then_picture AS thenPicture, then_photo AS thenPhoto, first_done AS firstDone FROM first_then;',
    );
    this.stored.set(
      rows.map(({ picture, photo, thenPicture, thenPhoto, ...row }) => ({
        ...row,
        first: { picture, photo },
        second: { picture: thenPicture, photo: thenPhoto },
        firstDone: row.firstDone === 1,
      })),
    );
  }

  /** It follows the clock. */
  of(childId: string): FirstThen | undefined {
    return this.stored().find(
      (each) => each.childId === childId && each.day === this.routines.todayOf(childId),
    );
  }
}
