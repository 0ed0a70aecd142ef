import { inject, Injectable, signal } from '@angular/core';
import { type FirstThen, isShowing } from '../../models/first-then/first-then';
import type { Look } from '../../models/media/media';
import { Clock } from '../clock';
import type { Query } from '../database/sql';
import { Routines } from '../routines/routines';

type Row = Pick<FirstThen, 'childId' | 'day' | 'firstDoneAt'> &
  Look & { thenPicture: Look['picture']; thenPhoto: Look['photo'] };

/** Each child's "First, then" as it stands. It is changed through `FirstThenEdits`. */
@Injectable({ providedIn: 'root' })
export class FirstThens {
  private readonly clock = inject(Clock);
  private readonly routines = inject(Routines);
  private readonly stored = signal<readonly FirstThen[]>([]);

  /** Those that are over included. */
  readonly all = this.stored.asReadonly();

  async load(query: Query): Promise<void> {
    const rows = await query<Row>(
      'SELECT child_id AS childId, day, first_picture AS picture, first_photo AS photo, then_picture AS thenPicture, then_photo AS thenPhoto, first_done_at AS firstDoneAt FROM first_then;',
    );
    this.stored.set(
      rows.map(({ picture, photo, thenPicture, thenPhoto, ...row }) => ({
        ...row,
        first: { picture, photo },
        second: { picture: thenPicture, photo: thenPhoto },
      })),
    );
  }

  /** It follows the clock. */
  of(childId: string): FirstThen | undefined {
    return this.stored().find(
      (each) => each.childId === childId && isShowing(each, this.routines.of(childId), this.clock.now()),
    );
  }

  show(all: readonly FirstThen[]): void {
    this.stored.set(all);
  }
}
